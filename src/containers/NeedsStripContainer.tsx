import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {NeedsStrip} from '../components/wishList/NeedsStrip';
import {useClock} from '../hooks/useClock';
import {useServices} from '../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackNavigation} from '../navigation/routes';
import {lastWaitEnded, revisitNeed, type Need} from '../rules/wishList/needs';
import {selectOpenItems} from '../store/selectors/items';
import {
  selectRemindersRefused,
  selectTodaysNeeds,
} from '../store/selectors/needs';
import {settingsChanged} from '../store/slices/settings';
import {BalanceEditor} from './BalanceEditor';
import {SpendingEditor} from './SpendingEditor';

export function NeedsStripContainer() {
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const [editing, setEditing] = useState<'balance' | 'spending'>();
  const closeEditor = () => setEditing(undefined);
  const open = useAppSelector(selectOpenItems);
  const todaysNeeds = useAppSelector(selectTodaysNeeds);
  const remindersRefused = useAppSelector(selectRemindersRefused);
  // This stands in for the time, so that the strip renders when a wait ends and not on every tick.
  const asOf = useClock(now => lastWaitEnded(open, now));
  const revisit = revisitNeed(open, asOf);

  function attendTo(need: Need) {
    switch (need.kind) {
      case 'cooled':
        return navigation.navigate('Revisit', {itemId: need.item.id});
      case 'regret':
        return navigation.navigate('Regret', {itemId: need.item.id});
      default:
        return setEditing(need.kind);
    }
  }

  return (
    <>
      <NeedsStrip
        needs={revisit ? [revisit, ...todaysNeeds] : todaysNeeds}
        remindersRefused={remindersRefused}
        onOpen={attendTo}
        onDismissSpending={month =>
          dispatch(settingsChanged({spendingPromptSeenFor: month}))
        }
        onOpenSettings={() => links.openSystemSettings()}
      />
      {editing === 'balance' && <BalanceEditor onClose={closeEditor} />}
      {editing === 'spending' && <SpendingEditor onClose={closeEditor} />}
    </>
  );
}

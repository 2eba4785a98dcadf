import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useComparison} from '../hooks/useComparison';
import {useDecisions} from '../hooks/useDecisions';
import {useToast} from '../hooks/useOverlays';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import type {SandboxSet} from '../rules/records';
import {sideBySide} from '../rules/sandbox/metrics';
import {ComparisonScreen} from '../screens/ComparisonScreen';
import {without} from '../store/lists';
import {selectFinances} from '../store/selectors/finances';
import {selectSetsNewestFirst} from '../store/selectors/sandbox';
import {choiceChanged} from '../store/slices/sandboxes';
import {comparisonOpened, picksChanged} from '../store/slices/sandboxPicks';
import {deleteComparison} from '../store/thunks/sandbox';
import {BalanceEditor} from './BalanceEditor';

export function ComparisonContainer({
  navigation,
  set,
}: SectionProps<'Sandbox'> & {set: SandboxSet}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const decisions = useDecisions();
  const toast = useToast();
  const [editingBalance, setEditingBalance] = useState(false);
  const sets = useAppSelector(selectSetsNewestFirst);
  const finances = useAppSelector(selectFinances);
  const comparison = useComparison(set);
  const results = useMemo(
    () => sideBySide(comparison.items, finances),
    [comparison.items, finances],
  );

  function remove(removed: SandboxSet) {
    const undo = dispatch(deleteComparison(removed));
    toast({
      message: t('sandbox.deleted'),
      action: {label: t('common.undo'), onPress: undo},
    });
  }

  return (
    <>
      <ComparisonScreen
        {...results}
        comparison={comparison}
        others={without(sets, set.id)}
        hasBudgetsOrGoals={
          finances.budgets.length > 0 || finances.goals.length > 0
        }
        today={finances.today}
        onOpenItem={({id}) => navigation.navigate('ItemDetail', {itemId: id})}
        onChoose={item =>
          dispatch(choiceChanged({id: set.id, chosenId: item?.id}))
        }
        onGiveUpOthers={() => decisions.giveUp(comparison.passedOver)}
        onChangeItems={() =>
          dispatch(picksChanged({itemIds: set.itemIds, replaces: set.id}))
        }
        onNew={() => dispatch(picksChanged({itemIds: []}))}
        onOpen={({id}) => dispatch(comparisonOpened(id))}
        onDelete={remove}
        onUpdateBalance={() => setEditingBalance(true)}
        onProfile={() => navigation.navigate('Profile')}
        onBudgets={() => navigation.navigate('Budgets')}
        onMenu={navigation.openDrawer}
      />
      {editingBalance && (
        <BalanceEditor onClose={() => setEditingBalance(false)} />
      )}
    </>
  );
}

import {useMemo, useState} from 'react';
import {useAddToSandbox} from '../hooks/useAddToSandbox';
import {useDecisions} from '../hooks/useDecisions';
import {useRouteItem} from '../hooks/useRouteItem';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {useWhatIf} from '../hooks/useWhatIf';
import type {StackProps} from '../navigation/routes';
import {itemCost} from '../rules/cost/whatIf';
import {isOpen} from '../rules/records';
import {ItemDetailScreen, type CostInput} from '../screens/ItemDetailScreen';
import {ItemGoneScreen} from '../screens/ItemGoneScreen';
import {selectFinances} from '../store/selectors/finances';
import {changeItem} from '../store/thunks/items';
import {BalanceEditor} from './BalanceEditor';

export function ItemDetailContainer({
  navigation,
  route: {
    params: {itemId},
  },
}: StackProps<'ItemDetail'>) {
  const dispatch = useAppDispatch();
  const decisions = useDecisions();
  const addToSandbox = useAddToSandbox();
  const item = useRouteItem(itemId);
  const finances = useAppSelector(selectFinances);
  const whatIf = useWhatIf();
  const [editingBalance, setEditingBalance] = useState(false);
  const cost = useMemo(
    () => item && itemCost(item, finances, whatIf.plan),
    [item, finances, whatIf.plan],
  );
  if (!item || !cost) {
    return <ItemGoneScreen reason="deleted" onClose={navigation.goBack} />;
  }

  const inputs: Record<CostInput, () => void> = {
    profile: () => navigation.navigate('Profile'),
    balance: () => setEditingBalance(true),
    substitutes: () => navigation.navigate('Substitutes'),
    budgets: () => navigation.navigate('Budgets', {section: 'budgets'}),
    goals: () => navigation.navigate('Budgets', {section: 'goals'}),
  };

  return (
    <>
      <ItemDetailScreen
        item={item}
        cost={cost}
        finances={finances}
        whatIf={whatIf}
        onBack={navigation.goBack}
        onEdit={() => navigation.navigate('ItemForm', {itemId})}
        onDelete={() => decisions.remove(item, navigation.goBack)}
        onAddToSandbox={() => isOpen(item) && addToSandbox(item)}
        onBuy={() => isOpen(item) && decisions.buy(item, navigation.goBack)}
        onGiveUp={() => {
          navigation.goBack();
          decisions.giveUp([item].filter(isOpen));
        }}
        onUndo={() => item.status === 'blocked' && decisions.undoGiveUp(item)}
        onRegret={() => navigation.navigate('Regret', {itemId})}
        onKeepPrice={price => {
          dispatch(changeItem(itemId, {price}));
          whatIf.close();
        }}
        onOpenInput={input => inputs[input]()}
      />
      {editingBalance && (
        <BalanceEditor onClose={() => setEditingBalance(false)} />
      )}
    </>
  );
}

import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {BlockedSheet} from '../components/decisions/BlockedSheet';
import {BuySheet} from '../components/decisions/BuySheet';
import {useToast} from '../hooks/useOverlays';
import {useServices} from '../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {blockOutcome} from '../rules/blockOutcome';
import type {OpenItem} from '../rules/records';
import {selectCategory, selectGoals} from '../store/selectors/finances';
import {selectItem} from '../store/selectors/items';
import {selectToday} from '../store/selectors/session';
import {
  buy,
  putTowardsGoal,
  undoBuy,
  type BuyChoices,
} from '../store/thunks/decisions';
import {shortName} from '../utils/shortName';

export function BuyQuestions({
  item,
  onBought,
  onClose,
}: {
  item: OpenItem;
  onBought?(): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useAppSelector(selectToday);
  const category = useAppSelector(state =>
    selectCategory(state, item.categoryId),
  );
  const hasBalance = useAppSelector(
    state => state.profile.balance !== undefined,
  );

  function finish(choices: BuyChoices) {
    const purchase = dispatch(buy(item.id, choices));
    onClose();
    if (purchase) {
      onBought?.();
      toast({
        message: t('decisions.buy.done', {name: shortName(item.name)}),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(undoBuy(purchase)),
        },
      });
    }
  }

  return (
    <BuySheet
      item={item}
      today={today}
      categoryName={category?.name}
      hasBalance={hasBalance}
      onBuy={finish}
      onClose={onClose}
    />
  );
}

export function BlockSummary({
  ids,
  onUndo,
  onClose,
}: {
  ids: string[];
  onUndo(): void;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const {lifecycle} = useServices();
  // Left open, it would stand in front of tomorrow's reminder.
  useEffect(() => lifecycle.onBackground(onClose), [lifecycle, onClose]);
  const goals = useAppSelector(selectGoals);
  const items = useAppSelector(
    state =>
      ids
        .map(id => selectItem(state, id))
        .filter(item => item?.status === 'blocked'),
    shallowEqual,
  );
  return (
    <BlockedSheet
      names={items.map(({name}) => shortName(name))}
      outcome={blockOutcome(items, goals)}
      onPutTowards={goalId => dispatch(putTowardsGoal(ids, goalId))}
      onUndo={onUndo}
      onClose={onClose}
    />
  );
}

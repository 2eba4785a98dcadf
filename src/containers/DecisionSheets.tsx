import {shallowEqual} from 'react-redux';
import {BlockedSheet} from '../components/decisions/BlockedSheet';
import {BuySheet} from '../components/decisions/BuySheet';
import {useTranslation} from 'react-i18next';
import {useToast} from '../hooks/useOverlays';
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

export function BuyQuestions({
  item,
  onEnd,
}: {
  item: OpenItem;
  onEnd(bought: boolean): void;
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
    onEnd(!!purchase);
    if (purchase) {
      toast({
        message: t('decisions.buy.done', {name: item.name}),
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
      onClose={() => onEnd(false)}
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
      names={items.map(({name}) => name)}
      outcome={blockOutcome(items, goals)}
      onPutTowards={goalId => dispatch(putTowardsGoal(ids, goalId))}
      onUndo={onUndo}
      onClose={onClose}
    />
  );
}

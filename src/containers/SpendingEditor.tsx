import {SpendingSheet} from '../components/budgets/SpendingSheet';
import {useSpentFigures} from '../hooks/useSpentFigures';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {selectCategories} from '../store/selectors/finances';
import {enterSpending} from '../store/thunks/spending';

export function SpendingEditor({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategories);
  const {month, spentIn} = useSpentFigures();
  return (
    <SpendingSheet
      month={month}
      categories={categories}
      spentIn={spentIn}
      onSave={figures => {
        dispatch(enterSpending(month, figures));
        onClose();
      }}
      onClose={onClose}
    />
  );
}

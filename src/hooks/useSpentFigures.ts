import {useState} from 'react';
import {selectExpensesIn} from '../store/selectors/finances';
import {selectThisMonth} from '../store/selectors/session';
import {useAppSelector} from './useStore';

/** Stays with the month that an editor opened in, so that its figures never spill into the next one. */
export function useSpentFigures() {
  const [month] = useState(useAppSelector(selectThisMonth));
  const expenses = useAppSelector(state => selectExpensesIn(state, month));
  return {
    month,
    spentIn: (id: string) =>
      expenses.find(({categoryId}) => categoryId === id)?.amount,
  };
}

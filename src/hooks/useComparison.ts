import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {SandboxSet} from '../rules/records';
import {comparisonOf, type Comparison} from '../rules/sandbox/sets';
import {selectItemsWithIds} from '../store/selectors/sandbox';
import {useAppSelector} from './useStore';

/** A saved comparison with its items. Changes to other items leave it alone. */
export function useComparison(set: SandboxSet): Comparison {
  const items = useAppSelector(
    state => selectItemsWithIds(state, set.itemIds),
    shallowEqual,
  );
  return useMemo(() => comparisonOf(set, items), [set, items]);
}

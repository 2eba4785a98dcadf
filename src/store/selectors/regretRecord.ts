import {createSelector} from '@reduxjs/toolkit';
import type {Source} from '../../rules/records';
import {regretRecord} from '../../rules/regretRecord';
import type {RootState} from '../types';
import {selectMonthSummaries} from './items';

export const selectRegretRecord = createSelector(
  [selectMonthSummaries, (_: RootState, source: Source) => source],
  (months, source) =>
    regretRecord(
      months.flatMap(({bought}) => bought),
      source,
    ),
);

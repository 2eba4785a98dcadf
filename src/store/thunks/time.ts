import {localDateOf, type Timestamp} from '../../rules/calendar';
import {hasExpired} from '../../rules/cooling';
import {timePassed} from '../events';
import {selectOpenItems} from '../selectors/items';
import {selectToday} from '../selectors/session';
import type {AppThunk} from '../types';

/** Brings the day and the cooling statuses up to the clock, and gives the time. */
export const catchUp =
  (): AppThunk<Timestamp> =>
  (dispatch, getState, {services}) => {
    const now = services.clock.now();
    const today = localDateOf(now);
    const state = getState();
    if (
      today !== selectToday(state) ||
      selectOpenItems(state).some(item => hasExpired(item, now))
    ) {
      dispatch(timePassed({now, today}));
    }
    return now;
  };

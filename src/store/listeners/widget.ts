import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {money} from '../../rules/money';
import {appOpened} from '../events';
import {selectThisMonthSummary} from '../selectors/items';
import {selectFormat, selectThisMonth} from '../selectors/session';
import type {Listener} from '../types';

const selectWidgetContent = createSelector(
  [selectThisMonth, selectThisMonthSummary, selectFormat],
  (month, {blocked, blockedTotal}, format) => ({
    month,
    blockedTotal: money(blockedTotal),
    blockedCount: blocked.length,
    amountText: format.money(blockedTotal),
  }),
);

export const syncWidget: Listener = ({listen, getState, services}) => {
  listen({
    predicate: (action, state, before) =>
      appOpened.match(action) ||
      !shallowEqual(selectWidgetContent(state), selectWidgetContent(before)),
    effect: () =>
      services.widget.write({
        ...selectWidgetContent(getState()),
        updatedAt: services.clock.now(),
      }),
  });
};

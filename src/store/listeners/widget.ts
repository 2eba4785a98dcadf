import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {decimal, money, type Amount} from '../../rules/money';
import {appOpened} from '../events';
import {selectThisMonthSummary} from '../selectors/items';
import {
  selectFormat,
  selectThisMonth,
  selectTranslator,
} from '../selectors/session';
import type {Listener, RootState} from '../types';

const HIDDEN_AMOUNT = '••••';

const selectWidgetContent = createSelector(
  [
    selectThisMonth,
    selectThisMonthSummary,
    selectFormat,
    selectTranslator,
    (state: RootState) => state.settings.hideWidgetAmount,
  ],
  (month, {blocked, blockedTotal}, format, t, hidden) => {
    const show = (amount: Amount) =>
      hidden ? HIDDEN_AMOUNT : format.money(amount);
    return {
      month,
      blockedTotal: money(blockedTotal),
      blockedCount: blocked.length,
      titleText: t('widget.title'),
      amountText: show(blockedTotal),
      countText: t('widget.givenUp', {count: blocked.length}),
      zeroAmountText: show(decimal(0)),
      zeroCountText: t('widget.givenUp', {count: 0}),
      addText: t('common.addItem'),
    };
  },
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

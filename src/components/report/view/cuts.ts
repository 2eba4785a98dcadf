import {larger, smaller} from '../../../rules/money';
import type {Cut} from '../../../rules/report/cuts';
import type {MonthReport} from '../../../rules/report/monthReport';
import type {CutsView, CutView, Wording} from './types';

function describeCut(
  {categoryId, categoryName, amount, monthlyLimit, overrun}: Cut,
  {t, format}: Wording,
): CutView {
  const isOver = overrun.gt(0);
  const whole = larger(amount, monthlyLimit);
  return {
    categoryId,
    name: categoryName,
    isOver,
    verdict: t(isOver ? 'report.cuts.over' : 'report.cuts.left', {
      amount: format.money(overrun.abs()),
    }),
    detail: t('report.cuts.spentOf', {
      spent: format.money(amount),
      limit: format.money(monthlyLimit),
    }),
    parts: [
      {
        value: smaller(amount, monthlyLimit).div(whole).toNumber(),
        color: 'chartNeutral',
      },
      {value: larger(overrun, 0).div(whole).toNumber(), color: 'chartOver'},
    ],
  };
}

export function describeCuts(
  {cuts, hasSpending}: MonthReport,
  wording: Wording,
): CutsView {
  return cuts.length > 0
    ? {rows: cuts.map(cut => describeCut(cut, wording))}
    : {
        rows: [],
        note: wording.t(
          hasSpending ? 'report.cuts.allWithin' : 'report.cuts.noSpending',
        ),
      };
}

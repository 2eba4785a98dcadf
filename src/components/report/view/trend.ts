import type {MonthReport} from '../../../rules/report/monthReport';
import type {ColumnChartView, Wording} from './types';

const BRIEF_FROM = 100_000;

export function describeTrend(
  {trend, trendTotal, month: shown}: MonthReport,
  {t, format}: Wording,
): ColumnChartView | undefined {
  if (trendTotal.isZero()) {
    return undefined;
  }
  return {
    title: t('report.trend.total'),
    answer: format.money(trendTotal),
    description: trend
      .map(
        ({month, blockedTotal}) =>
          `${format.month(month)}, ${format.money(blockedTotal)}`,
      )
      .join('; '),
    groups: trend
      .map(({month, blocked}) => ({title: format.month(month), items: blocked}))
      .reverse(),
    hue: 'chartGood',
    columns: trend.map(({month, blockedTotal}) => ({
      value: blockedTotal.toNumber(),
      figure: blockedTotal.lt(BRIEF_FROM)
        ? format.number(blockedTotal)
        : format.brief(blockedTotal),
      label: format.shortMonth(month),
      stressed: month === shown,
    })),
  };
}

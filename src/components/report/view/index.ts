import type {Month} from '../../../rules/calendar';
import type {MonthReport} from '../../../rules/report/monthReport';
import {describeCuts} from './cuts';
import {describeFigures} from './figures';
import {describeLabel} from './label';
import {describeTrend} from './trend';
import {describeTriggers} from './triggers';
import type {ReportView, Wording} from './types';

export type * from './types';

export function describeReport(
  report: MonthReport,
  thisMonth: Month,
  wording: Wording,
): ReportView {
  const {month, decided, triggers} = report;
  return {
    month,
    decided,
    label: describeLabel(report, month < thisMonth, wording),
    figures: describeFigures(report, wording),
    triggers: triggers && describeTriggers(triggers, decided.length, wording),
    trend: describeTrend(report, wording),
    cuts: describeCuts(report, wording),
  };
}

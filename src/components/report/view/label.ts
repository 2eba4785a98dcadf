import type {MonthReport} from '../../../rules/report/monthReport';
import {
  DECISIONS_FOR_LABEL,
  type Personality,
} from '../../../rules/report/personality';
import type {LabelView, Wording} from './types';

function reasonFor(
  personality: Personality,
  {decided, blocked, bought}: MonthReport,
  {t, format}: Wording,
): string {
  const counts = {
    decided: format.number(decided.length),
    blocked: format.number(blocked.length),
    bought: format.number(bought.length),
  };
  switch (personality.label) {
    case 'chaser':
      return t('report.reasons.chaser', {
        ...counts,
        source: t(`report.triggers.from.${personality.source}`),
      });
    case 'dreamer':
      return t('report.reasons.dreamer', {
        median: format.money(personality.median),
        threshold: format.money(personality.threshold),
      });
    default:
      return t(`report.reasons.${personality.label}`, counts);
  }
}

export function describeLabel(
  report: MonthReport,
  monthIsOver: boolean,
  wording: Wording,
): LabelView {
  const {t} = wording;
  const {personality, decided} = report;
  if (personality) {
    return {
      picture: personality.label,
      title: t(`report.labels.${personality.label}`),
      reason: reasonFor(personality, report, wording),
    };
  }
  const count = DECISIONS_FOR_LABEL - decided.length;
  return {
    picture: 'forming',
    title: t(monthIsOver ? 'report.quietMonth.title' : 'report.labels.forming'),
    reason: t(
      monthIsOver ? 'report.quietMonth.reason' : 'report.reasons.forming',
      {count},
    ),
  };
}

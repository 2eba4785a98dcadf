import {REGRET_ANSWERS} from '../../../rules/records';
import type {MonthReport} from '../../../rules/report/monthReport';
import type {FigureView, ReportView, Wording} from './types';

const NO_FIGURE = '–';

function describeRegret(
  {regret, bought}: MonthReport,
  {t, format}: Wording,
): FigureView {
  const {rate, regretted, answered, pending} = regret;
  const notes = [
    answered > 0 && t('report.figures.answered', {regretted, answered}),
    pending > 0 && t('report.figures.pending', {pending}),
    bought.length === 0 && t('report.figures.nothingBought'),
  ];
  return {
    title: t('report.figures.regret'),
    value: rate ? format.percent(rate) : NO_FIGURE,
    note: notes.filter(Boolean).join('\n'),
    groups: [...REGRET_ANSWERS, undefined].map(answer => ({
      title: t(`report.regrets.${answer ?? 'pending'}`),
      items: bought.filter(item => item.regret === answer),
    })),
  };
}

export function describeFigures(
  report: MonthReport,
  wording: Wording,
): ReportView['figures'] {
  const {t, format} = wording;
  const {blocked, bought, decided, blockedHours, blockRate} = report;
  const givenUp = {title: t('common.status.blocked'), items: blocked};
  const purchases = {title: t('common.status.bought'), items: bought};
  return {
    blocked: {
      title: t('report.figures.blocked'),
      value: format.money(report.blockedTotal),
      note: [
        blockedHours &&
          t('report.figures.hoursOfWork', {hours: format.hours(blockedHours)}),
        t('report.figures.givenUp', {count: blocked.length}),
      ]
        .filter(Boolean)
        .join('\n'),
      groups: [givenUp],
    },
    regret: describeRegret(report, wording),
    blockRate: {
      title: t('report.figures.blockRate'),
      // One decimal, so that 59.6% does not look like the 60% that earns a label.
      value: blockRate ? format.percent(blockRate, 1) : NO_FIGURE,
      note: t('report.figures.blockedOf', {
        blocked: blocked.length,
        decided: decided.length,
      }),
      groups: [givenUp, purchases],
    },
    bought: {
      title: t('report.figures.bought'),
      value: format.money(report.boughtTotal),
      note: t('report.figures.purchases', {count: bought.length}),
      groups: [purchases],
    },
  };
}

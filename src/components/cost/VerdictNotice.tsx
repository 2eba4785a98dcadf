import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {LocalDate} from '../../rules/calendar';
import type {Verdict} from '../../rules/cost/verdict';
import type {Tint} from '../../styles';
import type {Format} from '../../utils/format';
import {shortName} from '../../utils/shortName';
import {Notice, type IconName, type RichMessage} from '../base';

const LOOKS: Record<Verdict['kind'], {icon: IconName; tint: Tint}> = {
  belowZero: {icon: 'alert-circle-outline', tint: 'red'},
  belowZeroLater: {icon: 'alert-circle-outline', tint: 'red'},
  overBudget: {icon: 'pie-chart-outline', tint: 'red'},
  tight: {icon: 'pulse-outline', tint: 'amber'},
  goalDelay: {icon: 'flag-outline', tint: 'amber'},
  work: {icon: 'time-outline', tint: 'indigo'},
  fits: {icon: 'checkmark-circle-outline', tint: 'green'},
  needsBalance: {icon: 'wallet-outline', tint: 'amber'},
  needsProfile: {icon: 'person-outline', tint: 'indigo'},
};

function sentence(
  verdict: Verdict,
  today: LocalDate,
  t: TFunction,
  format: Format,
): RichMessage {
  const buying = (on: LocalDate) =>
    on === today
      ? t('cost.verdict.buyingToday')
      : t('cost.verdict.buyingOn', {date: format.date(on)});
  const i18nKey = `cost.verdict.${verdict.kind}` as const;
  switch (verdict.kind) {
    case 'belowZero': {
      const {once, anyway} = verdict;
      const ending = once
        ? (`${once.safeOn ? 'Until' : 'Always'}` as const)
        : '';
      return {
        i18nKey: `cost.verdict.${anyway ? 'anyway' : 'belowZero'}${ending}`,
        values: {
          buying: once ? buying(once.on) : t('cost.verdict.inInstalments'),
          days: format.days(verdict.days),
          date: once?.safeOn ? format.day(once.safeOn, today) : '',
        },
      };
    }
    case 'belowZeroLater':
      return {i18nKey, values: {buying: buying(verdict.on)}};
    case 'overBudget':
      return {
        i18nKey,
        values: {
          name: shortName(verdict.line.category.name),
          amount: format.money(verdict.line.overrun),
        },
      };
    case 'tight':
    case 'fits':
      return {i18nKey, values: {amount: format.money(verdict.lowest)}};
    case 'goalDelay':
      return {
        i18nKey,
        values: {
          name: shortName(verdict.goal.name),
          days: format.days(verdict.days),
        },
      };
    case 'work':
      return {i18nKey, values: {hours: format.hours(verdict.hours)}};
    default:
      return {i18nKey};
  }
}

export function VerdictNotice({
  verdict,
  today,
}: {
  verdict: Verdict;
  today: LocalDate;
}) {
  const {t} = useTranslation();
  return (
    <Notice
      {...LOOKS[verdict.kind]}
      message={sentence(verdict, today, t, useFormat())}
    />
  );
}

import {plusDays, type LocalDate} from '../calendar';
import {decimal, type Decimal} from '../money';
import type {Goal} from '../records';
import type {Curve} from './curve';
import {isSafeDay, safeDate} from './safeDate';
import type {Simulation} from './simulation';
import {isOverrun, type SqueezeLine} from './squeeze';

const CUSHION_DAYS = 7;
const NOTABLE_DELAY_DAYS = 14;
const NOTABLE_HOURS = 16;

export type Verdict =
  | {
      kind: 'belowZero';
      days: number;
      /** It would go below zero without the purchase too. */
      anyway: boolean;
      /** Absent for instalments, which have no one day and no safe date. */
      once?: {on: LocalDate; safeOn?: LocalDate};
    }
  | {kind: 'belowZeroLater'; on: LocalDate}
  | {kind: 'overBudget'; line: SqueezeLine}
  | {kind: 'tight'; lowest: Decimal}
  | {kind: 'goalDelay'; goal: Goal; days: number}
  | {kind: 'work'; hours: Decimal}
  | {kind: 'fits'; lowest: Decimal}
  | {kind: 'needsBalance' | 'needsProfile'};

function balanceVerdict(
  curve: Curve,
  total: Decimal,
  inInstalments: boolean,
): Verdict | undefined {
  const {
    flow,
    start,
    daysBelowZero,
    paymentDays: [day = 0],
  } = curve;
  const on = plusDays(start, day);
  if (daysBelowZero.length > 0) {
    const once = inInstalments
      ? undefined
      : {on, safeOn: safeDate(total, flow, start)};
    return {
      kind: 'belowZero',
      days: daysBelowZero.length,
      anyway: curve.belowZeroAnyway,
      once,
    };
  }
  return inInstalments || isSafeDay(day, total, flow, start)
    ? undefined
    : {kind: 'belowZeroLater', on};
}

/** The largest consequence of a purchase. Nothing is claimed from a stale balance. */
export function verdictOn(
  {curve, total, squeeze, goals, work}: Simulation,
  inInstalments = false,
): Verdict {
  const trusted = curve?.stale ? undefined : curve;
  const belowZero = trusted && balanceVerdict(trusted, total, inInstalments);
  if (belowZero) {
    return belowZero;
  }
  const line = squeeze.own.find(isOverrun);
  if (line) {
    return {kind: 'overBudget', line};
  }
  if (
    trusted?.lowest
      .times(30)
      .lt(decimal(trusted.flow.monthlyOut).times(CUSHION_DAYS))
  ) {
    return {kind: 'tight', lowest: trusted.lowest};
  }
  const days = Math.max(0, ...goals.map(delay => delay.days ?? 0));
  const delayed = goals.find(delay => delay.days === days);
  if (delayed && days >= NOTABLE_DELAY_DAYS) {
    return {kind: 'goalDelay', goal: delayed.goal, days};
  }
  if (work && (work.hours.gte(NOTABLE_HOURS) || !curve)) {
    return {kind: 'work', hours: work.hours};
  }
  return trusted
    ? {kind: 'fits', lowest: trusted.lowest}
    : {kind: curve ? 'needsBalance' : 'needsProfile'};
}

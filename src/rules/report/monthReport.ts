import {shiftMonth, type Month} from '../calendar';
import {hoursDecided} from '../cost/hours';
import {decimal, sum, type Decimal} from '../money';
import type {
  BlockedItem,
  BoughtItem,
  DecidedItem,
  Expense,
  Wage,
} from '../records';
import {suggestCuts, type Cut} from './cuts';
import {personalityOf, type Personality} from './personality';
import {findTriggers, type Triggers} from './triggers';

export interface MonthDecisions {
  month: Month;
  bought: readonly BoughtItem[];
  blocked: readonly BlockedItem[];
  boughtTotal: Decimal;
  blockedTotal: Decimal;
}

interface Regret {
  regretted: number;
  answered: number;
  pending: number;
  rate?: Decimal;
}

/** A figure that has nothing to rest on is absent, never 0. */
export interface MonthReport extends MonthDecisions {
  /** Newest first. */
  decided: DecidedItem[];
  personality?: Personality;
  triggers?: Triggers;
  blockRate?: Decimal;
  blockedHours?: Decimal;
  regret: Regret;
  hasSpending: boolean;
  cuts: Cut[];
  /** Oldest first, ending with this month. */
  trend: MonthDecisions[];
  trendTotal: Decimal;
  /** The latest earlier month of the trend in which anything was decided. */
  lastActiveMonth?: Month;
}

/** The five months that lead up to this one in its trend, oldest first. */
export function monthsBefore(month: Month): Month[] {
  return [-5, -4, -3, -2, -1].map(step => shiftMonth(month, step));
}

export function newestFirst(items: readonly DecidedItem[]): DecidedItem[] {
  return [...items].sort((a, b) => b.decidedAt - a.decidedAt);
}

const shareOf = (part: number, whole: number) =>
  whole > 0 ? decimal(part).div(whole) : undefined;

function regretOf(bought: readonly BoughtItem[]): Regret {
  const regretted = bought.filter(({regret}) => regret === 'yes').length;
  const answered = bought.filter(({regret}) => regret).length;
  return {
    regretted,
    answered,
    pending: bought.length - answered,
    rate: shareOf(regretted, answered),
  };
}

export function buildReport(
  current: MonthDecisions,
  earlier: readonly MonthDecisions[],
  expenses: readonly Expense[],
  fallbackWage?: Wage,
): MonthReport {
  const {bought, blocked} = current;
  const decided = newestFirst([...blocked, ...bought]);
  const triggers = findTriggers(decided);
  const trend = [...earlier, current];
  return {
    ...current,
    decided,
    triggers,
    personality: triggers && personalityOf(decided, triggers.sources[0].key),
    blockRate: shareOf(blocked.length, decided.length),
    blockedHours:
      blocked.length > 0 ? hoursDecided(blocked, fallbackWage) : undefined,
    regret: regretOf(bought),
    hasSpending: expenses.length > 0,
    cuts: suggestCuts(expenses),
    trend,
    trendTotal: sum(trend.map(({blockedTotal}) => blockedTotal)),
    lastActiveMonth: earlier
      .filter(past => past.bought.length + past.blocked.length > 0)
      .at(-1)?.month,
  };
}

import {monthOf, type LocalDate} from '../calendar';
import {sum, type Decimal} from '../money';
import {wageOf} from '../profile';
import type {Goal, Profile, Substitute, Wage} from '../records';
import {cashFlowOf} from './cashFlow';
import {balanceCurve, type Curve} from './curve';
import {goalDelays, type GoalDelay} from './goals';
import {hoursOfWork} from './hours';
import type {Payment} from './payment';
import {savingsGrowth, type SavingsPoint} from './savings';
import {budgetSqueeze, type Budget, type Squeeze} from './squeeze';

/** Everything about the user that a purchase is weighed against. */
export interface Finances {
  today: LocalDate;
  profile: Profile;
  substitutes: readonly Substitute[];
  budgets: readonly Budget[];
  goals: readonly Goal[];
}

export interface WorkCost {
  wage: Wage;
  hours: Decimal;
  /** A fraction of the working month, where its length is known. */
  monthShare?: Decimal;
}

export interface SubstituteCount {
  substitute: Substitute;
  count: number;
}

/** `work` and `curve` are absent while the profile lacks their inputs. */
export interface Simulation {
  total: Decimal;
  work?: WorkCost;
  substitutes: SubstituteCount[];
  savings: SavingsPoint[];
  squeeze: Squeeze;
  goals: GoalDelay[];
  curve?: Curve;
}

export function workCost(
  total: Decimal,
  profile: Profile,
  wage = wageOf(profile),
): WorkCost | undefined {
  if (!wage) {
    return undefined;
  }
  const hours = hoursOfWork(total, wage);
  const {hoursPerMonth} = profile;
  return {
    wage,
    hours,
    monthShare: hoursPerMonth ? hours.div(hoursPerMonth) : undefined,
  };
}

export function simulatePurchase(
  payments: readonly Payment[],
  {today, profile, substitutes, budgets, goals}: Finances,
): Simulation {
  const total = sum(payments.map(({amount}) => amount));
  const flow = cashFlowOf(profile);
  return {
    total,
    work: workCost(total, profile),
    substitutes: substitutes.map(substitute => ({
      substitute,
      count: total.divToInt(substitute.unitPrice).toNumber(),
    })),
    savings: savingsGrowth(total, profile.annualReturn),
    squeeze: budgetSqueeze(
      payments.filter(({on}) => monthOf(on) === monthOf(today)),
      budgets,
    ),
    goals: goalDelays(total, goals),
    curve: flow && balanceCurve(payments, flow, today),
  };
}

import type {LocalDate} from './calendar';
import {CURRENCIES, SUBSTITUTE_PRESETS, type Currency} from './currencies';
import {decimal, money, ZERO, type Decimal, type Money} from './money';
import type {Profile, Substitute, Wage} from './records';

export function defaultProfile(currency: Currency): Profile {
  return {
    currency,
    incomeMode: 'monthly',
    annualReturn: '0.03',
    largeThreshold: CURRENCIES[currency].largeThreshold,
  };
}

/** What the profile form collects. */
export type ProfileDraft = Pick<Profile, 'currency' | 'incomeMode'> &
  Partial<Omit<Profile, 'balance'>> & {balance?: Money};

/** An unchanged balance keeps its date, so that editing something else does not make it look fresh. */
export function reviseProfile(
  before: Profile,
  {balance, ...draft}: ProfileDraft,
  today: LocalDate,
): Profile {
  const defaults = defaultProfile(draft.currency);
  return {
    ...draft,
    annualReturn: draft.annualReturn ?? defaults.annualReturn,
    largeThreshold: draft.largeThreshold ?? defaults.largeThreshold,
    balance:
      balance === before.balance?.amount
        ? before.balance
        : balance && {amount: balance, on: today},
  };
}

export function isDefaultThreshold(
  threshold: Money | undefined,
  currency: Currency,
): boolean {
  return threshold === CURRENCIES[currency].largeThreshold;
}

export function defaultSubstitutes(currency: Currency): Substitute[] {
  return SUBSTITUTE_PRESETS.map(preset => ({
    id: preset,
    preset,
    unitPrice: CURRENCIES[currency].unitPrices[preset],
  }));
}

/** The defaults that were deleted or renamed. */
export function missingSubstitutes(
  substitutes: readonly Substitute[],
  currency: Currency,
): Substitute[] {
  const presetOf = (substitute: Substitute) =>
    'preset' in substitute && substitute.preset;
  const present = substitutes.map(presetOf);
  return defaultSubstitutes(currency).filter(
    substitute => !present.includes(presetOf(substitute)),
  );
}

/** After a change of currency, prices the user never touched take the new currency's defaults. */
export function reseedSubstitutes(
  substitutes: readonly Substitute[],
  from: Currency,
  to: Currency,
): Substitute[] {
  return substitutes.map(substitute =>
    'preset' in substitute &&
    substitute.unitPrice === CURRENCIES[from].unitPrices[substitute.preset]
      ? {...substitute, unitPrice: CURRENCIES[to].unitPrices[substitute.preset]}
      : substitute,
  );
}

type Pay = Pick<Profile, 'incomeMode' | 'income' | 'hoursPerMonth'>;

export function wageOf({
  incomeMode,
  income,
  hoursPerMonth,
}: Pay): Wage | undefined {
  const hours = incomeMode === 'hourly' ? 1 : hoursPerMonth;
  return income && income !== ZERO && hours ? {pay: income, hours} : undefined;
}

/** For showing only: hours of work are worked out from the wage, which is not yet divided. */
export function hourlyRateOf(pay: Pay): Decimal | undefined {
  const wage = wageOf(pay);
  return wage && decimal(wage.pay).div(wage.hours);
}

export function monthlyIncomeOf({
  incomeMode,
  income,
  hoursPerMonth,
}: Pay): Money | undefined {
  if (incomeMode === 'monthly') {
    return income;
  }
  return income && hoursPerMonth
    ? money(decimal(income).times(hoursPerMonth))
    : undefined;
}

import {decimal, smaller, sum, ZERO, type Decimal} from '../money';
import {monthlyIncomeOf} from '../profile';
import type {CarInputs, CarResult, Profile} from '../records';
import {hoursFigure, roundingFor} from './figures';

const MOST_VALUE_STEPS = 6;

/** Equal monthly payments. A loan that outlasts the car is settled at the sale, and its interest stops there. */
function loanCost(loan: CarInputs['loan'], monthsOwned: Decimal) {
  const principal = decimal(loan?.amount ?? 0);
  if (!loan || decimal(loan.rate).isZero()) {
    return {payment: principal.div(loan?.months ?? 1), interest: decimal(0)};
  }
  const rate = decimal(loan.rate).div(12);
  const worthOfPayments = (count: Decimal) =>
    decimal(1).minus(rate.plus(1).pow(count.neg())).div(rate);
  const term = decimal(loan.months);
  const payment = principal.div(worthOfPayments(term));
  const made = smaller(term, monthsOwned.floor());
  const owed = payment.times(worthOfPayments(term.minus(made)));
  return {payment, interest: payment.times(made).plus(owed).minus(principal)};
}

function yearsToChart(years: number): number[] {
  const step = Math.ceil(years / MOST_VALUE_STEPS);
  return [
    ...Array.from({length: Math.ceil(years / step)}, (_, at) => at * step),
    years,
  ];
}

export function workOutCar(inputs: CarInputs, profile: Profile): CarResult {
  const {price, insurance, fuel, parking, loan} = inputs;
  const {fees = ZERO, upkeep = ZERO} = inputs;
  const round = roundingFor(profile.currency);
  const valueAfter = (years: string | number) =>
    decimal(1).minus(inputs.depreciation).pow(years).times(price);
  const months = decimal(inputs.years).times(12);
  const resale = valueAfter(inputs.years);
  const {payment, interest} = loanCost(loan, months);
  const running = sum([insurance, upkeep]).div(12).plus(fuel).plus(parking);
  const monthlyCost = sum([price, fees, interest])
    .minus(resale)
    .div(months)
    .plus(running);
  const income = monthlyIncomeOf(profile) ?? ZERO;
  return {
    months: months.toNumber(),
    resale: round(resale),
    loanInterest: round(interest),
    loanPayment: round(payment),
    upFront: round(sum([price, fees]).minus(loan?.amount ?? 0)),
    parts: {
      depreciation: round(decimal(price).minus(resale).div(months)),
      financing: round(interest.plus(fees).div(months)),
      insurance: round(decimal(insurance).div(12)),
      upkeep: round(decimal(upkeep).div(12)),
      fuel,
      parking,
    },
    monthlyCost: round(monthlyCost),
    monthlyCash: round(running.plus(payment)),
    totalCost: round(monthlyCost.times(months)),
    hours: hoursFigure(monthlyCost, profile),
    incomeShare:
      income === ZERO ? undefined : monthlyCost.div(income).toNumber(),
    values: yearsToChart(Number(inputs.years)).map(years => ({
      years,
      value: round(valueAfter(years)),
    })),
  };
}

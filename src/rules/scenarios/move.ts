import {decimal, larger, sum, ZERO, type Amount} from '../money';
import type {MoveInputs, MoveResult, Profile} from '../records';
import {roundingFor} from './figures';

export const HOME_INDEX = '100';

export function workOutMove(
  inputs: MoveInputs,
  {currency}: Profile,
): MoveResult {
  const {
    newIncome = inputs.income,
    currentIndex = HOME_INDEX,
    otherFixed = ZERO,
    oneOff = ZERO,
  } = inputs;
  const round = roundingFor(currency);
  const month = (
    income: Amount,
    rent: Amount,
    commute: Amount,
    living: Amount,
  ) => ({
    income: round(income),
    rent: round(rent),
    commute: round(commute),
    living: round(living),
    otherFixed,
    // From the living costs as shown, so that the column adds up to the cent.
    disposable: round(
      decimal(income).minus(sum([rent, commute, round(living), otherFixed])),
    ),
  });
  const before = month(
    inputs.income,
    inputs.rent,
    inputs.commute,
    inputs.living,
  );
  const after = month(
    newIncome,
    inputs.newRent,
    inputs.newCommute,
    decimal(inputs.living).times(inputs.newIndex).div(currentIndex),
  );
  const change = decimal(after.disposable).minus(before.disposable);
  const payback = change.gt(0)
    ? decimal(oneOff).div(change).ceil().toNumber()
    : 'never';
  return {
    before,
    after,
    monthlyChange: round(change),
    yearlyChange: round(change.times(12)),
    breakEvenIncome: round(larger(decimal(newIncome).minus(change), 0)),
    paybackMonths: oneOff === ZERO ? undefined : payback,
  };
}

import {decimal, larger} from '../money';
import type {PhoneInputs, PhoneResult, Profile} from '../records';
import {hoursFigure, roundingFor} from './figures';

const CHARTED_YEARS = [1, 2, 3, 4, 5];

/** Looks only ahead: what the old phone cost is spent either way. */
function keepingAYear(
  {newPrice, newResale, years, tradeIn, tradeInNextYear, repairs}: PhoneInputs,
  {currency}: Profile,
): PhoneResult['keeping'] {
  if (repairs === undefined && tradeInNextYear === undefined) {
    return undefined;
  }
  const round = roundingFor(currency);
  const tradeInLost = decimal(tradeIn).minus(tradeInNextYear ?? tradeIn);
  const keepYearly = round(tradeInLost.plus(repairs ?? 0));
  const changeYearly = round(
    decimal(newPrice)
      .minus(newResale ?? 0)
      .div(years),
  );
  return {
    tradeInLost: round(tradeInLost),
    keepYearly,
    changeYearly,
    difference: round(decimal(changeYearly).minus(keepYearly)),
  };
}

export function workOutPhone(
  inputs: PhoneInputs,
  profile: Profile,
): PhoneResult {
  const {newPrice, tradeIn, years, currentPrice, yearsOwned} = inputs;
  const round = roundingFor(profile.currency);
  const netPrice = decimal(newPrice).minus(tradeIn);
  const newYearly = round(netPrice.div(years));
  const currentYearly = round(decimal(currentPrice).div(yearsOwned));
  const spans = netPrice.gt(0) ? [...CHARTED_YEARS, Number(years)] : [];
  return {
    netPrice: round(netPrice),
    newYearly,
    currentYearly,
    difference: round(decimal(newYearly).minus(currentYearly)),
    hours: hoursFigure(larger(netPrice, 0), profile),
    breakEvenYears:
      netPrice.gt(0) && decimal(currentPrice).gt(0)
        ? netPrice
            .times(yearsOwned)
            .times(10)
            .div(currentPrice)
            .ceil()
            .div(10)
            .toNumber()
        : undefined,
    byYears: [...new Set(spans)]
      .sort((a, b) => a - b)
      .map(span => ({years: span, cost: round(netPrice.div(span))})),
    keeping: keepingAYear(inputs, profile),
  };
}

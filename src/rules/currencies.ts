import {money, type Money} from './money';

export const SUBSTITUTE_PRESETS = ['coffee', 'hotpot', 'trip'] as const;
export type SubstitutePreset = (typeof SUBSTITUTE_PRESETS)[number];

interface CurrencyFacts {
  symbol: string;
  places: 0 | 2;
  largeThreshold: Money;
  unitPrices: Record<SubstitutePreset, Money>;
}

function facts(
  symbol: string,
  places: 0 | 2,
  threshold: number,
  [coffee, hotpot, trip]: [number, number, number],
): CurrencyFacts {
  return {
    symbol,
    places,
    largeThreshold: money(threshold),
    unitPrices: {
      coffee: money(coffee),
      hotpot: money(hotpot),
      trip: money(trip),
    },
  };
}

export const CURRENCIES = {
  CNY: facts('¥', 2, 1000, [30, 150, 1500]),
  USD: facts('$', 2, 100, [5, 30, 300]),
  EUR: facts('€', 2, 100, [3.5, 20, 200]),
  GBP: facts('£', 2, 100, [3.5, 25, 200]),
  JPY: facts('¥', 0, 20000, [500, 3000, 30000]),
  KRW: facts('₩', 0, 150000, [5000, 25000, 300000]),
  HKD: facts('HK$', 2, 1000, [40, 250, 2000]),
  TWD: facts('NT$', 2, 4000, [120, 600, 6000]),
  SGD: facts('S$', 2, 150, [6, 40, 350]),
  AUD: facts('A$', 2, 150, [5.5, 45, 400]),
  CAD: facts('C$', 2, 150, [5, 40, 400]),
  NZD: facts('NZ$', 2, 150, [6, 45, 400]),
  CHF: facts('CHF', 2, 150, [5, 45, 400]),
  INR: facts('₹', 2, 5000, [200, 800, 8000]),
};

export type Currency = keyof typeof CURRENCIES;
export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];
export const DEFAULT_CURRENCY: Currency = 'CNY';

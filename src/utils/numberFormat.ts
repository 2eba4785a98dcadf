import {CURRENCIES, type Currency} from '../rules/currencies';
import {decimal, toFixed, type Amount} from '../rules/money';
import {parseAmount} from '../rules/parseAmount';
import type {Region} from '../services/locale';

const MINUS = '−';
// Without it a line can break after the minus, and the amount reads as positive.
const JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

/** By hand, because Hermes turns decimal strings into doubles and rounds differently on each platform. */
export function createNumberFormat(currency: Currency, region: Region) {
  const {symbol, places} = CURRENCIES[currency];
  const groups =
    region.country === 'IN' ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const symbolFollows =
    region.decimalSeparator === ',' &&
    !['AT', 'BR', 'ID', 'NL', 'TR'].includes(region.country);

  function number(value: Amount | number, decimals = 0): string {
    const [whole = '', fraction] = toFixed(value, decimals).split('.');
    const grouped = whole
      .replace(groups, region.groupingSeparator)
      .replace('-', MINUS);
    return fraction ? grouped + region.decimalSeparator + fraction : grouped;
  }

  function money(amount: Amount): string {
    const figure = number(amount, places);
    if (symbolFollows) {
      return figure + NO_BREAK_SPACE + symbol;
    }
    const lead = /\w$/.test(symbol) ? symbol + NO_BREAK_SPACE : symbol;
    return figure.startsWith(MINUS)
      ? MINUS + JOINER + lead + figure.slice(1)
      : lead + figure;
  }

  /** With no grouping and no padding, as rates and counts are typed. */
  const plain = (value: Amount | number | string) =>
    decimal(value).toFixed().replace('.', region.decimalSeparator);

  /** An amount as it stands in a field. Cents left from another currency stay in view. */
  const typed = (amount?: Amount) =>
    amount === undefined
      ? ''
      : number(amount, decimal(amount).isInteger() ? 0 : 2);

  return {
    currency,
    symbol,
    number,
    plain,
    money,
    /** A change, with its plus as well as its minus. */
    signed: (amount: Amount) =>
      (decimal(amount).gt(0) ? `+${JOINER}` : '') + money(amount),
    typed,
    /** What a field shows once it is left: the amount as it was read, or the text as it was. */
    asUnderstood: (text: string) => typed(parseAmount(text).amount) || text,
    /** 0.275 as 28%, or with `decimals` 1 as 27.5%. */
    percent: (fraction: Amount | number | string, decimals = 0) => {
      const value = decimal(fraction).times(100).toDecimalPlaces(decimals);
      return `${number(value, value.decimalPlaces())}%`;
    },
  };
}

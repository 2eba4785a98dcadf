import type {TFunction} from 'i18next';
import * as z from 'zod';
import {CURRENCIES, type Currency} from '../rules/currencies';
import {MAX_AMOUNT, MAX_NAME_LENGTH} from '../rules/limits';
import {decimal, type Money} from '../rules/money';
import {parseAmount, parseNumber} from '../rules/parseAmount';
import type {Format} from './format';

interface MoneyOptions {
  /** The default is above zero. */
  allow?: 'zero' | 'negative';
  max?: Money;
  currency?: Currency;
}

interface NumberOptions {
  min: number;
  max: number;
  decimals?: number;
}

function refuse(context: z.RefinementCtx, message: string) {
  context.addIssue({code: 'custom', message});
  return z.NEVER;
}

/** The rules for each kind of input: from typed text to a value, or to the message beside the field. */
export function createFieldRules(t: TFunction, format: Format) {
  const text = (max: number) =>
    z
      .string()
      .trim()
      .min(1, t('errors.blankText'))
      .max(max, t('errors.tooLong', {max: format.number(max)}));

  const money = ({
    allow,
    max = MAX_AMOUNT,
    currency = format.currency,
  }: MoneyOptions = {}) =>
    z.string().transform((typed, context) => {
      const parsed = parseAmount(typed);
      if (parsed.amount === undefined) {
        return refuse(context, t(`errors.amount.${parsed.problem}`));
      }
      const value = decimal(parsed.amount);
      if (value.decimalPlaces() > CURRENCIES[currency].places) {
        return refuse(context, t('errors.noMinorUnits', {currency}));
      }
      if (!allow && value.lte(0)) {
        return refuse(context, t('errors.notAboveZero'));
      }
      if (allow === 'zero' && value.lt(0)) {
        return refuse(context, t('errors.negative'));
      }
      const most = decimal(max).toDecimalPlaces(CURRENCIES[currency].places, 1);
      return value.abs().gt(max)
        ? refuse(context, t('errors.tooLarge', {max: format.typed(most)}))
        : parsed.amount;
    });

  /** Gives a decimal string. */
  const number = ({min, max, decimals = 4}: NumberOptions) =>
    z.string().transform((typed, context) => {
      const {value} = parseNumber(typed);
      const range = {min: format.plain(min), max: format.plain(max)};
      if (
        !value ||
        value.lt(min) ||
        value.gt(max) ||
        (decimals === 0 && !value.isInteger())
      ) {
        return refuse(
          context,
          t(decimals === 0 ? 'errors.wholeBetween' : 'errors.between', range),
        );
      }
      return value.decimalPlaces() > decimals
        ? refuse(context, t('errors.tooManyDecimals', {decimals}))
        : value.toFixed();
    });

  return {
    text,
    name: () => text(MAX_NAME_LENGTH),
    money,
    number,
    whole: (min: number, max: number) =>
      number({min, max, decimals: 0}).transform(Number),
    /** Typed as a percentage; gives a fraction such as "0.03". */
    percent: (max = 100) =>
      number({min: 0, max}).transform(value =>
        decimal(value).div(100).toFixed(),
      ),
    /** Blank is absent, never 0. */
    optional: <Output>(rule: z.ZodType<Output, string>) =>
      z
        .string()
        .transform(typed => typed.trim() || undefined)
        .pipe(rule.optional()),
  };
}

export type FieldRules = ReturnType<typeof createFieldRules>;

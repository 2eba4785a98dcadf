import * as z from 'zod';
import type {LocalDate, Month} from '../calendar';
import {MAX_NAME_LENGTH} from '../limits';
import type {Money} from '../money';

function textLike<Branded extends string>(pattern: RegExp) {
  return z.custom<Branded>(
    value => typeof value === 'string' && pattern.test(value),
  );
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const signedMoneySchema = textLike<Money>(/^-?\d{1,15}\.\d\d$/);
export const moneySchema = textLike<Money>(/^\d{1,15}\.\d\d$/);
export const positiveMoneySchema = textLike<Money>(
  /^(?!0+\.00)\d{1,15}\.\d\d$/,
);
/** A fraction such as "0.03". */
export const rateSchema = z.string().regex(/^\d(\.\d{1,8})?$/);
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const localDateSchema = textLike<LocalDate>(z.regexes.date);
export const monthSchema = textLike<Month>(/^\d{4}-(0[1-9]|1[0-2])$/);
/** A bare file name, so that no record can point outside the photo folder. */
export const fileNameSchema = z.string().regex(/^[\w-]{1,64}\.[a-z0-9]{1,5}$/);

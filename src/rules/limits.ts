import {money} from './money';

export const MAX_PRICE = money('9999999.99');
/** Incomes, balances and goals in won or yen run far past the price cap. */
export const MAX_AMOUNT = money('999999999999.99');
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_HOURS_PER_MONTH = 744;
export const LAST_PAYDAY = 28;

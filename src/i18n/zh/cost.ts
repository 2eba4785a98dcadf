import type * as en from '../en';

export const cost: typeof en.cost = {};

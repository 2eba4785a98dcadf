import type * as en from '../en';

export const substitutes: typeof en.substitutes = {};

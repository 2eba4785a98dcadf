import type * as en from '../en';

export const legal: typeof en.legal = {};

import type * as en from '../en';

export const recovery: typeof en.recovery = {};

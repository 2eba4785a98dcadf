import type * as en from '../en';

export const whatIf: typeof en.whatIf = {};

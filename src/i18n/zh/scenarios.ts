import type * as en from '../en';

export const scenarios: typeof en.scenarios = {};

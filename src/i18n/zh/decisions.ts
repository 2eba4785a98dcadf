import type * as en from '../en';

export const decisions: typeof en.decisions = {};

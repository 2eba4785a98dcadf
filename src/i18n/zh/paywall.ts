import type * as en from '../en';

export const paywall: typeof en.paywall = {};

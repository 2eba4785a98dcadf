import type * as en from '../en';

export const sandbox: typeof en.sandbox = {};

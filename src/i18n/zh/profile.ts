import type * as en from '../en';

export const profile: typeof en.profile = {};

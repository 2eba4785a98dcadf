import type * as en from '../en';

export const revisit: typeof en.revisit = {};

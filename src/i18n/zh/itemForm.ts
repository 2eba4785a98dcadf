import type * as en from '../en';

export const itemForm: typeof en.itemForm = {};

import type * as en from '../en';

export const photo: typeof en.photo = {};

import type * as en from '../en';

export const wishList: typeof en.wishList = {};

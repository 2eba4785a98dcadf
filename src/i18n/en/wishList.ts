export const wishList = {};

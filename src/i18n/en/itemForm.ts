export const itemForm = {};

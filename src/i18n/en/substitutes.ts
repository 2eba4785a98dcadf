export const substitutes = {};

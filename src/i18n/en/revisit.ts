export const revisit = {};

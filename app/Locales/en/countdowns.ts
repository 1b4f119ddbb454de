export const countdowns = {};

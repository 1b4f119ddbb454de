export const listDetail = {};

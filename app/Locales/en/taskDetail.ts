export const taskDetail = {};

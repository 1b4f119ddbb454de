export const links = {
  openFailed: "Can't open this link",
  listMissing: 'That list is no longer here',
  taskMissing: 'That task is no longer here',
  countdownMissing: 'That countdown is no longer here',
  habitMissing: 'That habit is no longer here',
  noLists: 'Create a list first, then add your task',
};

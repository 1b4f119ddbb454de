export const trackers = {
  edit: 'Edit',
  colorLabel: 'Color',
  fileUntouched: 'Sheaf has not changed it. Export your data in Settings to get a copy.',
};

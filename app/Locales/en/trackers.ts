export const trackers = {
  edit: 'Edit',
  colorLabel: 'Color',
  fileUntouched:
    'Sheaf has not changed it. In Settings, export your data to get a copy, or restore from an export.',
};

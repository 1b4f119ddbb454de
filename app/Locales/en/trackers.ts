export const trackers = {
  edit: 'Edit',
  colorLabel: 'Color',
  fileUntouched: 'The file is left as it is, and is part of your export.',
};

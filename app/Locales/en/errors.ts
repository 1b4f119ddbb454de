export const errors = {
  unexpected: 'Something unexpected went wrong. Try again.',
  appStorageFailed: "Can't update Sheaf's backup copies",
  saveFailed: "Can't save your latest changes",
  fileTooLarge: 'The file is larger than the limit of %{maxMegabytes} MB.',
  fileStore: {
    notFound: 'It was moved or deleted outside Sheaf.',
    alreadyExists: 'That name is already in use here.',
    notEmpty: 'The folder still holds other files.',
    notDownloaded: "A file isn't downloaded to this device yet.",
    unavailable: "The location can't be reached right now.",
    diskFull: 'There is no storage space left.',
    failed: "The file couldn't be read or written.",
  },
  limit: {
    directoryDepth: 'Folders can be nested at most %{maxDepth} levels deep.',
    archiveBytes: 'An export can hold at most %{maxMegabytes} MB.',
  },
  file: {
    empty: 'The file is empty.',
    invalidJson: "The file is cut off or isn't valid UTF-8 JSON.",
    unknownFormat: "This isn't a Sheaf file.",
    unsupportedVersion:
      'The file uses format version %{formatVersion}, which this version of Sheaf does not read.',
    missingField: '%{field} is missing.',
    invalidField: "%{field} has a value that Sheaf can't use.",
    invalidTitle: '%{field} must be text of 1 to %{maxLength} characters.',
    invalidInstant: '%{field} must be a real date, written like 2027-01-31T09:00:00Z.',
    invalidNotes: '%{field} must be text of at most %{maxKilobytes} KB.',
    duplicateId: '%{field} is the same as an earlier one.',
    tooLarge: 'A list can be at most %{maxMegabytes} MB.',
    tooManyTasks: 'A list can hold at most %{maxCount} tasks.',
  },
  field: {
    ofFile: '“%{name}”',
    ofTask: '“%{name}” of task %{taskNumber}',
    ofSubtask: '“%{name}” of subtask %{subtaskNumber} in task %{taskNumber}',
  },
};

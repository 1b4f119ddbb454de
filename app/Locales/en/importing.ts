export const importing = {
  title: 'Import',
  action: { one: 'Import 1 task', other: 'Import %{count} tasks' },
  progressTitle: 'Importing',
  imported: { one: 'Imported 1 list', other: 'Imported %{count} lists' },
  writeFailed: "Can't finish the import",
  rejected: "Can't import this file",
  omissionsTitle: "What won't carry over",
  omissions: {
    heading: { one: '1 heading', other: '%{count} headings' },
    otherText: {
      one: "1 passage that isn't a list item",
      other: "%{count} passages that aren't list items",
    },
    priority: { one: 'The priority of 1 task', other: 'The priority of %{count} tasks' },
    creationDate: { one: '1 creation date', other: '%{count} creation dates' },
    tags: { one: 'The tags of 1 task', other: 'The tags of %{count} tasks' },
    reminder: { one: 'The reminders of 1 task', other: 'The reminders of %{count} tasks' },
    section: { one: 'The section of 1 task', other: 'The sections of %{count} tasks' },
    repeat: { one: '1 custom repeat', other: '%{count} custom repeats' },
    startDate: { one: '1 start date', other: '%{count} start dates' },
    subtaskDate: { one: 'The due date of 1 subtask', other: 'The due dates of %{count} subtasks' },
    longTitle: {
      one: 'The end of 1 long title (kept whole in the notes)',
      other: 'The ends of %{count} long titles (kept whole in the notes)',
    },
  },
  errors: {
    unsupportedType:
      "Sheaf doesn't read .%{value} files. Choose a Sheaf list, Markdown, plain text, todo.txt or a TickTick backup.",
    notUtf8: "Line %{lineNumber} isn't UTF-8 text. Save the file as UTF-8 and try again.",
    noTasks: 'The file has no tasks. In Markdown, start each task with a dash.',
    tooManyTasks: '“%{value}” has more than the %{maxCount} tasks that a list can hold.',
    notesTooLong: 'The notes of “%{value}” are over the limit of %{maxKilobytes} KB.',
    unknownCsv: "This isn't a TickTick backup: it has no “List Name” and “Title” columns.",
    missingColumn: 'The “%{value}” column is missing.',
    duplicateColumn: 'There is more than one “%{value}” column.',
    invalidQuotes: 'Line %{lineNumber} has a stray or unclosed quotation mark.',
    invalidCellCount: "Line %{lineNumber} doesn't have the same columns as the header.",
    invalidDate:
      "“%{value}” on line %{lineNumber} isn't a clear date. Write the year first, like 2027-01-31.",
    invalidInstant:
      "“%{value}” on line %{lineNumber} isn't a clear date and time. Use the backup as TickTick saved it, with dates like 2027-01-31T09:00:00+0000.",
    invalidTimeZone:
      'The all-day task on line %{lineNumber} needs a time zone like Europe/London, not “%{value}”.',
    invalidStatus: 'The status on line %{lineNumber} must be 0, 1, 2 or -1, not “%{value}”.',
    invalidBoolean: '“%{value}” on line %{lineNumber} must be true or false.',
    ambiguousParent:
      'The parentId “%{value}” on line %{lineNumber} matches several tasks or forms a loop.',
  },
};

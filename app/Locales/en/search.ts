export const search = {
  label: 'Search',
  placeholder: 'Search all lists',
  clear: 'Clear search',
  resultCount: { one: '1 result', other: '%{count} results' },
  doneInList: 'Done · %{name}',
  lockedList: 'Locked list',
  list: 'List',
  source: { subtask: 'Subtask: ', notes: 'Notes: ' },
  readFailed: "Can't read “%{name}”",
  start: { title: 'Find anything', description: 'Search lists, tasks, subtasks and notes.' },
  noResults: {
    title: 'No results',
    description: 'Try fewer or shorter words. Locked lists are searched by name only.',
  },
};

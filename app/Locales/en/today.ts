export const today = {
  title: 'Today',
  dueCount: { zero: 'Nothing due today', one: '1 task today', other: '%{count} tasks today' },
  openCount: { zero: 'No open tasks', one: '1 open task', other: '%{count} open tasks' },
  openListCount: {
    zero: 'Add one with the plus button',
    one: 'In 1 list',
    other: 'In %{count} lists',
  },
  nextTask: 'Next: %{title}',
  nextTaskWithDate: 'Next: %{title}, %{date}',
  overdue: 'Overdue',
  week: 'Coming days',
  postpone: 'Move “%{title}” to tomorrow',
  postponed: 'Moved to tomorrow',
  emptyToday: { title: 'All clear', description: 'Nothing is overdue or due today.' },
  emptyDay: { title: 'A free day', description: 'Give a task a due date to see it here.' },
  emptyLists: { title: 'All clear', description: 'Open tasks from your lists show up here.' },
  focus: {
    title: 'Focus time',
    period: 'Last 7 days',
    empty: 'Open a task and tap Focus to track your time.',
  },
};

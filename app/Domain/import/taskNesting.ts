import type { TaskDraft } from './importedList';

/**
 * Adds `descendant` and its own subtasks to `task`, in place. Sheaf has one level of subtasks and
 * they have no notes, so the descendant's notes join the task's, under its title.
 */
export function addDescendant(task: TaskDraft, descendant: TaskDraft): void {
  const { title, done, notes, subtasks } = descendant;
  task.subtasks.push({ title, done });
  for (const subtask of subtasks) task.subtasks.push(subtask);
  if (notes.length > 0) task.notes.push(`${title.trim()}: ${notes.join('\n')}`);
}

import type { TimeEntry } from '@Domain/list';
import type { ActiveTimer } from '@Domain/timer';

export function createActiveTimer(overrides: Partial<ActiveTimer> = {}): ActiveTimer {
  return {
    taskId: 'task',
    subtaskId: null,
    listPath: 'Kitchen.sheaf',
    listId: 'list',
    mode: 'stopwatch',
    startedAt: '2027-01-09T10:00:00.000Z',
    pausedSeconds: 0,
    state: 'running',
    pausedAt: null,
    ...overrides,
  };
}

export function createTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return { startedAt: '2027-01-08T10:00:00.000Z', seconds: 60, mode: 'stopwatch', ...overrides };
}

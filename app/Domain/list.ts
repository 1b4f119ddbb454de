import type { CalendarDate, TimeOfDay } from './calendarDate';

export const LIST_FORMAT_VERSION = 1;
export const TIMER_MODES = ['pomodoro', 'stopwatch'] as const;
export const TASK_REPEATS = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;

export type TimerMode = (typeof TIMER_MODES)[number];
export type TaskRepeat = (typeof TASK_REPEATS)[number];

/** Identifies one list file while the app runs, across renames and moves. Never persisted. */
export type ListKey = string;

export interface TimeEntry {
  startedAt: string;
  seconds: number;
  mode: TimerMode;
}

export interface Subtask {
  id: string;
  title: string;
  done: boolean;
  order: number;
  timeEntries: TimeEntry[];
}

export interface Task {
  id: string;
  title: string;
  done: boolean;
  doneAt: string | null;
  notesHtml: string;
  subtasks: Subtask[];
  /** An ISO instant, or a `CalendarDate` for a task with no time. */
  dueAt: string | null;
  reminderMinutesBefore: number | null;
  urgent: boolean;
  important: boolean;
  order: number;
  timeEntries: TimeEntry[];
  repeat?: TaskRepeat;
  recurrenceStartDate?: CalendarDate;
  /** The time of later occurrences. Present only if DST skipped it on this occurrence's date. */
  recurrenceTime?: TimeOfDay;
}

export interface ListFile {
  formatVersion: typeof LIST_FORMAT_VERSION;
  id: string;
  name: string;
  locked: boolean;
  /** A `ThemeId`. Any other value selects the app's theme. */
  theme: string;
  createdAt: string;
  updatedAt: string;
  tasks: Task[];
}

type RequiredFields<Item, Key extends keyof Item> = Pick<Item, Key> & Partial<Item>;

export function buildSubtask(fields: RequiredFields<Subtask, 'id' | 'title'>): Subtask {
  const { id, title, ...otherFields } = fields;
  return { id, title, done: false, order: 0, timeEntries: [], ...otherFields };
}

export function buildTask(fields: RequiredFields<Task, 'id' | 'title'>): Task {
  const { id, title, ...otherFields } = fields;
  return {
    id,
    title,
    done: false,
    doneAt: null,
    notesHtml: '',
    subtasks: [],
    dueAt: null,
    reminderMinutesBefore: null,
    urgent: false,
    important: false,
    order: 0,
    timeEntries: [],
    ...otherFields,
  };
}

export function buildList(fields: RequiredFields<ListFile, 'id' | 'name' | 'createdAt'>): ListFile {
  const { id, name, createdAt, ...otherFields } = fields;
  return {
    formatVersion: LIST_FORMAT_VERSION,
    id,
    name,
    locked: false,
    theme: '',
    createdAt,
    updatedAt: createdAt,
    tasks: [],
    ...otherFields,
  };
}

import type { CalendarDate } from './calendarDate';
import type { ThemeId } from './themeId';

// targets/widgets/Snapshot.swift decodes these types. Change both files together.

/** The name of a color that has a light and a dark value. */
export type WidgetTint = ThemeId | 'textSecondary';

/** Drawn in place of content: an empty state, or what the user has to do first. */
export interface WidgetMessage {
  title: string;
  caption: string;
}

export interface TaskRow {
  title: string;
  detail: string;
  tint: WidgetTint;
  url: string;
}

export interface CountdownRow {
  title: string;
  detail: string;
  url: string;
}

export interface HabitRow {
  title: string;
  detail: string;
  tint: WidgetTint;
  /** Check-ins as a fraction of the daily target, from 0 to 1. */
  progress: number;
  /** `progress` in words, for screen readers. */
  progressLabel: string;
}

export interface TasksContent {
  listName: string;
  countLabel: string;
  themeId: ThemeId;
  addLabel: string;
  addUrl: string;
  rows: TaskRow[];
  /** Drawn under the header when `rows` is empty. */
  emptyLabel: string;
}

/** The nearest countdown, with the following ones in `rows`. */
export interface CountdownsContent {
  title: string;
  value: string;
  unit: string;
  dateLabel: string;
  /** Replaces `dateLabel` in the small size, which has no space for `rows`. */
  nextLabel: string;
  themeId: ThemeId;
  rows: CountdownRow[];
}

export interface HabitsContent {
  title: string;
  countLabel: string;
  /** Met habits as a fraction of all habits, from 0 to 1. */
  progress: number;
  /** `progress` in words, for screen readers. */
  progressLabel: string;
  rows: HabitRow[];
}

/** What one widget draws. `url` opens on a tap outside its rows and buttons. */
export type WidgetState<Content> = { url: string } & (
  { content: Content } | { message: WidgetMessage }
);

/** Sorted by `startDate`. A state applies until the next one starts. */
export type WidgetTimeline<Content> = { startDate: CalendarDate; state: WidgetState<Content> }[];

export interface WidgetSnapshot {
  tasks: WidgetTimeline<TasksContent>;
  countdowns: WidgetTimeline<CountdownsContent>;
  habits: WidgetTimeline<HabitsContent>;
}

export const EMPTY_WIDGET_SNAPSHOT: WidgetSnapshot = { tasks: [], countdowns: [], habits: [] };

/** Returns the first state for a `date` before the timeline, which westward travel can cause. */
export function findWidgetState<Content>(
  timeline: WidgetTimeline<Content>,
  date: CalendarDate,
): WidgetState<Content> | undefined {
  return (timeline.findLast(({ startDate }) => startDate <= date) ?? timeline[0])?.state;
}

import type { Reminder } from '@Domain/reminder';
import {
  buildReminderSchedule,
  MAX_SCHEDULED_REMINDERS,
  type ReminderSources,
  type ScheduleEntry,
} from '@Domain/reminderSchedule';
import { describeReminder } from '@Locales/describeReminder';
import type { Notifier } from '@Services/Notifier/notifier';
import { millisecondsInHour } from 'date-fns/constants';
import { shallow } from 'zustand/vanilla/shallow';

/** Android delivers an inexact alarm up to one hour after its time. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

interface ReminderReconciler {
  /**
   * Makes the pending notifications equal the schedule of `sources`. A pending id for which
   * `isSourceLoaded` is false is kept. Calls must not overlap.
   */
  reconcileSchedule: (
    sources: ReminderSources,
    isSourceLoaded: (reminderId: string) => boolean,
  ) => Promise<void>;
  /** Makes the next call schedule every reminder again. */
  clearCache: () => void;
}

function toReminder(entry: ScheduleEntry): Reminder {
  return { id: entry.id, fireAt: entry.fireAt, link: entry.link, ...describeReminder(entry) };
}

export function createReminderReconciler(notifier: Notifier): ReminderReconciler {
  // Empty at launch, so everything is scheduled once: a force stop drops alarms but not their ids.
  let scheduledReminders = new Map<string, Reminder>();
  // Outlives the timer, which clears itself at the instant that its notification is due.
  let lastPomodoroEntry: ScheduleEntry | undefined;

  /** Returns the ids of reminders that are due and that the system may not have delivered yet. */
  function listDelayedIds(sources: ReminderSources, now: Date): string[] {
    const entries = buildReminderSchedule(sources, new Date(now.getTime() - MAX_DELIVERY_DELAY_MS));
    if (lastPomodoroEntry) entries.push(lastPomodoroEntry);
    // After an edit that moves a reminder into the past, its notification still has the old time.
    const dueEntries = entries.filter(
      ({ id, fireAt }) =>
        Math.max(fireAt, scheduledReminders.get(id)?.fireAt ?? 0) <= now.getTime(),
    );
    return dueEntries.map(({ id }) => id);
  }

  return {
    clearCache: () => scheduledReminders.clear(),
    reconcileSchedule: async (sources, isSourceLoaded) => {
      const pendingIds = await notifier.getPendingIds();
      const now = new Date();
      const unloadedIds = pendingIds.filter((id) => !isSourceLoaded(id));
      const freeSlotCount = Math.max(MAX_SCHEDULED_REMINDERS - unloadedIds.length, 0);
      const schedule = buildReminderSchedule(sources, now).slice(0, freeSlotCount);
      const reminders = new Map(schedule.map((entry) => [entry.id, toReminder(entry)]));
      lastPomodoroEntry =
        schedule.find(({ subject }) => subject.kind === 'pomodoro') ?? lastPomodoroEntry;

      const staleIds = pendingIds.filter((id) => !reminders.has(id) && !unloadedIds.includes(id));
      const delayedIds = staleIds.length > 0 ? listDelayedIds(sources, now) : [];
      for (const id of staleIds) {
        if (!delayedIds.includes(id)) await notifier.cancel(id);
      }
      for (const [id, reminder] of reminders) {
        if (pendingIds.includes(id) && shallow(scheduledReminders.get(id), reminder)) continue;
        await notifier.schedule(reminder);
        scheduledReminders.set(id, reminder);
      }
      scheduledReminders = reminders;
    },
  };
}

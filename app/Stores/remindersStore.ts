import { parseAppLink } from '@Domain/appLink';
import { type ReminderSources, revealsLockedTask } from '@Domain/reminderSchedule';
import { getText } from '@Locales/getText';
import { createSerialQueue } from '@Persistence/serialQueue';
import type { ExternalApps } from '@Services/ExternalApps/externalApps';
import type { Lifecycle } from '@Services/Lifecycle/lifecycle';
import type {
  DeliveryRestriction,
  NotificationPermission,
  Notifier,
} from '@Services/Notifier/notifier';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ClockStore } from './clockStore';
import type { CountdownsStore } from './countdownsStore';
import type { HabitsStore } from './habitsStore';
import type { LibraryState } from './libraryStore';
import type { MessageStore } from './messageStore';
import { createReminderReconciler } from './reminderReconciler';
import type { SettingsStore } from './settingsStore';
import type { ReadableStore, Startable } from './store';

interface RemindersState {
  /** Null until it is first read, and while the system prompt may be showing. */
  permission: NotificationPermission | null;
  restrictions: DeliveryRestriction[];
}

/** Keeps the Notifier's pending notifications equal to the reminder schedule. */
export interface RemindersStore extends ReadableStore<RemindersState>, Startable {
  /** Call when a reminder or a Pomodoro is set. Reports its own failure and never rejects. */
  requestPermission: () => Promise<void>;
  openNotificationSettings: () => void;
}

interface Dependencies {
  notifier: Notifier;
  lifecycle: Lifecycle;
  externalApps: ExternalApps;
  clock: ClockStore;
  messages: MessageStore;
  settings: SettingsStore;
  library: ReadableStore<LibraryState>;
  timer: ReadableStore<Pick<ReminderSources, 'activeTimer'>>;
  countdowns: CountdownsStore;
  habits: HabitsStore;
}

/** A list that a finished scan did not find counts as loaded, and an unreadable one does not. */
function isListLoaded({ status, entries }: LibraryState, listId: string): boolean {
  const copies = entries.filter((entry) => entry.listId === listId);
  if (copies.length === 0) return status === 'ready';
  return copies.some(({ summary }) => summary !== null);
}

export function createRemindersStore(dependencies: Dependencies): RemindersStore {
  const { notifier, lifecycle, externalApps, clock, messages, settings } = dependencies;
  const { library, timer, countdowns, habits } = dependencies;
  const store = createStore<RemindersState>(() => ({ permission: null, restrictions: [] }));
  const reconciler = createReminderReconciler(notifier);
  const enqueueOperation = createSerialQueue();
  let isReconcileQueued = false;

  function reportFailure(error: unknown): void {
    messages.showError(getText('reminders.scheduleFailed'), error);
  }

  async function dismissLockedTasks(): Promise<void> {
    const { entries } = library.getState();
    if (!entries.some(({ isLocked }) => isLocked)) return;
    for (const id of await notifier.getDisplayedIds()) {
      if (revealsLockedTask(id, entries)) await notifier.dismissNotification(id);
    }
  }

  async function reconcileReminders(): Promise<void> {
    isReconcileQueued = false;
    await dismissLockedTasks();
    const { permission } = store.getState();
    if (permission === null) return;
    if (permission === 'denied' || !settings.getState().pro) return notifier.cancelAll();

    const libraryState = library.getState();
    const trackers = { countdowns: countdowns.getState(), habits: habits.getState() };
    const sources = {
      activeTimer: timer.getState().activeTimer,
      entries: libraryState.entries,
      countdowns: trackers.countdowns.countdowns,
      habits: trackers.habits.habits,
    };
    await reconciler.reconcileSchedule(sources, (reminderId) => {
      const link = parseAppLink(reminderId);
      switch (link?.target) {
        case 'task':
          return isListLoaded(libraryState, link.listId);
        case 'countdowns':
        case 'habits':
          return trackers[link.target].status === 'ready';
        default:
          return true;
      }
    });
  }

  // Coalesces through the queue, not a timer: Android suspends timers in the background.
  function queueReconcile(): void {
    if (isReconcileQueued) return;
    isReconcileQueued = true;
    enqueueOperation(reconcileReminders).catch(reportFailure);
  }

  function handleSourceChange(): void {
    if (settings.getState().pro && store.getState().permission === 'granted') queueReconcile();
  }

  async function refreshStatus(): Promise<void> {
    const { permission, restrictions } = await notifier.getStatus();
    if (!shallow(restrictions, store.getState().restrictions)) {
      // An alarm is exact or inexact from the moment it is set.
      reconciler.clearCache();
      store.setState({ restrictions });
    }
    store.setState({ permission });
    queueReconcile();
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().permission === 'granted') return;
    store.setState({ permission: null });
    await notifier.requestPermission().finally(refreshStatus).catch(reportFailure);
  }

  async function openNotificationSettings(): Promise<void> {
    // iOS has no notification switch for an app that has never asked, as after a restore.
    if ((await notifier.requestPermission()) === 'granted') await refreshStatus();
    else await externalApps.openSystemSettings();
  }

  return {
    ...store,
    requestPermission,
    openNotificationSettings: () =>
      messages.reportFailure(getText('reminders.openSettingsFailed'), openNotificationSettings()),
    startEffects: () => {
      refreshStatus().catch(reportFailure);
      const unsubscribeFunctions = [
        ...[clock, library, timer, countdowns, habits].map((source) =>
          source.subscribe(handleSourceChange),
        ),
        settings.subscribe(({ pro }, previousSettings) => {
          if (pro !== previousSettings.pro) queueReconcile();
        }),
        lifecycle.subscribeToPhase((phase) => {
          if (phase === 'active') refreshStatus().catch(reportFailure);
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

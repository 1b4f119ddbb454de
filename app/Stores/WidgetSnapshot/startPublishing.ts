import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListFile } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import type { WidgetSnapshot } from '@Domain/widgetSnapshot';
import { getText } from '@Locales/getText';
import type { AppPhase, Lifecycle } from '@Services/Lifecycle/lifecycle';
import type { WidgetPublisher } from '@Services/WidgetPublisher/widgetPublisher';
import { shallow } from 'zustand/vanilla/shallow';
import type { ClockStore } from '../clockStore';
import type { CountdownsStore } from '../countdownsStore';
import { type DocumentsStore, selectDocument } from '../documentsStore';
import type { HabitsStore } from '../habitsStore';
import type { LibraryStore } from '../libraryStore';
import type { MessageStore } from '../messageStore';
import type { SettingsStore } from '../settingsStore';
import type { ReadableStore } from '../store';
import { buildCountdownsTimeline } from './countdownsTimeline';
import { buildHabitsTimeline } from './habitsTimeline';
import { buildTasksTimeline, type WidgetList } from './tasksTimeline';

/** The app covers the widgets while it is in the foreground, so they can lag behind its edits. */
export const PUBLISH_DEBOUNCE_MS = 2000;

export interface PublishingDependencies {
  widgetPublisher: WidgetPublisher;
  lifecycle: Lifecycle;
  clock: ClockStore;
  messages: MessageStore;
  settings: SettingsStore;
  library: LibraryStore;
  documents: DocumentsStore;
  countdowns: CountdownsStore;
  habits: HabitsStore;
}

/**
 * Keeps the published snapshot equal to the stores' state. A timeline whose data has not loaded
 * keeps its published value. Returns the function that stops publishing.
 */
export function startPublishing(
  dependencies: PublishingDependencies,
  widgets: ReadableStore<{ listEntry: ListEntry | null }>,
): () => void {
  const { widgetPublisher, lifecycle, messages } = dependencies;
  const { clock, settings, library, documents, countdowns, habits } = dependencies;
  let isInForeground = true;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  // The values that the timelines were last built from.
  let tasksInputs: unknown[] = [];
  let trackerInputs: unknown[] = [];

  async function publishTimelines(timelines: Partial<WidgetSnapshot>): Promise<void> {
    const publishedSnapshot = widgetPublisher.readSnapshot();
    const snapshot = { ...publishedSnapshot, ...timelines };
    if (!isJsonEqual(snapshot, publishedSnapshot)) await widgetPublisher.publishSnapshot(snapshot);
  }

  function getOpenList(): ListFile | null {
    const { listEntry } = widgets.getState();
    const document = listEntry && selectDocument(documents.getState(), listEntry.key);
    return document?.status === 'ready' ? document.list : null;
  }

  // An open list is locked a moment before its entry is.
  function isListLocked(): boolean {
    return Boolean(widgets.getState().listEntry?.isLocked || getOpenList()?.locked);
  }

  /** Resolves to null while the list's content is not available. */
  async function readWidgetList(): Promise<WidgetList | null> {
    const { listEntry } = widgets.getState();
    if (settings.getState().widgetListPath === null) return 'noList';
    if (isListLocked()) return 'lockedList';
    if (!listEntry) return library.getState().status === 'ready' ? 'missingList' : null;
    // Until the scan ends, a locked copy of the list may be undiscovered.
    if (listEntry.status !== 'ready' || library.getState().status === 'loading') return null;
    return { ...(await documents.readList(listEntry.key)), name: listEntry.name };
  }

  async function updateTasks(): Promise<void> {
    const { today, utcOffsetMinutes } = clock.getState();
    const { themeId, widgetListPath } = settings.getState();
    const listInputs = [
      widgetListPath,
      library.getState().status,
      widgets.getState(),
      getOpenList(),
    ];
    const inputs = [today, utcOffsetMinutes, themeId, ...listInputs];
    if (shallow(inputs, tasksInputs)) return;
    tasksInputs = inputs;

    const list = await readWidgetList();
    const isSuperseded = inputs !== tasksInputs;
    if (list === null || isSuperseded) return;
    await publishTimelines({ tasks: buildTasksTimeline(list, today, themeId) });
  }

  async function updateTrackers(): Promise<void> {
    const { today } = clock.getState();
    const { themeId } = settings.getState();
    const countdownsState = countdowns.getState();
    const habitsState = habits.getState();
    const inputs = [today, themeId, countdownsState, habitsState];
    if (shallow(inputs, trackerInputs)) return;
    trackerInputs = inputs;

    const timelines: Partial<WidgetSnapshot> = {};
    if (countdownsState.status === 'ready') {
      timelines.countdowns = buildCountdownsTimeline(countdownsState.countdowns, today, themeId);
    }
    if (habitsState.status === 'ready') {
      timelines.habits = buildHabitsTimeline(habitsState.habits, today, themeId);
    }
    await publishTimelines(timelines);
  }

  function reportFailure(update: Promise<unknown>): void {
    messages.reportFailure(getText('widgets.publishFailed'), update);
  }

  function updateWidgets(): void {
    reportFailure(Promise.all([updateTasks(), updateTrackers()]));
  }

  function scheduleUpdate(): void {
    if (isListLocked()) reportFailure(updateTasks());
    clearTimeout(timeout);
    // Timers do not fire in the background.
    if (isInForeground) timeout = setTimeout(updateWidgets, PUBLISH_DEBOUNCE_MS);
    else updateWidgets();
  }

  function handlePhaseChange(phase: AppPhase): void {
    isInForeground = phase === 'active';
    // Reads the list again: that retries a failed read, and an outside edit can keep its entry equal.
    if (phase === 'background') tasksInputs = [];
    scheduleUpdate();
  }

  const sourceStores = [clock, settings, library, documents, countdowns, habits, widgets];
  const unsubscribeFunctions = [
    ...sourceStores.map((sourceStore) => sourceStore.subscribe(scheduleUpdate)),
    lifecycle.subscribeToPhase(handlePhaseChange),
  ];
  scheduleUpdate();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timeout);
    tasksInputs = [];
  };
}

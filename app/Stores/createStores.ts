import type { Services } from '@Services/services';
import { type ArchiveStore, createArchiveStore } from './archiveStore';
import { type ClockStore, createClockStore } from './clockStore';
import { type CountdownsStore, createCountdownsStore } from './countdownsStore';
import { createListStores } from './createListStores';
import type { DocumentsStore } from './documentsStore';
import { createHabitsStore, type HabitsStore } from './habitsStore';
import type { LibraryStore } from './libraryStore';
import { createLinksStore, type LinksStore } from './linksStore';
import { createListTreeStore, type ListTreeStore } from './listTreeStore';
import { createListViewsStore, type ListViewsStore } from './listViewsStore';
import { createLockStore, type LockStore } from './lockStore';
import { createMessageStore, type MessageStore } from './messageStore';
import { createProStore, type ProStore } from './proStore';
import { createReceivedFilesStore, type ReceivedFilesStore } from './receivedFilesStore';
import { createRemindersStore, type RemindersStore } from './remindersStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTasksStore, type TasksStore } from './tasksStore';
import { createTimerStore, type TimerStore } from './timerStore';
import { createWidgetsStore, type WidgetsStore } from './widgetsStore';

export type Stores = {
  clock: ClockStore;
  messages: MessageStore;
  settings: SettingsStore;
  links: LinksStore;
  pro: ProStore;
  library: LibraryStore;
  documents: DocumentsStore;
  listTree: ListTreeStore;
  listViews: ListViewsStore;
  lock: LockStore;
  tasks: TasksStore;
  timer: TimerStore;
  countdowns: CountdownsStore;
  habits: HabitsStore;
  reminders: RemindersStore;
  archive: ArchiveStore;
  receivedFiles: ReceivedFilesStore;
  widgets: WidgetsStore;
};

/** Builds the stores in dependency order. Each factory's parameter type names what it uses. */
export function createStores(services: Services): Stores {
  const baseStores = {
    clock: createClockStore(services),
    messages: createMessageStore(),
    settings: createSettingsStore(services),
    links: createLinksStore(services),
  };
  const baseDependencies = { ...services, ...baseStores };
  const dataStores = {
    pro: createProStore(baseDependencies),
    ...createListStores(baseDependencies),
    listTree: createListTreeStore(baseDependencies),
    listViews: createListViewsStore(baseDependencies),
    countdowns: createCountdownsStore(baseDependencies),
    habits: createHabitsStore(baseDependencies),
  };
  const dependencies = { ...baseDependencies, ...dataStores };
  const lock = createLockStore(dependencies);
  const lockDependencies = { ...dependencies, lock };
  const tasks = createTasksStore(lockDependencies);
  const timer = createTimerStore({ ...lockDependencies, tasks });
  return {
    ...baseStores,
    ...dataStores,
    lock,
    tasks,
    timer,
    reminders: createRemindersStore({ ...dependencies, timer }),
    archive: createArchiveStore(lockDependencies),
    receivedFiles: createReceivedFilesStore(lockDependencies),
    widgets: createWidgetsStore(dependencies),
  };
}

/** Starts each Startable store in creation order, and returns the function that stops them. */
export function startStores(stores: Stores): () => void {
  const stopFunctions = Object.values(stores).flatMap((store) =>
    'startEffects' in store ? [store.startEffects()] : [],
  );
  return () => stopFunctions.forEach((stopStore) => stopStore());
}

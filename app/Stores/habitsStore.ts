import type { CalendarDate } from '@Domain/calendarDate';
import {
  applyHabitDraft,
  buildHabit,
  type Habit,
  type HabitDraft,
  setCheckinCount,
  toggleCheckin,
} from '@Domain/habit';
import { createId } from '@Domain/id';
import { HABIT_FORMAT } from '@Domain/trackerFile';
import { getText } from '@Locales/getText';
import {
  createTrackerDocument,
  LOADING_FILE_STATE,
  type TrackerDependencies,
  type TrackerFileActions,
  type TrackerFileState,
} from '@Persistence/Trackers/trackerDocument';
import { createStore } from 'zustand/vanilla';
import type { MessageStore } from './messageStore';
import type { ReadableStore } from './store';

interface HabitsState extends TrackerFileState {
  habits: Habit[];
}

export interface HabitsStore extends ReadableStore<HabitsState>, TrackerFileActions {
  addHabit: (draft: HabitDraft) => void;
  editHabit: (habitId: string, draft: Partial<HabitDraft>) => void;
  toggleCheckin: (habitId: string, date: CalendarDate) => void;
  setCheckinCount: (habitId: string, date: CalendarDate, count: number) => void;
  deleteHabit: (habitId: string) => void;
}

interface Dependencies extends TrackerDependencies {
  messages: MessageStore;
}

export function createHabitsStore(dependencies: Dependencies): HabitsStore {
  const store = createStore<HabitsState>(() => ({ ...LOADING_FILE_STATE, habits: [] }));
  const { addItem, editItem, deleteItem, ...fileActions } = createTrackerDocument(
    HABIT_FORMAT,
    dependencies,
    (habits, fileState) => store.setState({ habits, ...fileState }),
  );

  return {
    ...store,
    ...fileActions,
    addHabit: (draft) => addItem(buildHabit(createId(), draft, new Date())),
    editHabit: (habitId, draft) => editItem(habitId, (habit) => applyHabitDraft(habit, draft)),
    toggleCheckin: (habitId, date) => editItem(habitId, (habit) => toggleCheckin(habit, date)),
    setCheckinCount: (habitId, date, count) =>
      editItem(habitId, (habit) => setCheckinCount(habit, date, count)),
    deleteHabit: (habitId) => {
      const undoDelete = deleteItem(habitId);
      dependencies.messages.showUndo(getText('habits.deleted'), undoDelete);
    },
  };
}

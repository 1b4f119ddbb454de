import { toCalendarDate } from '@Domain/calendarDate';
import {
  applyCountdownDraft,
  buildCountdown,
  completeOccurrence,
  type Countdown,
  type CountdownDraft,
} from '@Domain/countdown';
import { createId } from '@Domain/id';
import { COUNTDOWN_FORMAT } from '@Domain/trackerFile';
import { formatShortDate } from '@Locales/formatDate';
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

const COMPLETION_HOLD_MS = 1000;

interface CountdownsState extends TrackerFileState {
  countdowns: Countdown[];
  /** For one second after a completion, the countdown as it was before it. */
  heldCountdown: Countdown | null;
}

export interface CountdownsStore extends ReadableStore<CountdownsState>, TrackerFileActions {
  addCountdown: (draft: CountdownDraft) => void;
  editCountdown: (countdownId: string, draft: CountdownDraft) => void;
  /** Does nothing while the countdown is `heldCountdown`, so a double tap completes it once. */
  completeCountdown: (countdownId: string) => void;
  archiveCountdown: (countdownId: string) => void;
  unarchiveCountdown: (countdownId: string) => void;
  deleteCountdown: (countdownId: string) => void;
}

function describeCompletion(completedCountdown: Countdown, now: Date): string {
  if (completedCountdown.archived) return getText('countdowns.completedAndArchived');
  const date = formatShortDate(completedCountdown.targetDate, toCalendarDate(now));
  return getText('countdowns.completedAndAdvanced', { date });
}

interface Dependencies extends TrackerDependencies {
  messages: MessageStore;
}

export function createCountdownsStore(dependencies: Dependencies): CountdownsStore {
  const { messages } = dependencies;
  const store = createStore<CountdownsState>(() => ({
    ...LOADING_FILE_STATE,
    countdowns: [],
    heldCountdown: null,
  }));
  const { addItem, editItem, deleteItem, ...fileActions } = createTrackerDocument(
    COUNTDOWN_FORMAT,
    dependencies,
    (countdowns, fileState) => store.setState({ countdowns, ...fileState }),
  );
  let holdTimeout: ReturnType<typeof setTimeout> | undefined;

  function setFields(countdownId: string, fields: Partial<Countdown>): void {
    editItem(countdownId, (countdown) => ({ ...countdown, ...fields }));
  }

  function releaseCountdown(): void {
    store.setState({ heldCountdown: null });
  }

  function holdCountdown(countdown: Countdown): void {
    clearTimeout(holdTimeout);
    holdTimeout = setTimeout(releaseCountdown, COMPLETION_HOLD_MS);
    store.setState({ heldCountdown: countdown });
  }

  function undoCompletion(previousCountdown: Countdown): void {
    const { id, targetDate, recurrenceStartDate, archived, completions } = previousCountdown;
    setFields(id, { targetDate, recurrenceStartDate, archived, completions });
    releaseCountdown();
  }

  function completeCountdown(countdownId: string): void {
    const { countdowns, heldCountdown } = store.getState();
    const countdown = countdowns.find(({ id }) => id === countdownId);
    if (!countdown || heldCountdown?.id === countdownId) return;

    const now = new Date();
    const completedCountdown = completeOccurrence(countdown, now);
    holdCountdown(countdown);
    editItem(countdownId, () => completedCountdown);
    messages.showUndo(describeCompletion(completedCountdown, now), () => undoCompletion(countdown));
  }

  return {
    ...store,
    ...fileActions,
    startEffects: () => {
      const stopDocument = fileActions.startEffects();
      return () => {
        clearTimeout(holdTimeout);
        stopDocument();
      };
    },
    addCountdown: (draft) => addItem(buildCountdown(createId(), draft)),
    editCountdown: (countdownId, draft) =>
      editItem(countdownId, (countdown) => applyCountdownDraft(countdown, draft)),
    completeCountdown,
    archiveCountdown: (countdownId) => {
      setFields(countdownId, { archived: true });
      messages.showUndo(getText('countdowns.archived'), () =>
        setFields(countdownId, { archived: false }),
      );
    },
    unarchiveCountdown: (countdownId) => {
      setFields(countdownId, { archived: false });
      messages.showMessage(getText('countdowns.unarchived'));
    },
    deleteCountdown: (countdownId) => {
      const undoDelete = deleteItem(countdownId);
      messages.showUndo(getText('countdowns.deleted'), undoDelete);
    },
  };
}

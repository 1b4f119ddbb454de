import type { CalendarDate } from '@Domain/calendarDate';
import { buildSubtask, type ListFile } from '@Domain/list';
import { subHours } from 'date-fns/subHours';
import { createSampleList } from '../sampleLists';
import { createSampleSeed } from '../sampleSeed';
import type { Seed } from '../seedFakes';
import { seedTimer, type TimerSeed } from '../seedTimer';
import type { MenuSection } from './menuSection';

const TASK_ID = 'timed-task';
const SUBTASK_ID = 'timed-subtask';
const LONG_TITLE =
  'Work out how many liters the hallway, the stairs and the landing need for two coats';

function createTimedList(
  subtaskTitle = 'Work out the liters',
  fields?: Partial<ListFile>,
): ListFile {
  const getStartTime = (hoursAgo: number): string => subHours(new Date(), hoursAgo).toISOString();
  const subtask = buildSubtask({
    id: SUBTASK_ID,
    title: subtaskTitle,
    timeEntries: [{ startedAt: getStartTime(20), seconds: 1080, mode: 'stopwatch' }],
  });
  return createSampleList(
    'Hallway',
    [
      {
        id: TASK_ID,
        title: 'Buy paint',
        subtasks: [subtask],
        timeEntries: [
          { startedAt: getStartTime(1), seconds: 1500, mode: 'pomodoro' },
          { startedAt: getStartTime(70), seconds: 420, mode: 'stopwatch' },
        ],
      },
      'Sand the banister',
    ],
    fields,
  );
}

function createTimerSeed(
  today: CalendarDate,
  timer: Partial<TimerSeed> | null,
  list = createTimedList(),
): Seed {
  const defaultTimer: TimerSeed = {
    list,
    taskId: TASK_ID,
    subtaskId: SUBTASK_ID,
    mode: 'pomodoro',
    elapsedSeconds: 416,
  };
  return {
    ...createSampleSeed(today),
    lists: [list],
    settings: { lastListPath: 'Hallway.sheaf' },
    prepareFakes: ({ keyValueStore }) => {
      if (timer) seedTimer(keyValueStore, { ...defaultTimer, ...timer });
    },
  };
}

export const timerSection: MenuSection = {
  title: 'Timer',
  scenarios: {
    'Task with time entries': (today) => createTimerSeed(today, null),
    'Pomodoro running': (today) => createTimerSeed(today, {}),
    'Pomodoro paused': (today) => createTimerSeed(today, { state: 'paused' }),
    'Pomodoro with 10 seconds left': (today) => createTimerSeed(today, { elapsedSeconds: 1490 }),
    'Pomodoro finished while closed': (today) => createTimerSeed(today, { elapsedSeconds: 1800 }),
    'Stopwatch past an hour, long title': (today) =>
      createTimerSeed(
        today,
        { mode: 'stopwatch', elapsedSeconds: 4120 },
        createTimedList(LONG_TITLE, { theme: 'teal' }),
      ),
    'Timer in a locked list': (today) => ({
      ...createTimerSeed(today, {}, createTimedList(undefined, { locked: true })),
      settings: {},
    }),
    'Timer on a task deleted elsewhere': (today) => createTimerSeed(today, { taskId: 'deleted' }),
  },
};

import { addCalendarDays, type CalendarDate, toLocalInstant } from '@Domain/calendarDate';
import { buildDueAt } from '@Domain/dueAt';
import { createId } from '@Domain/id';
import {
  buildList,
  buildSubtask,
  buildTask,
  type ListFile,
  type Subtask,
  type Task,
  type TimeEntry,
} from '@Domain/list';

type TaskFields = Partial<Task> & Pick<Task, 'title'>;

export function createSampleList(
  name: string,
  tasks: (string | TaskFields)[],
  fields: Partial<ListFile> = {},
): ListFile {
  return buildList({
    id: createId(),
    name,
    createdAt: new Date().toISOString(),
    tasks: tasks.map((task, order) =>
      buildTask({ id: createId(), order, ...(typeof task === 'string' ? { title: task } : task) }),
    ),
    ...fields,
  });
}

function createSubtasks(titles: string[], doneCount: number): Subtask[] {
  return titles.map((title, order) =>
    buildSubtask({ id: createId(), title, order, done: order < doneCount }),
  );
}

function createDoneTasks(titles: string[], doneDate: CalendarDate): TaskFields[] {
  const doneAt = toLocalInstant(doneDate, '08:30').toISOString();
  return titles.map((title) => ({ title, done: true, doneAt }));
}

function createTimeEntry(date: CalendarDate, minutes: number): TimeEntry {
  const mode = minutes === 25 ? 'pomodoro' : 'stopwatch';
  return { startedAt: toLocalInstant(date, '08:00').toISOString(), seconds: minutes * 60, mode };
}

export function createKitchenList(today: CalendarDate): ListFile {
  const yesterday = addCalendarDays(today, -1);
  return createSampleList('Kitchen', [
    {
      title: 'Call the plumber about the leak',
      dueAt: yesterday,
      urgent: true,
      important: true,
      notesHtml: '<p>Under the sink, on the left.</p>',
    },
    {
      title: 'Buy paint',
      dueAt: buildDueAt(today, '14:00'),
      reminderMinutesBefore: 30,
      important: true,
      timeEntries: [createTimeEntry(today, 25)],
      subtasks: createSubtasks(
        ['Pick a color', 'Work out the liters', 'Get rollers and tape'],
        1,
      ).map((subtask) =>
        subtask.done ? { ...subtask, timeEntries: [createTimeEntry(yesterday, 25)] } : subtask,
      ),
      notesHtml:
        '<p>Ask for the <strong>washable matt</strong>, not silk.</p><ul><li><p>Walls: sage green</p></li><li><p>Ceiling: <em>warm</em> white · <a href="https://example.com/colors">color chart</a></p></li></ul>',
    },
    { title: 'Measure the worktop', important: true },
    'Order cabinet handles',
    {
      title: 'Compare quotes for tiling',
      dueAt: addCalendarDays(today, 6),
      important: true,
      subtasks: createSubtasks(
        ['Tile Co.', 'Marek', 'Stone & Sons', 'Ask about paint touch-ups'],
        2,
      ),
    },
    { title: 'Return the spare tap', urgent: true },
    'Browse pendant lights',
    ...createDoneTasks(['Clear the shelves', 'Book the skip'], today),
    ...createDoneTasks(['Draw the floor plan'], addCalendarDays(today, -3)).map((task) => ({
      ...task,
      timeEntries: [
        createTimeEntry(addCalendarDays(today, -5), 30),
        createTimeEntry(addCalendarDays(today, -3), 50),
      ],
    })),
  ]);
}

export const KITCHEN_PATH = 'Home/Kitchen.sheaf';

/** Returns the sample lists by path. */
export function createSampleFiles(today: CalendarDate): Record<string, ListFile> {
  const lastWeek = addCalendarDays(today, -7);
  return {
    [KITCHEN_PATH]: createKitchenList(today),
    'Home/Groceries.sheaf': createSampleList(
      'Groceries',
      [
        'Oat milk',
        'Sourdough',
        'Crème fraîche',
        'Basil',
        'Lemons',
        ...createDoneTasks(['Eggs', 'Coffee', 'Rice', 'Olive oil', 'Apples', 'Pasta'], lastWeek),
      ],
      { theme: 'green' },
    ),
    'Work/Website launch.sheaf': createSampleList(
      'Website launch',
      [
        { title: 'Send the draft to Noor', dueAt: buildDueAt(today, '17:30') },
        { title: 'Write the weekly update', dueAt: addCalendarDays(today, 2), repeat: 'weekly' },
        'Check the pricing page',
        ...createDoneTasks(['Choose a domain'], lastWeek),
      ],
      { theme: 'rose' },
    ),
    'Gift ideas.sheaf': createSampleList(
      'Gift ideas',
      ['Pottery class for Sam', 'Telescope', 'Concert tickets'],
      { theme: 'violet', locked: true },
    ),
    'Lisbon trip.sheaf': createSampleList(
      'Lisbon trip',
      [
        { title: 'Renew the passport', dueAt: today },
        { title: 'Book a table at Café São Bento', dueAt: addCalendarDays(today, 1) },
        ...createDoneTasks(['Flights', 'Hotel', 'Travel insurance', 'Ask for leave'], lastWeek),
      ],
      { theme: 'teal' },
    ),
  };
}

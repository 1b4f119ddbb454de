import { createList, createSubtask, createTask } from '../../tests/support/listFixtures';
import { toLocalInstant } from './calendarDate';
import { buildDueAt, getDueTime } from './dueAt';
import type { ListFile, Task } from './list';
import { parseListFile, serializeListFile } from './listFile';
import { mergeLists } from './listMerge';
import { completeTask, reopenTask, setTaskDueAt, setTaskRepeat } from './repeatingTask';
import { updateTask } from './taskEdits';

function createRepeatingList(overrides: Partial<Task> = {}) {
  const task = createTask({ id: 'first', dueAt: '2027-01-08', repeat: 'daily', ...overrides });
  return createList({ tasks: [task] });
}

function getOpenTask(list: ListFile) {
  return list.tasks.filter((task) => !task.done)[0];
}

function completeOpenTask(list: ListFile, date = '2027-01-08') {
  return completeTask(list, getOpenTask(list).id, toLocalInstant(date, '12:00'));
}

describe('completeTask', () => {
  it.each([
    ['daily', '2027-01-09'],
    ['weekdays', '2027-01-11'],
    ['weekly', '2027-01-15'],
    ['monthly', '2027-02-08'],
    ['yearly', '2028-01-08'],
  ] as const)('keeps a %s occurrence and adds the next', (repeat, expectedDueAt) => {
    expect(completeOpenTask(createRepeatingList({ repeat })).tasks).toMatchObject([
      { done: false, dueAt: expectedDueAt, repeat },
      { done: true, dueAt: '2027-01-08' },
    ]);
  });

  it('adds nothing for a task with no repeat', () => {
    const list = createList({ tasks: [createTask({ dueAt: '2027-01-08' })] });

    expect(completeOpenTask(list).tasks).toMatchObject([{ done: true }]);
  });

  it('skips the missed occurrences of an overdue task', () => {
    const list = completeOpenTask(createRepeatingList(), '2027-01-20');

    expect(getOpenTask(list).dueAt).toBe('2027-01-21');
  });

  it('returns to the 31st after a short month', () => {
    const list = createRepeatingList({ dueAt: '2027-01-31', repeat: 'monthly' });

    expect(getOpenTask(completeOpenTask(completeOpenTask(list))).dueAt).toBe('2027-03-31');
  });

  it('keeps the local time through a year of DST changes', () => {
    let list = createRepeatingList({ dueAt: buildDueAt('2027-01-08', '09:30'), repeat: 'monthly' });

    for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) list = completeOpenTask(list);

    expect(new Set(list.tasks.map((task) => getDueTime(task.dueAt)))).toEqual(new Set(['09:30']));
  });

  it('starts the next occurrence with unchecked subtasks and no time entries', () => {
    const timeEntries = [{ startedAt: '2027-01-08T09:00:00.000Z', seconds: 60, mode: 'stopwatch' }];
    const subtasks = [createSubtask({ done: true, timeEntries })];

    const list = completeOpenTask(createRepeatingList({ subtasks, timeEntries }));

    expect(getOpenTask(list)).toMatchObject({
      timeEntries: [],
      subtasks: [{ done: false, timeEntries: [] }],
    });
  });

  it('derives the same next id in every app version', () => {
    expect(getOpenTask(completeOpenTask(createRepeatingList())).id).toBe(
      '36333031-3766-5636-b037-333861663963',
    );
  });

  it('merges two completions of one occurrence into one next task', () => {
    const baseList = createRepeatingList({ subtasks: [createSubtask()] });
    const localList = completeOpenTask(baseList, '2027-01-08');
    const remoteList = completeOpenTask(baseList, '2027-01-09');

    const { tasks } = mergeLists(baseList, localList, remoteList);

    expect(tasks.filter((task) => !task.done)).toMatchObject([{ subtasks: [{ done: false }] }]);
  });
});

describe('reopenTask', () => {
  function reopenAfterEditingNextOccurrence() {
    const list = completeOpenTask(createRepeatingList());
    const editedList = updateTask(list, getOpenTask(list).id, (task) => ({
      ...task,
      title: 'New',
    }));
    return reopenTask(editedList, 'first');
  }

  it('reverses the completion and removes the next occurrence', () => {
    const list = createRepeatingList();

    expect(reopenTask(completeOpenTask(list), 'first')).toEqual(list);
  });

  it('removes the next occurrence after the file was saved and opened again', () => {
    const list = createRepeatingList({ subtasks: [createSubtask()] });
    const reloadedList = parseListFile(serializeListFile(completeOpenTask(list)));

    expect(reopenTask(reloadedList, 'first')).toEqual(list);
  });

  it('keeps a next occurrence that was edited', () => {
    const { tasks } = reopenAfterEditingNextOccurrence();

    expect(tasks.map((task) => task.title)).toEqual(['New', 'Buy paint']);
  });

  it('adds no second next occurrence when the task is completed again', () => {
    const { tasks } = completeTask(reopenAfterEditingNextOccurrence(), 'first', new Date());

    expect(tasks).toHaveLength(2);
  });
});

describe('editing a repeating task', () => {
  const task = createTask({
    dueAt: '2027-02-28',
    repeat: 'monthly',
    recurrenceStartDate: '2027-01-31',
    reminderMinutesBefore: 30,
  });

  it('resets recurrenceStartDate when the date changes', () => {
    expect(setTaskDueAt(task, '2027-03-05').recurrenceStartDate).toBe('2027-03-05');
  });

  it('keeps recurrenceStartDate when only the time changes', () => {
    const dueAt = buildDueAt('2027-02-28', '10:00');

    expect(setTaskDueAt(task, dueAt).recurrenceStartDate).toBe('2027-01-31');
  });

  it('resets recurrenceStartDate when the repeat changes', () => {
    expect(setTaskRepeat(task, 'weekly').recurrenceStartDate).toBe('2027-02-28');
  });

  it('clears the repeat and reminder with the date', () => {
    expect(setTaskDueAt(task, null)).toStrictEqual(createTask({ id: task.id }));
  });
});

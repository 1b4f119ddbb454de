import { createList, createSubtask, createTask } from '../../tests/support/listFixtures';
import type { Task, TimeEntry } from './list';
import { mergeLists, mergeWithoutBase } from './listMerge';
import { completeTask } from './repeatingTask';

const list = createList();
const subtask = createSubtask({ id: 'sand', title: 'Sand' });
const task = createTask({ title: 'Base', subtasks: [subtask] });

function mergeTasks(baseTasks: Task[], localTasks: Task[], remoteTasks: Task[]) {
  return mergeLists(
    { ...list, tasks: baseTasks },
    { ...list, tasks: localTasks },
    { ...list, tasks: remoteTasks },
  ).tasks;
}

function mergeEdits(localEdit: object, remoteEdit: object, baseTask = task) {
  return mergeTasks(
    [baseTask],
    [{ ...baseTask, ...localEdit }],
    [{ ...baseTask, ...remoteEdit }],
  )[0];
}

function createTimeEntry(hour: number): TimeEntry {
  return { startedAt: `2027-01-09T${hour}:00:00.000Z`, seconds: 60, mode: 'stopwatch' };
}

describe('mergeLists', () => {
  it('keeps the additions of both sides', () => {
    const [localTask, remoteTask] = [createTask(), createTask()];

    expect(mergeTasks([], [localTask], [remoteTask])).toEqual([localTask, remoteTask]);
  });

  it('applies a delete from either side', () => {
    expect(mergeTasks([task], [], [task])).toEqual([]);
    expect(mergeTasks([task], [task], [])).toEqual([]);
  });

  it('keeps a task that one side edited and the other deleted', () => {
    const editedTask = { ...task, subtasks: [{ ...subtask, done: true }] };

    expect(mergeTasks([task], [], [editedTask])).toEqual([editedTask]);
    expect(mergeTasks([task], [editedTask], [])).toEqual([editedTask]);
  });

  it('combines edits to different fields, known or not', () => {
    expect(mergeEdits({ title: 'Local' }, { urgent: true, label: 'red' })).toEqual({
      ...task,
      title: 'Local',
      urgent: true,
      label: 'red',
    });
  });

  it('prefers the local value where both changed one field', () => {
    expect(mergeEdits({ title: 'Local' }, { title: 'Remote' })?.title).toBe('Local');
  });

  it('removes an optional field that the remote side removed', () => {
    expect(
      mergeEdits({ title: 'Local' }, { repeat: undefined }, { ...task, repeat: 'daily' }),
    ).not.toHaveProperty('repeat');
  });

  it('merges subtasks by id and field', () => {
    const mergedTask = mergeEdits(
      { subtasks: [{ ...subtask, title: 'Local' }] },
      { subtasks: [{ ...subtask, done: true }] },
    );

    expect(mergedTask?.subtasks).toEqual([{ ...subtask, title: 'Local', done: true }]);
  });

  it('merges time entries by startedAt', () => {
    const mergedTask = mergeEdits(
      { timeEntries: [10, 11].map(createTimeEntry) },
      { timeEntries: [10, 12].map(createTimeEntry) },
    );

    expect(mergedTask?.timeEntries).toEqual([10, 11, 12].map(createTimeEntry));
  });

  it('takes doneAt from the same side as done', () => {
    const doneTask = { ...task, done: true, doneAt: '2027-01-01T10:00:00.000Z' };

    const mergedTask = mergeEdits(
      { doneAt: '2027-01-02T10:00:00.000Z' },
      { done: false, doneAt: null },
      doneTask,
    );

    expect(mergedTask).toMatchObject({ done: false, doneAt: null });
  });

  it('stays locked when only one side unlocked', () => {
    const lockedList = { ...list, locked: true };

    expect(mergeLists(lockedList, list, lockedList).locked).toBe(true);
    expect(mergeLists(lockedList, lockedList, list).locked).toBe(true);
  });

  it('gives one next task when both sides completed the same occurrence', () => {
    const baseList = createList({ tasks: [{ ...task, repeat: 'weekly', dueAt: '2027-01-09' }] });
    const localList = completeTask(baseList, task.id, new Date(2027, 0, 9, 10));
    const remoteList = completeTask(baseList, task.id, new Date(2027, 0, 10, 18));

    expect(mergeLists(baseList, localList, remoteList).tasks).toMatchObject([
      { done: false, dueAt: '2027-01-16', subtasks: [{ title: 'Sand' }] },
      { done: true, dueAt: '2027-01-09' },
    ]);
  });
});

describe('mergeWithoutBase', () => {
  it('counts no task as deleted', () => {
    expect(mergeWithoutBase({ ...list, tasks: [task] }, list).tasks).toEqual([task]);
  });

  function mergeCopies(localEdit: Partial<Task>, remoteEdit: Partial<Task>) {
    return mergeWithoutBase(
      { ...list, tasks: [{ ...task, ...localEdit }] },
      { ...list, tasks: [{ ...task, ...remoteEdit }] },
    ).tasks[0];
  }

  it.each<Partial<Task>>([
    { done: true, doneAt: '2027-01-09T10:00:00.000Z' },
    { notesHtml: '<p>Two coats</p>' },
    { dueAt: '2027-01-31' },
    { urgent: true },
    { subtasks: [{ ...subtask, done: true }] },
  ])('keeps %j when only one side has set it', (edit) => {
    expect(mergeCopies({}, edit)).toEqual({ ...task, ...edit });
    expect(mergeCopies(edit, {})).toEqual({ ...task, ...edit });
  });

  it('keeps the local value of a field that both sides have set', () => {
    const localEdit = { title: 'Local', notesHtml: '<p>Local</p>', order: 0 };
    const remoteEdit = { title: 'Remote', notesHtml: '<p>Remote</p>', order: 5 };

    expect(mergeCopies(localEdit, remoteEdit)).toMatchObject(localEdit);
  });

  it('keeps the local name and theme', () => {
    expect(mergeWithoutBase(list, { ...list, name: 'Other', theme: 'rose' })).toEqual(list);
  });
});

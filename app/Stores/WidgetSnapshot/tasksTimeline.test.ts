import { buildDueAt } from '@Domain/dueAt';
import type { ListFile } from '@Domain/list';
import { createList, createTask, createTasks } from '../../../tests/support/listFixtures';
import { getWidgetContent } from '../../../tests/support/widgetStates';
import { buildTasksTimeline } from './tasksTimeline';

function buildTimeline(listFields: Partial<ListFile>) {
  return buildTasksTimeline(createList(listFields), '2027-01-09', 'blue');
}

it('orders tasks as overdue, due today, then undated in manual order', () => {
  const tasks = [
    createTask({ title: 'Second undated', order: 2 }),
    createTask({ title: 'Today', dueAt: '2027-01-09' }),
    createTask({ title: 'First undated', order: 1 }),
    createTask({ title: 'Overdue', dueAt: '2027-01-02' }),
  ];

  const { rows } = getWidgetContent(buildTimeline({ tasks }));

  expect(rows.map(({ title }) => title)).toEqual([
    'Overdue',
    'Today',
    'First undated',
    'Second undated',
  ]);
});

it('omits a done task', () => {
  expect(getWidgetContent(buildTimeline({ tasks: [createTask({ done: true })] })).rows).toEqual([]);
});

it.each([
  ['2027-01-09', []],
  ['2027-01-10', [{ detail: '14:00', tint: 'blue' }]],
  ['2027-01-11', [{ detail: 'Yesterday', tint: 'rose' }]],
  ['2027-01-12', [{ detail: 'Sun 10 Jan', tint: 'rose' }]],
])('on %s, shows a task due on 10 January at 14:00 as %j', (date, expectedRows) => {
  const tasks = [createTask({ dueAt: buildDueAt('2027-01-10', '14:00') })];

  expect(getWidgetContent(buildTimeline({ tasks }), date).rows).toMatchObject(expectedRows);
});

it('counts the tasks that it has no rows for', () => {
  const content = getWidgetContent(buildTimeline({ tasks: createTasks(Array(500).fill('Task')) }));

  expect(content.rows).toHaveLength(10);
  expect(content.countLabel).toBe('500 to do');
});

it('links each row to its task', () => {
  const timeline = buildTimeline({ id: 'kitchen', tasks: [createTask({ id: 'paint' })] });

  expect(getWidgetContent(timeline).rows[0].url).toBe('sheaf://task/kitchen/paint');
});

it.each([
  ['teal', 'teal'],
  ['neon', 'blue'],
])('draws a list whose theme is %s in %s', (theme, expectedThemeId) => {
  expect(getWidgetContent(buildTimeline({ theme })).themeId).toBe(expectedThemeId);
});

it('holds nothing of a locked list', () => {
  const timeline = buildTimeline({
    id: 'gifts',
    name: 'Gifts',
    locked: true,
    tasks: createTasks(['Ring']),
  });

  expect(JSON.stringify(timeline)).not.toMatch(/gifts|Gifts|Ring/);
});

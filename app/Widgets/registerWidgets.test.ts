import { getDrawnValues } from '../../tests/support/widgetModuleMocks';
import { EMPTY_WIDGET_SNAPSHOT } from '@Domain/widgetSnapshot';
import { buildTasksTimeline } from '@Stores/WidgetSnapshot/tasksTimeline';
import { AppRegistry } from 'react-native';
import { createList, createTasks } from '../../tests/support/listFixtures';
import { createWidgetSnapshot } from '../../tests/support/widgetFixtures';
import { registerWidgets } from './registerWidgets';

// The package draws nothing unless it is loaded on Android.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').Platform.OS = 'android';
  return jest.requireActual('react-native-android-widget');
});

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

async function runHeadlessTask(
  widgetName: string,
  {
    snapshot = createWidgetSnapshot(),
    width = 340,
    height = 160,
    now = new Date(2027, 0, 9, 23, 50),
  } = {},
) {
  jest.useFakeTimers({ now });
  registerWidgets({ readSnapshot: () => snapshot, publishSnapshot: jest.fn() });
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, width, height });
}

function createTasksSnapshot(titles: string[]) {
  const list = createList({ tasks: createTasks(titles) });
  return { ...EMPTY_WIDGET_SNAPSHOT, tasks: buildTasksTimeline(list, '2027-01-09', 'blue') };
}

it.each([
  ['Tasks', 160, ['Kitchen', '1 to do', 'Buy paint']],
  ['Tasks', 340, ['Kitchen', '· 1 to do', 'Buy paint', 'Today']],
  ['Countdowns', 160, ['22', 'days left', 'Rent', 'Then Lisbon in 48']],
  ['Countdowns', 340, ['22', 'days left', 'Rent', 'Sun 31 Jan', 'Lisbon', '48 days']],
  ['Habits', 160, ['1/1', 'Habits today']],
  ['Habits', 340, ['1/1', 'Habits today', 'Morning walk']],
])('draws the %s widget at a width of %i', async (widgetName, width, expectedTexts) => {
  await runHeadlessTask(widgetName, { width });

  expect(getDrawnValues(widgetName, 'text')).toEqual(expectedTexts);
});

it.each([
  ['Tasks', 'Yesterday'],
  ['Countdowns', '21'],
  ['Habits', '0/1'],
])('draws the next day in the %s widget after midnight', async (widgetName, expectedText) => {
  await runHeadlessTask(widgetName, { now: new Date(2027, 0, 10, 0, 5) });

  expect(getDrawnValues(widgetName, 'text')).toContain(expectedText);
});

it.each([
  ['light', '#FFFFFF'],
  ['dark', '#242728'],
])('draws a %s background', async (colorMode, expectedColor) => {
  await runHeadlessTask('Tasks');

  expect(getDrawnValues('Tasks', 'backgroundColor', colorMode)[0]).toBe(expectedColor);
});

it('links the tasks widget to its list, quick add and each task', async () => {
  await runHeadlessTask('Tasks');

  expect(getDrawnValues('Tasks', 'clickAction')).toEqual(['OPEN_URI', 'OPEN_URI', 'OPEN_URI']);
  expect(getDrawnValues('Tasks', 'clickActionData')).toEqual([
    { uri: 'sheaf://list/kitchen' },
    { uri: 'sheaf://quick-add/kitchen' },
    { uri: 'sheaf://task/kitchen/paint' },
  ]);
});

it.each([
  [110, ['A']],
  [160, ['A', 'B', 'C']],
  [220, ['A', 'B', 'C', 'D', 'E']],
])('draws the task rows that fit a height of %i', async (height, expectedTitles) => {
  await runHeadlessTask('Tasks', { height, snapshot: createTasksSnapshot([...'ABCDEFG']) });

  expect(getDrawnValues('Tasks', 'text').slice(2)).toEqual(expectedTitles);
});

it('draws the empty state of a list with nothing to do', async () => {
  await runHeadlessTask('Tasks', { snapshot: createTasksSnapshot([]) });

  expect(getDrawnValues('Tasks', 'text')).toContain('All clear for today');
});

it('asks for the app to be opened before the first snapshot', async () => {
  await runHeadlessTask('Habits', { snapshot: EMPTY_WIDGET_SNAPSHOT });

  expect(getDrawnValues('Habits', 'text')).toContain('Open Sheaf');
});

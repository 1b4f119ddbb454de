import { sortByOrder } from '@Domain/itemOrder';
import type { ListFile } from '@Domain/list';
import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { createList } from './listFixtures';
import { advanceTime, renderApp, type RenderOptions, triggerEvent } from './renderApp';

const LIST_PATH = 'Kitchen.sheaf';
/** The height that the FlashList mock measures for every row. */
const ROW_HEIGHT = 56;
const GRID_LAYOUT = { x: 0, y: 0, width: 358, height: 600 };

/** The position of each pane's first card within GRID_LAYOUT. */
const PANE_POINTS = {
  'Urgent and important': { x: 90, y: 20 },
  Important: { x: 270, y: 20 },
  Urgent: { x: 90, y: 324 },
  Neither: { x: 270, y: 324 },
  'Above the grid': { x: 90, y: -40 },
};

type PaneName = keyof typeof PANE_POINTS;

/** Launches the app on the detail screen of a list named Kitchen. */
export async function renderListDetail(
  fields: Partial<ListFile> = {},
  options: RenderOptions = {},
) {
  const app = await renderApp({
    lists: [createList(fields)],
    settings: { lastListPath: LIST_PATH },
    ...options,
  });
  const readList = () => app.readSavedList(LIST_PATH);

  return {
    ...app,
    readList,
    readTasks: async () => sortByOrder((await readList()).tasks),
    typeTitle: (text: string) => app.user.type(getQuickAdd(), text, { skipBlur: true }),
    submitTitle: (text: string) =>
      app.user.type(getQuickAdd(), text, { skipBlur: true, submitEditing: true }),
    toggleTask: (title: string) => app.user.press(screen.getByRole('checkbox', { name: title })),
    selectOption: (name: string) => app.user.press(screen.getByRole('radio', { name })),
    pressMenuRow: async (name: string | RegExp) => {
      await app.pressButton('List options');
      await app.pressButton(name);
    },
    buyPro: async () => {
      await app.pressButton('Unlock for $4.99');
      await app.pressButton('Continue');
    },
    refundPro: async () => {
      app.fakes.billing.setOwned(false);
      await app.setAppPhase('active');
    },
  };
}

export function getQuickAdd() {
  return screen.getByLabelText('Add a task');
}

function findAncestor(element: ReactTestInstance, isMatch: (node: ReactTestInstance) => boolean) {
  let node = element;
  while (!isMatch(node)) node = node.parent;
  return node;
}

function getCell(checkbox: ReactTestInstance) {
  return findAncestor(checkbox, (node) => 'index' in node.props);
}

/** Returns the titles from top to bottom. FlashList's tree order is its recycling order. */
export function getRowTitles() {
  return screen
    .queryAllByRole('checkbox')
    .sort((first, second) => getCell(first).props.index - getCell(second).props.index)
    .map((checkbox) => checkbox.props.accessibilityLabel);
}

function firePan(element: ReactTestInstance, start: object, end: object) {
  const { gesture } = findAncestor(element, (node) => node.type === GestureDetector).props;
  return triggerEvent(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, translationX: 0, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

export async function swipeTask(title: string, translationX: number) {
  await firePan(screen.getByRole('checkbox', { name: title }), {}, { translationX });
  await advanceTime(300);
}

/** Holds the first row of the list view and releases it `rowCount` rows lower. */
export function dragFirstRow(rowCount: number) {
  const translationY = rowCount * ROW_HEIGHT;
  const cell = getCell(screen.getAllByRole('checkbox')[0]);
  return firePan(cell, { x: 100, y: 20 }, { x: 100, y: 20 + translationY, translationY });
}

/** Holds the first card of `sourcePane` and releases it over `targetPane`. */
export async function dragFirstCard(sourcePane: PaneName, targetPane: PaneName) {
  const pane = screen.getByLabelText(sourcePane);
  const [start, end] = [PANE_POINTS[sourcePane], PANE_POINTS[targetPane]];
  await triggerEvent(() => fireEvent(pane, 'layout', { nativeEvent: { layout: GRID_LAYOUT } }));
  // GestureDetector installs the callbacks of a new render asynchronously.
  await advanceTime(0);
  await firePan(pane, start, {
    ...end,
    translationX: end.x - start.x,
    translationY: end.y - start.y,
  });
}

export function runAccessibilityAction(title: string, label: string) {
  const button = screen.getByRole('button', { name: title });
  const { name } = button.props.accessibilityActions.find((action) => action.label === label);
  return triggerEvent(() =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
}

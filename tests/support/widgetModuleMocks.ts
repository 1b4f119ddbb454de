import { NativeModules } from 'react-native';

// Both widget packages read their native module when they load, so import this file first.

const userDefaults = new Map<string, string>();

export const extensionStorageMock = {
  get: (key: string, appGroupId: string) => userDefaults.get(`${appGroupId}/${key}`) ?? null,
  setString: (key: string, value: string, appGroupId: string) =>
    userDefaults.set(`${appGroupId}/${key}`, value),
  reloadWidget: jest.fn(),
};

/** A home screen with one medium widget of each name. */
export const androidWidgetMock = {
  getWidgetInfo: async (widgetName: string) => [
    { widgetName, widgetId: 1, width: 340, height: 160 },
  ],
  drawWidgetById: jest.fn(),
};

globalThis.expo.modules.ExtensionStorage = extensionStorageMock;
NativeModules.AndroidWidget = androidWidgetMock;

beforeEach(() => {
  userDefaults.clear();
  extensionStorageMock.reloadWidget.mockReset();
  androidWidgetMock.drawWidgetById.mockReset();
});

interface WidgetNode {
  props: Record<string, unknown>;
  children: WidgetNode[];
}

function listProps(node: WidgetNode): WidgetNode['props'][] {
  return [node.props, ...node.children.flatMap(listProps)];
}

/** Returns each non-empty `propName` in the Android widget that was drawn last, in tree order. */
export function getDrawnValues(widgetName: string, propName: string, colorMode = 'light') {
  const [trees] = androidWidgetMock.drawWidgetById.mock.calls.findLast(
    ([, name]) => name === widgetName,
  );
  return listProps(trees[colorMode])
    .map((props) => props[propName])
    .filter(Boolean);
}

import { extensionStorageMock, getDrawnValues } from '../../../tests/support/widgetModuleMocks';
import { Platform } from 'react-native';
import { createFakeKeyValueStore } from '../../../dev/fakeKeyValueStore';
import { createWidgetSnapshot } from '../../../tests/support/widgetFixtures';
import { createDeviceWidgetPublisher } from './deviceWidgetPublisher';

const snapshot = createWidgetSnapshot();

// A widget draws the snapshot's entry for the current date.
jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });

function createPublisher(keyValueStore = createFakeKeyValueStore()) {
  return createDeviceWidgetPublisher(keyValueStore);
}

it('reads an empty snapshot on a fresh install', () => {
  expect(createPublisher().readSnapshot()).toEqual({ tasks: [], countdowns: [], habits: [] });
});

it('reads the published snapshot after a relaunch', async () => {
  const keyValueStore = createFakeKeyValueStore();

  await createPublisher(keyValueStore).publishSnapshot(snapshot);

  expect(createPublisher(keyValueStore).readSnapshot()).toEqual(snapshot);
});

if (Platform.OS === 'ios') {
  it('stores one JSON string in the App Group before it reloads the widgets', async () => {
    extensionStorageMock.reloadWidget.mockImplementation(() =>
      extensionStorageMock.get('widgetSnapshot.v1', 'group.app.sheaf.mobile'),
    );

    await createPublisher().publishSnapshot(snapshot);

    expect(extensionStorageMock.reloadWidget).toHaveReturnedWith(JSON.stringify(snapshot));
  });
} else {
  it.each([
    ['Tasks', 'Buy paint'],
    ['Countdowns', 'Rent'],
    ['Habits', 'Morning walk'],
  ])('redraws the %s widget at once', async (widgetName, expectedText) => {
    await createPublisher().publishSnapshot(snapshot);

    expect(getDrawnValues(widgetName, 'text')).toContain(expectedText);
  });
}

import './support/mockNativePackages';
import { serializeListFile } from '@Domain/listFile';
import { createDeviceServices } from '@Services/createDeviceServices';
import { getListsDirectoryUri } from '@Services/Storage/deviceDirectories';
import { createSettingsStore } from '@Stores/settingsStore';
import { render, screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../App';
import { createList, createTasks } from './support/listFixtures';
import { putDiskFile, relocateSandbox } from './support/storage/deviceDisk';
import { getWidgetContent } from './support/widgetStates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) }));

it('boots from the splash screen to the empty Lists screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'New list' })).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

it('registers the headless handlers without rendering', () => {
  jest.isolateModules(() => {
    const isolatedAppRegistry = jest.requireActual('react-native').AppRegistry;
    const registerHeadlessTask = jest.spyOn(isolatedAppRegistry, 'registerHeadlessTask');

    jest.requireActual('../index');

    expect(registerHeadlessTask).toHaveBeenCalledWith(
      'RNWidgetBackgroundTask',
      expect.any(Function),
    );
    expect(jest.requireMock('@notifee/react-native').default.onBackgroundEvent).toHaveBeenCalled();
  });
});

it('finds the widget list after the absolute path of the app directory changes', async () => {
  function putKitchenList(taskTitle: string) {
    const list = createList({ id: 'kitchen', tasks: createTasks([taskTitle]) });
    putDiskFile(
      path.join(fileURLToPath(getListsDirectoryUri()), 'Kitchen.sheaf'),
      serializeListFile(list),
    );
  }

  async function expectWidgetTaskAfterLaunch(expectedTitle: string) {
    const services = createDeviceServices();
    const getRows = () => getWidgetContent(services.widgetPublisher.readSnapshot().tasks).rows;
    render(<App services={services} />);
    await waitFor(() => expect(getRows()).toMatchObject([{ title: expectedTitle }]), {
      timeout: 5000,
    });
    screen.unmount();
  }

  putKitchenList('Buy paint');
  createSettingsStore(createDeviceServices()).updateSettings({ widgetListPath: 'Kitchen.sheaf' });
  await expectWidgetTaskAfterLaunch('Buy paint');

  relocateSandbox();
  putKitchenList('Sand the doors');

  await expectWidgetTaskAfterLaunch('Sand the doors');
});

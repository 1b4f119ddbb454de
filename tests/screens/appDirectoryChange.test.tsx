import { createDeviceStorage } from '@Services/Storage/deviceStorage';
import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/createFakeServices';
import { getAndroidModule } from '../../modules/document-storage/src/androidModule';
import { getIosModule } from '../../modules/document-storage/src/iosModule';
import { renderLists } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';
import { createAndroidModuleMock } from '../support/storage/androidModuleMock';
import { relocateSandbox, setUpDeviceDisk } from '../support/storage/deviceDisk';
import { createIosModuleMock } from '../support/storage/iosModuleMock';
import { getWidgetContent } from '../support/widgetStates';

jest.mock('expo-file-system', () => jest.requireActual('../support/storage/fileSystemMock'));
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));
jest.mock('../../modules/document-storage/src/androidModule');
jest.mock('../../modules/document-storage/src/iosModule');

setUpDeviceDisk();

beforeEach(() => {
  jest.mocked(getAndroidModule).mockReturnValue(createAndroidModuleMock());
  jest.mocked(getIosModule).mockImplementation(() => createIosModuleMock());
});

function installDeviceStorage(fakes: FakeServices) {
  Object.assign(fakes, { storage: createDeviceStorage(fakes.keyValueStore) });
}

/** Launches on the device's storage, and creates the list "Kitchen" with the task "Buy paint". */
async function renderOnDeviceStorage() {
  const app = await renderLists({ prepareFakes: installDeviceStorage });

  function addTask(title: string) {
    return app.user.type(screen.getByLabelText('Add a task'), title, { submitEditing: true });
  }

  /** Relaunches ten minutes later. */
  async function relaunchAtNewPath() {
    await advanceTime(2000);
    await app.relaunchApp(() => {
      jest.setSystemTime(Date.now() + 600_000);
      relocateSandbox();
      installDeviceStorage(app.fakes);
    });
  }

  await app.pressButton('New list');
  await app.submitName('Kitchen');
  await addTask('Buy paint');
  return { ...app, addTask, relaunchAtNewPath };
}

describe("after the app directory's absolute path changes", () => {
  it('opens the last list', async () => {
    const { relaunchAtNewPath } = await renderOnDeviceStorage();

    await relaunchAtNewPath();

    expect(await screen.findByRole('checkbox', { name: 'Buy paint' })).toBeOnTheScreen();
  });

  it('records the running timer on its task', async () => {
    const { pressButtons, relaunchAtNewPath } = await renderOnDeviceStorage();
    await pressButtons('Buy paint', 'Focus', 'Start');
    await relaunchAtNewPath();

    await pressButtons('Open timer, Buy paint', 'Stop', 'Buy paint');

    expect(screen.getByRole('button', { name: 'Time spent, 10 min' })).toBeOnTheScreen();
  });

  it('publishes an edit of the widget list', async () => {
    const app = await renderOnDeviceStorage();
    await app.pressButtons('Back');
    await app.openTab('Settings');
    await app.pressButtons('Widget list, None', 'Kitchen');
    await app.relaunchAtNewPath();

    await app.addTask('Buy tape');
    await app.setAppPhase('background');

    const { rows } = getWidgetContent(app.fakes.widgetPublisher.readSnapshot().tasks);
    expect(rows).toMatchObject([{ title: 'Buy tape' }, { title: 'Buy paint' }]);
  });
});

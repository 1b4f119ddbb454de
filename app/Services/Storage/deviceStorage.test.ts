import { parseListFile, serializeListFile } from '@Domain/listFile';
import { createListStores } from '@Stores/createListStores';
import { createMessageStore } from '@Stores/messageStore';
import { createSettingsStore } from '@Stores/settingsStore';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { createFakeKeyValueStore } from '../../../dev/fakeKeyValueStore';
import { createFakeLifecycle } from '../../../dev/fakeLifecycle';
import { getAndroidModule } from '../../../modules/document-storage/src/androidModule';
import { getIosModule } from '../../../modules/document-storage/src/iosModule';
import { createList, createTasks } from '../../../tests/support/listFixtures';
import {
  createAndroidModuleMock,
  TREE_URI,
} from '../../../tests/support/storage/androidModuleMock';
import {
  deviceDisk,
  getSandboxPath,
  relocateSandbox,
  setUpDeviceDisk,
} from '../../../tests/support/storage/deviceDisk';
import { Directory } from '../../../tests/support/storage/fileSystemMock';
import { createIosModuleMock } from '../../../tests/support/storage/iosModuleMock';
import { createDeviceStorage } from './deviceStorage';
import { APP_STORAGE_ROOT } from './storage';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/storage/fileSystemMock'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));
jest.mock('../../../modules/document-storage/src/androidModule');
jest.mock('../../../modules/document-storage/src/iosModule');

const SAVE_DELAY_MS = 1000;
const list = createList({ name: 'Home', tasks: createTasks([...'ABCDEFGHIJ']) });
let keyValueStore = createFakeKeyValueStore();

setUpDeviceDisk();

beforeEach(() => {
  jest.useFakeTimers();
  keyValueStore = createFakeKeyValueStore();
  Directory.pickDirectoryAsync.mockResolvedValue({ uri: TREE_URI });
  jest.mocked(getAndroidModule).mockReturnValue(createAndroidModuleMock());
  jest.mocked(getIosModule).mockImplementation(() => createIosModuleMock());
});

/** Starts the list stores on new device storage, as a new process does. */
async function launchApp() {
  const storage = createDeviceStorage(keyValueStore);
  const settings = createSettingsStore({ keyValueStore });
  const { library, documents } = createListStores({
    storage,
    keyValueStore,
    settings,
    lifecycle: createFakeLifecycle(),
    messages: createMessageStore(),
  });
  const stopApp = library.startEffects();
  await library.waitUntilLoaded();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return { library, documents, stopApp };
}

async function selectLocation(kind: string) {
  const storage = createDeviceStorage(keyValueStore);
  const location = kind === 'picked' ? await storage.pickLocation() : null;
  if (location) createSettingsStore({ keyValueStore }).updateSettings(location);
  return storage.openLocation(location?.storageRoot ?? APP_STORAGE_ROOT);
}

async function deleteNineTasks({ library, documents }: Awaited<ReturnType<typeof launchApp>>) {
  await documents.editList(library.findKeyById(list.id), (current) => ({
    ...current,
    tasks: current.tasks.slice(0, 1),
  }));
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

describe.each(['app', 'picked'])('in the %s directory', (kind) => {
  it('saves valid JSON after 9 of 10 tasks are deleted', async () => {
    const files = await selectLocation(kind);
    await files.writeText('Home.sheaf', serializeListFile(list));

    await deleteNineTasks(await launchApp());

    expect(parseListFile(await files.readText('Home.sheaf')).tasks).toHaveLength(1);
  });

  it('has the whole old or new list after a save is interrupted at any step', async () => {
    const files = await selectLocation(kind);
    const taskCounts = new Set<number>();

    for (let stepIndex = 0, isInterrupted = true; isInterrupted; stepIndex += 1) {
      await files.writeText('Home.sheaf', serializeListFile(list));
      const app = await launchApp();
      deviceDisk.steps.interruptAtStep(stepIndex);
      await deleteNineTasks(app);
      app.stopApp();
      isInterrupted = deviceDisk.steps.isInterrupted();
      deviceDisk.steps.clearInterruption();

      (await launchApp()).stopApp();
      taskCounts.add(parseListFile(await files.readText('Home.sheaf')).tasks.length);
    }

    expect(taskCounts).toEqual(new Set([10, 1]));
  });
});

it('gives a picked directory its display name and the same storageRoot each time', async () => {
  const location = await createDeviceStorage(keyValueStore).pickLocation();

  expect(await createDeviceStorage(keyValueStore).pickLocation()).toEqual({
    storageRoot: location.storageRoot,
    storageName: 'My Drive',
  });
});

it("restores the last list after the app directory's absolute path changes", async () => {
  const { library, stopApp } = await launchApp();
  library.setLastList(await library.addList('', list));
  stopApp();

  relocateSandbox();

  const app = await launchApp();
  expect(await app.documents.readList(await app.library.loadLastList())).toEqual(list);
});

describe('visibility in the system file browser', () => {
  const visibleDirectory = Platform.select({ ios: 'Documents', android: 'Documents/lists' });

  it('shows lists and no app storage', async () => {
    const storage = createDeviceStorage(keyValueStore);

    await storage.openLocation(APP_STORAGE_ROOT).writeText('Home.sheaf', '');
    await storage.privateFiles.writeText('habits.json', '');

    expect(fs.readdirSync(getSandboxPath(visibleDirectory))).toEqual(['Home.sheaf']);
  });

  it('hides the directories that iOS owns', async () => {
    const files = await selectLocation('app');
    fs.mkdirSync(getSandboxPath(visibleDirectory, 'Inbox'));
    fs.mkdirSync(getSandboxPath(visibleDirectory, '.Trash'));

    expect(await files.listDirectory('')).toHaveLength(Platform.select({ ios: 0, android: 2 }));
  });
});

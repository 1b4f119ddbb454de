import fs from 'node:fs';
import { createFakeKeyValueStore } from '../../../dev/fakeKeyValueStore';
import {
  deviceDisk,
  getDiskPath,
  getSandboxPath,
  putDiskFile,
  setUpDeviceDisk,
} from '../../../tests/support/storage/deviceDisk';
import { describeFileStoreContract } from '../../../tests/support/storage/fileStoreContract';
import {
  createIosModuleMock,
  PICKED_DIRECTORY_NAME,
} from '../../../tests/support/storage/iosModuleMock';
import { createBookmarkLocations } from './bookmarkLocations';
import { createDeviceFileStore } from './deviceFileStore';
import type { FileStore } from './fileStore';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/storage/fileSystemMock'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));

setUpDeviceDisk();

async function pickDirectory(native = createIosModuleMock()) {
  const { pickLocation, createDriver } = createBookmarkLocations(native, createFakeKeyValueStore());
  const location = await pickLocation();
  const store = createDeviceFileStore(createDriver(location?.storageRoot ?? ''));
  return { native, location, pickLocation, store };
}

describeFileStoreContract('iOS picked directory', async () => (await pickDirectory()).store);

describe('when only .Home.sheaf.icloud exists', () => {
  beforeEach(() => putDiskFile(getDiskPath(PICKED_DIRECTORY_NAME, '.Home.sheaf.icloud'), 'plist'));

  it('lists Home.sheaf as not downloaded', async () => {
    const { store } = await pickDirectory();

    expect(await store.listDirectory('')).toEqual([
      { name: 'Home.sheaf', kind: 'file', size: null, modifiedAt: null, isDownloaded: false },
    ]);
  });

  it('starts its download', async () => {
    const { store, native } = await pickDirectory();

    await store.listDirectory('');

    expect(native.startDownload).toHaveBeenCalledWith(
      getDiskPath(PICKED_DIRECTORY_NAME, 'Home.sheaf'),
    );
  });

  it.each([
    ['read', (store: FileStore) => store.readText('Home.sheaf')],
    ['overwrite', (store: FileStore) => store.writeText('Home.sheaf', '')],
    ['move', (store: FileStore) => store.moveEntry('Home.sheaf', 'House.sheaf')],
    ['delete', (store: FileStore) => store.deleteFile('Home.sheaf')],
  ])('refuses to %s it', async (_title, runOperation) => {
    const { store } = await pickDirectory();

    await expect(runOperation(store)).rejects.toMatchObject({ code: 'notDownloaded' });
  });
});

describe('when the directory is renamed', () => {
  function renameDirectory() {
    fs.renameSync(getDiskPath(PICKED_DIRECTORY_NAME), getDiskPath('Renamed'));
  }

  it('still reads its files', async () => {
    const { store } = await pickDirectory();
    await store.writeText('Home.sheaf', 'home');

    renameDirectory();

    expect(await store.readText('Home.sheaf')).toBe('home');
  });

  it('keeps its storageRoot when it is picked again', async () => {
    const { native, location, pickLocation } = await pickDirectory();
    renameDirectory();
    native.pickDirectory = createIosModuleMock(getDiskPath('Renamed')).pickDirectory;

    expect(await pickLocation()).toEqual({
      storageRoot: location?.storageRoot,
      storageName: 'Renamed',
    });
  });
});

it('reports a deleted directory as unavailable, not its files as missing', async () => {
  const { store } = await pickDirectory();
  await store.writeText('Home.sheaf', 'home');

  fs.rmSync(getDiskPath(PICKED_DIRECTORY_NAME), { recursive: true });

  await expect(store.getEntry('Home.sheaf')).rejects.toMatchObject({ code: 'unavailable' });
});

it('reports a full disk', async () => {
  const { store } = await pickDirectory();
  deviceDisk.isFull = true;

  await expect(store.writeText('Home.sheaf', 'home')).rejects.toMatchObject({ code: 'diskFull' });
});

it("recognizes the app's own directory in the picker", async () => {
  const { location } = await pickDirectory(createIosModuleMock(getSandboxPath('Documents')));

  expect(location).toEqual({ storageRoot: 'app', storageName: null });
});

it('resolves to null when the picker is canceled', async () => {
  const { location } = await pickDirectory({
    ...createIosModuleMock(),
    pickDirectory: async () => null,
  });

  expect(location).toBeNull();
});

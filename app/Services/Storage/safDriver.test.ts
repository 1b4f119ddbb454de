import {
  createAndroidModuleMock,
  type ProviderBehavior,
  TREE_URI,
} from '../../../tests/support/storage/androidModuleMock';
import {
  createCodedError,
  deviceDisk,
  setUpDeviceDisk,
} from '../../../tests/support/storage/deviceDisk';
import { describeFileStoreContract } from '../../../tests/support/storage/fileStoreContract';
import { Directory } from '../../../tests/support/storage/fileSystemMock';
import { createDeviceFileStore } from './deviceFileStore';
import { createSafDriver } from './safDriver';
import { createSafLocations } from './safLocations';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/storage/fileSystemMock'),
);

setUpDeviceDisk();
afterEach(() => jest.useRealTimers());

function openTree(behavior?: ProviderBehavior) {
  const native = createAndroidModuleMock(behavior);
  return { native, store: createDeviceFileStore(createSafDriver(native, TREE_URI)) };
}

describeFileStoreContract('Android picked directory', () => openTree().store);

describeFileStoreContract(
  'Android provider that cannot move or rename',
  () => openTree({ canMove: false, canRename: false }).store,
);

describe('writing', () => {
  it.each([
    ['refuses "wt"', { refusedModes: ['wt'] }],
    ['accepts "wt" without truncating', { truncatingModes: ['rwt'] }],
  ])('leaves no old tail on a provider that %s', async (_title, behavior) => {
    const { store } = openTree(behavior);
    await store.writeText('Home.sheaf', 'a long list');

    await store.writeText('Home.sheaf', 'short');

    expect(await store.readText('Home.sheaf')).toBe('short');
  });

  it('rejects when the content read back differs', async () => {
    const { store } = openTree({ truncatingModes: [] });
    await store.writeText('Home.sheaf', 'a long list');

    await expect(store.writeText('Home.sheaf', 'short')).rejects.toMatchObject({ code: 'failed' });
  });

  it('reports a full disk', async () => {
    deviceDisk.isFull = true;

    await expect(openTree().store.writeText('Home.sheaf', 'home')).rejects.toMatchObject({
      code: 'diskFull',
    });
  });

  it('removes a new file that the provider renamed after a collision', async () => {
    const { store } = openTree();
    await store.writeText('Home.sheaf', 'home');

    await expect(store.writeText('home.sheaf', '')).rejects.toMatchObject({
      code: 'alreadyExists',
    });

    expect(await store.listDirectory('')).toMatchObject([{ name: 'Home.sheaf' }]);
  });

  it('reverts a rename that the provider altered after a collision', async () => {
    const { store } = openTree();
    await store.writeText('Home.sheaf', 'home');
    await store.writeText('Work.sheaf', 'work');

    await expect(store.moveEntry('Work.sheaf', 'home.sheaf')).rejects.toMatchObject({
      code: 'alreadyExists',
    });

    expect(await store.readText('Work.sheaf')).toBe('work');
  });
});

describe('listing', () => {
  it('waits for a provider that is still loading', async () => {
    const { store, native } = openTree();
    await store.writeText('Home.sheaf', 'home');
    native.behavior.loadingListingCount = 1;

    expect(await store.listDirectory('')).toMatchObject([{ name: 'Home.sheaf' }]);
  });

  it.each([
    ['does not answer', { isUnreachable: true }],
    ['reports an error', { listingError: 'Offline' }],
    ['never finishes loading', { loadingListingCount: Infinity }],
  ])('is unavailable, not empty, when the provider %s', async (_title, behavior) => {
    jest.useFakeTimers();
    const outcome = openTree(behavior)
      .store.listDirectory('')
      .catch((error: unknown) => error);

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ code: 'unavailable' });
  });

  it('reads a listed file without listing again', async () => {
    const { store, native } = openTree();
    await store.writeText('Home.sheaf', 'home');
    await store.listDirectory('');
    const listChildren = jest.spyOn(native, 'listChildren');

    await store.readText('Home.sheaf');

    expect(listChildren).not.toHaveBeenCalled();
  });

  it('finds a listed file that a sync tool replaced with a new document', async () => {
    const { store, native } = openTree();
    const syncTool = createDeviceFileStore(createSafDriver(native, TREE_URI));
    await store.writeText('Home.sheaf', 'old');
    await store.listDirectory('');

    await syncTool.deleteFile('Home.sheaf');
    await syncTool.writeText('Home.sheaf', 'new');

    expect(await store.readText('Home.sheaf')).toBe('new');
  });
});

it('resolves to null when the picker is canceled', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(createCodedError('ERR_PICKER_CANCELLED'));

  expect(await createSafLocations(createAndroidModuleMock()).pickLocation()).toBeNull();
});

import fs from 'node:fs';
import {
  deviceDisk,
  getSandboxPath,
  putDiskFile,
  setUpDeviceDisk,
} from '../../../tests/support/storage/deviceDisk';
import { describeFileStoreContract } from '../../../tests/support/storage/fileStoreContract';
import { createDeviceFileStore } from './deviceFileStore';
import { createLocalDriver } from './localDriver';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/storage/fileSystemMock'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));

setUpDeviceDisk();

function createStore() {
  return createDeviceFileStore(createLocalDriver(`file://${getSandboxPath('root')}/`));
}

describeFileStoreContract('app directory', createStore);

it('keeps the old content and no temporary file when the disk fills', async () => {
  const store = createStore();
  await store.writeText('Home.sheaf', 'old');
  deviceDisk.isFull = true;

  await expect(store.writeText('Home.sheaf', 'new')).rejects.toMatchObject({ code: 'diskFull' });

  expect(await store.readText('Home.sheaf')).toBe('old');
  expect(fs.readdirSync(getSandboxPath('root'))).toEqual(['Home.sheaf']);
});

it('hides the temporary file of an interrupted write', async () => {
  putDiskFile(getSandboxPath('root/.Home.sheaf.sheaf-tmp'), 'partial');

  expect(await createStore().listDirectory('')).toEqual([]);
});

it.each(['../Home.sheaf', '/Home.sheaf', 'Work/../../Home.sheaf'])(
  'refuses the path %s',
  async (path) => {
    await expect(createStore().writeText(path, '')).rejects.toMatchObject({ code: 'failed' });
  },
);

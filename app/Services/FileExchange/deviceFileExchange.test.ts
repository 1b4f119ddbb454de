import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { createFakeKeyValueStore } from '../../../dev/fakeKeyValueStore';
import {
  getDiskPath,
  getSandboxPath,
  putDiskFile,
  setUpDeviceDisk,
} from '../../../tests/support/storage/deviceDisk';
import { bytesByContentUri } from '../../../tests/support/storage/fileSystemMock';
import { createDeviceFileExchange } from './deviceFileExchange';

const CONTENT_URI = 'content://mail/attachment/7';
const mockGetTaskId = jest.fn(() => 1);

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/storage/fileSystemMock'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('../../../modules/document-storage/src/androidModule', () => ({
  getAndroidModule: () => ({ getTaskId: mockGetTaskId, getDisplayName: async () => 'Trip.sheaf' }),
}));
jest.mock('../../../modules/document-storage/src/iosModule', () => ({
  getIosModule: jest.requireActual('../../../tests/support/storage/iosModuleMock')
    .createIosModuleMock,
}));

setUpDeviceDisk();

function createExchange(keyValueStore = createFakeKeyValueStore()) {
  return createDeviceFileExchange(keyValueStore);
}

function openDiskFile(filePath: string, maxBytes = 100) {
  putDiskFile(filePath, 'trip');
  return createExchange().openFileUrl(encodeURI(`file://${filePath}`), maxBytes);
}

describe('sharing', () => {
  it('shares a named copy from the cache', async () => {
    await createExchange().shareFile({
      name: 'A [b].md',
      mimeType: 'text/markdown',
      content: '- a',
    });

    const expectedUri = `file://${getSandboxPath('Caches/shared/A%20%5Bb%5D.md')}`;
    expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: 'text/markdown' });
    expect(fs.readFileSync(getSandboxPath('Caches/shared/A [b].md'), 'utf8')).toBe('- a');
  });

  it('keeps only the latest copy', async () => {
    await createExchange().shareFile({ name: 'A.md', mimeType: 'text/markdown', content: '' });
    await createExchange().shareFile({ name: 'B.md', mimeType: 'text/markdown', content: '' });

    expect(fs.readdirSync(getSandboxPath('Caches/shared'))).toEqual(['B.md']);
  });
});

describe('picking', () => {
  it('offers every type of file and takes the name from the picker', async () => {
    bytesByContentUri.set(CONTENT_URI, Buffer.from('milk'));
    const assets = [{ uri: CONTENT_URI, name: 'todo.txt', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await createExchange().pickFile(100)).toMatchObject({ name: 'todo.txt' });
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('resolves to null when canceled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createExchange().pickFile(100)).toBeNull();
  });
});

describe('opening a URL', () => {
  it('asks the provider for the name behind a content URI', async () => {
    bytesByContentUri.set(CONTENT_URI, Buffer.from('trip'));

    expect(await createExchange().openFileUrl(CONTENT_URI, 100)).toMatchObject({
      name: 'Trip.sheaf',
    });
  });

  it('decodes the name in a file URL', async () => {
    expect(await openDiskFile(getDiskPath('My trip.sheaf'))).toMatchObject({
      name: 'My trip.sheaf',
    });
  });

  it('reads the text', async () => {
    const file = await openDiskFile(getDiskPath('My trip.sheaf'));

    expect(await file.readText()).toBe('trip');
  });

  it('refuses a file over the byte limit', async () => {
    await expect(openDiskFile(getDiskPath('Trip.sheaf'), 3)).rejects.toMatchObject({
      name: 'FileTooLargeError',
      byteCount: 4,
    });
  });

  it('deletes a copy in the Inbox on iOS only', async () => {
    const filePath = getSandboxPath('Documents/Inbox/Trip.sheaf');

    await (await openDiskFile(filePath)).deleteTemporaryCopy();

    expect(fs.existsSync(filePath)).toBe(Platform.OS !== 'ios');
  });

  it("never deletes a file in the user's own Documents/Inbox", async () => {
    const filePath = getDiskPath('Drive/Documents/Inbox/Trip.sheaf');

    await (await openDiskFile(filePath)).deleteTemporaryCopy();

    expect(fs.existsSync(filePath)).toBe(true);
  });
});

describe('subscribing to URLs', () => {
  function launchWithUrl(url: string | null, keyValueStore = createFakeKeyValueStore()) {
    const receivedUrls: string[] = [];
    jest.mocked(getLinkingURL).mockReturnValue(url);
    createExchange(keyValueStore).subscribeToFileUrls((fileUrl) => receivedUrls.push(fileUrl));
    return receivedUrls;
  }

  it('reports the file that launched the app', () => {
    expect(launchWithUrl(CONTENT_URI)).toEqual([CONTENT_URI]);
  });

  it('reports a file that arrives later, and no deep link', () => {
    const receivedUrls = launchWithUrl('sheaf://habits');
    const emitUrl = jest.mocked(addEventListener).mock.lastCall?.[1];

    emitUrl?.({ url: 'sheaf://timer' });
    emitUrl?.({ url: CONTENT_URI });

    expect(receivedUrls).toEqual([CONTENT_URI]);
  });

  it('ignores the launch intent that Android repeats within one task', () => {
    const keyValueStore = createFakeKeyValueStore();
    launchWithUrl(CONTENT_URI, keyValueStore);

    const expectedUrls = Platform.select({ android: [], ios: [CONTENT_URI] });
    expect(launchWithUrl(CONTENT_URI, keyValueStore)).toEqual(expectedUrls);
  });

  it('reports the same file again in a new task', () => {
    const keyValueStore = createFakeKeyValueStore();
    launchWithUrl(CONTENT_URI, keyValueStore);
    mockGetTaskId.mockReturnValueOnce(2);

    expect(launchWithUrl(CONTENT_URI, keyValueStore)).toEqual([CONTENT_URI]);
  });
});

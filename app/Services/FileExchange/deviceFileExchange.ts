import { getBaseName, getParentPath } from '@Domain/path';
import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { deleteAsync, makeDirectoryAsync } from 'expo-file-system/legacy';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { getAndroidModule } from '../../../modules/document-storage/src/androidModule';
import { getIosModule } from '../../../modules/document-storage/src/iosModule';
import { getUriPath, IOS_INBOX_DIRECTORY, joinUri } from '../Storage/deviceDirectories';
import {
  assertByteLimit,
  type ExternalFile,
  type FileExchange,
  type OutgoingFile,
} from './fileExchange';

const FILE_URL_PATTERN = /^(file|content):/;
const SHARE_DIRECTORY = 'shared';
const LAST_LAUNCH_KEY = 'lastFileLaunch';

/** expo-sharing rejects `content:` URIs, and the recipient sees the name of the file. */
async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  // The previous copy is deleted only now: the receiving app can read it after shareAsync resolves.
  const directoryUri = joinUri(Paths.cache.uri, SHARE_DIRECTORY);
  await deleteAsync(directoryUri, { idempotent: true });
  await makeDirectoryAsync(directoryUri);
  const uri = joinUri(directoryUri, name);
  new File(uri).write(content);
  await shareAsync(uri, { mimeType });
}

function isInboxCopy(uri: string): boolean {
  if (Platform.OS !== 'ios') return false;
  const inboxUri = joinUri(Paths.document.uri, IOS_INBOX_DIRECTORY);
  return getParentPath(getUriPath(uri)) === getUriPath(inboxUri);
}

function openFile(uri: string, name: string, maxBytes: number): ExternalFile {
  const file = new File(uri);
  assertByteLimit(file.size, maxBytes);
  return {
    name,
    // On iOS, File.text() is not coordinated, and rejects with no cause for another encoding.
    readText: () =>
      Platform.OS === 'ios' ? getIosModule().readText(getUriPath(uri)) : file.text(),
    readBytes: () => file.bytes(),
    deleteTemporaryCopy: async () => {
      if (isInboxCopy(uri)) await deleteAsync(uri, { idempotent: true });
    },
  };
}

/** A `content:` URI often holds neither the name nor the extension. */
async function getFileName(url: string): Promise<string> {
  if (url.startsWith('content:')) return getAndroidModule().getDisplayName(url);
  return getBaseName(getUriPath(url));
}

export function createDeviceFileExchange(keyValueStore: KeyValueStore): FileExchange {
  /** Android delivers a task's first intent again each time it recreates the activity. */
  function takeLaunchUrl(): string | null {
    const url = getLinkingURL();
    if (url === null || !FILE_URL_PATTERN.test(url)) return null;
    clearInitialURL();
    if (Platform.OS !== 'android') return url;
    const launchId = `${getAndroidModule().getTaskId()} ${url}`;
    if (keyValueStore.getItem(LAST_LAUNCH_KEY) === launchId) return null;
    keyValueStore.setItem(LAST_LAUNCH_KEY, launchId);
    return url;
  }

  return {
    shareFile,
    pickFile: async (maxBytes) => {
      // Providers report no MIME type for .sheaf, and a copy would be made before the size check.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      return asset ? openFile(asset.uri, asset.name, maxBytes) : null;
    },
    subscribeToFileUrls: (listener) => {
      const subscription = addEventListener('url', ({ url }) => {
        if (!FILE_URL_PATTERN.test(url)) return;
        clearInitialURL();
        listener(url);
      });
      const launchUrl = takeLaunchUrl();
      if (launchUrl !== null) listener(launchUrl);
      return () => subscription.remove();
    },
    openFileUrl: async (url, maxBytes) => openFile(url, await getFileName(url), maxBytes),
  };
}

import { APP_GROUP_ID } from '@Constants/appConfig';
import { splitPath } from '@Domain/path';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// None of these URIs is ever stored: iOS gives the app's containers a new path at each update.

/** ListsDocumentsProvider.kt exposes this directory, and not the app storage beside it. */
const ANDROID_LISTS_DIRECTORY = 'lists';
const PRIVATE_DIRECTORY = 'private';

/** The directory in Documents where iOS copies a file that it cannot open in place. */
export const IOS_INBOX_DIRECTORY = 'Inbox';

/** `Paths.join` leaves `[`, `]` and `|` unencoded, and Android rejects them in a URI. */
export function joinUri(directoryUri: string, path: string): string {
  return [directoryUri.replace(/\/$/, ''), ...splitPath(path).map(encodeURIComponent)].join('/');
}

/** Returns a comparable path for a `file:` URI. On iOS, `/var` is a link to `/private/var`. */
export function getUriPath(fileUri: string): string {
  return decodeURIComponent(fileUri)
    .replace(/^file:\/\/(\/private(?=\/))?/, '')
    .replace(/\/$/, '');
}

export function getListsDirectoryUri(): string {
  if (Platform.OS === 'ios') return Paths.document.uri;
  return joinUri(Paths.document.uri, ANDROID_LISTS_DIRECTORY);
}

export function getPrivateDirectoryUri(): string {
  if (Platform.OS !== 'ios') return joinUri(Paths.document.uri, PRIVATE_DIRECTORY);
  // The Files app shows all of Documents.
  const container = Paths.appleSharedContainers[APP_GROUP_ID];
  if (!container) throw new Error(`Missing App Group entitlement: id=${APP_GROUP_ID}`);
  return joinUri(container.uri, PRIVATE_DIRECTORY);
}

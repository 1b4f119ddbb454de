import type { KeyValueStore } from '@Services/KeyValue/keyValueStore';
import { Platform } from 'react-native';
import { getAndroidModule } from '../../../modules/document-storage/src/androidModule';
import { getIosModule } from '../../../modules/document-storage/src/iosModule';
import { createBookmarkLocations } from './bookmarkLocations';
import {
  getListsDirectoryUri,
  getPrivateDirectoryUri,
  IOS_INBOX_DIRECTORY,
} from './deviceDirectories';
import { createDeviceFileStore } from './deviceFileStore';
import { createLocalDriver } from './localDriver';
import { createSafLocations } from './safLocations';
import { APP_STORAGE_ROOT, type Storage } from './storage';

const IOS_SYSTEM_DIRECTORIES = [IOS_INBOX_DIRECTORY, '.Trash'];

export function createDeviceStorage(keyValueStore: KeyValueStore): Storage {
  const isIos = Platform.OS === 'ios';
  const appDriver = createLocalDriver(getListsDirectoryUri(), isIos ? IOS_SYSTEM_DIRECTORIES : []);
  const { createDriver, pickLocation } = isIos
    ? createBookmarkLocations(getIosModule(), keyValueStore)
    : createSafLocations(getAndroidModule());

  return {
    privateFiles: createDeviceFileStore(createLocalDriver(getPrivateDirectoryUri())),
    openLocation: (storageRoot) =>
      createDeviceFileStore(
        storageRoot === APP_STORAGE_ROOT ? appDriver : createDriver(storageRoot),
      ),
    pickLocation,
  };
}

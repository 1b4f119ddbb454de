import { Directory } from 'expo-file-system';
import type { AndroidModule } from '../../../modules/document-storage/src/androidModule';
import { hasErrorCode, type PickedLocations } from './fileDriver';
import { createSafDriver } from './safDriver';

/** A `storageRoot` is the tree URI. The picker persists its grant, so it survives a relaunch. */
export function createSafLocations(native: AndroidModule): PickedLocations {
  return {
    createDriver: (storageRoot) => createSafDriver(native, storageRoot),
    pickLocation: async () => {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        // Directory.name is the last segment of the URI, which can be an opaque id.
        const { name } = await native.getDocument(native.getRootUri(uri));
        return { storageRoot: uri, storageName: name };
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
        throw error;
      }
    },
  };
}

import { createSettingsStore } from '@Stores/settingsStore';
import type { FakeServices } from './createFakeServices';
import type { FakeFileStore } from './fakeFileStore';

/** Returns the fake store of the location that the app currently uses. */
export function getLocationFiles(fakes: FakeServices): FakeFileStore {
  return fakes.storage.openLocation(createSettingsStore(fakes).getState().storageRoot);
}

import { FileStoreError } from '@Services/Storage/fileStore';
import type { FakeServices } from '../createFakeServices';
import { DEFAULT_BEHAVIOR, type FakeFileBehavior } from '../fakeFileStore';
import { CLOUD_LOCATION } from '../fakeStorage';
import { KITCHEN_PATH } from '../sampleLists';
import type { MenuSection } from './menuSection';

function createBehaviorAction(behavior: Partial<FakeFileBehavior>): (fakes: FakeServices) => void {
  return ({ storage }) => {
    Object.assign(storage.appFiles.behavior, behavior);
    Object.assign(storage.cloudFiles.behavior, behavior);
  };
}

export const storageSection: MenuSection = {
  title: 'Storage',
  actions: {
    'Storage works normally': createBehaviorAction(DEFAULT_BEHAVIOR),
    'Storage is full': createBehaviorAction({ isDiskFull: true }),
    'Each write takes 2 seconds': createBehaviorAction({ writeDelayMs: 2000 }),
    'Cloud Drive is unreachable': ({ storage }) => {
      storage.cloudFiles.behavior.isUnreachable = true;
    },
    'Kitchen is moved to Work outside the app (sample data)': ({ storage }) =>
      storage.cloudFiles.movePath(KITCHEN_PATH, 'Work/Kitchen.sheaf'),
    'Kitchen becomes a cloud placeholder (sample data)': ({ storage }) =>
      storage.cloudFiles.setDownloaded(KITCHEN_PATH, false),
    'Directory picker returns Cloud Drive': ({ storage }) => storage.setPickResult(CLOUD_LOCATION),
    'Directory picker fails': ({ storage }) =>
      storage.setPickResult(new FileStoreError('unavailable', '')),
  },
};

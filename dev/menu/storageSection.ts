import { FileStoreError } from '@Services/Storage/fileStore';
import { DEFAULT_BEHAVIOR, type FakeFileBehavior, type FakeFileStore } from '../fakeFileStore';
import { CLOUD_LOCATION } from '../fakeStorage';
import { KITCHEN_PATH } from '../sampleLists';
import type { MenuAction, MenuSection } from './menuSection';

function createBehaviorAction(behavior: Partial<FakeFileBehavior>): MenuAction {
  return ({ storage }) => {
    Object.assign(storage.appFiles.behavior, behavior);
    Object.assign(storage.cloudFiles.behavior, behavior);
  };
}

/** Runs `changeFiles`, then returns the app to the foreground, which refreshes the lists. */
function createCloudAction(changeFiles: (files: FakeFileStore) => void): MenuAction {
  return ({ storage, lifecycle }) => {
    changeFiles(storage.cloudFiles);
    lifecycle.setPhase('active');
  };
}

export const storageSection: MenuSection = {
  title: 'Storage',
  actions: {
    'Storage works normally': createBehaviorAction(DEFAULT_BEHAVIOR),
    'Storage is full': createBehaviorAction({ isDiskFull: true }),
    'Each write takes 2 seconds': createBehaviorAction({ writeDelayMs: 2000 }),
    'Cloud Drive is unreachable': createCloudAction((files) => {
      files.behavior.isUnreachable = true;
    }),
    'Kitchen is moved to Work outside the app (sample data)': createCloudAction((files) =>
      files.movePath(KITCHEN_PATH, 'Work/Kitchen.sheaf'),
    ),
    'Kitchen becomes a cloud placeholder (sample data)': createCloudAction((files) =>
      files.setDownloaded(KITCHEN_PATH, false),
    ),
    'Directory picker returns Cloud Drive': ({ storage }) => storage.setPickResult(CLOUD_LOCATION),
    'Directory picker fails': ({ storage }) =>
      storage.setPickResult(new FileStoreError('unavailable', '')),
  },
};

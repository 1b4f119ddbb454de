import { APP_STORAGE_ROOT, type Storage, type StorageLocation } from '@Services/Storage/storage';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import type { FakeNodes } from './fakeFileTree';
import { createStepRunner, type StepRunner } from './stepRunner';

export const CLOUD_LOCATION: StorageLocation = { storageRoot: 'cloud', storageName: 'Cloud Drive' };

/** The three stores share one step count, as they share one process. */
export interface FakeStorage extends Storage, Omit<StepRunner, 'runStep'> {
  readonly privateFiles: FakeFileStore;
  readonly appFiles: FakeFileStore;
  /** The directory at `CLOUD_LOCATION`. */
  readonly cloudFiles: FakeFileStore;
  openLocation: (storageRoot: string) => FakeFileStore;
  /** Sets the directory picker's outcome: null cancels, an Error rejects. Default: `CLOUD_LOCATION`. */
  setPickResult: (result: StorageLocation | Error | null) => void;
}

export function createFakeStorage(nodes: FakeNodes = new Map()): FakeStorage {
  const stepRunner = createStepRunner();
  const privateFiles = createFakeFileStore({ nodes, stepRunner, rootName: 'private' });
  const appFiles = createFakeFileStore({ nodes, stepRunner, rootName: APP_STORAGE_ROOT });
  const cloudFiles = createFakeFileStore({
    nodes,
    stepRunner,
    rootName: CLOUD_LOCATION.storageRoot,
  });
  let pickResult: StorageLocation | Error | null = CLOUD_LOCATION;

  return {
    ...stepRunner,
    privateFiles,
    appFiles,
    cloudFiles,
    openLocation: (storageRoot) => (storageRoot === APP_STORAGE_ROOT ? appFiles : cloudFiles),
    pickLocation: async () => {
      if (pickResult instanceof Error) throw pickResult;
      return pickResult;
    },
    setPickResult: (result) => {
      pickResult = result;
    },
  };
}

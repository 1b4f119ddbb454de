import { describeFileStoreContract } from '../tests/support/storage/fileStoreContract';
import { createFakeFileStore } from './fakeFileStore';

describeFileStoreContract('fake', () => createFakeFileStore());

describeFileStoreContract('case-insensitive fake with in-place writes', () =>
  createFakeFileStore({ isCaseInsensitive: true, hasAtomicWrite: false }),
);

it('reflects a later change of behavior.hasAtomicWrite', () => {
  const store = createFakeFileStore();

  store.behavior.hasAtomicWrite = false;

  expect(store.hasAtomicWrite).toBe(false);
});

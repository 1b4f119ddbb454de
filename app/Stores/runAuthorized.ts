import type { LockableContent } from '@Domain/listLock';
import type { LockStore } from './lockStore';

/**
 * Authenticates for `contents` and runs `action`, or resolves to null if authentication fails.
 * Afterwards, each list that is not on a screen is locked again.
 */
export async function runAuthorized<Result>(
  lock: LockStore,
  contents: readonly LockableContent[],
  action: () => Promise<Result>,
): Promise<Result | null> {
  const releaseFunctions = contents.map(({ id }) => lock.retainAuthorization(id));
  try {
    return (await lock.authorizeContent(contents)) ? await action() : null;
  } finally {
    releaseFunctions.forEach((releaseAuthorization) => releaseAuthorization());
  }
}

import { useStores } from '@Contexts/StoresContext';
import { getActiveCountdowns } from '@Domain/countdown';
import { FREE_TRACKER_LIMIT, type TrackerKind } from '@Domain/tracker';
import { getText } from '@Locales/getText';
import { useProGate } from './useProGate';

/**
 * Returns a function that calls `onAllowed` if one more active tracker of `kind` may exist.
 * At the free limit it opens the Paywall, and calls `onAllowed` after a purchase.
 */
export function useTrackerLimit(): (kind: TrackerKind, onAllowed: () => void) => void {
  const stores = useStores();
  const { requirePro } = useProGate();

  function countActiveTrackers(kind: TrackerKind): number {
    if (kind === 'habit') return stores.habits.getState().habits.length;
    return getActiveCountdowns(stores.countdowns.getState().countdowns).length;
  }

  async function checkLimit(kind: TrackerKind, onAllowed: () => void): Promise<void> {
    const store = stores[`${kind}s`];
    await store.waitUntilLoaded();
    const { status, loadError } = store.getState();
    if (status === 'unreadable') throw loadError;

    if (countActiveTrackers(kind) < FREE_TRACKER_LIMIT) onAllowed();
    else requirePro('unlimitedTrackers', onAllowed);
  }

  return (kind, onAllowed) =>
    stores.messages.reportFailure(getText(`${kind}s.unreadableTitle`), checkLimit(kind, onAllowed));
}

import type { ListChanges } from '@Domain/listChanges';
import { getText } from './getText';

const COUNTER_NAMES = [
  'addedCount',
  'doneCount',
  'renamedCount',
  'deletedCount',
  'otherCount',
] as const;

/** "2 added, 1 done". */
export function describeChanges(changes: ListChanges): string {
  const parts = COUNTER_NAMES.filter((name) => changes[name] > 0).map((name) =>
    getText(`recovery.changes.${name}`, { count: changes[name] }),
  );
  return parts.length === 0 ? getText('recovery.changes.none') : parts.join(', ');
}

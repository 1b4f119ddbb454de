import type { ListFile } from '@Domain/list';
import * as v from 'valibot';

/** Marks a zip as an export. The other names are relative to the directory that holds it. */
export const MANIFEST_NAME = 'sheaf-export.json';
export const LISTS_PREFIX = 'lists/';

export const TRACKER_COLLECTIONS = ['countdowns', 'habits'] as const;
export type TrackerCollection = (typeof TRACKER_COLLECTIONS)[number];

export function getTrackerFileName(collection: TrackerCollection): string {
  return `${collection}.json`;
}

export const ManifestSchema = v.object({
  formatVersion: v.number(),
  /** Restores the names that a zip tool wrote in a legacy code page. */
  entryNames: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

/** `path` is relative to the location, or to app storage for a quarantined file. */
export interface ArchivedFile {
  path: string;
  bytes: Uint8Array;
}

export interface ArchivedList extends ArchivedFile {
  /** Null when the file is unreadable. */
  list: ListFile | null;
}

export const MAX_VERSION_COUNT = 20;
export const DELETED_LIST_RETENTION_DAYS = 30;

export const VERSION_REASONS = [
  'beforeFirstEdit',
  'replacedOutside',
  'notChosen',
  'beforeMerge',
  'beforeRestore',
] as const;

export type VersionReason = (typeof VERSION_REASONS)[number];

export interface EarlierVersion {
  id: string;
  savedAt: string;
  reason: VersionReason;
  taskCount: number;
}

export interface DeletedList {
  id: string;
  name: string;
  /** The path that the file had in its location. */
  path: string;
  deletedAt: string;
  isLocked: boolean;
  listId: string | null;
  /** Null when the file was unreadable. */
  taskCount: number | null;
}

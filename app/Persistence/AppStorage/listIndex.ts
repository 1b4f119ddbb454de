import { formatVersionedJson, parseFields, parseVersionedJson } from '@Domain/jsonFile';
import { isJsonEqual } from '@Domain/jsonEquality';
import type { ListSummary } from '@Domain/listSummary';
import * as v from 'valibot';
import { createSerialQueue } from '../serialQueue';
import type { PrivateDirectory } from './privateDirectory';

export interface IndexContent {
  directoryPaths: string[];
  lists: { path: string; fileStamp: string | null; summary: ListSummary }[];
}

/** A cache of one location's directories and list summaries. */
export interface ListIndex {
  readIndex: () => Promise<IndexContent>;
  /** Does no I/O if nothing changed. */
  writeIndex: (content: IndexContent) => Promise<void>;
}

const INDEX_FILE_NAME = 'index.json';

const SummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  locked: v.boolean(),
  theme: v.string(),
  taskCount: v.number(),
  openTaskCount: v.number(),
  datedTasks: v.array(
    v.object({
      id: v.string(),
      dueAt: v.string(),
      reminderMinutesBefore: v.nullable(v.number()),
      title: v.nullable(v.string()),
    }),
  ),
  recentDoneTimes: v.array(v.string()),
  recentTimeEntries: v.array(v.object({ startedAt: v.string(), seconds: v.number() })),
});

const IndexSchema = v.object({
  directoryPaths: v.array(v.string()),
  lists: v.array(
    v.object({ path: v.string(), fileStamp: v.nullable(v.string()), summary: SummarySchema }),
  ),
});

export function openListIndex(directory: PrivateDirectory): ListIndex {
  const enqueue = createSerialQueue();
  let storedContent: IndexContent | null = null;

  return {
    readIndex: async () => {
      storedContent = (await directory.hasFile(INDEX_FILE_NAME))
        ? parseFields(IndexSchema, parseVersionedJson(await directory.readText(INDEX_FILE_NAME)))
        : { directoryPaths: [], lists: [] };
      return storedContent;
    },
    writeIndex: (content) =>
      enqueue(async () => {
        if (isJsonEqual(content, storedContent)) return;
        await directory.writeText(INDEX_FILE_NAME, formatVersionedJson(content));
        storedContent = content;
      }),
  };
}

import { formatVersionedJson, parseFields, parseVersionedJson } from '@Domain/jsonFile';
import type { ListFile } from '@Domain/list';
import { parseListFields } from '@Domain/listFileSchema';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import { createSerialQueue } from '../serialQueue';
import type { PrivateDirectory } from './privateDirectory';

interface UnsavedEdit {
  path: string;
  baseList: ListFile;
  localList: ListFile;
  attemptedList: ListFile | null;
}

/** The edits of one location that are not in their files yet, one record per list. */
export interface UnsavedEdits {
  listEditIds: () => Promise<string[]>;
  readEdit: (editId: string) => Promise<UnsavedEdit>;
  hasEdit: (editId: string) => boolean;
  /** Replaces the record, or deletes it when `edit` is null. Does no I/O if nothing changed. */
  storeEdit: (editId: string, edit: UnsavedEdit | null) => Promise<void>;
}

const EXTENSION = '.json';
/** Stored in place of an `attemptedList` that is the `localList`, as it is before most writes. */
const SAME_AS_LOCAL = 'localList';

const ListSchema = v.pipe(v.unknown(), v.transform(parseListFields));
const UnsavedEditSchema = v.object({
  path: v.string(),
  baseList: ListSchema,
  localList: ListSchema,
  attemptedList: v.nullable(v.union([v.literal(SAME_AS_LOCAL), ListSchema])),
});

function parseEdit(text: string): UnsavedEdit {
  const { attemptedList, ...edit } = parseFields(UnsavedEditSchema, parseVersionedJson(text));
  return {
    ...edit,
    attemptedList: attemptedList === SAME_AS_LOCAL ? edit.localList : attemptedList,
  };
}

function serializeEdit(edit: UnsavedEdit): string {
  const attemptedList = edit.attemptedList === edit.localList ? SAME_AS_LOCAL : edit.attemptedList;
  return formatVersionedJson({ ...edit, attemptedList });
}

export function openUnsavedEdits(directory: PrivateDirectory): UnsavedEdits {
  const enqueue = createSerialQueue();
  const storedEdits = new Map<string, UnsavedEdit>();

  async function writeEdit(editId: string, edit: UnsavedEdit): Promise<void> {
    if (shallow(storedEdits.get(editId), edit)) return;
    await directory.writeText(`${editId}${EXTENSION}`, serializeEdit(edit));
    storedEdits.set(editId, edit);
  }

  async function deleteEdit(editId: string): Promise<void> {
    if (!storedEdits.has(editId)) return;
    await directory.deleteFile(`${editId}${EXTENSION}`);
    storedEdits.delete(editId);
  }

  return {
    listEditIds: async () =>
      (await directory.listNames()).map((name) => name.slice(0, -EXTENSION.length)),
    readEdit: async (editId) => {
      const edit = parseEdit(await directory.readText(`${editId}${EXTENSION}`));
      storedEdits.set(editId, edit);
      return edit;
    },
    hasEdit: (editId) => storedEdits.has(editId),
    storeEdit: (editId, edit) =>
      enqueue(() => (edit === null ? deleteEdit(editId) : writeEdit(editId, edit))),
  };
}

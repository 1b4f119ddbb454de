import { createId } from '../id';
import { ORDER_STEP } from '../itemOrder';
import { buildList, buildSubtask, buildTask, type ListFile, type Task } from '../list';
import { serializeListFile } from '../listFile';
import type { ImportedList, Omission } from './importedList';

/** What an import will create, and what it leaves out. */
export interface ImportPlan {
  items: { directoryName: string | null; list: ListFile }[];
  omissionCounts: Map<Omission, number>;
}

function assignIdsAndOrder<Item>(items: Item[]): (Item & Pick<Task, 'id' | 'order'>)[] {
  return items.map((item, index) => ({ ...item, id: createId(), order: index * ORDER_STEP }));
}

function convertToListFile({ name, tasks }: ImportedList, createdAt: string): ListFile {
  const list = buildList({
    id: createId(),
    name,
    createdAt,
    tasks: assignIdsAndOrder(tasks).map((task) =>
      buildTask({ ...task, subtasks: assignIdsAndOrder(task.subtasks).map(buildSubtask) }),
    ),
  });
  // Throws for a list over the size limit now, while nothing has been created.
  serializeListFile(list);
  return list;
}

export function planImport(importedLists: ImportedList[], createdAt: string): ImportPlan {
  const omissionCounts = new Map<Omission, number>();
  for (const omission of importedLists.flatMap((list) => list.omissions)) {
    omissionCounts.set(omission, (omissionCounts.get(omission) ?? 0) + 1);
  }
  const items = importedLists.map((importedList) => ({
    directoryName: importedList.directoryName,
    list: convertToListFile(importedList, createdAt),
  }));
  return { items, omissionCounts };
}

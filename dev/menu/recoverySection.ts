import type { CalendarDate } from '@Domain/calendarDate';
import { isListFileName } from '@Domain/fileName';
import type { ListFile } from '@Domain/list';
import { parseListFile, serializeListFile } from '@Domain/listFile';
import { VERSION_REASONS } from '@Domain/listRecovery';
import { openDeletedLists } from '@Persistence/AppStorage/deletedLists';
import { openEarlierVersions } from '@Persistence/AppStorage/earlierVersions';
import { createSettingsStore } from '@Stores/settingsStore';
import { strToU8 } from 'fflate';
import type { FakeServices } from '../createFakeServices';
import { getLocationFiles } from '../getLocationFiles';
import { createKitchenList, createSampleList } from '../sampleLists';
import type { Seed } from '../seedFakes';
import type { MenuSection } from './menuSection';

function findLastListPath(fakes: FakeServices): string | undefined {
  const { lastListPath } = createSettingsStore(fakes).getState();
  return lastListPath ?? getLocationFiles(fakes).listFilePaths().find(isListFileName);
}

function truncateFileOutside(fakes: FakeServices): void {
  const path = findLastListPath(fakes);
  if (path !== undefined) getLocationFiles(fakes).putFile(path, '{');
}

/** Adds two tasks to the last opened list and completes its first one, as another device would. */
function editFileOutside(fakes: FakeServices): void {
  const files = getLocationFiles(fakes);
  const path = findLastListPath(fakes);
  if (path === undefined) return;

  const list = parseListFile(files.getFileText(path));
  const updatedAt = new Date().toISOString();
  const editedTasks = list.tasks.map((task, index) =>
    index === 0 ? { ...task, done: true, doneAt: updatedAt } : task,
  );
  const addedTasks = createSampleList(list.name, ['Order the tiles', 'Return the samples']).tasks;
  files.putFile(
    path,
    serializeListFile({ ...list, updatedAt, tasks: [...editedTasks, ...addedTasks] }),
  );
}

function addDeletedList({ storage }: FakeServices, list: ListFile): Promise<void> {
  const { id: listId, name, locked: isLocked, tasks } = list;
  return openDeletedLists(storage.privateFiles).addList(
    { listId, name, isLocked, path: `${name}.sheaf`, taskCount: tasks.length },
    strToU8(serializeListFile(list)),
  );
}

function createHistorySeed(today: CalendarDate): Seed {
  const kitchen = createKitchenList(today);
  return {
    lists: [kitchen],
    prepareFakes: (fakes) => {
      const versions = openEarlierVersions(fakes.storage.privateFiles);
      VERSION_REASONS.forEach((reason, index) => {
        void versions.addVersion({ ...kitchen, tasks: kitchen.tasks.slice(-index - 3) }, reason);
      });
      void addDeletedList(fakes, createSampleList('Camping', ['Air the tent', 'Buy gas']));
      void addDeletedList(fakes, createSampleList('Diary', ['Write to Ana'], { locked: true }));
    },
  };
}

export const recoverySection: MenuSection = {
  title: 'Conflicts and recovery',
  scenarios: { 'Earlier versions and deleted lists': createHistorySeed },
  actions: {
    'File edited outside': (fakes) => {
      editFileOutside(fakes);
      fakes.lifecycle.setPhase('active');
    },
    'File edited outside, noticed at the next save': editFileOutside,
    'File truncated outside, noticed at the next save': truncateFileOutside,
  },
};

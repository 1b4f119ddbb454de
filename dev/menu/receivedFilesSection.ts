import { parseListFile, serializeListFile } from '@Domain/listFile';
import type { FakeServices } from '../createFakeServices';
import type { FakeExternalFile } from '../fakeFileExchange';
import { SAMPLE_MARKDOWN, SAMPLE_TICKTICK, SAMPLE_TODO_TXT } from '../sampleImports';
import { createSampleList, KITCHEN_PATH } from '../sampleLists';
import type { MenuSection } from './menuSection';

const CAMPING_TASKS = [
  { title: 'Book the pitch by the lake', notesHtml: '<p>Number 14 has shade.</p>' },
  'Borrow a second tent',
  'Gas for the stove',
  'Download the trail map',
  { title: 'Agree on a weekend', done: true },
];

function createCampingFile({ locked }: { locked: boolean }): FakeExternalFile {
  const list = createSampleList('Camping weekend', CAMPING_TASKS, { theme: 'green', locked });
  return { name: 'Camping weekend.sheaf', content: serializeListFile(list) };
}

/** The document picker returns the same file from then on. */
function createReceiveAction(file: FakeExternalFile): (fakes: FakeServices) => void {
  return ({ fileExchange }) => {
    fileExchange.setPickedFile(file);
    fileExchange.receiveFile(file);
  };
}

export const receivedFilesSection: MenuSection = {
  title: 'Received files and import',
  actions: {
    'Receive a list': createReceiveAction(createCampingFile({ locked: false })),
    'Receive a locked list': createReceiveAction(createCampingFile({ locked: true })),
    'Receive a damaged list': createReceiveAction({ name: 'Trip.sheaf', content: '{ "formatV' }),
    'Receive a 100 MB file': createReceiveAction({
      name: 'Trip.sheaf',
      content: '',
      byteCount: 1e8,
    }),
    'Receive a file that never finishes downloading': ({ fileExchange }) => {
      const { openFileUrl } = fileExchange;
      fileExchange.openFileUrl = async (url, maxBytes) => {
        fileExchange.openFileUrl = openFileUrl;
        return { ...(await openFileUrl(url, maxBytes)), readText: () => new Promise(() => {}) };
      };
      fileExchange.receiveFile(createCampingFile({ locked: false }));
    },
    'Receive a changed copy of Kitchen (sample data)': ({ fileExchange, storage }) => {
      const list = parseListFile(storage.cloudFiles.getFileText(KITCHEN_PATH));
      const { tasks } = createSampleList(list.name, ['Ask Sam about the oven']);
      const content = serializeListFile({ ...list, tasks: [...tasks, ...list.tasks] });
      fileExchange.receiveFile({ name: 'Kitchen.sheaf', content });
    },
    'Open Kitchen from the file browser (sample data)': ({ fileExchange, storage }) => {
      const content = storage.cloudFiles.getFileText(KITCHEN_PATH);
      fileExchange.receiveFile({ name: 'Kitchen.sheaf', content });
    },
    'Receive the file that was shared last': ({ fileExchange }) => {
      const sharedFile = fileExchange.sharedFiles.at(-1);
      if (sharedFile) fileExchange.receiveFile(sharedFile);
    },
    'Import Markdown': createReceiveAction(SAMPLE_MARKDOWN),
    'Import todo.txt': createReceiveAction(SAMPLE_TODO_TXT),
    'Import a TickTick backup': createReceiveAction(SAMPLE_TICKTICK),
    'Import a file with an ambiguous date': createReceiveAction({
      name: 'todo.txt',
      content: 'Pay the rent due:01/02/2027',
    }),
  },
};

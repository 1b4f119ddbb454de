import { LIST_MIME_TYPE } from '@Constants/appConfig';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import { getDueDate, getDueTime } from '@Domain/dueAt';
import { LIST_FILE_EXTENSION, toSafeName } from '@Domain/fileName';
import type { ListKey } from '@Domain/list';
import type { ListEntry } from '@Domain/listEntry';
import { toLockableContent } from '@Domain/listLock';
import { formatListMarkdown } from '@Domain/listMarkdown';
import { formatDate, formatTime } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { OutgoingFile } from '@Services/FileExchange/fileExchange';
import { selectEntry } from '@Stores/libraryStore';
import { runAuthorized } from '@Stores/runAuthorized';

interface ShareActions {
  shareListFile: (listKey: ListKey) => void;
  shareListMarkdown: (listKey: ListKey) => void;
}

type FileBuilder = (entry: ListEntry) => Promise<OutgoingFile>;

// Not "Today" or "Tomorrow": the recipient can read the checklist on another day.
function describeDueAt(dueAt: string): string {
  const date = formatDate(getDueDate(dueAt), 'shortWithYear');
  const time = getDueTime(dueAt);
  return getText('files.markdownDue', { date: time ? `${date} ${formatTime(time)}` : date });
}

/** Both actions authenticate for a locked list first, and show their own failure message. */
export function useShareList(): ShareActions {
  const { fileExchange } = useServices();
  const { documents, library, lock, messages } = useStores();

  async function buildListFile({ key, name }: ListEntry): Promise<OutgoingFile> {
    const content = await documents.readListBytes(key);
    return { name: toSafeName(name) + LIST_FILE_EXTENSION, mimeType: LIST_MIME_TYPE, content };
  }

  async function buildMarkdownFile({ key, name }: ListEntry): Promise<OutgoingFile> {
    const { tasks } = await documents.readList(key);
    const content = formatListMarkdown({ name, tasks }, describeDueAt);
    return { name: `${toSafeName(name)}.md`, mimeType: 'text/markdown', content };
  }

  async function shareList(listKey: ListKey, buildFile: FileBuilder): Promise<void> {
    const entry = selectEntry(library.getState(), listKey);
    if (!entry) throw new Error(`No library entry: listKey=${listKey}`);
    await runAuthorized(lock, [toLockableContent(entry)], async () => {
      await documents.saveList(listKey);
      await fileExchange.shareFile(await buildFile(entry));
    });
  }

  const failureText = getText('files.shareFailed');
  return {
    shareListFile: (listKey) =>
      messages.reportFailure(failureText, shareList(listKey, buildListFile)),
    shareListMarkdown: (listKey) =>
      messages.reportFailure(failureText, shareList(listKey, buildMarkdownFile)),
  };
}

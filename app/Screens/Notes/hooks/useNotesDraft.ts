import { useRetainedText } from '@Contexts/RetainedTextContext';
import { useStores } from '@Contexts/StoresContext';
import { isNotesTooLong } from '@Domain/limits';
import type { ListKey, Task } from '@Domain/list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/** One mount of the editor, which reads its content only once. */
interface EditorSession {
  id: number;
  initialHtml: string;
}

interface NotesDraft {
  session: EditorSession;
  /** Whether the editor holds more than can be saved. The task keeps the last content that fit. */
  isTooLong: boolean;
  changeHtml: (html: string) => void;
  /** Starts a new session with the editor's last content. */
  restartSession: () => void;
}

/** Saves each edit to `task`, and starts a new session when its notes change from elsewhere. */
export function useNotesDraft(listKey: ListKey, { id: taskId, notesHtml }: Task): NotesDraft {
  const { tasks } = useStores();
  const { restoredText, retainText } = useRetainedText(`notes:${taskId}`);
  const [session, setSession] = useState<EditorSession>({
    id: 0,
    initialHtml: restoredText ?? notesHtml,
  });
  const [isTooLong, setIsTooLong] = useState(restoredText !== null);
  const editorHtml = useRef(session.initialHtml);
  const savedHtml = useRef(notesHtml);

  const changeHtml = useCallback(
    (html: string) => {
      const exceedsLimit = isNotesTooLong(html);
      editorHtml.current = html;
      setIsTooLong(exceedsLimit);
      retainText(exceedsLimit ? html : null);
      if (exceedsLimit) return;
      savedHtml.current = html;
      tasks.updateTask(listKey, taskId, (task) => ({ ...task, notesHtml: html }));
    },
    [listKey, retainText, taskId, tasks],
  );

  const restartSession = useCallback(() => {
    const initialHtml = editorHtml.current;
    setSession(({ id }) => ({ id: id + 1, initialHtml }));
    setIsTooLong(isNotesTooLong(initialHtml));
  }, []);

  // After a reload or merge, the next keystroke in a stale editor would overwrite the new notes.
  useLayoutEffect(() => {
    if (notesHtml === savedHtml.current) return;
    savedHtml.current = notesHtml;
    editorHtml.current = notesHtml;
    retainText(null);
    restartSession();
  }, [notesHtml, restartSession, retainText]);

  return { session, isTooLong, changeHtml, restartSession };
}

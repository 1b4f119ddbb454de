import type { NotesEditorState, NotesEditorViewProps } from '@Services/NotesEditor/notesEditor';
import { type ReactElement, useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

interface FakeDocument extends Pick<NotesEditorState, 'activeFormats' | 'linkUrl'> {
  history: string[];
  historyIndex: number;
}

/** Jest stand-in for the editor: a text field whose value is the HTML. */
export function FakeNotesEditorView({ ref, ...props }: NotesEditorViewProps): ReactElement {
  const [document, setDocument] = useState<FakeDocument>({
    history: [props.initialHtml],
    historyIndex: 0,
    activeFormats: [],
    linkUrl: null,
  });
  const { history, historyIndex, activeFormats } = document;
  const html = history[historyIndex] ?? '';

  function updateDocument(changes: Partial<FakeDocument>): void {
    const next = { ...document, ...changes };
    const nextHtml = next.history[next.historyIndex] ?? '';
    setDocument(next);
    if (nextHtml !== html) props.onChangeHtml(nextHtml);
    props.onChangeState({
      activeFormats: next.activeFormats,
      linkUrl: next.linkUrl,
      canUndo: next.historyIndex > 0,
      canRedo: next.historyIndex < next.history.length - 1,
    });
  }

  function replaceHtml(nextHtml: string, linkUrl: string | null = null): void {
    const nextHistory = [...history.slice(0, historyIndex + 1), nextHtml];
    updateDocument({ history: nextHistory, historyIndex: historyIndex + 1, linkUrl });
  }

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) =>
      updateDocument({
        activeFormats: activeFormats.includes(format)
          ? activeFormats.filter((activeFormat) => activeFormat !== format)
          : [...activeFormats, format],
      }),
    setLink: (url, text) => replaceHtml(`${html}<p><a href="${url}">${text}</a></p>`, url),
    removeLink: () => replaceHtml(html.replace(/<\/?a\b[^>]*>/g, '')),
    undoEdit: () => updateDocument({ historyIndex: historyIndex - 1 }),
    redoEdit: () => updateDocument({ historyIndex: historyIndex + 1 }),
  }));

  return (
    <TextInput
      multiline
      aria-label={props.label}
      placeholder={props.placeholder}
      autoFocus={props.autoFocus}
      value={html}
      onChangeText={(text) => replaceHtml(text)}
    />
  );
}

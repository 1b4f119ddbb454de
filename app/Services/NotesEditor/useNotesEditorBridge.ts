import {
  type BridgeState,
  CoreBridge,
  CoreEditorActionType,
  type CoreMessages,
  type EditorBridge,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { buildEditorCss } from './editorCss';
import {
  buildBridgeExtensions,
  buildEditorPage,
  buildInsertLinkScript,
  buildSetupScript,
  HTML_MESSAGE_TYPE,
} from './editorPage';
import {
  NOTES_FORMATS,
  type NotesEditorHandle,
  type NotesEditorState,
  type NotesEditorViewProps,
} from './notesEditor';

type PageMessage = CoreMessages | { type: typeof HTML_MESSAGE_TYPE; payload: string };

export interface EditorPageProps extends NotesEditorViewProps {
  fontCss: string;
}

interface NotesEditorBridge {
  editor: EditorBridge;
  handlePageMessage: (data: string) => void;
}

const EMPTY_DOCUMENT_HTML = '<p></p>';

const FORMAT_BINDINGS = {
  bold: { command: 'toggleBold', flag: 'isBoldActive' },
  italic: { command: 'toggleItalic', flag: 'isItalicActive' },
  bulletList: { command: 'toggleBulletList', flag: 'isBulletListActive' },
  orderedList: { command: 'toggleOrderedList', flag: 'isOrderedListActive' },
  checklist: { command: 'toggleTaskList', flag: 'isTaskListActive' },
} as const;

function toEditorState(state: BridgeState): NotesEditorState {
  return {
    activeFormats: NOTES_FORMATS.filter((format) => state[FORMAT_BINDINGS[format].flag]),
    linkUrl: state.activeLink ?? null,
    canUndo: state.canUndo,
    canRedo: state.canRedo,
  };
}

function createEditorHandle(editor: EditorBridge): NotesEditorHandle {
  return {
    toggleFormat: (format) => editor[FORMAT_BINDINGS[format].command](),
    setLink: (url, text) => {
      const { canSetLink, isLinkActive } = editor.getEditorState();
      if (canSetLink || isLinkActive) editor.setLink(url);
      else editor.injectJS(buildInsertLinkScript(url, text));
      editor.focus(null);
    },
    removeLink: () => {
      editor.setLink('');
      editor.focus(null);
    },
    undoEdit: () => editor.undo(),
    redoEdit: () => editor.redo(),
  };
}

/** Connects the view's props to tentap. The caller hosts the page and forwards its messages. */
export function useNotesEditorBridge({ ref, ...props }: EditorPageProps): NotesEditorBridge {
  const css = buildEditorCss(props.appearance);
  // A change to the source would reload the page with `initialHtml`.
  const [options] = useState(() => {
    const bridgeExtensions = buildBridgeExtensions(css, props.placeholder);
    return {
      bridgeExtensions,
      customSource: buildEditorPage(bridgeExtensions, props.fontCss),
      initialContent: props.initialHtml,
      autofocus: props.autoFocus,
      disableColorHighlight: true,
      theme: { webview: { backgroundColor: 'transparent' } },
    };
  });
  const editor = useEditorBridge(options);
  useImperativeHandle(ref, () => createEditorHandle(editor), [editor]);

  const isPageReady = useRef(false);
  const replaceCss = useEffectEvent((newCss: string) => {
    if (isPageReady.current) editor.injectCSS(newCss, CoreBridge.name);
  });
  useEffect(() => replaceCss(css), [css]);

  function handlePageMessage(data: string): void {
    const message = JSON.parse(data) as PageMessage;
    if (message.type === CoreEditorActionType.EditorReady) {
      // Sent once per page load, and tentap loads the page twice on iOS.
      isPageReady.current = true;
      editor.injectCSS(css, CoreBridge.name);
      editor.injectJS(buildSetupScript(props.label));
    } else if (message.type === CoreEditorActionType.StateUpdate) {
      props.onChangeState(toEditorState(message.payload));
    } else if (message.type === HTML_MESSAGE_TYPE) {
      props.onChangeHtml(message.payload === EMPTY_DOCUMENT_HTML ? '' : message.payload);
    }
  }

  return { editor, handlePageMessage };
}

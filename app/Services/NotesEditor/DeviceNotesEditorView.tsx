import { RichText } from '@10play/tentap-editor';
import { File } from 'expo-file-system';
import { lazy, type ReactElement } from 'react';
import { loadEditorFontCss } from './editorFonts';
import type { NotesEditorView, NotesEditorViewProps } from './notesEditor';
import { type EditorPageProps, useNotesEditorBridge } from './useNotesEditorBridge';

/** The URL of a WebView whose source is an HTML string. */
const EDITOR_PAGE_URL = 'about:blank';

/** A constant, because the WebView warns when this prop changes identity. */
const NO_DATA_DETECTORS = ['none' as const];

function EditorWebView(props: EditorPageProps): ReactElement {
  const { onOpenLink, onTerminate } = props;
  const { editor, handlePageMessage } = useNotesEditorBridge(props);

  function shouldLoadRequest({ url }: { url: string }): boolean {
    if (url === EDITOR_PAGE_URL) return true;
    onOpenLink(url);
    return false;
  }

  return (
    <RichText
      editor={editor}
      exclusivelyUseCustomOnMessage={false}
      onMessage={({ nativeEvent }) => handlePageMessage(nativeEvent.data)}
      // A URL outside the whitelist would skip the handler and go straight to Linking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onOpenWindow={({ nativeEvent }) => onOpenLink(nativeEvent.targetUrl)}
      allowsLinkPreview={false}
      // iOS would wrap phone numbers in links, which the editor would take for an edit.
      dataDetectorTypes={NO_DATA_DETECTORS}
      // `appearance.fontSize` already includes the system's font scale.
      textZoom={100}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}

/** Suspends on its first use, until the fonts are read. */
export const DeviceNotesEditorView: NotesEditorView = lazy(async () => {
  const fontCss = await loadEditorFontCss((uri) => new File(uri).base64());
  return {
    default: (props: NotesEditorViewProps) => <EditorWebView {...props} fontCss={fontCss} />,
  };
});

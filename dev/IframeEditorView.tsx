import type { EditorBridge } from '@10play/tentap-editor';
import { loadEditorFontCss } from '@Services/NotesEditor/editorFonts';
import type { NotesEditorView, NotesEditorViewProps } from '@Services/NotesEditor/notesEditor';
import {
  type EditorPageProps,
  useNotesEditorBridge,
} from '@Services/NotesEditor/useNotesEditorBridge';
import {
  lazy,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type WebView from 'react-native-webview';

/** Adds to the phone's page what `RichText` and the WebView inject into it. */
function buildDocument(editor: EditorBridge): string {
  const { bridgeExtensions = [], customSource = '' } = editor;
  const configEntries = bridgeExtensions.map(({ name, config }) => [
    name,
    { optionsConfig: config as unknown },
  ]);
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configEntries)),
    initialContent: editor.initialContent,
    editable: editor.editable,
    disableColorHighlight: editor.disableColorHighlight,
    contentInjected: true,
  };
  const script = `
    Object.assign(window, ${JSON.stringify(globals).replaceAll('<', '\\u003c')});
    window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };`;
  const css = bridgeExtensions.map(({ extendCSS = '' }) => extendCSS).join('');
  return customSource.replace(
    '<title>',
    () => `<script>${script}</script><style>${css}</style><title>`,
  );
}

function EditorIframe(props: EditorPageProps): ReactElement {
  const { editor, handlePageMessage } = useNotesEditorBridge(props);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [sourceDocument] = useState(() => buildDocument(editor));
  const { webviewRef } = editor;

  useImperativeHandle(webviewRef, () => {
    const frameWindow = frameRef.current?.contentWindow as typeof window;
    const webView: Partial<WebView> = {
      postMessage: (data) => frameWindow.postMessage(data, '*'),
      // The page's Content-Security-Policy forbids eval, but allows an inline script.
      injectJavaScript: (text) => {
        const { document } = frameWindow;
        document.head.append(Object.assign(document.createElement('script'), { text }));
      },
      requestFocus: () => frameWindow.focus(),
    };
    return webView as WebView;
  }, []);

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source !== frameRef.current?.contentWindow || typeof data !== 'string') return;
    handlePageMessage(data);
    const message: unknown = JSON.parse(data);
    editor.bridgeExtensions?.forEach((extension) => extension.onEditorMessage?.(message, editor));
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return <iframe ref={frameRef} title="Notes editor" srcDoc={sourceDocument} style={frameStyle} />;
}

async function fetchBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Browser stand-in for the WebView: runs the phone's page and bridge in an iframe. */
export const IframeEditorView: NotesEditorView = lazy(async () => {
  const fontCss = await loadEditorFontCss(fetchBase64);
  return {
    default: (props: NotesEditorViewProps) => <EditorIframe {...props} fontCss={fontCss} />,
  };
});

// An iframe is opaque when its color scheme differs from its document's.
const frameStyle = { flex: 1, minHeight: 0, border: 0, colorScheme: 'normal' };

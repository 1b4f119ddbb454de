import {
  BoldBridge,
  type BridgeExtension,
  BulletListBridge,
  CoreBridge,
  editorHtml,
  HardBreakBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
  TaskListBridge,
} from '@10play/tentap-editor';

export const HTML_MESSAGE_TYPE = 'notes-html';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'";

/** TipTap exposes its instance on the editable element. */
const EDITOR_EXPRESSION = "document.querySelector('.ProseMirror').editor";

/** Omits `ImageBridge`, which would load remote images. `css` replaces the bridges' own styles. */
export function buildBridgeExtensions(css: string, placeholder: string): BridgeExtension[] {
  return [
    CoreBridge.configureCSS(css),
    BoldBridge,
    ItalicBridge,
    BulletListBridge,
    OrderedListBridge,
    TaskListBridge.configureCSS(''),
    HardBreakBridge,
    HistoryBridge,
    LinkBridge.configureExtension({
      defaultProtocol: 'https',
      HTMLAttributes: { target: null, rel: null },
    }),
    // tentap embeds this configuration in a single-quoted string without escaping it.
    PlaceholderBridge.configureCSS('').configureExtension({
      placeholder: placeholder.replaceAll("'", '’'),
    }),
  ];
}

export function buildEditorPage(extensions: BridgeExtension[], fontCss: string): string {
  // Android can run the page's script before tentap injects the bridge names, and then it throws.
  const bridgeNames = JSON.stringify(extensions.map((extension) => extension.name));
  const head = `<head>
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <script>window.whiteListBridgeExtensions = ${bridgeNames};</script>
    <style>${fontCss}</style>`;
  // tentap 1.0.1 publishes no declaration for editorHtml.
  return (editorHtml as string).replace('<head>', () => head);
}

/**
 * Labels the editor and makes it post its HTML after each edit. tentap's `getHTML` is a round trip
 * that never resolves after unmount, and its `onChange` also fires without an edit.
 */
export function buildSetupScript(label: string): string {
  return `{
    const editor = ${EDITOR_EXPRESSION};
    editor.view.dom.setAttribute('aria-label', ${JSON.stringify(label)});
    editor.view.dom.setAttribute('aria-multiline', 'true');
    editor.on('update', ({ transaction }) => {
      if (!transaction.docChanged) return;
      const message = { type: '${HTML_MESSAGE_TYPE}', payload: editor.getHTML() };
      window.ReactNativeWebView.postMessage(JSON.stringify(message));
    });
    window.addEventListener('resize', () => {
      if (editor.isFocused) editor.commands.scrollIntoView();
    });
  } true;`;
}

/** The trailing space keeps the text typed next out of the link. */
export function buildInsertLinkScript(url: string, text: string): string {
  const content = [
    { type: 'text', text, marks: [{ type: 'link', attrs: { href: url } }] },
    { type: 'text', text: ' ' },
  ];
  return `${EDITOR_EXPRESSION}.chain().focus().insertContent(${JSON.stringify(content)}).run(); true;`;
}

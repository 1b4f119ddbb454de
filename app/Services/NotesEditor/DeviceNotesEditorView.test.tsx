import { act, renderAsync, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef, Suspense } from 'react';
import { DeviceNotesEditorView } from './DeviceNotesEditorView';
import type { NotesEditorHandle } from './notesEditor';

const mockWebView = { postMessage: jest.fn(), injectJavaScript: jest.fn(), requestFocus() {} };

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockWebView, []);
    return createElement('WebView', { ...props, testID: 'webView' });
  }
  return { WebView };
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => 'Zm9udA==' })),
}));

const APPEARANCE = {
  textColor: '#FFFFFF',
  secondaryTextColor: '#B4B8BA',
  accentColor: '#A5B4FF',
  checkboxColor: '#405DF0',
  fontSize: 16,
};

const getWebViewProps = () => screen.getByTestId('webView', { includeHiddenElements: true }).props;
const getActions = () =>
  mockWebView.postMessage.mock.calls.map(([data]) => JSON.parse(data).payload);
const getLastScript = () => mockWebView.injectJavaScript.mock.lastCall[0];

function postFromPage(message: object) {
  act(() => getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

/** Loads a page with a stub of TipTap, and returns a function that emits its `update` event. */
function loadPage() {
  const editor = { on: jest.fn(), getHTML: jest.fn(), view: { dom: { setAttribute() {} } } };
  postFromPage({ type: 'editor-ready' });
  runInNewContext(getLastScript(), {
    document: { querySelector: () => ({ editor }) },
    window: {
      addEventListener() {},
      ReactNativeWebView: { postMessage: (data: string) => postFromPage(JSON.parse(data)) },
    },
  });
  return function emitUpdate(html: string, { docChanged = true } = {}) {
    editor.getHTML.mockReturnValue(html);
    editor.on.mock.lastCall[1]({ transaction: { docChanged } });
  };
}

async function renderEditor(overrides = {}) {
  const props = {
    ref: createRef<NotesEditorHandle>(),
    initialHtml: '<p>Matt</p>',
    label: 'Notes',
    placeholder: 'Add notes',
    autoFocus: false,
    appearance: APPEARANCE,
    onChangeHtml: jest.fn(),
    onChangeState: jest.fn(),
    onOpenLink: jest.fn(),
    onTerminate: jest.fn(),
    ...overrides,
  };
  await renderAsync(<DeviceNotesEditorView {...props} />, { wrapper: Suspense });
  return props;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('edits', () => {
  it.each([
    ['<p>Matt paint</p>', '<p>Matt paint</p>'],
    ['<p></p>', ''],
  ])('reports the document %s as %j', async (html, expectedHtml) => {
    const { onChangeHtml } = await renderEditor();

    loadPage()(html);

    expect(onChangeHtml.mock.calls).toEqual([[expectedHtml]]);
  });

  it('reports edits after the page loads a second time', async () => {
    const { onChangeHtml } = await renderEditor();
    loadPage();
    mockWebView.injectJavaScript.mockClear();

    loadPage()('<p>Silk</p>');

    expect(onChangeHtml).toHaveBeenCalledWith('<p>Silk</p>');
  });

  it('ignores an update that leaves the document unchanged', async () => {
    const { onChangeHtml } = await renderEditor();

    loadPage()('<p>Matt</p>', { docChanged: false });

    expect(onChangeHtml).not.toHaveBeenCalled();
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s', async (event) => {
    const { onTerminate } = await renderEditor();

    getWebViewProps()[event]();

    expect(onTerminate).toHaveBeenCalledTimes(1);
  });
});

describe('page', () => {
  it.each([
    ['forbids loads before any script', /<head>\s*<meta [^>]*content="default-src 'none';/],
    ['names the bridges before the editor starts', /BridgeExtensions = \["doc",[^]*type="module"/],
    ['embeds the font', /src: url\(data:font\/ttf;base64,Zm9udA==\)/],
  ])('%s', async (_name, expectedPattern) => {
    await renderEditor();

    expect(getWebViewProps().source.html.slice(0, 2000)).toMatch(expectedPattern);
  });

  it('has no image bridge', async () => {
    await renderEditor();

    expect(getWebViewProps().injectedJavaScriptBeforeContentLoaded).not.toContain('image');
  });

  it('starts with an apostrophe in the placeholder', async () => {
    await renderEditor({ placeholder: "What's next?" });
    const window = {};

    runInNewContext(getWebViewProps().injectedJavaScriptBeforeContentLoaded, { window });

    expect(window).toMatchObject({ contentInjected: true, initialContent: '<p>Matt</p>' });
  });

  it('applies a new appearance without a reload', async () => {
    const props = await renderEditor();
    const { source } = getWebViewProps();
    loadPage();

    const appearance = { ...APPEARANCE, textColor: '#1D2021' };
    await screen.rerenderAsync(<DeviceNotesEditorView {...props} appearance={appearance} />);

    expect(getLastScript()).toContain('color: #1D2021');
    expect(getWebViewProps().source).toEqual(source);
  });

  it('hands every navigation to the app in place of loading it', async () => {
    const { onOpenLink } = await renderEditor();
    const { onShouldStartLoadWithRequest, onOpenWindow, originWhitelist } = getWebViewProps();

    const shouldLoad = onShouldStartLoadWithRequest({ url: 'https://example.com' });
    onOpenWindow({ nativeEvent: { targetUrl: 'tel:5550100' } });

    expect({ shouldLoad, originWhitelist }).toEqual({ shouldLoad: false, originWhitelist: ['*'] });
    expect(onOpenLink.mock.calls).toEqual([['https://example.com'], ['tel:5550100']]);
  });
});

describe('commands', () => {
  it('reports the formats at the selection', async () => {
    const { onChangeState } = await renderEditor();

    postFromPage({ type: 'stateUpdate', payload: { isBoldActive: true, isTaskListActive: true } });

    expect(onChangeState.mock.lastCall[0].activeFormats).toEqual(['bold', 'checklist']);
  });

  it('links the selected text', async () => {
    const { ref } = await renderEditor();
    postFromPage({ type: 'stateUpdate', payload: { canSetLink: true } });

    ref.current.setLink('https://example.com', 'example.com');

    expect(getActions()).toContainEqual({ type: 'set-link', payload: 'https://example.com' });
  });
});

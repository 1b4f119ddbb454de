import { Animated, TextInput } from 'react-native';

const PAGE_CSS = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  /* A browser scrolls a sheet's container to reveal a focused field, unless it is clipped. */
  [aria-label='Close sheet'] + div { overflow: clip !important; }
  /* A covered screen keeps its layout, as on a phone. With no row heights, FlashList renders every row. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
  @media (min-width: 560px) {
    body { display: flex; align-items: center; justify-content: center; background: #8b8e93; }
    #root { flex: none; width: 390px; max-height: 844px; border-radius: 24px; overflow: hidden; }
  }
`;

/** Shows the app at phone width, and adds what react-native-web lacks. */
export function adaptBrowserPage(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_CSS }));
  // Paper's Snackbar requests the native animation driver.
  const { timing } = Animated;
  const createScriptTiming: typeof timing = (value, config) =>
    timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: createScriptTiming });
  // BottomSheetTextInput calls currentlyFocusedInput on blur, and getScrollableNode for a node handle.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }
}

import { getMaxFontScale } from '@Constants/typography';
import { Dimensions } from 'react-native';

const UNSCALED_TEXT_SELECTOR = ':is(div[dir], h1[dir], input, textarea):not([data-scaled])';

function scaleNewText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR)) {
    const style = getComputedStyle(element);
    const fontSize = parseFloat(style.fontSize);
    const lineHeight = parseFloat(style.lineHeight);
    const scale = Math.min(fontScale, getMaxFontScale(fontSize));
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (!Number.isNaN(lineHeight)) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Imitates the system text size. It cannot see the `maxFontSizeMultiplier` of a single Text. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}

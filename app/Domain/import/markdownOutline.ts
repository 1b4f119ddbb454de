// The marker of an item: a bullet or a number, or nothing before a bare checkbox.
const ITEM_PATTERN = /^\s*(?:(?:[-*+•◦]|\d{1,9}[.)])(?:\s+|$|(?=\[[ xX]?\]))|(?=\[[ xX]\]\s))/;
// A following "(" or "[" would make it a link.
const CHECKBOX_PATTERN = /^\[ ?([xX]?) ?\](?![([])\s*/;
const THEMATIC_BREAK_PATTERN = /^\s*([-*])(?:\s*\1){2,}\s*$/;
const BLOCK_MARKER_PATTERN = /^(\d+(?=[.)] )|(?=[-+#>=]|\[[^\]]*\]:))/;
const CODE_FENCE_PATTERN = /^\s*(?:[-*+] )?(?:`{3,}[^`]*$|~{3})/;
const TAB_WIDTH = 4;
const MIN_NESTING_WIDTH = 2;
const TOP_LEVEL_MARKER = '- ';

export function isListItem(line: string): boolean {
  return ITEM_PATTERN.test(line) && !THEMATIC_BREAK_PATTERN.test(line);
}

function getIndentWidth(line: string): number {
  const indent = line.slice(0, line.length - line.trimStart().length);
  return indent.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/** Keeps text such as "# of guests" from being read as a heading, list, quote or link definition. */
export function escapeBlockMarker(text: string): string {
  return text.replace(BLOCK_MARKER_PATTERN, '$1\\');
}

function normalizeItem(line: string): string {
  const content = line.replace(ITEM_PATTERN, '');
  const checkbox = CHECKBOX_PATTERN.exec(content)?.[1] ? '[x]' : '[ ]';
  const text = escapeBlockMarker(content.replace(CHECKBOX_PATTERN, ''));
  return `${TOP_LEVEL_MARKER}${checkbox} ${text}`;
}

/** True for a heading, a label such as "Work:", or an unindented paragraph after a blank line. */
function isListBoundary(line: string, previousLine: string): boolean {
  if (!/^\S/.test(line)) return false;
  return previousLine.trim() === '' || line.startsWith('#') || line.trimEnd().endsWith(':');
}

/**
 * Rewrites list items to two levels of strict CommonMark. By that standard, lists as people type
 * them (indented as a whole, or nested by two spaces under "1.") are code or separate lists.
 */
export function normalizeOutline(lines: string[]): string[] {
  let topLevelWidth = Infinity;
  let isInCodeFence = false;
  return lines.map((line, index) => {
    const isCode = isInCodeFence;
    if (CODE_FENCE_PATTERN.test(line)) isInCodeFence = !isInCodeFence;
    if (isCode) return line;
    if (!isListItem(line)) {
      if (!isListBoundary(line, lines[index - 1] ?? '')) return line;
      topLevelWidth = Infinity;
      return `\n${line}`;
    }
    const indentWidth = getIndentWidth(line);
    if (indentWidth >= topLevelWidth + MIN_NESTING_WIDTH) return `  ${normalizeItem(line)}`;
    topLevelWidth = indentWidth;
    return normalizeItem(line);
  });
}

/** True when a line from `normalizeOutline` belongs to no earlier list item. */
export function isTopLevelLine(line: string): boolean {
  return line.startsWith(TOP_LEVEL_MARKER) || line.startsWith('\n');
}

/** True when a line from `normalizeOutline` starts a second-level item. */
export function isNestedItemLine(line: string): boolean {
  return line.startsWith(`  ${TOP_LEVEL_MARKER}`);
}

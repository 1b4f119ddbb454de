/** Characters that Unicode decomposition does not reduce to the form that people type. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_PATTERN, (character) => CHARACTER_FOLDS[character] ?? '');
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

/** Splits `text` into the parts that match one of the folded `terms` and the parts between them. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const foldedText = foldText(text);
  const matchFlags = new Uint8Array(foldedText.length);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(1, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldText(character).length;
    // A combining mark folds to nothing, so it takes the flag of its base character.
    const isMatch = matchFlags[foldedLength - 1] === 1;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  }
  return segments;
}

/** Shortens `text` so that it starts at most a few words before its first match. */
export function buildExcerpt(text: string, terms: string[]): string {
  const words = text.split(' ');
  const matchIndex = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));
  let startIndex = Math.max(matchIndex, 0);
  while (
    startIndex > 0 &&
    words.slice(startIndex, matchIndex).join(' ').length < EXCERPT_LEAD_LENGTH
  ) {
    startIndex -= 1;
  }
  const excerpt = words.slice(startIndex).join(' ').slice(0, EXCERPT_LENGTH);
  return startIndex === 0 ? excerpt : `…${excerpt}`;
}

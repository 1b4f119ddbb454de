const MIN_SHARED_LETTER_RATIO = 0.6;

function splitLastWord(text: string): { prefix: string; lastWord: string } {
  const normalizedText = text.trim().toLowerCase();
  const wordIndex = normalizedText.lastIndexOf(' ') + 1;
  return { prefix: normalizedText.slice(0, wordIndex), lastWord: normalizedText.slice(wordIndex) };
}

function isRespelling(word: string, otherWord: string): boolean {
  if (/\d/.test(word)) return word === otherWord;
  const sharedLetterCount = word.split('').filter((letter) => otherWord.includes(letter)).length;
  return sharedLetterCount >= MIN_SHARED_LETTER_RATIO * Math.max(word.length, otherWord.length);
}

/** Returns true if `text` is `originalText`, with at most a spelling change in its last word. */
export function isAutocorrection(originalText: string, text: string): boolean {
  const original = splitLastWord(originalText);
  const changed = splitLastWord(text);
  return original.prefix === changed.prefix && isRespelling(original.lastWord, changed.lastWord);
}

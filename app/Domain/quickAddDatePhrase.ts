// chrono-node alone reads dates in ordinary titles ("sun cream", "1/2 cup", "John 3:16"), so this
// grammar selects the phrase and chrono-node only resolves it.

const WEEKDAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const SMALL_COUNT = '(?:[1-9]|1[0-4]|an?|one|two|three|four|five|six)';
const DATE = `(?:${[
  'today|tonight|tomorrow|tmrw|(?:the )?day after tomorrow',
  `(?:this |next )?${WEEKDAY}|this weekend|next (?:week|month)`,
  `(?:${MONTH} ${DAY_OF_MONTH}|${DAY_OF_MONTH} (?:of )?${MONTH})(?:,? \\d{4})?`,
  '\\d{4}-\\d{2}-\\d{2}',
  `in ${SMALL_COUNT} (?:day|week|month)s?`,
].join('|')})`;

const TWELVE_HOUR_TIME = '\\d{1,2}(?::\\d{2})? ?[ap]m';
const TIME = `(?:(?:at )?${TWELVE_HOUR_TIME}|at (?:noon|\\d{2}:\\d{2}))`;
const TIME_AFTER_DATE = `(?:${TIME}|noon|(?:at )?\\d{1,2}:\\d{2}|at \\d{1,2})`;
const PHRASE = [
  `(?:${DATE}|sat|sun),? ${TIME_AFTER_DATE}`,
  `${TIME} (?:on )?${DATE}`,
  DATE,
  TIME,
  `in ${SMALL_COUNT} hours?`,
].join('|');

const TRAILING_PHRASE_PATTERN = new RegExp(
  `(?:^|,? )((?:due )?(?:on |by )?)(${PHRASE})[.!]?$`.replaceAll(' ', '(?:\\s+)'),
  'i',
);
const TIME_ONLY_PATTERN = new RegExp(`^${TIME}$`, 'i');
const CAPITALIZED_WORD_PATTERN = /^[A-Z][A-Za-z]*$/;

/** After one of these words, a date is the subject of the task and not its due date. */
const SUBJECT_PREFIX_WORDS = new Set(
  `a an the my our your every each other last that this next of for about from since until till to
  through before after than and or is was in at plan black cyber good easter`.split(/\s+/),
);

export interface DatePhraseMatch {
  /** The text before the phrase and its preposition. */
  title: string;
  phrase: string;
  isTimeOnly: boolean;
}

/** Finds an unambiguous date or time phrase at the end of `text`. */
export function findDatePhrase(text: string): DatePhraseMatch | null {
  const trimmedText = text.trim();
  const match = TRAILING_PHRASE_PATTERN.exec(trimmedText);
  if (!match) return null;

  const [, preposition, phrase = ''] = match;
  const title = trimmedText.slice(0, match.index).replace(/\s[-–—]$/, '');
  const titleWords = title.split(/\s+/);
  const lastWord = titleWords.at(-1) ?? '';
  if (title === '') return null;

  if (!preposition) {
    const isProperName =
      titleWords.length > 1 &&
      CAPITALIZED_WORD_PATTERN.test(lastWord) &&
      CAPITALIZED_WORD_PATTERN.test(phrase);
    if (isProperName || SUBJECT_PREFIX_WORDS.has(lastWord.toLowerCase())) return null;
  }
  return { title, phrase, isTimeOnly: TIME_ONLY_PATTERN.test(phrase) };
}

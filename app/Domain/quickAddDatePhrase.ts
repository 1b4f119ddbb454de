// chrono-node alone reads dates in ordinary titles ("sun cream", "1/2 cup", "John 3:16"), so this
// grammar selects the phrase and chrono-node only resolves it.

const WEEKDAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY_OF_MONTH = '\\d{1,2}(?:st|nd|rd|th)?';
const DAY_AND_MONTH = `(?:${MONTH} ${DAY_OF_MONTH}|(?:the )?${DAY_OF_MONTH} (?:of )?${MONTH})`;
const ISO_DATE = '\\d{4}-\\d{2}-\\d{2}';
const SMALL_COUNT = '(?:[1-9]|1[0-4]|an?|one|two|three|four|five|six|seven|eight|nine|ten)';
const DATE = `(?:${[
  'today|tonight|tomorrow|tmrw|(?:the )?day after tomorrow',
  `(?:this |next )?${WEEKDAY}|${WEEKDAY} next week|this weekend|next (?:week|month)`,
  `(?:(?:${WEEKDAY}|sat|sun),? )?${DAY_AND_MONTH}(?:,? \\d{4})?`,
  ISO_DATE,
  `in ${SMALL_COUNT} (?:day|week|month)s?|in [369]0 days`,
].join('|')})`;

const TWELVE_HOUR_TIME = '\\d{1,2}(?:[:.]\\d{2})? ?[ap]\\.?m\\.?';
const TIME = `(?:(?:at |by )?${TWELVE_HOUR_TIME}|(?:at|by) (?:noon|\\d{2}:\\d{2}))`;
const TIME_BEFORE_DATE = `(?:${TIME}|at \\d{1,2}(?::\\d{2})?)`;
const TIME_AFTER_DATE = `(?:${TIME_BEFORE_DATE}|noon|\\d{1,2}:\\d{2})`;
const PHRASE = [
  `(?:${DATE}|sat|sun),? ${TIME_AFTER_DATE}`,
  `${TIME_BEFORE_DATE} (?:on )?${DATE}`,
  `(?:${DATE}|this) (?:morning|afternoon|evening)`,
  DATE,
  TIME,
  `in ${SMALL_COUNT} hours?`,
].join('|');

/** "on" and "by" belong to the title in "Turn the heating on tomorrow" and "Stop by tomorrow". */
const PREPOSITION =
  `(?:on (?=${WEEKDAY}|sat|sun|${DAY_AND_MONTH}|${ISO_DATE})|` +
  '(?<!\\b(?:stop|drop|come|swing) )by )';

const TRAILING_PHRASE_PATTERN = new RegExp(
  `(?:^|,? )((?:due )?${PREPOSITION}?)(${PHRASE})[.!]?$`.replaceAll(' ', '(?:\\s+)'),
  'i',
);
const TIME_ONLY_PATTERN = new RegExp(`^${TIME}$`, 'i');
const CAPITALIZED_WORD_PATTERN = /^[A-Z][A-Za-z]*$/;

/** After one of these words, a date is the subject of the task and not its due date. */
const SUBJECT_PREFIX_WORDS = new Set(
  `a an the my our your every each other last next of for about from since until till to through
  before after than and or not is was at plan happy black cyber good easter`.split(/\s+/),
);

/** After one of these words, a capitalized word is a person, as in "Call Mom Friday". */
const PERSON_PREFIX_WORDS = new Set(
  'call phone ring email text message ask tell remind meet visit pay with to'.split(' '),
);

export interface DatePhraseMatch {
  /** The text before the phrase and its preposition. */
  title: string;
  phrase: string;
  isTimeOnly: boolean;
}

/** Whether `phrase` continues `title`, as in "notes from Monday" or "Watch Freaky Friday". */
function isPartOfTitle(phrase: string, title: string): boolean {
  const [lastWord = '', precedingWord] = title.split(/\s+/).reverse();
  const isProperName =
    precedingWord !== undefined &&
    !PERSON_PREFIX_WORDS.has(precedingWord.toLowerCase()) &&
    CAPITALIZED_WORD_PATTERN.test(lastWord) &&
    CAPITALIZED_WORD_PATTERN.test(phrase);
  const followsAnotherDate = TRAILING_PHRASE_PATTERN.test(title);
  return isProperName || followsAnotherDate || SUBJECT_PREFIX_WORDS.has(lastWord.toLowerCase());
}

/** Finds an unambiguous date or time phrase at the end of `text`. */
export function findDatePhrase(text: string): DatePhraseMatch | null {
  const trimmedText = text.trim();
  const match = TRAILING_PHRASE_PATTERN.exec(trimmedText);
  if (!match) return null;

  const [, preposition, phrase = ''] = match;
  const title = trimmedText.slice(0, match.index).replace(/\s[-–—]$/, '');
  if (title === '' || (!preposition && isPartOfTitle(phrase, title))) return null;
  return { title, phrase, isTimeOnly: TIME_ONLY_PATTERN.test(phrase) };
}

import { parse, type ParsedResult } from 'chrono-node/en';
import { toCalendarDate, toTimeOfDay } from './calendarDate';
import { buildDueAt } from './dueAt';
import { findDatePhrase } from './quickAddDatePhrase';

/** A time with neither "am" nor "pm" nor a leading zero, such as "at 5" or "5:30". */
const AMBIGUOUS_TIME_PATTERN = /(?:\bat\s+|\s(?=\d+:))(1[01]|[1-9])(?::\d{2})?(?!\S|\s*[ap]\.?m)/i;
/** In a task, an ambiguous time up to this hour means the afternoon. */
const LAST_AFTERNOON_HOUR = 6;
const FILLER_WORDS = ['', 'at', 'the'];

export interface QuickAddDate {
  /** The text without its date phrase. */
  title: string;
  phrase: string;
  dueAt: string;
}

type DateComponents = ParsedResult['start'];

/** Rewrites the words that chrono-node reads as no definite time. */
function normalizePhrase(phrase: string): string {
  return phrase
    .toLowerCase()
    .replace(/\bby\b/, 'at')
    .replace(/this(?=\s+(?:morning|afternoon|evening))/, 'today')
    .replace('morning', '9am')
    .replace('afternoon', '2pm')
    .replace('evening', '6pm');
}

function parsePhrase(phrase: string, now: Date): DateComponents | null {
  const [result] = parse(phrase, now, { forwardDate: true });
  if (!result) return null;
  // Any other unparsed text is an invalid part, as in "tomorrow 25:00".
  return FILLER_WORDS.includes(phrase.replace(result.text, '').trim()) ? result.start : null;
}

function resolvePhrase(phrase: string, now: Date): DateComponents | null {
  const components = parsePhrase(phrase, now);
  const ambiguousHour = AMBIGUOUS_TIME_PATTERN.exec(phrase)?.[1];
  if (!components || ambiguousHour === undefined) return components;
  const isAfterNoon = Number(ambiguousHour) <= LAST_AFTERNOON_HOUR || components.date() < now;
  return isAfterNoon
    ? parsePhrase(phrase.replace(AMBIGUOUS_TIME_PATTERN, '$&pm'), now)
    : components;
}

/** Splits a trailing date phrase from `text`. Returns null if `text` is an ordinary title. */
export function parseQuickAddDate(text: string, now: Date): QuickAddDate | null {
  const match = findDatePhrase(text);
  // Metro evaluates a module on first use, so chrono-node loads only after this point.
  if (!match) return null;
  const { title, phrase, isTimeOnly } = match;
  // A time alone means its next occurrence, which is wrong if the title names another date.
  if (isTimeOnly && parse(title, now).length > 0) return null;

  const components = resolvePhrase(normalizePhrase(phrase), now);
  if (!components) return null;
  const dueDate = toCalendarDate(components.date());
  if (dueDate < toCalendarDate(now)) return null;
  const dueTime = components.isCertain('hour') ? toTimeOfDay(components.date()) : null;
  return { title, phrase, dueAt: buildDueAt(dueDate, dueTime) };
}

import { parse, type ParsedResult } from 'chrono-node/en';
import { toCalendarDate, toTimeOfDay } from './calendarDate';
import { buildDueAt } from './dueAt';
import { findDatePhrase } from './quickAddDatePhrase';

/** A time such as "at 5" or "5:30", which in a task means the afternoon. */
const AFTERNOON_TIME_PATTERN = /(?:at\s+[1-6]|\s[1-6]:\d{2})$/i;

export interface QuickAddDate {
  /** The text without its date phrase. */
  title: string;
  phrase: string;
  dueAt: string;
}

function resolvePhrase(phrase: string, now: Date): ParsedResult['start'] | null {
  const explicitPhrase = AFTERNOON_TIME_PATTERN.test(phrase) ? `${phrase}pm` : phrase;
  const [result] = parse(explicitPhrase, now, { forwardDate: true });
  if (!result) return null;
  // Any other unparsed text is an invalid part, as in "tomorrow 25:00".
  const unparsedText = explicitPhrase.replace(result.text, '').trim().toLowerCase();
  return unparsedText === '' || unparsedText === 'at' ? result.start : null;
}

/** Splits a trailing date phrase from `text`. Returns null if `text` is an ordinary title. */
export function parseQuickAddDate(text: string, now: Date): QuickAddDate | null {
  const match = findDatePhrase(text);
  // Metro evaluates a module on first use, so chrono-node loads only after this point.
  if (!match) return null;
  const { title, phrase, isTimeOnly } = match;
  // A time alone means its next occurrence, which is wrong if the title names another date.
  if (isTimeOnly && parse(title, now).length > 0) return null;

  const components = resolvePhrase(phrase, now);
  if (!components) return null;
  const dueDate = toCalendarDate(components.date());
  if (dueDate < toCalendarDate(now)) return null;
  const dueTime = components.isCertain('hour') ? toTimeOfDay(components.date()) : null;
  return { title, phrase, dueAt: buildDueAt(dueDate, dueTime) };
}

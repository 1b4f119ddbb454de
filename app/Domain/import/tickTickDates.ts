import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, type CalendarDate } from '../calendarDate';
import type { TaskRepeat } from '../list';
import { ImportError } from './importError';
import { readBoolean, type TickTickColumn, type TickTickRow } from './tickTickRows';
import { parseYearFirstDate } from './yearFirstDate';

// The offset is required: without it, the time could be UTC or local.
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}[T ][\d:.]+(?:Z|[+-]\d{2}:?\d{2})$/;
const MIDNIGHT_PATTERN = /^(\d{4}-\d{2}-\d{2})[T ]00:00/;

const REPEATS_BY_RULE: [RegExp, TaskRepeat][] = [
  [/^FREQ=DAILY$/, 'daily'],
  [/^BYDAY=MO,TU,WE,TH,FR;FREQ=(DAILY|WEEKLY)$/, 'weekdays'],
  [/^(BYDAY=[A-Z]{2};)?FREQ=WEEKLY$/, 'weekly'],
  [/^(BYMONTHDAY=\d+;)?FREQ=MONTHLY$/, 'monthly'],
  [/^(BYMONTH=\d+;BYMONTHDAY=\d+;)?FREQ=YEARLY$/, 'yearly'],
];

// Creating a formatter is slow, and a backup uses few time zones.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter({ getCell, lineNumber }: TickTickRow): Intl.DateTimeFormat {
  const timeZone = getCell('Timezone');
  try {
    const formatter =
      formattersByTimeZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
      });
    formattersByTimeZone.set(timeZone, formatter);
    return formatter;
  } catch {
    throw new ImportError('invalidTimeZone', { lineNumber, value: timeZone });
  }
}

function readInstant({ getCell, lineNumber }: TickTickRow, column: TickTickColumn): Date {
  const value = getCell(column);
  const instant = parseISO(value);
  if (!INSTANT_PATTERN.test(value) || !isValid(instant)) {
    throw new ImportError('invalidInstant', { lineNumber, value });
  }
  return instant;
}

/** TickTick writes an all-day date as the UTC instant of midnight in the task's own time zone. */
function readAllDayDate(row: TickTickRow, column: TickTickColumn): CalendarDate {
  const plainDate = parseYearFirstDate(row.getCell(column));
  if (plainDate) return plainDate;
  const instant = readInstant(row, column);
  const writtenDate = MIDNIGHT_PATTERN.exec(row.getCell(column))?.[1];
  if (writtenDate) return writtenDate;
  const [month, day, year] = getFormatter(row).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** The `Due Date` of a range of days is exclusive: it is the midnight after the last day. */
function readLastDate(row: TickTickRow): CalendarDate {
  const dueDate = readAllDayDate(row, 'Due Date');
  const isRange = row.getCell('Start Date') !== '' && readAllDayDate(row, 'Start Date') < dueDate;
  return isRange ? addCalendarDays(dueDate, -1) : dueDate;
}

export function readDueAt(row: TickTickRow): string | null {
  const value = row.getCell('Due Date');
  if (value === '') return null;
  const plainDate = parseYearFirstDate(value);
  if (plainDate) return plainDate;
  if (readBoolean(row, 'Is All Day')) return readLastDate(row);
  return readInstant(row, 'Due Date').toISOString();
}

export function readDoneAt(row: TickTickRow): string | null {
  if (row.getCell('Completed Time') === '') return null;
  return readInstant(row, 'Completed Time').toISOString();
}

/** Returns the repeat that equals the row's RFC 5545 rule, if Sheaf has one. */
export function readRepeat(row: TickTickRow): TaskRepeat | undefined {
  const rule = row
    .getCell('Repeat')
    .replace(/^RRULE:/, '')
    .split(';')
    .filter((part) => part !== 'INTERVAL=1' && !part.startsWith('WKST='))
    .sort()
    .join(';');
  return REPEATS_BY_RULE.find(([pattern]) => pattern.test(rule))?.[1];
}

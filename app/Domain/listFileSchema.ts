import * as v from 'valibot';
import { isCalendarDate } from './calendarDate';
import { isJsonObject } from './jsonEquality';
import { parseFields } from './jsonFile';
import { isNotesTooLong } from './limits';
import { LIST_FORMAT_VERSION, type ListFile, TASK_REPEATS, TIMER_MODES } from './list';
import { findTitleProblem, MAX_TITLE_LENGTH } from './title';

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)?$/;
const LAST_DAY_OF_EVERY_MONTH = '28';

function isDate(value: unknown): boolean {
  return typeof value === 'string' && isCalendarDate(value);
}

function isInstant(value: unknown): boolean {
  if (typeof value !== 'string' || !INSTANT_PATTERN.test(value)) return false;
  if (Number.isNaN(Date.parse(value))) return false;
  // Date.parse accepts February 30 as a day in March.
  return value.slice(8, 10) <= LAST_DAY_OF_EVERY_MONTH || isCalendarDate(value.slice(0, 10));
}

/** Rewrites a space before the time, and an offset such as `+0100`, to the form of `Date.parse`. */
function normalizeInstant(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function isTitle(value: unknown): boolean {
  if (typeof value !== 'string' || value === '') return false;
  return findTitleProblem(value, MAX_TITLE_LENGTH)?.kind !== 'tooLong';
}

function isNotesHtml(value: unknown): boolean {
  return typeof value === 'string' && !isNotesTooLong(value);
}

// One v.custom call costs a fraction of the equivalent v.pipe on an interpreter.
const IdSchema = v.custom<string>((value) => typeof value === 'string' && value !== '');
const IntegerSchema = v.custom<number>(Number.isSafeInteger);
const FlagSchema = v.optional(v.boolean(), false);
const HandTypedInstantSchema = v.pipe(
  v.string(),
  v.transform(normalizeInstant),
  v.check<string>(isInstant),
);
export const InstantSchema = v.union([v.custom<string>(isInstant), HandTypedInstantSchema]);

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime());

const TimeEntriesSchema = v.optional(
  v.array(
    v.object({
      startedAt: InstantSchema,
      seconds: v.custom<number>((value) => Number.isSafeInteger(value) && Number(value) >= 0),
      mode: v.picklist(TIMER_MODES),
    }),
  ),
  () => [],
);

const SubtaskSchema = v.object({
  id: IdSchema,
  title: v.optional(v.string(), ''),
  done: FlagSchema,
  order: v.optional(IntegerSchema, 0),
  timeEntries: TimeEntriesSchema,
});

const TaskSchema = v.object({
  id: IdSchema,
  title: v.custom<string>(isTitle),
  done: FlagSchema,
  doneAt: v.nullish(InstantSchema, null),
  notesHtml: v.optional(v.custom<string>(isNotesHtml), ''),
  subtasks: v.optional(v.array(SubtaskSchema), () => []),
  dueAt: v.nullish(
    v.union([
      v.custom<string>((value) => isInstant(value) || isDate(value)),
      HandTypedInstantSchema,
    ]),
    null,
  ),
  reminderMinutesBefore: v.nullish(IntegerSchema, null),
  urgent: FlagSchema,
  important: FlagSchema,
  order: v.optional(IntegerSchema, 0),
  timeEntries: TimeEntriesSchema,
  repeat: v.optional(v.picklist(TASK_REPEATS)),
  recurrenceStartDate: v.optional(v.custom<string>(isDate)),
  recurrenceTime: v.optional(TimeOfDaySchema),
});

const ListFileSchema: v.GenericSchema<unknown, ListFile> = v.object({
  formatVersion: v.literal(LIST_FORMAT_VERSION),
  id: IdSchema,
  name: v.optional(v.string(), ''),
  locked: FlagSchema,
  theme: v.optional(v.string(), ''),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
  tasks: v.optional(v.array(TaskSchema), () => []),
});

// v.looseObject is slower on an interpreter, and drops the keys `constructor` and `prototype`.
function copyUnknownKeys(input: unknown, output: unknown): void {
  if (Array.isArray(input) && Array.isArray(output)) {
    for (let index = 0; index < input.length; index += 1)
      copyUnknownKeys(input[index], output[index]);
  } else if (isJsonObject(input) && isJsonObject(output)) {
    for (const key in input) {
      if (input[key] === output[key] || key === '__proto__') continue;
      if (Object.hasOwn(output, key)) copyUnknownKeys(input[key], output[key]);
      else output[key] = input[key];
    }
  }
}

/** Returns `value` with its defaults and its unknown keys, or throws a `ListFileError`. */
export function parseListFields(value: unknown): ListFile {
  const list = parseFields(ListFileSchema, value);
  copyUnknownKeys(value, list);
  return list;
}

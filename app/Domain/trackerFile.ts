import * as v from 'valibot';
import { type Countdown, COUNTDOWN_REPEATS, uniteCompletions } from './countdown';
import { type Habit, MAX_TARGET_PER_DAY, MIN_TARGET_PER_DAY, uniteCheckins } from './habit';
import { isCalendarDate } from './calendarDate';
import { parseFields, parseVersionedJson } from './jsonFile';
import { type FieldPath, ListFileError } from './listFileError';
import { InstantSchema, TimeOfDaySchema } from './listFileSchema';

const TRACKER_FORMAT_VERSION = 1;

export interface TrackerFile<Item> {
  items: Item[];
  /** Top-level keys that this version does not define. They survive a save. */
  unknownFields?: object;
}

export interface TrackerFormat<Item> {
  fileName: string;
  /** Throws a `ListFileError` that names the cause. */
  parseFile: (text: string) => TrackerFile<Item>;
  serializeFile: (file: TrackerFile<Item>) => string;
  /** Adds the history of `restoredItem` to `item`. Returns `item` itself if nothing is added. */
  uniteHistory: (item: Item, restoredItem: Item) => Item;
}

const TextSchema = v.pipe(v.string(), v.nonEmpty());
const DateSchema = v.pipe(v.string(), v.check(isCalendarDate));
const ReminderTimeSchema = v.nullish(TimeOfDaySchema, null);
const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const CountdownSchema: v.GenericSchema<unknown, Countdown> = v.looseObject({
  id: TextSchema,
  title: TextSchema,
  targetDate: DateSchema,
  repeat: v.optional(v.picklist(COUNTDOWN_REPEATS), 'none'),
  reminderTime: ReminderTimeSchema,
  archived: v.optional(v.boolean(), false),
  completions: v.optional(
    v.array(v.looseObject({ occurrenceDate: DateSchema, completedAt: InstantSchema })),
    () => [],
  ),
  recurrenceStartDate: v.optional(DateSchema),
  color: v.optional(v.string()),
});

const HabitSchema: v.GenericSchema<unknown, Habit> = v.looseObject({
  id: TextSchema,
  name: TextSchema,
  targetPerDay: v.pipe(CountSchema, v.minValue(MIN_TARGET_PER_DAY), v.maxValue(MAX_TARGET_PER_DAY)),
  reminderTime: ReminderTimeSchema,
  checkins: v.optional(v.array(v.looseObject({ date: DateSchema, count: CountSchema })), () => []),
  createdAt: InstantSchema,
  color: v.optional(v.string()),
});

const CountdownFileSchema = v.looseObject({ countdowns: v.array(CountdownSchema) });
const HabitFileSchema = v.looseObject({ habits: v.array(HabitSchema) });

function assertUniqueKey<Item>(
  items: Item[],
  key: keyof Item & string,
  arrayPath: FieldPath,
): void {
  const values = new Set<unknown>();
  items.forEach((item, index) => {
    if (values.has(item[key])) {
      throw new ListFileError({ kind: 'duplicateId', fieldPath: [...arrayPath, index, key] });
    }
    values.add(item[key]);
  });
}

/** Indented like a list file, because the user receives this text in an export. */
function serializeFields(fields: object): string {
  return `${JSON.stringify({ formatVersion: TRACKER_FORMAT_VERSION, ...fields }, null, 2)}\n`;
}

export const COUNTDOWN_FORMAT: TrackerFormat<Countdown> = {
  fileName: 'countdowns.json',
  parseFile: (text) => {
    const { countdowns, ...unknownFields } = parseFields(
      CountdownFileSchema,
      parseVersionedJson(text),
    );
    assertUniqueKey(countdowns, 'id', ['countdowns']);
    return { items: countdowns, unknownFields };
  },
  serializeFile: ({ items, unknownFields }) =>
    serializeFields({ countdowns: items, ...unknownFields }),
  uniteHistory: uniteCompletions,
};

export const HABIT_FORMAT: TrackerFormat<Habit> = {
  fileName: 'habits.json',
  parseFile: (text) => {
    const { habits, ...unknownFields } = parseFields(HabitFileSchema, parseVersionedJson(text));
    assertUniqueKey(habits, 'id', ['habits']);
    habits.forEach(({ checkins }, index) =>
      assertUniqueKey(checkins, 'date', ['habits', index, 'checkins']),
    );
    return { items: habits, unknownFields };
  },
  serializeFile: ({ items, unknownFields }) => serializeFields({ habits: items, ...unknownFields }),
  uniteHistory: uniteCheckins,
};

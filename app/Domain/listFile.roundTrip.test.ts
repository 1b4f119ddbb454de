import fc from 'fast-check';
import { TASK_REPEATS, TIMER_MODES } from './list';
import { parseListFile, serializeListFile } from './listFile';

const text = fc.string({ unit: 'binary' });
const instant = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = instant.map((value) => value.slice(0, 10));
const unknownFields = fc.dictionary(
  fc.oneof(
    text.map((key) => `x-${key}`),
    fc.constantFrom('constructor', 'prototype', 'toString'),
  ),
  fc.json({ maxDepth: 2 }).map((json) => JSON.parse(json)),
  { maxKeys: 2 },
);

function addUnknownFields<Item extends object>(itemArbitrary: fc.Arbitrary<Item>) {
  return fc
    .tuple(itemArbitrary, unknownFields)
    .map(([item, fields]): Item => ({ ...fields, ...item }));
}

const timeEntries = fc.array(
  addUnknownFields(
    fc.record({ startedAt: instant, seconds: fc.nat(), mode: fc.constantFrom(...TIMER_MODES) }),
  ),
  { maxLength: 2 },
);
const subtaskFields = {
  id: fc.uuid(),
  title: text,
  done: fc.boolean(),
  order: fc.integer(),
  timeEntries,
};
const uniqueIds = { selector: ({ id }: { id: string }) => id, maxLength: 3 };

const task = fc.record({
  ...subtaskFields,
  title: fc.string({ unit: 'binary', minLength: 1 }),
  doneAt: fc.option(instant),
  notesHtml: text,
  subtasks: fc.uniqueArray(addUnknownFields(fc.record(subtaskFields)), uniqueIds),
  dueAt: fc.option(fc.oneof(instant, calendarDate)),
  reminderMinutesBefore: fc.option(fc.nat()),
  urgent: fc.boolean(),
  important: fc.boolean(),
  repeat: fc.constantFrom(undefined, ...TASK_REPEATS),
  recurrenceStartDate: fc.option(calendarDate, { nil: undefined }),
});

const listArbitrary = addUnknownFields(
  fc.record({
    formatVersion: fc.constant(1 as const),
    id: fc.uuid(),
    name: text,
    locked: fc.boolean(),
    theme: text,
    createdAt: instant,
    updatedAt: instant,
    tasks: fc.uniqueArray(addUnknownFields(task), uniqueIds),
  }),
);

it('reads back any list that it wrote, with the unknown keys at every level', () => {
  const property = fc.property(listArbitrary, (list) => {
    expect(parseListFile(serializeListFile(list))).toEqual(JSON.parse(JSON.stringify(list)));
  });

  fc.assert(property, { seed: 20270109 });
});

it('writes the same text again after reading it', () => {
  const property = fc.property(listArbitrary, (list) => {
    const fileText = serializeListFile(list);

    expect(serializeListFile(parseListFile(fileText))).toBe(fileText);
  });

  fc.assert(property, { seed: 20270109 });
});

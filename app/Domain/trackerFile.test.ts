import { readFileSync } from 'node:fs';
import { createCountdown, createHabit } from '../../tests/support/trackerFixtures';
import { COUNTDOWN_FORMAT, HABIT_FORMAT } from './trackerFile';

function readFixture(name: string) {
  return readFileSync(`${__dirname}/../../tests/fixtures/version1/appStorage/${name}.json`, 'utf8');
}

function buildText(fields: object) {
  return JSON.stringify({ formatVersion: 1, ...fields });
}

describe.each([
  ['countdowns', COUNTDOWN_FORMAT],
  ['habits', HABIT_FORMAT],
])('the %s file', (name, { parseFile, serializeFile }) => {
  const text = readFixture(name);

  it('writes its version 1 fixture back byte for byte', () => {
    expect(serializeFile(parseFile(text))).toBe(text);
  });

  it('opens like the original with a byte order mark, CRLF and tabs', () => {
    const resavedText = `\uFEFF${text.replaceAll('\n', '\r\n').replaceAll('  ', '\t')}`;

    expect(parseFile(resavedText)).toEqual(parseFile(text));
  });

  it('keeps unknown keys at every level', () => {
    const extendedText = text.replaceAll('{', '{ "extension": [1],');

    expect(JSON.parse(serializeFile(parseFile(extendedText)))).toEqual(JSON.parse(extendedText));
  });

  it.each([
    ['an empty file', '', 'the text is empty'],
    ['a file cut off halfway', text.slice(0, 200), 'malformed or truncated'],
    ['another version', buildText({ formatVersion: 7 }), 'expected 1, received 7'],
    ['a file of another kind', buildText({ tasks: [] }), `Missing field: ${name}`],
    ['a repeated id', text.replace(/02"/, '01"'), `Duplicate id: ${name}.1.id`],
  ])('rejects %s with its cause', (_title, invalidText, expectedMessage) => {
    expect(() => parseFile(invalidText)).toThrow(expectedMessage);
  });
});

describe('a countdown', () => {
  it('takes the default of each missing optional field', () => {
    const fields = { id: 'trip', title: 'Lisbon', targetDate: '2027-02-26' };

    expect(COUNTDOWN_FORMAT.parseFile(buildText({ countdowns: [fields] })).items).toEqual([
      { ...fields, repeat: 'none', reminderTime: null, archived: false, completions: [] },
    ]);
  });

  it.each([
    ['targetDate', '2027-02-30'],
    ['targetDate', '01/02/2027'],
    ['repeat', 'daily'],
    ['reminderTime', '24:00'],
  ])('is rejected when %s is %j', (field, value) => {
    const text = buildText({ countdowns: [createCountdown({ [field]: value })] });

    expect(() => COUNTDOWN_FORMAT.parseFile(text)).toThrow(`Invalid value: countdowns.0.${field}`);
  });
});

describe('a habit', () => {
  const checkin = { date: '2027-01-09', count: 1 };

  it.each([
    ['targetPerDay', 0],
    ['targetPerDay', 21],
    ['targetPerDay', 1.5],
    ['name', ''],
    ['checkins', [{ ...checkin, count: -1 }]],
    ['checkins', [checkin, checkin]],
  ])('is rejected when %s is %j', (field, value) => {
    const text = buildText({ habits: [createHabit({ [field]: value })] });

    expect(() => HABIT_FORMAT.parseFile(text)).toThrow(`habits.0.${field}`);
  });
});

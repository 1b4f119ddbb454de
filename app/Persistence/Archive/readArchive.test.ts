import { BYTES_PER_MEGABYTE } from '@Domain/limits';
import { serializeListFile } from '@Domain/listFile';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { createList } from '../../../tests/support/listFixtures';
import { createArchiveWriter } from './archiveWriter';
import { readArchive } from './readArchive';

const LIST_BYTES = strToU8(serializeListFile(createList()));
const CENTRAL_HEADER = { signature: 'PK\x01\x02', sizeOffset: 24 };

function buildArchive(listPaths = ['Café/Kitchen.sheaf']) {
  const writer = createArchiveWriter();
  listPaths.forEach((path) => writer.addListFile({ path, bytes: LIST_BYTES }));
  writer.addDirectory('Empty');
  writer.addTrackerFile('habits', strToU8('{}'));
  return writer.finishArchive();
}

function zipAgain(zipBytes: Uint8Array, renameEntry: (name: string) => string, extraNames = []) {
  const entries = Object.entries(unzipSync(zipBytes)).map(([name, bytes]) => [
    renameEntry(name),
    bytes,
  ]);
  const extraEntries = extraNames.map((name) => [name, strToU8('other')]);
  return zipSync(Object.fromEntries([...entries, ...extraEntries]));
}

/** Stores each accented letter as `encodedBytes`, without the flag that declares UTF-8. */
function zipWithEncoding(zipBytes: Uint8Array, encodedBytes: Record<string, string>) {
  const letters = Object.keys(encodedBytes);
  const getPlaceholder = (letter: string) =>
    `Caf${String(letters.indexOf(letter)).repeat(encodedBytes[letter].length)}`;
  const asciiZip = zipAgain(zipBytes, (name) =>
    name.replace(/Caf(.)/, (_, letter) => getPlaceholder(letter)),
  );
  const zipText = letters.reduce(
    (text, letter) => text.replaceAll(getPlaceholder(letter), `Caf${encodedBytes[letter]}`),
    Buffer.from(asciiZip).toString('latin1'),
  );
  return new Uint8Array(Buffer.from(zipText, 'latin1'));
}

function declareFirstEntrySize(zipBytes: Uint8Array, megabyteCount: number) {
  const zip = Buffer.from(zipBytes);
  const sizeIndex = zip.indexOf(CENTRAL_HEADER.signature) + CENTRAL_HEADER.sizeOffset;
  zip.writeUInt32LE(megabyteCount * BYTES_PER_MEGABYTE, sizeIndex);
  return zip;
}

/** The first entry is incompressible, so that a large declared size is plausible for it. */
function buildArchiveDeclaring(megabyteCount: number) {
  const writer = createArchiveWriter();
  const bytes = createHash('shake256', { outputLength: 300_000 }).digest();
  writer.addListFile({ path: 'Large.sheaf', bytes });
  return declareFirstEntrySize(writer.finishArchive(), megabyteCount);
}

it('reads the directories, lists and tracker files that were written', () => {
  expect(readArchive(buildArchive())).toMatchObject({
    directoryPaths: ['Café', 'Empty'],
    lists: [{ path: 'Café/Kitchen.sheaf', bytes: LIST_BYTES, list: { name: 'Kitchen' } }],
    trackerFiles: [{ collection: 'habits', bytes: strToU8('{}') }],
  });
});

it.each([
  ['inside a directory', (zip) => zipAgain(zip, (name) => `Sheaf export/${name}`)],
  ['with backslashes', (zip) => zipAgain(zip, (name) => name.replaceAll('/', '\\'))],
  ['with a ./ prefix', (zip) => zipAgain(zip, (name) => `./${name}`)],
  ['with decomposed accents', (zip) => zipAgain(zip, (name) => name.normalize('NFD'))],
  ['with undeclared UTF-8 names', (zip) => zipWithEncoding(zip, { é: '\xC3\xA9' })],
  ['with code page 437 names', (zip) => zipWithEncoding(zip, { é: '\x82' })],
  [
    'with macOS metadata',
    (zip) =>
      zipAgain(zip, String, [
        '__MACOSX/._sheaf-export.json',
        'lists/._Kitchen.sheaf',
        'lists/.DS_Store',
      ]),
  ],
  ['with Windows metadata', (zip) => zipAgain(zip, String, ['lists/desktop.ini', 'Thumbs.db'])],
])('reads the same content from an export zipped again %s', (_, transformZip) => {
  const zipBytes = buildArchive();

  expect(readArchive(transformZip(zipBytes))).toEqual(readArchive(zipBytes));
});

it('rejects a legacy name that matches more than one exported name', () => {
  const zipBytes = buildArchive(['Café.sheaf', 'Cafè.sheaf']);

  expect(() => readArchive(zipWithEncoding(zipBytes, { é: '\x82', è: '\x8A' }))).toThrow(
    'code=undecodablePath',
  );
});

it.each(['lists/../Outside.sheaf', 'lists\\..\\Outside.sheaf', '../Outside.sheaf'])(
  'rejects the entry name %s',
  (name) => {
    expect(() => readArchive(zipAgain(buildArchive(), String, [name]))).toThrow('code=unsafePath');
  },
);

it('ignores an entry with an absolute path', () => {
  const { lists } = readArchive(zipAgain(buildArchive([]), String, ['/lists/Outside.sheaf']));

  expect(lists).toEqual([]);
});

it.each([
  ['an empty file', new Uint8Array(), 'invalidZip'],
  ['a list file', LIST_BYTES, 'invalidZip'],
  ['a truncated export', buildArchive().slice(0, 300), 'invalidZip'],
  [
    'a later format',
    zipSync({ 'sheaf-export.json': strToU8('{"formatVersion": 2}') }),
    'invalidManifest',
  ],
  ['a zip of other files', zipSync({ 'photo.jpg': LIST_BYTES }), 'missingManifest'],
  [
    'two exports in one zip',
    zipAgain(buildArchive(), String, ['Old/sheaf-export.json']),
    'multipleManifests',
  ],
])('rejects %s', (_, bytes, expectedCode) => {
  expect(() => readArchive(bytes)).toThrow(`code=${expectedCode}`);
});

it('rejects an export that declares more than 256 MB', () => {
  expect(() => readArchive(buildArchiveDeclaring(257))).toThrow('limit=archiveBytes');
});

it('does not unpack a list that declares more than 32 MB', () => {
  expect(readArchive(buildArchiveDeclaring(33))).toMatchObject({
    lists: [],
    oversizedPaths: ['Large.sheaf'],
  });
});

it('accepts 16 directory levels', () => {
  expect(readArchive(buildArchive([`${'a/'.repeat(16)}Deep.sheaf`])).lists).toHaveLength(1);
});

it('rejects 17 directory levels', () => {
  expect(() => readArchive(buildArchive([`${'a/'.repeat(17)}Deep.sheaf`]))).toThrow(
    'limit=directoryDepth',
  );
});

it('refuses to write an export of more than 256 MB', () => {
  const bytes = new Uint8Array(257 * BYTES_PER_MEGABYTE);

  expect(() => createArchiveWriter().addListFile({ path: 'Large.sheaf', bytes })).toThrow(
    'limit=archiveBytes',
  );
});

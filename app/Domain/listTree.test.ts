import { getListFileStem } from './fileName';
import type { ListEntry } from './listEntry';
import { buildTreeRows, isSameTree } from './listTree';

function createEntries(paths: string[]) {
  return paths.map(
    (path) => ({ key: path, path, name: getListFileStem(path), originalKey: null }) as ListEntry,
  );
}

function describeTree(directoryPaths: string[], listPaths: string[], collapsedPaths = []) {
  return buildTreeRows(directoryPaths, createEntries(listPaths), collapsedPaths).map(
    (row) =>
      `${row.depth} ${row.kind} ${row.kind === 'list' ? getListFileStem(row.listKey) : row.path}`,
  );
}

it('puts directories before lists, and their contents one level deeper', () => {
  expect(describeTree(['Work'], ['Books.sheaf', 'Work/Launch.sheaf'])).toEqual([
    '0 directory Work',
    '1 list Launch',
    '0 list Books',
  ]);
});

it('sorts names ignoring case and accents, with numbers by value', () => {
  expect(describeTree([], ['Week 10.sheaf', 'week 9.sheaf', 'Été.sheaf'])).toEqual([
    '0 list Été',
    '0 list week 9',
    '0 list Week 10',
  ]);
});

it('hides the descendants of a collapsed directory', () => {
  expect(describeTree(['Work', 'Work/2027'], ['Work/2027/Q1.sheaf'], ['Work'])).toEqual([
    '0 directory Work',
  ]);
});

it('adds a placeholder only to a directory with no contents at all', () => {
  expect(describeTree(['Work', 'Work/2027'], [])).toEqual([
    '0 directory Work',
    '1 directory Work/2027',
    '2 emptyDirectory Work/2027',
  ]);
});

it('shows a list whose directory is missing from directoryPaths', () => {
  expect(describeTree([], ['Work/Launch.sheaf'])).toEqual(['0 directory Work', '1 list Launch']);
});

it('counts the lists of a directory at every depth', () => {
  const entries = createEntries(['Work/Launch.sheaf', 'Work/2027/Q1.sheaf', 'Books.sheaf']);

  expect(buildTreeRows([], entries, ['Work'])[0]).toMatchObject({ path: 'Work', listCount: 2 });
});

it('puts a further copy after its original when their names are equal', () => {
  const [original] = createEntries(['Home.sheaf']);
  const copy = { ...original, key: 'copy', path: 'Home (2).sheaf', originalKey: original.key };

  expect(buildTreeRows([], [copy, original], [])).toMatchObject([
    { listKey: 'Home.sheaf' },
    { listKey: 'copy' },
  ]);
});

it.each([
  [{ isLocked: true }, true],
  [{ name: 'House' }, false],
  [{ path: 'Work/Home.sheaf' }, false],
])('compares trees after the change %j as %s', (changes, expectedResult) => {
  const [entry] = createEntries(['Home.sheaf']);

  expect(isSameTree([entry], [{ ...entry, ...changes }])).toBe(expectedResult);
});

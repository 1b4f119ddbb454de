import { findUniqueName, foldName, getDisplayName, toSafeName } from './fileName';

describe('toSafeName', () => {
  it.each([
    ['Café 🌱', 'Café 🌱'],
    ['a/b\\c:d*e?"<>|', 'a_b_c_d_e_____'],
    ['two\nlines', 'two_lines'],
    ['\ud83c', '_'],
    ['.hidden', 'hidden'],
    ['Wait... ', 'Wait'],
    ['..', 'Untitled'],
    ['CON', 'CON_'],
    ['Concert', 'Concert'],
    ['Cafe\u0301', 'Caf\u00e9'],
  ])('converts %j to %j', (name, expectedName) => {
    expect(toSafeName(name)).toBe(expectedName);
  });

  it('truncates to 150 bytes between characters', () => {
    expect(toSafeName('🌱'.repeat(100))).toBe('🌱'.repeat(37));
  });
});

describe('findUniqueName', () => {
  it.each([
    [[], 'Caf\u00e9.sheaf'],
    [['CAF\u00c9.SHEAF'], 'Caf\u00e9 (2).sheaf'],
    [['Cafe\u0301.sheaf', 'Caf\u00e9 (2).sheaf'], 'Caf\u00e9 (3).sheaf'],
  ])('beside %j returns %j', (names, expectedName) => {
    expect(findUniqueName('Caf\u00e9', '.sheaf', new Set(names.map(foldName)))).toBe(expectedName);
  });
});

describe('getDisplayName', () => {
  it.each([
    ['Home/a_b.sheaf', 'a/b', 'a/b'],
    ['a_b (2).sheaf', 'a/b', 'a/b'],
    ['Cafe\u0301_.sheaf', 'Caf\u00e9?', 'Caf\u00e9?'],
    ['Cooking.sheaf', 'Kitchen', 'Cooking'],
    ['kitchen.sheaf', 'Kitchen', 'kitchen'],
    ['Untitled.sheaf', '', 'Untitled'],
  ])('shows the file %j of a list named %j as %j', (path, listName, expectedName) => {
    expect(getDisplayName(path, listName)).toBe(expectedName);
  });
});

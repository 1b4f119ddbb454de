import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createArchiveHarness } from '../../tests/support/createArchiveHarness';

const FIXTURE_DIRECTORY = join(__dirname, '../../tests/fixtures/version1');

jest.useFakeTimers();

function readFixtureText(path: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8');
}

async function restoreFixture() {
  const app = await createArchiveHarness();
  await app.restoreZip(new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, 'export.zip'))));
  return app;
}

describe('a version 1 export', () => {
  it('restores its directories', async () => {
    const app = await restoreFixture();

    expect(app.library.getState().directoryPaths).toEqual(['Café', 'Empty']);
  });

  it.each([
    ['Required.sheaf', 'Required.sheaf'],
    ['Café/Extended.sheaf', 'Extended.sheaf'],
  ])('restores all of %s', async (path, fixturePath) => {
    const app = await restoreFixture();

    expect(app.files.getFileText(path)).toBe(readFixtureText(fixturePath));
  });

  it.each(['countdowns.json', 'habits.json'])('restores all of %s', async (fileName) => {
    const { storage } = await restoreFixture();

    expect(storage.privateFiles.getFileText(fileName)).toBe(
      readFixtureText(`appStorage/${fileName}`),
    );
  });
});

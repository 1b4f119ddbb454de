import type { FileStore } from '@Services/Storage/fileStore';

/** The behavior that every `FileStore`, fake or real, must have. */
export function describeFileStoreContract(
  title: string,
  createStore: () => Promise<FileStore> | FileStore,
) {
  describe(`FileStore contract: ${title}`, () => {
    let store: FileStore;

    async function listNames(path = '') {
      return (await store.listDirectory(path)).map(({ name }) => name).sort();
    }

    beforeEach(async () => {
      store = await createStore();
      await store.writeText('Home.sheaf', 'home');
      await store.createDirectory('Work');
      await store.writeText('Work/Plan.sheaf', 'plan');
    });

    it('lists the direct children of a directory', async () => {
      expect(await listNames()).toEqual(['Home.sheaf', 'Work']);
    });

    it('describes a file with its size in bytes and its time in milliseconds', async () => {
      await store.writeText('Work/Plan.sheaf', 'café');

      expect(await store.listDirectory('Work')).toEqual([
        {
          name: 'Plan.sheaf',
          kind: 'file',
          size: 5,
          modifiedAt: expect.closeTo(Date.now(), -5),
          isDownloaded: true,
        },
      ]);
    });

    it.each([
      ['', 'directory'],
      ['Work', 'directory'],
      ['Work/Plan.sheaf', 'file'],
    ])('reports "%s" as a %s', async (path, kind) => {
      expect(await store.getEntry(path)).toMatchObject({ kind });
    });

    it.each(['Missing.sheaf', 'Missing/Plan.sheaf'])('has no entry for %s', async (path) => {
      expect(await store.getEntry(path)).toBeNull();
    });

    it.each(['', 'a', 'Küche 🎨\r\n'])('replaces the whole content with %j', async (text) => {
      await store.writeText('Home.sheaf', text);

      expect(await store.readText('Home.sheaf')).toBe(text);
    });

    it('keeps bytes that are not valid UTF-8', async () => {
      await store.writeBytes('Home.sheaf', new Uint8Array([0, 255, 128, 10]));

      expect([...(await store.readBytes('Home.sheaf'))]).toEqual([0, 255, 128, 10]);
    });

    it.each(['a [b] | c.sheaf', '100% #1.sheaf', '%41.sheaf', '買い物.sheaf'])(
      'keeps one file named %s after two writes',
      async (name) => {
        await store.createDirectory('New');
        await store.writeText(`New/${name}`, 'first');
        await store.writeText(`New/${name}`, 'second');

        expect(await listNames('New')).toEqual([name]);
      },
    );

    it('creates missing ancestors of a directory', async () => {
      await store.createDirectory('A/B/C');

      expect(await listNames('A/B')).toEqual(['C']);
    });

    it('keeps the content of a directory that is created again', async () => {
      await store.createDirectory('Work');

      expect(await listNames('Work')).toEqual(['Plan.sheaf']);
    });

    it.each(['House.sheaf', 'Work/Home.sheaf', 'Work/House.sheaf', 'home.sheaf'])(
      'moves Home.sheaf to %s',
      async (targetPath) => {
        await store.moveEntry('Home.sheaf', targetPath);

        expect(await store.readText(targetPath)).toBe('home');
        expect(await listNames()).not.toContain('Home.sheaf');
      },
    );

    it.each(['Office', 'work', 'Archive/Work'])(
      'moves a directory with its files to %s',
      async (targetPath) => {
        await store.createDirectory('Archive');
        await store.moveEntry('Work', targetPath);

        expect(await store.readText(`${targetPath}/Plan.sheaf`)).toBe('plan');
        expect(await listNames()).not.toContain('Work');
      },
    );

    it('has no entry under the old path of a moved directory', async () => {
      await store.readText('Work/Plan.sheaf');
      await store.moveEntry('Work', 'Office');

      expect(await store.getEntry('Work/Plan.sheaf')).toBeNull();
    });

    it('never replaces the target of a move', async () => {
      const move = store.moveEntry('Home.sheaf', 'Work/Plan.sheaf');

      await expect(move).rejects.toMatchObject({ code: 'alreadyExists' });
      expect(await store.readText('Work/Plan.sheaf')).toBe('plan');
    });

    it('deletes a file, and accepts deleting it again', async () => {
      await store.deleteFile('Home.sheaf');
      await store.deleteFile('Home.sheaf');

      expect(await listNames()).toEqual(['Work']);
    });

    it('does not delete a directory as a file', async () => {
      await store.deleteFile('Work');

      expect(await listNames('Work')).toEqual(['Plan.sheaf']);
    });

    it('deletes an empty directory', async () => {
      await store.deleteFile('Work/Plan.sheaf');
      await store.deleteEmptyDirectory('Work');

      expect(await listNames()).toEqual(['Home.sheaf']);
    });

    it.each([
      ['listing a missing directory', 'notFound', () => store.listDirectory('Missing')],
      ['reading a missing file', 'notFound', () => store.readText('Missing.sheaf')],
      [
        'writing into a missing directory',
        'notFound',
        () => store.writeText('Missing/A.sheaf', ''),
      ],
      ['moving a missing file', 'notFound', () => store.moveEntry('Missing.sheaf', 'A.sheaf')],
      [
        'moving into a missing directory',
        'notFound',
        () => store.moveEntry('Work', 'Missing/Work'),
      ],
      ['writing over a directory', 'alreadyExists', () => store.writeText('Work', '')],
      [
        'creating a directory over a file',
        'alreadyExists',
        () => store.createDirectory('Home.sheaf'),
      ],
      ['deleting a directory with content', 'notEmpty', () => store.deleteEmptyDirectory('Work')],
    ])('rejects %s with %s', async (_title, code, runOperation) => {
      await expect(runOperation()).rejects.toMatchObject({ name: 'FileStoreError', code });
    });
  });
}

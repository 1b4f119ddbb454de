import type { ListFile } from '@Domain/list';
import { fireEvent, screen } from '@testing-library/react-native';
import { triggerEvent } from '../support/renderApp';
import { LIST_PATH, renderTaskDetail } from '../support/renderTaskDetail';

const getEditor = () => screen.getByLabelText('Notes');

async function renderEditor(notesHtml = '<p>Matt</p>', list: Partial<ListFile> = {}) {
  const app = await renderTaskDetail({ task: { notesHtml }, list });
  await app.pressButton(notesHtml === '' ? 'Add notes' : 'Edit notes');
  return { ...app, readSavedNotes: async () => (await app.readSavedTask()).notesHtml };
}

describe('saving', () => {
  it('keeps the last edit before leaving', async () => {
    const { pressButton, readSavedNotes } = await renderEditor('');

    fireEvent.changeText(getEditor(), '<p>Sage</p>');
    await pressButton('Back');

    expect(await readSavedNotes()).toBe('<p>Sage</p>');
  });

  it.each([false, true])('keeps the last edit before a kill (locked: %s)', async (locked) => {
    const { setAppPhase, relaunchApp, readSavedNotes } = await renderEditor('', { locked });

    fireEvent.changeText(getEditor(), '<p>Sage</p>');
    await setAppPhase('background');
    await relaunchApp();

    expect(await readSavedNotes()).toBe('<p>Sage</p>');
  });

  it('keeps an edit that the editor reports after the app is in the background', async () => {
    const { setAppPhase, relaunchApp, readSavedNotes } = await renderEditor('');
    await setAppPhase('background');

    await triggerEvent(() => fireEvent.changeText(getEditor(), '<p>Sage</p>'));
    await relaunchApp();

    expect(await readSavedNotes()).toBe('<p>Sage</p>');
  });

  it('does not rewrite a note that is only opened', async () => {
    const { files, pressButton, readSavedNotes } = await renderEditor('<h1>Matt</h1><img src="a">');
    const originalText = files.getFileText(LIST_PATH);

    await pressButton('Back');

    expect(await readSavedNotes()).toBe('<h1>Matt</h1><img src="a">');
    expect(files.getFileText(LIST_PATH)).toBe(originalText);
  });
});

describe('content', () => {
  it('is sanitized before the editor gets it', async () => {
    await renderEditor('<p>Matt<img src="a.png"></p><script>alert(1)</script>');

    expect(getEditor()).toHaveDisplayValue('<p>Matt</p>');
  });

  it('follows a reload of the file', async () => {
    const { reloadWithTasks } = await renderEditor();

    await reloadWithTasks((task) => [{ ...task, notesHtml: '<p>Silk</p>' }]);

    expect(await screen.findByDisplayValue('<p>Silk</p>')).toBeOnTheScreen();
  });

  it('is restored in a new editor when the system ends the old one', async () => {
    await renderEditor();
    const terminatedEditor = getEditor();
    fireEvent.changeText(terminatedEditor, '<p>Sage</p>');

    fireEvent(terminatedEditor, 'terminate');

    expect(terminatedEditor).not.toBeOnTheScreen();
    expect(getEditor()).toHaveDisplayValue('<p>Sage</p>');
  });
});

describe('past 200 KB', () => {
  async function renderTooLongNotes() {
    const app = await renderEditor();
    // Three bytes per character: over the limit in bytes, and under it in length.
    fireEvent.changeText(getEditor(), `<p>${'漆'.repeat(70_000)}</p>`);
    return app;
  }

  it('tells the user and keeps the last notes that fit', async () => {
    const { readSavedNotes } = await renderTooLongNotes();

    expect(screen.getByRole('alert')).toHaveTextContent(/over 200 KB/);
    expect(await readSavedNotes()).toBe('<p>Matt</p>');
  });

  it('saves again once the notes are shortened', async () => {
    const { readSavedNotes } = await renderTooLongNotes();

    fireEvent.changeText(getEditor(), '<p>漆</p>');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(await readSavedNotes()).toBe('<p>漆</p>');
  });

  it('leaves only after the user agrees to discard', async () => {
    const { pressButton } = await renderTooLongNotes();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Edit notes' })).toBeOnTheScreen();
  });
});

describe('toolbar', () => {
  it('marks the active format', async () => {
    const { pressButton } = await renderEditor();

    await pressButton('Italic');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Italic');
  });

  it.each([
    [['Undo'], '<p>Matt</p>'],
    [['Undo', 'Redo'], '<p>Sage</p>'],
  ])('saves the result of %j', async (buttonNames, expectedHtml) => {
    const { pressButton, readSavedNotes } = await renderEditor();
    fireEvent.changeText(getEditor(), '<p>Sage</p>');

    for (const name of buttonNames) await pressButton(name);

    expect(await readSavedNotes()).toBe(expectedHtml);
  });
});

describe('link entry', () => {
  async function enterLink(address: string) {
    const app = await renderEditor('');
    await app.pressButton('Link');
    fireEvent.changeText(screen.getByLabelText('Web address, email or phone'), address);
    await app.pressButton('Save');
    return app;
  }

  it('adds the missing scheme', async () => {
    const { readSavedNotes } = await enterLink('example.com');

    expect(await readSavedNotes()).toBe('<p><a href="https://example.com">example.com</a></p>');
  });

  it('refuses another scheme with a message', async () => {
    const { readSavedNotes } = await enterLink('javascript:alert(1)');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a web address/);
    expect(await readSavedNotes()).toBe('');
  });

  it('opens the link at the cursor outside the app', async () => {
    const { user, fakes } = await enterLink('example.com');

    await user.press(screen.getByRole('link', { name: 'Open https://example.com' }));

    expect(fakes.externalApps.openedUrls).toEqual(['https://example.com']);
  });

  it('removes the link and keeps its text', async () => {
    const { pressButton, readSavedNotes } = await enterLink('example.com');

    await pressButton('Link');
    await pressButton('Remove link');

    expect(await readSavedNotes()).toBe('<p>example.com</p>');
  });
});

import { expect } from '@playwright/test';
import { type AppDriver, test } from '../support/browserApp';
import { createChecklistHtml } from '../support/notesFixtures';
import { getEditor } from '../support/taskDetailPage';

const WRITE_TIMEOUT_MS = 1500;

function expectSavedNotes(app: AppDriver) {
  return expect.poll(async () => (await app.readList('Kitchen.sheaf')).tasks[0].notesHtml);
}

test.describe('in empty notes', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchScenario('New task');
    await app.pressButton('Add notes');
    await expect(getEditor(page)).toBeFocused();
  });

  test('formatted text is saved up to the last keystroke', async ({ app, page }) => {
    const steps = [
      ['Bold', 'a'],
      ['Italic', 'b\n'],
      ['Bullet list', 'c\n\n'],
      ['Numbered list', 'd'],
    ];
    for (const [buttonName, text] of steps) {
      await app.pressButton(buttonName);
      await expect(getEditor(page)).toBeFocused();
      await page.keyboard.type(text);
    }
    await app.pressButton('Back');

    await expectSavedNotes(app).toMatch(
      /^<p><strong>a<em>b<\/em><\/strong><\/p><ul><li>.*c.*<\/ul><ol><li>.*d.*<\/ol>$/,
    );
  });

  test('a tap checks a checklist item', async ({ app, page }) => {
    await page.keyboard.type('Tape');
    await app.pressButton('Checklist');

    await getEditor(page).getByRole('checkbox').tap();

    await expectSavedNotes(app).toBe(createChecklistHtml({ Tape: true }));
  });

  for (const { selection, key, expectedHtml } of [
    {
      selection: 'selected text',
      key: 'ControlOrMeta+a',
      expectedHtml: '<p><a href="https://example.com">Chart</a></p>',
    },
    {
      selection: 'the cursor',
      key: 'Space',
      expectedHtml: '<p>Chart <a href="https://example.com">example.com</a> </p>',
    },
  ]) {
    test(`a link is added at ${selection}`, async ({ app, page }) => {
      await page.keyboard.type('Chart');
      await page.keyboard.press(key);

      await app.pressButton('Link');
      await page.getByLabel('Web address, email or phone').fill('example.com');
      await app.pressButton('Save');

      await expectSavedNotes(app).toBe(expectedHtml);
    });
  }
});

test('opening notes and moving the cursor leaves the file unchanged', async ({ app, page }) => {
  await app.launchScenario('Notes with every format');
  const originalList = await app.readList('Kitchen.sheaf');

  await app.pressButton('Edit notes');
  await getEditor(page).getByText('color chart').tap();
  await app.pressButton('Back');
  await page.waitForTimeout(WRITE_TIMEOUT_MS);

  expect(await app.readList('Kitchen.sheaf')).toEqual(originalList);
});

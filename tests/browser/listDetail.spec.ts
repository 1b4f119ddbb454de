import { expect, type Page } from '@playwright/test';
import { getCenter } from '../../scripts/touchscreen';
import { type AppDriver, test } from '../support/browserApp';
import { getTaskCenter, liftTask, startSwipe } from '../support/taskTouches';

async function readSavedTasks(app: AppDriver, path = 'Kitchen.sheaf') {
  const { tasks } = await app.readList(path);
  return tasks.sort((first, second) => first.order - second.order);
}

async function readSavedIndex(app: AppDriver, title: string, path?: string) {
  return (await readSavedTasks(app, path)).findIndex((task) => task.title === title);
}

async function readSavedTask(app: AppDriver, title: string) {
  return (await readSavedTasks(app)).find((task) => task.title === title);
}

async function addTask(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Add a task' }).tap();
  await page.keyboard.type(title);
  await page.keyboard.press('Enter');
}

test('a quick-added task is still there after a reload', async ({ app, page }) => {
  await app.launchScenario('List with no tasks');
  await addTask(page, 'Buy paint');
  await expect.poll(() => readSavedIndex(app, 'Buy paint')).toBe(0);

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Buy paint' })).toBeVisible();
});

test('quick add keeps the focus after Enter', async ({ app, page }) => {
  await app.launchScenario('List with no tasks');

  await addTask(page, 'Buy paint');

  await expect(page.getByRole('checkbox', { name: 'Buy paint' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add a task' })).toBeFocused();
});

test('a new task scrolls into view among 10,000 sorted by title', async ({ app, page }) => {
  await app.launchScenario('List with 10,000 tasks');
  await app.pressButton('List options');
  await app.pressButton(/^Sort by/);
  await page.getByRole('radio', { name: 'Title' }).tap();

  await addTask(page, 'Mix grout');

  await expect(page.getByRole('checkbox', { name: 'Mix grout' })).toBeInViewport();
});

test('a task opens from a list of 10,000', async ({ app, page }) => {
  await app.launchScenario('List with 10,000 tasks');

  await app.pressButton('Measure shelf 1');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Measure shelf 1');
});

for (const [distance, expectedMessage] of [
  [150, 'Task completed'],
  [-150, 'Task deleted'],
] as const) {
  test(`undo restores the row after a swipe ends in "${expectedMessage}"`, async ({
    app,
    page,
  }) => {
    await app.launchScenario('List with tasks');
    const checkbox = page.getByRole('checkbox', { name: 'Buy paint' });
    await startSwipe({ app, page }, 'Buy paint', distance);
    await app.endTouch();
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(checkbox).toBeHidden();

    await app.pressButton('Undo');

    await expect(checkbox).toBeInViewport();
  });
}

test('a long-press drag changes the manual order in the file', async ({ app, page }) => {
  await app.launchScenario('List with tasks');
  const target = await getTaskCenter(page, 'Order cabinet handles');

  await liftTask({ app, page }, 'Buy paint');
  await app.moveTouch(target);
  await app.endTouch();

  await expect.poll(() => readSavedIndex(app, 'Buy paint')).toBe(3);
});

test('a drag to the bottom edge scrolls a list of 10,000 tasks', async ({ app, page }) => {
  await app.launchScenario('List with 10,000 tasks');

  await liftTask({ app, page }, 'Measure shelf 1');
  await app.moveTouch({ x: 200, y: 830 });
  await page.getByText('Measure shelf 36').waitFor({ state: 'attached' });
  await app.endTouch();

  await expect
    .poll(() => readSavedIndex(app, 'Measure shelf 1', 'Renovation.sheaf'))
    .toBeGreaterThan(20);
});

test('a drag to another pane saves the flags', async ({ app, page }) => {
  await app.launchScenario('Quadrants');

  await liftTask({ app, page }, 'Order cabinet handles');
  await app.moveTouch(await getCenter(page.getByRole('group', { name: 'Urgent and important' })));
  await app.endTouch();

  await expect
    .poll(() => readSavedTask(app, 'Order cabinet handles'))
    .toMatchObject({ urgent: true, important: true });
});

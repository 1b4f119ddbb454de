import { sortByOrder } from '@Domain/itemOrder';
import type { ListFile } from '@Domain/list';
import { expect } from '@playwright/test';
import { test } from '../support/browserApp';
import { dragLastSubtask } from '../support/taskDetailPage';

const ROW_HEIGHT = 45;

test('dragging a subtask by its handle saves the new order', async ({ app, page }) => {
  await app.launchScenario('Full task');

  await dragLastSubtask({ app, page }, -2 * ROW_HEIGHT);
  await app.endTouch();

  await expect
    .poll(async () => {
      const list: ListFile = await app.readList('Kitchen.sheaf');
      return sortByOrder(list.tasks[0].subtasks).map(({ title }) => title);
    })
    .toEqual(['Get rollers and tape', 'Pick a color', 'Work out the liters']);
});

import { captureState } from '../support/captureState';
import { dragLastSubtask, getEditor } from '../support/taskDetailPage';

/** Captures the state that pressing `buttonNames` in order leads to. */
function captureAfterPresses(
  name: string,
  scenarioLabel: string,
  ...buttonNames: (string | RegExp)[]
) {
  captureState(name, scenarioLabel, async ({ app, page }) => {
    await page.getByRole('button', { name: 'Focus', exact: true }).waitFor();
    for (const buttonName of buttonNames) await app.pressButton(buttonName);
  });
}

captureAfterPresses('task-new', 'New task');
captureAfterPresses('task-full', 'Full task');
captureAfterPresses('task-long', 'Overdue task with long content');
captureAfterPresses('task-long-menu', 'Overdue task with long content', 'Task options');
captureAfterPresses('task-pro-badges', 'New task, free');
captureAfterPresses('task-refunded', 'Full task, refunded');
captureAfterPresses('task-notifications-off', 'Full task, notifications off');
captureAfterPresses('task-due', 'Full task', /^Due,/);
captureAfterPresses('task-date-picker', 'Full task', /^Due,/, /^Date,/);
captureAfterPresses('task-time-picker', 'Full task', /^Due,/, /^Time,/);
captureAfterPresses('task-repeat', 'Full task', /^Repeat,/);
captureAfterPresses('task-reminder', 'Full task', /^Reminder,/);
captureAfterPresses('task-time-entries', 'Full task', /^Time spent,/);
captureAfterPresses('task-subtask', 'Full task', 'Edit Work out the liters');
captureAfterPresses('task-menu', 'Full task', 'Task options');
captureAfterPresses('task-move', 'Full task', 'Task options', 'Move to another list');
captureAfterPresses('task-notes-card', 'Notes with every format');

captureState('task-title-error', 'Full task', ({ page }) =>
  page.getByRole('textbox', { name: 'Title' }).fill(''),
);

captureState('task-long-added-subtask', 'Overdue task with long content', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Add a subtask' });
  await field.fill('Choose one');
  await field.press('Enter');
  await page.getByRole('button', { name: 'Edit notes' }).scrollIntoViewIfNeeded();
});

captureState('task-subtask-drag', 'Full task', (context) => dragLastSubtask(context, -34));

captureState('task-missing', 'Full task', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  await app.runAction("Delete this scenario's task from outside");
  await app.pressButton('Reload');
});

captureState('notes-empty', 'New task', async ({ app, page }) => {
  await app.pressButton('Add notes');
  await getEditor(page).waitFor();
});

captureState('notes-toolbar', 'Notes with every format', async ({ app, page }) => {
  await app.pressButton('Edit notes');
  await getEditor(page).getByText('color chart').tap();
});

captureState('notes-link-entry', 'Notes with every format', async ({ app, page }) => {
  await app.pressButton('Edit notes');
  await app.pressButton('Link');
  await page.getByLabel('Web address, email or phone').fill('color chart');
  await app.pressButton('Save');
});

captureState('notes-too-long', 'Notes at the size limit', async ({ app, page }) => {
  await app.pressButton('Edit notes');
  await getEditor(page).press('!');
  await page.getByText('Notes are over 200 KB').waitFor();
});

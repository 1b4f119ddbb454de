import { test } from '../support/browserApp';
import { captureState } from '../support/captureState';

const SCENARIO_LABELS = {
  content: 'Widgets with content',
  empty: 'Fresh install',
  done: 'Widgets with everything done',
  'long-titles': 'Widgets with long titles',
  'list-locked': 'Widget list locked',
  'list-missing': 'Widget list missing',
};
/** The default size of each widget in app.json. */
const PICKER_TEST_IDS = {
  tasks: 'Tasks-medium',
  countdowns: 'Countdowns-small',
  habits: 'Habits-small',
};

for (const [stateName, scenarioLabel] of Object.entries(SCENARIO_LABELS)) {
  captureState(`widgets-${stateName}`, scenarioLabel, ({ app }) => app.showPreview('Home screen'));
}

captureState('widgets-outdated', SCENARIO_LABELS.content, ({ app }) =>
  app.showPreview('Home screen in two months'),
);

test('widget picker previews', async ({ app, page }, { project }) => {
  await app.launchScenario(SCENARIO_LABELS.content);
  await app.showPreview('Home screen');
  await page.getByRole('link', { name: 'Add a task' }).waitFor();

  for (const [fileName, testId] of Object.entries(PICKER_TEST_IDS)) {
    await page.getByTestId(testId).screenshot({
      path: `screenshots/${project.name}/widget-picker/${fileName}.png`,
      // Hides everything else, so that the rounded corners are transparent.
      omitBackground: true,
      style: `html, body { background: none !important; }
        body :not([data-testid="${testId}"] *) { visibility: hidden; }
        [data-testid="${testId}"] { visibility: visible !important; }`,
    });
  }
});

captureState('widgets-list-picker', SCENARIO_LABELS['list-locked'], async ({ app, page }) => {
  await app.showPreview('Home screen');
  await page.getByTestId('Tasks-medium').getByRole('link', { name: 'List locked' }).tap();
});

captureState('widgets-opened-task', SCENARIO_LABELS.content, async ({ app, page }) => {
  await app.showPreview('Home screen');
  await page.getByTestId('Tasks-medium').getByRole('link', { name: 'Buy paint' }).tap();
});

captureState('link-missing-list', SCENARIO_LABELS.content, ({ app }) =>
  app.runAction('Link to a missing list'),
);

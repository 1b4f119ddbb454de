import { captureState } from '../support/captureState';

const EMPTY = 'Fresh install';
const SAMPLE = 'Countdown today, habits half done';
const AHEAD = 'Countdowns ahead, habits all done';
const FREE_LIMIT = 'Countdowns and habits at the free limit';
const LONG = 'Long countdowns, ten years of check-ins';
const UNREADABLE = 'Unreadable countdowns and habits';

/** The screenshot's name, its scenario, and the buttons that lead to it from the tab. */
type State = [name: string, scenarioLabel: string, ...buttonNames: (string | RegExp)[]];

const STATES_BY_TAB: Record<string, State[]> = {
  Countdowns: [
    ['countdowns-empty', EMPTY],
    ['countdowns-today', SAMPLE],
    ['countdowns-future', AHEAD],
    ['countdowns-past', 'Countdown in the past'],
    ['countdowns-long', LONG],
    ['countdowns-free-limit', FREE_LIMIT],
    ['countdowns-unreadable', UNREADABLE],
    ['countdowns-completed', SAMPLE, 'Complete current'],
    ['countdowns-form', EMPTY, 'New countdown'],
    ['countdowns-form-error', EMPTY, 'New countdown', 'Save'],
    ['countdowns-actions', SAMPLE, /^Rent/],
    ['countdowns-actions-long', LONG, /^Rent/],
    ['countdowns-form-long', LONG, /^Rent/, 'Edit'],
    ['countdowns-history-long', LONG, /^Rent/, 'History'],
    ['countdowns-history', SAMPLE, /^Rent/, 'History'],
    ['countdowns-history-empty', SAMPLE, /^Lisbon/, 'History'],
    ['countdowns-archive', SAMPLE, 'Archived countdowns'],
    ['countdowns-archive-long', LONG, 'Archived countdowns', /^Driving test/],
    ['countdowns-archive-empty', EMPTY, 'Archived countdowns'],
  ],
  Habits: [
    ['habits-empty', EMPTY],
    ['habits-partial', SAMPLE],
    ['habits-all-done', AHEAD],
    ['habits-long', LONG],
    ['habits-free-limit', FREE_LIMIT],
    ['habits-unreadable', UNREADABLE],
    ['habits-menu-long', LONG, /^Details of Morning walk/, 'Habit actions'],
    ['habits-form', SAMPLE, 'Details of Drink water', 'Habit actions', 'Edit'],
    ['habits-form-error', EMPTY, 'New habit', 'Save'],
    ['habits-detail', SAMPLE, 'Details of Morning walk', 'Previous month'],
    ['habits-detail-stepper', SAMPLE, 'Details of Drink water'],
    ['habits-detail-long', LONG, /^Details of Morning walk/],
  ],
};

for (const [tabName, states] of Object.entries(STATES_BY_TAB)) {
  for (const [name, scenarioLabel, ...buttonNames] of states) {
    captureState(name, scenarioLabel, async ({ app }) => {
      await app.openTab(tabName);
      for (const buttonName of buttonNames) await app.pressButton(buttonName);
    });
  }
}

captureState('countdowns-form-notifications-off', SAMPLE, async ({ app }) => {
  await app.openTab('Countdowns');
  await app.runAction('Deny notifications');
  await app.pressButton(/^Rent/);
  await app.pressButton('Edit');
});

captureState('habits-not-saved', 'Countdowns and habits on a full disk', async ({ app, page }) => {
  await app.openTab('Habits');
  await page.getByRole('checkbox', { name: 'Drink water' }).tap();
  await page.getByText('Habits not saved').waitFor();
});

captureState('reminders-help', SAMPLE, async ({ app }) => {
  await app.openTab('Settings');
  await app.runAction('Restrict alarms and battery');
  await app.pressButton('Allow exact alarms');
});

import { screen } from '@testing-library/react-native';
import { renderTrackerTab } from '../support/trackerApp';
import {
  createCountdown,
  createCountdowns,
  createHabit,
  createHabits,
} from '../support/trackerFixtures';

/** The stored flag says Pro, and the verification at launch finds the refund. */
const REFUNDED = { pro: true, prepareFakes: ({ billing }) => billing.setOwned(false) };

function findPaywall() {
  return screen.findByRole('button', { name: 'Unlock for $4.99' });
}

describe.each([
  ['Countdowns', 'New countdown', { countdowns: createCountdowns(3) }],
  ['Habits', 'New habit', { habits: createHabits(3) }],
] as const)('a fourth item on %s', (tabName, addLabel, seed) => {
  it.each([
    ['free', {}],
    ['refunded', REFUNDED],
  ])('opens the Paywall for a %s user', async (_tier, tierSeed) => {
    const { pressButton } = await renderTrackerTab(tabName, { ...seed, ...tierSeed });

    await pressButton(addLabel);

    expect(await findPaywall()).toBeOnTheScreen();
  });

  it('opens the form for a Pro user', async () => {
    const { pressButton } = await renderTrackerTab(tabName, { ...seed, pro: true });

    await pressButton(addLabel);

    expect(await screen.findByRole('heading', { name: addLabel })).toBeOnTheScreen();
  });

  it('opens the form after the purchase', async () => {
    const { pressButton, buyPro } = await renderTrackerTab(tabName, seed);

    await pressButton(addLabel);
    await buyPro();

    expect(await screen.findByRole('heading', { name: addLabel })).toBeOnTheScreen();
  });
});

describe('an archived countdown', () => {
  const archivedCountdown = createCountdown({ archived: true });

  it('does not count toward the free limit', async () => {
    const countdowns = [archivedCountdown, ...createCountdowns(2)];
    const { pressButton } = await renderTrackerTab('Countdowns', { countdowns });

    await pressButton('New countdown');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('is unarchived at the free limit only through the Paywall', async () => {
    const countdowns = [archivedCountdown, ...createCountdowns(3)];
    const { pressButton, buyPro } = await renderTrackerTab('Countdowns', { countdowns });

    await pressButton('Archived countdowns');
    await pressButton('Unarchive Lisbon');
    await buyPro();

    expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
  });
});

describe('after a refund', () => {
  it('checks in a habit past the free limit', async () => {
    const { pressCheckbox } = await renderTrackerTab('Habits', {
      ...REFUNDED,
      habits: createHabits(4),
    });

    await pressCheckbox('Habit 4');

    expect(screen.getByRole('checkbox', { name: 'Habit 4' })).toBeChecked();
  });

  it('edits a countdown past the free limit and keeps its reminder time', async () => {
    const countdowns = [...createCountdowns(3), createCountdown({ reminderTime: '08:00' })];
    const app = await renderTrackerTab('Countdowns', { ...REFUNDED, countdowns });

    await app.pressButton(/^Lisbon/);
    await app.pressButton('Edit');
    await app.pressRadio('Yearly');
    await app.pressButton('Save');

    expect((await app.readSavedCountdowns())[3]).toMatchObject({
      repeat: 'yearly',
      reminderTime: '08:00',
    });
  });

  it('shows a reminder read-only, with the lock badge', async () => {
    const habits = [createHabit({ reminderTime: '07:30' })];
    const { pressButton } = await renderTrackerTab('Habits', { ...REFUNDED, habits });

    await pressButton('Details of Morning walk');

    expect(screen.getByRole('button', { name: 'Reminder, 07:30' })).toContainElement(
      screen.getByLabelText('Pro'),
    );
    expect(screen.queryByRole('button', { name: 'Remove reminder' })).not.toBeOnTheScreen();
  });
});

describe('the reminder field', () => {
  it('takes a free user through the Paywall to the time picker, keeping the typed title', async () => {
    const { user, pressButton, buyPro, readSavedCountdowns } = await renderTrackerTab('Countdowns');
    await pressButton('New countdown');
    await user.paste(screen.getByLabelText('Title'), 'Porto');

    await pressButton('Reminder, None');
    await buyPro();
    await pressButton('Done');
    await pressButton('Save');

    expect(await readSavedCountdowns()).toMatchObject([{ title: 'Porto', reminderTime: '09:00' }]);
  });

  it('lets a Pro user remove a reminder', async () => {
    const habits = [createHabit({ reminderTime: '07:30' })];
    const { pressButton, readSavedHabits } = await renderTrackerTab('Habits', {
      pro: true,
      habits,
    });

    await pressButton('Details of Morning walk');
    await pressButton('Remove reminder');

    expect(await readSavedHabits()).toMatchObject([{ reminderTime: null }]);
  });
});

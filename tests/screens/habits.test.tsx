import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';
import { renderTrackerTab } from '../support/trackerApp';
import { createCheckins, createHabit } from '../support/trackerFixtures';

const metHabit = createHabit({ checkins: createCheckins('2027-01-09', 3) });

function getCheckbox(name: string | RegExp = 'Morning walk') {
  return screen.getByRole('checkbox', { name });
}

describe('the Habits tab', () => {
  it('adds one check-in for a tap anywhere on the card', async () => {
    const { user } = await renderTrackerTab('Habits', {
      habits: [createHabit({ targetPerDay: 8 })],
    });

    await user.press(screen.getByText('Morning walk'));

    expect(getCheckbox()).toHaveAccessibilityValue({ text: '1 of 8' });
  });

  it('takes a check-in back from a met habit', async () => {
    const { pressCheckbox } = await renderTrackerTab('Habits', { habits: [metHabit] });

    await pressCheckbox('Morning walk');

    expect(getCheckbox()).not.toBeChecked();
  });

  it('counts the met days of the last seven', async () => {
    const habits = [createHabit({ checkins: createCheckins('2027-01-04', 30) })];

    await renderTrackerTab('Habits', { habits });

    expect(screen.getByLabelText('2 of the last 7 days done')).toBeOnTheScreen();
  });

  it.each([
    ['1 of 2 done', [metHabit, createHabit({ name: 'Read' })]],
    ['All done today', [metHabit]],
  ])('sums up the day as "%s"', async (expectedText, habits) => {
    await renderTrackerTab('Habits', { habits });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts the new day when it stays open across midnight', async () => {
    await renderTrackerTab('Habits', { habits: [metHabit], now: new Date(2027, 0, 9, 23, 59) });

    await advanceTime(60_000);

    expect(screen.getByText(/^Sunday,? 10 January$/)).toBeOnTheScreen();
    expect(getCheckbox()).not.toBeChecked();
  });

  it('keeps a check-in when the app is backgrounded and killed at once', async () => {
    const app = await renderTrackerTab('Habits', { habits: [createHabit()] });

    await app.pressCheckbox('Morning walk');
    await app.setAppPhase('background');
    await app.relaunchApp();
    await app.openTab('Habits');

    expect(getCheckbox()).toBeChecked();
  });
});

describe('the habit detail', () => {
  async function openDetail(habit = metHabit) {
    const app = await renderTrackerTab('Habits', { habits: [habit] });
    await app.pressButton('Details of Morning walk');
    return app;
  }

  it('shows both streaks and the 30-day rate', async () => {
    const checkins = [...createCheckins('2026-12-31', 12), ...metHabit.checkins];

    await openDetail(createHabit({ checkins }));

    expect(screen.getByLabelText('Current streak, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak, 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 30 days, 50%')).toBeOnTheScreen();
  });

  it('extends the streak when a missed day is corrected', async () => {
    const { pressCheckbox } = await openDetail();

    await pressCheckbox(/ 6 January/);

    expect(screen.getByLabelText('Current streak, 4')).toBeOnTheScreen();
  });

  it('counts a corrected day of an earlier month in the heat map', async () => {
    const { pressButton, pressCheckbox } = await openDetail();

    await pressButton('Previous month');
    await pressCheckbox(/ 31 December/);

    expect(screen.getByLabelText('4 of 160 days done')).toBeOnTheScreen();
  });

  it('offers no day after today', async () => {
    await openDetail();

    expect(getCheckbox(/ 10 January/)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('corrects a day with the stepper when the target is above 1', async () => {
    const { pressButton, pressRadio, readSavedHabits } = await openDetail(
      createHabit({ targetPerDay: 8 }),
    );

    await pressRadio(/ 5 January/);
    await pressButton('Add a check-in');
    await pressButton('Add a check-in');

    expect(await readSavedHabits()).toMatchObject([
      { checkins: [{ date: '2027-01-05', count: 2 }] },
    ]);
  });

  it('returns to the tab after Delete', async () => {
    const { pressButton } = await openDetail();

    await pressButton('Habit actions');
    await pressButton('Delete');

    expect(screen.getByText('One day at a time')).toBeOnTheScreen();
  });

  it('restores a deleted habit with its check-ins', async () => {
    const { pressButton, readSavedHabits } = await openDetail();
    await pressButton('Habit actions');
    await pressButton('Delete');
    await advanceTime(2000);

    await pressButton('Undo');

    expect(await readSavedHabits()).toEqual([metHabit]);
  });
});

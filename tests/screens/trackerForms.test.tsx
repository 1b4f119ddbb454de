import { fireEvent, screen } from '@testing-library/react-native';
import { triggerEvent } from '../support/renderApp';
import { renderTrackerTab } from '../support/trackerApp';
import { createCheckins, createCountdown, createHabit } from '../support/trackerFixtures';

describe('the countdown form', () => {
  it('saves every field of a new countdown', async () => {
    const { user, pressButton, pressRadio, readSavedCountdowns } =
      await renderTrackerTab('Countdowns');

    await pressButton('New countdown');
    await user.paste(screen.getByLabelText('Title'), ' Our anniversary ');
    await pressButton(/^Date/);
    await pressButton('2027-01-15');
    await pressButton('Done');
    await pressRadio('Yearly');
    await pressRadio('Rose');
    await pressButton('Save');

    expect(await readSavedCountdowns()).toMatchObject([
      { title: 'Our anniversary', targetDate: '2027-01-15', repeat: 'yearly', color: 'rose' },
    ]);
  });

  it('changes only the edited field', async () => {
    const countdown = createCountdown({
      repeat: 'monthly',
      recurrenceStartDate: '2026-12-26',
      color: 'teal',
    });
    const { user, pressButton, readSavedCountdowns } = await renderTrackerTab('Countdowns', {
      countdowns: [countdown],
    });

    await pressButton(/^Lisbon/);
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Title'), 'Porto');
    await pressButton('Save');

    expect(await readSavedCountdowns()).toEqual([{ ...countdown, title: 'Porto' }]);
  });

  it.each([
    ['Enter a title', '   '],
    ['Use 500 characters or fewer', 'x'.repeat(501)],
  ])('refuses to save with "%s"', async (expectedMessage, title) => {
    const { user, pressButton } = await renderTrackerTab('Countdowns');

    await pressButton('New countdown');
    await user.paste(screen.getByLabelText('Title'), title);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('asks before it discards a typed title', async () => {
    const { user, pressButton } = await renderTrackerTab('Countdowns');

    await pressButton('New countdown');
    await user.paste(screen.getByLabelText('Title'), 'Porto');
    await pressButton(/^Close/);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the habit form', () => {
  async function openNewHabitForm(name: string) {
    const app = await renderTrackerTab('Habits');
    await app.pressButton('New habit');
    await app.user.paste(screen.getByLabelText('Name'), name);
    return app;
  }

  async function openEditForm(habit) {
    const app = await renderTrackerTab('Habits', { habits: [habit] });
    await app.pressButton('Details of Morning walk');
    await app.pressButton(/^Target/);
    return app;
  }

  it('saves the name and the target of a new habit', async () => {
    const { pressButton, readSavedHabits } = await openNewHabitForm('Drink water');

    await pressButton('Raise the target');
    await pressButton('Save');

    expect(await readSavedHabits()).toMatchObject([{ name: 'Drink water', targetPerDay: 2 }]);
  });

  it('adds one habit on a double tap', async () => {
    const { readSavedHabits } = await openNewHabitForm('Drink water');
    const button = screen.getByRole('button', { name: 'Save' });

    await triggerEvent(() => [button, button].forEach((element) => fireEvent.press(element)));

    expect(await readSavedHabits()).toHaveLength(1);
  });

  it.each([
    ['Enter a name', ''],
    ['Use 100 characters or fewer', 'x'.repeat(101)],
  ])('refuses to save with "%s"', async (expectedMessage, name) => {
    const { pressButton } = await openNewHabitForm(name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    [1, 'Lower the target'],
    [20, 'Raise the target'],
  ])('stops the target at %i', async (targetPerDay, name) => {
    await openEditForm(createHabit({ targetPerDay }));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('keeps the check-ins of an edited habit', async () => {
    const habit = createHabit({ checkins: createCheckins('2027-01-09', 3) });
    const { pressButton, pressRadio, readSavedHabits } = await openEditForm(habit);

    await pressRadio('Teal');
    await pressButton('Save');

    expect(await readSavedHabits()).toEqual([{ ...habit, color: 'teal' }]);
  });
});

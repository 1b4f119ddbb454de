import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, triggerEvent } from '../support/renderApp';
import { renderTrackerTab } from '../support/trackerApp';
import { createCountdown } from '../support/trackerFixtures';

const birthday = createCountdown({ title: 'Birthday', targetDate: '2027-01-09', repeat: 'yearly' });
const lisbon = createCountdown({ title: 'Lisbon', targetDate: '2027-02-26' });

function renderCountdowns(countdowns = [birthday, lisbon]) {
  return renderTrackerTab('Countdowns', { countdowns });
}

function getCardTitles() {
  return screen
    .queryAllByHintText('Opens its actions')
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

describe('the cards', () => {
  it.each([
    ['2027-01-09', 'Today'],
    ['2027-01-10', '1 day left'],
    ['2027-01-31', '22 days left'],
    ['2026-12-05', '35 days ago'],
  ])('show %s as "%s"', async (targetDate, expectedText) => {
    await renderCountdowns([createCountdown({ targetDate })]);

    expect(
      screen.getByRole('button', { name: RegExp(`^Lisbon, ${expectedText},`) }),
    ).toBeOnTheScreen();
  });

  it('come nearest first, with past ones last', async () => {
    await renderCountdowns([
      createCountdown({ title: 'Moved in', targetDate: '2027-01-08' }),
      lisbon,
      birthday,
    ]);

    expect(getCardTitles()).toEqual(['Birthday', 'Lisbon', 'Moved in']);
  });

  it('show the repeat badge', async () => {
    await renderCountdowns();

    expect(screen.getByText('Yearly')).toBeOnTheScreen();
  });

  it('count from the new day when the screen stays open across midnight', async () => {
    await renderTrackerTab('Countdowns', {
      countdowns: [lisbon],
      now: new Date(2027, 1, 25, 23, 59),
    });

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: /^Lisbon, Today,/ })).toBeOnTheScreen();
  });
});

describe('Complete current', () => {
  it('records and advances once on a double tap', async () => {
    const { readSavedCountdowns } = await renderCountdowns([birthday]);
    const button = screen.getByRole('button', { name: 'Complete current' });

    await triggerEvent(() => [button, button].forEach((element) => fireEvent.press(element)));

    expect(await readSavedCountdowns()).toMatchObject([
      { targetDate: '2028-01-09', completions: [{ occurrenceDate: '2027-01-09' }] },
    ]);
  });

  it('keeps the card in place, disabled', async () => {
    const { pressButton } = await renderCountdowns();

    await pressButton('Complete current');

    expect(getCardTitles()).toEqual(['Birthday', 'Lisbon']);
    expect(screen.getByRole('button', { name: 'Completed' })).toBeDisabled();
  });

  it('moves the card after one second', async () => {
    const { pressButton } = await renderCountdowns();

    await pressButton('Complete current');
    await advanceTime(1000);

    expect(getCardTitles()).toEqual(['Lisbon', 'Birthday']);
  });

  it('archives a countdown with no repeat, from its actions', async () => {
    const { pressButton } = await renderCountdowns();

    await pressButton(/^Lisbon/);
    await pressButton('Complete current');
    await pressButton('Archived countdowns');

    expect(getCardTitles()).toEqual(['Lisbon']);
  });
});

describe('the actions', () => {
  it.each(['Archive', 'Delete'])('remove the card with %s', async (actionName) => {
    const { pressButton } = await renderCountdowns();

    await pressButton(/^Birthday/);
    await pressButton(actionName);

    expect(getCardTitles()).toEqual(['Lisbon']);
  });

  it.each(['Complete current', 'Archive', 'Delete'])('undo %s', async (actionName) => {
    const { pressButton, readSavedCountdowns } = await renderCountdowns();
    await pressButton(/^Birthday/);
    await pressButton(actionName);
    await advanceTime(2000);

    await pressButton('Undo');

    expect(await readSavedCountdowns()).toEqual([birthday, lisbon]);
  });

  it('say so when the history is empty', async () => {
    const { pressButton } = await renderCountdowns();

    await pressButton(/^Lisbon/);
    await pressButton('History');

    expect(screen.getByText('No completions yet')).toBeOnTheScreen();
  });
});

describe('the archive', () => {
  it('moves a countdown back', async () => {
    const { pressButton } = await renderCountdowns([{ ...lisbon, archived: true }]);

    await pressButton('Archived countdowns');
    await pressButton('Unarchive Lisbon');
    await pressButton('Back');

    expect(getCardTitles()).toEqual(['Lisbon']);
  });

  it('shows the history, latest first', async () => {
    const completions = [new Date(2027, 0, 8, 8), new Date(2027, 0, 9, 7)].map((instant) => ({
      occurrenceDate: '2027-01-08',
      completedAt: instant.toISOString(),
    }));
    const { pressButton } = await renderCountdowns([{ ...lisbon, archived: true, completions }]);

    await pressButton('Archived countdowns');
    await pressButton(/^Lisbon/);
    await pressButton('History');

    expect(screen.getAllByText(/^Completed /).map((text) => text.props.children)).toEqual([
      'Completed on Sat 9 Jan',
      'Completed at 08:00',
    ]);
  });
});

import { screen } from '@testing-library/react-native';
import { renderTrackerTab } from '../support/trackerApp';
import { createCountdown } from '../support/trackerFixtures';

it('moves a completed yearly countdown to next year and shows one record', async () => {
  const countdowns = [createCountdown({ targetDate: '2027-01-09', repeat: 'yearly' })];
  const { pressButton, readSavedCountdowns } = await renderTrackerTab('Countdowns', { countdowns });

  await pressButton('Complete current');
  const [savedCountdown] = await readSavedCountdowns();
  await pressButton('History');

  expect(savedCountdown.targetDate).toBe('2028-01-09');
  expect(screen.getAllByText('Completed at 09:41')).toHaveLength(1);
});

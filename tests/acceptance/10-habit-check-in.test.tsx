import { screen } from '@testing-library/react-native';
import { renderTrackerTab } from '../support/trackerApp';
import { createHabit } from '../support/trackerFixtures';

it('shows a streak of 2 after checking in the day after a check-in', async () => {
  const habits = [createHabit({ targetPerDay: 1, checkins: [{ date: '2027-01-08', count: 1 }] })];
  const { pressCheckbox } = await renderTrackerTab('Habits', { habits });

  await pressCheckbox('Morning walk');

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

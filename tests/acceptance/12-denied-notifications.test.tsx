import { screen } from '@testing-library/react-native';
import { renderTrackerTab } from '../support/trackerApp';
import { createHabit } from '../support/trackerFixtures';

it('shows the hint and schedules nothing for a reminder set without permission', async () => {
  const { fakes, pressButton } = await renderTrackerTab('Habits', {
    pro: true,
    habits: [createHabit()],
    prepareFakes: ({ notifier }) => notifier.setPermission('denied'),
  });

  await pressButton('Details of Morning walk');
  await pressButton('Reminder, None');
  await pressButton('Done');

  expect(await screen.findByText('Notifications off – open Settings')).toBeOnTheScreen();
  expect(fakes.notifier.getScheduled()).toEqual([]);
});

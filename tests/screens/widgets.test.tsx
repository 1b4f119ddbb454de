import { screen } from '@testing-library/react-native';
import { createList, createTasks } from '../support/listFixtures';
import { renderApp, triggerEvent } from '../support/renderApp';
import { createCountdown, createHabit } from '../support/trackerFixtures';
import { getWidgetContent } from '../support/widgetStates';

const kitchen = createList({ tasks: createTasks(['Buy paint']) });

it('shows the list that is chosen in Settings', async () => {
  const { fakes, openTab, pressButton, setAppPhase } = await renderApp({ lists: [kitchen] });

  await openTab('Settings');
  await pressButton('Widget list, None');
  await pressButton('Kitchen');
  await setAppPhase('background');

  expect(screen.getByRole('button', { name: 'Widget list, Kitchen' })).toBeOnTheScreen();
  expect(getWidgetContent(fakes.widgetPublisher.readSnapshot().tasks).rows).toMatchObject([
    { title: 'Buy paint' },
  ]);
});

it('opens the list picker from a widget that has no list', async () => {
  const { fakes, setAppPhase } = await renderApp({ lists: [kitchen] });
  await setAppPhase('background');

  await setAppPhase('active');
  await triggerEvent(() =>
    fakes.incomingLinks.openLink(fakes.widgetPublisher.readSnapshot().tasks[0].state.url),
  );

  expect(await screen.findByRole('heading', { name: 'Widget list' })).toBeOnTheScreen();
});

it('explains in Settings why a locked list is not in the widget', async () => {
  const { openTab } = await renderApp({
    lists: [{ ...kitchen, locked: true }],
    settings: { widgetListPath: 'Kitchen.sheaf' },
  });

  await openTab('Settings');

  expect(screen.getByText('Locked lists are hidden from the widget')).toBeOnTheScreen();
});

it.each([
  ['2027-01-09', '1/1', '22'],
  ['2027-01-10', '0/1', '21'],
])(
  'after a check-in at 23:50 and with the app closed, shows %s as %s habits and %s days left',
  async (date, expectedCount, expectedDaysLeft) => {
    const { fakes, user, openTab, setAppPhase } = await renderApp({
      now: new Date(2027, 0, 9, 23, 50),
      habits: [createHabit()],
      countdowns: [createCountdown({ targetDate: '2027-01-31' })],
    });
    await openTab('Habits');

    await user.press(screen.getByRole('checkbox', { name: /Morning walk/ }));
    await setAppPhase('background');
    screen.unmount();

    const { habits, countdowns } = fakes.widgetPublisher.readSnapshot();
    expect(getWidgetContent(habits, date).countLabel).toBe(expectedCount);
    expect(getWidgetContent(countdowns, date).value).toBe(expectedDaysLeft);
  },
);

import { screen } from '@testing-library/react-native';
import { renderTaskDetail } from '../support/renderTaskDetail';
import { skipSeconds } from '../support/skipSeconds';

it('shows 10:00 paused after the app is killed with a Pomodoro paused at 10:00 left', async () => {
  const { pressButton, pressRadio, relaunchApp } = await renderTaskDetail({ pro: true });
  await pressButton('Focus');
  await pressRadio('Pomodoro');
  await pressButton('Start');
  await skipSeconds(900);
  await pressButton('Pause');

  await relaunchApp(() => jest.setSystemTime(Date.now() + 3_600_000));
  await pressButton(/^Open timer/);

  expect(screen.getByRole('timer', { name: '10:00' })).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { renderListDetail } from '../support/listDetailDriver';
import { advanceTime } from '../support/renderApp';

it('shows a quick-added task and keeps it in the file after a relaunch', async () => {
  const { submitTitle, relaunchApp, readTasks } = await renderListDetail({ tasks: [] });

  await submitTitle('Buy paint');
  expect(screen.getByRole('checkbox', { name: 'Buy paint' })).toBeOnTheScreen();
  await advanceTime(1000);
  await relaunchApp();

  expect(await screen.findByRole('checkbox', { name: 'Buy paint' })).toBeOnTheScreen();
  expect(await readTasks()).toMatchObject([{ title: 'Buy paint' }]);
});

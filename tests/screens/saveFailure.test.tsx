import { screen } from '@testing-library/react-native';
import { renderListDetail } from '../support/listDetailDriver';
import { createTasks } from '../support/listFixtures';
import { getRowSubtitle } from '../support/listsDriver';
import { advanceTime } from '../support/renderApp';

async function addTaskOnFullDisk() {
  const app = await renderListDetail({ tasks: createTasks(['Sand']) });
  app.files.behavior.isDiskFull = true;
  await app.submitTitle('Paint');
  await advanceTime(1000);
  return app;
}

it('shows "Not saved" with the cause', async () => {
  await addTaskOnFullDisk();

  expect(screen.getByRole('alert', { name: 'Not saved' })).toHaveTextContent(
    /There is no storage space left/,
  );
});

it('leaves the old content in the file', async () => {
  const app = await addTaskOnFullDisk();

  expect(await app.readTasks()).toMatchObject([{ title: 'Sand' }]);
});

it('saves on Retry once there is space', async () => {
  const app = await addTaskOnFullDisk();
  app.files.behavior.isDiskFull = false;

  await app.pressButton('Retry');

  expect(await app.readTasks()).toHaveLength(2);
  expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
});

it('marks the list on Lists, also after a relaunch', async () => {
  const app = await addTaskOnFullDisk();

  await app.relaunchApp();
  await app.pressButton('Back');

  expect(getRowSubtitle('Kitchen')).toBe('Not saved · 2 tasks');
});

it('saves a copy of a list whose file has become unreadable', async () => {
  const app = await renderListDetail({ tasks: createTasks(['Sand']) });
  app.files.putFile('Kitchen.sheaf', '{');
  await app.submitTitle('Paint');
  await advanceTime(1000);

  await app.pressButton('Save a copy');

  expect(app.files.getFileText('Kitchen (2).sheaf')).toContain('Paint');
  expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
});

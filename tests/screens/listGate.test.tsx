import { serializeListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import { createList, createTask } from '../support/listFixtures';
import { renderApp } from '../support/renderApp';

const list = createList({ tasks: [createTask()] });
const unsupportedText = JSON.stringify({ ...list, formatVersion: 7 });

it('shows "Can\'t read this list" with the cause', async () => {
  const { pressButton } = await renderApp({ files: { 'Kitchen.sheaf': unsupportedText } });

  await pressButton('Kitchen');

  expect(screen.getByRole('heading', { name: "Can't read this list" })).toBeOnTheScreen();
  expect(screen.getByText(/7/)).toBeOnTheScreen();
});

it('opens a repaired file on Retry', async () => {
  const { pressButton, files } = await renderApp({ files: { 'Kitchen.sheaf': unsupportedText } });
  await pressButton('Kitchen');
  files.putFile('Kitchen.sheaf', serializeListFile(list));

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Buy paint' })).toBeOnTheScreen();
});

it('leads back to Lists when the file was deleted since the last scan', async () => {
  const { pressButton, files } = await renderApp({ lists: [list] });
  files.removePath('Kitchen.sheaf');

  await pressButton('Kitchen');
  await pressButton('Back to Lists');

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});

it('enforces a lock that another device set since the last scan', async () => {
  const { pressButton, files, fakes } = await renderApp({ lists: [list] });
  files.putFile('Kitchen.sheaf', serializeListFile({ ...list, locked: true }));
  fakes.authenticator.setOutcome('canceled');

  await pressButton('Kitchen');

  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

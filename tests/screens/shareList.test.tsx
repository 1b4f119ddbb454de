import type { ListFile } from '@Domain/list';
import { parseListFile } from '@Domain/listFile';
import { screen } from '@testing-library/react-native';
import { convertToText } from '../../dev/fakeFileTree';
import { createList, createTasks } from '../support/listFixtures';
import { renderApp } from '../support/renderApp';

const kitchenList = createList({ name: 'Kitchen', tasks: createTasks(['Buy paint']) });

async function openMenu(list: ListFile) {
  const app = await renderApp({ lists: [list] });
  await app.pressButton('Options for Kitchen');
  return { ...app, sharedFiles: app.fakes.fileExchange.sharedFiles };
}

it('shares the list file', async () => {
  const { pressButton, sharedFiles } = await openMenu(kitchenList);

  await pressButton('Share file');

  expect(sharedFiles).toMatchObject([{ name: 'Kitchen.sheaf' }]);
  expect(parseListFile(convertToText(sharedFiles[0].content))).toEqual(kitchenList);
});

it('shares a Markdown checklist', async () => {
  const { pressButton, sharedFiles } = await openMenu(kitchenList);

  await pressButton('Share as Markdown');

  expect(sharedFiles).toEqual([
    { name: 'Kitchen.md', mimeType: 'text/markdown', content: '# Kitchen\n\n- [ ] Buy paint\n' },
  ]);
});

it.each(['Share file', 'Share as Markdown'])(
  'shares nothing of a locked list when "%s" is not authenticated',
  async (label) => {
    const { pressButton, sharedFiles, fakes } = await openMenu({ ...kitchenList, locked: true });
    fakes.authenticator.setOutcome('canceled');

    await pressButton(label);

    expect(sharedFiles).toEqual([]);
  },
);

it('shows a failure to share', async () => {
  const { pressButton, fakes } = await openMenu(kitchenList);
  jest.spyOn(fakes.fileExchange, 'shareFile').mockRejectedValue(new Error('No share target'));

  await pressButton('Share file');

  expect(await screen.findByText(/Can't share the list/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createChecklistHtml } from '../support/notesFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';

function renderNotesCard(notesHtml: string) {
  return renderTaskDetail({ task: { notesHtml } });
}

it.each(['http://example.com', 'https://example.com', 'mailto:ana@example.com', 'tel:5550100'])(
  'opens %s outside the app',
  async (url) => {
    const { user, fakes } = await renderNotesCard(`<p><a href="${url}">contact</a></p>`);

    await user.press(screen.getByRole('link', { name: 'contact' }));

    expect(fakes.externalApps.openedUrls).toEqual([url]);
  },
);

it('does not open a link with any other scheme', async () => {
  const { user, fakes } = await renderNotesCard('<p><a href="sheaf://timer">contact</a></p>');

  await user.press(screen.getByText('contact'));

  expect(fakes.externalApps.openedUrls).toEqual([]);
});

it('says so when no app can open a link', async () => {
  const { user, fakes } = await renderNotesCard('<p><a href="tel:5550100">contact</a></p>');
  fakes.externalApps.openUrl = () => Promise.reject(new Error('No handler for tel'));

  await user.press(screen.getByRole('link', { name: 'contact' }));

  expect(await screen.findByText(/Can't open the link/)).toBeOnTheScreen();
});

it('checks a checklist item without opening the editor', async () => {
  const app = await renderNotesCard(createChecklistHtml({ Tape: false, Rollers: false }));

  await app.pressCheckbox('Rollers');

  expect(await app.readSavedTask()).toMatchObject({
    notesHtml: createChecklistHtml({ Tape: false, Rollers: true }),
  });
});

it('opens the whole of a long note from Show all', async () => {
  const notesHtml = '<p>Line</p>'.repeat(40);
  const { user } = await renderNotesCard(notesHtml);

  await user.press(screen.getByText('Show all'));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notesHtml);
});

import { MAX_NOTES_BYTES } from '@Domain/limits';
import { MAX_TITLE_LENGTH } from '@Domain/title';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSubtask } from '../support/listFixtures';
import { renderTaskDetail } from '../support/renderTaskDetail';

const TOO_LONG_TITLE = 'a'.repeat(MAX_TITLE_LENGTH + 1);
const TOO_LONG_NOTES = `<p>${'a'.repeat(MAX_NOTES_BYTES)}</p>`;

async function renderLockedTask() {
  const subtasks = [createSubtask({ title: 'Prime' })];
  const app = await renderTaskDetail({ list: { locked: true }, task: { subtasks } });
  return {
    ...app,
    relockAndUnlock: async () => {
      await app.setAppPhase('background');
      await app.setAppPhase('active');
    },
  };
}

it.each(['Title', 'Add a subtask'])(
  'restores too long text in %j after a relock',
  async (label) => {
    const { relockAndUnlock } = await renderLockedTask();
    fireEvent.changeText(screen.getByLabelText(label), TOO_LONG_TITLE);

    await relockAndUnlock();

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(TOO_LONG_TITLE);
  },
);

it('restores too long notes after a relock', async () => {
  const { pressButton, relockAndUnlock } = await renderLockedTask();
  await pressButton('Add notes');
  fireEvent.changeText(screen.getByLabelText('Notes'), TOO_LONG_NOTES);

  await relockAndUnlock();

  expect(await screen.findByRole('alert')).toHaveTextContent(/over 200 KB/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(TOO_LONG_NOTES);
});

describe('a too long subtask title', () => {
  async function renderTooLongSubtask() {
    const app = await renderLockedTask();
    await app.pressButton('Edit Prime');
    fireEvent.changeText(screen.getByLabelText('Subtask'), TOO_LONG_TITLE);
    return app;
  }

  it('is restored after a relock', async () => {
    const { pressButton, relockAndUnlock } = await renderTooLongSubtask();

    await relockAndUnlock();
    await pressButton('Edit Prime');

    expect(screen.getByLabelText('Subtask')).toHaveDisplayValue(TOO_LONG_TITLE);
  });

  it('is not restored after the user discards it', async () => {
    const { pressButton } = await renderTooLongSubtask();

    await pressButton('Close sheet');
    await pressButton('Discard');
    await pressButton('Edit Prime');

    expect(screen.getByLabelText('Subtask')).toHaveDisplayValue('Prime');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { getQuickAdd, getRowTitles, renderListDetail } from '../support/listDetailDriver';
import { createTasks } from '../support/listFixtures';
import { advanceTime } from '../support/renderApp';

const DATE_CHIP = { name: 'Remove due date Tomorrow 14:00' };

it('puts a new task above the others', async () => {
  const { submitTitle } = await renderListDetail({ tasks: createTasks(['Sand', 'Prime']) });

  await submitTitle('Tape');

  expect(getRowTitles()).toEqual(['Tape', 'Sand', 'Prime']);
});

it('adds a task with the Add button', async () => {
  const { typeTitle, pressButton } = await renderListDetail();
  await typeTitle('Tape');

  await pressButton('Add');

  expect(getRowTitles()).toEqual(['Tape']);
});

it('has a task in the file when the app is backgrounded 100 ms later and killed', async () => {
  const { submitTitle, setAppPhase, relaunchApp, readTasks } = await renderListDetail();
  await submitTitle('Tape');

  await advanceTime(100);
  await setAppPhase('background');
  await relaunchApp();

  expect(await readTasks()).toMatchObject([{ title: 'Tape' }]);
});

it('trims the title', async () => {
  const { submitTitle, readTasks } = await renderListDetail();

  await submitTitle('  Tape ');

  expect(await readTasks()).toMatchObject([{ title: 'Tape' }]);
});

it('ignores a whitespace-only title', async () => {
  const { submitTitle, readTasks } = await renderListDetail();

  await submitTitle('   ');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(await readTasks()).toEqual([]);
});

it('keeps a title of 501 characters in the field, with a message', async () => {
  const { readTasks } = await renderListDetail();

  fireEvent.changeText(getQuickAdd(), 'a'.repeat(501));
  fireEvent(getQuickAdd(), 'submitEditing');

  expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer');
  expect(getQuickAdd()).toHaveDisplayValue('a'.repeat(501));
  expect(await readTasks()).toEqual([]);
});

it('stays empty and open, with one task, after Enter and a late autocorrect event', async () => {
  const { submitTitle } = await renderListDetail();
  await submitTitle('Buy pant');

  fireEvent.changeText(getQuickAdd(), 'Buy paint');

  expect(getRowTitles()).toHaveLength(1);
  expect(getQuickAdd()).toHaveDisplayValue('');
  expect(getQuickAdd()).toHaveProp('submitBehavior', 'submit');
});

it('accepts the next title immediately after Enter', async () => {
  const { submitTitle } = await renderListDetail();

  await submitTitle('Tape');
  await submitTitle('Tap');

  expect(getRowTitles()).toEqual(['Tap', 'Tape']);
});

describe('unsubmitted text', () => {
  it('is still in the field after leaving and opening the list again', async () => {
    const { typeTitle, pressButton } = await renderListDetail();
    await typeTitle('Buy pa');

    await pressButton('Back');
    await pressButton(/^Kitchen/);

    expect(getQuickAdd()).toHaveDisplayValue('Buy pa');
  });

  it('is still in the field after a relaunch', async () => {
    const { typeTitle, relaunchApp } = await renderListDetail();
    await typeTitle('Buy pa');

    await relaunchApp();

    expect(getQuickAdd()).toHaveDisplayValue('Buy pa');
  });
});

describe('a date phrase', () => {
  it('shows a date chip to a Pro user before Enter', async () => {
    const { typeTitle } = await renderListDetail({}, { pro: true });

    await typeTitle('Tape tomorrow 2pm');

    expect(screen.getByRole('button', DATE_CHIP)).toBeOnTheScreen();
  });

  it('becomes the due date for a Pro user', async () => {
    const { submitTitle, readTasks } = await renderListDetail({}, { pro: true });

    await submitTitle('Tape tomorrow 2pm');

    const expectedDueAt = new Date(2027, 0, 10, 14).toISOString();
    expect(await readTasks()).toMatchObject([{ title: 'Tape', dueAt: expectedDueAt }]);
  });

  it('stays in the title when its chip is removed', async () => {
    const { typeTitle, pressButton, readTasks } = await renderListDetail({}, { pro: true });
    await typeTitle('Tape tomorrow 2pm');

    await pressButton(DATE_CHIP.name);
    await pressButton('Add');

    expect(await readTasks()).toMatchObject([{ title: 'Tape tomorrow 2pm', dueAt: null }]);
  });

  it('stays in the title for a free user', async () => {
    const { submitTitle, readTasks } = await renderListDetail();

    await submitTitle('Tape tomorrow 2pm');

    expect(await readTasks()).toMatchObject([{ title: 'Tape tomorrow 2pm', dueAt: null }]);
  });

  it('loses its chip after a refund', async () => {
    const { typeTitle, refundPro } = await renderListDetail({}, { pro: true });
    await typeTitle('Tape tomorrow 2pm');

    await refundPro();

    expect(screen.queryByRole('button', DATE_CHIP)).toBeNull();
  });
});

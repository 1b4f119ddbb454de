import { AppText } from '@Components/AppText';
import { screen } from '@testing-library/react-native';
import { seedTimer } from '../../dev/seedTimer';
import { advanceTime } from '../support/renderApp';
import {
  LOCKED_LIST_PATH,
  lockedList,
  querySecretElements,
  renderLockedList,
  SECRET_TITLE,
} from '../support/renderLockedList';

jest.mock('@Components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@Components/AppText').AppText),
}));

beforeEach(() => jest.mocked(AppText).mockClear());

function hasEverRenderedSecret() {
  return jest.mocked(AppText).mock.calls.some(([{ children }]) => children === SECRET_TITLE);
}

function getListsHeading() {
  return screen.getByRole('heading', { name: 'Lists' });
}

describe('as the last list at launch', () => {
  const settings = { lastListPath: LOCKED_LIST_PATH };

  it('opens after authentication', async () => {
    await renderLockedList('authenticated', { settings });
    await advanceTime(100);

    expect(hasEverRenderedSecret()).toBe(true);
  });

  it('shows Lists on cancel, without ever rendering task text', async () => {
    await renderLockedList('canceled', { settings });
    await advanceTime(100);

    expect(getListsHeading()).toBeOnTheScreen();
    expect(hasEverRenderedSecret()).toBe(false);
  });
});

it('prompts once for the list, a task and its timer', async () => {
  const { pressButton, fakes } = await renderLockedList('authenticated');

  await pressButton('Gifts');
  await pressButton(SECRET_TITLE);
  await pressButton('Focus');

  expect(fakes.authenticator.getPromptCount()).toBe(1);
});

it('prompts again after the user has left the list', async () => {
  const { pressButton, fakes } = await renderLockedList('authenticated');
  await pressButton('Gifts');
  await pressButton('Back');

  await pressButton('Gifts');

  expect(fakes.authenticator.getPromptCount()).toBe(2);
});

it('also locks an unlocked file with the same id', async () => {
  const { pressButton } = await renderLockedList('canceled', {
    files: { 'Copy.sheaf': { ...lockedList, locked: false } },
  });

  await pressButton('Copy');

  expect(hasEverRenderedSecret()).toBe(false);
});

it('locks an unlocked file with the same id when it is the last list at launch', async () => {
  const { pressButton, relaunchApp, fakes } = await renderLockedList('authenticated', {
    files: { 'Copy.sheaf': { ...lockedList, locked: false } },
  });
  await pressButton('Copy');
  await advanceTime(5000);

  await relaunchApp(() => {
    jest.mocked(AppText).mockClear();
    fakes.authenticator.setOutcome('canceled');
    // The scan that would find the locked file never finishes.
    fakes.storage.appFiles.listDirectory = () => new Promise(() => {});
  });
  await advanceTime(100);

  expect(fakes.authenticator.getPromptCount()).toBe(2);
  expect(hasEverRenderedSecret()).toBe(false);
});

it('stays locked and asks for a passcode when the device has none', async () => {
  const { pressButton } = await renderLockedList('noPasscode');

  await pressButton('Gifts');

  expect(screen.getByText(/^Locked lists need a passcode/)).toBeOnTheScreen();
  expect(hasEverRenderedSecret()).toBe(false);
});

describe('in the background', () => {
  async function renderRelockedTask() {
    const app = await renderLockedList('authenticated');
    await app.pressButton('Gifts');
    await app.pressButton(SECRET_TITLE);
    await app.pressButton('Task options');
    await app.setAppPhase('background');
    return app;
  }

  it('unmounts its screens and open sheets', async () => {
    await renderRelockedTask();

    expect(querySecretElements()).toHaveLength(0);
    expect(screen.queryByRole('button', { name: 'Delete task' })).toBeNull();
  });

  it('does not prompt until the app returns', async () => {
    const { fakes } = await renderRelockedTask();

    expect(fakes.authenticator.getPromptCount()).toBe(1);
  });

  it('returns to the same task after authentication', async () => {
    const { setAppPhase } = await renderRelockedTask();

    await setAppPhase('active');

    expect(screen.getByDisplayValue(SECRET_TITLE)).toBeOnTheScreen();
  });

  it('returns to Lists when authentication is canceled', async () => {
    const { fakes, setAppPhase } = await renderRelockedTask();
    fakes.authenticator.setOutcome('canceled');

    await setAppPhase('active');

    expect(getListsHeading()).toBeOnTheScreen();
  });
});

describe('with a timer on one of its tasks', () => {
  function renderLockedTimer() {
    const timer = { list: lockedList, taskId: lockedList.tasks[0].id, elapsedSeconds: 60 };
    return renderLockedList('canceled', {
      prepareFakes: ({ keyValueStore }) => seedTimer(keyValueStore, timer),
    });
  }

  it('names only the mode in the minimized bar', async () => {
    await renderLockedTimer();

    expect(screen.getByRole('button', { name: 'Open timer, Stopwatch' })).toBeOnTheScreen();
  });

  it('does not open the timer when authentication is canceled', async () => {
    const { pressButton } = await renderLockedTimer();

    await pressButton(/^Open timer/);

    expect(getListsHeading()).toBeOnTheScreen();
    expect(hasEverRenderedSecret()).toBe(false);
  });
});

it.each([
  ['canceled', false],
  ['authenticated', true],
] as const)(
  'after a refund, with authentication %s, opens: %s',
  async (outcome, expectedIsOpen) => {
    const { pressButton } = await renderLockedList(outcome, { pro: false });

    await pressButton('Gifts');

    expect(hasEverRenderedSecret()).toBe(expectedIsOpen);
  },
);

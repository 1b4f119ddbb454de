import { createFakeAuthenticator } from '../../dev/fakeAuthenticator';
import { createFakeScreenPrivacy } from '../../dev/fakeScreenPrivacy';
import { createListHarness } from '../../tests/support/createListHarness';
import { createList } from '../../tests/support/listFixtures';
import { createLockStore } from './lockStore';

const diary = createList({ name: 'Diary', locked: true });
const gifts = createList({ name: 'Gifts', locked: true });
const kitchen = createList({ name: 'Kitchen' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createLockHarness(otherFiles = {}) {
  const listStores = await createListHarness({
    files: { 'Diary.sheaf': diary, 'Gifts.sheaf': gifts, 'Kitchen.sheaf': kitchen, ...otherFiles },
  });
  const dependencies = {
    ...listStores,
    authenticator: createFakeAuthenticator(),
    screenPrivacy: createFakeScreenPrivacy(),
  };
  const lock = createLockStore(dependencies);
  lock.startEffects();
  return {
    ...dependencies,
    lock,
    isAuthorized: (list) => lock.getState().authorizedIds.has(list.id),
  };
}

describe('authorization', () => {
  it.each([
    ['an unlocked list', 0, [kitchen]],
    ['several locked lists', 1, [diary, gifts]],
    ['an unlocked version of a locked list', 1, [{ ...diary, locked: false }]],
    ['locked content that is not in the library', 1, [createList({ locked: true })]],
  ])('for %s prompts %i times', async (_description, expectedPromptCount, contents) => {
    const { lock, authenticator } = await createLockHarness();

    await lock.authorizeContent(contents);

    expect(authenticator.getPromptCount()).toBe(expectedPromptCount);
  });

  it('is needed for an unlocked version while the locked file is unreadable', async () => {
    const { lock, library, authenticator, putList } = await createLockHarness();
    putList('Diary.sheaf', '{"cut off');
    void library.refreshLibrary();
    await jest.advanceTimersByTimeAsync(1000);

    await lock.authorizeContent([{ ...diary, locked: false }]);

    expect(authenticator.getPromptCount()).toBe(1);
  });

  it('covers only the requested list', async () => {
    const { lock, getKey } = await createLockHarness();

    await lock.authorizeList(getKey('Diary.sheaf'));

    expect([...lock.getState().authorizedIds]).toEqual([diary.id]);
  });

  it('shares one prompt between concurrent requests', async () => {
    const { lock, authenticator } = await createLockHarness();

    await Promise.all([lock.authorizeContent([diary]), lock.authorizeContent([diary])]);

    expect(authenticator.getPromptCount()).toBe(1);
  });

  it.each(['canceled', 'failed', 'noPasscode'])(
    'is refused for the outcome %s',
    async (outcome) => {
      const { lock, authenticator } = await createLockHarness();
      authenticator.setOutcome(outcome);

      await expect(lock.authorizeContent([diary])).resolves.toBe(false);
    },
  );

  it('is refused when the system prompt rejects', async () => {
    const { lock, authenticator } = await createLockHarness();
    authenticator.setOutcome(Promise.reject(new Error('No current activity')));

    await expect(lock.authorizeContent([diary])).resolves.toBe(false);
  });
});

describe('relocking', () => {
  it.each([
    ['background', false],
    ['inactive', true],
  ])('in the phase %s leaves the list authorized: %s', async (phase, expectedIsAuthorized) => {
    const { lock, lifecycle, isAuthorized } = await createLockHarness();
    await lock.authorizeContent([diary]);

    lifecycle.setPhase(phase);

    expect(isAuthorized(diary)).toBe(expectedIsAuthorized);
  });

  it.each([
    ['is skipped when the passcode screen backgrounds the app', 'authenticated', true],
    ['happens when the user leaves the app during a prompt', 'canceled', false],
  ])('%s', async (_description, outcome, expectedIsAuthorized) => {
    const { lock, lifecycle, authenticator, isAuthorized } = await createLockHarness();
    await lock.authorizeContent([diary]);
    authenticator.setOutcome(outcome);

    const pendingAuthorization = lock.authorizeContent([gifts]);
    lifecycle.setPhase('background');
    await pendingAuthorization;

    expect(isAuthorized(diary)).toBe(expectedIsAuthorized);
  });

  it('waits for the last screen of the list', async () => {
    const { lock, isAuthorized } = await createLockHarness();
    await lock.authorizeContent([diary]);
    lock.retainAuthorization(diary.id);

    const releaseSecondScreen = lock.retainAuthorization(diary.id);
    releaseSecondScreen();
    await jest.advanceTimersByTimeAsync(0);

    expect(isAuthorized(diary)).toBe(true);
  });
});

it.each([
  ['hidden while a list is authorized', [], true],
  ['still hidden after the relock in the background', ['background'], true],
  ['shown again after the app returns relocked', ['background', 'active'], false],
])('the app switcher image is %s', async (_description, phases, expectedIsHidden) => {
  const { lock, lifecycle, screenPrivacy } = await createLockHarness();
  await lock.authorizeContent([diary]);

  phases.forEach((phase) => lifecycle.setPhase(phase));

  expect(screenPrivacy.isContentHidden()).toBe(expectedIsHidden);
});

describe('setListLocked', () => {
  it('writes the lock without waiting for the debounce', async () => {
    const { lock, getKey, getSavedList } = await createLockHarness();

    await lock.setListLocked(getKey('Kitchen.sheaf'), true);

    expect(getSavedList('Kitchen.sheaf').locked).toBe(true);
  });

  it('removes the lock from every file with the id', async () => {
    const { lock, getKey, getEntry } = await createLockHarness({ 'Diary 2.sheaf': diary });

    await lock.setListLocked(getKey('Diary.sheaf'), false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getEntry('Diary.sheaf').isLocked).toBe(false);
  });
});

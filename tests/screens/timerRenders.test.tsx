import { AppText } from '@Components/AppText';
import { advanceTime } from '../support/renderApp';
import { renderTaskDetail } from '../support/renderTaskDetail';

jest.mock('@Components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@Components/AppText').AppText),
}));

async function renderStopwatch() {
  const app = await renderTaskDetail();
  await app.pressButton('Focus');
  await app.pressButton('Start');
  return app;
}

async function listTextsRenderedByThirdTick() {
  await advanceTime(2000);
  jest.mocked(AppText).mockClear();
  await advanceTime(1000);
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => children);
}

it('renders only the dial on a tick', async () => {
  await renderStopwatch();

  expect(await listTextsRenderedByThirdTick()).toEqual([':03', 'Started at 09:41']);
});

it('renders only the digits of the minimized bar on a tick', async () => {
  const { pressButton } = await renderStopwatch();

  await pressButton('Minimize');

  expect(await listTextsRenderedByThirdTick()).toEqual(['00:03']);
});

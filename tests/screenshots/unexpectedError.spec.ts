import { captureState } from '../support/captureState';

captureState('unexpected-error', 'Unexpected error on opening notes', async ({ app }) => {
  await app.pressButton('Kitchen');
  await app.pressButton('Measure the worktop');
  await app.pressButton(/notes/i);
});

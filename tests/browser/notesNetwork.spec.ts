import { expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test as appTest } from '../support/browserApp';
import { createList, createTask } from '../support/listFixtures';
import { getEditor } from '../support/taskDetailPage';

const REQUEST_TIMEOUT_MS = 1000;

/** Adds the `server` fixture: a loopback server that records the path of each request. */
const test = appTest.extend<{ server: { origin: string; requestedPaths: string[] } }>({
  server: async ({ request }, runTest) => {
    const requestedPaths: string[] = [];
    const server = createServer(({ url }, response) => {
      requestedPaths.push(url);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    // The probe proves that a request would be recorded.
    await request.get(`${origin}/probe`);
    await runTest({ origin, requestedPaths });
    server.close();
  },
});

test('the notes of a received list load no image or script', async ({ app, page, server }) => {
  const notesHtml = `<p>Sage green</p><img src="${server.origin}/image.png"><script src="${server.origin}/script.js"></script>`;
  const content = JSON.stringify(createList({ tasks: [createTask({ notesHtml })] }));
  await page.getByRole('button', { name: 'New list' }).waitFor();
  await page.evaluate((file) => window.launcher.getFakes().fileExchange.receiveFile(file), {
    name: 'Kitchen.sheaf',
    content,
  });

  await app.pressButton('Add to my lists');
  await app.pressButton('Buy paint');
  await app.pressButton('Edit notes');
  await expect(getEditor(page)).toHaveText('Sage green');
  await page.waitForTimeout(REQUEST_TIMEOUT_MS);

  expect(server.requestedPaths).toEqual(['/probe']);
});

test('the editor page blocks an image that was not sanitized', async ({ app, page, server }) => {
  await app.launchScenario('New task');
  await app.pressButton('Add notes');

  await getEditor(page).evaluate(
    (_element, src) => new Promise((onerror) => Object.assign(new Image(), { src, onerror })),
    `${server.origin}/image.png`,
  );

  expect(server.requestedPaths).toEqual(['/probe']);
});

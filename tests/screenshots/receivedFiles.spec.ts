import { captureState } from '../support/captureState';

const ACTIONS_BY_STATE = {
  'received-preview': 'Receive a list',
  'received-match': 'Receive a changed copy of Kitchen (sample data)',
  'received-unreadable': 'Receive a damaged list',
  'received-too-large': 'Receive a 100 MB file',
  'import-markdown': 'Import Markdown',
  'import-ticktick': 'Import a TickTick backup',
  'import-rejected': 'Import a file with an ambiguous date',
};

for (const [name, action] of Object.entries(ACTIONS_BY_STATE)) {
  captureState(name, 'Sample data', ({ app }) => app.runAction(action));
}

captureState('received-progress', 'Sample data', async ({ app, page }) => {
  await app.runAction('Receive a file that never finishes downloading');
  await page.getByText('Opening the file…').waitFor();
});

captureState('import-progress', 'Fresh install', async ({ app, page }) => {
  await app.runAction('Each write takes 2 seconds');
  await app.runAction('Import a TickTick backup');
  await app.pressButton('Import 5 tasks');
  await page.getByText('1 of 3 lists').waitFor();
});

captureState('import-write-failed', 'Fresh install', async ({ app }) => {
  await app.runAction('Storage is full');
  await app.runAction('Import todo.txt');
  await app.pressButton('Import 3 tasks');
});

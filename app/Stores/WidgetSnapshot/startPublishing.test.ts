import { HABIT_FORMAT } from '@Domain/trackerFile';
import { CLOUD_LOCATION, createFakeStorage } from '../../../dev/fakeStorage';
import { createFakeWidgetPublisher } from '../../../dev/fakeWidgetPublisher';
import { launchWidgetsStore, waitForPublish } from '../../../tests/support/launchWidgetsStore';
import { createList, createTasks } from '../../../tests/support/listFixtures';
import { createWidgetSnapshot } from '../../../tests/support/widgetFixtures';
import { getWidgetMessageTitle } from '../../../tests/support/widgetStates';

const PATH = 'Kitchen.sheaf';
const kitchen = createList({ tasks: createTasks(['Buy paint']) });
const options = { files: { [PATH]: kitchen }, settings: { widgetListPath: PATH } };

async function launchWithOpenList() {
  const app = await launchWidgetsStore(options);
  const listKey = await app.openPath(PATH);
  return { app, listKey, publishSnapshot: jest.spyOn(app.widgetPublisher, 'publishSnapshot') };
}

describe('timing', () => {
  it('publishes a burst of edits once', async () => {
    const { app, listKey, publishSnapshot } = await launchWithOpenList();

    for (const title of ['Sand', 'Prime', 'Tile']) {
      await app.addTask(listKey, title);
      await jest.advanceTimersByTimeAsync(1000);
    }
    await waitForPublish();

    expect(publishSnapshot).toHaveBeenCalledTimes(1);
  });

  it('publishes a pending edit when the app goes to the background', async () => {
    const { app, listKey } = await launchWithOpenList();
    await app.addTask(listKey, 'Sand');

    app.lifecycle.setPhase('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getWidgetTitles()).toEqual(['Buy paint', 'Sand']);
  });

  it('does not publish an edit that no widget shows', async () => {
    const { app, listKey, publishSnapshot } = await launchWithOpenList();

    await app.documents.editList(listKey, (list) => ({
      ...list,
      tasks: [{ ...list.tasks[0], urgent: true }],
    }));
    await waitForPublish();

    expect(publishSnapshot).not.toHaveBeenCalled();
  });

  it('shows a failure to publish', async () => {
    const { app, listKey, publishSnapshot } = await launchWithOpenList();
    publishSnapshot.mockRejectedValue(new Error('getWidgetInfo failed'));

    await app.addTask(listKey, 'Sand');
    await waitForPublish();

    expect(app.messages.getState().message.text).toContain("Can't update the widgets");
  });
});

describe('lock', () => {
  it('hides the list as soon as it is locked', async () => {
    const { app, listKey } = await launchWithOpenList();

    await app.documents.editList(listKey, (list) => ({ ...list, locked: true }));
    await jest.advanceTimersByTimeAsync(0);

    expect(getWidgetMessageTitle(app.getTasksTimeline())).toBe('List locked');
  });

  it('never publishes a list that has a locked copy', async () => {
    const files = { [PATH]: kitchen, 'Old/Kitchen.sheaf': { ...kitchen, locked: true } };

    const app = await launchWidgetsStore({ ...options, files });

    expect(JSON.stringify(app.widgetPublisher.publishedSnapshots)).not.toContain('Buy paint');
  });

  it('discards a read that finishes after the lock', async () => {
    const { app, listKey } = await launchWithOpenList();
    const slowRead = new Promise((resolve) => setTimeout(resolve, 1000, kitchen));
    jest.spyOn(app.documents, 'readList').mockReturnValueOnce(slowRead);
    app.lifecycle.setPhase('background');

    await app.documents.editList(listKey, (list) => ({ ...list, locked: true }));
    await waitForPublish();

    expect(getWidgetMessageTitle(app.getTasksTimeline())).toBe('List locked');
  });
});

describe('data that does not load', () => {
  const previousSnapshot = createWidgetSnapshot();

  async function launchOverPreviousSnapshot(launchOptions) {
    const widgetPublisher = createFakeWidgetPublisher();
    await widgetPublisher.publishSnapshot(previousSnapshot);
    await launchWidgetsStore(launchOptions, widgetPublisher);
    return widgetPublisher.readSnapshot();
  }

  it('keeps the tasks while the location is unreachable', async () => {
    const storage = createFakeStorage();
    storage.cloudFiles.behavior.isUnreachable = true;

    const { tasks } = await launchOverPreviousSnapshot({
      storage,
      settings: { ...options.settings, ...CLOUD_LOCATION },
    });

    expect(tasks).toEqual(previousSnapshot.tasks);
  });

  it('keeps the tasks while the list file is incomplete', async () => {
    const { tasks } = await launchOverPreviousSnapshot({ ...options, files: { [PATH]: '{' } });

    expect(tasks).toEqual(previousSnapshot.tasks);
  });

  it('keeps the habits while their file is unreadable', async () => {
    const storage = createFakeStorage();
    storage.privateFiles.putFile(HABIT_FORMAT.fileName, '{');

    const { habits } = await launchOverPreviousSnapshot({ storage });

    expect(habits).toEqual(previousSnapshot.habits);
  });
});

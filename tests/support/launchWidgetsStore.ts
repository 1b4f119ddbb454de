import { createClockStore } from '@Stores/clockStore';
import { createCountdownsStore } from '@Stores/countdownsStore';
import { createHabitsStore } from '@Stores/habitsStore';
import { PUBLISH_DEBOUNCE_MS } from '@Stores/WidgetSnapshot/startPublishing';
import { createWidgetsStore } from '@Stores/widgetsStore';
import { createFakeWidgetPublisher } from '../../dev/fakeWidgetPublisher';
import { launchListStores } from './createListHarness';
import { getWidgetContent } from './widgetStates';

/** Waits for a pending list write, which restarts the debounce, and then for the debounce. */
export function waitForPublish() {
  return jest.advanceTimersByTimeAsync(2 * PUBLISH_DEBOUNCE_MS);
}

/** Starts the widgets store and its sources on 9 January 2027, and waits for the first snapshot. */
export async function launchWidgetsStore(
  options: Parameters<typeof launchListStores>[0],
  widgetPublisher = createFakeWidgetPublisher(),
) {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9, 41) });
  const harness = launchListStores(options);
  const stores = {
    clock: createClockStore(harness),
    countdowns: createCountdownsStore(harness),
    habits: createHabitsStore(harness),
  };
  const widgets = createWidgetsStore({ ...harness, ...stores, widgetPublisher });
  for (const store of [...Object.values(stores), widgets]) store.startEffects();
  await waitForPublish();

  return {
    ...harness,
    widgets,
    widgetPublisher,
    getTasksTimeline: () => widgetPublisher.readSnapshot().tasks,
    getWidgetTitles: () =>
      getWidgetContent(widgetPublisher.readSnapshot().tasks).rows.map(({ title }) => title),
  };
}

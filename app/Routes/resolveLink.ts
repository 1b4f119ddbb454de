import type { AppLink } from '@Domain/appLink';
import type { ListKey } from '@Domain/list';
import type { TextKey } from '@Locales/getText';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Stores } from '@Stores/createStores';
import type { StackParams, TabParams } from './routeParams';

export type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

/** A tab and the screens above it, which Back closes one by one. */
export interface LinkDestination {
  tab: NavigatorScreenParams<TabParams>;
  routes?: StackRoute[];
  messageKey?: TextKey;
}

export const LISTS_DESTINATION: LinkDestination = { tab: { screen: 'Lists' } };

function buildFallback(messageKey: TextKey): LinkDestination {
  return { ...LISTS_DESTINATION, messageKey };
}

/** The last opened list, else the widget's list, else the first readable one. */
function findDefaultListKey({ library, settings, widgets }: Stores): ListKey | null {
  const { lastListPath } = settings.getState();
  const entries = library.getState().entries.filter((entry) => entry.status === 'ready');
  const lastEntry = entries.find((entry) => entry.path === lastListPath);
  return (lastEntry ?? widgets.getState().listEntry ?? entries[0])?.key ?? null;
}

async function resolveListLink(
  link: Extract<AppLink, { target: 'list' | 'task' | 'quickAdd' }>,
  stores: Stores,
): Promise<LinkDestination> {
  const { library, documents, lock } = stores;
  await library.waitUntilLoaded();
  const listKey = link.listId ? library.findKeyById(link.listId) : findDefaultListKey(stores);
  if (listKey === null) return buildFallback(link.listId ? 'links.listMissing' : 'links.noLists');

  const focusQuickAdd = link.target === 'quickAdd';
  const routes: StackRoute[] = [{ name: 'ListDetail', params: { listKey, focusQuickAdd } }];
  if (link.target === 'task') {
    const { tasks } = await documents.readList(listKey);
    if (!tasks.some((task) => task.id === link.taskId)) return buildFallback('links.taskMissing');
    routes.push({ name: 'TaskDetail', params: { listKey, taskId: link.taskId } });
  }
  const isAuthorized = await lock.authorizeList(listKey);
  return isAuthorized ? { ...LISTS_DESTINATION, routes } : LISTS_DESTINATION;
}

async function resolveCountdownLink(
  countdownId: string | undefined,
  { countdowns }: Stores,
): Promise<LinkDestination> {
  if (!countdownId) return { tab: { screen: 'Countdowns' } };
  await countdowns.waitUntilLoaded();
  const countdown = countdowns.getState().countdowns.find(({ id }) => id === countdownId);
  if (!countdown || countdown.archived) return buildFallback('links.countdownMissing');
  return { tab: { screen: 'Countdowns', params: { countdownId } } };
}

async function resolveHabitLink(
  habitId: string | undefined,
  { habits }: Stores,
): Promise<LinkDestination> {
  if (!habitId) return { tab: { screen: 'Habits' } };
  await habits.waitUntilLoaded();
  const hasHabit = habits.getState().habits.some(({ id }) => id === habitId);
  if (!hasHabit) return buildFallback('links.habitMissing');
  return { tab: { screen: 'Habits' }, routes: [{ name: 'HabitDetail', params: { habitId } }] };
}

/** Waits for the data that `link` names, and authenticates if that is a locked list. */
export async function resolveLink(link: AppLink | null, stores: Stores): Promise<LinkDestination> {
  if (link === null) return buildFallback('links.openFailed');
  switch (link.target) {
    case 'lists':
      return LISTS_DESTINATION;
    case 'list':
    case 'task':
    case 'quickAdd':
      return resolveListLink(link, stores);
    case 'countdowns':
      return resolveCountdownLink(link.countdownId, stores);
    case 'habits':
      return resolveHabitLink(link.habitId, stores);
    case 'timer':
      // The timer screen authenticates for its own list.
      return { ...LISTS_DESTINATION, routes: [{ name: 'Timer' }] };
    case 'widgetList':
      return { tab: { screen: 'Settings', params: { isWidgetPickerOpen: true } } };
  }
}

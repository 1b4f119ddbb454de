const LINK_PREFIX = 'sheaf://';

/** A screen that a URL opens. Lists are named by `id`, so a link survives a move or a rename. */
export type AppLink =
  | { target: 'lists' }
  | { target: 'list'; listId: string }
  | { target: 'task'; listId: string; taskId: string }
  | { target: 'quickAdd'; listId?: string }
  | { target: 'countdowns'; countdownId?: string }
  | { target: 'habits'; habitId?: string }
  | { target: 'timer' }
  | { target: 'widgetList' };

function getPathSegments(link: AppLink): (string | undefined)[] {
  switch (link.target) {
    case 'list':
      return ['list', link.listId];
    case 'task':
      return ['task', link.listId, link.taskId];
    case 'quickAdd':
      return ['quick-add', link.listId];
    case 'countdowns':
      return ['countdowns', link.countdownId];
    case 'habits':
      return ['habits', link.habitId];
    case 'widgetList':
      return ['widget-list'];
    case 'lists':
    case 'timer':
      return [link.target];
  }
}

export function formatAppLink(link: AppLink): string {
  const segments = getPathSegments(link).filter((segment) => segment !== undefined);
  return LINK_PREFIX + segments.map(encodeURIComponent).join('/');
}

export function hasAppScheme(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX);
}

/** Returns no segments if `url` has a malformed percent escape. */
function parsePathSegments(url: string): string[] {
  const path = url.slice(LINK_PREFIX.length).replace(/[?#].*/, '');
  try {
    return path.split('/').filter(Boolean).map(decodeURIComponent);
  } catch {
    return [];
  }
}

/** Returns `null` if `url` names no screen of the app. */
export function parseAppLink(url: string): AppLink | null {
  if (!hasAppScheme(url)) return null;
  const [targetName, id, taskId] = parsePathSegments(url);
  switch (targetName?.toLowerCase()) {
    case 'lists':
      return { target: 'lists' };
    case 'list':
      return id ? { target: 'list', listId: id } : null;
    case 'task':
      return id && taskId ? { target: 'task', listId: id, taskId } : null;
    case 'quick-add':
      return { target: 'quickAdd', listId: id };
    case 'countdowns':
      return { target: 'countdowns', countdownId: id };
    case 'habits':
      return { target: 'habits', habitId: id };
    case 'timer':
      return { target: 'timer' };
    case 'widget-list':
      return { target: 'widgetList' };
    default:
      return null;
  }
}

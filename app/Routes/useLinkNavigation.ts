import { useStores } from '@Contexts/StoresContext';
import { parseAppLink } from '@Domain/appLink';
import { isJsonEqual } from '@Domain/jsonEquality';
import { getText } from '@Locales/getText';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type Route,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { type LinkDestination, resolveLink, type StackRoute } from './resolveLink';

function isSameScreen(openRoute: Route<string>, route: StackRoute): boolean {
  if (openRoute.name !== route.name) return false;
  // These screens follow their parameters, and closing the timer dismisses a finished Pomodoro.
  if (route.name === 'Tabs' || route.name === 'Timer') return true;
  const omitFocus = (params?: object): object => ({ ...params, focusQuickAdd: undefined });
  return isJsonEqual(omitFocus(openRoute.params), omitFocus(route.params));
}

/** A screen that is already open stays mounted, so it keeps its scroll position and typed text. */
function buildResetAction(state: NavigationState, destination: LinkDestination): NavigationAction {
  const tabsRoute: StackRoute = { name: 'Tabs', params: { ...destination.tab } };
  const routes = [tabsRoute, ...(destination.routes ?? [])].map((route) => {
    const openRoute = state.routes.find((candidate) => isSameScreen(candidate, route));
    return openRoute ? { ...route, key: openRoute.key } : route;
  });
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Opens the screen of each deep link, quick action and pressed notification. */
export function useLinkNavigation(): void {
  const navigation = useNavigation();
  const stores = useStores();

  useEffect(() => {
    const { links, messages } = stores;
    let latestRequestId = 0;

    async function openUrl(url: string): Promise<void> {
      latestRequestId += 1;
      const requestId = latestRequestId;
      const destination = await resolveLink(parseAppLink(url), stores);
      if (requestId !== latestRequestId) return;
      navigation.dispatch((state) => buildResetAction(state, destination));
      if (destination.messageKey) messages.showMessage(getText(destination.messageKey));
    }

    function openPendingUrl(): void {
      const url = links.takePendingUrl();
      if (url !== null) messages.reportFailure(getText('links.openFailed'), openUrl(url));
    }

    openPendingUrl();
    const unsubscribe = links.subscribe(openPendingUrl);
    return () => {
      latestRequestId += 1;
      unsubscribe();
    };
  }, [navigation, stores]);
}

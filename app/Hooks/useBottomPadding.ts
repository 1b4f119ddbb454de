import { CREATE_BUTTON_SIZE, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@Constants/layout';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that clears the home indicator and, on a tab, the tab bar and its button. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  if (isOnTab) return bottom + TAB_BAR_HEIGHT + CREATE_BUTTON_SIZE / 2 + SCREEN_MARGIN;
  return Math.max(bottom, SCREEN_MARGIN);
}

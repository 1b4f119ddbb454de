import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { CREATE_BUTTON_SIZE, MIN_HIT_SIZE, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@Constants/layout';
import { useHasOpenSheet } from '@Contexts/SheetStackContext';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useKeyboardHeight } from '@Hooks/useKeyboardHeight';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTopRouteName } from '../useTopRouteName';

const MESSAGE_DURATION_MS = 5000;
const BUTTON_FOOTER_HEIGHT = 60;
/** The height of the controls at the bottom of a route, which the bar must not cover. */
const FOOTER_HEIGHTS: Partial<Record<string, number>> = {
  Tabs: TAB_BAR_HEIGHT + CREATE_BUTTON_SIZE / 2,
  TaskDetail: BUTTON_FOOTER_HEIGHT,
  Notes: BUTTON_FOOTER_HEIGHT,
  ReceivedFile: BUTTON_FOOTER_HEIGHT,
  Import: BUTTON_FOOTER_HEIGHT,
};

export function MessageBar(): ReactNode {
  const { messages } = useStores();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const hasOpenSheet = useHasOpenSheet();
  const routeName = useTopRouteName() ?? 'Tabs';
  // Deferred, so that the edit which caused the message is painted first.
  const message = useDeferredValue(useStore(messages, (state) => state.message));
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    // Android announces the Snackbar's live region; iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (message === null) return null;
  const { id, text, action } = message;
  const paddingBottom = Math.max(keyboardHeight, bottom) + (FOOTER_HEIGHTS[routeName] ?? 0);

  function runAction(): void {
    messages.dismissMessage(id);
    action?.onPress();
  }

  return (
    <Snackbar
      key={id}
      visible
      elevation={4}
      duration={MESSAGE_DURATION_MS}
      onDismiss={() => messages.dismissMessage(id)}
      // A sheet's main action is at the bottom, so the bar moves to the top.
      wrapperStyle={hasOpenSheet ? { top, bottom: 'auto' } : { paddingBottom }}
      style={[styles.bar, { borderColor: colors.border }]}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText weight="medium" color={colors.onTabBar} numberOfLines={5} style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText weight="semiBold" color={colors.onTabBarAccent}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SCREEN_MARGIN, borderWidth: 1 },
  content: { marginHorizontal: 0, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, padding: 15 },
  action: { minHeight: MIN_HIT_SIZE, justifyContent: 'center', paddingHorizontal: 15 },
});

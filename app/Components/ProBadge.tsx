import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

/** The lock badge on an item that needs Pro. Give the control `accessibilityHint={getText('common.proHint')}`. */
export function ProBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={getText('common.pro')}
      style={[styles.badge, { backgroundColor: colors.primary }, style]}
    >
      <Lock size={10} strokeWidth={2.75} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

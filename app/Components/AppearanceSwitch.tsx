import { DURATION_MS, MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from './Touchable';

const THUMB_SIZE = 30;
const TRACK_PADDING = 3;
export const APPEARANCE_SWITCH_WIDTH = 2 * (THUMB_SIZE + TRACK_PADDING);

export function AppearanceSwitch(): ReactElement {
  const { settings } = useStores();
  const { colors, mode } = useTheme();
  const isDark = mode === 'dark';
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isDark ? 0 : THUMB_SIZE, { duration: DURATION_MS.medium }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={getText('common.darkMode')}
      aria-checked={isDark}
      onPress={() => settings.updateSettings({ appearance: isDark ? 'light' : 'dark' })}
      style={styles.hitArea}
    >
      <View style={[styles.track, { backgroundColor: colors.surface }]}>
        <Animated.View
          style={[styles.cell, styles.thumb, { backgroundColor: colors.surfaceRaised }, thumbStyle]}
        />
        <View style={styles.cell}>
          <Moon size={16} color={isDark ? colors.text : colors.textSecondary} />
        </View>
        <View style={styles.cell}>
          <Sun size={16} color={isDark ? colors.textSecondary : colors.text} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: { height: MIN_HIT_SIZE, justifyContent: 'center', paddingRight: 3 },
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  cell: { width: THUMB_SIZE, height: THUMB_SIZE, alignItems: 'center', justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
});

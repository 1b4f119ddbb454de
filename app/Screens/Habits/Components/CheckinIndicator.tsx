import { AppText } from '@Components/AppText';
import { ProgressRing } from '@Components/ProgressRing';
import { DURATION_MS, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const SIZE = 48;
const TIMING_CONFIG = { duration: DURATION_MS.medium };

interface CheckinIndicatorProps {
  checkinCount: number;
  targetPerDay: number;
  color: string;
}

/** A ring that sweeps with each check-in, and fills once the target is met. */
export function CheckinIndicator({
  checkinCount,
  targetPerDay,
  color,
}: CheckinIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const isMet = checkinCount >= targetPerDay;
  const discStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isMet ? 1 : 0, TIMING_CONFIG),
    transform: [{ scale: withTiming(isMet ? 1 : 0.5, TIMING_CONFIG) }],
  }));

  return (
    <View>
      <ProgressRing
        progress={checkinCount / targetPerDay}
        size={SIZE}
        strokeWidth={4}
        color={color}
      >
        {targetPerDay === 1 ? (
          <Plus size={20} color={colors.textSecondary} />
        ) : (
          <AppText
            variant="micro"
            weight="semiBold"
            isTabular
            maxFontSizeMultiplier={1}
            style={styles.count}
          >
            {checkinCount}/{targetPerDay}
          </AppText>
        )}
      </ProgressRing>
      <Animated.View style={[styles.disc, { backgroundColor: color }, discStyle]}>
        <Check size={24} strokeWidth={2.5} color={colors.background} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lets "18/20" clear the ring.
  count: { letterSpacing: -0.6 },
  disc: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

import { DURATION_MS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. NaN, the result of 0 / 0, counts as 0. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: string;
  trackColor?: string;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const fraction = progress > 0 ? Math.min(progress, 1) : 0;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - fraction), { duration: DURATION_MS.long }),
    // A round cap draws a dot at zero length.
    strokeOpacity: withTiming(fraction === 0 ? 0 : 1, { duration: DURATION_MS.long }),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor ?? colors.surfaceRaised} />
          <AnimatedCircle
            {...circleProps}
            stroke={color ?? colors.accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View style={styles.ring}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

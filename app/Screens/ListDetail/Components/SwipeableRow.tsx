import { AppText } from '@Components/AppText';
import { DURATION_MS, RADIUS } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const COMMIT_DISTANCE = 96;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  hueId: ThemeId;
  onCommit: () => void;
}

interface SwipeableRowProps {
  /** The row returns to its rest position when this changes, as it does when a cell is recycled. */
  resetKey: string;
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  children: ReactNode;
}

function isPastThreshold(offset: number): boolean {
  'worklet';
  return Math.abs(offset) >= COMMIT_DISTANCE;
}

/** Runs an action when the row is released past COMMIT_DISTANCE. It never stays open. */
export function SwipeableRow({
  resetKey,
  rightSwipe,
  leftSwipe,
  children,
}: SwipeableRowProps): ReactElement {
  const { playLightImpact } = useServices().haptics;
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  // A cell that is recycled during a swipe must not apply that swipe to its new task.
  const swipedKey = useSharedValue<string | null>(null);
  // Most rows are never swiped, so the backgrounds mount only during a swipe.
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => offset.set(0), [offset, resetKey]);

  function finishSwipe(direction: number): void {
    setIsSwiping(false);
    if (direction > 0) rightSwipe.onCommit();
    if (direction < 0) leftSwipe.onCommit();
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      swipedKey.set(resetKey);
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      if (swipedKey.get() !== resetKey) return;
      if (isPastThreshold(translationX) !== isPastThreshold(offset.get())) {
        scheduleOnRN(playLightImpact);
      }
      offset.set(translationX);
    })
    .onEnd((_event, isCompleted) => {
      const direction = isCompleted && isPastThreshold(offset.get()) ? Math.sign(offset.get()) : 0;
      offset.set(
        withTiming(direction * width, { duration: DURATION_MS.short }, () => {
          scheduleOnRN(finishSwipe, direction);
        }),
      );
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && <SwipeBackground action={rightSwipe} direction={1} offset={offset} />}
        {isSwiping && <SwipeBackground action={leftSwipe} direction={-1} offset={offset} />}
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

interface SwipeBackgroundProps {
  action: SwipeAction;
  direction: 1 | -1;
  offset: SharedValue<number>;
}

function SwipeBackground({ action, direction, offset }: SwipeBackgroundProps): ReactElement {
  const { colors, hues } = useTheme();
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.sign(offset.get()) === direction ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.background,
        direction > 0 ? styles.leading : styles.trailing,
        { backgroundColor: hues[action.hueId].fill },
        visibilityStyle,
      ]}
    >
      <action.icon size={20} color={colors.onPrimary} />
      <AppText weight="medium" color={colors.onPrimary}>
        {action.label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card, overflow: 'hidden' },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
  },
  // Each stops short of the far corners, where its color would outline the clipped card.
  leading: { left: 0, right: RADIUS.card },
  trailing: { left: RADIUS.card, right: 0, justifyContent: 'flex-end' },
});

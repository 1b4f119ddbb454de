import { DURATION_MS } from '@Constants/layout';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { DraggedCard, Point } from '../hooks/useCardDrag';

const LIFT_SCALE = 0.03;

interface LiftedCardProps {
  card: DraggedCard;
  pointer: SharedValue<Point>;
  borderRadius: number;
  rotationDegrees: number;
  isVerticalOnly?: boolean;
  children: ReactNode;
}

/** The copy of a card that follows the pointer, above the list. */
export function LiftedCard({
  card,
  pointer,
  borderRadius,
  rotationDegrees,
  isVerticalOnly = false,
  children,
}: LiftedCardProps): ReactElement {
  const { left, top, width, grabPoint } = card;
  const liftProgress = useSharedValue(0);

  useEffect(() => liftProgress.set(withTiming(1, { duration: DURATION_MS.short })), [liftProgress]);

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isVerticalOnly ? 0 : pointer.get().x - grabPoint.x },
      { translateY: pointer.get().y - grabPoint.y },
      { rotate: `${liftProgress.get() * rotationDegrees}deg` },
      { scale: 1 + liftProgress.get() * LIFT_SCALE },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.card, { left, top, width, borderRadius }, dragStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', pointerEvents: 'none', boxShadow: '0 10px 24px #00000047' },
});

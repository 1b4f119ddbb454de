import { DURATION_MS } from '@Constants/layout';
import { type ReactElement, type Ref, useState } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

/** A larger index change means that FlashList recycled the cell for another row. */
const MAX_SLIDE_ROW_COUNT = 3;

interface SlidingCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** A FlashList cell that slides when a row above it is added, removed or dragged past it. */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState({ index, isSliding: false });
  if (position.index !== index) {
    setPosition({ index, isSliding: Math.abs(index - position.index) <= MAX_SLIDE_ROW_COUNT });
  }
  const transitionDuration = position.isSliding && !isMotionReduced ? DURATION_MS.medium : 0;

  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        { transitionProperty: 'top', transitionTimingFunction: 'ease-out', transitionDuration },
      ]}
    />
  );
}

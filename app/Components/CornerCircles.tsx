import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const CIRCLE_SIZE = 132;

/** Two translucent circles in a card's top right corner. The card needs `overflow: 'hidden'`. */
export function CornerCircles({ color }: { color: string }): ReactElement {
  return (
    <>
      <View style={[styles.circle, styles.upper, { backgroundColor: color }]} />
      <View style={[styles.circle, styles.lower, { backgroundColor: color }]} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    opacity: 0.11,
    pointerEvents: 'none',
  },
  upper: { top: -62, right: -32 },
  lower: { top: 8, right: -72 },
});

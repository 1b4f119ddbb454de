import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

const DIVIDER_HEIGHT = 1;

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows. Each row draws a RowDivider above itself, and the card clips the first one. */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export function RowDivider({ inset = 46 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { marginLeft: inset, backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_HEIGHT },
  divider: { height: DIVIDER_HEIGHT },
});

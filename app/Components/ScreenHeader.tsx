import { MIN_HIT_SIZE } from '@Constants/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The width kept free on each side of the centered title. */
  sideWidth?: number;
}

export function ScreenHeader({
  title,
  leading,
  trailing,
  sideWidth = MIN_HIT_SIZE,
}: ScreenHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: sideWidth }, title === undefined && styles.flexible]}>
        {leading}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="header"
          isCentered
          numberOfLines={fontScale > 1 ? 2 : 1}
          style={styles.flexible}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing, { minWidth: sideWidth }]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An IconButton's circle is inset by 3, which aligns it with the screen margin.
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 13,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  trailing: { justifyContent: 'flex-end' },
  flexible: { flex: 1 },
});

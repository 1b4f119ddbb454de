import { MIN_HIT_SIZE } from '@Constants/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  color?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, color, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="section"
        color={color}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HIT_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1, marginVertical: 8 },
});

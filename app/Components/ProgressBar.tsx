import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface ProgressBarProps {
  /** Shown under the bar, such as "3 of 12 lists". */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = totalCount === 0 ? 0 : Math.round((100 * completedCount) / totalCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <AppText variant="label" isSecondary isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingVertical: 8 },
  bar: { height: 8, borderRadius: RADIUS.pill },
});

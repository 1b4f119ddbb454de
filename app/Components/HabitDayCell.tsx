import { applyOpacity } from '@Constants/theme';
import type { TextVariant } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { Habit, HabitDay } from '@Domain/habit';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

const CELL_RADIUS = 11;
const FILL_OPACITY = 0.14;
const MAX_FONT_SCALE = 1.4;

interface HabitDayCellProps {
  habit: Habit;
  day: HabitDay;
  text: string;
  textVariant: TextVariant;
  isOutlined: boolean;
  /** The border of a day that is neither met nor outlined. */
  unmetBorderColor?: string;
  style: StyleProp<ViewStyle>;
}

/** One day of a habit. It fills from the bottom as its check-ins approach the target. */
export function HabitDayCell({
  habit,
  day: { count, isMet },
  text,
  textVariant,
  isOutlined,
  unmetBorderColor = 'transparent',
  style,
}: HabitDayCellProps): ReactElement {
  const { textSecondary } = useTheme().colors;
  const { foreground } = useTrackerColor(habit);
  const percent = Math.min(count / habit.targetPerDay, 1) * 100;
  const fillColor = applyOpacity(foreground, FILL_OPACITY);

  return (
    <View style={[styles.cell, style]}>
      <View style={[styles.fill, { height: `${percent}%`, backgroundColor: fillColor }]} />
      {(isOutlined || !isMet) && (
        <View
          style={[styles.border, { borderColor: isOutlined ? foreground : unmetBorderColor }]}
        />
      )}
      <AppText
        variant={textVariant}
        weight={isMet ? 'bold' : 'medium'}
        color={count > 0 ? foreground : textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CELL_RADIUS,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  border: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: CELL_RADIUS },
});

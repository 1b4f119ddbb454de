import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { getDayOfMonth } from '@Domain/calendarMonth';
import type { Habit, HabitDay } from '@Domain/habit';
import { useCheckinColors } from '@Hooks/useCheckinColors';
import { useTrackerColor } from '@Hooks/useTrackerColor';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_FONT_SCALE = 1.4;

interface CalendarDayProps {
  habit: Habit;
  day: HabitDay;
  isOutlined: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A checkbox when the target is 1. Otherwise a radio button that selects the stepper's day. */
export function CalendarDay({
  habit,
  day,
  isOutlined,
  disabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const { targetPerDay } = habit;
  const { foreground } = useTrackerColor(habit);
  const getDayColors = useCheckinColors(habit);
  const { fillColor, textColor } = getDayColors(day.count);
  const isCheckbox = targetPerDay === 1;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-label={formatDate(day.date, 'long')}
      aria-checked={isCheckbox ? day.isMet : isOutlined}
      aria-valuetext={getText('habits.dayProgress', { checkinCount: day.count, targetPerDay })}
      disabled={disabled}
      onPress={onPress}
      style={styles.hitArea}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: fillColor, borderColor: isOutlined ? foreground : 'transparent' },
        ]}
      >
        <AppText
          variant="label"
          weight={day.isMet ? 'bold' : 'medium'}
          color={textColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {getDayOfMonth(day.date)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: { height: 47, padding: 2.5 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
  },
});

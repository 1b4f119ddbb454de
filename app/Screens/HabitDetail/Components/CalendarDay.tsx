import { HabitDayCell } from '@Components/HabitDayCell';
import { Touchable } from '@Components/Touchable';
import { getDayOfMonth } from '@Domain/calendarMonth';
import type { Habit, HabitDay } from '@Domain/habit';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
      <HabitDayCell
        habit={habit}
        day={day}
        text={String(getDayOfMonth(day.date))}
        textVariant="label"
        isOutlined={isOutlined}
        style={styles.cell}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: { height: 47, padding: 3 },
  cell: { flex: 1 },
});

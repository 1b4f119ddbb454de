import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import { Stepper } from '@Components/Stepper';
import { SCREEN_MARGIN } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresContext';
import type { CalendarDate } from '@Domain/calendarDate';
import { addCalendarMonths, getMonthEnd, getMonthStart } from '@Domain/calendarMonth';
import { getCheckinCount, type Habit } from '@Domain/habit';
import { useToday } from '@Hooks/useToday';
import { formatDate, formatRelativeDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_MONTH_GRID_WIDTH, MonthGrid } from './MonthGrid';

/** Corrects any day up to today: by a tap when the target is 1, otherwise with a stepper. */
export function HabitCalendar({ habit }: { habit: Habit }): ReactElement {
  const { id, targetPerDay } = habit;
  const { haptics } = useServices();
  const { habits } = useStores();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const selectedDate = pickedDate !== null && pickedDate < today ? pickedDate : today;
  const checkinCount = getCheckinCount(habit, selectedDate);
  const hasStepper = targetPerDay > 1;
  const needsFullWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN < MIN_MONTH_GRID_WIDTH;

  function toggleCheckin(date: CalendarDate): void {
    haptics.playLightImpact();
    habits.toggleCheckin(id, date);
  }

  return (
    <RowGroup style={needsFullWidth && styles.fullWidth}>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="cardTitle" style={styles.title}>
          {formatDate(selectedDate, 'monthAndYear')}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={getText('habits.previousMonth')}
          onPress={() => setPickedDate(addCalendarMonths(selectedDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={getText('habits.nextMonth')}
          disabled={getMonthEnd(selectedDate) >= today}
          onPress={() => setPickedDate(addCalendarMonths(selectedDate, 1))}
        />
      </View>
      <MonthGrid
        habit={habit}
        monthStart={getMonthStart(selectedDate)}
        outlinedDate={hasStepper ? selectedDate : today}
        onPressDate={hasStepper ? setPickedDate : toggleCheckin}
      />
      <AppText variant="caption" isSecondary style={styles.hint}>
        {getText('habits.calendarHint')}
      </AppText>
      {hasStepper && (
        <Row
          label={formatRelativeDate(selectedDate, today)}
          description={getText('habits.dayProgress', { checkinCount, targetPerDay })}
          trailing={
            <Stepper
              value={checkinCount}
              minValue={0}
              maxValue={targetPerDay}
              decrementLabel={getText('habits.removeCheckin')}
              incrementLabel={getText('habits.addCheckin')}
              onChange={(count) => habits.setCheckinCount(id, selectedDate, count)}
            />
          }
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SCREEN_MARGIN, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingLeft: 14,
    paddingRight: 2,
  },
  title: { flex: 1, paddingVertical: 8 },
  hint: { paddingHorizontal: 14, paddingBottom: 12 },
});

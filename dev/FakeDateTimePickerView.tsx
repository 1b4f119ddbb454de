import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@Domain/calendarDate';
import { getDayOfMonth, getMonthEnd, getMonthStart, listWeeks } from '@Domain/calendarMonth';
import { formatDate, getFirstWeekdayIndex } from '@Locales/formatDate';
import type { DateTimePickerViewProps } from '@Services/DateTimePicker/dateTimePicker';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const NUMBER_COLUMN_COUNT = 6;

interface CellProps {
  text: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Cell({ text, label, isSelected, onPress }: CellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: colors.primary }]}
    >
      <AppText
        isTabular
        isCentered
        weight="medium"
        color={isSelected ? colors.onPrimary : undefined}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

function MonthGrid({ value, onChange }: DateTimePickerViewProps): ReactElement {
  const selectedDate = toCalendarDate(value);
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = listWeeks(monthStart, getMonthEnd(monthStart), getFirstWeekdayIndex());
  const addMonths = (count: number): void => setMonthStart(getMonthStart(monthStart, count));
  return (
    <View>
      <View style={styles.row}>
        <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => addMonths(-12)} />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonths(-1)} />
        <AppText variant="cardTitle" isCentered style={styles.column}>
          {formatDate(monthStart, 'monthAndYear')}
        </AppText>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonths(1)} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={() => addMonths(12)} />
      </View>
      <View style={[styles.row, styles.heading]}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="micro" isSecondary isCentered style={styles.column}>
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <Cell
                key={date}
                text={String(getDayOfMonth(date))}
                label={date}
                isSelected={date === selectedDate}
                onPress={() => onChange(toLocalInstant(date, toTimeOfDay(value)))}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface NumberGridProps {
  title: string;
  rowCount: number;
  step: number;
  selectedNumber: number;
  onSelect: (selectedNumber: number) => void;
}

function NumberGrid(props: NumberGridProps): ReactElement {
  const { title, rowCount, step, selectedNumber, onSelect } = props;
  return (
    <View>
      <AppText variant="caption" isSecondary style={styles.heading}>
        {title}
      </AppText>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: NUMBER_COLUMN_COUNT }, (_column, columnIndex) => {
            const cellNumber = (rowIndex * NUMBER_COLUMN_COUNT + columnIndex) * step;
            const text = String(cellNumber).padStart(2, '0');
            return (
              <Cell
                key={text}
                text={text}
                label={`${title} ${text}`}
                isSelected={cellNumber === selectedNumber}
                onPress={() => onSelect(cellNumber)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function TimeGrid({ value, onChange }: DateTimePickerViewProps): ReactElement {
  return (
    <View>
      <NumberGrid
        title="Hour"
        rowCount={4}
        step={1}
        selectedNumber={value.getHours()}
        onSelect={(hours) => onChange(setHours(value, hours))}
      />
      <NumberGrid
        title="Minute"
        rowCount={2}
        step={5}
        selectedNumber={value.getMinutes()}
        onSelect={(minutes) => onChange(setMinutes(value, minutes))}
      />
    </View>
  );
}

/** An inline picker for the browser and Jest. Its buttons are "2027-01-15", "Hour 14", "Minute 05". */
export function FakeDateTimePickerView(props: DateTimePickerViewProps): ReactElement {
  const Grid = props.mode === 'date' ? MonthGrid : TimeGrid;
  return props.renderContainer(<Grid {...props} />);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  heading: { paddingVertical: 8 },
  cell: { flex: 1, minHeight: MIN_HIT_SIZE, justifyContent: 'center', borderRadius: RADIUS.tile },
});

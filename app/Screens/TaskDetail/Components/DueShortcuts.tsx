import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { CalendarDate } from '@Domain/calendarDate';
import { listDueShortcuts } from '@Domain/dueOptions';
import { useToday } from '@Hooks/useToday';
import { formatDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_TILE_WIDTH = 88;

const TILES = {
  today: { Icon: Sun, hueId: 'green' },
  tomorrow: { Icon: Sunrise, hueId: 'amber' },
  nextWeek: { Icon: CalendarDays, hueId: 'violet' },
} as const;

interface DueShortcutsProps {
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function DueShortcuts({ selectedDate, onSelect }: DueShortcutsProps): ReactElement {
  const { hues } = useTheme();
  const { fontScale } = useWindowDimensions();
  const shortcuts = listDueShortcuts(useToday());

  return (
    <View style={styles.row}>
      {shortcuts.map(({ name, date }) => {
        const { Icon, hueId } = TILES[name];
        const { foreground, tint } = hues[hueId];
        return (
          <Touchable
            key={name}
            aria-label={getText(`taskDetail.due.${name}`)}
            aria-selected={date === selectedDate}
            accessibilityHint={formatDate(date, 'long')}
            onPress={() => onSelect(date)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: tint },
              date === selectedDate && { borderColor: foreground },
            ]}
          >
            <Icon size={24} color={foreground} />
            <AppText variant="label" weight="semiBold" isCentered style={styles.name}>
              {getText(`taskDetail.due.${name}`)}
            </AppText>
            <AppText variant="caption" isSecondary isCentered>
              {formatDate(date, 'short')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 12,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  name: { marginTop: 8 },
});

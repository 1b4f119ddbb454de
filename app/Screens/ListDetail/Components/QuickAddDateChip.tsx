import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { QuickAddDate } from '@Domain/quickAddDate';
import { useToday } from '@Hooks/useToday';
import { formatDueAt } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface QuickAddDateChipProps {
  date: QuickAddDate;
  onRemove: () => void;
}

export function QuickAddDateChip({ date, onRemove }: QuickAddDateChipProps): ReactElement {
  const { id, hues, colors } = useTheme();
  const dateText = formatDueAt(date.dueAt, useToday());
  return (
    <View aria-live="polite" style={styles.row}>
      <Touchable
        aria-label={getText('listDetail.quickAdd.removeDate', { date: dateText })}
        onPress={onRemove}
        style={styles.hitArea}
      >
        <Chip
          label={dateText}
          icon={Calendar}
          hue={hues[id]}
          size="large"
          trailing={<X size={16} color={colors.accent} />}
        />
      </Touchable>
      <AppText variant="caption" isSecondary numberOfLines={1} style={styles.source}>
        {getText('listDetail.quickAdd.dateSource', { phrase: date.phrase })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 4,
  },
  hitArea: { minHeight: MIN_HIT_SIZE, maxWidth: '100%', justifyContent: 'center' },
  source: { flex: 1 },
});

import { Chip } from '@Components/Chip';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useToday } from '@Hooks/useToday';
import { formatDueAt } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface QuickAddDateChipProps {
  dueAt: string;
  onRemove: () => void;
}

export function QuickAddDateChip({ dueAt, onRemove }: QuickAddDateChipProps): ReactElement {
  const { id, hues, colors } = useTheme();
  const dateText = formatDueAt(dueAt, useToday());
  return (
    <Touchable
      aria-label={getText('listDetail.quickAdd.removeDate', { date: dateText })}
      aria-live="polite"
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
  );
}

const styles = StyleSheet.create({
  hitArea: {
    minHeight: MIN_HIT_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
});

import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { FREE_TRACKER_LIMIT, type TrackerKind } from '@Domain/tracker';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ProBadge } from './ProBadge';
import { Touchable } from './Touchable';

interface AddTrackerButtonProps {
  kind: TrackerKind;
  activeCount: number;
  onPress: () => void;
}

/** Follows the last card. At the free limit it shows the limit and the lock badge. */
export function AddTrackerButton({
  kind,
  activeCount,
  onPress,
}: AddTrackerButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPro } = useProGate();
  const isAtLimit = !isPro && activeCount >= FREE_TRACKER_LIMIT;
  const label = getText(`${kind}s.add`);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isAtLimit ? getText('common.proHint') : undefined}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.border }]}
    >
      <View style={styles.labelRow}>
        <Plus size={20} color={colors.accent} />
        <AppText weight="medium" color={colors.accent} style={styles.label}>
          {label}
        </AppText>
        {isAtLimit && <ProBadge />}
      </View>
      {isAtLimit && (
        <AppText variant="caption" isSecondary isCentered>
          {getText(`${kind}s.limitReached`, { count: FREE_TRACKER_LIMIT })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: 2,
    padding: 12,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});

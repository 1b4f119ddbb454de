import { Chip } from '@Components/Chip';
import { ProBadge } from '@Components/ProBadge';
import type { TaskProps } from '@Components/TaskGate';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, MIN_HIT_SIZE } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Each hue is that of the quadrant which the flag alone selects. */
const FLAGS = [
  { name: 'urgent', icon: Zap, hueId: 'amber' },
  { name: 'important', icon: Star, hueId: 'blue' },
] as const;

export function FlagChips({ listKey, task }: TaskProps): ReactElement {
  const { tasks } = useStores();
  const { colors, hues } = useTheme();
  const { isPro, requirePro } = useProGate();
  const outlinedHue = { foreground: colors.textSecondary, tint: 'transparent' };

  function toggleFlag(name: 'urgent' | 'important'): void {
    tasks.updateTask(listKey, task.id, (current) => ({ ...current, [name]: !current[name] }));
  }

  return (
    <View style={styles.row}>
      {FLAGS.map(({ name, icon, hueId }) => (
        <Touchable
          key={name}
          role="checkbox"
          aria-label={getText(`taskDetail.${name}`)}
          aria-checked={task[name]}
          accessibilityHint={isPro ? undefined : getText('common.proHint')}
          onPress={() => requirePro('quadrantView', () => toggleFlag(name))}
          style={styles.hitArea}
        >
          <Chip
            size="large"
            label={getText(`taskDetail.${name}`)}
            icon={icon}
            hue={task[name] ? hues[hueId] : outlinedHue}
            trailing={!isPro && <ProBadge style={styles.badge} />}
            style={[styles.chip, !task[name] && { borderColor: colors.border }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_GAP, marginBottom: 10 },
  hitArea: { minHeight: MIN_HIT_SIZE, justifyContent: 'center' },
  chip: { minHeight: 34, borderWidth: 1, borderColor: 'transparent' },
  badge: { marginRight: -4 },
});

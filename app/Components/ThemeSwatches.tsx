import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { isPremiumTheme, THEME_IDS, type ThemeId } from '@Domain/themeId';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Touchable';

interface ThemeSwatchesProps {
  /** Names the group for screen readers. */
  label: string;
  selectedId: ThemeId | null;
  /** Draws a lock on the premium colors. The caller applies the Pro gate in `onSelect`. */
  hasProBadges?: boolean;
  onSelect: (themeId: ThemeId) => void;
}

export function ThemeSwatches({
  label,
  selectedId,
  hasProBadges,
  onSelect,
}: ThemeSwatchesProps): ReactElement {
  const { colors, hues, mode } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {THEME_IDS.map((themeId) => {
        const isSelected = themeId === selectedId;
        const isLocked = hasProBadges && isPremiumTheme(themeId);
        const { foreground, fill } = hues[themeId];
        return (
          <Touchable
            key={themeId}
            role="radio"
            aria-label={getText(`common.colors.${themeId}`)}
            aria-checked={isSelected}
            accessibilityHint={isLocked ? getText('common.proHint') : undefined}
            onPress={() => onSelect(themeId)}
            style={styles.hitArea}
          >
            <View style={[styles.swatch, { backgroundColor: mode === 'dark' ? foreground : fill }]}>
              {isSelected && <Check size={22} strokeWidth={2.5} color={colors.background} />}
              {!isSelected && isLocked && <Lock size={16} color={colors.background} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
  },
  hitArea: { flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 12 },
  swatch: {
    width: '100%',
    maxWidth: MIN_HIT_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** Amber is a warning and rose is an error. */
  hueId?: ThemeId;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon: Icon,
  title,
  description,
  hueId = 'amber',
  action,
  style,
}: BannerProps): ReactElement {
  const { foreground, tint } = useTheme().hues[hueId];
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon size={20} color={foreground} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText weight="medium" color={foreground}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" isSecondary>
            {description}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText weight="bold" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, paddingVertical: 11 },
  action: {
    minWidth: MIN_HIT_SIZE,
    minHeight: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

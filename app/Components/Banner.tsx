import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** With less room beside the action at the default text size, the action wraps under the text. */
const MIN_TEXT_WIDTH = 130;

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
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <Icon size={20} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={[styles.texts, { flexBasis }]}>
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
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 11 },
  action: {
    minWidth: MIN_HIT_SIZE,
    minHeight: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 11,
  },
});

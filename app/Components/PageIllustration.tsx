import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

export interface PageIllustrationProps {
  /** Drawn on the front page. Without it the page shows a checklist. */
  icon?: LucideIcon;
  /** Drawn in a circle on the page's corner. */
  badgeIcon?: LucideIcon;
  /** Defaults to the current theme. */
  hueId?: ThemeId;
}

export function PageIllustration({
  icon: Icon,
  badgeIcon: BadgeIcon,
  hueId,
}: PageIllustrationProps): ReactElement {
  const { id, colors, hues } = useTheme();
  const { foreground, fill } = hues[hueId ?? id];
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={160} height={148}>
        <G strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Rect
            x={22}
            y={16}
            width={86}
            height={112}
            rx={14}
            stroke={colors.surfaceRaised}
            transform="rotate(-10 65 72)"
          />
          <Rect
            x={38}
            y={4}
            width={92}
            height={118}
            rx={14}
            stroke={colors.textSecondary}
            fill={colors.surface}
          />
          {!Icon && (
            <>
              <Path d="M54 35l5 5 9-11M54 63l5 5 9-11" stroke={foreground} />
              <Path d="M80 35h34M80 63h26M80 91h15" stroke={colors.textSecondary} />
              <Rect x={54} y={84} width={14} height={14} rx={4} stroke={colors.textSecondary} />
            </>
          )}
        </G>
      </Svg>
      {Icon && (
        <View style={styles.pageIcon}>
          <Icon size={48} strokeWidth={1.5} color={foreground} />
        </View>
      )}
      {BadgeIcon && (
        <View style={[styles.badge, { backgroundColor: fill, borderColor: colors.background }]}>
          <BadgeIcon size={26} strokeWidth={2.5} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 160, height: 148 },
  pageIcon: { position: 'absolute', top: 36, left: 60 },
  badge: {
    position: 'absolute',
    top: 88,
    left: 102,
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADIUS.pill,
  },
});

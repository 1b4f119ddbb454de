import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { PRO_FEATURES, type ProFeature } from '@Domain/proFeature';
import type { ThemeId } from '@Domain/themeId';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const FEATURE_TILES: Record<ProFeature, { icon: LucideIcon; hueId: ThemeId }> = {
  unlimitedTrackers: { icon: InfinityIcon, hueId: 'green' },
  quadrantView: { icon: LayoutGrid, hueId: 'rose' },
  dueDates: { icon: Calendar, hueId: 'blue' },
  reminders: { icon: Bell, hueId: 'amber' },
  pomodoro: { icon: Timer, hueId: 'rose' },
  subtaskTimers: { icon: ListTree, hueId: 'teal' },
  listLock: { icon: Lock, hueId: 'violet' },
  premiumThemes: { icon: Palette, hueId: 'amber' },
};

/** Window widths, divided by the font scale, below which the longest label no longer fits. */
const MIN_WIDTH = { regularCard: 360, twoColumns: 320 };
const REGULAR_CARD = { tileSize: 44, minHeight: 76 };
const COMPACT_CARD = { tileSize: 32, minHeight: 58 };

export function FeatureGrid({ requestedFeature }: { requestedFeature?: ProFeature }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const { tileSize, minHeight } = scaledWidth < MIN_WIDTH.regularCard ? COMPACT_CARD : REGULAR_CARD;
  const flexBasis = scaledWidth < MIN_WIDTH.twoColumns ? '100%' : '40%';

  return (
    <View role="list" style={styles.grid}>
      {PRO_FEATURES.map((feature) => {
        const isRequested = feature === requestedFeature;
        const borderColor = isRequested ? colors.accent : colors.surface;
        return (
          <View
            key={feature}
            accessible
            role="listitem"
            aria-selected={isRequested}
            style={[
              styles.card,
              { flexBasis, minHeight, borderColor, backgroundColor: colors.surface },
            ]}
          >
            <IconTile {...FEATURE_TILES[feature]} size={tileSize} />
            <AppText variant="label" style={styles.label}>
              {getText(`pro.features.${feature}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});

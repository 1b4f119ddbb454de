import { CARD_GAP, RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TITLE_WIDTHS = ['45%', '60%', '35%', '52%'] as const;

/** Placeholder shapes for the Today card, the section title and the first rows. */
export function LoadingLists(): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceRaised };
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')} style={styles.rows}>
      <View style={[styles.todayCard, { backgroundColor: colors.accentTint }]} />
      <View style={[styles.sectionTitle, fill]} />
      {TITLE_WIDTHS.map((width, index) => (
        <View
          key={width}
          style={[
            styles.card,
            { backgroundColor: colors.surface, opacity: 1 - index / TITLE_WIDTHS.length },
          ]}
        >
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill, { width }]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  todayCard: { height: 112, borderRadius: RADIUS.card },
  sectionTitle: {
    width: 52,
    height: 16,
    marginTop: 14,
    marginBottom: 10,
    borderRadius: RADIUS.pill,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADIUS.card,
  },
  tile: { width: 44, height: 44, borderRadius: RADIUS.tile },
  lines: { flex: 1, gap: 8 },
  title: { height: 12, borderRadius: RADIUS.pill },
  subtitle: { width: '22%', height: 10, borderRadius: RADIUS.pill },
});

import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TITLE_WIDTHS = ['45%', '60%', '35%', '52%'] as const;

/** The outlines of list cards, each fainter than the one above. */
export function LoadingRows(): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceRaised };
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')} style={styles.rows}>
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
  rows: { gap: CARD_GAP },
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

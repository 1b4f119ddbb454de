import { AppText } from '@Components/AppText';
import type { Quadrant } from '@Domain/quadrant';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANE_MAX_FONT_SCALE, QUADRANT_STYLES } from '../quadrantStyles';

const TEXT_PROPS = { maxFontSizeMultiplier: PANE_MAX_FONT_SCALE };

interface LabelProps {
  quadrant: Quadrant;
  color: string;
}

export function PaneHeader({
  quadrant,
  color,
  taskCount,
}: LabelProps & { taskCount: number }): ReactElement {
  // A description on two lines would misalign the cards of neighboring panes.
  const description =
    useIsNarrowScreen() && quadrant === 'urgentImportant'
      ? getText('listDetail.quadrants.urgentImportant.shortDescription')
      : getText(`listDetail.quadrants.${quadrant}.description`);
  return (
    <View accessible role="heading" style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" color={color} {...TEXT_PROPS}>
          {getText(`listDetail.quadrants.${quadrant}.title`)}
        </AppText>
        <AppText variant="cardTitle" color={color} isTabular {...TEXT_PROPS}>
          {taskCount}
        </AppText>
      </View>
      <AppText variant="caption" isSecondary {...TEXT_PROPS}>
        {description}
      </AppText>
    </View>
  );
}

export function EmptyPaneHint({ quadrant, color }: LabelProps): ReactElement {
  const Icon = QUADRANT_STYLES[quadrant].icon;
  return (
    <View style={styles.hint}>
      <Icon size={28} strokeWidth={1.5} color={color} />
      <AppText variant="caption" isSecondary isCentered style={styles.hintText} {...TEXT_PROPS}>
        {getText('listDetail.quadrants.empty')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 12, paddingTop: 12, paddingBottom: 8 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    overflow: 'hidden',
  },
  hintText: { maxWidth: 116 },
});

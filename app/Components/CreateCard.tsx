import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { CornerCircles } from './CornerCircles';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const CARD_PADDING = 16;
/** The width of the longest title at the default text size. */
const TITLE_WIDTH = 104;

interface CreateCardProps {
  icon: LucideIcon;
  hueId: ThemeId;
  title: string;
  description: string;
  onPress: () => void;
}

/** One cell of a wrapping row: two share a line, unless large text needs the whole width. */
export function CreateCard({
  icon,
  hueId,
  title,
  description,
  onPress,
}: CreateCardProps): ReactElement {
  const { colors, hues } = useTheme();
  const minWidth = TITLE_WIDTH * Math.min(useWindowDimensions().fontScale, 2) + 2 * CARD_PADDING;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.card, { minWidth, backgroundColor: colors.surface }]}
    >
      <View style={styles.circles}>
        <CornerCircles color={hues[hueId].foreground} />
      </View>
      <IconTile icon={icon} hueId={hueId} />
      <AppText variant="section" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" isSecondary numberOfLines={2}>
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  // Wider than a narrow card, so that the circles stay clear of the tile.
  circles: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, minWidth: 172 },
  title: { marginTop: 16, marginBottom: 2 },
});

import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const INDENT_WIDTHS = [0, 20, 32, 40];
const MAX_INDENT_WIDTH = 48;

/** Deeper levels indent less, so that a name stays readable on a narrow screen. */
export function getIndentWidth(depth: number): number {
  return INDENT_WIDTHS[depth] ?? MAX_INDENT_WIDTH;
}

interface TileCardProps extends Omit<TouchableProps, 'children' | 'style'> {
  tile: ReactNode;
  title: string;
  subtitle: string;
  subtitleColor?: string;
  /** The nesting level in a directory tree. */
  depth?: number;
  /** Shown at the end of the pressable area, such as a chevron. */
  indicator?: ReactNode;
  /** A separate control after the pressable area. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** A card with an icon tile and two lines of text. It is a button when it has `onPress`. */
export function TileCard({
  tile,
  title,
  subtitle,
  subtitleColor,
  depth = 0,
  indicator,
  trailing,
  footer,
  ...touchableProps
}: TileCardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = { marginLeft: getIndentWidth(depth), backgroundColor: colors.surface };
  const mainStyle = [styles.main, !trailing && styles.mainWithoutTrailing];
  const content = (
    <>
      {tile}
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" isSecondary color={subtitleColor}>
          {subtitle}
        </AppText>
      </View>
      {indicator}
    </>
  );

  return (
    <View style={[styles.card, cardStyle]}>
      <View style={styles.row}>
        {touchableProps.onPress ? (
          <Touchable
            aria-label={title}
            aria-valuetext={subtitle}
            style={mainStyle}
            {...touchableProps}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={mainStyle}>
            {content}
          </View>
        )}
        {trailing}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  mainWithoutTrailing: { paddingRight: 14 },
  texts: { flex: 1 },
});

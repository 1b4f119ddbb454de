import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

const NOTCH_WIDTH = 112;
const NOTCH_HEIGHT = 44;
const NOTCH_CURVE = 'M4 0C25 0 19 37 56 37S87 0 108 0';
const NOTCH_PATH = `${NOTCH_CURVE}H${NOTCH_WIDTH}V${NOTCH_HEIGHT}H0V0z`;
const CORNER_RADIUS = 20;

/** The bar's background: two flexible sides around a notch of fixed width. */
export function TabBarShape(): ReactElement {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.tabBar };
  // Fades the cards that scroll under the bar, which have almost its color in dark mode.
  const boxShadow = `0 0 16px 8px ${colors.background}`;
  return (
    <View style={[styles.shape, { boxShadow }]}>
      <View style={[styles.left, fillStyle]} />
      <View>
        <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
          <Path d={NOTCH_CURVE} fill={colors.background} />
          <Path d={NOTCH_PATH} fill={colors.tabBar} />
        </Svg>
        <View style={[styles.underNotch, fillStyle]} />
      </View>
      <View style={[styles.right, fillStyle]} />
    </View>
  );
}

// The parts overlap by 1 point, so that pixel rounding leaves no seam.
const styles = StyleSheet.create({
  shape: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  left: { flex: 1, marginRight: -1, borderTopLeftRadius: CORNER_RADIUS },
  right: { flex: 1, marginLeft: -1, borderTopRightRadius: CORNER_RADIUS },
  underNotch: { flex: 1, marginTop: -1 },
});

import { DURATION_MS } from '@Constants/layout';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@Constants/typography';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

const ANIMATION_CONFIG = { duration: DURATION_MS.long };

interface RollingNumberProps {
  /** Digits, with any separators or unit sign. */
  text: string;
  variant: TextVariant;
  color: string;
}

/** Hidden from screen readers, because each column holds all ten digits. Label its parent. */
export function RollingNumber({ text, variant, color }: RollingNumberProps): ReactElement {
  const textStyle = TEXT_STYLES[variant];
  return (
    <View aria-hidden style={styles.row}>
      <AnimatedRollingNumber
        // A release build memoizes each digit by its value alone and would keep the old color.
        key={color}
        value={0}
        formattedText={text}
        spinningAnimationConfig={ANIMATION_CONFIG}
        textProps={{ maxFontSizeMultiplier: getMaxFontScale(textStyle.fontSize) }}
        textStyle={[textStyle, styles.digit, { color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  digit: { fontVariant: ['tabular-nums'] },
});

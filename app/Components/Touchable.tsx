import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role by default, and with pressed and disabled styles. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  // A busy or checked control still shows a status, so it keeps its contrast while disabled.
  const hasStatus = pressableProps['aria-busy'] || pressableProps['aria-checked'];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && !hasStatus && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

import { DURATION_MS, MIN_HIT_SIZE } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  /** Read by screen readers; usually the task's title. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  size?: number;
}

/** A rounded box, centered in a 44-point hit area. Plays a haptic impact when pressed. */
export function Checkbox({
  label,
  isChecked,
  onChange,
  size = 24,
  style,
  ...touchableProps
}: CheckboxProps): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  function handlePress(): void {
    haptics.playLightImpact();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.hitArea, style]}
      {...touchableProps}
    >
      <Animated.View
        style={[
          styles.box,
          {
            width: size,
            height: size,
            borderRadius: size / 3,
            borderColor: isChecked ? colors.primary : colors.textSecondary,
            backgroundColor: isChecked ? colors.primary : 'transparent',
            transitionProperty: ['backgroundColor', 'borderColor'],
            transitionDuration: isMotionReduced ? 0 : DURATION_MS.short,
          },
        ]}
      >
        {isChecked && <Check size={size - 8} strokeWidth={3} color={colors.onPrimary} />}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: {
    width: MIN_HIT_SIZE,
    height: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});

import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  minValue: number;
  maxValue: number;
  /** Read by screen readers. */
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  minValue,
  maxValue,
  decrementLabel,
  incrementLabel,
  onChange,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.stepper}>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]} />
      <IconButton
        icon={Minus}
        label={decrementLabel}
        variant="plain"
        color={colors.text}
        disabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="cardTitle" isCentered isTabular style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        label={incrementLabel}
        variant="plain"
        color={colors.text}
        disabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: 10 },
  track: { position: 'absolute', top: 4, right: 0, bottom: 4, left: 0, borderRadius: RADIUS.pill },
  value: { minWidth: 24 },
});

import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** `filled` draws a circle, as in a screen header; `plain` is the icon alone, as in a row. */
  variant?: 'filled' | 'plain';
  color?: string;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'filled',
  color,
  iconSize = 20,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  const defaultColor = isFilled ? colors.text : colors.textSecondary;
  return (
    <Touchable aria-label={label} style={[styles.hitArea, style]} {...touchableProps}>
      <View style={[styles.circle, isFilled && { backgroundColor: colors.surface }]}>
        <Icon size={iconSize} color={color ?? defaultColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: { width: MIN_HIT_SIZE, height: MIN_HIT_SIZE, padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import type { Theme } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

/** `inverse` is for a button on a GradientCard. */
type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'inverse' | 'text';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** Shows a spinner in place of `icon` and disables the button. */
  isBusy?: boolean;
}

function getVariantColors(
  variant: ButtonVariant,
  { colors, hues }: Theme,
): { fill: string; content: string } {
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    secondary: { fill: colors.surface, content: colors.text },
    destructive: { fill: hues.rose.fill, content: colors.onPrimary },
    inverse: { fill: colors.onPrimary, content: colors.primary },
    text: { fill: 'transparent', content: colors.accent },
  }[variant];
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { fill, content } = getVariantColors(variant, useTheme());
  const isLargeText = useIsLargeText();
  const isText = variant === 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[styles.button, isText && styles.textButton, { backgroundColor: fill }, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        Icon && !isLargeText && <Icon size={20} color={content} />
      )}
      <AppText
        variant={isText ? 'body' : 'cardTitle'}
        weight={isText ? 'medium' : 'semiBold'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  textButton: { minHeight: MIN_HIT_SIZE },
  label: { flexShrink: 1 },
});

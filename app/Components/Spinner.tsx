import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

export function Spinner(props: ActivityIndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={getText('common.loading')}
      color={colors.accent}
      {...props}
    />
  );
}

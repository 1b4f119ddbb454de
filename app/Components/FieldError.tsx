import { useTheme } from '@Contexts/ThemeContext';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The inline message under a field. Renders nothing without `message`. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={14} color={colors.danger} />
      <AppText variant="caption" weight="medium" color={colors.danger} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingTop: 6,
  },
  text: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { PageIllustration, type PageIllustrationProps } from './PageIllustration';

interface EmptyStateProps extends PageIllustrationProps {
  title: string;
  description: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centered in its parent. Put it in a ScreenScrollView so that large text scrolls. */
export function EmptyState({
  title,
  description,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <PageIllustration {...illustrationProps} />
      <AppText role="heading" variant="display" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText isSecondary isCentered style={styles.description}>
        {description}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  title: { alignSelf: 'stretch', marginTop: 20, marginBottom: 8 },
  description: { alignSelf: 'stretch' },
  actions: { minWidth: 220, maxWidth: '100%', gap: 8, marginTop: 28 },
});

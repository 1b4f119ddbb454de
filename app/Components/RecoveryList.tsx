import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import type { AsyncValue } from '@Hooks/useAsyncValue';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { Spinner } from './Spinner';

interface RecoveryListProps<Item> {
  result: AsyncValue<Item[]>;
  /** Shown above the items. */
  hint: string;
  emptyState: ReactElement;
  failureTitle: string;
  renderItem: (item: Item) => ReactElement;
  onRetry: () => void;
}

/** The body of Earlier versions and Recently deleted, in each of its states. */
export function RecoveryList<Item extends { id: string }>({
  result,
  hint,
  emptyState,
  failureTitle,
  renderItem,
  onRetry,
}: RecoveryListProps<Item>): ReactElement {
  const paddingBottom = useBottomPadding();

  if (result.status === 'loading') return <Spinner size="large" style={styles.spinner} />;
  if (result.status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          hueId="rose"
          title={failureTitle}
          description={describeError(result.error)}
        >
          <Button label={getText('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  if (result.value.length === 0) return <ScreenScrollView>{emptyState}</ScreenScrollView>;
  return (
    <FlatList
      data={result.value}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <AppText variant="label" weight="regular" isSecondary isCentered style={styles.hint}>
          {hint}
        </AppText>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  hint: { paddingBottom: 8 },
});

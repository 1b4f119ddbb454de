import { DURATION_MS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { ListKey } from '@Domain/list';
import { useReturnToLists } from '@Hooks/useReturnToLists';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';
import { Spinner } from './Spinner';

// Most lists load within the delay, so their spinner never shows.
const SPINNER_ANIMATION = FadeIn.delay(DURATION_MS.long).duration(DURATION_MS.short);

interface ListPlaceholderProps {
  name?: string;
  children: ReactNode;
}

/** The screen that ListGate draws in place of a list's content. */
export function ListPlaceholder({ name, children }: ListPlaceholderProps): ReactElement {
  return (
    <ScreenLayout>
      <ScreenHeader title={name} leading={<BackButton />} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </ScreenLayout>
  );
}

export function LoadingList({ name }: { name?: string }): ReactElement {
  return (
    <ListPlaceholder name={name}>
      <Animated.View entering={SPINNER_ANIMATION} style={styles.spinner}>
        <Spinner size="large" />
      </Animated.View>
    </ListPlaceholder>
  );
}

export function MissingList(): ReactElement {
  const returnToLists = useReturnToLists();
  return (
    <ListPlaceholder>
      <EmptyState
        icon={SearchX}
        title={getText('lock.gate.missingTitle')}
        description={getText('lock.gate.missingDescription')}
      >
        <Button label={getText('lock.gate.backToLists')} onPress={returnToLists} />
      </EmptyState>
    </ListPlaceholder>
  );
}

interface UnreadableListProps {
  listKey: ListKey;
  name?: string;
  error: Error;
}

export function UnreadableList({ listKey, name, error }: UnreadableListProps): ReactElement {
  const { documents, messages } = useStores();
  const navigation = useNavigation();
  const title = getText('lock.gate.unreadableTitle');
  return (
    <ListPlaceholder name={name}>
      <EmptyState
        icon={TriangleAlert}
        hueId="rose"
        title={title}
        description={describeError(error)}
      >
        <Button
          label={getText('common.retry')}
          onPress={() => messages.reportFailure(title, documents.retrySave(listKey))}
        />
        <Button
          variant="text"
          label={getText('lock.gate.earlierVersions')}
          onPress={() => navigation.navigate('EarlierVersions', { listKey })}
        />
      </EmptyState>
    </ListPlaceholder>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, justifyContent: 'center' } });

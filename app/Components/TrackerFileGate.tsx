import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { TrackerKind } from '@Domain/tracker';
import { describeError } from '@Locales/describeError';
import { getText } from '@Locales/getText';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';
import { Spinner } from './Spinner';

interface TrackerFileGateProps {
  kind: TrackerKind;
  children: ReactNode;
}

/** Renders `children` once the file of `kind` is loaded, and shows its read and save errors. */
export function TrackerFileGate({ kind, children }: TrackerFileGateProps): ReactElement {
  const store = useStores()[`${kind}s`];
  const status = useStore(store, (state) => state.status);
  const loadError = useStore(store, (state) => state.loadError);
  const saveError = useStore(store, (state) => state.saveError);

  if (status === 'loading') return <Spinner style={styles.spinner} />;
  if (status === 'unreadable') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          hueId="rose"
          title={getText(`${kind}s.unreadableTitle`)}
          description={`${describeError(loadError)}\n${getText('trackers.fileUntouched')}`}
        >
          <Button label={getText('common.retry')} onPress={store.retryLoad} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      {saveError !== null && (
        <Banner
          icon={TriangleAlert}
          hueId="rose"
          title={getText(`${kind}s.notSaved`)}
          description={describeError(saveError)}
          action={{ label: getText('common.retry'), onPress: store.retrySave }}
          style={styles.banner}
        />
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP },
});

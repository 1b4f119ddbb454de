import { IconButton } from '@Components/IconButton';
import { ScreenHeader } from '@Components/ScreenHeader';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { useStores } from '@Contexts/StoresContext';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

export function TimerLayout({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const hasActiveTimer = useStore(useStores().timer, (state) => state.activeTimer !== null);
  const closeLabel = getText(hasActiveTimer ? 'timer.minimize' : 'common.close');
  return (
    <ScreenLayout>
      <ScreenHeader
        leading={
          <IconButton icon={ChevronDown} label={closeLabel} onPress={() => navigation.goBack()} />
        }
      />
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // The glow behind the dial is wider than the screen.
  content: { gap: 12, justifyContent: 'space-around', overflow: 'hidden' },
});

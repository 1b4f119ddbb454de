import { TimerBar } from '@Components/TimerBar';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTopRouteName } from '../useTopRouteName';

/** Shows the minimized timer above `children`. The bar then takes over the top safe-area inset. */
export function TimerBarLayout({ children }: { children: ReactNode }): ReactElement {
  const { timer } = useStores();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasTimer = useStore(timer, (state) => (state.activeTimer ?? state.finishedTimer) !== null);
  const isBarVisible = useTopRouteName() !== 'Timer' && hasTimer;
  const contentInsets = useMemo(
    () => (isBarVisible ? { ...insets, top: 0 } : insets),
    [insets, isBarVisible],
  );

  return (
    <View style={[styles.layout, { backgroundColor: colors.background }]}>
      {isBarVisible && (
        <View style={{ paddingTop: insets.top }}>
          <TimerBar onPress={() => navigation.navigate('Timer')} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });

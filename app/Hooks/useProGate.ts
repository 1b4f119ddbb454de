import { useStores } from '@Contexts/StoresContext';
import type { ProFeature } from '@Domain/proFeature';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

interface ProGate {
  isPro: boolean;
  /**
   * Calls `onUnlocked` at once for a Pro user. Otherwise opens the Paywall, and calls it when the
   * Paywall closes after a purchase.
   */
  requirePro: (feature: ProFeature, onUnlocked: () => void) => void;
}

export function useProGate(): ProGate {
  const { settings, pro } = useStores();
  const navigation = useNavigation();
  const isPro = useStore(settings, (state) => state.pro);

  const requirePro = useCallback<ProGate['requirePro']>(
    (feature, onUnlocked) => {
      if (settings.getState().pro) {
        onUnlocked();
        return;
      }
      pro.deferAction(onUnlocked);
      navigation.navigate('Paywall', { feature });
    },
    [navigation, pro, settings],
  );

  return { isPro, requirePro };
}

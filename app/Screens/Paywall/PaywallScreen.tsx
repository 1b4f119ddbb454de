import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { RadialGlow } from '@Components/RadialGlow';
import { ScreenLayout } from '@Components/ScreenLayout';
import { ScreenScrollView } from '@Components/ScreenScrollView';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import type { StackScreenProps } from '@Routes/routeParams';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckoutPanel } from './Components/CheckoutPanel';
import { FeatureGrid } from './Components/FeatureGrid';
import { PaywallHero } from './Components/PaywallHero';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const { pro } = useStores();
  const { isPro } = useProGate();
  const paddingBottom = useBottomPadding();

  // Runs on unmount, so that Back and the swipe gesture also continue the user's action.
  useEffect(() => pro.resolveDeferredAction, [pro]);

  return (
    <ScreenLayout>
      <View style={styles.backdrop}>
        <RadialGlow size={620} style={styles.glow} />
      </View>
      <View style={styles.body}>
        <IconButton
          icon={X}
          label={getText('common.close')}
          onPress={() => navigation.goBack()}
          style={styles.closeButton}
        />
        <ScreenScrollView contentContainerStyle={styles.content}>
          <View style={styles.spacer} />
          <PaywallHero isPro={isPro} />
          <FeatureGrid requestedFeature={route.params?.feature} />
        </ScreenScrollView>
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        {isPro ? (
          <Button
            label={getText('pro.continue')}
            onPress={() => navigation.goBack()}
            style={styles.continueButton}
          />
        ) : (
          <CheckoutPanel />
        )}
        <AppText variant="micro" weight="regular" isSecondary isCentered>
          {getText('pro.footnote')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  glow: { top: -200 },
  body: { flex: 1 },
  closeButton: { position: 'absolute', top: 6, left: 13, zIndex: 1 },
  content: { paddingBottom: CARD_GAP },
  // Bounded, so that the content does not move when a notice makes the footer taller.
  spacer: { flexGrow: 1, maxHeight: 36 },
  footer: { gap: 4, paddingTop: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  continueButton: { marginBottom: CARD_GAP },
});

import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { DURATION_MS, RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

const CHECK_ANIMATION = ZoomIn.duration(DURATION_MS.long);

export function PaywallHero({ isPro }: { isPro: boolean }): ReactElement {
  const { colors, hues } = useTheme();
  return (
    <View style={styles.hero}>
      <View
        style={[styles.icon, { boxShadow: `0 4px 24px ${applyOpacity(colors.primary, 0.55)}` }]}
      >
        <AppIcon size={76} />
        {isPro && (
          <Animated.View
            entering={CHECK_ANIMATION}
            style={[styles.check, { backgroundColor: hues.green.foreground }]}
          >
            <Check size={18} strokeWidth={3} color={colors.background} />
          </Animated.View>
        )}
      </View>
      <AppText role="heading" aria-live="polite" variant="display" isCentered style={styles.title}>
        {getText(isPro ? 'pro.unlockedTitle' : 'pro.title')}
      </AppText>
      <AppText isSecondary isCentered>
        {getText(isPro ? 'pro.unlockedSubtitle' : 'pro.subtitle')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: 12, paddingBottom: 14 },
  icon: { borderRadius: 20 },
  check: {
    position: 'absolute',
    right: -10,
    bottom: -6,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  title: { marginTop: 12, marginBottom: 4, fontSize: 34, lineHeight: 42 },
});

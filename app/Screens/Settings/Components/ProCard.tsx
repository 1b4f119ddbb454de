import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { GradientCard } from '@Components/GradientCard';
import { Touchable } from '@Components/Touchable';
import { useTheme } from '@Contexts/ThemeContext';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function ProCard(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isPro } = useProGate();
  const textGroup = isPro ? 'settings.hasPro' : 'settings.getPro';
  const title = getText(`${textGroup}.title`);
  const description = getText(`${textGroup}.description`);

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => navigation.navigate('Paywall')}
    >
      <GradientCard style={styles.card}>
        <AppIcon size={40} />
        <View style={styles.texts}>
          <AppText variant="cardTitle" color={colors.onPrimary}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.onPrimary}>
            {description}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.onPrimary} />
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { TimerDigits } from '@Components/TimerDigits';
import { Touchable } from '@Components/Touchable';
import { CARD_GAP, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ActiveTimer } from '@Domain/timer';
import { useTimerTitle } from '@Hooks/useTimerTitle';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface OtherTimerCardProps {
  otherTimer: ActiveTimer;
  onReplace: () => void;
}

export function OtherTimerCard({ otherTimer, onReplace }: OtherTimerCardProps): ReactElement {
  const navigation = useNavigation();
  const { foreground, tint } = useTheme().hues.amber;
  const title = useTimerTitle(otherTimer);
  return (
    <View style={styles.container}>
      <Touchable
        accessibilityHint={getText('timer.other.showHint')}
        onPress={() => navigation.navigate('Timer')}
        style={[styles.card, { backgroundColor: tint }]}
      >
        <View style={styles.texts}>
          <AppText weight="medium" color={foreground}>
            {getText(`timer.other.${otherTimer.state}`)}
          </AppText>
          <AppText variant="caption" isSecondary numberOfLines={1}>
            {title}
          </AppText>
        </View>
        <TimerDigits timer={otherTimer} color={foreground} />
        <ChevronRight size={18} color={foreground} />
      </Touchable>
      <Button label={getText('timer.other.replace')} onPress={() => onReplace()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: CARD_GAP },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});

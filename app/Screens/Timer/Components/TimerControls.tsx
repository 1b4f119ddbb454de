import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimerPhase } from '../hooks/useTargetTimer';
import { OtherTimerCard } from './OtherTimerCard';

interface TimerControlsProps {
  phase: TimerPhase;
  onStart: () => void;
  onStop: () => void;
}

export function TimerControls({ phase, onStart, onStop }: TimerControlsProps): ReactElement {
  const navigation = useNavigation();
  switch (phase.name) {
    case 'blocked':
      return <OtherTimerCard otherTimer={phase.activeTimer} onReplace={onStart} />;
    case 'active':
      return (
        <ActiveControls
          isRunning={phase.activeTimer.state === 'running'}
          disabled={phase.isStopping}
          onStop={onStop}
        />
      );
    case 'ready':
      return (
        <View style={styles.controls}>
          <RoundButton
            icon={Play}
            label={getText('timer.start')}
            isPrimary
            isIconFilled
            onPress={onStart}
          />
        </View>
      );
    case 'finished':
      return (
        <View style={styles.controls}>
          <RoundButton icon={RotateCcw} label={getText('timer.again')} onPress={onStart} />
          <RoundButton
            icon={Check}
            label={getText('common.done')}
            isPrimary
            onPress={() => navigation.goBack()}
          />
        </View>
      );
  }
}

interface ActiveControlsProps {
  isRunning: boolean;
  disabled: boolean;
  onStop: () => void;
}

function ActiveControls({ isRunning, disabled, onStop }: ActiveControlsProps): ReactElement {
  const { timer } = useStores();
  const toggleProps = isRunning
    ? { icon: Pause, label: getText('timer.pause'), onPress: timer.pauseTimer }
    : { icon: Play, label: getText('timer.resume'), onPress: timer.resumeTimer };
  return (
    <View style={styles.controls}>
      <RoundButton
        icon={Square}
        label={getText('timer.stop')}
        isIconFilled
        disabled={disabled}
        onPress={onStop}
      />
      <RoundButton {...toggleProps} isPrimary isIconFilled disabled={disabled} />
    </View>
  );
}

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isIconFilled?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function RoundButton({
  icon: Icon,
  label,
  isPrimary,
  isIconFilled,
  disabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = isPrimary ? colors.onPrimary : colors.text;
  const circleStyle = isPrimary
    ? {
        backgroundColor: colors.primary,
        boxShadow: `0 2px 18px ${applyOpacity(colors.primary, 0.55)}`,
      }
    : { backgroundColor: colors.surface };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, circleStyle]}>
        <Icon size={28} color={iconColor} fill={isIconFilled ? iconColor : 'none'} />
      </View>
      <AppText weight="medium" isCentered maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  button: { width: 120, alignItems: 'center', gap: 6 },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

import { MIN_HIT_SIZE, RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ActiveTimer } from '@Domain/timer';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useTimerTitle } from '@Hooks/useTimerTitle';
import { getText } from '@Locales/getText';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TimerDigits } from './TimerDigits';
import { Touchable } from './Touchable';

interface TimerBarProps {
  onPress: () => void;
}

/** The minimized timer. Renders nothing unless a timer is active or has just finished. */
export function TimerBar({ onPress }: TimerBarProps): ReactNode {
  const { timer } = useStores();
  const { hues } = useTheme();
  const { activeTimer, stopStatus, finishedTimer } = useStore(timer);

  if (stopStatus === 'failed') {
    return (
      <BarLayout
        icon={CircleAlert}
        title={getText('timer.unsaved.title')}
        fillColor={hues.rose.fill}
        action={{
          icon: RotateCw,
          label: getText('timer.unsaved.retry'),
          onPress: () => void timer.stopTimer(),
        }}
        onPress={onPress}
      />
    );
  }
  if (finishedTimer) {
    return (
      <BarLayout
        icon={CircleCheck}
        title={getText('timer.bar.finished')}
        fillColor={hues.green.fill}
        action={{
          icon: X,
          label: getText('timer.bar.dismiss'),
          onPress: timer.dismissFinishedTimer,
        }}
        onPress={onPress}
      />
    );
  }
  return activeTimer && <ActiveTimerBar activeTimer={activeTimer} onPress={onPress} />;
}

function ActiveTimerBar({
  activeTimer,
  onPress,
}: TimerBarProps & { activeTimer: ActiveTimer }): ReactElement {
  const { timer } = useStores();
  const { colors } = useTheme();
  const title = useTimerTitle(activeTimer);
  const isRunning = activeTimer.state === 'running';
  const contentColor = isRunning ? colors.onPrimary : colors.text;
  const action = isRunning
    ? { icon: Pause, label: getText('timer.bar.pause'), onPress: timer.pauseTimer }
    : { icon: Play, label: getText('timer.bar.resume'), onPress: timer.resumeTimer };

  return (
    <BarLayout
      icon={Timer}
      title={title}
      fillColor={isRunning ? colors.primary : colors.surfaceRaised}
      contentColor={contentColor}
      action={action}
      onPress={onPress}
    >
      <TimerDigits timer={activeTimer} color={contentColor} />
    </BarLayout>
  );
}

interface BarLayoutProps extends TimerBarProps {
  icon: LucideIcon;
  title: string;
  fillColor: string;
  /** Defaults to `onPrimary`. */
  contentColor?: string;
  action: { icon: LucideIcon; label: string; onPress: () => void };
  children?: ReactNode;
}

function BarLayout({
  icon: Icon,
  title,
  fillColor,
  contentColor,
  action,
  onPress,
  children,
}: BarLayoutProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const color = contentColor ?? colors.onPrimary;
  return (
    <View style={[styles.bar, { backgroundColor: fillColor }]}>
      <Touchable
        aria-label={getText('timer.bar.open', { title })}
        onPress={() => onPress()}
        style={styles.summary}
      >
        {!isLargeText && <Icon size={20} color={color} />}
        <AppText weight="medium" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {children}
      </Touchable>
      <IconButton variant="plain" color={color} {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 4,
    paddingRight: 2,
    borderRadius: RADIUS.card,
  },
  summary: {
    flex: 1,
    minHeight: MIN_HIT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
  title: { flex: 1 },
});

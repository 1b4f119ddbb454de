import { AppText } from '@Components/AppText';
import { ProgressRing } from '@Components/ProgressRing';
import { RadialGlow } from '@Components/RadialGlow';
import { RollingNumber } from '@Components/RollingNumber';
import { DURATION_MS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { type CalendarDate, toCalendarDate, toTimeOfDay } from '@Domain/calendarDate';
import type { TimerMode } from '@Domain/list';
import {
  type ActiveTimer,
  getDisplaySeconds,
  getPomodoroEndTime,
  POMODORO_SECONDS,
} from '@Domain/timer';
import { useElapsedSeconds } from '@Hooks/useElapsedSeconds';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useToday } from '@Hooks/useToday';
import { formatShortDate, formatTime } from '@Locales/formatDate';
import { formatDuration, formatTimerDigits } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import Color from 'color';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

const DIAL_SIZE = 300;
/** The window space that the rest of the screen needs. The dial shrinks to leave it free. */
const RESERVED_SIZE = { width: 80, height: 470 };
/** The part of the reserved height that is text, and grows with the font scale. */
const RESERVED_TEXT_HEIGHT = 150;
const MIN_DIAL_SCALE = 0.7;
const HOUR_DIGITS_SCALE = 0.72;
const RING_ACCENT_RATIO = 0.35;
const CHECK_ANIMATION = ZoomIn.duration(DURATION_MS.long);

function useDialScale(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const reservedHeight = RESERVED_SIZE.height + (fontScale - 1) * RESERVED_TEXT_HEIGHT;
  const size = Math.min(DIAL_SIZE, width - RESERVED_SIZE.width, height - reservedHeight);
  return Math.max(MIN_DIAL_SCALE, size / DIAL_SIZE);
}

function describeTimer(timer: ActiveTimer | null, today: CalendarDate): string {
  if (!timer) return getText('timer.ready');
  if (timer.state === 'paused') return getText('timer.paused');
  const endTime = getPomodoroEndTime(timer);
  if (endTime) return getText('timer.endsAt', { time: formatTime(toTimeOfDay(endTime)) });
  const startTime = new Date(timer.startedAt);
  const startDate = toCalendarDate(startTime);
  return startDate === today
    ? getText('timer.startedAt', { time: formatTime(toTimeOfDay(startTime)) })
    : getText('timer.startedOn', { date: formatShortDate(startDate, today) });
}

interface TimerDialProps {
  mode: TimerMode;
  /** Null before the start. */
  timer: ActiveTimer | null;
}

/** The ring empties over a Pomodoro, and fills once a minute for the stopwatch. */
export function TimerDial({ mode, timer }: TimerDialProps): ReactElement {
  const today = useToday();
  const seconds = getDisplaySeconds(mode, useElapsedSeconds(timer));
  const progress =
    mode === 'pomodoro'
      ? seconds / POMODORO_SECONDS
      : (seconds % secondsInMinute) / secondsInMinute;

  return (
    <Dial
      progress={progress}
      caption={describeTimer(timer, today)}
      isPaused={timer?.state === 'paused'}
    >
      <DialDigits seconds={seconds} />
    </Dial>
  );
}

/** Only hours and minutes roll: motion on every second would distract from the work. */
function DialDigits({ seconds }: { seconds: number }): ReactElement {
  const { colors } = useTheme();
  const scale = useDialScale() * (seconds < secondsInHour ? 1 : HOUR_DIGITS_SCALE);
  const digits = formatTimerDigits(seconds);
  const secondsIndex = digits.lastIndexOf(':');
  return (
    <View
      accessible
      role="timer"
      aria-label={digits}
      style={[styles.digits, { transform: [{ scale }] }]}
    >
      <RollingNumber text={digits.slice(0, secondsIndex)} variant="timer" color={colors.text} />
      <AppText variant="timer" isTabular>
        {digits.slice(secondsIndex)}
      </AppText>
    </View>
  );
}

export function FinishedDial(): ReactElement {
  const { colors } = useTheme();
  const scale = useDialScale();
  return (
    <Dial
      progress={1}
      caption={getText('timer.added', { duration: formatDuration(POMODORO_SECONDS) })}
    >
      <Animated.View entering={CHECK_ANIMATION} style={styles.check}>
        <Check size={72 * scale} strokeWidth={2.5} color={colors.accent} />
      </Animated.View>
      <AppText role="alert" variant="display">
        {getText('timer.finished')}
      </AppText>
    </Dial>
  );
}

interface DialProps {
  progress: number;
  /** Shown inside the ring, or under it when large text would not fit. */
  caption: string;
  isPaused?: boolean;
  children: ReactNode;
}

function Dial({ progress, caption, isPaused, children }: DialProps): ReactElement {
  const { colors } = useTheme();
  const scale = useDialScale();
  const isLargeText = useIsLargeText();
  const captionText = (
    <AppText isSecondary isCentered>
      {caption}
    </AppText>
  );
  // In dark mode, `primary` alone has too little contrast with the track in most themes.
  const ringColor = Color(colors.primary).mix(Color(colors.accent), RING_ACCENT_RATIO).hex();
  return (
    <View style={styles.dial}>
      {!isPaused && <RadialGlow size={1.8 * DIAL_SIZE * scale} />}
      <ProgressRing
        progress={progress}
        size={DIAL_SIZE * scale}
        strokeWidth={14 * scale}
        color={isPaused ? colors.textSecondary : ringColor}
      >
        {children}
        {!isLargeText && captionText}
      </ProgressRing>
      {isLargeText && captionText}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', gap: 4 },
  digits: { flexDirection: 'row', justifyContent: 'center' },
  check: { marginTop: -20 },
});

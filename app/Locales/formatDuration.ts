import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { getText } from './getText';

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

/** "45 s", "50 min", "2 h" or "2 h 10 min". */
export function formatDuration(totalSeconds: number): string {
  const parts = splitSeconds(totalSeconds);
  if (totalSeconds < secondsInMinute) return getText('common.duration.seconds', parts);
  if (parts.hours === 0) return getText('common.duration.minutes', parts);
  if (parts.minutes === 0) return getText('common.duration.hours', parts);
  return getText('common.duration.hoursAndMinutes', parts);
}

/** "08:04", or "1:08:04" from one hour. */
export function formatTimerDigits(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const digits = [minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
  return hours === 0 ? digits : `${hours}:${digits}`;
}

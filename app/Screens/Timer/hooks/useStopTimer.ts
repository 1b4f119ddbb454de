import { useStores } from '@Contexts/StoresContext';
import { getElapsedSeconds } from '@Domain/timer';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that stops the timer and, once the time is saved, closes the screen. */
export function useStopTimer(): () => void {
  const { timer, messages } = useStores();
  const navigation = useNavigation();

  async function stopTimer(): Promise<void> {
    const { activeTimer } = timer.getState();
    const seconds = activeTimer ? getElapsedSeconds(activeTimer, new Date()) : 0;
    if (!(await timer.stopTimer())) return;
    if (navigation.isFocused()) navigation.goBack();
    if (seconds > 0)
      messages.showMessage(getText('timer.added', { duration: formatDuration(seconds) }));
  }

  return () => void stopTimer();
}

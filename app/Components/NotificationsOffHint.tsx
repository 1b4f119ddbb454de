import { MIN_HIT_SIZE, RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Goes under a reminder that is set. Renders nothing unless the permission blocks it. */
export function NotificationsOffHint(): ReactNode {
  const { reminders, settings } = useStores();
  const { foreground, tint } = useTheme().hues.amber;
  const isDenied = useStore(reminders, (state) => state.permission === 'denied');
  const isPro = useStore(settings, (state) => state.pro);
  if (!isDenied || !isPro) return null;

  return (
    <Touchable
      onPress={() => reminders.openNotificationSettings()}
      style={[styles.hint, { backgroundColor: tint }]}
    >
      <BellOff size={20} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.text}>
        {getText('reminders.notificationsOff')}
      </AppText>
      <ArrowUpRight size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: MIN_HIT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});

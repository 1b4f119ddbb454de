import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { Spinner } from '@Components/Spinner';
import type { CalendarDate } from '@Domain/calendarDate';
import { useToday } from '@Hooks/useToday';
import { getText } from '@Locales/getText';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface EmptyAgendaProps {
  /** Null when the screen shows open tasks by list. */
  date: CalendarDate | null;
  isLoading: boolean;
}

export function EmptyAgenda({ date, isLoading }: EmptyAgendaProps): ReactElement {
  const dateTextGroup = date === useToday() ? 'today.emptyToday' : 'today.emptyDay';
  const textGroup = date === null ? 'today.emptyLists' : dateTextGroup;
  if (isLoading) return <Spinner style={styles.container} />;
  return (
    <View style={styles.container}>
      <IconTile icon={CheckCheck} hueId="green" size={56} />
      <AppText role="heading" variant="header" isCentered style={styles.title}>
        {getText(`${textGroup}.title`)}
      </AppText>
      <AppText isSecondary isCentered>
        {getText(`${textGroup}.description`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 20,
  },
  title: { marginTop: 8 },
});

import { useStores } from '@Contexts/StoresContext';
import { type Countdown, getDaysLeft } from '@Domain/countdown';
import { useToday } from '@Hooks/useToday';
import { formatDaysLeft } from '@Locales/describeCountdown';
import { formatLongDate } from '@Locales/formatDate';
import { getText } from '@Locales/getText';
import Archive from 'lucide-react-native/icons/archive';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { CountdownFormSheet } from './CountdownFormSheet';
import { CountdownHistorySheet } from './CountdownHistorySheet';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface CountdownActionsSheetProps {
  countdown: Countdown;
  /** The main action's Button. */
  children: ReactNode;
  onClose: () => void;
}

/** A countdown's actions. Edit and History replace it with their own sheet. */
export function CountdownActionsSheet({
  countdown,
  children,
  onClose,
}: CountdownActionsSheetProps): ReactElement {
  const { countdowns } = useStores();
  const today = useToday();
  const [sheetName, setSheetName] = useState<'actions' | 'edit' | 'history'>('actions');
  const { id, title, targetDate, archived } = countdown;

  if (sheetName === 'edit') return <CountdownFormSheet countdown={countdown} onClose={onClose} />;
  if (sheetName === 'history') {
    return <CountdownHistorySheet countdown={countdown} onClose={onClose} />;
  }

  function runAction(action: (countdownId: string) => void): void {
    onClose();
    action(id);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText isSecondary style={styles.subtitle}>
        {formatLongDate(targetDate, today)} · {formatDaysLeft(getDaysLeft(targetDate, today))}
      </AppText>
      {children}
      <RowGroup>
        <Row icon={Pencil} label={getText('trackers.edit')} onPress={() => setSheetName('edit')} />
        <Row
          icon={History}
          label={getText('countdowns.history')}
          onPress={() => setSheetName('history')}
        />
        {!archived && (
          <Row
            icon={Archive}
            label={getText('countdowns.archive')}
            onPress={() => runAction(countdowns.archiveCountdown)}
          />
        )}
        <Row
          icon={Trash}
          label={getText('common.delete')}
          isDestructive
          onPress={() => runAction(countdowns.deleteCountdown)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ subtitle: { marginTop: -8 } });

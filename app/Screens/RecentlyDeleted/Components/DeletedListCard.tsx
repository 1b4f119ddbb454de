import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { TileCard } from '@Components/TileCard';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '@Domain/calendarDate';
import { DELETED_LIST_RETENTION_DAYS, type DeletedList } from '@Domain/listRecovery';
import { useAsyncAction } from '@Hooks/useAsyncAction';
import { useToday } from '@Hooks/useToday';
import { getText } from '@Locales/getText';
import { runAuthorized } from '@Stores/runAuthorized';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

function describeDeletedList({ deletedAt, taskCount }: DeletedList, today: CalendarDate): string {
  const elapsedDayCount = countDaysBetween(toCalendarDate(new Date(deletedAt)), today);
  const remainingDayCount = Math.max(DELETED_LIST_RETENTION_DAYS - elapsedDayCount, 0);
  const contentText =
    taskCount === null
      ? getText('lists.row.unreadable')
      : getText('common.taskCount', { count: taskCount });
  return `${contentText} · ${getText('recovery.deleted.daysLeft', { count: remainingDayCount })}`;
}

interface DeletedListCardProps {
  deletedList: DeletedList;
  onRestored: () => void;
}

export function DeletedListCard({ deletedList, onRestored }: DeletedListCardProps): ReactElement {
  const { library, lock, messages } = useStores();
  const { colors } = useTheme();
  const today = useToday();
  const { runAction, isPending, errorText } = useAsyncAction();
  const { id, name, listId, isLocked } = deletedList;

  function restoreList(): Promise<unknown> {
    return runAuthorized(lock, [{ id: listId ?? id, locked: isLocked }], async () => {
      await library.restoreDeletedList(id);
      messages.showMessage(getText('recovery.deleted.restored', { name }));
      onRestored();
    });
  }

  return (
    <TileCard
      tile={<IconTile icon={isLocked ? Lock : ListChecks} hueId="rose" />}
      title={name}
      subtitle={errorText ?? describeDeletedList(deletedList, today)}
      subtitleColor={errorText === null ? undefined : colors.danger}
      trailing={
        <Touchable
          aria-label={getText('recovery.deleted.restoreList', { name })}
          disabled={isPending}
          onPress={() => runAction(restoreList)}
          style={styles.restoreButton}
        >
          <RotateCcw size={20} color={colors.accent} />
          <AppText variant="micro" color={colors.accent}>
            {getText('recovery.deleted.restore')}
          </AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  restoreButton: {
    minHeight: MIN_HIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
  },
});

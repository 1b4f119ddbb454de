import { NotificationsOffHint } from '@Components/NotificationsOffHint';
import { Row } from '@Components/Row';
import { RowGroup } from '@Components/RowGroup';
import type { TaskProps } from '@Components/TaskGate';
import { TimeEntriesSheet } from '@Components/TimeEntriesSheet';
import { CARD_GAP } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { restoreSchedule } from '@Domain/dueOptions';
import { setTaskDueAt, setTaskRepeat } from '@Domain/repeatingTask';
import type { TaskUpdate } from '@Domain/taskEdits';
import { getTaskSeconds } from '@Domain/timeEntries';
import { useProGate } from '@Hooks/useProGate';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeReminderOffset } from '../describeReminderOffset';
import { DueRow } from './DueRow';
import { DueSheet } from './DueSheet';
import { ReminderSheet } from './ReminderSheet';
import { RepeatSheet } from './RepeatSheet';

type SheetName = 'due' | 'repeat' | 'reminder' | 'timeEntries';

/** The due date, repeat, reminder and time spent, with the sheets that edit them. */
export function ScheduleCard({ listKey, task }: TaskProps): ReactElement {
  const { messages, tasks } = useStores();
  const { isPro, requirePro } = useProGate();
  const [[openSheet, ...nextSheets], setSheetQueue] = useState<SheetName[]>([]);
  const totalSeconds = getTaskSeconds(task);
  // A reminder counts back from the due date, so a task without one is asked for that first.
  const reminderSheets: SheetName[] = task.dueAt === null ? ['due', 'reminder'] : ['reminder'];
  if (openSheet === 'reminder' && task.dueAt === null) setSheetQueue([]);

  function updateTask(update: TaskUpdate): void {
    tasks.updateTask(listKey, task.id, update);
  }

  function clearDueDate(): void {
    updateTask((current) => setTaskDueAt(current, null));
    messages.showUndo(getText('taskDetail.due.cleared'), () =>
      updateTask((current) => restoreSchedule(current, task)),
    );
  }

  function closeSheet(): void {
    setSheetQueue(nextSheets);
  }

  return (
    <View style={styles.card}>
      <RowGroup>
        <DueRow
          task={task}
          isPro={isPro}
          onPress={() => requirePro('dueDates', () => setSheetQueue(['due']))}
          onClear={clearDueDate}
        />
        {task.dueAt !== null && (
          <Row
            icon={Repeat}
            label={getText('taskDetail.repeat.label')}
            value={getText(`taskDetail.repeat.${task.repeat ?? 'never'}`)}
            hasChevron
            hasProBadge={!isPro}
            onPress={() => requirePro('dueDates', () => setSheetQueue(['repeat']))}
          />
        )}
        <Row
          icon={Bell}
          label={getText('taskDetail.reminder.label')}
          value={describeReminderOffset(task.dueAt, task.reminderMinutesBefore)}
          hasChevron
          hasProBadge={!isPro}
          onPress={() => requirePro('reminders', () => setSheetQueue(reminderSheets))}
        />
        <Row
          icon={Timer}
          label={getText('taskDetail.timeSpent')}
          value={totalSeconds > 0 ? formatDuration(totalSeconds) : getText('taskDetail.none')}
          hasChevron
          onPress={() => setSheetQueue(['timeEntries'])}
        />
      </RowGroup>
      {task.reminderMinutesBefore !== null && <NotificationsOffHint />}

      {openSheet === 'due' && (
        <DueSheet
          dueAt={task.dueAt}
          onChange={(dueAt) => updateTask((current) => setTaskDueAt(current, dueAt))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'repeat' && (
        <RepeatSheet
          repeat={task.repeat ?? null}
          onChange={(repeat) => updateTask((current) => setTaskRepeat(current, repeat))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reminder' && task.dueAt !== null && (
        <ReminderSheet
          dueAt={task.dueAt}
          minutesBefore={task.reminderMinutesBefore}
          onChange={(reminderMinutesBefore) =>
            updateTask((current) => ({ ...current, reminderMinutesBefore }))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timeEntries' && (
        <TimeEntriesSheet listKey={listKey} task={task} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: CARD_GAP } });

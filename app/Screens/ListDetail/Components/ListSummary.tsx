import { AppText } from '@Components/AppText';
import { ProgressRing } from '@Components/ProgressRing';
import { TaskIndicator } from '@Components/TaskIndicator';
import type { Task } from '@Domain/list';
import { createTotalsSelector, type TaskTotals } from '@Domain/taskTotals';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

function formatHeadline({ openCount, doneCount }: TaskTotals): string {
  if (openCount > 0) return getText('listDetail.summary.openCount', { count: openCount });
  if (doneCount > 0) return getText('listDetail.summary.allDone');
  return getText('common.taskCount', { count: 0 });
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" isSecondary>
      {text}
    </AppText>
  );
}

/** The done count and the focused time, which each wrap as a unit. */
function Progress({ doneCount, focusedSeconds }: TaskTotals): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const doneText = getText('listDetail.summary.doneCount', { count: doneCount });
  if (focusedSeconds === 0) return doneCount > 0 && <Caption text={doneText} />;

  const duration = formatDuration(focusedSeconds);
  return isNarrowScreen ? (
    <View style={[styles.progress, styles.narrowProgress]}>
      <Caption text={doneText} />
      <TaskIndicator icon={Timer} text={duration} />
    </View>
  ) : (
    <View style={styles.progress}>
      <Caption text={`${doneText} ·`} />
      <Caption text={getText('listDetail.task.focused', { duration })} />
    </View>
  );
}

export function ListSummary({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const [selectTotals] = useState(createTotalsSelector);
  const totals = selectTotals(tasks);
  return (
    <View accessible style={styles.summary}>
      <ProgressRing progress={totals.doneCount / tasks.length} size={38} strokeWidth={4} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" isTabular>
          {formatHeadline(totals)}
        </AppText>
        <Progress {...totals} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  narrowProgress: { columnGap: 8 },
});

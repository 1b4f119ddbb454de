import { AppText } from '@Components/AppText';
import { ProgressRing } from '@Components/ProgressRing';
import type { Task } from '@Domain/list';
import { createTotalsSelector, type TaskTotals } from '@Domain/taskTotals';
import { formatDuration } from '@Locales/formatDuration';
import { getText } from '@Locales/getText';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

function formatHeadline({ openCount, doneCount }: TaskTotals): string {
  if (openCount > 0) return getText('listDetail.summary.openCount', { count: openCount });
  if (doneCount > 0) return getText('listDetail.summary.allDone');
  return getText('common.taskCount', { count: 0 });
}

function formatProgress({ doneCount, focusedSeconds }: TaskTotals): string {
  if (focusedSeconds === 0) return getText('listDetail.summary.doneCount', { count: doneCount });
  const duration = formatDuration(focusedSeconds);
  return getText('listDetail.summary.doneCountAndFocus', { count: doneCount, duration });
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
        {tasks.length > 0 && (
          <AppText variant="caption" isSecondary numberOfLines={2}>
            {formatProgress(totals)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});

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

/** Returns phrases that each wrap as a unit. */
function listProgressPhrases({ doneCount, focusedSeconds }: TaskTotals): string[] {
  const doneText = getText('listDetail.summary.doneCount', { count: doneCount });
  if (focusedSeconds === 0) return [doneText];
  const duration = formatDuration(focusedSeconds);
  return [`${doneText} ·`, getText('listDetail.task.focused', { duration })];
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
          <View style={styles.progress}>
            {listProgressPhrases(totals).map((phrase, index) => (
              <AppText key={index} variant="caption" isSecondary style={styles.phrase}>
                {phrase}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  phrase: { flexShrink: 1 },
});

import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task } from '@Domain/list';
import { getText } from '@Locales/getText';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { DueChip } from './DueChip';
import { listTaskIndicators, TaskIndicator } from './TaskIndicator';

/** A read-only task. It has a bullet in place of a checkbox, so that it does not invite a tap. */
export function TaskPreviewCard({ task }: { task: Task }): ReactElement {
  const { colors } = useTheme();
  const { title, done, dueAt } = task;
  const indicators = listTaskIndicators(task);
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      {done ? (
        <Check size={20} color={colors.accent} />
      ) : (
        <View style={[styles.bullet, { backgroundColor: colors.accent }]} />
      )}
      <View style={styles.texts}>
        <AppText
          aria-label={done ? getText('files.preview.doneTask', { title }) : title}
          weight="medium"
          isSecondary={done}
          numberOfLines={3}
          style={done && styles.doneTitle}
        >
          {title}
        </AppText>
        {(dueAt !== null || indicators.length > 0) && (
          <View style={styles.details}>
            <DueChip task={task} />
            {indicators.map((indicator) => (
              <TaskIndicator key={indicator.name} {...indicator} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  bullet: { width: 8, height: 8, margin: 6, borderRadius: RADIUS.pill },
  texts: { flex: 1, gap: 4 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});

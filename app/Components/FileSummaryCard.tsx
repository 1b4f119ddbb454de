import { useTheme } from '@Contexts/ThemeContext';
import type { ListFile } from '@Domain/list';
import { getText } from '@Locales/getText';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';

interface FileSummaryCardProps {
  fileName: string;
  lists: ListFile[];
}

function describeTasks(lists: ListFile[]): string {
  const tasks = lists.flatMap((list) => list.tasks);
  const doneCount = tasks.filter((task) => task.done).length;
  const totalText = getText('common.taskCount', { count: tasks.length });
  if (doneCount === 0) return totalText;
  return `${totalText} · ${getText('files.preview.doneCount', { count: doneCount })}`;
}

export function FileSummaryCard({ fileName, lists }: FileSummaryCardProps): ReactElement {
  const color = useTheme().colors.onPrimary;
  const title =
    lists.length === 1 ? lists[0]?.name : getText('common.listCount', { count: lists.length });
  return (
    <GradientCard style={styles.card}>
      <View style={styles.fileLine}>
        <FileText size={16} color={color} />
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fileName}
        >
          {fileName}
        </AppText>
      </View>
      <AppText role="heading" variant="display" color={color} numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="caption" color={color}>
        {describeTasks(lists)}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  fileLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fileName: { flexShrink: 1 },
});

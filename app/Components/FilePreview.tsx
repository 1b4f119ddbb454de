import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ListFile, Task } from '@Domain/list';
import { sortOpenTasksFirst } from '@Domain/taskSort';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from './BackButton';
import { FileSummaryCard } from './FileSummaryCard';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';
import { ScreenList } from './ScreenList';
import { TaskPreviewCard } from './TaskPreviewCard';
import { TaskSectionHeader } from './TaskSectionHeader';

type PreviewItem = ListFile | Task;

interface FilePreviewProps {
  title: string;
  fileName: string;
  lists: ListFile[];
  /** Shown between the summary and the tasks. */
  notice: ReactNode;
  /** The actions, fixed at the bottom. */
  children: ReactNode;
}

function isList(item: PreviewItem): item is ListFile {
  return !('title' in item);
}

function listPreviewItems(lists: ListFile[]): PreviewItem[] {
  return lists.flatMap((list) => {
    const tasks = sortOpenTasksFirst(list.tasks);
    return lists.length > 1 ? [list, ...tasks] : tasks;
  });
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  if (isList(item)) return <TaskSectionHeader title={item.name} taskCount={item.tasks.length} />;
  return (
    <View style={styles.row}>
      <TaskPreviewCard task={item} />
    </View>
  );
}

/** A whole screen that shows the lists in a file before they are added. */
export function FilePreview({
  title,
  fileName,
  lists,
  notice,
  children,
}: FilePreviewProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const items = useMemo(() => listPreviewItems(lists), [lists]);
  return (
    <ScreenLayout>
      <ScreenHeader title={title} leading={<BackButton />} />
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (isList(item) ? 'list' : 'task')}
        ListHeaderComponent={
          <View style={styles.header}>
            <FileSummaryCard fileName={fileName} lists={lists} />
            {notice}
          </View>
        }
      />
      <View style={[styles.actions, { paddingBottom, borderColor: colors.border }]}>
        {children}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  row: { paddingBottom: CARD_GAP },
  actions: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, borderTopWidth: 1 },
});

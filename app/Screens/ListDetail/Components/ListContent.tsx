import { SaveStatusBanner } from '@Components/SaveStatusBanner';
import { ScreenLayout } from '@Components/ScreenLayout';
import { CARD_GAP, SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import type { ListFile, ListKey } from '@Domain/list';
import { findTask } from '@Domain/taskEdits';
import { useDelayedRowMove } from '@Hooks/useDelayedRowMove';
import { useFocusEffect } from '@react-navigation/native';
import { selectEntry } from '@Stores/libraryStore';
import type { ListLayout } from '@Stores/listViewsStore';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useListView } from '../hooks/useListView';
import type { ScrollRequest } from '../hooks/useScrollToTask';
import { useTaskActions } from '../hooks/useTaskActions';
import { LayoutToggle } from './LayoutToggle';
import { ListHeader } from './ListHeader';
import { ListSummary } from './ListSummary';
import { QuadrantGrid } from './QuadrantGrid';
import { QuickAdd } from './QuickAdd';
import { ReorderBanner } from './ReorderBanner';
import { TaskList } from './TaskList';
import { TaskMenuSheet } from './TaskMenuSheet';

interface ListContentProps {
  listKey: ListKey;
  list: ListFile;
}

export const ListContent = memo(function ListContent({
  listKey,
  list,
}: ListContentProps): ReactElement {
  const { library } = useStores();
  const name = useStore(library, (state) => selectEntry(state, listKey)?.name ?? list.name);
  const isLocked = useStore(
    library,
    (state) => selectEntry(state, listKey)?.isLocked || list.locked,
  );
  const { view, updateView } = useListView(list.id);
  const [isReordering, setIsReordering] = useState(false);
  const [menuTaskId, setMenuTaskId] = useState<string | null>(null);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(null);
  const { displayedRows, toggledTasks, delayRowMove } = useDelayedRowMove(list.tasks);
  const actions = useTaskActions({
    listKey,
    delayRowMove,
    openTaskMenu: setMenuTaskId,
    requestScroll: setScrollRequest,
  });
  const menuTask = menuTaskId === null ? undefined : findTask(list, menuTaskId);
  const taskViewProps = { tasks: displayedRows, toggledTasks, scrollRequest, actions };
  if (isReordering && (view.layout !== 'list' || view.sort !== 'manual')) setIsReordering(false);

  useFocusEffect(
    useCallback(() => {
      library.setLastList(listKey);
    }, [library, listKey]),
  );

  const startReordering = useCallback(() => {
    updateView({ layout: 'list', sort: 'manual' });
    setIsReordering(true);
  }, [updateView]);

  const changeLayout = useCallback((layout: ListLayout) => updateView({ layout }), [updateView]);

  return (
    <ScreenLayout>
      <ListHeader
        listKey={listKey}
        name={name}
        isLocked={isLocked}
        storedTheme={list.theme}
        view={view}
        onViewChange={updateView}
        onReorder={startReordering}
      />
      <View style={styles.controls}>
        <View style={styles.summaryRow}>
          <ListSummary tasks={list.tasks} />
          <LayoutToggle layout={view.layout} onChange={changeLayout} />
        </View>
        <SaveStatusBanner listKey={listKey} />
        {isReordering ? (
          <ReorderBanner onDone={() => setIsReordering(false)} />
        ) : (
          <QuickAdd listId={list.id} isLocked={isLocked} onAdd={actions.addTask} />
        )}
      </View>
      {view.layout === 'quadrants' ? (
        <QuadrantGrid {...taskViewProps} sort={view.sort} />
      ) : (
        <TaskList
          {...taskViewProps}
          view={view}
          isReordering={isReordering}
          onViewChange={updateView}
        />
      )}
      {menuTask && (
        <TaskMenuSheet
          task={menuTask}
          view={view}
          actions={actions}
          onClose={() => setMenuTaskId(null)}
        />
      )}
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  controls: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 2 },
});

import { RetainedTextContext } from '@Contexts/RetainedTextContext';
import type { ListKey, Task } from '@Domain/list';
import { findTask } from '@Domain/taskEdits';
import { getText } from '@Locales/getText';
import { StackActions, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListGate } from './ListGate';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';

export interface TaskProps {
  listKey: ListKey;
  task: Task;
}

interface TaskGateProps {
  listKey: ListKey;
  taskId: string;
  children: (task: Task) => ReactNode;
}

/** A ListGate for one task. Shows a way back when the task is no longer in the list. */
export function TaskGate({ listKey, taskId, children }: TaskGateProps): ReactElement {
  const [retainedTexts] = useState(() => new Map<string, string | null>());
  return (
    <ListGate listKey={listKey}>
      {(list) => {
        const task = findTask(list, taskId);
        if (!task) return <MissingTask listKey={listKey} />;
        // A link can change the route's parameters; drafts must not carry over to another task.
        return (
          <RetainedTextContext key={`${listKey}/${taskId}`} value={retainedTexts}>
            {children(task)}
          </RetainedTextContext>
        );
      }}
    </ListGate>
  );
}

function MissingTask({ listKey }: { listKey: ListKey }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout>
      <ScreenHeader leading={<BackButton />} />
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={getText('taskDetail.missing.title')}
          description={getText('taskDetail.missing.description')}
        >
          <Button
            label={getText('taskDetail.missing.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('ListDetail', { listKey }))}
          />
        </EmptyState>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

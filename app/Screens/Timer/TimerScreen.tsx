import { ListGate } from '@Components/ListGate';
import { LoadingList } from '@Components/ListPlaceholders';
import { useStores } from '@Contexts/StoresContext';
import { findTask } from '@Domain/taskEdits';
import { findTimedEntry } from '@Domain/timedItem';
import type { StackScreenProps } from '@Routes/routeParams';
import type { TimerTarget } from '@Stores/timerStore';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MissingTaskNotice, NoTimerNotice, UnsavedTimeNotice } from './Components/TimerNotices';
import { TimerView } from './Components/TimerView';

export function TimerScreen({ route }: StackScreenProps<'Timer'>): ReactElement {
  const { timer } = useStores();
  const unsavedTimer = useStore(timer, (state) =>
    state.stopStatus === 'failed' ? state.activeTimer : null,
  );

  useEffect(() => () => timer.dismissFinishedTimer(), [timer]);

  if (unsavedTimer) return <UnsavedTimeNotice unsavedTimer={unsavedTimer} />;
  return route.params ? <TargetTimer target={route.params} /> : <CurrentTimer />;
}

/** Shows the timer that was active or finished when the screen opened. */
function CurrentTimer(): ReactElement {
  const { timer, library } = useStores();
  const [initialTimer] = useState(
    () => timer.getState().activeTimer ?? timer.getState().finishedTimer,
  );
  const isLibraryLoading = useStore(library, (state) => state.status === 'loading');
  const listKey = useStore(
    library,
    (state) => initialTimer && findTimedEntry(state.entries, initialTimer)?.key,
  );

  if (!initialTimer) return <NoTimerNotice />;
  if (!listKey) return isLibraryLoading ? <LoadingList /> : <MissingTaskNotice />;
  const { taskId, subtaskId } = initialTimer;
  return <TargetTimer target={{ listKey, taskId, subtaskId }} />;
}

function TargetTimer({ target }: { target: TimerTarget }): ReactElement {
  return (
    <ListGate listKey={target.listKey}>
      {(list) => {
        const task = findTask(list, target.taskId);
        return task ? <TimerView target={target} task={task} /> : <MissingTaskNotice />;
      }}
    </ListGate>
  );
}

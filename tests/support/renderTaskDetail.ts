import { formatAppLink } from '@Domain/appLink';
import type { ListFile, Task } from '@Domain/list';
import { serializeListFile } from '@Domain/listFile';
import { findTask } from '@Domain/taskEdits';
import { screen } from '@testing-library/react-native';
import { createList, createTask } from './listFixtures';
import { renderApp, type RenderOptions, triggerEvent } from './renderApp';

export const LIST_PATH = 'Kitchen.sheaf';

interface TaskDetailOptions extends RenderOptions {
  task?: Partial<Task>;
  list?: Partial<ListFile>;
}

/** Launches the app and opens the task "Buy paint" of the list "Kitchen". */
export async function renderTaskDetail(options: TaskDetailOptions = {}) {
  const { task: taskFields, list: listFields, lists = [], ...renderOptions } = options;
  const task = createTask(taskFields);
  const list = createList({ tasks: [task], ...listFields });
  const app = await renderApp({ lists: [list, ...lists], ...renderOptions });
  const link = formatAppLink({ target: 'task', listId: list.id, taskId: task.id });
  await triggerEvent(() => app.fakes.incomingLinks.openLink(link));
  await screen.findByLabelText('Title');

  return {
    ...app,
    readSavedTask: async () => findTask(await app.readSavedList(LIST_PATH), task.id),
    pressCheckbox: (name: string) => app.user.press(screen.getByRole('checkbox', { name })),
    pressRadio: (name: string) => app.user.press(screen.getByRole('radio', { name })),
    /** Replaces the task from outside the app, and accepts the change. */
    reloadWithTasks: async (buildTasks: (task: Task) => Task[]) => {
      await app.setAppPhase('background');
      app.files.putFile(LIST_PATH, serializeListFile({ ...list, tasks: buildTasks(task) }));
      await app.setAppPhase('active');
      await app.pressButton('Reload');
    },
  };
}

import { formatAppLink } from '@Domain/appLink';
import { addCalendarDays, type CalendarDate } from '@Domain/calendarDate';
import { createId } from '@Domain/id';
import { MAX_NOTES_BYTES } from '@Domain/limits';
import { buildSubtask, buildTask, type Task } from '@Domain/list';
import { serializeListFile } from '@Domain/listFile';
import { createKitchenList, createSampleList } from '../sampleLists';
import type { Seed } from '../seedFakes';
import type { MenuSection } from './menuSection';

const LIST_ID = createId();

const FORMATTED_NOTES_HTML = `
  <p>Ask for the <strong>washable matt</strong>, not <em>silk</em>.
    See the <a href="https://example.com/colors">color chart</a> first.</p>
  <ol><li><p>Fill and sand</p></li><li><p>Paint two coats</p>
    <ul><li><p>Walls: sage green</p></li><li><p>Ceiling: warm white</p></li></ul></li></ol>
  <ul data-type="taskList">
    <li data-checked="true" data-type="taskItem"><p>Masking tape</p></li>
    <li data-checked="false" data-type="taskItem"><p>Dust sheets</p></li>
  </ul>`;

/** A Pro user's list that opens on "Buy paint". */
function createTaskSeed(fields: Partial<Task> | undefined, seed: Seed = {}): Seed {
  const task = buildTask({ id: createId(), title: 'Buy paint', ...fields });
  return {
    pro: true,
    lists: [createSampleList('Kitchen', [task], { id: LIST_ID }), createSampleList('Garden', [])],
    ...seed,
    prepareFakes: (fakes) => {
      seed.prepareFakes?.(fakes);
      fakes.incomingLinks.openLink(
        formatAppLink({ target: 'task', listId: LIST_ID, taskId: task.id }),
      );
    },
  };
}

function findFullTask(today: CalendarDate): Task | undefined {
  return createKitchenList(today).tasks.find(({ title }) => title === 'Buy paint');
}

function createLongTask(today: CalendarDate): Partial<Task> {
  const subtasks = Array.from({ length: 60 }, (_, order) => {
    const title = `Compare sample ${order + 1} in daylight and again under the kitchen lamps`;
    return buildSubtask({ id: createId(), title, order });
  });
  return {
    title:
      'Buy enough washable paint for the kitchen, the hallway and the cupboard under the stairs',
    dueAt: addCalendarDays(today, -40),
    repeat: 'weekdays',
    urgent: true,
    subtasks,
    notesHtml: FORMATTED_NOTES_HTML.repeat(10),
  };
}

function createNotesAtLimit(): string {
  const paragraph = `<p>${'Sand, prime and paint two thin coats. '.repeat(8)}Let it dry.</p>`;
  const paragraphs = paragraph.repeat(Math.floor(MAX_NOTES_BYTES / paragraph.length) - 1);
  return `${`${paragraphs}<p>`.padEnd(MAX_NOTES_BYTES - '</p>'.length, '.')}</p>`;
}

export const taskDetailSection: MenuSection = {
  title: 'Task detail',
  scenarios: {
    'New task': () => createTaskSeed({}),
    'New task, free': () => createTaskSeed({}, { pro: false }),
    'Full task': (today) => createTaskSeed(findFullTask(today)),
    'Full task, refunded': (today) => createTaskSeed(findFullTask(today), { pro: false }),
    'Full task, notifications off': (today) =>
      createTaskSeed(findFullTask(today), {
        prepareFakes: ({ notifier }) => notifier.setPermission('denied'),
      }),
    'Overdue task with long content': (today) => createTaskSeed(createLongTask(today)),
    'Notes with every format': () => createTaskSeed({ notesHtml: FORMATTED_NOTES_HTML }),
    'Notes at the size limit': () => createTaskSeed({ notesHtml: createNotesAtLimit() }),
  },
  actions: {
    "Delete this scenario's task from outside": ({ lifecycle, storage }) => {
      const emptyList = createSampleList('Kitchen', [], { id: LIST_ID });
      storage.appFiles.putFile('Kitchen.sheaf', serializeListFile(emptyList));
      lifecycle.setPhase('background');
      lifecycle.setPhase('active');
    },
  },
};

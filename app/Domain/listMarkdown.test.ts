import { createSubtask, createTask } from '../../tests/support/listFixtures';
import { parseImportFile } from './import/parseImportFile';
import type { Task } from './list';
import { formatListMarkdown } from './listMarkdown';

function formatTasks(...tasks: Task[]) {
  return formatListMarkdown({ name: 'Kitchen', tasks }, (dueAt) => `due ${dueAt}`);
}

it('writes open tasks in manual order, then completed ones', () => {
  const markdown = formatTasks(
    createTask({ title: 'Plan', order: 0, done: true }),
    createTask({ title: 'Paint', order: 2 }),
    createTask({ title: 'Sand', order: 1 }),
  );

  expect(markdown).toBe('# Kitchen\n\n- [ ] Sand\n- [ ] Paint\n- [x] Plan\n');
});

it('writes the due date, notes and subtasks of a task', () => {
  const subtasks = [createSubtask({ title: 'Tape', done: true })];
  const task = createTask({
    title: 'Paint',
    dueAt: '2027-01-10',
    notesHtml: '<p>Sage</p>',
    subtasks,
  });

  expect(formatTasks(task)).toContain('- [ ] Paint (due 2027-01-10)\n  > Sage\n  - [x] Tape\n');
});

it.each([
  '2*3*4',
  '__init__ and my_file',
  '[a](b) <i>',
  'C:\\temp `x` &amp;',
  'https://example.com/_a_',
])('keeps the title %j through an import', (title) => {
  const [list] = parseImportFile('Kitchen.md', formatTasks(createTask({ title })));

  expect(list.tasks).toMatchObject([{ title }]);
});

it.each(['- tape', '1. tape', '# 4', '2.5 liters'])(
  'keeps the note %j through an import',
  (note) => {
    const notesHtml = `<p>${note}</p>`;
    const [list] = parseImportFile('Kitchen.md', formatTasks(createTask({ notesHtml })));

    expect(list.tasks).toMatchObject([{ notesHtml, subtasks: [] }]);
  },
);

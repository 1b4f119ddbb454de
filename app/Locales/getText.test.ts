import { getText } from './getText';

it.each([
  [0, 'No tasks'],
  [1, '1 task'],
  [7, '7 tasks'],
])('selects the plural form for count %i', (count, expectedText) => {
  expect(getText('common.taskCount', { count })).toBe(expectedText);
});

it('leaves placeholders and replacement patterns inside a value unchanged', () => {
  const text = getText('today.nextTaskWithDate', { title: 'Fix %{date} and $&', date: '14:00' });

  expect(text).toBe('Next: Fix %{date} and $&, 14:00');
});

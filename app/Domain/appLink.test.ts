import { type AppLink, formatAppLink, parseAppLink } from './appLink';

const LINKS: [string, AppLink][] = [
  ['sheaf://lists', { target: 'lists' }],
  ['sheaf://list/a1', { target: 'list', listId: 'a1' }],
  ['sheaf://task/a1/b2', { target: 'task', listId: 'a1', taskId: 'b2' }],
  ['sheaf://task/a%2F1/b%3F%202', { target: 'task', listId: 'a/1', taskId: 'b? 2' }],
  ['sheaf://quick-add', { target: 'quickAdd' }],
  ['sheaf://quick-add/a1', { target: 'quickAdd', listId: 'a1' }],
  ['sheaf://countdowns', { target: 'countdowns' }],
  ['sheaf://countdowns/c3', { target: 'countdowns', countdownId: 'c3' }],
  ['sheaf://habits', { target: 'habits' }],
  ['sheaf://habits/d4', { target: 'habits', habitId: 'd4' }],
  ['sheaf://timer', { target: 'timer' }],
  ['sheaf://widget-list', { target: 'widgetList' }],
];

it.each(LINKS)('formats %s', (expectedUrl, link) => {
  expect(formatAppLink(link)).toBe(expectedUrl);
});

it.each(LINKS)('parses %s', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});

it.each(['Sheaf://List/A1', 'sheaf:///list/A1/', 'sheaf://list/A1?source=shortcuts#top'])(
  'reads %s like the plain link',
  (url) => {
    expect(parseAppLink(url)).toEqual({ target: 'list', listId: 'A1' });
  },
);

it.each([
  'sheaf://',
  'sheaf://calendar',
  'sheaf://list',
  'sheaf://task/a1',
  'sheaf://list/%E0',
  'file:///timer',
])('finds no screen for %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

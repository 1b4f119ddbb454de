import { parseLinkUrl } from './notesLink';

it.each([
  ['example.com', 'https://example.com'],
  [' www.example.com/paint?id=1 ', 'https://www.example.com/paint?id=1'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['example.com/@ana', 'https://example.com/@ana'],
  ['Http://example.com/Paint', 'http://example.com/Paint'],
  ['ana@example.com', 'mailto:ana@example.com'],
  ['mailto:ana@example.com', 'mailto:ana@example.com'],
  ['+1 (555) 010-0199', 'tel:+15550100199'],
  ['555.010.0199', 'tel:5550100199'],
  ['192.0.2.1', 'https://192.0.2.1'],
])('reads %j as %s', (input, expectedUrl) => {
  expect(parseLinkUrl(input)).toBe(expectedUrl);
});

it.each(['', 'color chart', 'https://', 'javascript:window.close()', 'ftp://example.com'])(
  'rejects %j',
  (input) => {
    expect(parseLinkUrl(input)).toBeNull();
  },
);

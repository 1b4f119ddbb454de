import { isAutocorrection } from './autocorrection';

it.each([
  ['Buy pant', 'Buy paint'],
  ['Buy paint', 'Buy paint '],
  ['teh', 'The'],
  ['Ask if they dont', "Ask if they don't"],
])('treats %j changed to %j as an autocorrection', (originalText, text) => {
  expect(isAutocorrection(originalText, text)).toBe(true);
});

it.each([
  ['Bread', 'B'],
  ['Buy milk', 'Buy eggs'],
  ['Chapter 11', 'Chapter 12'],
  ['Buy paint', 'Return paint'],
])('treats %j followed by %j as new text', (originalText, text) => {
  expect(isAutocorrection(originalText, text)).toBe(false);
});

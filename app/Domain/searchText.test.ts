import { buildExcerpt, foldText, parseSearchTerms, splitByMatches } from './searchText';

function getMatches(text: string, query: string) {
  return splitByMatches(text, parseSearchTerms(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

it.each([
  ['Crème Fraîche', 'creme fraiche'],
  ['Straße', 'strasse'],
  ['ŁÓDŹ', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Mom’s', "mom's"],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it('finds no terms in whitespace', () => {
  expect(parseSearchTerms(' \t ')).toEqual([]);
});

it.each([
  ['Buy Paint, more paint', 'paint', ['Paint', 'paint']],
  ['Café São Bento', 'sao cafe', ['Café', 'São']],
  ['Cafe\u0301 table', 'cafe', ['Cafe\u0301']],
  ['Große Straße 5', 'strasse', ['Straße']],
  ['🎨 paint (2 l)', '(2', ['(2']],
])('highlights the original characters of "%s" for "%s"', (text, query, expectedMatches) => {
  expect(getMatches(text, query)).toEqual(expectedMatches);
});

it('starts an excerpt shortly before the match', () => {
  const text = 'Ask the shop on the corner whether they still have the washable matt';

  expect(buildExcerpt(text, ['matt'])).toBe('…they still have the washable matt');
});

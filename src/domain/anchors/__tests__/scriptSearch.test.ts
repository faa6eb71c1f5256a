import { layOutWords } from '../../../../dev/testing/FakePdfHost';
import { buildSearchIndex, findPhrase } from '../scriptSearch';

const INDEX = buildSearchIndex(
  ['Yes. Don’t light\nthe lamp, Renée.', 'Yes — well-known. Медведь! Yes.'].map(layOutWords),
);

test.each([
  ['dont light the', 'Don’t light the'],
  ['LAMP RENEE', 'lamp, Renée.'],
  ['well known', 'well-known.'],
  ['yes well', 'Yes — well-known.'],
  ['медве', 'Медведь!'],
])('finds "%s" as "%s"', (phrase, expectedQuote) => {
  expect(findPhrase(INDEX, phrase, 10).map((match) => match.quoteText)).toEqual([expectedQuote]);
});

test('returns matches in page order up to the limit', () => {
  expect(findPhrase(INDEX, 'yes', 2).map((match) => match.page)).toEqual([1, 2]);
});

test('finds nothing for punctuation alone', () => {
  expect(findPhrase(INDEX, '?!', 10)).toEqual([]);
});

import { findPageByLabel, getPageLabel } from '../pageLabels';

const SCRIPT = { pageCount: 5, pageLabels: ['i', 'ii', '1', '1A', ''] };

test("returns the script's own label", () => {
  expect(getPageLabel(SCRIPT, 2)).toBe('ii');
});

test('labels a page without a label by its number', () => {
  expect(getPageLabel(SCRIPT, 5)).toBe('5');
});

test.each([
  ['1', 3],
  [' 1a', 4],
  ['5', 5],
  ['6', null],
  ['', null],
])('finds "%s" at page %s', (text, expectedPage) => {
  expect(findPageByLabel(SCRIPT, text)).toBe(expectedPage);
});

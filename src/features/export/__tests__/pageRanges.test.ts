import { parsePageRange } from '../document/pageRanges';

const SCRIPT = { pageCount: 7, pageLabels: ['i', 'ii', '1', '2', '2A', '3', '4'] };
const LIBRETTO = { pageCount: 4, pageLabels: ['1-1-1', '1-1-2', '1-2-3', '2-1-4'] };

test.each([
  ['blank text', ' ', [1, 2, 3, 4, 5, 6, 7]],
  ['labels, not PDF page numbers', '1', [3]],
  ['a range with its inserted pages', '2-3', [4, 5, 6]],
  ['a list in any order and letter case', '2a, II', [2, 5]],
  ['overlapping ranges once', '1-2, 2–2A', [3, 4, 5]],
  ['"to" between the ends', 'i to 1', [1, 2, 3]],
  ['a range with no end', '3-', [6, 7]],
  ['a trailing comma', '4,', [7]],
])('reads %s', (_name, text, expectedPages) => {
  expect(parsePageRange(text, SCRIPT).pages).toEqual(expectedPages);
});

test('reads a range between labels that contain hyphens', () => {
  expect(parsePageRange('1-1-2-2-1-4', LIBRETTO).pages).toEqual([2, 3, 4]);
});

test('names the item that is not in the script', () => {
  expect(parsePageRange('1, 24B', SCRIPT).error).toEqual({ code: 'unknown', item: '24B' });
});

test('rejects a range that runs backwards', () => {
  expect(parsePageRange('3-1', SCRIPT).error).toEqual({ code: 'backwards', item: '3-1' });
});

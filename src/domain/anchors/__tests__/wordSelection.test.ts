import fc from 'fast-check';
import { layOutWords } from '../../../../dev/testing/FakePdfHost';
import {
  extendSelection,
  getQuoteContext,
  moveSelectionEdge,
  selectBetweenPoints,
  selectLineStart,
  selectWords,
} from '../wordSelection';

const WORDS = layOutWords('Nobody has lit that lamp\nsince the ferry stopped');
const BLANK_POINT = { x: 0.5, y: 0.8 };

function getWordPoint(text: string) {
  const [left, top, width, height] = WORDS.find((word) => word.text === text)!.rect;
  return { x: left + width / 2, y: top + height / 2 };
}

test('snaps a backward drag over two lines to whole words', () => {
  expect(selectBetweenPoints(1, WORDS, getWordPoint('the'), getWordPoint('that')).quoteText).toBe(
    'that lamp since the',
  );
});

test('gives two selections on one line the same top', () => {
  expect(selectWords(1, WORDS, 0, 0).rect[1]).toBe(selectWords(1, WORDS, 3, 4).rect[1]);
});

test('selects a free rectangle away from the words', () => {
  expect(selectBetweenPoints(1, WORDS, BLANK_POINT, { x: 0.7, y: 0.9 })).toMatchObject({
    quoteText: '',
    wordRange: null,
    rect: [0.5, 0.8, 0.2, 0.1].map((value) => expect.closeTo(value)),
  });
});

test('keeps a free rectangle inside the page', () => {
  const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(point, point, (from, to) => {
      const [left, top, width, height] = selectBetweenPoints(1, [], from, to).rect;
      expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
      expect(Math.max(left + width, top + height)).toBeLessThanOrEqual(1 + 1e-9);
    }),
    { seed: 1 },
  );
});

test('extends a selection by one word', () => {
  expect(extendSelection(selectWords(1, WORDS, 4, 4), WORDS, 'end').quoteText).toBe('lamp since');
});

test('does not extend a selection before the first word', () => {
  expect(extendSelection(selectWords(1, WORDS, 0, 0), WORDS, 'start').quoteText).toBe('Nobody');
});

test('keeps the start of a selection while its end moves', () => {
  const delta = { x: getWordPoint('that').x - getWordPoint('lit').x, y: 0 };
  expect(moveSelectionEdge(selectWords(1, WORDS, 1, 2), WORDS, 'end', delta).quoteText).toBe('has lit that');
});

test('selects the first word of the line at a height', () => {
  expect(selectLineStart(1, WORDS, getWordPoint('ferry').y).quoteText).toBe('since');
});

test('returns the words around a rectangle', () => {
  expect(getQuoteContext(WORDS, selectWords(1, WORDS, 2, 3).rect, 1)).toEqual({
    before: 'has',
    quote: 'lit that',
    after: 'lamp',
  });
});

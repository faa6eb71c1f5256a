import { extractPhrase, getPasteRange, getPasteRowKeys, repeatPhrase } from '../phrases';

const stepTouch = { countTotal: 2, rows: [[{ start: 0, end: 1, text: 'Step touch' }]] };

test('a phrase holds only the selected part of a longer move', () => {
  const rows = { mara: [{ start: 1, end: 12, text: 'Hold' }] };
  expect(extractPhrase(rows, ['mara'], { start: 9, end: 16 })).toEqual({
    countTotal: 8,
    rows: [[{ start: 0, end: 3, text: 'Hold' }]],
  });
});

test('a phrase repeats to the end of a longer range', () => {
  expect(repeatPhrase(stepTouch, ['mara'], { start: 9, end: 11 }).mara).toEqual([
    { start: 9, end: 10, text: 'Step touch' },
    { start: 11, end: 11, text: 'Step touch' },
  ]);
});

test('the rows of a phrase alternate down a longer selection', () => {
  const phrase = { countTotal: 1, rows: ['Left', 'Right'].map((text) => [{ start: 0, end: 0, text }]) };
  const rows = repeatPhrase(phrase, ['a', 'b', 'c'], { start: 1, end: 1 });
  expect(Object.values(rows).map(([span]) => span.text)).toEqual(['Left', 'Right', 'Left']);
});

test('a paste into one count covers the whole phrase', () => {
  expect(getPasteRange(stepTouch, { start: 3, end: 3 }, 8)).toEqual({ start: 3, end: 4 });
});

test('a paste stops at the end of the section', () => {
  expect(getPasteRange(stepTouch, { start: 8, end: 8 }, 8)).toEqual({ start: 8, end: 8 });
});

test('a paste of two rows into one continues into the row below', () => {
  expect(getPasteRowKeys({ countTotal: 1, rows: [[], []] }, ['b'], ['a', 'b', 'c', 'd'])).toEqual(['b', 'c']);
});

import { getElapsedRangeCount, separateRanges } from '../chartTiming';

const ranges = [
  { start: 1, end: 4 },
  { start: 9, end: 16 },
];

test('a range is half elapsed halfway through its counts', () => {
  expect(getElapsedRangeCount(ranges, 13)).toBe(1.5);
});

test('nothing elapses between two ranges', () => {
  expect(getElapsedRangeCount(ranges, 7)).toBe(1);
});

test('two ranges on the same counts each keep a count', () => {
  expect(separateRanges([ranges[0], ranges[0]])).toEqual([
    { start: 1, end: 1 },
    { start: 2, end: 4 },
  ]);
});

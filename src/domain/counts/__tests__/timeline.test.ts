import fc from 'fast-check';
import { createCellRange, resolveCellRange } from '../cellRanges';
import { buildTimeline, getBarPosition, getGlobalCount } from '../timeline';

const SEED = { seed: 11 };
const barLengths = fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 1, maxLength: 40 });

/** A length of 0 stands for a deleted bar. */
function createTimeline(lengths: number[]) {
  return buildTimeline(
    lengths.map((countTotal, index) => ({
      id: `bar${index + 1}`,
      sectionId: 'section',
      orderKey: String(index),
      label: '',
      countTotal,
      isDeleted: countTotal === 0,
    })),
  );
}

describe('global counts', () => {
  test('bar 2 count 3 is count 11 in eights', () => {
    expect(getGlobalCount(createTimeline([8, 8, 8, 8]).bars[1], 3)).toBe(11);
  });

  test('the counts of uneven bars are numbered consecutively from 1', () => {
    fc.assert(
      fc.property(barLengths, (lengths) => {
        const globalCounts = createTimeline(lengths).bars.flatMap((bar) =>
          Array.from({ length: bar.countTotal }, (_, index) => getGlobalCount(bar, index + 1)),
        );
        expect(globalCounts).toEqual(globalCounts.map((_, index) => index + 1));
      }),
      SEED,
    );
  });

  test('a bar and count survive conversion to a global count and back', () => {
    fc.assert(
      fc.property(barLengths, fc.nat(), fc.nat(), (lengths, barSeed, countSeed) => {
        const timeline = createTimeline(lengths);
        const bar = timeline.bars[barSeed % lengths.length];
        const count = (countSeed % bar.countTotal) + 1;
        expect(getBarPosition(timeline, getGlobalCount(bar, count))).toEqual({ bar, count });
      }),
      SEED,
    );
  });

  test('a global count survives conversion to a bar and count and back', () => {
    fc.assert(
      fc.property(barLengths, fc.nat(), (lengths, countSeed) => {
        const timeline = createTimeline(lengths);
        const globalCount = (countSeed % timeline.countTotal) + 1;
        const { bar, count } = getBarPosition(timeline, globalCount);
        expect(getGlobalCount(bar, count)).toBe(globalCount);
      }),
      SEED,
    );
  });

  test('a global count outside the section is rejected', () => {
    expect(() => getBarPosition(createTimeline([8]), 9)).toThrow(RangeError);
  });
});

describe('a cell range from bar 2 count 7 to bar 3 count 6', () => {
  const cellRange = createCellRange(createTimeline([8, 8, 8, 8]), { start: 15, end: 22 });

  test.each([
    ['follows its bars when an earlier bar is deleted', [0, 8, 8, 8], { start: 7, end: 14 }],
    ['starts at the next bar when its first bar is deleted', [8, 0, 8, 8], { start: 9, end: 14 }],
    ['ends at the previous bar when its last bar is deleted', [8, 8, 0, 8], { start: 15, end: 16 }],
    ['starts at the next bar when its first count is removed', [8, 4, 8, 8], { start: 13, end: 18 }],
    ['ends with its last bar when that is shortened', [8, 8, 4, 8], { start: 15, end: 20 }],
    ['resolves to null when both bars are deleted', [8, 0, 0, 8], null],
    ['resolves to null when a bar has not been pulled yet', [8, 8], null],
  ])('%s', (_name, lengths, expectedRange) => {
    expect(resolveCellRange(createTimeline(lengths), cellRange)).toEqual(expectedRange);
  });
});

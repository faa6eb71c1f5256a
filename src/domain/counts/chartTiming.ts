import { clamp } from '../numbers';
import type { CountRange } from './timeline';

/** Gives each of `sortedRanges` at least one count of its own, so that overlapping links all show and play. */
export function separateRanges<Range extends CountRange>(sortedRanges: readonly Range[]): Range[] {
  const ranges: Range[] = [];
  for (const range of sortedRanges) {
    const previousRange = ranges.at(-1);
    const start = Math.max(range.start, (previousRange?.start ?? 0) + 1);
    if (previousRange) previousRange.end = Math.min(previousRange.end, start - 1);
    ranges.push({ ...range, start, end: Math.max(start, range.end) });
  }
  return ranges;
}

/**
 * Returns how many of `ranges` have elapsed at `position`, with the current one as a fraction.
 * `position` is a global count with a fraction: 3.5 is halfway through count 3.
 */
export function getElapsedRangeCount(ranges: readonly CountRange[], position: number): number {
  'worklet';
  let elapsedCount = 0;
  for (const { start, end } of ranges) elapsedCount += clamp((position - start) / (end - start + 1), 0, 1);
  return elapsedCount;
}

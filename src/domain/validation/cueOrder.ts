import { groupBy } from '../collections';
import type { PlacedCue } from '../cues/callingOrder';
import { parseCueNumber } from '../cues/cueNumbers';
import type { ValidationIssue } from './types';

type OrderIssue = Extract<ValidationIssue, { kind: 'cueOutOfOrder' }>;

interface SeriesEntry {
  cue: PlacedCue;
  series: string;
  value: number;
}

/** Returns the indexes of a longest non-decreasing subsequence, in ascending order, in O(n log n). */
function findLongestAscendingRun(values: readonly number[]): number[] {
  /** For each length, the index of the smallest value that ends a subsequence of that length. */
  const tailIndexes: number[] = [];
  const previousIndexes = values.map((value, index) => {
    let low = 0;
    let high = tailIndexes.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (values[tailIndexes[middle]!]! <= value) low = middle + 1;
      else high = middle;
    }
    tailIndexes[low] = index;
    return tailIndexes[low - 1];
  });
  const indexes: number[] = [];
  for (let index = tailIndexes.at(-1); index !== undefined; index = previousIndexes[index])
    indexes.push(index);
  return indexes.reverse();
}

function findSeriesIssues(entries: SeriesEntry[]): OrderIssue[] {
  const orderedIndexes = findLongestAscendingRun(entries.map(({ value }) => value));
  let passedCount = 0;
  return entries.flatMap(({ cue, value }, index): OrderIssue[] => {
    if (orderedIndexes[passedCount] === index) {
      passedCount++;
      return [];
    }
    const previous = entries[orderedIndexes[passedCount - 1] ?? -1];
    if (previous && previous.value > value) {
      return [{ kind: 'cueOutOfOrder', cue, relation: 'after', otherCue: previous.cue }];
    }
    // A value that fitted between its ordered neighbours would have lengthened the subsequence.
    const next = entries[orderedIndexes[passedCount]!]!;
    return [{ kind: 'cueOutOfOrder', cue, relation: 'before', otherCue: next.cue }];
  });
}

/**
 * Reports the fewest cues whose removal leaves each series ascending, so that one misplaced cue is one
 * issue. `cues` must be in calling order.
 */
export function findOutOfOrderCues(cues: readonly PlacedCue[]): OrderIssue[] {
  const entries = cues.flatMap((cue): SeriesEntry[] => {
    const number = parseCueNumber(cue);
    return number ? [{ cue, series: number.series, value: number.value }] : [];
  });
  return [...groupBy(entries, ({ series }) => series).values()].flatMap(findSeriesIssues);
}

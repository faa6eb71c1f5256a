import type { ScoreCellRange } from '../entities';
import { findBar, getBarPosition, getGlobalCount, type CountRange, type Timeline } from './timeline';

function resolveStart(timeline: Timeline, { barFromId, countFrom }: ScoreCellRange): number | undefined {
  const bar = findBar(timeline, barFromId);
  return bar ? bar.start + Math.min(countFrom - 1, bar.countTotal) : timeline.deletedBarStarts[barFromId];
}

function resolveEnd(timeline: Timeline, { barToId, countTo }: ScoreCellRange): number | undefined {
  const bar = findBar(timeline, barToId);
  if (bar) return getGlobalCount(bar, countTo);
  const followingCount = timeline.deletedBarStarts[barToId];
  return followingCount === undefined ? undefined : followingCount - 1;
}

/** Returns the counts of `cellRange` that remain after bars were deleted or shortened, or null if none does. */
export function resolveCellRange(timeline: Timeline, cellRange: ScoreCellRange): CountRange | null {
  const start = resolveStart(timeline, cellRange);
  const end = resolveEnd(timeline, cellRange);
  return start !== undefined && end !== undefined && start <= end ? { start, end } : null;
}

/** Expresses `range` by bar ids, which stay valid when other bars are inserted or deleted. */
export function createCellRange(timeline: Timeline, range: CountRange): ScoreCellRange {
  const from = getBarPosition(timeline, range.start);
  const to = getBarPosition(timeline, range.end);
  return {
    sectionId: from.bar.sectionId,
    barFromId: from.bar.id,
    countFrom: from.count,
    barToId: to.bar.id,
    countTo: to.count,
  };
}

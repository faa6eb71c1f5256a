import type { ScoreBar } from '../entities';

/** Global counts, 1-based and inclusive at both ends. */
export interface CountRange {
  start: number;
  end: number;
}

export interface TimelineBar extends ScoreBar, CountRange {
  /** 1-based. */
  barNumber: number;
}

/** The bars of one section, numbered and laid out on its global counts. */
export interface Timeline {
  bars: TimelineBar[];
  countTotal: number;
  /** The global count that follows each deleted bar, by bar id. Links can still refer to such a bar. */
  deletedBarStarts: Record<string, number>;
}

export interface BarPosition {
  bar: TimelineBar;
  /** 1-based within the bar. */
  count: number;
}

/** `orderedBars` are the bars of one section, in order. */
export function buildTimeline(orderedBars: readonly (ScoreBar & { isDeleted?: boolean })[]): Timeline {
  const timeline: Timeline = { bars: [], countTotal: 0, deletedBarStarts: {} };
  for (const { isDeleted, ...bar } of orderedBars) {
    const start = timeline.countTotal + 1;
    if (isDeleted) {
      timeline.deletedBarStarts[bar.id] = start;
    } else {
      timeline.countTotal += bar.countTotal;
      timeline.bars.push({ ...bar, barNumber: timeline.bars.length + 1, start, end: timeline.countTotal });
    }
  }
  return timeline;
}

export function findBar(timeline: Timeline, barId: string): TimelineBar | undefined {
  return timeline.bars.find((bar) => bar.id === barId);
}

/** A `count` beyond the end of a shortened bar gives the bar's last count. */
export function getGlobalCount(bar: TimelineBar, count: number): number {
  return Math.min(bar.start + count - 1, bar.end);
}

export function getBarPosition(timeline: Timeline, globalCount: number): BarPosition {
  const bar = timeline.bars.find(({ start, end }) => start <= globalCount && globalCount <= end);
  if (!bar) {
    throw new RangeError(`globalCount must be between 1 and ${timeline.countTotal}, received ${globalCount}`);
  }
  return { bar, count: globalCount - bar.start + 1 };
}

export function getRangeLength({ start, end }: CountRange): number {
  return end - start + 1;
}

export function areRangesOverlapping(first: CountRange, second: CountRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

export function listBarsInRange(timeline: Timeline, range: CountRange): TimelineBar[] {
  return timeline.bars.filter((bar) => areRangesOverlapping(bar, range));
}

/** Returns the smallest range that contains all of `ranges`, which must not be empty. */
export function getEnclosingRange(ranges: readonly CountRange[]): CountRange {
  return ranges.reduce(
    (total, { start, end }) => ({ start: Math.min(total.start, start), end: Math.max(total.end, end) }),
    { start: Infinity, end: -Infinity },
  );
}

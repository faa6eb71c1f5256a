import { groupBy, indexById } from '../collections';
import type { RowChange, ScoreCell } from '../entities';
import { getScoreCellId } from '../ids';
import { TEXT_LIMITS } from '../limits';
import { truncateText } from '../text';
import { createCellRange, resolveCellRange } from './cellRanges';
import { getRowKey, LYRICS_ROW_KEY, resolveScoreRows, type ScoreRows, type ScoreSpan } from './spans';
import {
  areRangesOverlapping,
  getBarPosition,
  getGlobalCount,
  getRangeLength,
  type CountRange,
  type Timeline,
} from './timeline';

/** A span with the cells that it shows. There are several if concurrent edits put them on one count. */
interface StoredSpan extends ScoreSpan {
  rowKey: string;
  cells: ScoreCell[];
}

function listStoredSpans(timeline: Timeline, cells: ScoreCell[]): StoredSpan[] {
  const barsById = indexById(timeline.bars);
  const cellsByStart = groupBy(
    cells,
    (cell) => `${getRowKey(cell)}:${getGlobalCount(barsById.get(cell.barId)!, cell.count)}`,
  );
  return Object.entries(resolveScoreRows(timeline, cells)).flatMap(([rowKey, spans]) =>
    spans.map((span) => ({ ...span, rowKey, cells: cellsByStart.get(`${rowKey}:${span.start}`)! })),
  );
}

export function buildSpanChange(timeline: Timeline, rowKey: string, span: ScoreSpan): RowChange {
  const { bar, count } = getBarPosition(timeline, span.start);
  const performerId = rowKey === LYRICS_ROW_KEY ? null : rowKey;
  const text = truncateText(span.text, TEXT_LIMITS.scoreCell.text);
  return {
    entity: 'scoreCell',
    id: getScoreCellId(bar.id, performerId, count),
    op: 'create',
    fields: { barId: bar.id, performerId, count, countSpan: getRangeLength(span), text },
  };
}

function buildClearChanges({ cells }: StoredSpan): RowChange[] {
  return cells.map(({ id }) => ({
    entity: 'scoreCell',
    id,
    op: 'update',
    fields: { text: '', countSpan: 1 },
  }));
}

function buildResizeChanges({ cells }: StoredSpan, countSpan: number): RowChange[] {
  return cells
    .filter((cell) => cell.countSpan !== countSpan)
    .map(({ id }) => ({ entity: 'scoreCell', id, op: 'update', fields: { countSpan } }));
}

/**
 * Replaces the counts of `range` with `nextRows`, in the rows that `nextRows` names. A span that
 * crosses an edge of `range` keeps its counts outside it. `cells` must include all that overlap `range`.
 */
export function planRangeReplacement(
  timeline: Timeline,
  cells: ScoreCell[],
  range: CountRange,
  nextRows: ScoreRows,
): RowChange[] {
  const changes: RowChange[] = [];
  for (const span of listStoredSpans(timeline, cells)) {
    if (!(span.rowKey in nextRows) || span.start > range.end) continue;
    // An earlier span is stored with the length that it shows, so that it cannot grow into cleared counts.
    const remainingLength = Math.min(span.end + 1, range.start) - span.start;
    changes.push(
      ...(remainingLength > 0 ? buildResizeChanges(span, remainingLength) : buildClearChanges(span)),
    );
    if (areRangesOverlapping(span, range) && span.end > range.end) {
      changes.push(buildSpanChange(timeline, span.rowKey, { ...span, start: range.end + 1 }));
    }
  }
  for (const [rowKey, spans] of Object.entries(nextRows)) {
    for (const span of spans) changes.push(buildSpanChange(timeline, rowKey, span));
  }
  // A cell that is cleared and then written needs only its last change.
  return [...indexById(changes).values()];
}

/**
 * Keeps the first and last count of each span in their bars while bars are inserted, deleted or
 * resized. `removedSpanCount` is the number of spans that have no count left.
 */
export function planTimelineChange(
  timeline: Timeline,
  nextTimeline: Timeline,
  cells: ScoreCell[],
): { changes: RowChange[]; removedSpanCount: number } {
  const changes: RowChange[] = [];
  let removedSpanCount = 0;
  for (const span of listStoredSpans(timeline, cells)) {
    const cellRange = createCellRange(timeline, span);
    const nextRange = resolveCellRange(nextTimeline, cellRange);
    if (!nextRange) {
      changes.push(...buildClearChanges(span));
      removedSpanCount += 1;
    } else if (getBarPosition(nextTimeline, nextRange.start).bar.id === cellRange.barFromId) {
      changes.push(...buildResizeChanges(span, getRangeLength(nextRange)));
    } else {
      changes.push(...buildClearChanges(span));
      changes.push(buildSpanChange(nextTimeline, span.rowKey, { ...nextRange, text: span.text }));
    }
  }
  return { changes, removedSpanCount };
}

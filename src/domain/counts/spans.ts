import { groupBy, indexById } from '../collections';
import type { ScoreCell } from '../entities';
import { getGlobalCount, type CountRange, type Timeline } from './timeline';

/** The row key of the lyrics. Every other row's key is its performer's id. */
export const LYRICS_ROW_KEY = 'lyrics';

const MERGED_TEXT_SEPARATOR = ' / ';

/** A move or lyric on its counts. */
export interface ScoreSpan extends CountRange {
  text: string;
}

/** Non-overlapping spans in count order, by row key. A row with no text has no entry. */
export type ScoreRows = Record<string, ScoreSpan[]>;

export function getRowKey({ performerId }: Pick<ScoreCell, 'performerId'>): string {
  return performerId ?? LYRICS_ROW_KEY;
}

function resolveOverlaps(sortedSpans: ScoreSpan[]): ScoreSpan[] {
  const spans: ScoreSpan[] = [];
  for (const { start, end, text } of sortedSpans) {
    const previousSpan = spans.at(-1);
    if (previousSpan?.start === start) {
      previousSpan.text += MERGED_TEXT_SEPARATOR + text;
      previousSpan.end = Math.max(previousSpan.end, end);
    } else {
      if (previousSpan) previousSpan.end = Math.min(previousSpan.end, start - 1);
      spans.push({ start, end, text });
    }
  }
  return spans;
}

/**
 * Lays `cells` out without hiding text, although concurrent edits can make them overlap. A span ends
 * where the next one starts, and a cell beyond the end of a shortened bar joins the bar's last count.
 */
export function resolveScoreRows(timeline: Timeline, cells: readonly ScoreCell[]): ScoreRows {
  const barsById = indexById(timeline.bars);
  const visibleCells = cells.filter((cell) => cell.text !== '' && barsById.has(cell.barId));
  const rows: ScoreRows = {};
  for (const [rowKey, rowCells] of groupBy(visibleCells, getRowKey)) {
    const spans = rowCells.map(({ barId, count, countSpan, text }) => {
      const start = getGlobalCount(barsById.get(barId)!, count);
      return { start, end: Math.min(start + countSpan - 1, timeline.countTotal), text, count };
    });
    spans.sort((first, second) => first.start - second.start || first.count - second.count);
    rows[rowKey] = resolveOverlaps(spans);
  }
  return rows;
}

export function findSpan(rows: ScoreRows, rowKey: string, globalCount: number): ScoreSpan | undefined {
  return rows[rowKey]?.find(({ start, end }) => start <= globalCount && globalCount <= end);
}

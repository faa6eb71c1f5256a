import type { ScoreRows, ScoreSpan } from './spans';
import { areRangesOverlapping, getRangeLength, type CountRange } from './timeline';

/** Copied moves. Their counts start from 0, and the rows are in display order. */
export interface Phrase {
  countTotal: number;
  rows: ScoreSpan[][];
}

/** Returns the parts of `spans` that lie inside `range`. */
function clipSpans<Span extends CountRange>(spans: readonly Span[], range: CountRange): Span[] {
  return spans
    .filter((span) => areRangesOverlapping(span, range))
    .map((span) => ({
      ...span,
      start: Math.max(span.start, range.start),
      end: Math.min(span.end, range.end),
    }));
}

function shiftSpans(spans: ScoreSpan[], offset: number): ScoreSpan[] {
  return spans.map(({ start, end, text }) => ({ start: start + offset, end: end + offset, text }));
}

export function extractPhrase(rows: ScoreRows, rowKeys: string[], range: CountRange): Phrase {
  return {
    countTotal: getRangeLength(range),
    rows: rowKeys.map((rowKey) => shiftSpans(clipSpans(rows[rowKey] ?? [], range), -range.start)),
  };
}

/** A paste covers the whole phrase, or all of a longer selection, and stops at the end of the section. */
export function getPasteRange(phrase: Phrase, selectedRange: CountRange, countTotal: number): CountRange {
  const end = Math.max(selectedRange.end, selectedRange.start + phrase.countTotal - 1);
  return { start: selectedRange.start, end: Math.min(end, countTotal) };
}

/** A phrase with more rows than are selected continues into the rows below the first selected one. */
export function getPasteRowKeys(phrase: Phrase, selectedRowKeys: string[], allRowKeys: string[]): string[] {
  if (selectedRowKeys.length >= phrase.rows.length) return selectedRowKeys;
  const firstIndex = allRowKeys.indexOf(selectedRowKeys[0]!);
  return allRowKeys.slice(firstIndex, firstIndex + phrase.rows.length);
}

/** Repeats `phrase` in both directions until it fills `rowKeys` and `range`. */
export function repeatPhrase(phrase: Phrase, rowKeys: string[], range: CountRange): ScoreRows {
  const repeatCount = Math.ceil(getRangeLength(range) / phrase.countTotal);
  const offsets = Array.from({ length: repeatCount }, (_, index) => range.start + index * phrase.countTotal);
  const filledRows = phrase.rows.map((spans) =>
    clipSpans(
      offsets.flatMap((offset) => shiftSpans(spans, offset)),
      range,
    ),
  );
  return Object.fromEntries(rowKeys.map((rowKey, index) => [rowKey, filledRows[index % filledRows.length]!]));
}

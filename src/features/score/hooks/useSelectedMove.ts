import { useStore } from 'zustand';
import { findSpan, LYRICS_ROW_KEY } from '../../../domain/counts/spans';
import { getBarPosition } from '../../../domain/counts/timeline';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import { areRangesEqual, type ScoreSelection } from '../state/selection';
import { useBarRows } from './useBarRows';

export interface SelectedMove {
  /** The text of a move that every selected row has on exactly the selected counts, or empty. */
  storedText: string;
  /** The text that the first selected row has on the first selected count, or empty. */
  underlyingText: string;
  isNextCountFree: boolean;
  /** The moves of all performers in the same bar. */
  nearbyMoves: string[];
}

export function useSelectedMove({ rowKeys, range }: ScoreSelection): SelectedMove {
  const { editor } = useOpenScore();
  const timeline = useEditorState((state) => state.timeline);
  const unsavedMoves = useStore(editor.writer.state, (state) => state.unsavedMoves);
  const rows = useBarRows(getBarPosition(timeline, range.start).bar) ?? {};
  const nextRows = useBarRows(getBarPosition(timeline, Math.min(range.end + 1, timeline.countTotal)).bar);

  const exactTexts = rowKeys.map((rowKey) => {
    const unsavedSpans = unsavedMoves
      .filter(({ area }) => area.rowKeys.includes(rowKey))
      .map(({ span }) => span);
    const spans = [...(rows[rowKey] ?? []), ...unsavedSpans];
    return spans.filter((span) => areRangesEqual(span, range)).at(-1)?.text ?? '';
  });
  return {
    storedText: new Set(exactTexts).size === 1 ? exactTexts[0]! : '',
    underlyingText: findSpan(rows, rowKeys[0]!, range.start)?.text ?? '',
    isNextCountFree:
      nextRows !== undefined && rowKeys.every((rowKey) => !findSpan(nextRows, rowKey, range.end + 1)),
    nearbyMoves: Object.entries(rows).flatMap(([rowKey, spans]) =>
      rowKey === LYRICS_ROW_KEY ? [] : spans.map((span) => span.text),
    ),
  };
}

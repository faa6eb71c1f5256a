import { createStore, type StoreApi } from 'zustand';
import type { ScoreArea } from '../../../database/repositories/scoreCells';
import { createCellRange, resolveCellRange } from '../../../domain/counts/cellRanges';
import { LYRICS_ROW_KEY } from '../../../domain/counts/spans';
import {
  findBar,
  getEnclosingRange,
  getGlobalCount,
  getRangeLength,
  type CountRange,
  type Timeline,
} from '../../../domain/counts/timeline';
import { TEXT_LIMITS } from '../../../domain/limits';
import { truncateInsertion } from '../../../domain/text';
import { FieldLineReader } from './FieldLineReader';
import type { ScoreWriter } from './ScoreWriter';
import {
  areRangesEqual,
  createSelection,
  extendSelection,
  getSingleCountRange,
  resizeSelection,
  type CellPosition,
  type ScoreSelection,
} from './selection';

export interface ScoreEditorState {
  timeline: Timeline;
  /** The rows that the grid shows, in order. */
  rowKeys: string[];
  selection: ScoreSelection | null;
  /**
   * `edit`: the field holds the selected move. `replace`: the field starts empty, so that typing never
   * waits for a read. `range`: there is no field, and a tap extends the selection.
   */
  mode: 'edit' | 'replace' | 'range';
  /** Typed text that is not saved yet. */
  draftText: string | null;
  shouldFocusField: boolean;
  /** The highlighted global count while counting along. */
  playingCount: number | null;
  /** The counts of the bar at the grid's left edge. */
  currentBarRange: CountRange;
  /** A count that the grid has yet to put at its left edge. Its bar may still be loading. */
  scrollTarget: { barId: string; count: number } | null;
}

/** The selection and the typing of one open section. Every change of selection saves the draft first. */
export class ScoreEditor {
  readonly state: StoreApi<ScoreEditorState>;
  private readonly lineReader = new FieldLineReader();

  constructor(
    readonly writer: ScoreWriter,
    timeline: Timeline,
    rowKeys: string[],
  ) {
    this.state = createStore<ScoreEditorState>(() => ({
      timeline,
      rowKeys,
      selection: null,
      mode: 'edit',
      draftText: null,
      shouldFocusField: false,
      playingCount: null,
      currentBarRange: getSingleCountRange(1),
      scrollTarget: null,
    }));
  }

  /** Keeps the selection and the draft in their bar and rows when others are added or removed. */
  setLayout(timeline: Timeline, rowKeys: string[]): void {
    const { selection, timeline: previousTimeline } = this.state.getState();
    const range = selection && resolveCellRange(timeline, createCellRange(previousTimeline, selection.range));
    const selectedRowKeys = rowKeys.filter((rowKey) => selection?.rowKeys.includes(rowKey));
    if (range && selectedRowKeys.length > 0) {
      const isUnmoved =
        areRangesEqual(range, selection.range) && selectedRowKeys.join() === selection.rowKeys.join();
      this.state.setState({
        timeline,
        rowKeys,
        selection: isUnmoved ? selection : createSelection(selectedRowKeys, range),
      });
    } else {
      this.setSelection(null);
      this.state.setState({ timeline, rowKeys });
    }
  }

  getArea({ rowKeys, range }: Pick<ScoreSelection, 'rowKeys' | 'range'>): ScoreArea {
    return { rowKeys, cellRange: createCellRange(this.state.getState().timeline, range) };
  }

  setSelection(
    selection: ScoreSelection | null,
    mode: ScoreEditorState['mode'] = 'edit',
    shouldFocusField = false,
  ): void {
    this.saveDraft();
    this.state.setState({ selection, mode, shouldFocusField, draftText: null });
  }

  /** Selects the move at `cell` whole, or its one count if the move is already selected. */
  pressCell(cell: CellPosition, span: CountRange | undefined): void {
    const { selection, mode } = this.state.getState();
    if (selection && mode === 'range') return this.extendSelection(cell);
    const isSpanSelected =
      span &&
      mode === 'edit' &&
      selection?.rowKeys.join() === cell.rowKey &&
      areRangesEqual(selection.range, span);
    const range = span && !isSpanSelected ? span : getSingleCountRange(cell.globalCount);
    this.setSelection(createSelection([cell.rowKey], range, cell), 'edit', !span);
  }

  /** Selects the bar in view for one row. While a range is being selected, adds or removes that row instead. */
  pressRow(rowKey: string, nextMode: 'edit' | 'range'): void {
    const { selection, mode, currentBarRange } = this.state.getState();
    if (!selection || mode !== 'range')
      return this.setSelection(createSelection([rowKey], currentBarRange), nextMode);
    const otherRowKeys = selection.rowKeys.filter((other) => other !== rowKey);
    this.selectRows(selection.rowKeys.includes(rowKey) ? otherRowKeys : [...otherRowKeys, rowKey], rowKey);
  }

  /** Starts a range at `cell`, or extends the one that is being selected. */
  extendSelection(cell: CellPosition): void {
    const { selection, mode, rowKeys } = this.state.getState();
    this.setSelection(
      selection && mode === 'range'
        ? extendSelection(selection, cell, rowKeys)
        : createSelection([cell.rowKey], getSingleCountRange(cell.globalCount)),
      'range',
    );
  }

  /** Selects the same counts in other rows. */
  selectRows(selectedRowKeys: string[], focusRowKey?: string): void {
    const { selection, rowKeys, mode } = this.state.getState();
    const orderedRowKeys = rowKeys.filter((rowKey) => selectedRowKeys.includes(rowKey));
    if (!selection || orderedRowKeys.length === 0) return this.setSelection(null);
    const rowKey = focusRowKey ?? orderedRowKeys.find((key) => key === selection.focus.rowKey);
    const focus = rowKey === undefined ? undefined : { ...selection.focus, rowKey };
    this.setSelection(createSelection(orderedRowKeys, selection.range, focus), mode);
  }

  /** Selects the count before or after the selection. Returns false at an end of the section. */
  selectAdjacentCount(direction: 'previous' | 'next', mode: 'edit' | 'replace'): boolean {
    const { selection, timeline } = this.state.getState();
    if (!selection) return false;
    const globalCount = direction === 'next' ? selection.range.end + 1 : selection.range.start - 1;
    if (globalCount < 1 || globalCount > timeline.countTotal) return false;
    const focus = { rowKey: selection.focus.rowKey, globalCount };
    this.setSelection(createSelection(selection.rowKeys, getSingleCountRange(globalCount), focus), mode);
    return true;
  }

  /** `storedText` is the saved text of the selected move, or empty. A line break moves on to the next count. */
  changeText(fieldText: string, storedText: string): void {
    const lines = this.lineReader.readLines(fieldText, this.getCurrentText(storedText));
    for (const [index, line] of lines.entries()) {
      this.setDraft(line, storedText);
      if (index < lines.length - 1 && !this.selectAdjacentCount('next', 'replace')) {
        // The section's last count takes all remaining lines, so that none is lost.
        this.setDraft(lines.slice(index).join(' '), storedText);
        return this.saveDraft();
      }
    }
  }

  /** Writes `text` on the selection and moves on, as if it had been typed. */
  enterMove(text: string): void {
    this.state.setState({ draftText: text });
    if (!this.selectAdjacentCount('next', 'replace')) this.saveDraft();
  }

  /** Moves the last selected count to `end`, and with it the end of the selected move. */
  resizeMove(end: number, storedText: string): void {
    const { selection, draftText } = this.state.getState();
    if (!selection) return;
    const nextSelection = resizeSelection(selection, end);
    if (this.getInitialText(storedText) !== '') {
      const range = getEnclosingRange([selection.range, nextSelection.range]);
      this.saveMove({ ...selection, range }, draftText ?? storedText, getRangeLength(nextSelection.range));
      this.state.setState({ draftText: null });
    }
    this.state.setState({ selection: nextSelection });
  }

  saveDraft(): void {
    const { selection, draftText } = this.state.getState();
    if (!selection || draftText === null) return;
    this.saveMove(selection, draftText, getRangeLength(selection.range));
    // The saved text is trimmed, so a draft that ends in a space stays in the field to be continued.
    this.state.setState({ mode: 'edit', draftText: draftText.endsWith(' ') ? draftText : null });
  }

  /** Saves the draft, then runs `operation` after every earlier write. */
  runAfterDraft(operation: Parameters<ScoreWriter['enqueue']>[0]): Promise<boolean> {
    this.saveDraft();
    this.state.setState({ draftText: null });
    return this.writer.enqueue(operation);
  }

  /** Selects a count of the first performer, and scrolls it to the left edge. */
  jumpToCount(barId: string, count: number): void {
    const { timeline, rowKeys } = this.state.getState();
    const bar = findBar(timeline, barId);
    if (!bar) return;
    const globalCount = getGlobalCount(bar, count);
    this.setSelection(createSelection([rowKeys[1] ?? LYRICS_ROW_KEY], getSingleCountRange(globalCount)));
    this.state.setState({ scrollTarget: { barId, count } });
  }

  /** Counting starts at the selection, or at the bar in view. */
  startCounting(): void {
    const { selection, currentBarRange } = this.state.getState();
    const playingCount = (selection?.range ?? currentBarRange).start;
    this.setSelection(null);
    this.state.setState({ playingCount });
  }

  /** Ignored once counting has stopped, since the clock reports from another thread. */
  setPlayingCount(playingCount: number): void {
    if (this.state.getState().playingCount !== null) this.state.setState({ playingCount });
  }

  stopCounting(): void {
    this.state.setState({ playingCount: null, selection: null });
  }

  private getInitialText(storedText: string): string {
    return this.state.getState().mode === 'edit' ? storedText : '';
  }

  private getCurrentText(storedText: string): string {
    return this.state.getState().draftText ?? this.getInitialText(storedText);
  }

  private setDraft(line: string, storedText: string): void {
    const text = truncateInsertion(this.getCurrentText(storedText), line, TEXT_LIMITS.scoreCell.text);
    this.state.setState({ draftText: text === this.getInitialText(storedText) ? null : text });
  }

  private saveMove(selection: ScoreSelection, text: string, countSpan: number): void {
    const { start } = selection.range;
    const span = { start, end: start + countSpan - 1, text: text.trim() };
    this.writer.saveMove({ area: this.getArea(selection), span });
  }
}

import { getEnclosingRange, type CountRange } from '../../../domain/counts/timeline';

export interface CellPosition {
  rowKey: string;
  globalCount: number;
}

export interface ScoreSelection {
  /** In display order, and never empty. They need not be adjacent. */
  rowKeys: string[];
  range: CountRange;
  /** The corner that stays when the selection is extended. */
  anchor: CellPosition;
  /** The cell that the grid keeps in view. */
  focus: CellPosition;
}

export function createSelection(
  rowKeys: string[],
  { start, end }: CountRange,
  focus?: CellPosition,
): ScoreSelection {
  const anchor = { rowKey: rowKeys[0]!, globalCount: start };
  return { rowKeys, range: { start, end }, anchor, focus: focus ?? anchor };
}

export function getSingleCountRange(globalCount: number): CountRange {
  return { start: globalCount, end: globalCount };
}

export function areRangesEqual(first: CountRange, second: CountRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Returns the rectangle between the anchor of `selection` and `focus`. */
export function extendSelection(
  { anchor }: ScoreSelection,
  focus: CellPosition,
  allRowKeys: string[],
): ScoreSelection {
  const rowIndexes = [anchor, focus].map(({ rowKey }) => allRowKeys.indexOf(rowKey));
  return {
    rowKeys: allRowKeys.slice(Math.min(...rowIndexes), Math.max(...rowIndexes) + 1),
    range: getEnclosingRange([anchor, focus].map(({ globalCount }) => getSingleCountRange(globalCount))),
    anchor,
    focus,
  };
}

/** Moves the last count of `selection` to `end`. */
export function resizeSelection({ rowKeys, range, focus }: ScoreSelection, end: number): ScoreSelection {
  return createSelection(rowKeys, { start: range.start, end }, { rowKey: focus.rowKey, globalCount: end });
}

/** Groups the selected rows into runs of adjacent ones, as 0-based indexes of `allRowKeys`. */
export function listRowRuns(
  rowKeys: string[],
  allRowKeys: string[],
): { firstIndex: number; rowCount: number }[] {
  const runs: { firstIndex: number; rowCount: number }[] = [];
  for (const index of rowKeys.map((rowKey) => allRowKeys.indexOf(rowKey))) {
    const run = runs.at(-1);
    if (run && run.firstIndex + run.rowCount === index) run.rowCount += 1;
    else runs.push({ firstIndex: index, rowCount: 1 });
  }
  return runs;
}

import { indexById } from '../../domain/collections';
import { planRangeReplacement } from '../../domain/counts/cellChanges';
import { resolveCellRange } from '../../domain/counts/cellRanges';
import { extractPhrase, repeatPhrase, type Phrase } from '../../domain/counts/phrases';
import { getRowKey, LYRICS_ROW_KEY, resolveScoreRows, type ScoreRows } from '../../domain/counts/spans';
import {
  getEnclosingRange,
  getGlobalCount,
  listBarsInRange,
  type CountRange,
  type Timeline,
} from '../../domain/counts/timeline';
import type { ScoreCell, ScoreCellRange } from '../../domain/entities';
import { commitAction } from '../commitAction';
import type { LocalStore, SqlReader } from '../LocalStore';
import { buildSelectList } from '../rowCodec';
import { listRows } from '../visibleRows';
import { getSectionUndoScope, readTimeline } from './scoreTimelines';

/** Some counts of some rows. */
export interface ScoreArea {
  rowKeys: string[];
  cellRange: ScoreCellRange;
}

/** Returns the cells of earlier bars that last until `globalCount`, which is the first count of a bar. */
function listContinuingCells(
  reader: SqlReader,
  productionId: string,
  timeline: Timeline,
  globalCount: number,
): Promise<ScoreCell[]> {
  const countsToReach = timeline.bars
    .filter((bar) => bar.end < globalCount)
    .map((bar) => [bar.id, globalCount - bar.start + 1]);
  // `count + count_span` is indexed, so each earlier bar costs one index lookup.
  return reader.query(
    `SELECT ${buildSelectList('scoreCell')}
     FROM (SELECT value ->> 0 AS earlier_bar_id, value ->> 1 AS count_to_reach FROM json_each(?))
     CROSS JOIN visible_score_cells
     WHERE production_id = ? AND bar_id = earlier_bar_id AND count + count_span > count_to_reach`,
    [JSON.stringify(countsToReach), productionId],
  );
}

/** Returns the cells that decide what the bars of `range` show, without reading the whole section. */
export async function listCellsAroundRange(
  reader: SqlReader,
  productionId: string,
  timeline: Timeline,
  range: CountRange,
): Promise<ScoreCell[]> {
  const bars = listBarsInRange(timeline, range);
  const barsRange = getEnclosingRange(bars);
  const ownCells = await listRows(reader, 'scoreCell', productionId, { barId: bars.map((bar) => bar.id) });
  const continuingCells = await listContinuingCells(reader, productionId, timeline, barsRange.start);

  const barsById = indexById(timeline.bars);
  const crossingSpans = [...ownCells, ...continuingCells]
    .map((cell) => {
      const start = getGlobalCount(barsById.get(cell.barId)!, cell.count);
      return { rowKey: getRowKey(cell), start, end: start + cell.countSpan - 1 };
    })
    .filter(({ start, end }) => start < barsRange.start || end > barsRange.end);
  if (crossingSpans.length === 0) return ownCells;

  // A span that leaves these bars can be cut short by a cell outside them.
  const outerBars = listBarsInRange(timeline, getEnclosingRange(crossingSpans)).filter(
    (bar) => !bars.includes(bar),
  );
  const outerCells = await reader.query<ScoreCell>(
    `SELECT ${buildSelectList('scoreCell')} FROM visible_score_cells
     WHERE production_id = ? AND bar_id IN (SELECT value FROM json_each(?))
       AND coalesce(performer_id, ?) IN (SELECT value FROM json_each(?))`,
    [
      productionId,
      JSON.stringify(outerBars.map((bar) => bar.id)),
      LYRICS_ROW_KEY,
      JSON.stringify(crossingSpans.map((span) => span.rowKey)),
    ],
  );
  return [...ownCells, ...outerCells];
}

interface RangeContent {
  timeline: Timeline;
  range: CountRange;
  cells: ScoreCell[];
}

/** Returns null if the counts of `cellRange` were deleted. */
async function readRangeContent(
  reader: SqlReader,
  productionId: string,
  cellRange: ScoreCellRange,
): Promise<RangeContent | null> {
  const timeline = await readTimeline(reader, productionId, cellRange.sectionId);
  const range = resolveCellRange(timeline, cellRange);
  return (
    range && { timeline, range, cells: await listCellsAroundRange(reader, productionId, timeline, range) }
  );
}

/** The result holds every span that overlaps `cellRange` at its full length, and can hold others. */
export async function readScoreRows(
  reader: SqlReader,
  productionId: string,
  cellRange: ScoreCellRange,
): Promise<ScoreRows> {
  const content = await readRangeContent(reader, productionId, cellRange);
  return content ? resolveScoreRows(content.timeline, content.cells) : {};
}

/** Returns null if the counts of `area` were deleted. */
export async function readPhrase(
  reader: SqlReader,
  productionId: string,
  { rowKeys, cellRange }: ScoreArea,
): Promise<Phrase | null> {
  const content = await readRangeContent(reader, productionId, cellRange);
  return content && extractPhrase(resolveScoreRows(content.timeline, content.cells), rowKeys, content.range);
}

async function replaceRange(
  store: LocalStore,
  productionId: string,
  cellRange: ScoreCellRange,
  buildRows: (range: CountRange) => ScoreRows,
): Promise<boolean> {
  const content = await readRangeContent(store, productionId, cellRange);
  if (!content) return false;
  const { timeline, cells, range } = content;
  const changes = planRangeReplacement(timeline, cells, range, buildRows(range));
  await commitAction(store, { productionId, undoScope: getSectionUndoScope(cellRange.sectionId), changes });
  return true;
}

// Each write reads the cells that it replaces, so it must end before the next one starts. It resolves
// to false if the counts of its area were deleted.

/** Replaces `area` with one move in each row, which lasts `countSpan` counts at most. Empty `text` clears it. */
export function writeMove(
  store: LocalStore,
  productionId: string,
  { rowKeys, cellRange }: ScoreArea,
  text: string,
  countSpan = Infinity,
): Promise<boolean> {
  return replaceRange(store, productionId, cellRange, ({ start, end }) => {
    const spans = text === '' ? [] : [{ start, end: Math.min(end, start + countSpan - 1), text }];
    return Object.fromEntries(rowKeys.map((rowKey) => [rowKey, spans]));
  });
}

/** Replaces `area` with `phrase`, repeated to fill it. */
export function writePhrase(
  store: LocalStore,
  productionId: string,
  { rowKeys, cellRange }: ScoreArea,
  phrase: Phrase,
): Promise<boolean> {
  return replaceRange(store, productionId, cellRange, (range) => repeatPhrase(phrase, rowKeys, range));
}

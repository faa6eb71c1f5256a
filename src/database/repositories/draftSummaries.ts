import { compareSelections, type PageRect } from '../../domain/anchors/anchorLocations';
import { findDuplicateCueKeys } from '../../domain/cues/cueNumbers';
import type { ExistingCue } from '../../domain/cues/cueSuggestions';
import type { CueType } from '../../domain/entities';
import type { SqlValue } from '../../adapters/database';
import type { SqlReader } from '../LocalStore';
import type { DraftKey } from './scriptRows';

// These reads pass over a whole draft, so SQLite does the work and returns as little as it can.

export interface DraftStatus {
  hasCues: boolean;
  /** The anchors in use that are marked for review or have no position in the draft. */
  reviewCount: number;
  /** By `orderKey`. */
  unplacedCueIds: string[];
}

const CUE_POSITION_SQL = `visible_anchor_positions position ON position.production_id = cue.production_id
  AND position.script_file_id = ? AND position.anchor_id = cue.anchor_id`;

/** Each part compares two indexes, and reads only the rows that need review. */
const REVIEW_COUNT_SQL = `
  WITH checked AS MATERIALIZED (
    SELECT anchor_id FROM visible_anchor_positions WHERE production_id = ? AND script_file_id = ? AND NOT needs_review)
  SELECT EXISTS (SELECT 1 FROM visible_cues WHERE production_id = ?) AS hasCues, count(DISTINCT anchor_id) AS reviewCount
  FROM (
    SELECT anchor_id FROM visible_cues WHERE production_id = ? AND anchor_id IS NOT NULL AND anchor_id NOT IN checked
    UNION ALL SELECT standby_anchor_id FROM visible_cues
      WHERE production_id = ? AND standby_anchor_id IS NOT NULL AND standby_anchor_id NOT IN checked AND NOT is_auto_follow
    UNION ALL SELECT anchor_id FROM visible_notes WHERE production_id = ? AND anchor_id NOT IN checked
    UNION ALL SELECT anchor_id FROM visible_chart_links
      WHERE production_id = ? AND anchor_id IS NOT NULL AND anchor_id NOT IN checked)`;

/** `sql` selects one JSON array, which reaches JavaScript much faster than a row for each of its items. */
async function queryJsonArray<Item>(reader: SqlReader, sql: string, parameters: SqlValue[]): Promise<Item[]> {
  const [result] = await reader.query<{ json: string }>(`SELECT (${sql}) AS json`, parameters);
  return JSON.parse(result!.json) as Item[];
}

export async function readDraftStatus(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
): Promise<DraftStatus> {
  const [[counts], unplacedCues] = await Promise.all([
    reader.query<{ hasCues: number; reviewCount: number }>(REVIEW_COUNT_SQL, [
      productionId,
      scriptFileId,
      productionId,
      productionId,
      productionId,
      productionId,
      productionId,
    ]),
    // The plus sign keeps SQLite on the index of anchors, instead of that of order keys.
    reader.query<{ id: string }>(
      'SELECT id FROM visible_cues WHERE production_id = ? AND anchor_id IS NULL ORDER BY +order_key, id',
      [productionId],
    ),
  ]);
  return {
    hasCues: counts!.hasCues === 1,
    reviewCount: counts!.reviewCount,
    unplacedCueIds: unplacedCues.map((cue) => cue.id),
  };
}

/** Returns each `getCueKey` that more than one cue has. */
export async function readDuplicateCueKeys(reader: SqlReader, productionId: string): Promise<string[]> {
  const cues = await queryJsonArray<[CueType, string]>(
    reader,
    'SELECT json_group_array(json_array(type, number)) FROM visible_cues WHERE production_id = ?',
    [productionId],
  );
  return findDuplicateCueKeys(cues.map(([type, number]) => ({ type, number })));
}

/** Every cue's number and location: the placed ones in calling order, then the others. */
export async function listExistingCues(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
): Promise<ExistingCue[]> {
  const rows = await queryJsonArray<[string, CueType, string, number, number | null, PageRect | null]>(
    reader,
    `SELECT json_group_array(json_array(cue.id, type, number, order_key, page, json(rect)))
     FROM visible_cues cue LEFT JOIN ${CUE_POSITION_SQL} WHERE cue.production_id = ?`,
    [scriptFileId, productionId],
  );
  const cues = rows.map(([id, type, number, orderKey, page, rect]) => ({
    id,
    type,
    number,
    orderKey,
    location: page === null || rect === null ? null : { page, rect },
  }));
  const placedCues = cues
    .filter((cue) => cue.location !== null)
    .sort(
      (first, second) =>
        compareSelections(first.location!, second.location!) || first.orderKey - second.orderKey,
    );
  return [...placedCues, ...cues.filter((cue) => cue.location === null)];
}

/** The number of calls on each page that has any. The cues on one word are one call, as in `buildCalls`. */
export function listCallCounts(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
): Promise<[page: number, callCount: number][]> {
  return queryJsonArray(
    reader,
    `SELECT json_group_array(json_array(page, callCount)) FROM (
       SELECT page, count(DISTINCT json_extract(rect, '$[0]', '$[1]')) AS callCount
       FROM visible_cues cue JOIN ${CUE_POSITION_SQL}
       WHERE cue.production_id = ? AND NOT is_auto_follow GROUP BY page)`,
    [scriptFileId, productionId],
  );
}

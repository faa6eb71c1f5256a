import { indexLocations, type AnchorLocation } from '../../domain/anchors/anchorLocations';
import type { PlacedCue, ScriptCue } from '../../domain/cues/callingOrder';
import {
  buildScriptAnnotations,
  filterPages,
  listAllCues,
  type AnnotationsByPage,
} from '../../domain/cues/scriptAnnotations';
import { hasStandbyGapBefore } from '../../domain/cues/standbys';
import { LIMITS } from '../../domain/limits';
import { isPageInRange, type PageRange } from '../../domain/pdfPages';
import type { SqlReader } from '../LocalStore';
import { listRows } from '../visibleRows';
import { readPageRows, type DraftKey } from './scriptRows';

// These reads cost the same however long the script is.

/** Nearly every script has a gap between standbys within this many pages. */
const STANDBY_LOOKBACK_PAGE_COUNT = 4;

/** The pages of `range` as `readScriptAnnotations` gives them, except that `isDuplicate` sees only nearby cues. */
export async function readPageAnnotations(
  reader: SqlReader,
  draft: DraftKey,
  range: PageRange,
  lookbackPageCount = STANDBY_LOOKBACK_PAGE_COUNT,
): Promise<AnnotationsByPage> {
  const [firstPage, lastPage] = range;
  const firstReadPage = firstPage - lookbackPageCount;
  // A standby on the last page can be for cues on the next.
  const { pages, cues } = buildScriptAnnotations(
    await readPageRows(reader, draft, [firstReadPage, lastPage + 1]),
  );
  if (firstReadPage > 1 && !hasStandbyGapBefore(cues, firstReadPage, firstPage))
    return readPageAnnotations(reader, draft, range, 4 * lookbackPageCount);
  return filterPages(pages, (page) => isPageInRange(page, range));
}

/** In calling order. */
export async function listPageCues(
  reader: SqlReader,
  draft: DraftKey,
  range: PageRange,
): Promise<PlacedCue[]> {
  const { cues } = buildScriptAnnotations(await readPageRows(reader, draft, range));
  return cues.filter((cue) => isPageInRange(cue.location.page, range));
}

/** Leaves out a deleted cue. */
export async function listCuesById(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
  cueIds: string[],
): Promise<ScriptCue[]> {
  const cues = await listRows(reader, 'cue', productionId, { id: cueIds });
  const anchorId = cues.flatMap((cue) => cue.anchorId ?? []);
  const positions = await listRows(reader, 'anchorPosition', productionId, { scriptFileId, anchorId });
  return listAllCues(buildScriptAnnotations({ positions, cues, notes: [], chartLinks: [], charts: [] }));
}

export async function readAnchorLocation(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
  anchorId: string,
): Promise<AnchorLocation | null> {
  const positions = await listRows(reader, 'anchorPosition', productionId, { scriptFileId, anchorId });
  return indexLocations(positions).get(anchorId) ?? null;
}

/**
 * The range around `page` that has `radius` pages with a called cue on each side. Where there are no
 * more, it reaches page 1 or `LIMITS.scriptPageCount`.
 */
export async function findCuePageRange(
  reader: SqlReader,
  { productionId, scriptFileId }: DraftKey,
  page: number,
  radius: number,
): Promise<PageRange> {
  const buildEdgeSql = (comparison: '<' | '>', order: 'ASC' | 'DESC'): string =>
    `SELECT DISTINCT page FROM visible_anchor_positions position
     WHERE production_id = ? AND script_file_id = ? AND page ${comparison} ?
       AND EXISTS (SELECT 1 FROM visible_cues cue
         WHERE cue.production_id = position.production_id AND cue.anchor_id = position.anchor_id AND NOT is_auto_follow)
     ORDER BY page ${order} LIMIT 1 OFFSET ?`;
  const parameters = [productionId, scriptFileId, page, radius - 1];
  const [edges] = await reader.query<{ first: number | null; last: number | null }>(
    `SELECT (${buildEdgeSql('<', 'DESC')}) AS first, (${buildEdgeSql('>', 'ASC')}) AS last`,
    [...parameters, ...parameters],
  );
  return [edges?.first ?? 1, edges?.last ?? LIMITS.scriptPageCount];
}

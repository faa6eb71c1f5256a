import { groupBy } from '../../domain/collections';
import { buildTimeline, type Timeline } from '../../domain/counts/timeline';
import type { ScoreBar } from '../../domain/entities';
import type { SqlReader } from '../LocalStore';
import { buildSelectList } from '../rowCodec';
import type { UndoScope } from '../UndoHistory';

/** Each section has its own undo history. The scope `score` is that of the list of sections. */
export function getSectionUndoScope(sectionId: string): UndoScope {
  return `score:${sectionId}`;
}

/** Returns a timeline for each of `sectionIds`. */
export async function readTimelines(
  reader: SqlReader,
  productionId: string,
  sectionIds: string[],
): Promise<Map<string, Timeline>> {
  // Deleted bars are included, because their order says where a link that refers to one begins or ends.
  const records = await reader.query<ScoreBar & { isDeleted: number }>(
    `SELECT ${buildSelectList('scoreBar')}, is_deleted AS isDeleted FROM score_bars
     WHERE production_id = ? AND section_id IN (SELECT value FROM json_each(?))
     ORDER BY order_key, id`,
    [productionId, JSON.stringify(sectionIds)],
  );
  const bars = records.map((record) => ({ ...record, isDeleted: record.isDeleted === 1 }));
  const barsBySectionId = groupBy(bars, (bar) => bar.sectionId);
  return new Map(sectionIds.map((id) => [id, buildTimeline(barsBySectionId.get(id) ?? [])]));
}

export async function readTimeline(
  reader: SqlReader,
  productionId: string,
  sectionId: string,
): Promise<Timeline> {
  return (await readTimelines(reader, productionId, [sectionId])).get(sectionId)!;
}

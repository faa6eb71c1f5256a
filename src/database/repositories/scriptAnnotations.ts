import { buildScriptAnnotations, type ScriptAnnotations } from '../../domain/cues/scriptAnnotations';
import type { SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { listRows } from '../visibleRows';

/** The topics that `readScriptAnnotations` depends on. */
export const SCRIPT_ANNOTATION_TOPICS = (
  ['anchorPosition', 'cue', 'note', 'chartLink', 'chart'] as const
).flatMap((entity) => getEntityTopics(entity));

/** Reads the whole draft; `readPageAnnotations` reads a few pages. With a null `scriptFileId`, no anchor has a position. */
export async function readScriptAnnotations(
  reader: SqlReader,
  productionId: string,
  scriptFileId: string | null,
): Promise<ScriptAnnotations> {
  const [positions, cues, notes, chartLinks, charts] = await Promise.all([
    scriptFileId === null ? [] : listRows(reader, 'anchorPosition', productionId, { scriptFileId }),
    listRows(reader, 'cue', productionId),
    listRows(reader, 'note', productionId),
    listRows(reader, 'chartLink', productionId),
    reader.query<{ id: string; title: string }>(
      'SELECT id, title FROM visible_charts WHERE production_id = ? ORDER BY order_key, id',
      [productionId],
    ),
  ]);
  const numberedCharts = charts.map((chart, index) => ({ ...chart, number: index + 1 }));
  return buildScriptAnnotations({ positions, cues, notes, chartLinks, charts: numberedCharts });
}

import type { PerformerPosition } from '../../domain/validation/types';
import type { ValidationSource } from '../../domain/validation/validateProduction';
import type { SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { listRows } from '../visibleRows';
import { readScriptAnnotations, SCRIPT_ANNOTATION_TOPICS } from './scriptAnnotations';
import { listNumberedCharts } from './stageData';

export const VALIDATION_SOURCE_TOPICS = [
  ...SCRIPT_ANNOTATION_TOPICS,
  ...(['performer', 'setItem', 'placement'] as const).flatMap((entity) => getEntityTopics(entity)),
];

/** One row per chart, because on a phone each row has a cost that far exceeds that of parsing its JSON. */
async function readPerformerPositions(
  reader: SqlReader,
  productionId: string,
): Promise<Map<string, PerformerPosition[]>> {
  const records = await reader.query<{ chartId: string; positions: string }>(
    `SELECT chart_id AS chartId, json_group_array(json_array(subject_id, x, y)) AS positions
     FROM visible_placements
     WHERE production_id = ? AND subject_type = 'performer' AND stage_presence = 'onstage'
     GROUP BY chart_id`,
    [productionId],
  );
  return new Map(records.map(({ chartId, positions }) => [chartId, JSON.parse(positions)]));
}

/** Anchors are those of the draft `scriptFileId`. */
export async function readValidationSource(
  reader: SqlReader,
  productionId: string,
  scriptFileId: string | null,
): Promise<ValidationSource> {
  const [annotations, charts, performers, setItems, positionsByChartId, setItemPlacements] =
    await Promise.all([
      readScriptAnnotations(reader, productionId, scriptFileId),
      listNumberedCharts(reader, productionId),
      listRows(reader, 'performer', productionId),
      listRows(reader, 'setItem', productionId),
      readPerformerPositions(reader, productionId),
      listRows(reader, 'placement', productionId, { subjectType: 'set' }),
    ]);
  return { annotations, charts, performers, setItems, positionsByChartId, setItemPlacements };
}

import { groupBy } from '../../domain/collections';
import type { NumberedChart } from '../../domain/stage/chartSearch';
import type { ChartContent, StageData } from '../../domain/stage/stageData';
import { sortPerformers, sortSetItems } from '../../domain/stage/subjectSorting';
import type { SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { getRow, listRows } from '../visibleRows';

export const STAGE_DATA_TOPICS = (
  ['production', 'groundPlan', 'planShape', 'performer', 'setItem'] as const
).flatMap((entity) => getEntityTopics(entity));

/** Returns null if the production or its ground plan is not on this device. */
export async function readStageData(reader: SqlReader, productionId: string): Promise<StageData | null> {
  const [production, groundPlan, shapes, performers, setItems] = await Promise.all([
    getRow(reader, 'production', productionId, productionId),
    getRow(reader, 'groundPlan', productionId, productionId),
    listRows(reader, 'planShape', productionId),
    listRows(reader, 'performer', productionId),
    listRows(reader, 'setItem', productionId),
  ]);
  if (!production || !groundPlan) return null;
  const { stageWidth, stageDepth, unit } = production;
  return {
    plan: { stageWidth, stageDepth, unit, groundPlan, shapes },
    performers: sortPerformers(performers),
    setItems: sortSetItems(setItems),
  };
}

/** Returns an entry for each of `chartIds`, from one query per table. */
export async function readChartContents(
  reader: SqlReader,
  productionId: string,
  chartIds: string[],
): Promise<Map<string, ChartContent>> {
  const [placements, strokes] = await Promise.all([
    listRows(reader, 'placement', productionId, { chartId: chartIds }),
    listRows(reader, 'stroke', productionId, { chartId: chartIds }),
  ]);
  const placementsByChartId = groupBy(placements, ({ chartId }) => chartId);
  const strokesByChartId = groupBy(strokes, ({ chartId }) => chartId);
  return new Map(
    chartIds.map((chartId) => [
      chartId,
      { placements: placementsByChartId.get(chartId) ?? [], strokes: strokesByChartId.get(chartId) ?? [] },
    ]),
  );
}

export async function listNumberedCharts(reader: SqlReader, productionId: string): Promise<NumberedChart[]> {
  const charts = await listRows(reader, 'chart', productionId);
  return charts.map((chart, index) => ({ ...chart, number: index + 1 }));
}

import { getChartCounts, listScoreLinks, type ChartCounts } from '../../../database/repositories/scoreLinks';
import { readScriptAnnotations } from '../../../database/repositories/scriptAnnotations';
import { listNumberedCharts, readStageData } from '../../../database/repositories/stageData';
import { getRow } from '../../../database/visibleRows';
import { groupBy } from '../../../domain/collections';
import type { ScriptAnnotations } from '../../../domain/cues/scriptAnnotations';
import type { Production, ScriptFile } from '../../../domain/entities';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import type { StageData } from '../../../domain/stage/stageData';
import { locateImages, type PrintSession, type StageImages } from '../../../shared/print/locateImages';

export interface ExportChart extends NumberedChart, ChartCounts {
  /** The script pages that the chart is linked to, ascending. */
  scriptPages: number[];
}

/** The rows that every kind of export needs. Placements and strokes are read batch by batch. */
export interface ExportSource extends StageImages {
  production: Production;
  stage: StageData;
  /** All of the production's charts, in order. */
  charts: ExportChart[];
  scriptFile: ScriptFile | null;
  annotations: ScriptAnnotations;
}

/** Returns null if the production is not on this device. */
export async function readExportSource(
  session: PrintSession,
  productionId: string,
  scriptFile: ScriptFile | null,
): Promise<ExportSource | null> {
  const { store } = session;
  const [production, stage, numberedCharts, scoreLinks, annotations] = await Promise.all([
    getRow(store, 'production', productionId, productionId),
    readStageData(store, productionId),
    listNumberedCharts(store, productionId),
    listScoreLinks(store, productionId),
    readScriptAnnotations(store, productionId, scriptFile?.id ?? null),
  ]);
  if (!production || !stage) return null;
  const scoreLinksByChartId = groupBy(scoreLinks, (link) => link.chartId);
  const scriptLinksByChartId = groupBy(
    Object.values(annotations.pages).flatMap((page) => page.chartLinks),
    (link) => link.chartId,
  );
  const charts = numberedCharts.map((chart) => ({
    ...chart,
    ...getChartCounts(chart, scoreLinksByChartId.get(chart.id) ?? []),
    scriptPages: [...new Set(scriptLinksByChartId.get(chart.id)?.map((link) => link.location.page))],
  }));
  return {
    production,
    stage,
    charts,
    scriptFile,
    annotations,
    ...(await locateImages(session, productionId, stage)),
  };
}

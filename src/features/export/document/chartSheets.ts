import { splitIntoChunks } from '../../../domain/collections';
import { joinParts } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { Bookmark } from '../../../pdf/compositionTypes';
import { getSheetGeometry } from '../../../shared/print/sheets';
import { getChartCaption } from '../../../shared/stage/stageText';
import { describeChart, describeScriptPages } from './chartCaptions';
import type { ChartPanels, PlannedSheet } from './ChartPanels';
import { CHART_GRIDS, type ExportOptions } from './exportOptions';
import type { ExportChart, ExportSource } from './exportSource';

const COLUMN_GAP = 20;
const ROW_GAP = 9;

function getSheetLabel(charts: readonly ExportChart[]): string {
  const [first, last] = [charts[0]!.number, charts.at(-1)!.number];
  return first === last
    ? i18n.t('pdfExport.print.chart', { number: first })
    : i18n.t('pdfExport.print.chartRange', { first, last });
}

/** A chart with a scene title is nested under its scene. */
function getBookmarks(chart: ExportChart, previousChart: ExportChart | undefined): Bookmark[] {
  const isInScene = chart.sceneTitle !== '';
  const startsScene = isInScene && chart.sceneTitle !== previousChart?.sceneTitle;
  const bookmark = { title: getChartCaption(i18n.t, chart), isNested: isInScene };
  return startsScene ? [{ title: chart.sceneTitle }, bookmark] : [bookmark];
}

export function planChartSheets(
  { charts, scriptFile }: ExportSource,
  chartNumbers: readonly number[],
  { paperSize, chartsPerSheet }: ExportOptions,
  panels: ChartPanels,
): PlannedSheet[] {
  const { orientation, columnCount } = CHART_GRIDS[chartsPerSheet];
  const geometry = getSheetGeometry(paperSize, orientation);
  const { body } = geometry;
  const keyBox = panels.castKey.getBox(body);
  const columnPitch = (body.width + COLUMN_GAP) / columnCount;
  const rowPitch = (body.height - keyBox.height) / (chartsPerSheet / columnCount);
  const selectedCharts = chartNumbers.flatMap((number) => charts[number - 1] ?? []);

  return splitIntoChunks(selectedCharts, chartsPerSheet).map((sheetCharts, sheetIndex) => ({
    geometry,
    label: getSheetLabel(sheetCharts),
    bookmarks: sheetCharts.flatMap((chart, index) =>
      getBookmarks(chart, selectedCharts[sheetIndex * chartsPerSheet + index - 1]),
    ),
    marks: [],
    keyBox,
    chartSlots: sheetCharts.map((chart, index) => ({
      chart,
      detail: joinParts([describeChart(chart), describeScriptPages(chart, scriptFile)]),
      box: {
        x: body.x + (index % columnCount) * columnPitch,
        y: body.y + Math.floor(index / columnCount) * rowPitch,
        width: columnPitch - COLUMN_GAP,
        height: rowPitch - ROW_GAP,
      },
    })),
  }));
}

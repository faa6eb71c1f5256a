import { readSectionContent } from '../../../database/repositories/scoreContent';
import { listRows } from '../../../database/visibleRows';
import type { ScriptFile } from '../../../domain/entities';
import { i18n } from '../../../i18n';
import type { PrintSession } from '../../../shared/print/locateImages';
import type { PrintDocument } from '../../../shared/print/sheets';
import { ChartPanels, type PlannedSheet } from './ChartPanels';
import { planChartSheets } from './chartSheets';
import type { ExportOptions } from './exportOptions';
import { readExportSource, type ExportSource } from './exportSource';
import { planSectionSheets } from './scoreSheets';
import { planScriptSheets, type ExportScript } from './scriptSheets';
import { planTitleSheet } from './titleSheet';
import { planUnplacedSheets } from './unplacedSheets';

export interface ExportRequest {
  productionId: string;
  options: ExportOptions;
  /** The draft that page numbers refer to. */
  scriptFile: ScriptFile | null;
  /** Required if the content is `script`. */
  script: ExportScript | null;
  /** The range as typed, and the 1-based numbers of the pages, charts or sections that it selects. */
  range: { text: string; numbers: number[] };
}

export interface ExportDocument extends PrintDocument {
  options: ExportOptions;
  /** 1-based, or 0 if no sheet has a chart. */
  firstChartSheetNumber: number;
  /** The charts that this kind of content leaves out whatever the range. */
  unlinkedChartCount: number;
}

async function planContentSheets(
  { store }: PrintSession,
  source: ExportSource,
  { productionId, options, script, range }: ExportRequest,
  panels: ChartPanels,
): Promise<PlannedSheet[]> {
  if (options.content === 'charts') return planChartSheets(source, range.numbers, options, panels);
  if (options.content === 'script') {
    if (!script) throw new Error('script is required if options.content is "script"');
    const orphanedNotes = await listRows(store, 'note', productionId, {
      anchorId: source.annotations.orphanedAnchorIds,
    });
    return [
      ...(await planScriptSheets(source, script, range.numbers, options, panels)),
      ...planUnplacedSheets(source.annotations, orphanedNotes, options),
    ];
  }
  const sections = await listRows(store, 'scoreSection', productionId);
  const sheets: PlannedSheet[] = [];
  for (const section of range.numbers.flatMap((number) => sections[number - 1] ?? [])) {
    const content = await readSectionContent(store, productionId, section.id);
    sheets.push(...planSectionSheets(source, section, content, options.paperSize, panels));
  }
  return sheets;
}

function countUnlinkedCharts({ charts }: ExportSource, { content }: ExportOptions): number {
  if (content === 'charts') return 0;
  return charts.filter((chart) => (content === 'script' ? chart.scriptPages.length === 0 : !chart.scoreLink))
    .length;
}

/** Lays out the book from the local database. Returns null if the production is not on this device. */
export async function buildExportDocument(
  session: PrintSession,
  request: ExportRequest,
): Promise<ExportDocument | null> {
  const { productionId, options, scriptFile, script, range } = request;
  const source = await readExportSource(session, productionId, scriptFile);
  if (!source) return null;
  const panels = new ChartPanels(session.store, source);
  const sheets: PlannedSheet[] = [
    planTitleSheet(source, options, range.text),
    ...(await planContentSheets(session, source, request, panels)),
  ];
  const missingNames = source.missingImageNames.join(', ');
  return {
    productionTitle: source.production.title,
    title: i18n.t(`pdfExport.print.titles.${options.content}`),
    sheetCount: sheets.length,
    source: script ? { path: script.path, pageCount: script.pageSizes.length } : undefined,
    drawSheets: (startIndex, endIndex, checkpoint) =>
      panels.drawSheets(sheets.slice(startIndex, endIndex), checkpoint),
    options,
    firstChartSheetNumber: sheets.findIndex((sheet) => sheet.chartSlots?.length) + 1,
    warnings: missingNames ? [i18n.t('pdfExport.missingImages.message', { names: missingNames })] : [],
    unlinkedChartCount: countUnlinkedCharts(source, options),
  };
}

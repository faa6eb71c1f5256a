import { getPageLabel } from '../../../domain/anchors/pageLabels';
import {
  filterPageAnnotations,
  getPageAnnotations,
  type PageAnnotations,
} from '../../../domain/cues/scriptAnnotations';
import type { ScriptFile } from '../../../domain/entities';
import type { PageSize } from '../../../domain/pdfPages';
import { createCheckpoint } from '../../../domain/timeSlices';
import { i18n } from '../../../i18n';
import type { Bookmark, Box } from '../../../pdf/compositionTypes';
import { drawOverlayPath, getLinePath, type Mark } from '../../../shared/print/marks';
import { THIN_RULE } from '../../../shared/print/printTheme';
import {
  getSheetGeometry,
  getSidewaysBody,
  type PaperSize,
  type SheetGeometry,
} from '../../../shared/print/sheets';
import { getChartCaption } from '../../../shared/stage/stageText';
import type { ChartPanels, PlannedSheet } from './ChartPanels';
import type { ExportOptions } from './exportOptions';
import type { ExportSource } from './exportSource';
import { FLAG_COLUMN_WIDTH, getMarginMetrics, splitCrowdedPage } from './scriptMargins';
import { BADGE_COLUMN_WIDTH, drawScriptPage, FLAG_GAP } from './scriptPage';
import { MIN_TWO_COLUMN_WIDTH, SidePanel } from './SidePanel';

/** The room beside a landscape script page: one chart, so that the page prints as large as a portrait one. */
const ONE_COLUMN_WIDTH = 180;
const SIDE_GAP = 8;
const WRITING_LINE_PITCH = 24;

/** A stored draft that can be printed. */
export interface ExportScript {
  scriptFile: ScriptFile;
  path: string;
  pageSizes: PageSize[];
}

interface ScriptPage {
  page: number;
  size: PageSize;
  annotations: PageAnnotations;
}

type SheetContent = Omit<PlannedSheet, 'label' | 'bookmarks'>;

type ChartSource = Pick<ExportSource, 'charts'> & { panels: ChartPanels };

/** The sheet after the title page is a left-hand page, bound at its right. */
export function getFacingGeometries(paperSize: PaperSize): [left: SheetGeometry, right: SheetGeometry] {
  return [getSheetGeometry(paperSize, 'portrait', 'right'), getSheetGeometry(paperSize, 'portrait', 'left')];
}

/** Fits the page between the flags and `reservedWidth` at the right of `body`. */
function getPageBox({ width, height }: PageSize, body: Box, reservedWidth: number): Box {
  const offset = FLAG_COLUMN_WIDTH + FLAG_GAP;
  const scale = Math.min(
    (body.width - offset - BADGE_COLUMN_WIDTH - reservedWidth) / width,
    body.height / height,
  );
  return { x: body.x + offset, y: body.y, width: width * scale, height: height * scale };
}

function drawWritingLines({ x, y, width, height }: Box): Mark {
  let path = '';
  for (let offset = WRITING_LINE_PITCH; offset <= height; offset += WRITING_LINE_PITCH) {
    path += getLinePath(x, y + offset, x + width, y + offset);
  }
  return drawOverlayPath(path, THIN_RULE);
}

function planLandscapeSheets(
  { page, size, annotations }: ScriptPage,
  paperSize: PaperSize,
  chartSource: ChartSource,
): SheetContent[] {
  const geometry = getSheetGeometry(paperSize, 'landscape');
  const { body } = geometry;
  const minSideWidth = size.width > size.height ? ONE_COLUMN_WIDTH : MIN_TWO_COLUMN_WIDTH;
  const pageBox = getPageBox(size, body, SIDE_GAP + minSideWidth);
  const metrics = getMarginMetrics(pageBox, body);
  const sideWidth = Math.round(
    body.x + body.width - (pageBox.x + pageBox.width + BADGE_COLUMN_WIDTH + SIDE_GAP),
  );
  const sideArea = { ...body, x: body.x + body.width - sideWidth, width: sideWidth };
  const lowerArea = {
    x: pageBox.x,
    y: pageBox.y + pageBox.height + SIDE_GAP,
    width: pageBox.width,
    height: body.height - pageBox.height - SIDE_GAP,
  };
  const sidePanel = new SidePanel({ annotations, metrics, width: sideWidth, ...chartSource });

  const sheets = splitCrowdedPage(annotations, metrics).map((copy): SheetContent => {
    const side = sidePanel.fill(sideArea);
    const marks = [
      ...drawScriptPage(page, copy, pageBox, metrics),
      ...side.marks,
      ...sidePanel.fillWithText(lowerArea),
    ];
    return { geometry, ...side, marks };
  });
  while (!sidePanel.isEmpty) sheets.push({ geometry, ...sidePanel.fill(body) });
  return sheets;
}

/** Always returns pairs of sheets, so that every script page is a left-hand page. A landscape page turns its pair sideways. */
function planFacingSheets(
  { page, size, annotations }: ScriptPage,
  paperSize: PaperSize,
  chartSource: ChartSource,
): SheetContent[] {
  const [left, right] = getFacingGeometries(paperSize);
  const isSideways = size.width > size.height;
  const getBody = (geometry: SheetGeometry): Box => (isSideways ? getSidewaysBody(geometry) : geometry.body);
  const pageBox = getPageBox(size, getBody(left), 0);
  const metrics = getMarginMetrics(pageBox, getBody(left));
  const sidePanel = new SidePanel({ annotations, metrics, width: getBody(right).width, ...chartSource });
  const fillSheet = (geometry: SheetGeometry): SheetContent =>
    sidePanel.isEmpty
      ? { geometry, isSideways, marks: [drawWritingLines(getBody(geometry))] }
      : { geometry, isSideways, ...sidePanel.fill(getBody(geometry)) };

  const sheets = splitCrowdedPage(annotations, metrics).flatMap((copy) => [
    { geometry: left, isSideways, marks: drawScriptPage(page, copy, pageBox, metrics) },
    fillSheet(right),
  ]);
  while (!sidePanel.isEmpty) sheets.push(fillSheet(left), fillSheet(right));
  return sheets;
}

function getBookmarks(label: string, { cues, chartLinks }: PageAnnotations): Bookmark[] {
  const titles = [
    ...cues.map((cue) => cue.number),
    ...chartLinks.map((link) =>
      getChartCaption(i18n.t, { number: link.chartNumber, title: link.chartTitle }),
    ),
  ];
  return [{ title: label }, ...titles.map((title) => ({ title, isNested: true }))];
}

export async function planScriptSheets(
  { annotations: scriptAnnotations, charts }: ExportSource,
  { scriptFile, pageSizes }: ExportScript,
  pages: readonly number[],
  { paperSize, scriptLayout, cueTypes, includesNotes }: ExportOptions,
  panels: ChartPanels,
): Promise<PlannedSheet[]> {
  const planSheets = scriptLayout === 'facing' ? planFacingSheets : planLandscapeSheets;
  const sheetsPerPart = scriptLayout === 'facing' ? 2 : 1;

  function planPage(page: number): PlannedSheet[] {
    const filtered = filterPageAnnotations(getPageAnnotations(scriptAnnotations, page), cueTypes);
    const annotations = includesNotes ? filtered : { ...filtered, notes: [] };
    const label = i18n.t('pdfExport.print.page', { label: getPageLabel(scriptFile, page) });
    const sheets = planSheets({ page, size: pageSizes[page - 1]!, annotations }, paperSize, {
      charts,
      panels,
    });
    const partCount = sheets.length / sheetsPerPart;
    return sheets.map((sheet, index) => {
      // The first part says that more follow, so that a caller does not turn past their cues.
      const partLabel = i18n.t('pdfExport.print.part', {
        label,
        part: Math.floor(index / sheetsPerPart) + 1,
        partCount,
      });
      return {
        ...sheet,
        label: partCount === 1 ? label : partLabel,
        bookmarks: index === 0 ? getBookmarks(label, annotations) : [],
      };
    });
  }

  const checkpoint = createCheckpoint();
  const plannedSheets: PlannedSheet[] = [];
  for (const page of pages) {
    plannedSheets.push(...planPage(page));
    await checkpoint();
  }
  return plannedSheets;
}

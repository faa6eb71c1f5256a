import type { SectionContent } from '../../../database/repositories/scoreContent';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import { indexById, splitIntoChunks } from '../../../domain/collections';
import { LYRICS_ROW_KEY, type ScoreSpan } from '../../../domain/counts/spans';
import { areRangesOverlapping, type CountRange } from '../../../domain/counts/timeline';
import type { Performer, ScoreSection } from '../../../domain/entities';
import { joinParts } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import { drawBlocks, getTotalHeight, takeColumn } from '../../../shared/print/blocks';
import { printColors } from '../../../shared/print/printTheme';
import { getSheetGeometry, type PaperSize } from '../../../shared/print/sheets';
import { getChartCaption } from '../../../shared/stage/stageText';
import { formatCounts } from './chartCaptions';
import type { ChartPanels, ChartSlot, PlannedSheet } from './ChartPanels';
import type { ExportChart, ExportSource } from './exportSource';
import {
  COUNTS_PER_SYSTEM,
  getCountOffset,
  layOutCountHeader,
  layOutGridRow,
  type GridRow,
  type ScoreSystem,
} from './scoreGrid';

const CHARTS_PER_BAND = 3;
const CHART_WIDTH = 210;
const CHART_GAP = 12;
const MAX_CHART_HEIGHT = 210;
const SYSTEM_GAP = 14;
/** The alpha, in hexadecimal, of a row's colour. */
const TINT_ALPHA = '2e';

interface ChartOnCounts extends ScoreLink {
  chart: ExportChart;
}

function listChartsStartingIn(links: readonly ChartOnCounts[], { start, end }: CountRange): ChartOnCounts[] {
  return links.filter((link) => start <= link.start && link.start <= end);
}

/** A system ends before its counts exceed the sheet, or before further charts would overfill its band. */
function canExtendSystem(system: ScoreSystem, bar: CountRange, links: readonly ChartOnCounts[]): boolean {
  const chartCounts = [system, bar].map((range) => listChartsStartingIn(links, range).length);
  const doChartsFit = chartCounts.includes(0) || chartCounts[0]! + chartCounts[1]! <= CHARTS_PER_BAND;
  return bar.end - system.start < COUNTS_PER_SYSTEM && doChartsFit;
}

function listSystems({ timeline }: SectionContent, links: readonly ChartOnCounts[]): ScoreSystem[] {
  const systems: ScoreSystem[] = [];
  for (const bar of timeline.bars) {
    const system = systems.at(-1);
    if (system && canExtendSystem(system, bar, links)) {
      system.bars.push(bar);
      system.end = bar.end;
    } else {
      systems.push({ bars: [bar], start: bar.start, end: bar.end });
    }
  }
  return systems;
}

/** Shows the counts of each chart as a span, in as many rows as keep overlapping charts apart. */
function listChartRows(links: readonly ChartOnCounts[], system: ScoreSystem): GridRow[] {
  const lanes: ScoreSpan[][] = [];
  for (const { chart, start, end } of links.filter((link) => areRangesOverlapping(link, system))) {
    const span = { start, end, text: getChartCaption(i18n.t, chart) };
    const lane = lanes.find((spans) => spans.at(-1)!.end < start);
    if (lane) lane.push(span);
    else lanes.push([span]);
  }
  const name = i18n.t('pdfExport.print.chartsRow');
  return lanes.map((spans) => ({ label: '', name, tint: printColors.accent + TINT_ALPHA, spans }));
}

/** The lyrics and the performers who have any text in the section. */
function listTextRows({ rows }: SectionContent, performers: readonly Performer[]): GridRow[] {
  return [
    {
      label: '',
      name: i18n.t('pdfExport.print.lyrics'),
      tint: printColors.tint,
      spans: rows[LYRICS_ROW_KEY] ?? [],
    },
    ...performers.map(({ id, label, name, color }) => ({
      label,
      name,
      tint: color + TINT_ALPHA,
      spans: rows[id] ?? [],
    })),
  ].filter((row) => row.spans.length > 0);
}

/** Starts each chart above its first count, or as near to it as its neighbours allow. */
function placeChartBand(
  links: ChartOnCounts[],
  system: ScoreSystem,
  body: Box,
  panels: ChartPanels,
): ChartSlot[] {
  const width = CHART_WIDTH;
  const pitch = width + CHART_GAP;
  const height = Math.min(MAX_CHART_HEIGHT, panels.getHeight(width));
  let minOffset = 0;
  return links.map(({ chart, start, end }, index) => {
    const maxOffset = body.width + CHART_GAP - (links.length - index) * pitch;
    const offset = Math.max(minOffset, Math.min(getCountOffset(start, system, body.width), maxOffset));
    minOffset = offset + pitch;
    const detail = joinParts([chart.sceneTitle, formatCounts(start, end)]);
    return { chart, detail, box: { x: body.x + offset, y: body.y, width, height } };
  });
}

function describeBars({ bars }: ScoreSystem): string {
  const [first, last] = [bars[0]!.barNumber, bars.at(-1)!.barNumber];
  return first === last
    ? i18n.t('pdfExport.print.bar', { number: first })
    : i18n.t('pdfExport.print.bars', { first, last });
}

/** Each system follows the one before if it fits there whole. A system with charts starts a sheet, under them. */
export function planSectionSheets(
  { charts, stage }: ExportSource,
  section: ScoreSection,
  content: SectionContent,
  paperSize: PaperSize,
  panels: ChartPanels,
): PlannedSheet[] {
  const geometry = getSheetGeometry(paperSize, 'landscape');
  const { body } = geometry;
  const chartsById = indexById(charts);
  const links = content.links.flatMap((link) => {
    const chart = chartsById.get(link.chartId);
    return chart ? [{ ...link, chart }] : [];
  });
  links.sort((first, second) => first.start - second.start || first.chart.number - second.chart.number);
  const textRows = listTextRows(content, stage.performers);
  const sheets: PlannedSheet[] = [];
  let top = 0;
  let bottom = 0;

  function startSheet(chartSlots: ChartSlot[] = []): void {
    const keyBox = chartSlots.length > 0 ? panels.castKey.getBox(body) : undefined;
    const bookmarks = sheets.length === 0 ? [{ title: section.title }] : [];
    sheets.push({ geometry, label: section.title, bookmarks, marks: [], chartSlots, keyBox });
    top = body.y + (chartSlots[0] ? chartSlots[0].box.height + CHART_GAP / 2 : 0);
    bottom = body.y + body.height - (keyBox ? keyBox.height + CHART_GAP / 2 : 0);
  }

  for (const system of listSystems(content, links)) {
    const header = layOutCountHeader(system, body.width);
    const queue = [...listChartRows(links, system), ...textRows].flatMap((row) =>
      layOutGridRow(row, system, body.width),
    );
    const bands = splitIntoChunks(listChartsStartingIn(links, system), CHARTS_PER_BAND);
    if (bands.length === 0 && top + header.height + getTotalHeight(queue) > bottom) startSheet();
    for (const band of bands) startSheet(placeChartBand(band, system, body, panels));
    sheets.at(-1)!.bookmarks.push({ title: describeBars(system), isNested: true });
    for (;;) {
      const blocks = [header, ...takeColumn(queue, bottom - top - header.height)];
      sheets.at(-1)!.marks.push(...drawBlocks(blocks, body.x, top));
      top += getTotalHeight(blocks) + SYSTEM_GAP;
      if (queue.length === 0) break;
      startSheet();
    }
  }
  return sheets;
}

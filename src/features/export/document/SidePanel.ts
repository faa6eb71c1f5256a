import { layOutMargins, type MarginMetrics } from '../../../domain/anchors/marginLayout';
import type { PageAnnotations, PlacedChartLink } from '../../../domain/cues/scriptAnnotations';
import { joinParts } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import { drawBlocks, takeColumn, type Block } from '../../../shared/print/blocks';
import type { Mark } from '../../../shared/print/marks';
import { describeChart } from './chartCaptions';
import type { ChartPanels, ChartSlot, PlannedSheet } from './ChartPanels';
import type { ExportChart } from './exportSource';
import { layOutDetails, shortenQuote } from './scriptDetails';

const COLUMN_GAP = 10;
const CHART_GAP = 6;
/** The share of the first area's width that the charts take, if the page also has cues or notes. */
const CHART_WIDTH_FRACTION = 0.63;
/** A chart shrinks to this height, but no further, so that more fit in a column. */
const MIN_CHART_HEIGHT = 185;
/** A narrower area has one column, with the text beneath the charts. */
export const MIN_TWO_COLUMN_WIDTH = 310;
/** The width of the text if there is one column. Three such columns fit beneath a script page. */
const STACKED_DETAIL_WIDTH = 147;
/** A lower area would divide most entries, so it stays empty. */
const MIN_TEXT_HEIGHT = 80;

interface SidePanelOptions {
  annotations: PageAnnotations;
  metrics: MarginMetrics;
  /** The width of the narrowest area that will be filled. */
  width: number;
  charts: readonly ExportChart[];
  panels: ChartPanels;
}

/** The charts and the cue and note texts of one script page, which fill one area after another. */
export class SidePanel {
  private readonly chartQueue: PlacedChartLink[];
  private readonly detailQueue: Block[];
  private readonly chartWidth: number;
  private readonly detailWidth: number;

  constructor(private readonly options: SidePanelOptions) {
    const { annotations, width } = options;
    this.chartQueue = [...annotations.chartLinks];
    const isStacked = width < MIN_TWO_COLUMN_WIDTH;
    const splitWidth = Math.floor(width * CHART_WIDTH_FRACTION);
    const sharedWidth = this.chartQueue.length > 0 ? width - splitWidth - COLUMN_GAP : width;
    this.detailWidth = isStacked ? STACKED_DETAIL_WIDTH : sharedWidth;
    this.detailQueue = layOutDetails(annotations, this.detailWidth);
    this.chartWidth = this.detailQueue.length > 0 && !isStacked ? splitWidth : width;
  }

  get isEmpty(): boolean {
    return this.chartQueue.length === 0 && this.detailQueue.length === 0;
  }

  /** Takes as much as fits in `area`: columns of charts, then columns of text. */
  fill(area: Box): Pick<PlannedSheet, 'marks' | 'chartSlots' | 'keyBox'> {
    if (this.chartQueue.length === 0) return { marks: this.fillWithText(area) };
    const keyBox = this.options.panels.castKey.getBox(area);
    const height = area.height - keyBox.height;
    const right = area.x + area.width;
    const reservedWidth = this.detailQueue.length > 0 ? COLUMN_GAP + this.detailWidth : 0;
    const chartColumns: ChartSlot[][] = [];
    let { x } = area;
    do {
      chartColumns.push(this.takeChartColumn({ x, y: area.y, width: this.chartWidth, height }));
      x += this.chartWidth + COLUMN_GAP;
    } while (this.chartQueue.length > 0 && x + this.chartWidth + reservedWidth <= right);

    const textArea = { x, y: area.y, width: right - x, height };
    const marks = this.doesTextFit(textArea) ? [] : this.fillBeneathCharts(chartColumns.at(-1)!, textArea);
    return { marks: [...marks, ...this.fillWithText(textArea)], chartSlots: chartColumns.flat(), keyBox };
  }

  /** Takes as many columns of text as fit in `area`. */
  fillWithText(area: Box): Mark[] {
    return this.takeTextColumns(this.detailQueue, area).flatMap((blocks, index) =>
      drawBlocks(blocks, area.x + index * (this.detailWidth + COLUMN_GAP), area.y),
    );
  }

  private takeTextColumns(queue: Block[], { width, height }: Box): Block[][] {
    if (height < MIN_TEXT_HEIGHT) return [];
    const columnCount = Math.floor((width + COLUMN_GAP) / (this.detailWidth + COLUMN_GAP));
    return Array.from({ length: columnCount }, () => takeColumn(queue, height));
  }

  private doesTextFit(area: Box): boolean {
    return this.takeTextColumns([...this.detailQueue], area).flat().length === this.detailQueue.length;
  }

  /** Moves a column's charts from beside their words to the top, and starts the text in the space that they leave. */
  private fillBeneathCharts(slots: ChartSlot[], { y, height }: Box): Mark[] {
    const { x, width, height: chartHeight } = slots[0]!.box;
    const pitch = chartHeight + CHART_GAP;
    const usedHeight = slots.length * pitch;
    const marks = this.fillWithText({ x, y: y + usedHeight, width, height: height - usedHeight });
    if (marks.length > 0) slots.forEach(({ box }, index) => (box.y = y + index * pitch));
    return marks;
  }

  private takeChartColumn(column: Box): ChartSlot[] {
    const { metrics, charts, panels } = this.options;
    const naturalHeight = panels.getHeight(column.width);
    const capacity = Math.floor(column.height / (Math.min(naturalHeight, MIN_CHART_HEIGHT) + CHART_GAP));
    const chartLinks = this.chartQueue.splice(0, capacity);
    const chartHeight = Math.min(naturalHeight, column.height / chartLinks.length - CHART_GAP);
    const layout = layOutMargins(
      { cues: [], standbys: [], notes: [], chartLinks },
      { ...metrics, top: column.y, bottom: column.y + column.height, gap: CHART_GAP, chartHeight },
    );
    return layout.chartLinks.map(({ item: { chartNumber, location }, top }) => {
      const chart = charts[chartNumber - 1]!;
      const quote = shortenQuote(location);
      const detail = joinParts([
        location.needsReview ? i18n.t('pdfExport.print.needsReview') : '',
        describeChart(chart) || (quote && i18n.t('pdfExport.print.onQuote', { text: quote })),
      ]);
      return { chart, detail, box: { ...column, y: top, height: chartHeight } };
    });
  }
}

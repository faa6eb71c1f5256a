import { layOutMargins, type MarginMetrics } from '../../../domain/anchors/marginLayout';
import type { PageAnnotations, PlacedChartLink } from '../../../domain/cues/scriptAnnotations';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import { drawBlocks, takeColumn, type Block } from '../../../shared/print/blocks';
import type { Mark } from '../../../shared/print/marks';
import { describeChart, joinCaptionParts } from './chartCaptions';
import type { ChartPanels, ChartSlot, PlannedSheet } from './ChartPanels';
import type { ExportChart } from './exportSource';
import { layOutDetails, shortenQuote } from './scriptDetails';

const COLUMN_GAP = 10;
const CHART_GAP = 6;
/** The share of the first area's width that the charts take, if the page also has cues or notes. */
const CHART_WIDTH_FRACTION = 0.63;
/** A chart shrinks to this height, but no further, so that more fit in a column. */
const MIN_CHART_HEIGHT = 185;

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
    const splitWidth = Math.floor(width * CHART_WIDTH_FRACTION);
    this.detailWidth = this.chartQueue.length > 0 ? width - splitWidth - COLUMN_GAP : width;
    this.detailQueue = layOutDetails(annotations, this.detailWidth);
    this.chartWidth = this.detailQueue.length > 0 ? splitWidth : width;
  }

  get isEmpty(): boolean {
    return this.chartQueue.length === 0 && this.detailQueue.length === 0;
  }

  /** Takes as much as fits in `area`: columns of charts, then columns of text. */
  fill(area: Box): Pick<PlannedSheet, 'marks' | 'chartSlots' | 'keyBox'> {
    const keyBox = this.chartQueue.length > 0 ? this.options.panels.castKey.getBox(area) : undefined;
    const height = area.height - (keyBox?.height ?? 0);
    const reservedWidth = this.detailQueue.length > 0 ? COLUMN_GAP + this.detailWidth : 0;
    const chartSlots: ChartSlot[] = [];
    const marks: Mark[] = [];
    let offset = 0;
    while (this.chartQueue.length > 0 && offset + this.chartWidth + reservedWidth <= area.width) {
      chartSlots.push(
        ...this.takeChartColumn({ x: area.x + offset, y: area.y, width: this.chartWidth, height }),
      );
      offset += this.chartWidth + COLUMN_GAP;
    }
    while (this.detailQueue.length > 0 && offset + this.detailWidth <= area.width) {
      marks.push(...drawBlocks(takeColumn(this.detailQueue, height), area.x + offset, area.y));
      offset += this.detailWidth + COLUMN_GAP;
    }
    return { marks, chartSlots, keyBox };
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
      const detail = joinCaptionParts([
        location.needsReview ? i18n.t('pdfExport.print.needsReview') : '',
        describeChart(chart) || (quote && i18n.t('pdfExport.print.onQuote', { text: quote })),
      ]);
      return { chart, detail, box: { ...column, y: top, height: chartHeight } };
    });
  }
}

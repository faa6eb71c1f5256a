import type { SqlReader } from '../../../database/LocalStore';
import { readChartContents } from '../../../database/repositories/stageData';
import { clamp } from '../../../domain/numbers';
import type { ChartContent } from '../../../domain/stage/stageData';
import type { Checkpoint } from '../../../domain/timeSlices';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import {
  createSpacer,
  drawBlocks,
  fitParagraph,
  getTotalHeight,
  type Block,
} from '../../../shared/print/blocks';
import { ChartStamps } from '../../../shared/print/ChartStamps';
import type { Mark, TextStyle } from '../../../shared/print/marks';
import { printColors } from '../../../shared/print/printTheme';
import type { Sheet } from '../../../shared/print/sheets';
import { getLineHeight } from '../../../shared/print/textLayout';
import { getChartCaption } from '../../../shared/stage/stageText';
import { CastKey } from './CastKey';
import { describeWings } from './chartCaptions';
import type { ExportChart, ExportSource } from './exportSource';

const TITLE_STYLE = { size: 9, isBold: true };
const DETAIL_STYLE = { size: 7, color: printColors.textSecondary };
/** A longer caption is set smaller. The chart shrinks to make room for a second line. */
const MAX_CAPTION_LINE_COUNT = 2;
/** Captions grow with a panel that is wider than this. */
const SMALL_PANEL_WIDTH = 320;
const MAX_TEXT_SCALE = 1.45;

export interface ChartSlot {
  chart: ExportChart;
  /** The line under the chart's title. */
  detail: string;
  box: Box;
}

/** A sheet whose charts are not drawn yet, so that counting the sheets reads no placements. */
export interface PlannedSheet extends Sheet {
  chartSlots?: ChartSlot[];
  keyBox?: Box;
}

/** Takes at least one line, so that charts with and without the caption are the same size. */
function layOutCaption(text: string, style: TextStyle, width: number): Block[] {
  const scaledStyle = { ...style, size: style.size * clamp(width / SMALL_PANEL_WIDTH, 1, MAX_TEXT_SCALE) };
  const lineHeight = getLineHeight(scaledStyle);
  const lines = fitParagraph(text, scaledStyle, { width, height: MAX_CAPTION_LINE_COUNT * lineHeight });
  const lineCount = lines.length > 1 ? MAX_CAPTION_LINE_COUNT : 1;
  return [...lines, createSpacer(lineCount * lineHeight - getTotalHeight(lines))];
}

/** Draws charts with their captions, and the key of each sheet that has any. */
export class ChartPanels {
  readonly castKey: CastKey;
  private readonly stamps: ChartStamps;

  constructor(
    private readonly reader: SqlReader,
    private readonly source: ExportSource,
  ) {
    this.castKey = new CastKey(source.stage);
    this.stamps = new ChartStamps(source.stage, source.imagePaths);
  }

  /** Returns the height at which the stage fills `width`. */
  getHeight(width: number): number {
    const captions = [TITLE_STYLE, DETAIL_STYLE, DETAIL_STYLE].flatMap((style) =>
      layOutCaption('', style, width),
    );
    return this.stamps.getHeight(width) + getTotalHeight(captions);
  }

  async drawSheets(sheets: readonly PlannedSheet[], checkpoint: Checkpoint): Promise<Sheet[]> {
    const charts = sheets.flatMap(({ chartSlots = [] }) => chartSlots.map((slot) => slot.chart));
    const chartIds = new Set(
      charts.flatMap((chart) => [chart.id, this.getPreviousChartId(chart) ?? chart.id]),
    );
    const contents = await readChartContents(this.reader, this.source.production.id, [...chartIds]);
    const drawnSheets: Sheet[] = [];
    for (const { chartSlots = [], keyBox, ...sheet } of sheets) {
      const panels = chartSlots.flatMap((slot) => this.drawPanel(slot, contents));
      const key = keyBox ? this.drawKey(chartSlots, keyBox, contents) : [];
      drawnSheets.push({ ...sheet, marks: [...sheet.marks, ...panels, ...key] });
      await checkpoint();
    }
    return drawnSheets;
  }

  private getPreviousChartId({ number }: ExportChart): string | undefined {
    return this.source.charts[number - 2]?.id;
  }

  private drawPanel({ chart, detail, box }: ChartSlot, contents: Map<string, ChartContent>): Mark[] {
    const content = contents.get(chart.id)!;
    const previousPlacements = contents.get(this.getPreviousChartId(chart) ?? '')?.placements;
    const above = [
      ...layOutCaption(getChartCaption(i18n.t, chart), TITLE_STYLE, box.width),
      ...layOutCaption(detail, DETAIL_STYLE, box.width),
    ];
    const below = layOutCaption(
      describeWings(this.source.stage, content.placements),
      DETAIL_STYLE,
      box.width,
    );
    const height = Math.floor(
      Math.min(box.height - getTotalHeight([...above, ...below]), this.stamps.getHeight(box.width)),
    );
    const scene: Block = {
      height,
      draw: (x, y) => [
        this.stamps.drawChart({ x, y, width: box.width, height }, content, previousPlacements),
      ],
    };
    return drawBlocks([...above, scene, ...below], box.x, box.y);
  }

  private drawKey(slots: readonly ChartSlot[], box: Box, contents: Map<string, ChartContent>): Mark[] {
    const placements = slots.flatMap(({ chart }) => contents.get(chart.id)!.placements);
    const subjectIds = new Set(
      placements.filter(({ stagePresence }) => stagePresence !== 'absent').map(({ subjectId }) => subjectId),
    );
    return this.castKey.draw(
      this.source.stage.performers.filter(({ id }) => subjectIds.has(id)),
      box,
    );
  }
}

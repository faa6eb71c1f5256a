import type { SqlReader } from '../../../database/LocalStore';
import { readChartContents } from '../../../database/repositories/stageData';
import type { ChartContent } from '../../../domain/stage/stageData';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import { drawFittedText } from '../../../shared/print/blocks';
import { ChartStamps } from '../../../shared/print/ChartStamps';
import type { Mark } from '../../../shared/print/marks';
import { printColors } from '../../../shared/print/printTheme';
import type { Sheet } from '../../../shared/print/sheets';
import { getChartCaption } from '../../../shared/stage/stageText';
import { CastKey } from './CastKey';
import { describeWings } from './chartCaptions';
import type { ExportChart, ExportSource } from './exportSource';

/** In points, for a panel up to `SMALL_PANEL_WIDTH` wide. Wider panels enlarge them up to `MAX_TEXT_SCALE`. */
const CAPTION = { titleSize: 9, titleHeight: 14, detailSize: 7, detailHeight: 12, wingsHeight: 13 };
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

function getTextScale(width: number): number {
  return Math.min(MAX_TEXT_SCALE, Math.max(1, width / SMALL_PANEL_WIDTH));
}

function getCaptionsHeight(width: number): number {
  return (CAPTION.titleHeight + CAPTION.detailHeight + CAPTION.wingsHeight) * getTextScale(width);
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
    return this.stamps.getHeight(width) + getCaptionsHeight(width);
  }

  async drawSheets(sheets: readonly PlannedSheet[]): Promise<Sheet[]> {
    const charts = sheets.flatMap(({ chartSlots = [] }) => chartSlots.map((slot) => slot.chart));
    const chartIds = new Set(
      charts.flatMap((chart) => [chart.id, this.getPreviousChartId(chart) ?? chart.id]),
    );
    const contents = await readChartContents(this.reader, this.source.production.id, [...chartIds]);
    return sheets.map(({ chartSlots = [], keyBox, ...sheet }) => ({
      ...sheet,
      marks: [
        ...sheet.marks,
        ...chartSlots.flatMap((slot) => this.drawPanel(slot, contents)),
        ...(keyBox ? this.drawKey(chartSlots, keyBox, contents) : []),
      ],
    }));
  }

  private getPreviousChartId({ number }: ExportChart): string | undefined {
    return this.source.charts[number - 2]?.id;
  }

  private drawPanel({ chart, detail, box }: ChartSlot, contents: Map<string, ChartContent>): Mark[] {
    const content = contents.get(chart.id)!;
    const previousPlacements = contents.get(this.getPreviousChartId(chart) ?? '')?.placements;
    const scale = getTextScale(box.width);
    const detailStyle = { size: CAPTION.detailSize * scale, color: printColors.textSecondary };
    const sceneHeight = Math.min(box.height - getCaptionsHeight(box.width), this.stamps.getHeight(box.width));

    const titleBox = { ...box, height: CAPTION.titleHeight * scale };
    const detailBox = { ...box, y: titleBox.y + titleBox.height, height: CAPTION.detailHeight * scale };
    const sceneBox = { ...box, y: detailBox.y + detailBox.height, height: Math.floor(sceneHeight) };
    const wingsBox = { ...box, y: sceneBox.y + sceneBox.height, height: CAPTION.wingsHeight * scale };
    return [
      ...drawFittedText(
        getChartCaption(i18n.t, chart),
        { size: CAPTION.titleSize * scale, isBold: true },
        titleBox,
      ),
      ...drawFittedText(detail, detailStyle, detailBox),
      this.stamps.drawChart(sceneBox, content, previousPlacements),
      ...drawFittedText(describeWings(this.source.stage, content.placements), detailStyle, wingsBox),
    ];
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

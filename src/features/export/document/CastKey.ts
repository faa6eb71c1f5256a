import { getOrCreate } from '../../../domain/collections';
import type { Performer } from '../../../domain/entities';
import { buildPerformerShape } from '../../../domain/stage/markerShapes';
import { getPalette } from '../../../domain/stage/palettes';
import type { StageData } from '../../../domain/stage/stageData';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import {
  drawOverlayPath,
  drawStamp,
  drawText,
  getLinePath,
  type Mark,
  type Stamp,
} from '../../../shared/print/marks';
import { printTextStyles, THIN_RULE } from '../../../shared/print/printTheme';
import { createMarkerStamp } from '../../../shared/print/sceneStamps';
import { measureText, shrinkToFit } from '../../../shared/print/textLayout';

const DISC_RADIUS = 6.5;
const NAME_STYLE = { size: 8 };
const NAME_OFFSET = 2 * DISC_RADIUS + 3;
const MAX_NAME_WIDTH = 280;
const ROW_HEIGHT = 15.5;
const TOP_PADDING = 5;
/** The share of the cast whose names fit in one column. A longer name takes more columns. */
const SINGLE_COLUMN_FRACTION = 0.75;
const ENTRY_GAP = 7;
/** A large cast's key shrinks to stay within this height. */
const MAX_HEIGHT = 96;
const SHRINK_FACTOR = 0.9;

interface KeyLayout {
  scale: number;
  height: number;
}

/** Names the performers of a sheet's charts, in a band of rows. */
export class CastKey {
  private readonly entryStamps = new Map<string, Stamp>();
  private readonly layoutsByWidth = new Map<number, KeyLayout>();
  private readonly titleStamp: Stamp;
  private readonly columnWidth: number;

  constructor(private readonly stage: StageData) {
    const title = i18n.t('pdfExport.print.key').toUpperCase();
    const box = { x: 0, y: 0, width: measureText(title, printTextStyles.overline), height: ROW_HEIGHT };
    this.titleStamp = { box, marks: [drawText(title, 0, ROW_HEIGHT / 2, printTextStyles.overline)] };
    const widths = stage.performers
      .map((performer) => this.getEntryStamp(performer).box.width)
      .sort((first, second) => first - second);
    this.columnWidth = (widths[Math.floor(widths.length * SINGLE_COLUMN_FRACTION)] ?? 0) + ENTRY_GAP;
  }

  /** Returns the bottom of `area`, with room for the whole cast and so for any part of it. */
  getBox(area: Box): Box {
    const height = this.stage.performers.length === 0 ? 0 : this.getLayout(area.width).height;
    return { ...area, y: area.y + area.height - height, height };
  }

  draw(performers: readonly Performer[], box: Box): Mark[] {
    if (performers.length === 0) return [];
    const { scale } = this.getLayout(box.width);
    return [
      drawOverlayPath(getLinePath(box.x, box.y, box.x + box.width, box.y), THIN_RULE),
      ...this.flowEntries(performers, box.width / scale).map(({ stamp, x, y }) =>
        drawStamp(stamp, { x: box.x + x * scale, y: box.y + TOP_PADDING + y * scale, scale }),
      ),
    ];
  }

  private getLayout(width: number): KeyLayout {
    return getOrCreate(this.layoutsByWidth, width, () => {
      for (let scale = 1; ; scale *= SHRINK_FACTOR) {
        const lastRowY = this.flowEntries(this.stage.performers, width / scale).at(-1)!.y;
        const height = TOP_PADDING + (lastRowY + ROW_HEIGHT) * scale;
        if (height <= MAX_HEIGHT) return { scale, height };
      }
    });
  }

  private flowEntries(
    performers: readonly Performer[],
    width: number,
  ): { stamp: Stamp; x: number; y: number }[] {
    let nextX = 0;
    let y = 0;
    return [this.titleStamp, ...performers.map((performer) => this.getEntryStamp(performer))].map((stamp) => {
      const isNewRow = nextX + stamp.box.width > width;
      const x = isNewRow ? 0 : nextX;
      if (isNewRow) y += ROW_HEIGHT;
      nextX = x + Math.ceil((stamp.box.width + ENTRY_GAP) / this.columnWidth) * this.columnWidth;
      return { stamp, x, y };
    });
  }

  private getEntryStamp(performer: Performer): Stamp {
    return getOrCreate(this.entryStamps, performer.id, () => {
      const nameStyle = shrinkToFit(performer.name, NAME_STYLE, MAX_NAME_WIDTH);
      const disc = buildPerformerShape(performer, DISC_RADIUS, getPalette(this.stage.plan, 'paper'));
      return {
        box: {
          x: 0,
          y: 0,
          width: NAME_OFFSET + measureText(performer.name, nameStyle) + 1,
          height: ROW_HEIGHT,
        },
        marks: [
          drawText(performer.name, NAME_OFFSET, ROW_HEIGHT / 2, nameStyle),
          drawStamp(createMarkerStamp(disc, new Map()), { x: DISC_RADIUS, y: ROW_HEIGHT / 2 }),
        ],
      };
    });
  }
}

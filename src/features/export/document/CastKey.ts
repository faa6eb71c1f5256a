import { getOrCreate } from '../../../domain/collections';
import { getReadableTextColor } from '../../../domain/colors';
import type { Performer } from '../../../domain/entities';
import type { StageData } from '../../../domain/stage/stageData';
import { i18n } from '../../../i18n';
import type { Box } from '../../../pdf/compositionTypes';
import {
  drawOverlayPath,
  drawPath,
  drawStamp,
  drawText,
  getLinePath,
  getRectanglePath,
  type Mark,
  type Stamp,
} from '../../../shared/print/marks';
import { printColors, printTextStyles, THIN_RULE } from '../../../shared/print/printTheme';
import { measureText, shrinkToFit } from '../../../shared/print/textLayout';

const LABEL_HEIGHT = 11.5;
const LABEL_PADDING = 2;
const LABEL_STYLE = { size: 7, isBold: true };
const NAME_STYLE = { size: 8 };
const NAME_GAP = 2.5;
const MAX_NAME_WIDTH = 265;
const ROW_HEIGHT = 13.5;
const RULE_Y = 1;
const TOP_PADDING = 5;
/** A column holds entries up to this multiple of the median width. A wider entry takes more columns. */
const MAX_COLUMN_WIDTH_RATIO = 1.3;
const ENTRY_GAP = 7;
/** A large cast's key shrinks to stay within this height. */
const MAX_HEIGHT = 116;
const SHRINK_FACTOR = 0.95;

interface KeyLayout {
  scale: number;
  height: number;
}

/** The label is as legible as the name, so its shape widens where a marker would shrink the text. */
function createEntryStamp({ label, name, color }: Performer): Stamp {
  const labelWidth = Math.max(LABEL_HEIGHT, measureText(label, LABEL_STYLE) + 2 * LABEL_PADDING);
  const labelBox = { x: 0.5, y: (ROW_HEIGHT - LABEL_HEIGHT) / 2, width: labelWidth, height: LABEL_HEIGHT };
  const nameStyle = shrinkToFit(name, NAME_STYLE, MAX_NAME_WIDTH);
  const nameX = labelBox.x + labelWidth + NAME_GAP;
  return {
    box: { x: 0, y: 0, width: nameX + measureText(name, nameStyle) + 1, height: ROW_HEIGHT },
    marks: [
      drawPath(getRectanglePath(labelBox, LABEL_HEIGHT), {
        fill: color,
        stroke: printColors.textSecondary,
        strokeWidth: 0.4,
      }),
      drawText(
        label,
        labelBox.x + labelWidth / 2,
        ROW_HEIGHT / 2,
        { ...LABEL_STYLE, color: getReadableTextColor(color) },
        'middle',
      ),
      drawText(name, nameX, ROW_HEIGHT / 2, nameStyle),
    ],
  };
}

/** Names the performers of a sheet's charts, in a band of rows. */
export class CastKey {
  private readonly entryStamps = new Map<string, Stamp>();
  private readonly keyStamps = new Map<string, Stamp>();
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
    const maxWidth = (widths[Math.floor(widths.length / 2)] ?? 0) * MAX_COLUMN_WIDTH_RATIO;
    this.columnWidth = Math.max(0, ...widths.filter((width) => width <= maxWidth)) + ENTRY_GAP;
  }

  /** Returns the bottom of `area`, with room for the whole cast and so for any part of it. */
  getBox(area: Box): Box {
    const height = this.stage.performers.length === 0 ? 0 : this.getLayout(area.width).height;
    return { ...area, y: area.y + area.height - height, height };
  }

  draw(performers: readonly Performer[], box: Box): Mark[] {
    if (performers.length === 0) return [];
    const cacheKey = [box.width, ...performers.map(({ id }) => id)].join();
    const stamp = getOrCreate(this.keyStamps, cacheKey, () => this.createKeyStamp(performers, box.width));
    return [drawStamp(stamp, { x: box.x, y: box.y })];
  }

  private createKeyStamp(performers: readonly Performer[], width: number): Stamp {
    const { scale, height } = this.getLayout(width);
    const entries = this.flowEntries(performers, width / scale).map(({ stamp, x, y }) =>
      drawStamp(stamp, { x: x * scale, y: TOP_PADDING + y * scale, scale }),
    );
    const rule = drawOverlayPath(getLinePath(0, RULE_Y, width, RULE_Y), THIN_RULE);
    return { box: { x: 0, y: 0, width, height }, marks: [rule, ...entries] };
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
    return getOrCreate(this.entryStamps, performer.id, () => createEntryStamp(performer));
  }
}

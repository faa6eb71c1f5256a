import type { ScoreSpan } from '../../../domain/counts/spans';
import {
  areRangesOverlapping,
  getRangeLength,
  type CountRange,
  type TimelineBar,
} from '../../../domain/counts/timeline';
import { joinParts } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { createParagraph, type Block } from '../../../shared/print/blocks';
import { drawPath, drawText, getLinePath, getRectanglePath, type Mark } from '../../../shared/print/marks';
import { printColors, printTextStyles, STRONG_RULE, THIN_RULE } from '../../../shared/print/printTheme';
import { layOutRow } from '../../../shared/print/tableRows';
import { shrinkToFit } from '../../../shared/print/textLayout';

/** The longest bar has this many counts, so a sheet never breaks inside one. */
export const COUNTS_PER_SYSTEM = 16;

const LABEL_WIDTH = 84;
const CELL_PADDING = 3.5;
const SPAN_INSET = 1.2;
const CELL_STYLE = { size: 8 };
const HEADER = { barY: 8, countY: 21, overallY: 31, height: 38 };
/** A taller row is divided, so that it fits on a sheet beneath the charts. */
const MAX_ROW_HEIGHT = 130;

/** The bars that are printed side by side. */
export interface ScoreSystem extends CountRange {
  bars: TimelineBar[];
}

export interface GridRow {
  label: string;
  name: string;
  /** The fill of its spans. */
  tint: string;
  spans: ScoreSpan[];
}

/** Returns the distance of a global count's left edge from the left of a grid of `gridWidth`. */
export function getCountOffset(globalCount: number, system: ScoreSystem, gridWidth: number): number {
  return LABEL_WIDTH + ((globalCount - system.start) * (gridWidth - LABEL_WIDTH)) / COUNTS_PER_SYSTEM;
}

function drawBarLines(system: ScoreSystem, gridWidth: number, x: number, y: number, height: number): Mark {
  const lines = [...system.bars.map((bar) => bar.start), system.end + 1].map((count) => {
    const lineX = x + getCountOffset(count, system, gridWidth);
    return getLinePath(lineX, y, lineX, y + height);
  });
  return drawPath(lines.join(''), STRONG_RULE);
}

/** The bar names, the counts within each bar, and the overall counts. */
export function layOutCountHeader(system: ScoreSystem, gridWidth: number): Block {
  const getOffset = (globalCount: number): number => getCountOffset(globalCount, system, gridWidth);
  const { bodyStrong, secondary } = printTextStyles;

  function drawBar(bar: TimelineBar, x: number, y: number): Mark[] {
    const title = joinParts([i18n.t('pdfExport.print.bar', { number: bar.barNumber }), bar.label]);
    const titleStyle = shrinkToFit(
      title,
      bodyStrong,
      getOffset(bar.end + 1) - getOffset(bar.start) - 2 * CELL_PADDING,
    );
    const marks = [drawText(title, x + getOffset(bar.start) + CELL_PADDING, y + HEADER.barY, titleStyle)];
    for (let globalCount = bar.start; globalCount <= bar.end; globalCount++) {
      const centerX = x + getOffset(globalCount + 0.5);
      marks.push(
        drawText(String(globalCount - bar.start + 1), centerX, y + HEADER.countY, bodyStrong, 'middle'),
        drawText(String(globalCount), centerX, y + HEADER.overallY, secondary, 'middle'),
      );
    }
    return marks;
  }

  return {
    height: HEADER.height,
    draw: (x, y) => [
      drawPath(getRectanglePath({ x, y, width: getOffset(system.end + 1), height: HEADER.height }), {
        fill: printColors.tint,
      }),
      drawText(i18n.t('pdfExport.print.barCounts'), x + CELL_PADDING, y + HEADER.countY, bodyStrong),
      drawText(i18n.t('pdfExport.print.overallCounts'), x + CELL_PADDING, y + HEADER.overallY, secondary),
      ...system.bars.flatMap((bar) => drawBar(bar, x, y)),
      drawBarLines(system, gridWidth, x, y, HEADER.height),
    ],
  };
}

/** A span that began in an earlier system repeats its text after an ellipsis. */
export function layOutGridRow(
  { label, name, tint, spans }: GridRow,
  system: ScoreSystem,
  gridWidth: number,
): Block[] {
  const getOffset = (globalCount: number): number => getCountOffset(globalCount, system, gridWidth);
  const cells = spans
    .filter((span) => areRangesOverlapping(span, system))
    .map((span) => {
      const left = getOffset(Math.max(span.start, system.start));
      const width = getOffset(Math.min(span.end, system.end) + 1) - left;
      const text = span.start < system.start ? `… ${span.text}` : span.text;
      return {
        left,
        width,
        offsetX: left + CELL_PADDING,
        blocks: createParagraph(text, CELL_STYLE)(width - 2 * CELL_PADDING),
      };
    });
  const title = createParagraph(joinParts([label, name]), { ...CELL_STYLE, isBold: true });
  const labelCell = { offsetX: CELL_PADDING, blocks: title(LABEL_WIDTH - 2 * CELL_PADDING) };

  return layOutRow([labelCell, ...cells], MAX_ROW_HEIGHT, (x, y, height) => {
    const countLines = Array.from({ length: getRangeLength(system) }, (_, index) => {
      const lineX = x + getOffset(system.start + index);
      return getLinePath(lineX, y, lineX, y + height);
    });
    const spanBoxes = cells.map(({ left, width }) =>
      getRectanglePath({
        x: x + left + SPAN_INSET,
        y: y + SPAN_INSET,
        width: width - 2 * SPAN_INSET,
        height: height - 2 * SPAN_INSET,
      }),
    );
    return [
      drawPath(
        countLines.join('') + getLinePath(x, y + height, x + getOffset(system.end + 1), y + height),
        THIN_RULE,
      ),
      drawBarLines(system, gridWidth, x, y, height),
      drawPath(spanBoxes.join(''), { fill: printColors.paper }),
      drawPath(spanBoxes.join(''), { fill: tint, stroke: printColors.textSecondary, strokeWidth: 0.3 }),
    ];
  });
}

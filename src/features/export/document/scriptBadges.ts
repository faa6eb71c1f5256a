import { getOrCreate } from '../../../domain/collections';
import {
  drawPath,
  drawStamp,
  drawText,
  getCircleBox,
  getCirclePath,
  getRectanglePath,
  type Mark,
  type Stamp,
} from '../../../shared/print/marks';
import { printColors } from '../../../shared/print/printTheme';
import { shrinkToFit } from '../../../shared/print/textLayout';

export const BADGE_HEIGHT = 12;
export const CHART_BADGE_WIDTH = 17;

const NUMBER_STYLE = { size: 7.5, isBold: true };
const NUMBER_PADDING = 3;

const noteStamps = new Map<number, Stamp>();

function createNoteStamp(number: number): Stamp {
  const outline = getCirclePath(0, 0, BADGE_HEIGHT / 2);
  const style = shrinkToFit(
    String(number),
    { ...NUMBER_STYLE, color: printColors.paper },
    BADGE_HEIGHT - NUMBER_PADDING,
  );
  return {
    box: getCircleBox(0, 0, BADGE_HEIGHT / 2),
    outline,
    marks: [drawPath(outline, { fill: printColors.accent }), drawText(String(number), 0, 0, style, 'middle')],
  };
}

/** A filled circle. It is a stamp, so that it can lie on the script page. */
export function drawNoteBadge(number: number, centerX: number, centerY: number): Mark {
  return drawStamp(
    getOrCreate(noteStamps, number, () => createNoteStamp(number)),
    { x: centerX, y: centerY },
  );
}

/** An outlined rectangle, which differs from a note's badge in greyscale too. */
export function drawChartBadge(number: number, centerX: number, centerY: number): Mark[] {
  const box = {
    x: centerX - CHART_BADGE_WIDTH / 2,
    y: centerY - BADGE_HEIGHT / 2,
    width: CHART_BADGE_WIDTH,
    height: BADGE_HEIGHT,
  };
  return [
    drawPath(getRectanglePath(box, 2), { stroke: printColors.text, strokeWidth: 0.7 }),
    drawText(
      String(number),
      centerX,
      centerY,
      shrinkToFit(String(number), NUMBER_STYLE, box.width - NUMBER_PADDING),
      'middle',
    ),
  ];
}

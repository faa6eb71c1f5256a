import { buildCirclePath } from '../../../domain/stage/primitives';
import { drawPath, drawText, getRectanglePath, type Mark } from '../../../shared/print/marks';
import { printColors } from '../../../shared/print/printTheme';
import { shrinkToFit } from '../../../shared/print/textLayout';

export const BADGE_HEIGHT = 12;
export const CHART_BADGE_WIDTH = 17;

const NUMBER_STYLE = { size: 7.5, isBold: true };
const NUMBER_PADDING = 3;

/** A filled circle. */
export function drawNoteBadge(number: number, centerX: number, centerY: number): Mark[] {
  const style = shrinkToFit(
    String(number),
    { ...NUMBER_STYLE, color: printColors.paper },
    BADGE_HEIGHT - NUMBER_PADDING,
  );
  return [
    drawPath(buildCirclePath({ x: centerX, y: centerY }, BADGE_HEIGHT / 2), { fill: printColors.accent }),
    drawText(String(number), centerX, centerY, style, 'middle'),
  ];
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

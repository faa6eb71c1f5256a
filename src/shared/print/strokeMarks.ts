import type { Stroke } from '../../domain/entities';
import type { SceneStyle } from '../../domain/stage/chartScene';
import { getStrokeColor } from '../../domain/stage/palettes';
import { toScreenPoint } from '../../domain/stage/projection';
import {
  buildStrokePrimitives,
  getPressureWidth,
  getStrokeWidth,
  hasPressure,
  STROKE_STRIDE,
} from '../../domain/stage/strokeShapes';
import type { Mark } from './marks';
import { convertPath } from './sceneStamps';

/** A tenth of a point is less than one dot at 600 dpi. */
function roundToTenth(length: number): number {
  return Math.round(length * 10) / 10;
}

/** A stylus stroke prints as its centre line with a width at each point. Its outline has 2 to 30 times as many points. */
export function drawStroke(
  stroke: Pick<Stroke, 'kind' | 'points' | 'color' | 'width'>,
  { projection, palette }: SceneStyle,
): Mark[] {
  const isLine = stroke.points.length > STROKE_STRIDE;
  if (!isLine || !hasPressure(stroke))
    return buildStrokePrimitives(stroke, projection, palette).map(convertPath);

  const strokeWidth = getStrokeWidth(stroke.width, projection);
  const points: number[] = [];
  for (let index = 0; index < stroke.points.length; index += STROKE_STRIDE) {
    const { x, y } = toScreenPoint({ x: stroke.points[index]!, y: stroke.points[index + 1]! }, projection);
    const width = getPressureWidth(strokeWidth, stroke.points[index + 2]!);
    points.push(roundToTenth(x), roundToTenth(y), roundToTenth(width));
  }
  return [{ kind: 'taperedLine', points, color: getStrokeColor(stroke.color, palette) }];
}

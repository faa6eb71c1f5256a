import type { LengthUnit } from '../../domain/entities';
import { getEndPoints, type Shape } from '../../domain/ground-plan/shapes';
import { getDistance } from '../../domain/stage/geometry';
import { formatDimensions, formatLength } from '../../domain/stage/lengths';
import { i18n } from '../../i18n';

/** A rectangle's width and depth, the distance between the ends of a line or an arc, or a text's words. */
export function describeShapeSize(shape: Shape, unit: LengthUnit): string {
  if (shape.type === 'text') return shape.text;
  const [start, end] = getEndPoints(shape);
  if (shape.type !== 'rectangle') return formatLength(getDistance(start, end), unit);
  return formatDimensions(Math.abs(end.x - start.x), Math.abs(end.y - start.y), unit);
}

/** For example, "Box · 3 × 2 m". */
export function describeShape(shape: Shape, unit: LengthUnit): string {
  return `${i18n.t(`groundPlan.tools.${shape.type}`)} · ${describeShapeSize(shape, unit)}`;
}

import { getDistance, rotatePoint, normalizeDegrees, type Point } from './geometry';

const ARC_SEGMENT_COUNT = 48;
const COLLINEAR_TOLERANCE = 1e-9;

function getPolarAngle(center: Point, point: Point): number {
  'worklet';
  return (Math.atan2(point.y - center.y, point.x - center.x) * 180) / Math.PI;
}

/** Returns evenly spaced points on the circular arc through three points, or the points themselves if they are collinear. */
export function sampleArc(start: Point, middle: Point, end: Point): Point[] {
  'worklet';
  const toMiddle = { x: middle.x - start.x, y: middle.y - start.y };
  const toEnd = { x: end.x - start.x, y: end.y - start.y };
  const determinant = 2 * (toMiddle.x * toEnd.y - toMiddle.y * toEnd.x);
  if (Math.abs(determinant) < COLLINEAR_TOLERANCE) return [start, middle, end];

  const middleSquared = getDistance(start, middle) ** 2;
  const endSquared = getDistance(start, end) ** 2;
  const center = {
    x: start.x + (toEnd.y * middleSquared - toMiddle.y * endSquared) / determinant,
    y: start.y + (toMiddle.x * endSquared - toEnd.x * middleSquared) / determinant,
  };
  const positiveSweep = normalizeDegrees(getPolarAngle(center, end) - getPolarAngle(center, start));
  const sweep = determinant > 0 ? positiveSweep : positiveSweep - 360;
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const offset = rotatePoint(
      { x: start.x - center.x, y: start.y - center.y },
      (sweep * index) / ARC_SEGMENT_COUNT,
    );
    return { x: center.x + offset.x, y: center.y + offset.y };
  });
}

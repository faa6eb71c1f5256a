import type { ChartGesture } from './chartGesture';
import { getMarkerPoint } from './chartScene';
import { decodePoints, getDistance, getRectCorners, interpolatePoint } from './geometry';
import { ERASER_RADIUS, getHandlePoint, type HitTarget } from './hitTesting';
import { buildCirclePath, buildPolygonPath, buildPolylinePath, buildRectPath } from './primitives';
import { toScreenPoint, type Projection } from './projection';
import { buildArrowheadPath, STROKE_STRIDE } from './strokeShapes';

// SVG paths that follow a gesture. Each is '' when there is nothing to draw.

const KNOB_RADIUS = 7;

export function buildLiveStrokePath(
  gesture: ChartGesture | null,
  strokeWidth: number,
  projection: Projection,
): string {
  'worklet';
  if (gesture?.type !== 'stroke' || !gesture.hasMoved) return '';
  const points = decodePoints(gesture.points, STROKE_STRIDE).map((point) => toScreenPoint(point, projection));
  return (
    buildPolylinePath(points) + (gesture.kind === 'arrow' ? buildArrowheadPath(points, strokeWidth) : '')
  );
}

function buildHandlePath(target: HitTarget, angle: number, projection: Projection): string {
  'worklet';
  const center = getMarkerPoint(target, projection);
  const knob = getHandlePoint(target, angle, projection);
  const length = getDistance(center, knob);
  const stem = [target.halfHeight + 5, length - KNOB_RADIUS].map((distance) =>
    interpolatePoint(center, knob, distance / length),
  );
  return buildPolylinePath(stem) + buildCirclePath(knob, KNOB_RADIUS);
}

/** The marquee, the eraser, or the knob that turns `handleTarget` with the outline that it will have. */
export function buildToolPath(
  gesture: ChartGesture | null,
  handleTarget: HitTarget | null,
  projection: Projection,
): string {
  'worklet';
  if (!gesture?.hasMoved)
    return handleTarget ? buildHandlePath(handleTarget, handleTarget.angle, projection) : '';
  if (gesture.type === 'erase') return buildCirclePath(toScreenPoint(gesture.end, projection), ERASER_RADIUS);
  if (gesture.type === 'marquee') {
    const start = toScreenPoint(gesture.start, projection);
    const end = toScreenPoint(gesture.end, projection);
    return buildRectPath({ ...start, width: end.x - start.x, height: end.y - start.y });
  }
  if (gesture.type !== 'turn') return '';
  const { target, angle } = gesture;
  const corners = getRectCorners(
    getMarkerPoint(target, projection),
    { width: 2 * target.halfWidth, height: 2 * target.halfHeight },
    angle,
  );
  return buildHandlePath(target, angle, projection) + (target.isPerformer ? '' : buildPolygonPath(corners));
}

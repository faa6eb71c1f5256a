import type { Placement, Stroke } from '../entities';
import { getMarkerPoint, type SceneStyle } from './chartScene';
import {
  clampToStage,
  decodePoints,
  getDistance,
  getDistanceToSegment,
  interpolatePoint,
  rotatePoint,
  type Point,
} from './geometry';
import { getSetItemSize } from './markerShapes';
import { getAngle } from './placementEdits';
import { toScreenAngle, type Projection } from './projection';
import { isPerformer, listOnstage, type Subject } from './stageData';
import { STROKE_STRIDE } from './strokeShapes';

/** A marker, as a gesture needs it. `x` and `y` are in stage metres, and the half sizes in points. */
export interface HitTarget extends Point {
  subjectId: string;
  isPerformer: boolean;
  halfWidth: number;
  halfHeight: number;
  /** A performer's facing, or a set item's rotation. */
  angle: number;
}

/** Points. Half of a thumb-sized target. */
const TOUCH_RADIUS = 22;
export const ERASER_RADIUS = 10;
const HANDLE_GAP = 26;

export function buildHitTargets(
  subjects: readonly Subject[],
  placements: readonly Placement[],
  { projection, markerRadius }: SceneStyle,
): HitTarget[] {
  return listOnstage(subjects, placements).map(({ subject, placement }) => {
    const { width, height } = isPerformer(subject)
      ? { width: 2 * markerRadius, height: 2 * markerRadius }
      : getSetItemSize(subject, projection);
    return {
      subjectId: subject.id,
      ...clampToStage(placement, projection),
      isPerformer: isPerformer(subject),
      halfWidth: width / 2,
      halfHeight: height / 2,
      angle: getAngle(placement),
    };
  });
}

/** Lower is a better match, and Infinity is a miss. */
function getHitScore(target: HitTarget, point: Point, projection: Projection): number {
  'worklet';
  const center = getMarkerPoint(target, projection);
  const distance = getDistance(center, point);
  if (
    distance <= TOUCH_RADIUS &&
    (target.isPerformer || Math.max(target.halfWidth, target.halfHeight) < TOUCH_RADIUS)
  ) {
    return distance;
  }
  const local = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -target.angle);
  const isInside =
    !target.isPerformer &&
    Math.abs(local.x) <= Math.max(target.halfWidth, TOUCH_RADIUS / 2) &&
    Math.abs(local.y) <= Math.max(target.halfHeight, TOUCH_RADIUS / 2);
  // Whoever stands on a platform comes before it, and a smaller piece before a larger one.
  return isInside ? TOUCH_RADIUS + target.halfWidth * target.halfHeight : Infinity;
}

export function findTarget(
  targets: readonly HitTarget[],
  point: Point,
  projection: Projection,
): HitTarget | null {
  'worklet';
  let bestTarget: HitTarget | null = null;
  let bestScore = Infinity;
  for (const target of targets) {
    const score = getHitScore(target, point, projection);
    // Of two markers on one spot, the later is drawn on top.
    if (score !== Infinity && score <= bestScore) {
      bestTarget = target;
      bestScore = score;
    }
  }
  return bestTarget;
}

/** The knob that turns `target`, on the canvas, when `target` is at `angle`. */
export function getHandlePoint(target: HitTarget, angle: number, projection: Projection): Point {
  'worklet';
  const center = getMarkerPoint(target, projection);
  const offset = rotatePoint({ x: 0, y: target.halfHeight + HANDLE_GAP }, toScreenAngle(angle, projection));
  return { x: center.x + offset.x, y: center.y + offset.y };
}

export function isOnHandle(target: HitTarget, point: Point, projection: Projection): boolean {
  'worklet';
  return getDistance(getHandlePoint(target, target.angle, projection), point) <= TOUCH_RADIUS;
}

/** Returns the performers in the rectangle with these opposite stage corners, or the set items if it holds no performer. */
export function findSubjectsInRect(targets: readonly HitTarget[], first: Point, second: Point): string[] {
  const enclosed = targets.filter(
    ({ x, y }) => (x - first.x) * (x - second.x) <= 0 && (y - first.y) * (y - second.y) <= 0,
  );
  const performers = enclosed.filter((target) => target.isPerformer);
  return (performers.length > 0 ? performers : enclosed).map(({ subjectId }) => subjectId);
}

export interface ErasableStroke {
  id: string;
  points: Point[];
}

export function toErasableStroke({ id, points }: Stroke): ErasableStroke {
  return { id, points: decodePoints(points, STROKE_STRIDE) };
}

/** Returns the strokes that an eraser touches on its way between two stage points. */
export function findErasedStrokes(
  strokes: readonly ErasableStroke[],
  from: Point,
  to: Point,
  projection: Projection,
): string[] {
  'worklet';
  const radius = ERASER_RADIUS / projection.scale;
  // A fast swipe jumps further than the radius between two events.
  const sampleCount = Math.max(1, Math.ceil(getDistance(from, to) / radius));
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    interpolatePoint(to, from, index / sampleCount),
  );
  return strokes
    .filter(({ points }) =>
      points.some((point, index) =>
        samples.some((sample) => getDistanceToSegment(sample, point, points[index + 1] ?? point) <= radius),
      ),
    )
    .map(({ id }) => id);
}

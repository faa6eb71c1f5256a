import type { Stroke } from '../entities';
import { LIMITS } from '../limits';
import { clamp } from '../numbers';
import { decodePoints, getDistance, getDistanceToSegment, interpolatePoint, type Point } from './geometry';
import type { HitTarget } from './hitTesting';
import type { Projection } from './projection';
import { DEFAULT_PRESSURE, STROKE_STRIDE } from './strokeShapes';

/** Points. How near to a performer a stroke must start or end to be theirs. */
const OWNER_DISTANCE = 24;
/** An arrow that strays from its chord by less than this part of its length is straightened. */
const STRAIGHT_TOLERANCE = 0.05;
/** In marker radii. An arrow stops this far from the centre, so that the marker does not hide its head. */
const ARROW_CLEARANCE = 1.4;
/** The most of a short arrow that its clearance takes. */
const MAX_CLEARANCE_FRACTION = 0.5;

function encodePath(path: readonly Point[]): number[] {
  return path.flatMap(({ x, y }) => [x, y, DEFAULT_PRESSURE]);
}

function findNearestPerformer(
  targets: readonly HitTarget[],
  point: Point,
  projection: Projection,
): HitTarget | undefined {
  return targets
    .filter((target) => target.isPerformer && getDistance(target, point) * projection.scale <= OWNER_DISTANCE)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point))[0];
}

/**
 * Returns the performer whose path a stroke is: whoever it starts from, now or in the previous
 * chart, or else whoever it leads to. `previousTargets` are the previous chart's markers.
 */
export function findStrokeOwnerId(
  points: readonly number[],
  targets: readonly HitTarget[],
  previousTargets: readonly HitTarget[],
  projection: Projection,
): string | null {
  const path = decodePoints(points, STROKE_STRIDE);
  const [start, end] = [path[0]!, path.at(-1)!];
  const arriving = findNearestPerformer(targets, end, projection);
  const arrivingOrigins = previousTargets.filter(({ subjectId }) => subjectId === arriving?.subjectId);
  const owner =
    findNearestPerformer(arrivingOrigins, start, projection) ??
    findNearestPerformer([...targets, ...previousTargets], start, projection) ??
    arriving;
  return owner?.subjectId ?? null;
}

/** Averages each point with its neighbours, keeping both ends. */
function smoothPath(path: readonly Point[]): Point[] {
  return path.map((point, index) => {
    const [previous, next] = [path[index - 1], path[index + 1]];
    return previous && next ? interpolatePoint(point, interpolatePoint(previous, next, 0.5), 0.6) : point;
  });
}

/** Smooths or straightens a hand-drawn arrow, and ends it short of a performer that it points at. */
export function normalizeArrowPath(
  points: readonly number[],
  targets: readonly HitTarget[],
  projection: Projection,
): number[] {
  let path = decodePoints(points, STROKE_STRIDE);
  const arriving = findNearestPerformer(targets, path.at(-1)!, projection);
  if (arriving) {
    const clearance = (arriving.halfWidth * ARROW_CLEARANCE) / projection.scale;
    while (path.length > 2 && getDistance(path.at(-1)!, arriving) < clearance) path.pop();
  }
  const [start, end] = [path[0]!, path.at(-1)!];
  const tolerance = getDistance(start, end) * STRAIGHT_TOLERANCE;
  const isStraight = path.every((point) => getDistanceToSegment(point, start, end) <= tolerance);
  path = isStraight ? [start, end] : smoothPath(smoothPath(path));
  return encodePath(path);
}

/** Returns a straight arrow that ends short of the marker at `end`. `markerRadius` is in points. */
export function buildStraightArrow(
  start: Point,
  end: Point,
  markerRadius: number,
  { scale }: Projection,
): number[] {
  const clearanceFraction = (markerRadius * ARROW_CLEARANCE) / scale / getDistance(start, end);
  const tip = interpolatePoint(end, start, Math.min(clearanceFraction, MAX_CLEARANCE_FRACTION));
  return encodePath([start, tip]);
}

/** Rounds to millimetres, and splits at the point limit. Each part starts where the one before it ends. */
export function splitStrokePoints(points: readonly number[]): Stroke['points'][] {
  const rounded = points.map((value, index) =>
    index % STROKE_STRIDE === 2
      ? Math.round(clamp(value, 0, 1) * 100) / 100
      : Math.round(value * 1000) / 1000,
  );
  const partLength = LIMITS.strokePointCount * STROKE_STRIDE;
  const parts = [];
  for (let offset = 0; offset < rounded.length - STROKE_STRIDE; offset += partLength - STROKE_STRIDE) {
    parts.push(rounded.slice(offset, offset + partLength));
  }
  return parts;
}

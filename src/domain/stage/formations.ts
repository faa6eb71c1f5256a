import { clamp } from '../numbers';
import { getDistance, interpolatePoint, type Point, type StageSize } from './geometry';

export const FORMATIONS = ['line', 'arc', 'vee', 'circle', 'rows'] as const;
export type Formation = (typeof FORMATIONS)[number];
export type Arrangement = Formation | 'alignAcross' | 'alignDeep' | 'spaceEvenly' | 'swap';

interface Bounds {
  center: Point;
  width: number;
  depth: number;
}

/** Metres between neighbours, where the stage has room. */
const PREFERRED_GAP = 1;
/** The part of the stage's width and depth that a formation may fill. */
const MAX_STAGE_FRACTION = 0.9;
const ARC_HALF_ANGLE = Math.PI / 3;

function getBounds(points: readonly Point[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const minimum = { x: Math.min(...xValues), y: Math.min(...yValues) };
  const maximum = { x: Math.max(...xValues), y: Math.max(...yValues) };
  return {
    center: interpolatePoint(minimum, maximum, 0.5),
    width: maximum.x - minimum.x,
    depth: maximum.y - minimum.y,
  };
}

/** Shrinks `slots` if they are too large, and centres them as near to `center` as the stage allows. */
function fitSlots(slots: readonly Point[], center: Point, { stageWidth, stageDepth }: StageSize): Point[] {
  const bounds = getBounds(slots);
  const scale = Math.min(
    1,
    (stageWidth * MAX_STAGE_FRACTION) / bounds.width,
    (stageDepth * MAX_STAGE_FRACTION) / bounds.depth,
  );
  const xRange = (stageWidth * MAX_STAGE_FRACTION - bounds.width * scale) / 2;
  const yRange = (stageDepth * MAX_STAGE_FRACTION - bounds.depth * scale) / 2;
  const x = clamp(center.x, -xRange, xRange);
  const y = clamp(center.y, stageDepth / 2 - yRange, stageDepth / 2 + yRange);
  return slots.map((slot) => ({
    x: x + (slot.x - bounds.center.x) * scale,
    y: y + (slot.y - bounds.center.y) * scale,
  }));
}

/** Centred rows in the proportions of the stage, from the downstage row and from stage right. */
function buildRowSlots(count: number, { stageWidth, stageDepth }: StageSize): Point[] {
  const rowCount = clamp(Math.floor(Math.sqrt((count * stageDepth) / stageWidth)), 1, count);
  const columnCount = Math.ceil(count / rowCount);
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    return { x: ((index % columnCount) - (rowLength - 1) / 2) * PREFERRED_GAP, y: row * PREFERRED_GAP };
  });
}

function buildSlots(formation: Formation, count: number, bounds: Bounds, stage: StageSize): Point[] {
  const length = (count - 1) * PREFERRED_GAP;
  // From -1 at stage right to 1 at stage left.
  const offsets = Array.from({ length: count }, (_, index) => (2 * index) / (count - 1) - 1);
  switch (formation) {
    case 'line':
      return offsets.map((offset) => ({ x: (offset * Math.max(bounds.width, length)) / 2, y: 0 }));
    case 'vee': {
      const halfWidth = Math.max(bounds.width, length * 0.75) / 2;
      return offsets.map((offset) => ({ x: offset * halfWidth, y: Math.abs(offset) * halfWidth }));
    }
    case 'arc': {
      const radius = Math.max(bounds.width, length) / (2 * Math.sin(ARC_HALF_ANGLE));
      return offsets.map((offset) => ({
        x: radius * Math.sin(offset * ARC_HALF_ANGLE),
        y: radius * Math.cos(offset * ARC_HALF_ANGLE),
      }));
    }
    case 'circle': {
      const radius = Math.max(
        Math.min(bounds.width, bounds.depth) / 2,
        (count * PREFERRED_GAP) / (2 * Math.PI),
        PREFERRED_GAP,
      );
      return offsets.map((_, index) => ({
        x: radius * Math.sin((2 * Math.PI * index) / count),
        y: -radius * Math.cos((2 * Math.PI * index) / count),
      }));
    }
    case 'rows':
      return buildRowSlots(count, stage);
  }
}

/** Gives each point a slot, and exchanges slots until no exchange shortens the squared distances, so that paths do not collide. */
function assignSlots(points: readonly Point[], slots: readonly Point[]): Point[] {
  const assigned = [...slots];
  const getCost = (pointIndex: number, slotIndex: number): number =>
    getDistance(points[pointIndex]!, assigned[slotIndex]!) ** 2;
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (let first = 0; first < points.length; first++) {
      for (let second = first + 1; second < points.length; second++) {
        const saving =
          getCost(first, first) + getCost(second, second) - getCost(first, second) - getCost(second, first);
        if (saving < 1e-9) continue;
        [assigned[first], assigned[second]] = [assigned[second]!, assigned[first]!];
        hasImproved = true;
      }
    }
  }
  return assigned;
}

/** Evens the gaps along the group's longer axis. The outermost two stay, and the other axis is kept. */
function distributePoints(points: readonly Point[], bounds: Bounds): Point[] {
  const [axis, length] =
    bounds.width >= bounds.depth ? (['x', bounds.width] as const) : (['y', bounds.depth] as const);
  const sorted = [...points].sort((first, second) => first[axis] - second[axis]);
  return points.map((point) => ({
    x: point.x,
    y: point.y,
    [axis]: sorted[0]![axis] + (length * sorted.indexOf(point)) / (points.length - 1),
  }));
}

/** Returns the new position of each of two or more `points`, in the same order. */
export function arrangePoints(arrangement: Arrangement, points: readonly Point[], stage: StageSize): Point[] {
  const bounds = getBounds(points);
  switch (arrangement) {
    case 'alignAcross':
      return points.map(({ x }) => ({ x, y: bounds.center.y }));
    case 'alignDeep':
      return points.map(({ y }) => ({ x: bounds.center.x, y }));
    case 'spaceEvenly':
      return distributePoints(points, bounds);
    case 'swap':
      return points.map(({ x, y }) => ({ x, y })).reverse();
    default:
      return assignSlots(
        points,
        fitSlots(buildSlots(arrangement, points.length, bounds, stage), bounds.center, stage),
      );
  }
}

/** Returns `count` positions in rows about centre stage, leaving out the one nearest to each of `occupied`. */
export function findFreePositions(count: number, occupied: readonly Point[], stage: StageSize): Point[] {
  if (count === 0) return [];
  const slots = fitSlots(
    buildRowSlots(count + occupied.length, stage),
    { x: 0, y: stage.stageDepth / 2 },
    stage,
  );
  for (const point of occupied) {
    const distances = slots.map((slot) => getDistance(slot, point));
    slots.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return slots;
}

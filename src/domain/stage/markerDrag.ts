import type { NumberLine } from '../entities';
import { clamp } from '../numbers';
import type { Point, StageSize } from './geometry';
import { snapToNumberLine } from './numberLine';
import type { Projection } from './projection';

export interface DragResult {
  /** Stage metres, by subject id. */
  positions: Record<string, Point>;
  /** The snap lines that the dragged marker is on, or null where it is between them. */
  snapX: number | null;
  snapY: number | null;
}

/** Points. */
const SNAP_DISTANCE = 5;
/** In spacings. It leaves the quarter numbers within reach on a small screen. */
const MAX_SNAP_FRACTION = 0.12;

function findSnapValue(value: number, numberLine: NumberLine | null, projection: Projection): number | null {
  'worklet';
  if (!numberLine) return null;
  const snapped = snapToNumberLine(value, numberLine, 2);
  const maxDistance = Math.min(SNAP_DISTANCE / projection.scale, numberLine.spacing * MAX_SNAP_FRACTION);
  return Math.abs(snapped - value) <= maxDistance ? snapped : null;
}

/** Snaps to half spacings across the stage and up it. A null `numberLine` turns snapping off. */
export function snapPoint(
  point: Point,
  numberLine: NumberLine | null,
  projection: Projection,
): Point & Omit<DragResult, 'positions'> {
  'worklet';
  const snapX = findSnapValue(point.x, numberLine, projection);
  const snapY = findSnapValue(point.y, numberLine && { ...numberLine, zeroX: 0 }, projection);
  return { x: snapX ?? point.x, y: snapY ?? point.y, snapX, snapY };
}

/** Shortens `offset` so that a group stops at an edge as a whole, and keeps its shape. */
export function limitOffset(
  points: readonly Point[],
  offset: Point,
  { stageWidth, stageDepth }: StageSize,
): Point {
  'worklet';
  let { x, y } = offset;
  for (const point of points) {
    x = clamp(x, -stageWidth / 2 - point.x, stageWidth / 2 - point.x);
    y = clamp(y, -point.y, stageDepth - point.y);
  }
  return { x, y };
}

/** Moves `origins` by `offset`, snapping the one at `anchor`. */
export function dragMarkers(
  origins: Record<string, Point>,
  anchor: Point,
  offset: Point,
  numberLine: NumberLine | null,
  projection: Projection,
): DragResult {
  'worklet';
  const snapped = snapPoint({ x: anchor.x + offset.x, y: anchor.y + offset.y }, numberLine, projection);
  const requested = { x: snapped.x - anchor.x, y: snapped.y - anchor.y };
  const { x, y } = limitOffset(Object.values(origins), requested, projection);
  const positions: Record<string, Point> = {};
  for (const [subjectId, origin] of Object.entries(origins))
    positions[subjectId] = { x: origin.x + x, y: origin.y + y };
  return {
    positions,
    snapX: x === requested.x ? snapped.snapX : null,
    snapY: y === requested.y ? snapped.snapY : null,
  };
}

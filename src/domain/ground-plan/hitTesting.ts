import { sampleArc } from '../stage/arcs';
import { getDistance, getDistanceToSegment, type Point } from '../stage/geometry';
import { getPlanTextSize } from '../stage/planScene';
import { CHARACTER_WIDTH } from '../stage/primitives';
import type { Projection } from '../stage/projection';
import { getEndPoints, listHandles, type Shape } from './shapes';

/** Points on the screen: half of a touch target. */
const HIT_RADIUS = 22;

/** Returns the rectangle that a text shape covers at the zoom of `projection`, and any other shape as it is. */
export function getOutlineShape(shape: Shape, projection: Projection): Shape {
  'worklet';
  if (shape.type !== 'text') return shape;
  const [{ x, y }] = getEndPoints(shape);
  const halfHeight = getPlanTextSize(projection) / projection.scale;
  const halfWidth = (halfHeight * (shape.text.length * CHARACTER_WIDTH + 1)) / 2;
  return {
    type: 'rectangle',
    points: [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight],
    text: '',
  };
}

function getDistanceToOutline(outline: Shape, point: Point): number {
  'worklet';
  const handles = listHandles(outline);
  let polyline = handles;
  if (outline.type === 'arc') polyline = sampleArc(handles[0]!, handles[1]!, handles[2]!);
  if (outline.type === 'rectangle') polyline = [...handles, handles[0]!];
  return Math.min(
    ...polyline.slice(1).map((end, index) => getDistanceToSegment(point, polyline[index]!, end)),
  );
}

function isInsideRectangle(outline: Shape, { x, y }: Point): boolean {
  'worklet';
  const [start, end] = getEndPoints(outline);
  return outline.type === 'rectangle' && (x - start.x) * (x - end.x) <= 0 && (y - start.y) * (y - end.y) <= 0;
}

/** Returns the shape whose outline is nearest to `point` if one is in reach, or else the nearest rectangle around it. */
export function findShapeAt<Item extends Shape>(
  shapes: readonly Item[],
  point: Point,
  projection: Projection,
): Item | null {
  'worklet';
  let nearestShape: Item | null = null;
  let nearestDistance = Infinity;
  for (const shape of shapes) {
    const outline = getOutlineShape(shape, projection);
    const distance = getDistanceToOutline(outline, point);
    const isHit = distance * projection.scale <= HIT_RADIUS || isInsideRectangle(outline, point);
    if (isHit && distance <= nearestDistance) {
      nearestShape = shape;
      nearestDistance = distance;
    }
  }
  return nearestShape;
}

/** Returns the index of the nearest of `candidates` within `maxDistance`, or -1. */
export function findNearestIndex(candidates: readonly Point[], point: Point, maxDistance: number): number {
  'worklet';
  const distances = candidates.map((candidate) => getDistance(candidate, point));
  const nearestDistance = Math.min(...distances);
  return nearestDistance <= maxDistance ? distances.indexOf(nearestDistance) : -1;
}

/** Returns the index of the handle that a touch at `point` grabs, or -1. */
export function findHandleIndex(handles: readonly Point[], point: Point, projection: Projection): number {
  'worklet';
  return findNearestIndex(handles, point, HIT_RADIUS / projection.scale);
}

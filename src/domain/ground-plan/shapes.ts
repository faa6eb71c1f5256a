import type { EntityFields, LengthUnit } from '../entities';
import { clamp } from '../numbers';
import {
  clampToStage,
  decodePoints,
  getDistance,
  interpolatePoint,
  type Point,
  type StageSize,
} from '../stage/geometry';
import { METERS_PER_FOOT, METERS_PER_INCH, roundMeters } from '../stage/lengths';

export type Shape = EntityFields['planShape'];
export type OutlineType = Exclude<Shape['type'], 'text'>;

/** The metres that one press of an arrow button moves a shape or the backdrop. */
export const NUDGE_METERS: Record<LengthUnit, number> = { m: 0.1, ft: 3 * METERS_PER_INCH };

/** Half the width of a shape that is added by button: 2 m or 6 ft. */
const DEFAULT_HALF_WIDTHS: Record<LengthUnit, number> = { m: 1, ft: 3 * METERS_PER_FOOT };
/** The height of a new arc, as a fraction of the distance between its ends. */
const ARC_HEIGHT_RATIO = 0.25;
const MIN_SHAPE_METERS = 0.01;

function encodePoints(points: readonly Point[]): number[] {
  'worklet';
  return points.flatMap(({ x, y }) => [roundMeters(x), roundMeters(y)]);
}

/** The points that resize a shape. A rectangle's corners are in order around it, and text has none. */
export function listHandles(shape: Shape): Point[] {
  'worklet';
  if (shape.type === 'text') return [];
  const points = decodePoints(shape.points, 2);
  if (shape.type !== 'rectangle') return points;
  const [first, opposite] = points as [Point, Point];
  return [first, { x: opposite.x, y: first.y }, opposite, { x: first.x, y: opposite.y }];
}

/** `handleIndex` indexes `listHandles(shape)`. */
export function moveHandle(shape: Shape, handleIndex: number, point: Point): Shape {
  'worklet';
  const handles = listHandles(shape);
  const points =
    shape.type === 'rectangle'
      ? [handles[(handleIndex + 2) % 4]!, point]
      : handles.map((handle, index) => (index === handleIndex ? point : handle));
  return { ...shape, points: encodePoints(points) };
}

/** Limits `offset` so that no value ends further outside `minimum` to `maximum` than it began. */
function limitAxisOffset(offset: number, values: number[], minimum: number, maximum: number): number {
  'worklet';
  return clamp(
    offset,
    Math.min(0, minimum - Math.min(...values)),
    Math.max(0, maximum - Math.max(...values)),
  );
}

/** Moves a shape without resizing it, stopping at the edges of the stage. */
export function translateShape(shape: Shape, offset: Point, { stageWidth, stageDepth }: StageSize): Shape {
  'worklet';
  const points = decodePoints(shape.points, 2);
  const offsetX = limitAxisOffset(
    offset.x,
    points.map(({ x }) => x),
    -stageWidth / 2,
    stageWidth / 2,
  );
  const offsetY = limitAxisOffset(
    offset.y,
    points.map(({ y }) => y),
    0,
    stageDepth,
  );
  return { ...shape, points: encodePoints(points.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY }))) };
}

/** An arc bends towards the middle of the stage, so that one drawn along an edge stays visible. */
export function buildShape(type: OutlineType, start: Point, end: Point, stage: StageSize): Shape {
  'worklet';
  if (type !== 'arc') return { type, points: encodePoints([start, end]), text: '' };
  const middle = interpolatePoint(start, end, 0.5);
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const pointsInward = normal.x * -middle.x + normal.y * (stage.stageDepth / 2 - middle.y) >= 0;
  const ratio = pointsInward ? ARC_HEIGHT_RATIO : -ARC_HEIGHT_RATIO;
  const apex = clampToStage({ x: middle.x + normal.x * ratio, y: middle.y + normal.y * ratio }, stage);
  return { type, points: encodePoints([start, apex, end]), text: '' };
}

export function getStageCenter({ stageDepth }: StageSize): Point {
  'worklet';
  return { x: 0, y: stageDepth / 2 };
}

export function buildCenteredShape(type: OutlineType, stage: StageSize, unit: LengthUnit): Shape {
  const halfWidth = DEFAULT_HALF_WIDTHS[unit];
  const halfDepth = type === 'rectangle' ? halfWidth / 2 : 0;
  const { y } = getStageCenter(stage);
  const start = clampToStage({ x: -halfWidth, y: y - halfDepth }, stage);
  return buildShape(type, start, clampToStage({ x: halfWidth, y: y + halfDepth }, stage), stage);
}

/** Returns the first and last points: the ends of a line or an arc, or opposite corners of a rectangle. */
export function getEndPoints(shape: Shape): [Point, Point] {
  'worklet';
  const points = decodePoints(shape.points, 2);
  return [points[0]!, points[points.length - 1]!];
}

/** Whether a shape has collapsed to a point, or a rectangle to a line. */
export function isDegenerate(shape: Shape): boolean {
  'worklet';
  if (shape.type === 'text') return false;
  const [start, end] = getEndPoints(shape);
  if (shape.type !== 'rectangle') return getDistance(start, end) < MIN_SHAPE_METERS;
  return Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) < MIN_SHAPE_METERS;
}

/** The pairs of lengths that a user types: a rectangle's centre and size, or any other shape's points. */
export function getShapeParameters(shape: Shape): Point[] {
  if (shape.type !== 'rectangle') return decodePoints(shape.points, 2);
  const [start, end] = getEndPoints(shape);
  return [interpolatePoint(start, end, 0.5), { x: Math.abs(end.x - start.x), y: Math.abs(end.y - start.y) }];
}

/** The inverse of `getShapeParameters`. */
export function applyShapeParameters(shape: Shape, parameters: Point[]): Shape {
  if (shape.type !== 'rectangle') return { ...shape, points: encodePoints(parameters) };
  const [center, size] = parameters as [Point, Point];
  const corners = [-0.5, 0.5].map((side) => ({ x: center.x + side * size.x, y: center.y + side * size.y }));
  return { ...shape, points: encodePoints(corners) };
}

import { clamp } from '../numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Metres. */
export interface StageSize {
  stageWidth: number;
  stageDepth: number;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, start);
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return getDistance(point, interpolatePoint(start, end, clamp(fraction, 0, 1)));
}

/** Rotates about the origin: clockwise on the screen, where y points down, and anticlockwise on the stage. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the corners of a rectangle that is turned by `degrees` about its centre. */
export function getRectCorners(center: Point, { width, height }: Size, degrees: number): Point[] {
  'worklet';
  const corners = [
    { x: -width, y: -height },
    { x: width, y: -height },
    { x: width, y: height },
    { x: -width, y: height },
  ];
  return corners.map((corner) => {
    const { x, y } = rotatePoint(corner, degrees);
    return { x: center.x + x / 2, y: center.y + y / 2 };
  });
}

/** Returns the equal angle from 0 up to, but excluding, 360. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

export function clampToStage({ x, y }: Point, { stageWidth, stageDepth }: StageSize): Point {
  'worklet';
  return { x: clamp(x, -stageWidth / 2, stageWidth / 2), y: clamp(y, 0, stageDepth) };
}

/** Reads the x, y pair at the start of each group of `stride` numbers. */
export function decodePoints(values: readonly number[], stride: number): Point[] {
  'worklet';
  const points: Point[] = [];
  for (let index = 0; index + 1 < values.length; index += stride) {
    points.push({ x: values[index]!, y: values[index + 1]! });
  }
  return points;
}

import { getStroke } from 'perfect-freehand';
import type { Stroke } from '../entities';
import { clamp } from '../numbers';
import { decodePoints, getDistance, interpolatePoint, rotatePoint, type Point } from './geometry';
import { getStrokeColor, type Palette } from './palettes';
import { buildPolygonPath, buildPolylinePath, type PathPrimitive } from './primitives';
import { toScreenPoint, type Projection } from './projection';

/** The numbers per point of a stroke: x, y and pressure. */
export const STROKE_STRIDE = 3;

/** The pressure of a finger, which draws a stroke at its nominal width. */
export const DEFAULT_PRESSURE = 0.5;

/** A stroke's `width` is in points when the stage is drawn this wide, as on a phone. */
const REFERENCE_STAGE_WIDTH = 340;

/** How strongly pressure changes a stroke's width, from 0 to 1. */
const THINNING = 0.7;

/** Whether a stylus drew the stroke, so that its width varies. */
export function hasPressure({ kind, points }: Pick<Stroke, 'kind' | 'points'>): boolean {
  return (
    kind === 'freehand' &&
    points.some((value, index) => index % STROKE_STRIDE === 2 && value !== DEFAULT_PRESSURE)
  );
}

/** The width of the outline that perfect-freehand draws at `pressure`. */
export function getPressureWidth(strokeWidth: number, pressure: number): number {
  return strokeWidth * (1 + 2 * THINNING * (pressure - DEFAULT_PRESSURE));
}

export function getStrokeWidth(width: number, { stageWidth, scale }: Projection): number {
  'worklet';
  return width * clamp((stageWidth * scale) / REFERENCE_STAGE_WIDTH, 0.6, 2);
}

/** Returns the head of an arrow along the screen `points`, or '' if they have no direction. */
export function buildArrowheadPath(points: readonly Point[], strokeWidth: number): string {
  'worklet';
  const tip = points[points.length - 1]!;
  const headLength = 5 + strokeWidth * 1.6;
  // The last few points of a hand-drawn line jitter, so the direction spans the head's length.
  let index = points.length - 1;
  while (index > 0 && getDistance(points[index]!, tip) < headLength) index--;
  const distance = getDistance(points[index]!, tip);
  if (distance === 0) return '';
  const base = interpolatePoint(tip, points[index]!, headLength / distance);
  const corners = [-26, 26].map((degrees) => {
    const offset = rotatePoint({ x: base.x - tip.x, y: base.y - tip.y }, degrees);
    return { x: tip.x + offset.x, y: tip.y + offset.y };
  });
  return buildPolygonPath([tip, ...corners]);
}

export function buildStrokePrimitives(
  stroke: Pick<Stroke, 'kind' | 'points' | 'color' | 'width'>,
  projection: Projection,
  palette: Palette,
): PathPrimitive[] {
  const points = decodePoints(stroke.points, STROKE_STRIDE).map((point) => toScreenPoint(point, projection));
  const pressures = points.map((_, index) => stroke.points[index * STROKE_STRIDE + 2]!);
  const color = getStrokeColor(stroke.color, palette);
  const strokeWidth = getStrokeWidth(stroke.width, projection);

  if (hasPressure(stroke)) {
    const outline = getStroke(
      points.map(({ x, y }, index) => [x, y, pressures[index]!]),
      { size: strokeWidth, thinning: THINNING, streamline: 0.2, simulatePressure: false, last: true },
    );
    return [{ type: 'path', path: buildPolygonPath(outline.map(([x, y]) => ({ x, y }))), fill: color }];
  }
  // A path of one point needs a segment of no length to draw its caps.
  const path = buildPolylinePath(points.length === 1 ? [...points, ...points] : points);
  const line: PathPrimitive = { type: 'path', path, stroke: color, strokeWidth };
  if (stroke.kind === 'freehand') return [line];
  return [line, { ...line, path: buildArrowheadPath(points, strokeWidth), fill: color }];
}

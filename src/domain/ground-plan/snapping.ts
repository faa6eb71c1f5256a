import type { NumberLine } from '../entities';
import { clampToStage, type Point } from '../stage/geometry';
import { snapToNumberLine } from '../stage/numberLine';
import type { Projection } from '../stage/projection';
import { findNearestIndex } from './hitTesting';

/** Both are points on the screen. */
const VERTEX_SNAP_RADIUS = 12;
const MIN_GRID_STEP = 7;
const SPACING_DIVISIONS = [4, 2];

export interface SnapTargets {
  numberLine: NumberLine;
  /** The ends and corners of the other shapes. */
  vertices: Point[];
}

/**
 * Returns a nearby vertex, or else the nearest quarter, half or whole spacing that the zoom lets a
 * finger tell apart. Null `targets` turns snapping off. Any result but a vertex is inside the stage.
 */
export function snapPoint(point: Point, targets: SnapTargets | null, projection: Projection): Point {
  'worklet';
  if (!targets) return clampToStage(point, projection);
  const { numberLine, vertices } = targets;
  const vertexIndex = findNearestIndex(vertices, point, VERTEX_SNAP_RADIUS / projection.scale);
  if (vertexIndex >= 0) return vertices[vertexIndex]!;

  const spacingOnScreen = numberLine.spacing * projection.scale;
  const divisionCount = SPACING_DIVISIONS.find((count) => spacingOnScreen / count >= MIN_GRID_STEP) ?? 1;
  const x = snapToNumberLine(point.x, numberLine, divisionCount);
  const y = snapToNumberLine(point.y, { ...numberLine, zeroX: 0 }, divisionCount);
  return clampToStage({ x, y }, projection);
}

import type { NumberLine, PlanShape } from '../entities';
import { getDistance, interpolatePoint, type Point } from '../stage/geometry';
import type { Projection } from '../stage/projection';
import { findHandleIndex, findShapeAt } from './hitTesting';
import {
  buildShape,
  getEndPoints,
  listHandles,
  moveHandle,
  translateShape,
  type OutlineType,
  type Shape,
} from './shapes';
import { snapPoint, type SnapTargets } from './snapping';

export interface ShapeDragContext {
  /** Null selects and edits existing shapes. */
  drawType: OutlineType | null;
  shapes: PlanShape[];
  selectedShape: PlanShape | null;
  /** Null turns snapping off. */
  snapNumberLine: NumberLine | null;
}

/** A drag as it began, so that a collaborator's change cannot alter it. `grabPoint` is in metres. */
export type ShapeDrag = { grabPoint: Point; snapTargets: SnapTargets | null } & (
  | { kind: 'draw'; type: OutlineType }
  | { kind: 'move'; shape: PlanShape }
  | { kind: 'resize'; shape: PlanShape; handleIndex: number }
);

function getSnapTargets(
  { shapes, snapNumberLine }: ShapeDragContext,
  excludedId: string | null,
): SnapTargets | null {
  'worklet';
  if (!snapNumberLine) return null;
  const vertices = shapes.flatMap((shape) => (shape.id === excludedId ? [] : listHandles(shape)));
  return { numberLine: snapNumberLine, vertices };
}

/** Returns -1 near the middle of a shape too, which keeps one smaller than its handles movable. */
function findResizeHandleIndex(shape: Shape, point: Point, projection: Projection): number {
  'worklet';
  const handles = listHandles(shape);
  const index = findHandleIndex(handles, point, projection);
  if (index < 0 || shape.type === 'arc') return index;
  const [start, end] = getEndPoints(shape);
  return getDistance(point, handles[index]!) <= getDistance(point, interpolatePoint(start, end, 0.5))
    ? index
    : -1;
}

/** Returns null if there is nothing to drag at `grabPoint`. */
export function startShapeDrag(
  context: ShapeDragContext,
  grabPoint: Point,
  projection: Projection,
): ShapeDrag | null {
  'worklet';
  const { drawType, shapes, selectedShape } = context;
  if (drawType)
    return { kind: 'draw', type: drawType, grabPoint, snapTargets: getSnapTargets(context, null) };

  const handleIndex = selectedShape ? findResizeHandleIndex(selectedShape, grabPoint, projection) : -1;
  const shape = handleIndex >= 0 ? selectedShape : findShapeAt(shapes, grabPoint, projection);
  if (!shape) return null;
  const common = { shape, grabPoint, snapTargets: getSnapTargets(context, shape.id) };
  return handleIndex >= 0 ? { ...common, kind: 'resize', handleIndex } : { ...common, kind: 'move' };
}

/** Returns the shape that releasing `drag` at `point` would save. */
export function getDraggedShape(drag: ShapeDrag, point: Point, projection: Projection): Shape {
  'worklet';
  const { grabPoint, snapTargets } = drag;
  if (drag.kind === 'draw') {
    const start = snapPoint(grabPoint, snapTargets, projection);
    return buildShape(drag.type, start, snapPoint(point, snapTargets, projection), projection);
  }
  const { shape } = drag;
  const anchor = drag.kind === 'resize' ? listHandles(shape)[drag.handleIndex]! : getEndPoints(shape)[0];
  const movedAnchor = { x: anchor.x + point.x - grabPoint.x, y: anchor.y + point.y - grabPoint.y };
  const target = snapPoint(movedAnchor, snapTargets, projection);
  if (drag.kind === 'resize') return moveHandle(shape, drag.handleIndex, target);
  return translateShape(shape, { x: target.x - anchor.x, y: target.y - anchor.y }, projection);
}

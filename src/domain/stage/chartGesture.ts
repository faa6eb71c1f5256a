import type { NumberLine } from '../entities';
import { getMarkerPoint } from './chartScene';
import { getDistance, normalizeDegrees, type Point } from './geometry';
import { findErasedStrokes, findTarget, isOnHandle, type ErasableStroke, type HitTarget } from './hitTesting';
import { dragMarkers, type DragResult } from './markerDrag';
import { toScreenAngle, toStagePoint, type Projection } from './projection';
import { DEFAULT_PRESSURE } from './strokeShapes';
import type { ToolEvent } from './touchTracker';

export type ChartTool = 'view' | 'move' | 'draw' | 'arrow' | 'erase';

/** What a gesture needs to know about the editor. */
export interface GestureContext {
  chartId: string;
  tool: ChartTool;
  targets: HitTarget[];
  selectedIds: string[];
  /** The marker that shows a knob for turning it. */
  handleTarget: HitTarget | null;
  strokes: ErasableStroke[];
  /** Null turns snapping off. */
  snapNumberLine: NumberLine | null;
  isFingerDrawing: boolean;
  isZoomed: boolean;
}

/** A gesture in progress. Its points are in stage metres, and it keeps the chart on which it began. */
export type ChartGesture = { chartId: string; hasMoved: boolean; start: Point } & (
  | ({ type: 'drag'; anchorId: string; origins: Record<string, Point> } & DragResult)
  | { type: 'turn'; target: HitTarget; angle: number }
  | { type: 'marquee'; end: Point }
  /** `points` are x, y, pressure triples. */
  | { type: 'stroke'; kind: 'freehand' | 'arrow'; points: number[] }
  | { type: 'erase'; end: Point; strokeIds: string[] }
);

export const TURN_STEP_DEGREES = 15;
/** Points. */
const MIN_SAMPLE_DISTANCE = 2;

/** A finger that the tool does not take pans the stage. */
export function acceptsFinger(context: GestureContext, point: Point, projection: Projection): boolean {
  'worklet';
  if (context.tool === 'view') return false;
  if (context.tool !== 'move') return context.isFingerDrawing;
  if (!context.isZoomed || findTarget(context.targets, point, projection)) return true;
  return context.handleTarget !== null && isOnHandle(context.handleTarget, point, projection);
}

export function startGesture(
  context: GestureContext,
  event: ToolEvent,
  projection: Projection,
): ChartGesture | null {
  'worklet';
  const { chartId, tool, targets, selectedIds, handleTarget } = context;
  const start = toStagePoint(event.point, projection);
  const base = { chartId, hasMoved: false, start };
  const points = [start.x, start.y, event.isPen ? event.pressure : DEFAULT_PRESSURE];
  if (tool === 'view') return null;
  if (tool === 'erase') {
    return {
      ...base,
      type: 'erase',
      end: start,
      strokeIds: findErasedStrokes(context.strokes, start, start, projection),
    };
  }
  if (tool !== 'move')
    return { ...base, type: 'stroke', kind: tool === 'arrow' ? 'arrow' : 'freehand', points };
  if (handleTarget && isOnHandle(handleTarget, event.point, projection)) {
    return { ...base, type: 'turn', target: handleTarget, angle: handleTarget.angle };
  }
  const anchor = findTarget(targets, event.point, projection);
  if (!anchor) {
    return event.isPen
      ? { ...base, type: 'stroke', kind: 'freehand', points }
      : { ...base, type: 'marquee', end: start };
  }
  const draggedIds = selectedIds.includes(anchor.subjectId) ? selectedIds : [anchor.subjectId];
  const origins: Record<string, Point> = {};
  for (const { subjectId, x, y } of targets)
    if (draggedIds.includes(subjectId)) origins[subjectId] = { x, y };
  return {
    ...base,
    type: 'drag',
    anchorId: anchor.subjectId,
    origins,
    positions: origins,
    snapX: null,
    snapY: null,
  };
}

function getTurnAngle(target: HitTarget, point: Point, projection: Projection): number {
  'worklet';
  const center = getMarkerPoint(target, projection);
  const screenAngle = (Math.atan2(center.x - point.x, point.y - center.y) * 180) / Math.PI;
  const angle = screenAngle - toScreenAngle(0, projection);
  return normalizeDegrees(Math.round(angle / TURN_STEP_DEGREES) * TURN_STEP_DEGREES);
}

export function updateGesture(
  gesture: ChartGesture,
  context: GestureContext,
  event: ToolEvent,
  projection: Projection,
): ChartGesture {
  'worklet';
  const point = toStagePoint(event.point, projection);
  switch (gesture.type) {
    case 'drag': {
      const { origins, anchorId, start } = gesture;
      const offset = { x: point.x - start.x, y: point.y - start.y };
      const result = dragMarkers(origins, origins[anchorId]!, offset, context.snapNumberLine, projection);
      return { ...gesture, ...result, hasMoved: true };
    }
    case 'turn':
      return { ...gesture, hasMoved: true, angle: getTurnAngle(gesture.target, event.point, projection) };
    case 'marquee':
      return { ...gesture, hasMoved: true, end: point };
    case 'stroke': {
      const { points } = gesture;
      const lastPoint = { x: points[points.length - 3]!, y: points[points.length - 2]! };
      if (getDistance(lastPoint, point) * projection.scale < MIN_SAMPLE_DISTANCE) return gesture;
      const pressure = event.isPen ? event.pressure : DEFAULT_PRESSURE;
      // A pen reports no pressure until it moves, so its first point takes that of its second.
      const earlierPoints = gesture.hasMoved ? points : [lastPoint.x, lastPoint.y, pressure];
      return { ...gesture, hasMoved: true, points: earlierPoints.concat(point.x, point.y, pressure) };
    }
    case 'erase': {
      const remaining = context.strokes.filter(({ id }) => !gesture.strokeIds.includes(id));
      const strokeIds = gesture.strokeIds.concat(
        findErasedStrokes(remaining, gesture.end, point, projection),
      );
      return { ...gesture, hasMoved: true, end: point, strokeIds };
    }
  }
}

/** Whether the update from `previous` to `next` landed on a new snap line or angle. */
export function hasSnapped(previous: ChartGesture, next: ChartGesture): boolean {
  'worklet';
  if (previous.type === 'turn' && next.type === 'turn') return previous.angle !== next.angle;
  if (previous.type !== 'drag' || next.type !== 'drag') return false;
  return (
    (next.snapX !== null && next.snapX !== previous.snapX) ||
    (next.snapY !== null && next.snapY !== previous.snapY)
  );
}

import { useMemo } from 'react';
import type { View } from 'react-native';
import {
  measure,
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import type { Point } from '../../../domain/stage/geometry';
import type { Wing } from '../../../domain/stage/placementEdits';
import type { Projection } from '../../../domain/stage/projection';

/** What the canvas, the trays and the readout share on the UI thread during a drag. */
export interface DragState {
  canvasRef: AnimatedRef<View>;
  trayRefs: Record<Wing, AnimatedRef<View>>;
  /** Whether the wing trays are mounted, and so can be measured. */
  hasTrays: SharedValue<boolean>;
  /** The canvas's projection, once it is laid out. */
  projection: SharedValue<Projection | null>;
  /** The stage positions of the markers being dragged, by subject id. */
  positions: SharedValue<Record<string, Point> | null>;
  hoveredWing: SharedValue<Wing | null>;
  /** Where a subject is being dragged out of a tray, in the window. */
  trayDragPoint: SharedValue<Point | null>;
}

export function useDragState(): DragState {
  const canvasRef = useAnimatedRef<View>();
  const offstageLeft = useAnimatedRef<View>();
  const offstageRight = useAnimatedRef<View>();
  const hasTrays = useSharedValue(false);
  const projection = useSharedValue<Projection | null>(null);
  const positions = useSharedValue<Record<string, Point> | null>(null);
  const hoveredWing = useSharedValue<Wing | null>(null);
  const trayDragPoint = useSharedValue<Point | null>(null);
  return useMemo(
    () => ({
      canvasRef,
      trayRefs: { offstageLeft, offstageRight },
      hasTrays,
      projection,
      positions,
      hoveredWing,
      trayDragPoint,
    }),
    [canvasRef, offstageLeft, offstageRight, hasTrays, projection, positions, hoveredWing, trayDragPoint],
  );
}

/** Converts a point in the window to one in the view, or returns null if it is outside the view. */
export function toViewPoint(viewRef: AnimatedRef<View>, windowPoint: Point): Point | null {
  'worklet';
  const frame = measure(viewRef);
  if (!frame) return null;
  const x = windowPoint.x - frame.pageX;
  const y = windowPoint.y - frame.pageY;
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height ? { x, y } : null;
}

export function findWingAtWindowPoint({ trayRefs, hasTrays }: DragState, windowPoint: Point): Wing | null {
  'worklet';
  if (!hasTrays.get()) return null;
  if (toViewPoint(trayRefs.offstageLeft, windowPoint)) return 'offstageLeft';
  return toViewPoint(trayRefs.offstageRight, windowPoint) ? 'offstageRight' : null;
}

export function findWingAtCanvasPoint(
  dragState: DragState,
  { x, y }: Point,
  canvas: Projection,
): Wing | null {
  'worklet';
  if (x >= 0 && x <= canvas.width && y >= 0 && y <= canvas.height) return null;
  const frame = measure(dragState.canvasRef);
  return frame && findWingAtWindowPoint(dragState, { x: frame.pageX + x, y: frame.pageY + y });
}

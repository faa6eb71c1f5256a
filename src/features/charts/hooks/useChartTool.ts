import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import {
  acceptsFinger,
  hasSnapped,
  startGesture,
  updateGesture,
  type ChartGesture,
  type GestureContext,
} from '../../../domain/stage/chartGesture';
import type { Point } from '../../../domain/stage/geometry';
import type { Wing } from '../../../domain/stage/placementEdits';
import type { Projection } from '../../../domain/stage/projection';
import type { ToolEvent } from '../../../domain/stage/touchTracker';
import { playSnapHaptic } from '../../../shared/stage/playSnapHaptic';
import type { StageTool } from '../../../shared/stage/useStageGesture';
import { findWingAtCanvasPoint, type DragState } from './useDragState';
import { registerStylus } from './useEditorPreferences';

/** Called on the JavaScript thread. */
export interface GestureHandlers {
  onTap: (point: Point) => void;
  /** The gesture has begun to move, has erased another stroke, or (null) was cancelled. */
  onProgress: (gesture: ChartGesture | null) => void;
  /** Saves the gesture. `wing` is the tray that markers were dropped on. */
  onRelease: (gesture: ChartGesture, wing: Wing | null) => Promise<void>;
}

function countErasedStrokes(gesture: ChartGesture): number {
  'worklet';
  return gesture.type === 'erase' ? gesture.strokeIds.length : 0;
}

/** Runs the editor's gestures on the UI thread. `gesture` stays set after release until its result is on the screen. */
export function useChartTool(
  context: GestureContext,
  dragState: DragState,
  { onTap, onProgress, onRelease }: GestureHandlers,
): { tool: StageTool; gesture: SharedValue<ChartGesture | null> } {
  const gesture = useSharedValue<ChartGesture | null>(null);
  const isReleased = useSharedValue(true);

  const tool = useMemo((): StageTool => {
    const { positions, hoveredWing } = dragState;

    const showGesture = (shown: ChartGesture | null): void => {
      'worklet';
      gesture.set(shown);
      positions.set(shown?.type === 'drag' && shown.hasMoved ? shown.positions : null);
    };

    const hideReleasedGesture = (): void => {
      'worklet';
      if (isReleased.get()) showGesture(null);
    };

    const saveGesture = (released: ChartGesture, wing: Wing | null): void => {
      void onRelease(released, wing).then(() => scheduleOnUI(hideReleasedGesture));
    };

    const moveGesture = (previous: ChartGesture, event: ToolEvent, projection: Projection): void => {
      'worklet';
      const next = updateGesture(previous, context, event, projection);
      const wing = next.type === 'drag' ? findWingAtCanvasPoint(dragState, event.point, projection) : null;
      if (hasSnapped(previous, next) || (wing && wing !== hoveredWing.get())) scheduleOnRN(playSnapHaptic);
      if (next.hasMoved !== previous.hasMoved || countErasedStrokes(next) > countErasedStrokes(previous)) {
        scheduleOnRN(onProgress, next);
      }
      hoveredWing.set(wing);
      showGesture(next);
    };

    const endGesture = (ended: ChartGesture, isCancelled: boolean): void => {
      'worklet';
      isReleased.set(true);
      if (!isCancelled && (ended.hasMoved || countErasedStrokes(ended) > 0)) {
        scheduleOnRN(saveGesture, ended, hoveredWing.get());
      } else {
        showGesture(null);
        scheduleOnRN(onProgress, null);
      }
      hoveredWing.set(null);
    };

    return {
      acceptsFinger: (point, projection) => {
        'worklet';
        return acceptsFinger(context, point, projection);
      },
      handleEvent: (event, projection) => {
        'worklet';
        const current = isReleased.get() ? null : gesture.get();
        if (event.type === 'tap') {
          scheduleOnRN(onTap, event.point);
        } else if (event.type === 'start') {
          if (event.isPen) scheduleOnRN(registerStylus);
          isReleased.set(false);
          showGesture(startGesture(context, event, projection));
        } else if (current && event.type === 'move') {
          moveGesture(current, event, projection);
        } else if (current) {
          endGesture(current, event.type === 'cancel');
        }
      },
    };
  }, [context, dragState, gesture, isReleased, onTap, onProgress, onRelease]);

  return { tool, gesture };
}

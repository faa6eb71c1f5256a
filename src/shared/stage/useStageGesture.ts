import { useMemo } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../domain/stage/geometry';
import { applyZoom, NO_ZOOM, updateZoom, type Projection } from '../../domain/stage/projection';
import {
  IDLE_TOUCH_STATE,
  reduceTouchInput,
  type ToolEvent,
  type TouchInput,
} from '../../domain/stage/touchTracker';
import type { StageViewport } from './useStageViewport';

/** Both are worklets. Points are on the canvas, and `projection` includes the live zoom. */
export interface StageTool {
  /** Whether a lone finger at `point` drives the tool. If not, it pans. */
  acceptsFinger: (point: Point, projection: Projection) => boolean;
  handleEvent: (event: ToolEvent, projection: Projection) => void;
}

/** `dispatchInput` is a worklet. */
function createTouchGesture(dispatchInput: (input: TouchInput) => void): PanGesture {
  // A pan, because no other gesture reports a stylus's pressure.
  return Gesture.Pan()
    .minDistance(0)
    .withTestId('stageGesture')
    .onTouchesDown(({ changedTouches, pointerType }) => {
      'worklet';
      const isPen = pointerType === PointerType.STYLUS;
      for (const { id, x, y } of changedTouches) {
        dispatchInput({ type: 'down', id, point: { x, y }, isPen, time: Date.now() });
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) dispatchInput({ type: 'move', id, point: { x, y } });
    })
    .onTouchesUp(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        // A touch can lift at a point that no move reported.
        dispatchInput({ type: 'move', id, point: { x, y } });
        dispatchInput({ type: 'up', id, time: Date.now() });
      }
    })
    .onTouchesCancelled(() => {
      'worklet';
      dispatchInput({ type: 'cancel' });
    })
    .onUpdate(({ stylusData }) => {
      'worklet';
      if (stylusData) dispatchInput({ type: 'pressure', pressure: stylusData.pressure });
    })
    .onFinalize(() => {
      'worklet';
      dispatchInput({ type: 'cancel' });
    });
}

/** One gesture for a stage: it pans, zooms, ignores a palm, and passes the rest to `tool`. */
export function useStageGesture(
  { fittedProjection, liveZoom, settleZoom }: StageViewport,
  tool: StageTool,
): PanGesture {
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const startZoom = useSharedValue(NO_ZOOM);
  const { acceptsFinger, handleEvent } = tool;

  return useMemo(() => {
    const dispatchInput = (input: TouchInput): void => {
      'worklet';
      const previousState = touchState.get();
      if (previousState.contacts.length === 0) startZoom.set(liveZoom.get());
      const { state, outputs } = reduceTouchInput(previousState, input, (point) =>
        acceptsFinger(point, applyZoom(fittedProjection, liveZoom.get())),
      );
      touchState.set(state);
      for (const output of outputs) {
        if (output.type === 'navigate') {
          liveZoom.set(
            updateZoom(liveZoom.get(), fittedProjection, output.from, output.to, output.scaleFactor),
          );
        } else if (output.type === 'revertNavigation') {
          liveZoom.set(startZoom.get());
        } else {
          handleEvent(output, applyZoom(fittedProjection, liveZoom.get()));
        }
      }
      const hasEnded = previousState.contacts.length > 0 && state.contacts.length === 0;
      if (hasEnded && liveZoom.get() !== startZoom.get()) scheduleOnRN(settleZoom, liveZoom.get());
    };

    return createTouchGesture(dispatchInput);
  }, [fittedProjection, liveZoom, settleZoom, touchState, startZoom, acceptsFinger, handleEvent]);
}

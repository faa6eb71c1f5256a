import { scheduleOnRN } from 'react-native-worklets';
import { clampToStage, type Point } from '../../domain/stage/geometry';
import { toStagePoint } from '../../domain/stage/projection';
import type { StageTool } from '../../shared/stage/useStageGesture';

/** A tool that leaves every drag to pan the canvas. `onTap` receives metres, inside the stage. */
export function createTapTool(onTap: ((point: Point) => void) | null): StageTool {
  return {
    acceptsFinger: () => {
      'worklet';
      return false;
    },
    handleEvent: ({ type, point }, projection) => {
      'worklet';
      if (type === 'tap' && onTap)
        scheduleOnRN(onTap, clampToStage(toStagePoint(point, projection), projection));
    },
  };
}

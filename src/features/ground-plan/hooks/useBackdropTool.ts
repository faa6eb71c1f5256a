import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BackdropTransform } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import {
  getRotationHandle,
  getRotationTowards,
  rotateBackdrop,
  translateBackdrop,
} from '../../../domain/ground-plan/backdrop';
import { findHandleIndex } from '../../../domain/ground-plan/hitTesting';
import type { Point } from '../../../domain/stage/geometry';
import { toStagePoint } from '../../../domain/stage/projection';
import type { StageTool } from '../../../shared/stage/useStageGesture';
import { useDragDraft } from './useDragDraft';
import type { PlanEditor } from './usePlanEditor';

interface BackdropDrag {
  transform: BackdropTransform;
  grabPoint: Point;
  isRotating: boolean;
}

/** Moves the backdrop, or turns it by its handle, on the UI thread, and writes once on release. */
export function useBackdropTool(editor: PlanEditor): {
  tool: StageTool;
  draft: SharedValue<BackdropTransform | null>;
} {
  const savedTransform = editor.plan.groundPlan.backdropTransform;
  const { drag, draft } = useDragDraft<BackdropDrag, BackdropTransform>(savedTransform);

  async function finishDrag(transform: BackdropTransform): Promise<void> {
    const hasChanged = savedTransform && Object.keys(pickChangedFields(savedTransform, transform)).length > 0;
    if (!hasChanged || !(await editor.transformBackdrop(transform))) draft.set(null);
  }

  const tool: StageTool = {
    acceptsFinger: () => {
      'worklet';
      return savedTransform !== null;
    },
    handleEvent: ({ type, point }, projection) => {
      'worklet';
      const stagePoint = toStagePoint(point, projection);
      const activeDrag = drag.get();
      if (type === 'start' && savedTransform) {
        const transform = draft.get() ?? savedTransform;
        const handle = getRotationHandle(transform.rotation, projection);
        drag.set({
          transform,
          grabPoint: stagePoint,
          isRotating: findHandleIndex([handle], stagePoint, projection) === 0,
        });
      } else if (type === 'move' && activeDrag) {
        const { transform, grabPoint, isRotating } = activeDrag;
        draft.set(
          isRotating
            ? rotateBackdrop(transform, getRotationTowards(stagePoint, projection), projection)
            : translateBackdrop(transform, { x: stagePoint.x - grabPoint.x, y: stagePoint.y - grabPoint.y }),
        );
      } else if (activeDrag) {
        const transform = draft.get();
        drag.set(null);
        if (type === 'end' && transform) scheduleOnRN(finishDrag, transform);
        else draft.set(null);
      }
    },
  };
  return { tool, draft };
}

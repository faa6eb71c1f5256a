import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getDraggedShape,
  startShapeDrag,
  type ShapeDrag,
  type ShapeDragContext,
} from '../../../domain/ground-plan/shapeDrag';
import { isDegenerate, type Shape } from '../../../domain/ground-plan/shapes';
import { toStagePoint } from '../../../domain/stage/projection';
import type { StageTool } from '../../../shared/stage/useStageGesture';
import { useDragDraft } from './useDragDraft';
import type { PlanEditor } from './usePlanEditor';

/** Draws, selects, moves and resizes shapes on the UI thread, and writes once on release. */
export function useShapeTool(editor: PlanEditor): { tool: StageTool; draft: SharedValue<Shape | null> } {
  const { plan, tool: toolName, selectedShape, selectShape } = editor;
  const { drag, draft } = useDragDraft<ShapeDrag, Shape>(plan.shapes);
  const context: ShapeDragContext = {
    drawType: toolName === 'line' || toolName === 'rectangle' || toolName === 'arc' ? toolName : null,
    shapes: plan.shapes,
    selectedShape,
    snapNumberLine: editor.isSnapping ? plan.groundPlan.numberLine : null,
  };

  async function saveDrag(endedDrag: ShapeDrag, shape: Shape): Promise<boolean> {
    if (isDegenerate(shape)) return false;
    // An arc is selected so that its middle handle can bend it. Lines and rectangles are drawn in runs.
    if (endedDrag.kind === 'draw') return editor.addShape(shape, { shouldSelect: shape.type === 'arc' });
    const hasChanged = shape.points.join() !== endedDrag.shape.points.join();
    return hasChanged && editor.updateShape(endedDrag.shape.id, { points: shape.points });
  }

  async function finishDrag(endedDrag: ShapeDrag, shape: Shape): Promise<void> {
    if (!(await saveDrag(endedDrag, shape))) draft.set(null);
  }

  const tool: StageTool = {
    acceptsFinger: (point, projection) => {
      'worklet';
      return startShapeDrag(context, toStagePoint(point, projection), projection) !== null;
    },
    handleEvent: ({ type, point }, projection) => {
      'worklet';
      const stagePoint = toStagePoint(point, projection);
      const activeDrag = drag.get();
      if (type === 'start' || type === 'tap') {
        const startedDrag = startShapeDrag(context, stagePoint, projection);
        if (startedDrag?.kind !== 'draw') scheduleOnRN(selectShape, startedDrag?.shape.id ?? null);
        drag.set(type === 'start' ? startedDrag : null);
        draft.set(null);
      } else if (type === 'move' && activeDrag) {
        draft.set(getDraggedShape(activeDrag, stagePoint, projection));
      } else {
        const shape = draft.get();
        drag.set(null);
        if (type === 'end' && activeDrag && shape) scheduleOnRN(finishDrag, activeDrag, shape);
        else draft.set(null);
      }
    },
  };
  return { tool, draft };
}

import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findHandleIndex, findNearestIndex } from '../../../domain/ground-plan/hitTesting';
import type { Point } from '../../../domain/stage/geometry';
import { toStagePoint } from '../../../domain/stage/projection';
import type { StageTool } from '../../../shared/stage/useStageGesture';
import { useDragDraft } from './useDragDraft';
import type { PlanEditor } from './usePlanEditor';

interface MarkDrag {
  markIndex: number;
  /** From the finger to the mark, so that the finger need not cover the point that it aims at. */
  offset: Point;
}

/** Two taps mark two points. After that, a tap moves the nearer mark and a drag fine-tunes it. */
export function useScaleTool({ scaleMarks, setScaleMarks }: PlanEditor): {
  tool: StageTool;
  draft: SharedValue<Point[] | null>;
} {
  const { drag, draft } = useDragDraft<MarkDrag, Point[]>(scaleMarks);
  const marks = scaleMarks ?? [];

  const replaceMark = (markIndex: number, point: Point): Point[] => {
    'worklet';
    return [...marks.slice(0, markIndex), point, ...marks.slice(markIndex + 1)];
  };

  const tool: StageTool = {
    acceptsFinger: (point, projection) => {
      'worklet';
      return findHandleIndex(marks, toStagePoint(point, projection), projection) >= 0;
    },
    handleEvent: ({ type, point }, projection) => {
      'worklet';
      const { x, y } = toStagePoint(point, projection);
      const activeDrag = drag.get();
      if (type === 'tap') {
        const markIndex = marks.length < 2 ? marks.length : findNearestIndex(marks, { x, y }, Infinity);
        scheduleOnRN(setScaleMarks, replaceMark(markIndex, { x, y }));
      } else if (type === 'start') {
        const markIndex = findHandleIndex(marks, { x, y }, projection);
        const mark = marks[markIndex];
        drag.set(mark ? { markIndex, offset: { x: mark.x - x, y: mark.y - y } } : null);
      } else if (type === 'move' && activeDrag) {
        const { markIndex, offset } = activeDrag;
        draft.set(replaceMark(markIndex, { x: x + offset.x, y: y + offset.y }));
      } else {
        const movedMarks = draft.get();
        drag.set(null);
        if (type === 'end' && movedMarks) scheduleOnRN(setScaleMarks, movedMarks);
        else draft.set(null);
      }
    },
  };
  return { tool, draft };
}

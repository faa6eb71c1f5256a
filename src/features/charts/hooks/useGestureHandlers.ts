import { useState } from 'react';
import { createId } from '../../../domain/ids';
import type { ChartGesture, GestureContext } from '../../../domain/stage/chartGesture';
import { getMarkerPoint, type SceneStyle } from '../../../domain/stage/chartScene';
import { getDistance, type Point } from '../../../domain/stage/geometry';
import {
  buildHitTargets,
  findSubjectsInRect,
  findTarget,
  isOnHandle,
} from '../../../domain/stage/hitTesting';
import { snapPoint } from '../../../domain/stage/markerDrag';
import { INK_COLOR } from '../../../domain/stage/palettes';
import { buildAnglePatch, buildMovePatch, type Wing } from '../../../domain/stage/placementEdits';
import { toStagePoint } from '../../../domain/stage/projection';
import { isOnstage } from '../../../domain/stage/stageData';
import { findStrokeOwnerId, splitStrokePoints, normalizeArrowPath } from '../../../domain/stage/strokeDrafts';
import { useSession } from '../../../shared/hooks/useSession';
import { getPresence } from '../utils/placementActions';
import type { ChartEditor } from './useChartEditor';
import type { GestureHandlers } from './useChartTool';
import { useEditorPreferences } from './useEditorPreferences';

interface GestureFeedback {
  /** Hidden while the eraser is down, and deleted when it lifts. */
  erasedStrokeIds: string[];
  /** The stored colour of the stroke being drawn. */
  strokeColor: string;
}

const NO_STROKE_IDS: string[] = [];

/** Turns taps and finished gestures into selections and edits. */
export function useGestureHandlers(
  { data, selection, actions, edits }: ChartEditor,
  context: GestureContext,
  sceneStyle: SceneStyle,
): GestureHandlers & GestureFeedback {
  const { userId } = useSession();
  const [erasedStrokeIds, setErasedStrokeIds] = useState(NO_STROKE_IDS);
  const [strokeColor, setStrokeColor] = useState(INK_COLOR);
  const { stage, placements, previousPlacements } = data;
  const { targets, handleTarget, tool } = context;
  const { projection } = sceneStyle;

  function findOwner(points: number[]): { subjectId: string | null; color: string } {
    const previousTargets = buildHitTargets(stage.performers, previousPlacements, sceneStyle);
    const subjectId = findStrokeOwnerId(points, targets, previousTargets, projection);
    const ownerColor = stage.performers.find(({ id }) => id === subjectId)?.color;
    return { subjectId, color: useEditorPreferences.getState().penColor ?? ownerColor ?? INK_COLOR };
  }

  /** Places the selected offstage subject, then selects the next who is not placed, so that a cast takes one tap each. */
  function placeSelectedSubject(point: Point): void {
    const entry = selection.selected[0]!;
    actions.placeAt(entry, snapPoint(toStagePoint(point, projection), context.snapNumberLine, projection));
    if (getPresence(entry) !== 'absent') return;
    const laterPerformers = selection.subjects.slice(
      selection.subjects.indexOf(entry) + 1,
      stage.performers.length,
    );
    const next = laterPerformers.find((other) => getPresence(other) === 'absent');
    if (next) selection.select([next.subject.id]);
  }

  function onTap(point: Point): void {
    if (tool !== 'move' && tool !== 'view') return;
    if (handleTarget && isOnHandle(handleTarget, point, projection)) return;
    const { selected, isMultiple } = selection;
    const target = findTarget(targets, point, projection);
    const isPlacing =
      tool === 'move' && !isMultiple && selected.length === 1 && !isOnstage(selected[0]!.placement);
    // Someone can be placed right beside a performer, but a tap on the performer selects them.
    const isOnPerformer =
      target?.isPerformer && getDistance(getMarkerPoint(target, projection), point) <= target.halfWidth;
    if (isPlacing && !isOnPerformer) return placeSelectedSubject(point);
    if (target) selection.pick(target.subjectId);
    else if (!isMultiple) selection.clear();
  }

  function onProgress(gesture: ChartGesture | null): void {
    setErasedStrokeIds(gesture?.type === 'erase' ? gesture.strokeIds : NO_STROKE_IDS);
    if (gesture?.type === 'stroke') setStrokeColor(findOwner(gesture.points).color);
    if (gesture?.type === 'drag' && !selection.selectedIds.includes(gesture.anchorId))
      selection.select([gesture.anchorId]);
  }

  async function onRelease(gesture: ChartGesture, wing: Wing | null): Promise<void> {
    const { chartId } = gesture;
    switch (gesture.type) {
      case 'drag': {
        if (wing) selection.clear();
        const patches = Object.entries(gesture.positions).map(([subjectId, point]) =>
          wing ? { subjectId, stagePresence: wing } : buildMovePatch(subjectId, point, projection),
        );
        return edits.patch(chartId, patches);
      }
      case 'turn': {
        const turned = placements.filter(({ subjectId }) => subjectId === gesture.target.subjectId);
        return edits.patch(
          chartId,
          turned.map((placement) => buildAnglePatch(placement, gesture.angle)),
        );
      }
      case 'marquee': {
        const enclosedIds = findSubjectsInRect(targets, gesture.start, gesture.end);
        return selection.select([
          ...new Set([...(selection.isMultiple ? selection.selectedIds : []), ...enclosedIds]),
        ]);
      }
      case 'stroke': {
        const { kind } = gesture;
        const fields = {
          chartId,
          kind,
          ...findOwner(gesture.points),
          width: useEditorPreferences.getState().penWidth,
          authorId: userId,
        };
        const parts = splitStrokePoints(
          kind === 'arrow' ? normalizeArrowPath(gesture.points, targets, projection) : gesture.points,
        );
        return edits.addStrokes(
          chartId,
          parts.map((points) => ({ ...fields, id: createId(), points })),
        );
      }
      case 'erase':
        await edits.eraseStrokes(chartId, gesture.strokeIds);
        return setErasedStrokeIds(NO_STROKE_IDS);
    }
  }

  return { onTap, onProgress, onRelease, erasedStrokeIds, strokeColor };
}

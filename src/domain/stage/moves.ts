import type { Performer, Placement } from '../entities';
import { MIN_MOVE_DISTANCE } from './chartScene';
import { clampToStage, getDistance, type Point } from './geometry';
import { indexBySubjectId, isOnstage, listOnstage, type ChartContent, type StageData } from './stageData';

/** Stage metres. */
interface Move {
  performer: Performer;
  start: Point;
  end: Point;
}

/** Lists the performers who have crossed the stage since the previous chart, and have no path on this one. */
export function listUndrawnMoves(
  { performers, plan }: StageData,
  { placements, strokes }: ChartContent,
  previousPlacements: readonly Placement[],
): Move[] {
  const previousBySubjectId = indexBySubjectId(previousPlacements);
  return listOnstage(performers, placements).flatMap(({ subject: performer, placement }) => {
    const previous = previousBySubjectId.get(performer.id);
    if (!isOnstage(previous) || strokes.some(({ subjectId }) => subjectId === performer.id)) return [];
    const [start, end] = [clampToStage(previous, plan), clampToStage(placement, plan)];
    return getDistance(start, end) < MIN_MOVE_DISTANCE ? [] : [{ performer, start, end }];
  });
}

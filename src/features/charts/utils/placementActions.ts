import type { Placement, StagePresence } from '../../../domain/entities';
import { TURN_STEP_DEGREES } from '../../../domain/stage/chartGesture';
import { arrangePoints, findFreePositions, type Arrangement } from '../../../domain/stage/formations';
import { clampToStage, type Point } from '../../../domain/stage/geometry';
import { limitOffset } from '../../../domain/stage/markerDrag';
import {
  buildAnglePatch,
  buildMirrorPatch,
  buildMovePatch,
  buildPlacement,
  getAngle,
  getWingX,
  type PlacementPatch,
} from '../../../domain/stage/placementEdits';
import { isOnstage, type StagePlan } from '../../../domain/stage/stageData';
import type { ChartEdits } from '../hooks/useChartEdits';
import type { ChartSubject, Selection } from '../hooks/useSelection';

/** What the buttons do. Those that take no subjects act on the selected subjects that are onstage. */
export interface PlacementActions {
  arrange(arrangement: Arrangement): void;
  mirror(): void;
  /** `direction` is a unit vector on the stage. */
  nudge(direction: Point): void;
  turn(stepCount: number): void;
  /** Gives performers a facing if none has one, and otherwise clears every facing and turn. */
  toggleAngle(): void;
  placeAt(entry: ChartSubject, point: Point): void;
  /** Brings each subject on from its wing, or to a free spot if it has none. */
  enter(entries: ChartSubject[]): void;
  exit(entries: ChartSubject[], presence: Exclude<StagePresence, 'onstage'>): void;
}

/** In spacings of the number line, which is the readout's resolution. */
const NUDGE_DISTANCE = 0.25;

export function listOnstagePlacements(entries: readonly ChartSubject[]): Placement[] {
  return entries.map(({ placement }) => placement).filter(isOnstage);
}

export function getPresence({ placement }: ChartSubject): StagePresence {
  return placement?.stagePresence ?? 'absent';
}

export function hasAngle({ facing, rotation }: Placement): boolean {
  return facing !== null || rotation !== 0;
}

export function createPlacementActions(
  chartId: string,
  plan: StagePlan,
  selection: Selection,
  edits: ChartEdits,
): PlacementActions {
  const placements = listOnstagePlacements(selection.selected);
  const points = placements.map((placement) => clampToStage(placement, plan));

  function patchPlacements(buildPatch: (placement: Placement, index: number) => PlacementPatch): void {
    void edits.patch(chartId, placements.map(buildPatch));
  }

  function moveTo(newPoints: Point[]): void {
    patchPlacements(({ subjectId }, index) => buildMovePatch(subjectId, newPoints[index]!, plan));
  }

  return {
    arrange: (arrangement) => moveTo(arrangePoints(arrangement, points, plan)),
    mirror: () => patchPlacements((placement) => buildMirrorPatch(placement, plan)),
    nudge(direction) {
      const distance = plan.groundPlan.numberLine.spacing * NUDGE_DISTANCE;
      const offset = limitOffset(points, { x: direction.x * distance, y: direction.y * distance }, plan);
      moveTo(points.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y })));
    },
    turn: (stepCount) =>
      patchPlacements((placement) =>
        buildAnglePatch(placement, getAngle(placement) + stepCount * TURN_STEP_DEGREES),
      ),
    toggleAngle: () =>
      patchPlacements((placement) =>
        placements.some(hasAngle)
          ? { subjectId: placement.subjectId, facing: null, rotation: 0 }
          : buildAnglePatch(placement, 0),
      ),
    placeAt: ({ subject, placement }, point) =>
      void edits.place(chartId, [buildPlacement(subject, placement, 'onstage', point, plan)]),
    enter(entries) {
      const entering = entries.filter(({ placement }) => !isOnstage(placement));
      const freePositions = findFreePositions(
        entering.filter((entry) => getPresence(entry) === 'absent').length,
        listOnstagePlacements(selection.subjects),
        plan,
      );
      const newPlacements = entering.map(({ subject, placement }) => {
        const presence = placement?.stagePresence;
        const isInWing = presence === 'offstageLeft' || presence === 'offstageRight';
        const point = isInWing ? { x: getWingX(presence, plan), y: placement!.y } : freePositions.shift()!;
        return buildPlacement(subject, placement, 'onstage', point, plan);
      });
      void edits.place(chartId, newPlacements);
    },
    exit(entries, presence) {
      const center = { x: 0, y: plan.stageDepth / 2 };
      void edits.place(
        chartId,
        entries.map(({ subject, placement }) =>
          buildPlacement(subject, placement, presence, placement ?? center, plan),
        ),
      );
    },
  };
}

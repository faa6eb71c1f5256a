import type { GroundPlan, LengthUnit, Performer, Placement, PlanShape, SetItem, Stroke } from '../entities';
import type { StageSize } from './geometry';

/** What is drawn under every chart. */
export interface StagePlan extends StageSize {
  unit: LengthUnit;
  groundPlan: GroundPlan;
  shapes: PlanShape[];
}

/** What all charts of a production share. */
export interface StageData {
  plan: StagePlan;
  performers: Performer[];
  setItems: SetItem[];
}

export interface ChartContent {
  placements: Placement[];
  strokes: Stroke[];
}

export type Subject = Performer | SetItem;

export function isPerformer(subject: Subject): subject is Performer {
  return 'label' in subject;
}

export function isOnstage(
  placement: Placement | undefined,
): placement is Placement & { stagePresence: 'onstage' } {
  return placement?.stagePresence === 'onstage';
}

export function indexBySubjectId(placements: readonly Placement[]): Map<string, Placement> {
  return new Map(placements.map((placement) => [placement.subjectId, placement]));
}

export function listOnstage<Item extends Subject>(
  subjects: readonly Item[],
  placements: readonly Placement[],
): { subject: Item; placement: Placement }[] {
  const placementsBySubjectId = indexBySubjectId(placements);
  return subjects.flatMap((subject) => {
    const placement = placementsBySubjectId.get(subject.id);
    return isOnstage(placement) ? [{ subject, placement }] : [];
  });
}

import type { RowChange } from '../../domain/entities';
import { getPlacementId } from '../../domain/ids';
import type { PlacementPatch, SubjectPlacement } from '../../domain/stage/placementEdits';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';

export function commitChartAction(
  store: LocalStore,
  productionId: string,
  changes: RowChange[],
): Promise<void> {
  return commitAction(store, { productionId, undoScope: 'charts', changes });
}

export function buildPlacementChanges(chartId: string, placements: readonly SubjectPlacement[]): RowChange[] {
  return placements.map(({ subjectId, subjectType, x, y, stagePresence, rotation, facing }) => ({
    entity: 'placement',
    id: getPlacementId(chartId, subjectId),
    op: 'create',
    fields: { chartId, subjectId, subjectType, x, y, stagePresence, rotation, facing },
  }));
}

/** Sets `placements` on each of `chartIds`, whether or not the subjects are there already. */
export function setPlacements(
  store: LocalStore,
  productionId: string,
  chartIds: readonly string[],
  placements: readonly SubjectPlacement[],
): Promise<void> {
  const changes = chartIds.flatMap((chartId) => buildPlacementChanges(chartId, placements));
  return commitChartAction(store, productionId, changes);
}

export function updatePlacements(
  store: LocalStore,
  productionId: string,
  chartId: string,
  patches: readonly PlacementPatch[],
): Promise<void> {
  return commitChartAction(
    store,
    productionId,
    patches.map(({ subjectId, ...fields }) => ({
      entity: 'placement',
      id: getPlacementId(chartId, subjectId),
      op: 'update',
      fields,
    })),
  );
}

import type {
  BackdropTransform,
  EntityFields,
  NumberLine,
  Production,
  RowChange,
} from '../../domain/entities';
import { createId } from '../../domain/ids';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';

export type StageFields = Pick<Production, 'stageWidth' | 'stageDepth' | 'unit'>;
type ShapeFields = EntityFields['planShape'];

function commitChange(store: LocalStore, productionId: string, change: RowChange): Promise<void> {
  return commitAction(store, { productionId, undoScope: 'groundPlan', changes: [change] });
}

function updateGroundPlan(
  store: LocalStore,
  productionId: string,
  fields: Partial<EntityFields['groundPlan']>,
): Promise<void> {
  return commitChange(store, productionId, { entity: 'groundPlan', id: productionId, op: 'update', fields });
}

/** Changes no placement: lengths are stored in metres, and a position outside the stage is kept. */
export function updateStage(
  store: LocalStore,
  productionId: string,
  fields: Partial<StageFields>,
): Promise<void> {
  return commitChange(store, productionId, { entity: 'production', id: productionId, op: 'update', fields });
}

export function setNumberLine(
  store: LocalStore,
  productionId: string,
  numberLine: NumberLine,
): Promise<void> {
  return updateGroundPlan(store, productionId, { numberLine });
}

export function setBackdrop(
  store: LocalStore,
  productionId: string,
  backdropFileKey: string,
  backdropTransform: BackdropTransform,
): Promise<void> {
  return updateGroundPlan(store, productionId, { backdropFileKey, backdropTransform });
}

export function setBackdropTransform(
  store: LocalStore,
  productionId: string,
  backdropTransform: BackdropTransform,
): Promise<void> {
  return updateGroundPlan(store, productionId, { backdropTransform });
}

export function removeBackdrop(store: LocalStore, productionId: string): Promise<void> {
  return updateGroundPlan(store, productionId, { backdropFileKey: null, backdropTransform: null });
}

export async function createPlanShape(
  store: LocalStore,
  productionId: string,
  fields: ShapeFields,
): Promise<string> {
  const id = createId();
  await commitChange(store, productionId, { entity: 'planShape', id, op: 'create', fields });
  return id;
}

export function updatePlanShape(
  store: LocalStore,
  productionId: string,
  id: string,
  fields: Partial<ShapeFields>,
): Promise<void> {
  return commitChange(store, productionId, { entity: 'planShape', id, op: 'update', fields });
}

export function deletePlanShape(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitChange(store, productionId, { entity: 'planShape', id, op: 'delete' });
}

import type { EntityFields } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';

type SubjectEntity = 'performer' | 'setItem';

/** Returns the new ids, in the order of `performers`. */
export async function createPerformers(
  store: LocalStore,
  productionId: string,
  performers: readonly EntityFields['performer'][],
): Promise<string[]> {
  const changes = performers.map(
    (fields) => ({ entity: 'performer', id: createId(), op: 'create', fields }) as const,
  );
  await commitAction(store, { productionId, undoScope: 'cast', changes });
  return changes.map(({ id }) => id);
}

export function updatePerformer(
  store: LocalStore,
  productionId: string,
  id: string,
  fields: Partial<EntityFields['performer']>,
): Promise<void> {
  return commitAction(store, {
    productionId,
    undoScope: 'cast',
    changes: [{ entity: 'performer', id, op: 'update', fields }],
  });
}

export async function createSetItem(
  store: LocalStore,
  productionId: string,
  fields: EntityFields['setItem'],
): Promise<string> {
  const id = createId();
  await commitAction(store, {
    productionId,
    undoScope: 'cast',
    changes: [{ entity: 'setItem', id, op: 'create', fields }],
  });
  return id;
}

export function updateSetItem(
  store: LocalStore,
  productionId: string,
  id: string,
  fields: Partial<EntityFields['setItem']>,
): Promise<void> {
  return commitAction(store, {
    productionId,
    undoScope: 'cast',
    changes: [{ entity: 'setItem', id, op: 'update', fields }],
  });
}

/** The subject's placements and score cells are hidden with it, and return if it is restored. */
export function deleteSubject(
  store: LocalStore,
  productionId: string,
  entity: SubjectEntity,
  id: string,
): Promise<void> {
  return commitAction(store, { productionId, undoScope: 'cast', changes: [{ entity, id, op: 'delete' }] });
}

export function restoreSubject(
  store: LocalStore,
  productionId: string,
  entity: SubjectEntity,
  id: string,
): Promise<void> {
  return commitAction(store, { productionId, undoScope: 'cast', changes: [{ entity, id, op: 'restore' }] });
}

import { pickChangedGroups } from '../database/planChange';
import type { RowState, StampedChange } from '../database/storedRows';
import type { EntityName } from '../domain/entities';

/** Parents must be live, and references must exist, when the changes that need them arrive. */
const OP_ORDER: StampedChange['op'][] = ['restore', 'create', 'update', 'delete'];

/**
 * Returns the changes that bring the restored server's row back to `knownState`, which the device got
 * from the server before the restore. They carry its old timestamp, so that any later edit wins.
 */
export function planRowRepair(
  entity: EntityName,
  entityId: string,
  knownState: RowState,
  restoredState: RowState | undefined,
): StampedChange[] {
  const { updatedAt, isDeleted, fields } = knownState;
  const changes: StampedChange[] = [];
  const addChange = (op: StampedChange['op'], changeFields: StampedChange['fields'] = {}): void => {
    changes.push({ entity, entityId, op, fields: changeFields, updatedAt });
  };
  // A production is created before the script files that it can refer to.
  const createdFields = entity === 'production' ? { ...fields, currentScriptFileId: null } : fields;
  if (!restoredState) addChange('create', createdFields);
  if (restoredState?.isDeleted && !isDeleted) addChange('restore');
  const changedFields = pickChangedGroups(entity, restoredState?.fields ?? createdFields, fields);
  if (Object.keys(changedFields).length > 0) addChange('update', changedFields);
  if (isDeleted && !restoredState?.isDeleted) addChange('delete');
  return changes;
}

/** `changes` must be in the order of `ENTITY_TABLES`, which puts parents first. */
export function orderRepairChanges(changes: StampedChange[]): StampedChange[] {
  return OP_ORDER.flatMap((op) => changes.filter((change) => change.op === op));
}

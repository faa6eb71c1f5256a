import { groupBy, indexById } from '../domain/collections';
import type { EntityName, RowChange } from '../domain/entities';
import type { LocalStore, Transaction } from './LocalStore';
import { enqueueAction } from './pendingChanges';
import { planChange } from './planChange';
import { ACCOUNT_SCOPE, readSetting, SERVER_CLOCK_OFFSET_KEY } from './settings';
import {
  applyChange,
  markRowChanged,
  readStoredRows,
  writeStoredRows,
  type StampedChange,
  type StoredRow,
} from './storedRows';
import { getRole } from './syncStates';
import { getVisibilityTopic } from './topics';
import type { UndoDirection, UndoScope } from './UndoHistory';
import { countRows } from './visibleRows';

/** One thing that the user did: one undo step, and one change in "Pending n changes". */
interface Action {
  productionId: string;
  /** Omitted for an action that cannot be undone. */
  undoScope?: UndoScope;
  /** Parents before their children. */
  changes: RowChange[];
}

/** The user is a viewer of the production. */
export class ReadOnlyError extends Error {
  override readonly name = 'ReadOnlyError';
}

async function assertEditable(transaction: Transaction, { productionId, changes }: Action): Promise<void> {
  if ((await getRole(transaction, productionId)) === 'viewer') {
    throw new ReadOnlyError(`cannot edit production ${productionId} with role viewer`);
  }
  // A screen can still be open when its production is wiped.
  const isCreated = changes.some(({ entity, op }) => entity === 'production' && op === 'create');
  if (!isCreated && (await countRows(transaction, 'production', productionId)) === 0) {
    throw new Error(`cannot edit production ${productionId}: it is not on this device`);
  }
}

/** Writes the rows and queues their changes. Returns the changes that reverse them. */
async function writeAction(
  transaction: Transaction,
  { productionId, changes }: Action,
  { deviceTime, isUndoStep }: { deviceTime: number; isUndoStep: boolean },
): Promise<RowChange[]> {
  await assertEditable(transaction, { productionId, changes });
  const clockOffset = await readSetting<number>(transaction, ACCOUNT_SCOPE, SERVER_CLOCK_OFFSET_KEY);
  const serverTime = deviceTime + (clockOffset ?? 0);
  const rowsByEntity = new Map<EntityName, Map<string, StoredRow>>();
  for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
    const ids = entityChanges.map((change) => change.id);
    rowsByEntity.set(entity, indexById(await readStoredRows(transaction, entity, productionId, ids)));
  }

  const stampedChanges: StampedChange[] = [];
  const inverseChanges: RowChange[] = [];
  for (const change of changes) {
    const rows = rowsByEntity.get(change.entity)!;
    const row = rows.get(change.id);
    // A step of the undo history can name a row whose create the server has since rejected.
    if (!row && isUndoStep) continue;
    const plan = planChange(row, change);
    if (!plan) continue;
    // A change must be later than the row that the user saw, even if the device's clock is behind.
    const updatedAt = Math.max(serverTime, (row?.updatedAt ?? 0) + 1);
    const stampedChange = {
      entity: change.entity,
      entityId: change.id,
      op: plan.op,
      fields: plan.fields,
      updatedAt,
    };
    rows.set(change.id, applyChange(row, stampedChange)!);
    stampedChanges.push(stampedChange);
    if (plan.inverse) inverseChanges.push(plan.inverse);
    if (plan.op === 'delete' || plan.op === 'restore') {
      transaction.markChanged(productionId, getVisibilityTopic(change.entity));
    }
  }
  if (stampedChanges.length === 0) return [];

  for (const [entity, entityChanges] of groupBy(stampedChanges, (change) => change.entity)) {
    const changedRows = entityChanges.map((change) => rowsByEntity.get(entity)!.get(change.entityId)!);
    await writeStoredRows(transaction, entity, productionId, changedRows);
    for (const row of changedRows) markRowChanged(transaction, entity, productionId, row);
  }
  await enqueueAction(transaction, productionId, stampedChanges);
  return inverseChanges.reverse();
}

/** Saves `action` in one transaction. Fields that already have their value are left out. */
export async function commitAction(store: LocalStore, action: Action): Promise<void> {
  const inverseChanges = await store.runTransaction((transaction) =>
    writeAction(transaction, action, { deviceTime: store.getDeviceTime(), isUndoStep: false }),
  );
  if (action.undoScope && inverseChanges.length > 0) {
    store.undoHistory.recordAction(action.productionId, action.undoScope, inverseChanges);
  }
}

/** Undoes or redoes the latest step of `scope`, as a new action. Does nothing if there is none. */
export function applyUndoStep(
  store: LocalStore,
  productionId: string,
  scope: UndoScope,
  direction: UndoDirection,
): Promise<void> {
  return store.undoHistory.applyStep(productionId, scope, direction, (changes) =>
    store.runTransaction((transaction) =>
      writeAction(
        transaction,
        { productionId, changes },
        { deviceTime: store.getDeviceTime(), isUndoStep: true },
      ),
    ),
  );
}

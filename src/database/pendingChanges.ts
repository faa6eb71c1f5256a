import { createChangeId, createId } from '../domain/ids';
import type { SqlReader, Transaction } from './LocalStore';
import type { FieldValues } from './rowCodec';
import type { StampedChange } from './storedRows';
import { PENDING_CHANGES_TOPIC } from './topics';

export interface PendingChange extends StampedChange {
  sequence: number;
  id: string;
  actionId: string;
  productionId: string;
}

const SELECT_LIST = `sequence, id, action_id AS actionId, production_id AS productionId, entity,
  entity_id AS entityId, op, fields, updated_at AS updatedAt`;

/** An upper bound on the JSON of a change without its fields. */
const CHANGE_OVERHEAD_BYTES = 300;

async function queryChanges(
  reader: SqlReader,
  source: string,
  parameters: (string | number)[],
): Promise<PendingChange[]> {
  const records = await reader.query<Omit<PendingChange, 'fields'> & { fields: string }>(
    `SELECT ${SELECT_LIST} FROM ${source} ORDER BY sequence`,
    parameters,
  );
  return records.map((record) => ({ ...record, fields: JSON.parse(record.fields) as FieldValues }));
}

/** `firstSequence` is null to append. */
async function insertAction(
  transaction: Transaction,
  productionId: string,
  changes: StampedChange[],
  firstSequence: number | null,
): Promise<void> {
  const tuples = changes.map(({ entity, entityId, op, fields, updatedAt }) => [
    createChangeId(),
    entity,
    entityId,
    op,
    fields,
    updatedAt,
  ]);
  await transaction.run(
    `INSERT INTO pending_changes
       (sequence, action_id, production_id, id, entity, entity_id, op, fields, updated_at)
     SELECT ? + key, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?) ORDER BY key`,
    [firstSequence, createId(), productionId, JSON.stringify(tuples)],
  );
  transaction.markChanged(productionId, PENDING_CHANGES_TOPIC);
}

/** Appends `changes` to the queue as one action. */
export function enqueueAction(
  transaction: Transaction,
  productionId: string,
  changes: StampedChange[],
): Promise<void> {
  return insertAction(transaction, productionId, changes, null);
}

/** Queues `changes` as one action ahead of all others. */
export async function enqueueRepair(
  transaction: Transaction,
  productionId: string,
  changes: StampedChange[],
): Promise<void> {
  const [head] = await transaction.query<{ sequence: number | null }>(
    'SELECT min(sequence) AS sequence FROM pending_changes',
    [],
  );
  await insertAction(transaction, productionId, changes, Math.min(head?.sequence ?? 0, 0) - changes.length);
}

/** Returns true for a change that resends what a restored server lost, and is not an edit of this user. */
export function isRepairChange(change: PendingChange): boolean {
  return change.sequence < 0;
}

/** Reads the head of the queue. The first change is included whatever its size. */
export async function readPushBatch(
  reader: SqlReader,
  limits: { changeCount: number; byteCount: number },
  skippedProductionIds: string[],
): Promise<PendingChange[]> {
  const source = 'pending_changes WHERE production_id NOT IN (SELECT value FROM json_each(?))';
  const skippedIdsJson = JSON.stringify(skippedProductionIds);
  // The sizes come first, because 500 long strokes would take 50 MB to read.
  const sizes = await reader.query<{ sequence: number; byteCount: number }>(
    `SELECT sequence, octet_length(fields) AS byteCount FROM ${source}
     ORDER BY sequence LIMIT CAST(? AS INTEGER)`,
    [skippedIdsJson, limits.changeCount],
  );
  if (sizes.length === 0) return [];
  let lastSequence = sizes[0]!.sequence;
  let totalBytes = 0;
  for (const { sequence, byteCount } of sizes) {
    totalBytes += byteCount + CHANGE_OVERHEAD_BYTES;
    if (totalBytes > limits.byteCount) break;
    lastSequence = sequence;
  }
  return queryChanges(reader, `${source} AND sequence <= ?`, [skippedIdsJson, lastSequence]);
}

/** Reads the queued changes to the rows with `entityIds`, of any entity. */
export function readRowChanges(
  reader: SqlReader,
  productionId: string,
  entityIds: string[],
): Promise<PendingChange[]> {
  return queryChanges(
    reader,
    'pending_changes WHERE production_id = ? AND entity_id IN (SELECT value FROM json_each(?))',
    [productionId, JSON.stringify(entityIds)],
  );
}

export async function removePendingChanges(
  transaction: Transaction,
  productionId: string,
  changes: PendingChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.run('DELETE FROM pending_changes WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(changes.map((change) => change.sequence)),
  ]);
  transaction.markChanged(productionId, PENDING_CHANGES_TOPIC);
}

/** Gives a queued change other fields, and a new id so that the server does not treat it as a retry. */
export function replacePendingChange(
  transaction: Transaction,
  change: PendingChange,
  fields: FieldValues,
): Promise<void> {
  return transaction.run('UPDATE pending_changes SET id = ?, fields = ? WHERE sequence = ?', [
    createChangeId(),
    JSON.stringify(fields),
    change.sequence,
  ]);
}

/** Counts in all productions if `productionId` is omitted. Topic: `PENDING_CHANGES_TOPIC`. */
export async function countPendingActions(reader: SqlReader, productionId?: string): Promise<number> {
  const [result] = await reader.query<{ actionCount: number }>(
    `SELECT count(DISTINCT action_id) AS actionCount FROM pending_changes
     ${productionId ? 'WHERE production_id = ?' : ''}`,
    productionId ? [productionId] : [],
  );
  return result?.actionCount ?? 0;
}

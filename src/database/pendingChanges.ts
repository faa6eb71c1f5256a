import { createId } from '../domain/ids';
import type { Transaction } from './LocalStore';
import type { StampedChange } from './storedRows';
import { PENDING_CHANGES_TOPIC } from './topics';

/** Appends `changes` to the queue as one action. */
export async function enqueueAction(
  transaction: Transaction,
  productionId: string,
  changes: StampedChange[],
): Promise<void> {
  const tuples = changes.map(({ entity, entityId, op, fields, updatedAt }) => [
    createId(),
    entity,
    entityId,
    op,
    fields,
    updatedAt,
  ]);
  await transaction.run(
    `INSERT INTO pending_changes (action_id, production_id, id, entity, entity_id, op, fields, updated_at)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?) ORDER BY key`,
    [createId(), productionId, JSON.stringify(tuples)],
  );
  transaction.markChanged(productionId, PENDING_CHANGES_TOPIC);
}

import type { ApiSchemas } from '../api/types';
import type { Transaction } from '../database/LocalStore';
import {
  isRepairChange,
  removePendingChanges,
  replacePendingChange,
  type PendingChange,
} from '../database/pendingChanges';
import { recordRejections, type Rejection, type RejectionCode } from '../database/rejectedChanges';
import { replaceRows } from '../database/serverRows';
import { readStoredRows } from '../database/storedRows';
import { groupBy } from '../domain/collections';

export type PushResult = ApiSchemas['ChangeResult'] & { change: PendingChange };

/**
 * Removes changes that the server applied or rejected from the queue, and stores the server's rows,
 * which reverts the rejected ones. Returns the rejections to announce.
 */
export async function storePushResults(
  transaction: Transaction,
  productionId: string,
  results: PushResult[],
  deviceTime: number,
): Promise<Rejection[]> {
  const changes = results.map((result) => result.change);
  await removePendingChanges(transaction, productionId, changes);
  const rejections: Rejection[] = [];
  for (const [entity, entityResults] of groupBy(results, (result) => result.change.entity)) {
    const serverRows = new Map(entityResults.map(({ change, row }) => [change.entityId, row]));
    const previousRows = await replaceRows(transaction, entity, productionId, serverRows);
    for (const { change, code } of entityResults) {
      if (code === 'applied' || isRepairChange(change)) continue;
      const rowFields = previousRows.get(change.entityId)?.fields ?? change.fields;
      rejections.push({ change, code: code as RejectionCode, rowFields });
    }
  }
  return recordRejections(transaction, productionId, rejections, deviceTime);
}

/**
 * Keeps the rejected create of a production in the queue, because reverting it would remove all
 * of its content. It takes the row's current fields, so that an edit can correct the cause.
 */
export async function requeueProductionCreate(
  transaction: Transaction,
  change: PendingChange,
): Promise<void> {
  const [row] = await readStoredRows(transaction, 'production', change.productionId, [change.entityId]);
  await replacePendingChange(transaction, change, { ...row?.fields, currentScriptFileId: null });
}

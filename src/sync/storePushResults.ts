import type { ApiSchemas } from '../api/types';
import type { Transaction } from '../database/LocalStore';
import {
  isRepairChange,
  removePendingChanges,
  replacePendingChange,
  type PendingChange,
} from '../database/pendingChanges';
import {
  listRejectedActions,
  recordRejections,
  type Rejection,
  type RejectionCode,
} from '../database/rejectedChanges';
import { replaceRows } from '../database/serverRows';
import { readStoredRows } from '../database/storedRows';
import { groupBy } from '../domain/collections';
import { pickChangedFields } from '../domain/fields';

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
 * Keeps the rejected create of a production in the queue, because reverting it would remove all of its
 * content. If the user has edited the row since, the create takes those fields and can be sent again.
 */
export async function keepProductionCreate(
  transaction: Transaction,
  change: PendingChange,
  deviceTime: number,
): Promise<{ isCorrected: boolean; rejections: Rejection[] }> {
  const { productionId } = change;
  const [row] = await readStoredRows(transaction, 'production', productionId, [productionId]);
  // A production is created before the script files that it can refer to.
  const fields = { ...change.fields, ...row?.fields, currentScriptFileId: null };
  if (Object.keys(pickChangedFields(change.fields, fields)).length > 0) {
    await replacePendingChange(transaction, change, fields);
    return { isCorrected: true, rejections: [] };
  }
  const listedActions = await listRejectedActions(transaction, productionId);
  const isListed = listedActions.some(({ actionId }) => actionId === change.actionId);
  const rejections: Rejection[] = isListed ? [] : [{ change, code: 'invalid_change', rowFields: fields }];
  return {
    isCorrected: false,
    rejections: await recordRejections(transaction, productionId, rejections, deviceTime),
  };
}

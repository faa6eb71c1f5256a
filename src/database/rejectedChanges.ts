import { groupBy } from '../domain/collections';
import type { EntityName } from '../domain/entities';
import { TEXT_LIMITS } from '../domain/limits';
import type { LocalStore, SqlReader, Transaction } from './LocalStore';
import type { PendingChange } from './pendingChanges';
import type { FieldValues } from './rowCodec';
import { REJECTED_CHANGES_TOPIC } from './topics';

export type RejectionCode =
  'superseded' | 'entity_deleted' | 'role_read_only' | 'owner_required' | 'invalid_change';

export interface Rejection {
  change: PendingChange;
  code: RejectionCode;
  /** The fields of the row as the user saw it. */
  rowFields: FieldValues;
}

/** An entry of the "Not saved" list: the rejected changes of one action, described by one of them. */
export interface RejectedAction {
  actionId: string;
  code: RejectionCode;
  entity: EntityName;
  op: PendingChange['op'];
  /** The title, name or cue number of the row, if it has one. */
  rowName: string | null;
  /** What the user typed, in all of the action's rejected changes. */
  texts: string[];
  changeCount: number;
  rejectedAt: number;
  isSeen: boolean;
}

type RejectedRecord = Omit<RejectedAction, 'texts' | 'changeCount' | 'isSeen'> & {
  fields: string;
  isSeen: number;
};

function listTypedTexts({ entity, fields }: RejectedRecord): string[] {
  // An anchor's quote comes from the script.
  if (entity === 'anchorPosition' || !(entity in TEXT_LIMITS)) return [];
  const values = JSON.parse(fields) as FieldValues;
  return Object.keys(TEXT_LIMITS[entity as keyof typeof TEXT_LIMITS])
    .map((name) => values[name])
    .filter((value): value is string => typeof value === 'string' && value !== '');
}

/** Returns the first rejection of each action that had none before, so that each is announced once. */
export async function recordRejections(
  transaction: Transaction,
  productionId: string,
  rejections: Rejection[],
  rejectedAt: number,
): Promise<Rejection[]> {
  if (rejections.length === 0) return [];
  const rejectionsByAction = groupBy(rejections, ({ change }) => change.actionId);
  const earlierActions = await transaction.query<{ actionId: string }>(
    'SELECT DISTINCT action_id AS actionId FROM rejected_changes WHERE production_id = ?',
    [productionId],
  );
  for (const { actionId } of earlierActions) rejectionsByAction.delete(actionId);

  const tuples = rejections.map(({ change, code, rowFields }) => {
    const rowName = rowFields.title || rowFields.name || rowFields.number || null;
    return [change.actionId, change.entity, change.entityId, change.op, change.fields, rowName, code];
  });
  await transaction.run(
    `INSERT INTO rejected_changes
       (production_id, rejected_at, action_id, entity, entity_id, op, fields, row_name, code)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?) ORDER BY key`,
    [productionId, rejectedAt, JSON.stringify(tuples)],
  );
  transaction.markChanged(productionId, REJECTED_CHANGES_TOPIC);
  return [...rejectionsByAction.values()].map((actionRejections) => actionRejections[0]!);
}

/** Newest first. Topic: `REJECTED_CHANGES_TOPIC`. */
export async function listRejectedActions(
  reader: SqlReader,
  productionId: string,
): Promise<RejectedAction[]> {
  const records = await reader.query<RejectedRecord>(
    `SELECT action_id AS actionId, code, entity, op, row_name AS rowName, fields, rejected_at AS rejectedAt,
       is_seen AS isSeen
     FROM rejected_changes WHERE production_id = ? ORDER BY sequence`,
    [productionId],
  );
  const actions = [...groupBy(records, (record) => record.actionId).values()].map((actionRecords) => {
    const { actionId, code, entity, op, rowName, rejectedAt } =
      actionRecords.find((record) => listTypedTexts(record).length > 0) ?? actionRecords[0]!;
    const texts = [...new Set(actionRecords.flatMap(listTypedTexts))];
    const isSeen = actionRecords.every((record) => record.isSeen === 1);
    return {
      actionId,
      code,
      entity,
      op,
      rowName,
      texts,
      changeCount: actionRecords.length,
      rejectedAt,
      isSeen,
    };
  });
  return actions.reverse();
}

export function markRejectedActionsSeen(store: LocalStore, productionId: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    await transaction.run('UPDATE rejected_changes SET is_seen = 1 WHERE production_id = ?', [productionId]);
    transaction.markChanged(productionId, REJECTED_CHANGES_TOPIC);
  });
}

export function dismissRejectedActions(
  store: LocalStore,
  productionId: string,
  actionIds: string[],
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    await transaction.run(
      'DELETE FROM rejected_changes WHERE production_id = ? AND action_id IN (SELECT value FROM json_each(?))',
      [productionId, JSON.stringify(actionIds)],
    );
    transaction.markChanged(productionId, REJECTED_CHANGES_TOPIC);
  });
}

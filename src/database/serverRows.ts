import type { ApiSchemas } from '../api/types';
import { groupBy, indexById } from '../domain/collections';
import type { EntityName } from '../domain/entities';
import { pickChangedFields } from '../domain/fields';
import { ENTITY_TABLES, getColumnName } from './entityTables';
import type { Transaction } from './LocalStore';
import { readRowChanges, type PendingChange } from './pendingChanges';
import {
  applyChange,
  buildUpsert,
  markRowChanged,
  readStoredRows,
  writeRowVersions,
  writeStoredRows,
  type RowState,
  type StoredRow,
} from './storedRows';
import { getPartitionTopic, getVisibilityTopic } from './topics';

// Every stored row equals the latest server row that the device has seen, with the row's queued
// changes applied on top. The functions here keep that true when server rows arrive.

export type ServerRow = Omit<StoredRow, 'serverState'>;

/** The columns that precede the fields in a pulled tuple. */
const TUPLE_HEADER_COLUMNS = ['id', 'version', 'updated_at', 'is_deleted'];

export function decodePulledRows({ fieldNames, rows }: ApiSchemas['PulledTable']): ServerRow[] {
  return rows.map(([id, version, updatedAt, isDeleted, ...values]) => ({
    id: id as string,
    version: version as number,
    updatedAt: updatedAt as number,
    isDeleted: Boolean(isDeleted),
    fields: Object.fromEntries(fieldNames.map((name, index) => [name, values[index]])),
  }));
}

async function readChangesByRow(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  ids: string[],
): Promise<Map<string, PendingChange[]>> {
  const changes = await readRowChanges(transaction, productionId, ids);
  // A production and its ground plan share an id.
  return groupBy(
    changes.filter((change) => change.entity === entity),
    (change) => change.entityId,
  );
}

function hasEqualContent(left: RowState | undefined, right: RowState | undefined): boolean {
  if (!left || !right) return left === right;
  return (
    left.isDeleted === right.isDeleted &&
    Object.keys(pickChangedFields(left.fields, right.fields)).length === 0
  );
}

/**
 * Replaces rows by the server's, where null means that the server has none, and reapplies the queue.
 * Reports topics only for rows whose content changes. Returns the rows as they were before.
 */
export async function replaceRows(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  serverRows: Map<string, ServerRow | null>,
): Promise<Map<string, StoredRow>> {
  const ids = [...serverRows.keys()];
  const previousRows = indexById(await readStoredRows(transaction, entity, productionId, ids));
  const changesByRow = await readChangesByRow(transaction, entity, productionId, ids);
  const confirmedRows: StoredRow[] = [];
  const writtenRows: StoredRow[] = [];
  const removedIds: string[] = [];
  for (const [id, serverRow] of serverRows) {
    const previousRow = previousRows.get(id);
    const baseRow: StoredRow | undefined = serverRow ? { ...serverRow, serverState: null } : undefined;
    const row = (changesByRow.get(id) ?? []).reduce(applyChange, baseRow);
    if (hasEqualContent(previousRow, row)) {
      if (row) confirmedRows.push(row);
      continue;
    }
    if (row) writtenRows.push(row);
    else removedIds.push(id);
    markRowChanged(transaction, entity, productionId, (row ?? previousRow)!);
    transaction.markChanged(productionId, getVisibilityTopic(entity));
  }
  await writeRowVersions(transaction, entity, productionId, confirmedRows);
  await writeStoredRows(transaction, entity, productionId, writtenRows);
  if (removedIds.length > 0) {
    await transaction.run(
      `DELETE FROM ${ENTITY_TABLES[entity].name}
       WHERE production_id = ? AND id IN (SELECT value FROM json_each(?))`,
      [productionId, JSON.stringify(removedIds)],
    );
  }
  return previousRows;
}

function markTableChanged(
  transaction: Transaction,
  productionId: string,
  { entity, fieldNames, rows }: ApiSchemas['PulledTable'],
): void {
  transaction.markChanged(productionId, entity);
  transaction.markChanged(productionId, getVisibilityTopic(entity));
  const { partitionField } = ENTITY_TABLES[entity];
  if (!partitionField) return;
  const partitionIndex = TUPLE_HEADER_COLUMNS.length + fieldNames.indexOf(partitionField);
  for (const partitionId of new Set(rows.map((row) => row[partitionIndex] as string))) {
    transaction.markChanged(productionId, getPartitionTopic(entity, partitionId));
  }
}

/** Stores the pulled rows that are later than the device's, and reapplies the queue to them. */
export async function storePulledTable(
  transaction: Transaction,
  productionId: string,
  table: ApiSchemas['PulledTable'],
): Promise<void> {
  const { entity, fieldNames, rows } = table;
  const unknownField = fieldNames.find((name) => !(name in ENTITY_TABLES[entity].columns));
  if (unknownField) throw new Error(`pulled ${entity} has unknown field ${unknownField}`);

  const columnNames = [...TUPLE_HEADER_COLUMNS, ...fieldNames.map(getColumnName)];
  await transaction.run(buildUpsert(entity, columnNames, 'excluded.version > version'), [
    productionId,
    JSON.stringify(rows),
  ]);
  const [result] = await transaction.query<{ writtenCount: number; hasQueue: number }>(
    `SELECT changes() AS writtenCount,
       EXISTS (SELECT 1 FROM pending_changes WHERE production_id = ?) AS hasQueue`,
    [productionId],
  );
  // The pull after a push returns the rows that the push has already stored.
  if (result!.writtenCount === 0) return;
  markTableChanged(transaction, productionId, table);
  if (!result!.hasQueue) return;

  const ids = rows.map(([id]) => id as string);
  const changesByRow = await readChangesByRow(transaction, entity, productionId, ids);
  const editedRows = await readStoredRows(transaction, entity, productionId, [...changesByRow.keys()]);
  const rebasedRows = editedRows.map((row) =>
    changesByRow.get(row.id)!.reduce<StoredRow | undefined>(applyChange, row)!,
  );
  await writeStoredRows(transaction, entity, productionId, rebasedRows);
}

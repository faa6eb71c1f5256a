import type { EntityName, RowChange } from '../domain/entities';
import { ENTITY_TABLES, getColumnName } from './entityTables';
import type { SqlReader, Transaction } from './LocalStore';
import { buildSelectList, decodeRecords, type FieldValues } from './rowCodec';
import { getPartitionTopic } from './topics';

/** A row with its sync state. Unlike a visible row, it can be deleted. */
export interface StoredRow {
  id: string;
  version: number;
  updatedAt: number;
  isDeleted: boolean;
  fields: FieldValues;
}

/** A `RowChange` as the queue stores it: `fields` is empty for a delete or restore. */
export interface StampedChange {
  entity: EntityName;
  entityId: string;
  op: RowChange['op'];
  fields: FieldValues;
  updatedAt: number;
}

export async function readStoredRows(
  reader: SqlReader,
  entity: EntityName,
  productionId: string,
  ids: string[],
): Promise<StoredRow[]> {
  const records = await reader.query<
    FieldValues & { id: string; version: number; updatedAt: number; isDeleted: number }
  >(
    `SELECT ${buildSelectList(entity)}, version, updated_at AS updatedAt, is_deleted AS isDeleted
     FROM ${ENTITY_TABLES[entity].name}
     WHERE production_id = ? AND id IN (SELECT value FROM json_each(?))`,
    [productionId, JSON.stringify(ids)],
  );
  decodeRecords(entity, records);
  return records.map(({ id, version, updatedAt, isDeleted, ...fields }) => ({
    id,
    version,
    updatedAt,
    isDeleted: isDeleted === 1,
    fields,
  }));
}

/** Inserts or replaces `rows` with one statement, and reports their topics. */
export async function writeStoredRows(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  rows: StoredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name, columns, partitionField } = ENTITY_TABLES[entity];
  const fields = Object.keys(columns);
  const columnNames = ['id', 'version', 'updated_at', 'is_deleted', ...fields.map(getColumnName)];
  const tuples = rows.map((row) => [
    row.id,
    row.version,
    row.updatedAt,
    row.isDeleted,
    ...fields.map((field) => row.fields[field]),
  ]);
  await transaction.run(
    `INSERT OR REPLACE INTO ${name} (production_id, ${columnNames.join(', ')})
     SELECT ?, ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [productionId, JSON.stringify(tuples)],
  );
  transaction.markChanged(productionId, entity);
  if (!partitionField) return;
  for (const row of rows) {
    transaction.markChanged(productionId, getPartitionTopic(entity, row.fields[partitionField] as string));
  }
}

/** Returns `row` after `change`. Only a create produces a row where there was none. */
export function applyChange(row: StoredRow | undefined, change: StampedChange): StoredRow | undefined {
  const { entityId, op, fields, updatedAt } = change;
  if (!row)
    return op === 'create' ? { id: entityId, version: 0, updatedAt, isDeleted: false, fields } : undefined;
  return {
    ...row,
    updatedAt: Math.max(row.updatedAt, updatedAt),
    isDeleted: op === 'delete' || (row.isDeleted && op !== 'restore'),
    fields: { ...row.fields, ...fields },
  };
}

import type { EntityName, RowChange } from '../domain/entities';
import { ENTITY_TABLES, getColumnName } from './entityTables';
import type { SqlReader, Transaction } from './LocalStore';
import { buildSelectList, decodeRecords, type FieldValues } from './rowCodec';
import { getPartitionTopic } from './topics';

export interface RowState {
  updatedAt: number;
  isDeleted: boolean;
  fields: FieldValues;
}

/** A row with its sync state. Unlike a visible row, it can be deleted. */
export interface StoredRow extends RowState {
  id: string;
  /** 0 until the server has the row. */
  version: number;
  /** The server's row beneath the queued changes. Null if there are none, or if `version` is 0. */
  serverState: RowState | null;
}

/** A `RowChange` as the queue stores it: `fields` is empty for a delete or restore. */
export interface StampedChange {
  entity: EntityName;
  entityId: string;
  op: RowChange['op'];
  fields: FieldValues;
  updatedAt: number;
}

interface StoredRecord extends FieldValues {
  id: string;
  version: number;
  updatedAt: number;
  isDeleted: number;
  serverState: string | null;
}

/** Reads the rows with `ids`, or all rows of the production if it is omitted. */
export async function readStoredRows(
  reader: SqlReader,
  entity: EntityName,
  productionId: string,
  ids?: string[],
): Promise<StoredRow[]> {
  const records = await reader.query<StoredRecord>(
    `SELECT ${buildSelectList(entity)}, version, updated_at AS updatedAt, is_deleted AS isDeleted,
       server_state AS serverState
     FROM ${ENTITY_TABLES[entity].name}
     WHERE production_id = ? ${ids ? 'AND id IN (SELECT value FROM json_each(?))' : ''}`,
    ids ? [productionId, JSON.stringify(ids)] : [productionId],
  );
  decodeRecords(entity, records);
  return records.map(({ id, version, updatedAt, isDeleted, serverState, ...fields }) => ({
    id,
    version,
    updatedAt,
    isDeleted: isDeleted === 1,
    fields,
    serverState: serverState === null ? null : (JSON.parse(serverState) as RowState),
  }));
}

/**
 * Returns an INSERT whose parameters are a production id and a JSON array of tuples, which hold the
 * values of `columnNames`. `conflictCondition` restricts which existing rows it overwrites.
 */
export function buildUpsert(entity: EntityName, columnNames: string[], conflictCondition = 'true'): string {
  const updatedColumns = new Set([...columnNames.filter((name) => name !== 'id'), 'server_state']);
  // Without the WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  return `INSERT INTO ${ENTITY_TABLES[entity].name} (production_id, ${columnNames.join(', ')})
    SELECT ?, ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${[...updatedColumns].map((name) => `${name} = excluded.${name}`).join(', ')}
    WHERE ${conflictCondition}`;
}

/** Inserts or replaces `rows` with one statement. Reports no topic. */
export async function writeStoredRows(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  rows: StoredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(ENTITY_TABLES[entity].columns);
  const columnNames = [
    'id',
    'version',
    'updated_at',
    'is_deleted',
    'server_state',
    ...fields.map(getColumnName),
  ];
  const tuples = rows.map((row) => [
    row.id,
    row.version,
    row.updatedAt,
    row.isDeleted,
    row.serverState,
    ...fields.map((field) => row.fields[field]),
  ]);
  await transaction.run(buildUpsert(entity, columnNames), [productionId, JSON.stringify(tuples)]);
}

/** Updates only the sync state of `rows`, which are stored with their content already. */
export async function writeRowVersions(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  rows: StoredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name } = ENTITY_TABLES[entity];
  const tuples = rows.map((row) => [row.id, row.version, row.updatedAt, row.serverState]);
  // With a plain join, the planner scans the tuples once for each stored row.
  await transaction.run(
    `WITH confirmed AS MATERIALIZED (
       SELECT stored.rowid AS row_id, value FROM json_each(?) CROSS JOIN ${name} AS stored
       WHERE production_id = ? AND stored.id = value ->> 0
     )
     UPDATE ${name} SET version = value ->> 1, updated_at = value ->> 2, server_state = value ->> 3
     FROM confirmed WHERE ${name}.rowid = row_id`,
    [JSON.stringify(tuples), productionId],
  );
}

/** Reports the topics of the queries that read `row`. */
export function markRowChanged(
  transaction: Transaction,
  entity: EntityName,
  productionId: string,
  row: RowState,
): void {
  transaction.markChanged(productionId, entity);
  const { partitionField } = ENTITY_TABLES[entity];
  if (partitionField) {
    transaction.markChanged(productionId, getPartitionTopic(entity, row.fields[partitionField] as string));
  }
}

/** Returns the row as the server last sent it, or null if the server has never sent it. */
export function getServerState(row: StoredRow): RowState | null {
  if (row.version === 0) return null;
  return row.serverState ?? { updatedAt: row.updatedAt, isDeleted: row.isDeleted, fields: row.fields };
}

/** Returns `row` after `change`. Only a create produces a row where there was none. */
export function applyChange(row: StoredRow | undefined, change: StampedChange): StoredRow | undefined {
  const { entityId, op, fields, updatedAt } = change;
  if (!row) {
    if (op !== 'create') return undefined;
    return { id: entityId, version: 0, updatedAt, isDeleted: false, fields, serverState: null };
  }
  return {
    ...row,
    updatedAt: Math.max(row.updatedAt, updatedAt),
    isDeleted: op === 'delete' || (row.isDeleted && op !== 'restore'),
    fields: { ...row.fields, ...fields },
    serverState: getServerState(row),
  };
}

import type { SqlValue } from '../adapters/database';
import type { EntityName, Row } from '../domain/entities';
import { ENTITY_TABLES, getColumnName } from './entityTables';
import type { SqlReader } from './LocalStore';
import { buildSelectList, decodeRecords, type FieldValues } from './rowCodec';

/** Each listed field must equal its value, or one of its values. */
export type RowFilter<Entity extends EntityName> = Partial<
  Record<keyof Row<Entity>, string | number | string[]>
>;

function buildSource<Entity extends EntityName>(
  entity: Entity,
  productionId: string,
  filter: RowFilter<Entity>,
): { sql: string; parameters: SqlValue[] } {
  const conditions = ['production_id = ?'];
  const parameters: SqlValue[] = [productionId];
  for (const [field, value] of Object.entries(filter) as [string, string | number | string[]][]) {
    const isList = Array.isArray(value);
    conditions.push(`${getColumnName(field)} ${isList ? 'IN (SELECT value FROM json_each(?))' : '= ?'}`);
    parameters.push(isList ? JSON.stringify(value) : value);
  }
  return { sql: `visible_${ENTITY_TABLES[entity].name} WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Returns the visible rows, in the table's `orderBy` if it has one and in no fixed order otherwise. */
export async function listRows<Entity extends EntityName>(
  reader: SqlReader,
  entity: Entity,
  productionId: string,
  filter: RowFilter<Entity> = {},
): Promise<Row<Entity>[]> {
  const { sql, parameters } = buildSource(entity, productionId, filter);
  const { orderBy } = ENTITY_TABLES[entity];
  const records = await reader.query<FieldValues>(
    `SELECT ${buildSelectList(entity)} FROM ${sql} ${orderBy ? `ORDER BY ${orderBy}` : ''}`,
    parameters,
  );
  decodeRecords(entity, records);
  return records as Row<Entity>[];
}

export async function getRow<Entity extends EntityName>(
  reader: SqlReader,
  entity: Entity,
  productionId: string,
  id: string,
): Promise<Row<Entity> | null> {
  const [row] = await listRows(reader, entity, productionId, { id } as RowFilter<Entity>);
  return row ?? null;
}

export async function countRows<Entity extends EntityName>(
  reader: SqlReader,
  entity: Entity,
  productionId: string,
  filter: RowFilter<Entity> = {},
): Promise<number> {
  const { sql, parameters } = buildSource(entity, productionId, filter);
  const [result] = await reader.query<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${sql}`,
    parameters,
  );
  return result?.rowCount ?? 0;
}

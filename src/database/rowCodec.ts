import type { EntityName } from '../domain/entities';
import { ENTITY_TABLES, getColumnName } from './entityTables';

export type FieldValues = Record<string, unknown>;

/** Returns a SELECT list of the id and the fields of `entity`, under their field names. */
export function buildSelectList(entity: EntityName): string {
  const fields = Object.keys(ENTITY_TABLES[entity].columns);
  return ['id', ...fields.map((field) => `${getColumnName(field)} AS "${field}"`)].join(', ');
}

/** Converts the boolean and JSON columns of freshly selected `records` to field values, in place. */
export function decodeRecords(entity: EntityName, records: FieldValues[]): void {
  for (const [field, columnType] of Object.entries(ENTITY_TABLES[entity].columns)) {
    if (columnType === 'plain') continue;
    for (const record of records) {
      const value = record[field];
      if (columnType === 'boolean') record[field] = value === 1;
      else if (value !== null) record[field] = JSON.parse(value as string);
    }
  }
}

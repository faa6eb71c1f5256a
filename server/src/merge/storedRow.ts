import type { EntityName } from '../schemas/entityFields.js';

export type Fields = Record<string, unknown>;

/** When, in milliseconds since the Unix epoch, and by which device a field was last set. */
export type Stamp = [updatedAt: number, deviceId: string];

/** A field with no entry has the `created` stamp. `isDeleted` is stamped by delete and restore. */
export type FieldStamps = { created: Stamp } & Record<string, Stamp>;

export interface RowKey {
  entity: EntityName;
  id: string;
}

export interface StoredRow extends RowKey {
  version: number;
  /** The latest of the stamps. */
  updatedAt: number;
  isDeleted: boolean;
  fields: Fields;
  fieldStamps: FieldStamps;
}

/** The rows of one production that a push reads and writes, by `formatRowKey`. */
export type RowMap = Map<string, StoredRow>;

export function formatRowKey(key: RowKey): string {
  return `${key.entity}:${key.id}`;
}

/** Returns about how many bytes the row adds to a pull, before compression. */
export function estimateByteCount(row: StoredRow): number {
  const values = [row.id, row.version, row.updatedAt, row.isDeleted, ...Object.values(row.fields)];
  return Buffer.byteLength(JSON.stringify(values));
}

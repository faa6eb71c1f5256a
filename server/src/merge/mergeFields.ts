import { isDeepStrictEqual } from 'node:util';
import type { Change } from '../schemas/sync.js';
import type { Fields, Stamp, StoredRow } from './storedRow.js';

export interface Writer {
  deviceId: string;
  /** The server's clock, in milliseconds since the Unix epoch. */
  now: number;
}

export interface Merge {
  /** The same object as the stored row when nothing changed. */
  row: StoredRow;
  /** A later edit holds a different value than the change wanted. */
  isSuperseded: boolean;
}

/**
 * Returns the stamp to store, or null if `storedStamp` is later. The clamp keeps a clock that runs ahead
 * from winning every future conflict, and still lets it follow its own earlier edit.
 */
function resolveStamp(updatedAt: number, storedStamp: Stamp | undefined, writer: Writer): Stamp | null {
  if (!storedStamp) return [Math.min(updatedAt, writer.now), writer.deviceId];
  const [storedAt, storedDeviceId] = storedStamp;
  const clampedAt = Math.min(updatedAt, Math.max(writer.now, storedAt + 1));
  const isLatest = clampedAt > storedAt || (clampedAt === storedAt && writer.deviceId >= storedDeviceId);
  return isLatest ? [clampedAt, writer.deviceId] : null;
}

/** The row has version 0 until it is committed. */
export function createRow(change: Change, writer: Writer): StoredRow {
  const updatedAt = Math.min(change.updatedAt, writer.now);
  return {
    entity: change.entity,
    id: change.entityId,
    version: 0,
    updatedAt,
    isDeleted: false,
    fields: change.fields,
    fieldStamps: { created: [updatedAt, writer.deviceId] },
  };
}

/** The latest stamp wins, field by field. */
export function mergeFields(stored: StoredRow, fields: Fields, updatedAt: number, writer: Writer): Merge {
  const row = { ...stored, fields: { ...stored.fields }, fieldStamps: { ...stored.fieldStamps } };
  let isChanged = false;
  let isSuperseded = false;
  for (const [name, value] of Object.entries(fields)) {
    const stamp = resolveStamp(updatedAt, stored.fieldStamps[name] ?? stored.fieldStamps.created, writer);
    if (stamp) {
      row.fields[name] = value;
      row.fieldStamps[name] = stamp;
      row.updatedAt = Math.max(row.updatedAt, stamp[0]);
      isChanged = true;
    } else if (!isDeepStrictEqual(value, stored.fields[name])) {
      isSuperseded = true;
    }
  }
  return { row: isChanged ? row : stored, isSuperseded };
}

/** Delete and restore compete only with each other, so a delete beats any edit. */
export function mergeDeletion(
  stored: StoredRow,
  isDeleted: boolean,
  updatedAt: number,
  writer: Writer,
): Merge {
  const stamp = resolveStamp(updatedAt, stored.fieldStamps.isDeleted, writer);
  if (!stamp) return { row: stored, isSuperseded: isDeleted !== stored.isDeleted };
  const row = {
    ...stored,
    isDeleted,
    updatedAt: Math.max(stored.updatedAt, stamp[0]),
    fieldStamps: { ...stored.fieldStamps, isDeleted: stamp },
  };
  return { row, isSuperseded: false };
}

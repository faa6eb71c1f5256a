import type { ApiSchemas, Member, Role } from '../api/types';
import type { SqlReader, Transaction } from './LocalStore';
import { MEMBERS_TOPIC, SYNC_STATE_TOPIC } from './topics';

export interface SyncState {
  productionId: string;
  role: Role;
  /** How far this device has pulled. */
  cursor: string | null;
  /** From a push response that no pull has reached. The server only verifies it, to detect a restore. */
  acknowledgedCursor: string | null;
  /** False until the production's first pull has ended. */
  isComplete: boolean;
  lastSyncedAt: number | null;
}

export async function listSyncStates(reader: SqlReader): Promise<SyncState[]> {
  const records = await reader.query<Omit<SyncState, 'isComplete'> & { isComplete: number }>(
    `SELECT production_id AS productionId, role, cursor, acknowledged_cursor AS acknowledgedCursor,
       is_complete AS isComplete, last_synced_at AS lastSyncedAt
     FROM sync_states`,
    [],
  );
  return records.map((record) => ({ ...record, isComplete: record.isComplete === 1 }));
}

export async function writeSyncState(transaction: Transaction, state: SyncState): Promise<void> {
  const { productionId, role, cursor, acknowledgedCursor, isComplete, lastSyncedAt } = state;
  await transaction.run(
    `INSERT INTO sync_states (production_id, role, cursor, acknowledged_cursor, is_complete, last_synced_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET role = excluded.role, cursor = excluded.cursor,
       acknowledged_cursor = excluded.acknowledged_cursor, is_complete = excluded.is_complete,
       last_synced_at = excluded.last_synced_at`,
    [productionId, role, cursor, acknowledgedCursor, Number(isComplete), lastSyncedAt],
  );
  transaction.markChanged(productionId, SYNC_STATE_TOPIC);
}

/**
 * Advances the pulled cursor if the push's own rows are all that changed since, and returns true.
 * Otherwise keeps `cursor` as acknowledged. Call it in the transaction that stores those rows.
 */
export async function writePushedCursor(
  transaction: Transaction,
  { productionId, cursor, previousCursor }: ApiSchemas['PushedCursor'],
  deviceTime: number,
): Promise<boolean> {
  const state = (await listSyncStates(transaction)).find((stored) => stored.productionId === productionId);
  if (state && state.cursor === previousCursor) {
    await writeSyncState(transaction, {
      ...state,
      cursor,
      acknowledgedCursor: null,
      lastSyncedAt: deviceTime,
    });
    return true;
  }
  // A production that has no sync state yet was created on this device.
  await transaction.run(
    `INSERT INTO sync_states (production_id, role, acknowledged_cursor, is_complete) VALUES (?, 'owner', ?, 1)
     ON CONFLICT DO UPDATE SET acknowledged_cursor = excluded.acknowledged_cursor`,
    [productionId, cursor],
  );
  return false;
}

/** Returns `owner` for a production that was created on this device and is not synced. Topic: `MEMBERS_TOPIC`. */
export async function getRole(reader: SqlReader, productionId: string): Promise<Role> {
  const [state] = await reader.query<{ role: Role }>('SELECT role FROM sync_states WHERE production_id = ?', [
    productionId,
  ]);
  return state?.role ?? 'owner';
}

/** Members and open invitations; none before the production's first pull. Topic: `MEMBERS_TOPIC`. */
export async function listMembers(reader: SqlReader, productionId: string): Promise<Member[]> {
  const [state] = await reader.query<{ members: string }>(
    'SELECT members FROM sync_states WHERE production_id = ?',
    [productionId],
  );
  return state ? (JSON.parse(state.members) as Member[]) : [];
}

export async function writeMembers(
  transaction: Transaction,
  productionId: string,
  members: Member[],
): Promise<void> {
  await transaction.run('UPDATE sync_states SET members = ? WHERE production_id = ?', [
    JSON.stringify(members),
    productionId,
  ]);
  transaction.markChanged(productionId, MEMBERS_TOPIC);
}

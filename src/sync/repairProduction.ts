import type { ApiSchemas, Member } from '../api/types';
import { ENTITY_NAMES } from '../database/entityTables';
import { writeServerFiles } from '../database/fileRecords';
import type { Transaction } from '../database/LocalStore';
import { enqueueRepair } from '../database/pendingChanges';
import { decodePulledRows, replaceRows, type ServerRow } from '../database/serverRows';
import { getServerState, readStoredRows, type StampedChange } from '../database/storedRows';
import { listSyncStates, writeMembers, writeSyncState, type SyncState } from '../database/syncStates';
import type { EntityName } from '../domain/entities';
import { joinCursors } from './cursors';
import { orderRepairChanges, planRowRepair } from './planRepair';
import type { Puller } from './Puller';
import type { SyncContext } from './types';

/** All that the server has of a production. `latestPage` is null if the user can read no such production. */
interface ServerSnapshot {
  latestPage: ApiSchemas['PulledProduction'] | null;
  rows: Record<EntityName, Map<string, ServerRow>>;
  members: Member[];
  files: ApiSchemas['CompleteFile'][];
}

/** Pulls from version 0 into memory, so that the stored rows stay as they are until the comparison. */
async function pullSnapshot(
  puller: Puller,
  productionId: string,
  states: SyncState[],
  signal: AbortSignal,
): Promise<ServerSnapshot> {
  const rows = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, new Map()]),
  ) as ServerSnapshot['rows'];
  const snapshot: ServerSnapshot = { latestPage: null, rows, members: [], files: [] };
  const cursors = new Map(states.map((state) => [state.productionId, state.cursor]));
  cursors.delete(productionId);
  let response: ApiSchemas['PullResponse'];
  do {
    response = await puller.fetchPage({ since: joinCursors(cursors.values()) }, signal);
    if (response.resetProductions.some(({ id }) => id === productionId)) {
      throw new Error(`the server was restored again during the repair of production ${productionId}`);
    }
    for (const { id, cursor } of response.productions) cursors.set(id, cursor);
    const page = response.productions.find(({ id }) => id === productionId);
    if (!page) continue;
    snapshot.latestPage = page;
    snapshot.members = page.members ?? snapshot.members;
    snapshot.files = page.files ?? snapshot.files;
    for (const table of page.tables) {
      for (const row of decodePulledRows(table)) rows[table.entity].set(row.id, row);
    }
  } while (response.hasMore);
  return snapshot;
}

async function replaceProductionRows(
  transaction: Transaction,
  { productionId, role }: SyncState,
  snapshot: ServerSnapshot,
): Promise<void> {
  const changes: StampedChange[] = [];
  const replacements = new Map<EntityName, Map<string, ServerRow | null>>();
  for (const entity of ENTITY_NAMES) {
    const serverRows = new Map<string, ServerRow | null>(snapshot.rows[entity]);
    for (const row of await readStoredRows(transaction, entity, productionId)) {
      const restoredRow = snapshot.rows[entity].get(row.id);
      const knownState = getServerState(row);
      if (knownState) changes.push(...planRowRepair(entity, row.id, knownState, restoredRow));
      if (!restoredRow) serverRows.set(row.id, null);
    }
    replacements.set(entity, serverRows);
  }
  if (role !== 'viewer') await enqueueRepair(transaction, productionId, orderRepairChanges(changes));
  for (const [entity, serverRows] of replacements) {
    await replaceRows(transaction, entity, productionId, serverRows);
  }
}

/**
 * Follows a restore of the server from a backup: takes the server's rows, and queues what the server
 * has lost. One transaction does both, so an interrupted repair starts again. Returns false if the
 * server lacks the production and the user is not the owner, who alone can recreate it.
 */
export async function repairProduction(
  context: SyncContext,
  puller: Puller,
  productionId: string,
  signal: AbortSignal,
): Promise<boolean> {
  const states = await listSyncStates(context.store);
  const previous = states.find((state) => state.productionId === productionId);
  if (!previous) return false;
  const snapshot = await pullSnapshot(puller, productionId, states, signal);
  const { latestPage } = snapshot;
  if (!latestPage && previous.role !== 'owner') return false;

  const state: SyncState = {
    ...previous,
    role: latestPage?.role ?? previous.role,
    cursor: latestPage?.cursor ?? null,
    acknowledgedCursor: null,
    isComplete: true,
  };
  await context.store.runTransaction(async (transaction) => {
    await replaceProductionRows(transaction, state, snapshot);
    await writeSyncState(transaction, state);
    await writeMembers(transaction, productionId, snapshot.members);
    await writeServerFiles(transaction, productionId, snapshot.files);
  });
  return true;
}

import type { ApiSchemas } from '../api/types';
import { writeServerFiles } from '../database/fileRecords';
import type { Transaction } from '../database/LocalStore';
import { storePulledTable } from '../database/serverRows';
import { listStoredProductionIds } from '../database/storedProductions';
import { writeMembers, writeSyncState, type SyncState } from '../database/syncStates';
import { MEMBERS_TOPIC } from '../database/topics';
import { getRow } from '../database/visibleRows';
import type { SyncContext } from './types';
import { wipeProduction } from './wipeProduction';

type PulledProduction = ApiSchemas['PulledProduction'];

/** "Last synced" shows minutes, so an empty pull need not cost a write each time. */
const SYNC_TIME_RESOLUTION_MS = 30_000;

export interface PullOutcome {
  hasMore: boolean;
  productionIds: string[];
  /** Productions whose history the server has lost part of. */
  resetProductionIds: string[];
  firstPullProgress: Record<string, number>;
}

export function buildSyncState(
  pulled: PulledProduction,
  previous: SyncState | undefined,
  now: number,
): SyncState {
  const isUpToDate = pulled.version >= pulled.latestVersion;
  return {
    productionId: pulled.id,
    role: pulled.role,
    cursor: pulled.cursor,
    acknowledgedCursor: isUpToDate ? null : (previous?.acknowledgedCursor ?? null),
    isComplete: isUpToDate || (previous?.isComplete ?? false),
    lastSyncedAt: isUpToDate ? now : (previous?.lastSyncedAt ?? null),
  };
}

function isStateCurrent(previous: SyncState | undefined, next: SyncState): boolean {
  return (
    previous?.cursor === next.cursor &&
    previous.role === next.role &&
    previous.acknowledgedCursor === next.acknowledgedCursor &&
    Math.abs((next.lastSyncedAt ?? 0) - (previous.lastSyncedAt ?? 0)) < SYNC_TIME_RESOLUTION_MS
  );
}

/** The cursor is written in the transaction of its rows, so that a crash cannot separate them. */
async function storeProduction(
  transaction: Transaction,
  { id, tables, members, files }: PulledProduction,
  state: SyncState,
): Promise<void> {
  await writeSyncState(transaction, state);
  for (const table of tables) await storePulledTable(transaction, id, table);
  if (members) await writeMembers(transaction, id, members);
  if (files) await writeServerFiles(transaction, id, files);
}

async function wipeRemovedProductions(
  context: SyncContext,
  removedProductions: ApiSchemas['RemovedProduction'][],
): Promise<void> {
  if (removedProductions.length === 0) return;
  const storedIds = await listStoredProductionIds(context.store);
  for (const { id, code } of removedProductions) {
    if (storedIds.includes(id)) await wipeProduction(context, id, code);
  }
}

/** `states` are the sync states from which the page was requested. */
export async function storePulledPage(
  context: SyncContext,
  states: SyncState[],
  response: ApiSchemas['PullResponse'],
): Promise<PullOutcome> {
  const { store, emitNotice } = context;
  await wipeRemovedProductions(context, response.removedProductions);

  const firstPullProgress: Record<string, number> = {};
  for (const pulled of response.productions) {
    const previous = states.find((state) => state.productionId === pulled.id);
    const state = buildSyncState(pulled, previous, store.getDeviceTime());
    if (!state.isComplete) firstPullProgress[pulled.id] = pulled.version / pulled.latestVersion;
    if (isStateCurrent(previous, state)) continue;

    const hasRoleChanged = previous !== undefined && previous.role !== state.role;
    await store.runTransaction(async (transaction) => {
      await storeProduction(transaction, pulled, state);
      if (hasRoleChanged) transaction.markChanged(pulled.id, MEMBERS_TOPIC);
    });
    const production = hasRoleChanged && (await getRow(store, 'production', pulled.id, pulled.id));
    if (production) {
      emitNotice({ type: 'roleChanged', productionId: pulled.id, title: production.title, role: state.role });
    }
  }
  return {
    hasMore: response.hasMore,
    productionIds: response.productions.map(({ id }) => id),
    resetProductionIds: response.resetProductions.map(({ id }) => id),
    firstPullProgress,
  };
}

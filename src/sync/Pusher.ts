import { ApiError } from '../api/ApiError';
import type { ApiSchemas, ChangeCode } from '../api/types';
import { readPushBatch, type PendingChange } from '../database/pendingChanges';
import { listSyncStates, writeAcknowledgedCursor } from '../database/syncStates';
import { groupBy } from '../domain/collections';
import { AdaptiveSize } from './AdaptiveSize';
import { joinCursors } from './cursors';
import { updateClockOffset } from './serverClock';
import { requeueProductionCreate, storePushResults, type PushResult } from './storePushResults';
import type { SyncContext } from './types';
import { wipeProduction } from './wipeProduction';

const MAX_BATCH_CHANGE_COUNT = 500;
/** Under the server's 2 MiB, with room for the cursors. */
const MAX_BATCH_BYTES = 2_000_000;

/** The server did not process the change, and may do so later. */
const DEFERRED_CODES: ChangeCode[] = ['production_not_found', 'reset_required'];

function isProductionChange({ change }: PushResult, op: PendingChange['op']): boolean {
  return change.entity === 'production' && change.op === op;
}

export class Pusher {
  private readonly batchSize = new AdaptiveSize(1, MAX_BATCH_CHANGE_COUNT);

  constructor(
    private readonly context: SyncContext,
    private readonly deviceId: string,
  ) {}

  /**
   * Pushes the head of the queue, and returns false if it is empty. Skips the productions in
   * `deferredIds`, and adds to it those whose changes the server cannot take yet.
   */
  async pushBatch(deferredIds: Set<string>, signal: AbortSignal): Promise<boolean> {
    const { store } = this.context;
    const limits = { changeCount: this.batchSize.getLimit(), byteCount: MAX_BATCH_BYTES };
    const changes = await readPushBatch(store, limits, [...deferredIds]);
    if (changes.length === 0) return false;

    const response = await this.sendChanges(changes, signal);
    await updateClockOffset(store, response.serverTime);
    const results = response.results.map((result, index) => ({ ...result, change: changes[index]! }));
    for (const [productionId, productionResults] of groupBy(results, ({ change }) => change.productionId)) {
      if (productionResults.some(({ code }) => DEFERRED_CODES.includes(code))) deferredIds.add(productionId);
      const cursor = response.cursors.find((candidate) => candidate.productionId === productionId);
      const rejectedCreate = productionResults.find(
        (result) => isProductionChange(result, 'create') && result.code === 'invalid_change' && !result.row,
      );
      if (rejectedCreate) {
        deferredIds.add(productionId);
        await store.runTransaction((transaction) =>
          requeueProductionCreate(transaction, rejectedCreate.change),
        );
      } else {
        await this.applyResults(productionId, productionResults, cursor);
      }
    }
    return true;
  }

  private async sendChanges(
    changes: PendingChange[],
    signal: AbortSignal,
  ): Promise<ApiSchemas['PushResponse']> {
    const { store, api } = this.context;
    const productionIds = new Set(changes.map((change) => change.productionId));
    const states = (await listSyncStates(store)).filter((state) => productionIds.has(state.productionId));
    const request = {
      deviceId: this.deviceId,
      cursor: joinCursors(states.flatMap((state) => [state.cursor, state.acknowledgedCursor])),
      changes: changes.map(({ id, productionId, entity, entityId, op, fields, updatedAt }) => {
        return { id, productionId, entity, entityId, op, fields, updatedAt };
      }),
    };
    const response = await this.batchSize.measureRequest(changes.length, () =>
      api.pushChanges(request, signal),
    );
    if (response.results?.length !== changes.length) {
      throw new ApiError('unexpected_response', `push response lacks results for ${changes.length} changes`);
    }
    return response;
  }

  private async applyResults(
    productionId: string,
    results: PushResult[],
    cursor: ApiSchemas['PushResponse']['cursors'][number] | undefined,
  ): Promise<void> {
    const { store, emitNotice } = this.context;
    for (const result of results) {
      const { code } = result;
      if (code === 'membership_removed' || code === 'production_deleted') {
        return wipeProduction(this.context, productionId, code);
      }
      if (code === 'applied' && isProductionChange(result, 'delete')) {
        return wipeProduction(this.context, productionId, null);
      }
    }
    const finalResults = results.filter(({ code }) => !DEFERRED_CODES.includes(code));
    if (finalResults.length === 0) return;
    const rejections = await store.runTransaction(async (transaction) => {
      if (cursor) await writeAcknowledgedCursor(transaction, cursor);
      return storePushResults(transaction, productionId, finalResults, store.getDeviceTime());
    });
    for (const { change, code } of rejections) {
      emitNotice({ type: 'actionRejected', productionId, code, entity: change.entity });
    }
  }
}

import { ApiError } from '../api/ApiError';
import type { ApiSchemas, ChangeCode, RemovalCode } from '../api/types';
import { readPushBatch, type PendingChange } from '../database/pendingChanges';
import type { Rejection } from '../database/rejectedChanges';
import { listSyncStates, writePushedCursor } from '../database/syncStates';
import { groupBy } from '../domain/collections';
import { AdaptiveSize } from './AdaptiveSize';
import { joinCursors } from './cursors';
import { updateClockOffset } from './serverClock';
import { keepProductionCreate, storePushResults, type PushResult } from './storePushResults';
import type { SyncContext } from './types';
import { wipeProduction } from './wipeProduction';

const MAX_BATCH_CHANGE_COUNT = 500;
/** Under the server's 2 MiB, with room for the cursors. */
const MAX_BATCH_BYTES = 2_000_000;

/** The server did not process the change, and may do so later. */
const DEFERRED_CODES: ChangeCode[] = ['production_not_found', 'reset_required'];

function getRemovalCode({ change, code }: PushResult): RemovalCode | null {
  if (code === 'membership_removed' || code === 'production_deleted') return code;
  const isDeleted = change.entity === 'production' && change.op === 'delete' && code === 'applied';
  return isDeleted ? 'production_deleted' : null;
}

function isRejectedProductionCreate({ change, code, row }: PushResult): boolean {
  return change.entity === 'production' && change.op === 'create' && code === 'invalid_change' && !row;
}

export class Pusher {
  private readonly batchSize = new AdaptiveSize(1, MAX_BATCH_CHANGE_COUNT);

  constructor(
    private readonly context: SyncContext,
    private readonly deviceId: string,
    /** Called when a response leaves the device without some of what the server has. */
    private readonly requirePull: () => void,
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
      const isDeferred = await this.applyResults(productionId, productionResults, response.cursors);
      if (isDeferred) deferredIds.add(productionId);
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

  /** Returns true if the production's remaining changes must wait for a later sync. */
  private async applyResults(
    productionId: string,
    results: PushResult[],
    cursors: ApiSchemas['PushResponse']['cursors'],
  ): Promise<boolean> {
    const { store } = this.context;
    const removalCode = results.map(getRemovalCode).find((code) => code !== null);
    if (removalCode) {
      await wipeProduction(this.context, productionId, removalCode);
      return false;
    }
    const rejectedCreate = results.find(isRejectedProductionCreate);
    if (rejectedCreate) {
      const { isCorrected, rejections } = await store.runTransaction((transaction) =>
        keepProductionCreate(transaction, rejectedCreate.change, store.getDeviceTime()),
      );
      this.announceRejections(rejections);
      return !isCorrected;
    }
    const finalResults = results.filter(({ code }) => !DEFERRED_CODES.includes(code));
    const cursor = cursors.find((candidate) => candidate.productionId === productionId);
    const rejections = await store.runTransaction(async (transaction) => {
      const deviceTime = store.getDeviceTime();
      const isUpToDate = cursor && (await writePushedCursor(transaction, cursor, deviceTime));
      if (!isUpToDate) this.requirePull();
      return storePushResults(transaction, productionId, finalResults, deviceTime);
    });
    this.announceRejections(rejections);
    return finalResults.length < results.length;
  }

  private announceRejections(rejections: Rejection[]): void {
    for (const { change, code } of rejections) {
      this.context.emitNotice({
        type: 'actionRejected',
        productionId: change.productionId,
        code,
        entity: change.entity,
      });
    }
  }
}

import { listSyncStates } from '../database/syncStates';
import { Puller } from './Puller';
import { Pusher } from './Pusher';
import { repairProduction } from './repairProduction';
import type { PullOutcome } from './storePulledPage';
import type { SyncContext } from './types';

/** Pushes and pulls in turn, never at once, so that server rows reach the store in the server's order. */
export class SyncCycle {
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private isPullNeeded = true;
  private readonly announcedCursors: string[] = [];

  constructor(
    private readonly context: SyncContext,
    deviceId: string,
    private readonly onPagePulled: (outcome: PullOutcome) => void,
  ) {
    this.pusher = new Pusher(context, deviceId, () => this.requirePull());
    this.puller = new Puller(context);
  }

  /** Makes the current run, or else the next, pull once more. */
  requirePull(): void {
    this.isPullNeeded = true;
  }

  /** Like `requirePull`, unless the device has reached `cursor` by then, as it has after its own push. */
  requireCursor(cursor: string): void {
    this.announcedCursors.push(cursor);
  }

  /** Ends when the queue is pushed and no pull is needed. An edit waits for one page of a pull at most. */
  async run(signal: AbortSignal): Promise<void> {
    const deferredIds = new Set<string>();
    try {
      for (;;) {
        if (await this.pusher.pushBatch(deferredIds, signal)) continue;
        await this.checkAnnouncedCursors();
        if (!this.isPullNeeded) return;
        this.isPullNeeded = false;
        await this.pull(deferredIds, signal);
      }
    } catch (error) {
      // A pull is also what clears the failure from the status.
      this.requirePull();
      throw error;
    }
  }

  private async checkAnnouncedCursors(): Promise<void> {
    const cursors = this.announcedCursors.splice(0);
    if (cursors.length === 0) return;
    const storedCursors = (await listSyncStates(this.context.store)).map((state) => state.cursor);
    if (cursors.some((cursor) => !storedCursors.includes(cursor))) this.requirePull();
  }

  private async pull(deferredIds: Set<string>, signal: AbortSignal): Promise<void> {
    const outcome = await this.puller.pullPage(signal);
    this.onPagePulled(outcome);
    if (outcome.hasMore) return this.requirePull();
    for (const productionId of outcome.resetProductionIds) {
      if (!(await repairProduction(this.context, this.puller, productionId, signal))) continue;
      deferredIds.delete(productionId);
      this.requirePull();
    }
  }
}

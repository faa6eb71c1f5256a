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

  constructor(
    private readonly context: SyncContext,
    deviceId: string,
    private readonly onPagePulled: (outcome: PullOutcome) => void,
  ) {
    this.pusher = new Pusher(context, deviceId);
    this.puller = new Puller(context);
  }

  /** Makes the current run, or else the next, pull once more. */
  requirePull(): void {
    this.isPullNeeded = true;
  }

  /** Ends when the queue is pushed and no pull is needed. An edit waits for one page of a pull at most. */
  async run(signal: AbortSignal): Promise<void> {
    const deferredIds = new Set<string>();
    for (;;) {
      while (await this.pusher.pushBatch(deferredIds, signal)) this.requirePull();
      if (!this.isPullNeeded) return;
      this.isPullNeeded = false;
      try {
        await this.pull(deferredIds, signal);
      } catch (error) {
        this.requirePull();
        throw error;
      }
    }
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

import { SerialQueue } from '../domain/SerialQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices that failed together from retrying together. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `work` one run at a time, merges the requests that arrive during a run, and retries with backoff. */
export class BackgroundTask {
  private readonly queue = new SerialQueue();
  private nextRun: Promise<void> | null = null;
  private controller = new AbortController();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `isEnabled` governs `request` and retries, but not `run`. */
  constructor(
    private readonly work: (signal: AbortSignal) => Promise<void>,
    private readonly isEnabled: () => boolean,
  ) {}

  /** Settles with a run that starts after this call. */
  run(): Promise<void> {
    const { signal } = this.controller;
    this.nextRun ??= this.queue.enqueue(() => this.runWork(signal));
    return this.nextRun;
  }

  /** Like `run`, for a caller that does not wait. A failure leads to a retry. */
  request(): void {
    if (this.isEnabled()) this.run().catch(() => undefined);
  }

  /** Like `request`, after an event that makes earlier failures irrelevant. */
  restart(): void {
    this.failureCount = 0;
    this.request();
  }

  /** Runs `otherWork` between two runs. */
  runExclusively(otherWork: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(otherWork);
  }

  /** Aborts the current and the next run, and resolves when they have ended. */
  async cancel(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.controller.abort();
    this.controller = new AbortController();
    this.nextRun = null;
    await this.queue.waitUntilIdle();
  }

  private async runWork(signal: AbortSignal): Promise<void> {
    if (signal.aborted) throw new Error('the task was cancelled before it started');
    this.nextRun = null;
    clearTimeout(this.retryTimer);
    try {
      await this.work(signal);
      this.failureCount = 0;
    } catch (error) {
      if (!signal.aborted && this.isEnabled()) {
        this.retryTimer = setTimeout(() => this.request(), getRetryDelayMs(++this.failureCount));
      }
      throw error;
    }
  }
}

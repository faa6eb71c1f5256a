import { createAbortError } from './PdfError';

const PRIORITIES = ['visible', 'prefetch', 'background'] as const;

export interface TaskOptions {
  /** Defaults to `visible`, the highest. */
  priority?: (typeof PRIORITIES)[number];
  /** Removes the task if it has not started. A started task finishes, so that its result is cached. */
  signal?: AbortSignal;
}

interface WaitingTask {
  priorityIndex: number;
  start: () => Promise<void>;
}

/** Runs one task at a time: the highest priority first, and the oldest within a priority. */
export class TaskQueue {
  private waitingTasks: WaitingTask[] = [];
  private isRunning = false;

  enqueue<Result>(
    run: () => Promise<Result>,
    { priority = 'visible', signal }: TaskOptions,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(createAbortError());
      const task: WaitingTask = {
        priorityIndex: PRIORITIES.indexOf(priority),
        start: () => {
          signal?.removeEventListener('abort', removeTask);
          return run().then(resolve, reject);
        },
      };
      const removeTask = (): void => {
        this.waitingTasks = this.waitingTasks.filter((other) => other !== task);
        reject(createAbortError());
      };
      signal?.addEventListener('abort', removeTask);
      const lowerIndex = this.waitingTasks.findIndex((other) => other.priorityIndex > task.priorityIndex);
      this.waitingTasks.splice(lowerIndex === -1 ? this.waitingTasks.length : lowerIndex, 0, task);
      void this.runWaitingTasks();
    });
  }

  private async runWaitingTasks(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    for (let task = this.waitingTasks.shift(); task; task = this.waitingTasks.shift()) await task.start();
    this.isRunning = false;
  }
}

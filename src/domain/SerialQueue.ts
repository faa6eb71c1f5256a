/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation);
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Resolves when the operations enqueued so far have settled. */
  async waitUntilIdle(): Promise<void> {
    await this.tail;
  }
}

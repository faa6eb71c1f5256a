import type { SyncAdapters } from '../../src/sync/types';

export class CrashError extends Error {}

/** One run of the app. After its crash every storage call fails, so nothing more reaches the disk. */
export class CrashableProcess {
  readonly adapters: SyncAdapters;
  private remainingCallCount = Infinity;

  constructor(adapters: SyncAdapters) {
    this.adapters = {
      ...adapters,
      fileStorage: this.guardMethods(adapters.fileStorage),
      secureStorage: this.guardMethods(adapters.secureStorage),
      database: {
        delete: (name) => adapters.database.delete(name),
        open: async (name) => {
          const connection = await adapters.database.open(name);
          return { ...this.guardMethods(connection), close: () => connection.close() };
        },
      },
    };
  }

  /** Lets `callCount` more storage calls succeed. A transaction that is open then is never committed. */
  scheduleCrash(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  private guardMethods<Adapter extends object>(adapter: Adapter): Adapter {
    const methods = Object.entries(adapter) as [string, (...parameters: unknown[]) => Promise<unknown>][];
    const guardedMethods = methods.map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        if (this.remainingCallCount-- <= 0) throw new CrashError(`the app crashed before ${name}`);
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(guardedMethods) as Adapter;
  }
}

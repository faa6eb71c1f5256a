import type { DatabaseAdapter, SqlConnection, SqlValue } from '../adapters/database';
import { SerialQueue } from '../domain/SerialQueue';
import { migrateDatabase } from './migrateDatabase';
import { UndoHistory } from './UndoHistory';

/**
 * FULL makes an accepted edit survive a power loss. The 16 MB cache holds the pages that one pulled page
 * writes. A 32 MB log holds several pulled pages, so the index pages that they share are copied once.
 */
const CONNECTION_PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 8000;`;

/** Long enough for a screen to render a result and ask for the next. */
const READ_PAUSE_MS = 30;
const MAX_READ_PAUSE_COUNT = 20;

export interface SqlReader {
  query<Result>(sql: string, parameters: SqlValue[]): Promise<Result[]>;
}

export interface Transaction extends SqlReader {
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Reports `topic` to the store's listeners if the transaction commits. See `topics.ts`. */
  markChanged(productionId: string, topic: string): void;
}

/** The topics that a transaction changed, by production id. */
export type ChangedTopics = Map<string, Set<string>>;

/**
 * One account's SQLite database. All access goes through one queue, because a connection has one
 * transaction, which would otherwise absorb unrelated statements and lose them on rollback.
 */
export class LocalStore implements SqlReader {
  readonly undoHistory = new UndoHistory();
  private readonly listeners = new Set<(changedTopics: ChangedTopics) => void>();
  private readonly queue = new SerialQueue();
  private queryCount = 0;

  private constructor(
    private readonly connection: SqlConnection,
    readonly getDeviceTime: () => number,
  ) {}

  static async open(
    database: DatabaseAdapter,
    name: string,
    getDeviceTime: () => number = Date.now,
  ): Promise<LocalStore> {
    const connection = await database.open(name);
    try {
      await connection.execute(CONNECTION_PRAGMAS);
      await migrateDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new LocalStore(connection, getDeviceTime);
  }

  query<Result>(sql: string, parameters: SqlValue[]): Promise<Result[]> {
    this.queryCount++;
    return this.queue.enqueue(() => this.connection.query<Result>(sql, parameters));
  }

  /**
   * Runs one step of long work. If queries arrived meanwhile, it resolves only once they and their
   * successors have run. A screen's queries follow one another, and each would otherwise wait for a step.
   */
  async runYieldingToReads<Result>(step: () => Promise<Result>): Promise<Result> {
    let seenCount = this.queryCount;
    const result = await step();
    for (let index = 0; index < MAX_READ_PAUSE_COUNT && seenCount !== this.queryCount; index++) {
      seenCount = this.queryCount;
      await this.queue.waitUntilIdle();
      await new Promise<void>((resolve) => setTimeout(resolve, READ_PAUSE_MS));
    }
    return result;
  }

  /** `work` must use its `transaction` argument: a call on the store would wait for `work` for ever. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(async () => {
      const changedTopics: ChangedTopics = new Map();
      let result: Result;
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        result = await work({
          query: (sql, parameters) => this.connection.query(sql, parameters),
          run: (sql, parameters) => this.connection.run(sql, parameters),
          markChanged: (productionId, topic) =>
            changedTopics.set(
              productionId,
              (changedTopics.get(productionId) ?? new Set<string>()).add(topic),
            ),
        });
        await this.connection.execute('COMMIT');
      } catch (error) {
        // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then fails.
        await this.connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
      if (changedTopics.size > 0) for (const listener of this.listeners) listener(changedTopics);
      return result;
    });
  }

  /** Returns a function that removes the listener. */
  subscribe(listener: (changedTopics: ChangedTopics) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.queue.enqueue(() => this.connection.close());
  }
}

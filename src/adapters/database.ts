import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** Takes one call at a time. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** For a statement that returns no rows. */
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Result>(sql: string, parameters: SqlValue[]): Promise<Result[]>;
  close(): Promise<void>;
}

export interface DatabaseAdapter {
  open(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  delete(name: string): Promise<void>;
}

export const expoDatabase: DatabaseAdapter = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    // Values are always parameters, so the set of SQL texts is small and fixed.
    const statements = new Map<string, SQLiteStatement>();
    async function getStatement(sql: string): Promise<SQLiteStatement> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      return statement;
    }
    return {
      execute: (sql) => database.execAsync(sql),
      async run(sql, parameters) {
        await (await getStatement(sql)).executeAsync(parameters);
      },
      async query<Result>(sql: string, parameters: SqlValue[]) {
        const result = await (await getStatement(sql)).executeAsync<Result>(parameters);
        return result.getAllAsync();
      },
      async close() {
        // Finalizing frees a statement, and also reports the error of its last run again.
        await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
        await database.closeAsync();
      },
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};

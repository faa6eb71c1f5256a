import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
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
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => {
        await database.runAsync(sql, parameters);
      },
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};

import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { DatabaseAdapter, SqlValue } from '../../src/adapters/database';

/** better-sqlite3 errors are not instances of the `Error` of a jest sandbox. */
async function runStatement<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}

export function createNodeDatabase(directory: string): DatabaseAdapter {
  return {
    async open(name) {
      mkdirSync(directory, { recursive: true });
      const database = new Database(join(directory, name));
      // Like the phone's adapter, it prepares each SQL text once.
      const statements = new Map<string, Database.Statement>();
      function getStatement(sql: string): Database.Statement {
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        return statement;
      }
      return {
        execute: (sql) => runStatement(() => void database.exec(sql)),
        run: (sql, parameters) => runStatement(() => void getStatement(sql).run(parameters)),
        query: <Result>(sql: string, parameters: SqlValue[]) =>
          // The copies belong to the caller's realm, so that jest's strict equality accepts them.
          runStatement(() =>
            Array.from(getStatement(sql).all(parameters), (row) => ({ ...(row as Result) })),
          ),
        close: () => runStatement(() => void database.close()),
      };
    },
    async delete(name) {
      for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, name + suffix), { force: true });
    },
  };
}

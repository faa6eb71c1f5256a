import type pg from 'pg';
import { createFileRepository } from './files.js';
import { createMailedCodeRepository } from './mailedCodes.js';
import { createMembershipRepository } from './memberships.js';
import { createProductionRepository } from './productions.js';
import { createRateLimitRepository } from './rateLimits.js';
import { createRowRepository } from './rows.js';
import { createSessionRepository } from './sessions.js';
import { createSql, rethrowDatabaseError, type Sql } from './sql.js';
import type { Database, Repositories } from './types.js';
import { createUserRepository } from './users.js';

function createRepositories(sql: Sql): Repositories {
  return {
    users: createUserRepository(sql),
    sessions: createSessionRepository(sql),
    mailedCodes: createMailedCodeRepository(sql),
    rateLimits: createRateLimitRepository(sql),
    productions: createProductionRepository(sql),
    memberships: createMembershipRepository(sql),
    rows: createRowRepository(sql),
    files: createFileRepository(sql),
  };
}

async function runTransaction<Result>(
  pool: pg.Pool,
  beginStatement: string,
  work: (repositories: Repositories) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  let isWorkSettled = false;
  let isConnectionBroken = false;
  const sql = createSql(client);
  // When one of several concurrent branches of `work` fails, the others must not outlive the transaction.
  const workSql = createSql({
    query: (config) =>
      isWorkSettled ? Promise.reject(new Error('the transaction has ended')) : client.query(config),
  });
  try {
    await sql.execute(beginStatement);
    const result = await work(createRepositories(workSql)).finally(() => (isWorkSettled = true));
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function createPostgresDatabase(pool: pg.Pool): Database {
  const sql = createSql(pool);
  return {
    ...createRepositories(sql),
    runInTransaction: (work) => runTransaction(pool, 'BEGIN ISOLATION LEVEL READ COMMITTED', work),
    runInSnapshot: (work) => runTransaction(pool, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    async checkHealth() {
      await sql.execute('SELECT FROM productions LIMIT 1');
    },
  };
}

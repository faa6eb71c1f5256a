import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect } from 'vitest';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

async function runQuery<Row>(url: string, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

/** Creates an empty database, or a copy of `template`, which must have no connections. */
export async function createTestDatabase(template?: TestDatabase): Promise<TestDatabase> {
  const name = `spikebook_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(ADMIN_URL, `CREATE DATABASE ${name} TEMPLATE ${template?.name ?? 'template0'}`);
  const url = new URL(ADMIN_URL);
  url.pathname = `/${name}`;
  return {
    name,
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Ends every connection to the database, as a restart of PostgreSQL does. */
export async function terminateConnections({ name }: TestDatabase): Promise<void> {
  await runQuery(
    ADMIN_URL,
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
}

export async function setConnectionsAllowed({ name }: TestDatabase, isAllowed: boolean): Promise<void> {
  await runQuery(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
}

interface BlockedRequest<Result> {
  result: Promise<Result>;
  unblock(): Promise<void>;
}

/** Starts a push, and resolves once it has written its rows and waits to record its commit. */
export async function startBlockedPush<Result>(
  database: TestDatabase,
  startPush: () => Promise<Result>,
): Promise<BlockedRequest<Result>> {
  const client = new pg.Client(database.url).on('error', () => undefined);
  await client.connect();
  await client.query('BEGIN; LOCK commits IN SHARE MODE');
  const result = startPush();
  const listWaiters = (): Promise<unknown[]> =>
    database.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  await expect.poll(listWaiters).toHaveLength(1);
  return { result, unblock: () => client.end() };
}

import { randomUUID } from 'node:crypto';
import pg from 'pg';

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

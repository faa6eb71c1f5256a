import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/spikebook';
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(sql: string): Promise<void> {
  return runSql(replaceDatabaseName(getDatabaseUrl(), 'postgres'), sql);
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function ensureDatabase(): Promise<void> {
  try {
    await runSql(getDatabaseUrl(), 'SELECT 1');
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
    await runMaintenanceSql(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `spikebook_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceSql(`CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(getDatabaseUrl(), name),
    drop: () => runMaintenanceSql(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

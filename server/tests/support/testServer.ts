import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/startServer.js';
import { startMailbox, type Mailbox } from './mailbox.js';
import { createTestDatabase, type TestDatabase } from './testDatabase.js';

export type Environment = Record<string, string>;

/** A valid configuration. Whatever starts a server replaces the database, SMTP and directory in it. */
export const BASE_ENVIRONMENT: Environment = {
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  SMTP_URL: 'smtp://127.0.0.1',
  FILE_STORAGE_DIRECTORY: 'unused',
  JWT_SECRET: 'a-secret-that-only-these-tests-use',
  MAIL_FROM: 'spikebook@example.test',
  PORT: '0',
  DATABASE_POOL_SIZE: '4',
  BCRYPT_COST: '4',
  RATE_LIMIT_PER_IP: '100000',
};

export interface TestServer {
  url: string;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** What a real server runs on. Several servers can share it. */
export interface Infrastructure {
  database: TestDatabase;
  mailbox: Mailbox;
  fileDirectory: string;
  environment: Environment;
  close(): Promise<void>;
}

export async function createInfrastructure(): Promise<Infrastructure> {
  const database = await createTestDatabase();
  await runMigrations(database.url);
  const mailbox = await startMailbox();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'spikebook-test-'));
  const environment = {
    ...BASE_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.smtpUrl,
    FILE_STORAGE_DIRECTORY: fileDirectory,
  };
  return {
    database,
    mailbox,
    fileDirectory,
    environment,
    async close() {
      await Promise.all([database.drop(), mailbox.close(), rm(fileDirectory, { recursive: true })]);
    },
  };
}

export async function startInstance(
  infrastructure: Infrastructure,
  overrides: Environment = {},
): Promise<TestServer> {
  const config = parseConfig({ ...infrastructure.environment, ...overrides });
  const server = await startServer(config, createLogger(process.env.LOG_LEVEL ?? 'silent'));
  return {
    url: `http://127.0.0.1:${server.port}`,
    mailbox: infrastructure.mailbox,
    close: () => server.close(),
  };
}

export async function startRealServer(overrides: Environment = {}): Promise<TestServer & Infrastructure> {
  const infrastructure = await createInfrastructure();
  const server = await startInstance(infrastructure, overrides);
  return {
    ...infrastructure,
    url: server.url,
    async close() {
      await server.close();
      await infrastructure.close();
    },
  };
}

/** Returns an object that holds the resource from before the suite's first test until after its last. */
export function setUpResource<Resource extends { close(): Promise<void> }>(
  start: () => Promise<Resource>,
): Resource {
  const resource = {} as Resource;
  beforeAll(async () => {
    Object.assign(resource, await start());
  });
  afterAll(() => resource.close());
  return resource;
}

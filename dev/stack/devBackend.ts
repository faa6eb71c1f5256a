import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_HOST, DEV_PORTS } from '../ports';
import { startApiServer } from './apiServer';
import { REPOSITORY_ROOT } from './expoCli';
import type { Service } from './listen';
import { ensureDatabase, getDatabaseUrl } from './postgres';

const DATA_DIRECTORY = join(REPOSITORY_ROOT, '.data');

/** Generated once and kept, so that sign-ins survive a restart. */
function loadJwtSecret(): string {
  const path = join(DATA_DIRECTORY, 'jwt-secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

/** Starts the real server on the database that DATABASE_URL names, creating it if needed. */
export async function startDevBackend(smtpUrl: string): Promise<Service> {
  await ensureDatabase().catch((cause: Error) => {
    const { host } = new URL(getDatabaseUrl());
    throw new Error(
      `Cannot use PostgreSQL at ${host}: ${cause.message}\n` +
        'Start PostgreSQL, and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/spikebook, for a user that can create databases.',
    );
  });
  return startApiServer({
    DATABASE_URL: getDatabaseUrl(),
    HOST: DEV_HOST,
    PORT: String(DEV_PORTS.server),
    JWT_SECRET: loadJwtSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Spikebook <mail@spikebook.test>',
    FILE_STORAGE_DIRECTORY: join(DATA_DIRECTORY, 'files'),
    CORS_ORIGINS: `http://localhost:${DEV_PORTS.preview},http://127.0.0.1:${DEV_PORTS.preview}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
}

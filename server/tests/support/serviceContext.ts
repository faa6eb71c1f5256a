import type pg from 'pg';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { createPool } from '../../src/database/pool.js';
import { createPostgresDatabase } from '../../src/database/postgresDatabase.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer } from '../../src/mail/mailer.js';
import type { ServiceContext } from '../../src/services/context.js';
import { openDiskFileStorage } from '../../src/storage/diskFileStorage.js';
import type { Infrastructure } from './testServer.js';

/** Lets a test call services directly, on a server's database and files, until the test ends. */
export async function openServiceContext({
  environment,
}: Infrastructure): Promise<ServiceContext & { pool: pg.Pool }> {
  const config = parseConfig(environment);
  const logger = createLogger('silent');
  const pool = createPool(config.databaseUrl, 2, logger);
  onTestFinished(() => pool.end());
  return {
    pool,
    logger,
    settings: config,
    database: createPostgresDatabase(pool),
    fileStorage: await openDiskFileStorage(config.fileStorageDirectory),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom, logger),
    publishEvent: () => undefined,
  };
}

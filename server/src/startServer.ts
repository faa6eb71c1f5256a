import type { Logger } from 'pino';
import { createExpressApp } from './app.js';
import type { Config } from './config/config.js';
import { createPool } from './database/pool.js';
import { createPostgresDatabase } from './database/postgresDatabase.js';
import { startHttpServer, type RunningServer } from './httpServer.js';
import { createSmtpMailer } from './mail/mailer.js';
import { connectPostgresAdapter } from './realtime/postgresAdapter.js';
import { createSocketServer, publishEvent } from './realtime/socketServer.js';
import type { ServiceContext } from './services/context.js';
import { runMaintenance } from './services/maintenance.js';
import { openDiskFileStorage } from './storage/diskFileStorage.js';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Runs maintenance now and then hourly. Returns a function that stops it and waits for the current run. */
function scheduleMaintenance(context: ServiceContext): () => Promise<void> {
  let lastRun = Promise.resolve();
  function queueRun(): void {
    lastRun = lastRun
      .then(() => runMaintenance(context, Date.now()))
      .catch((error: unknown) => context.logger.error({ err: error }, 'Maintenance failed'));
  }
  queueRun();
  const timer = setInterval(queueRun, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}

/** Connects to PostgreSQL, the file directory and SMTP, and starts listening. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const fileStorage = await openDiskFileStorage(config.fileStorageDirectory);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  const database = createPostgresDatabase(pool);
  await database.checkHealth().catch(async (error: unknown) => {
    await pool.end();
    throw new Error('DATABASE_URL is unreachable, or needs `npm run migrate`', { cause: error });
  });

  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom, logger);
  const socketServer = createSocketServer(config);
  const adapterPool = await connectPostgresAdapter(socketServer, config.databaseUrl, logger);
  const context: ServiceContext = {
    settings: config,
    database,
    fileStorage,
    mailer,
    logger,
    publishEvent: (event) => publishEvent(socketServer, event),
  };
  const { host, port } = config;
  const httpServer = await startHttpServer({
    context,
    socketServer,
    handleRequest: createExpressApp(context),
    host,
    port,
  });
  const stopMaintenance = scheduleMaintenance(context);

  return {
    port: httpServer.port,
    async close() {
      await Promise.all([httpServer.close(), stopMaintenance()]);
      await Promise.all([mailer.close(), pool.end(), adapterPool.end()]);
    },
  };
}

import { randomBytes } from 'node:crypto';
import { createExpressApp } from '../../server/src/app';
import type { Settings } from '../../server/src/config/config';
import { startHttpServer } from '../../server/src/httpServer';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createSocketServer, publishEvent } from '../../server/src/realtime/socketServer';
import type { ServiceContext } from '../../server/src/services/context';
import { injectDataFaults, injectHttpFaults, NO_FAULTS, type Faults } from './faults';
import { createMemoryDatabase, createMemoryRepositories } from './memoryDatabase';
import { createMemoryFileStorage } from './memoryFileStorage';

interface FakeServerOptions {
  /** 0 takes a free port. */
  port: number;
  smtpUrl: string;
  host?: string;
  logLevel?: string;
  settings?: Partial<Settings>;
}

export interface FakeServer {
  port: number;
  /** Replaces the faults; what is left out is switched off. */
  setFaults(faults: Partial<Faults>): void;
  close(): Promise<void>;
}

const DEFAULT_SETTINGS: Omit<Settings, 'jwtSecret'> = {
  corsOrigins: ['*'],
  trustProxyHopCount: 0,
  bcryptCost: 4,
  accessTokenLifetimeSeconds: 900,
  storageQuotaBytes: 2 * 1024 ** 3,
  rateLimitPerIp: 100_000,
  rateLimitPerEmail: 10,
  rateLimitInvitations: 200,
};

/** Runs the server's own routes, rules and socket events, with its database and files in memory. */
export async function startFakeServer(options: FakeServerOptions): Promise<FakeServer> {
  const { port, smtpUrl, host = '127.0.0.1', logLevel = 'error' } = options;
  const settings = { ...DEFAULT_SETTINGS, jwtSecret: randomBytes(32).toString('hex'), ...options.settings };
  const faults = { ...NO_FAULTS };
  const logger = createLogger(logLevel);
  const socketServer = createSocketServer(settings);
  const context: ServiceContext = {
    settings,
    logger,
    database: createMemoryDatabase(injectDataFaults(createMemoryRepositories(), faults)),
    fileStorage: createMemoryFileStorage(),
    mailer: createSmtpMailer(smtpUrl, 'Spikebook <no-reply@spikebook.test>', logger),
    publishEvent: (event) => publishEvent(socketServer, event),
  };
  const handleRequest = injectHttpFaults(createExpressApp(context), faults);
  const httpServer = await startHttpServer({ context, socketServer, handleRequest, host, port });

  return {
    port: httpServer.port,
    setFaults(newFaults) {
      Object.assign(faults, NO_FAULTS, newFaults);
    },
    async close() {
      await httpServer.close();
      await context.mailer.close();
    },
  };
}

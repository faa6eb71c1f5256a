import dotenv from 'dotenv';
import { parseConfig } from './config/config.js';
import { exitWithError } from './exitWithError.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  const stopSignal = new Promise((resolve) => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
  logger.info({ host: config.host, port: server.port }, 'Listening');

  logger.info({ signal: await stopSignal }, 'Shutting down');
  await server.close();
  process.exit(0);
}

runServer().catch(exitWithError);

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/pool.js';
import { dropConnections, type SocketServer } from './socketServer.js';

/** One connection listens and one publishes, so events leave an instance in the order they were raised. */
const POOL_SIZE = 2;

/** Calls `onListening` each time the adapter has subscribed on a new connection. */
function watchListener(pool: pg.Pool, onListening: () => void): void {
  pool.on('acquire', (client) => {
    // The adapter subscribes as soon as it has the client, and has no event of its own for that.
    setImmediate(() => {
      if (client.listenerCount('notification') === 0) return;
      // The adapter reconnects after a loss but never returns the dead client, which would fill the pool.
      client.once('end', () => {
        if (!pool.ending) client.release(true);
      });
      // Queued behind the adapter's LISTEN. If it fails, the adapter reconnects and this runs again.
      client.query('SELECT 1').then(onListening, () => undefined);
    });
  });
}

/**
 * Relays events between instances through LISTEN and NOTIFY. Resolves once this instance is listening,
 * to the pool, which the caller ends after closing `socketServer`.
 */
export function connectPostgresAdapter(
  socketServer: SocketServer,
  databaseUrl: string,
  logger: Logger,
): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, POOL_SIZE, logger);
  return new Promise((resolve) => {
    watchListener(pool, () => {
      // Changes and removals that other instances announced while nothing listened are lost.
      dropConnections(socketServer);
      resolve(pool);
    });
    socketServer.adapter(
      createAdapter(pool, {
        errorHandler: (error) => logger.warn({ reason: error.message }, 'Realtime relay failed'),
      }),
    );
  });
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { addSocketHandlers } from './realtime/socketHandlers.js';
import type { SocketServer } from './realtime/socketServer.js';
import type { ServiceContext } from './services/context.js';

/** A pull's URL has 43 bytes for each production's cursor. */
const MAX_HEADER_BYTES = 64 * 1024;
/** Longer than the 60 s after which common proxies close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and waits for the requests in progress. */
  close(): Promise<void>;
}

interface HttpServerOptions {
  context: ServiceContext;
  socketServer: SocketServer;
  handleRequest: RequestListener;
  host: string;
  port: number;
}

export async function startHttpServer({
  context,
  socketServer,
  handleRequest,
  host,
  port,
}: HttpServerOptions): Promise<RunningServer> {
  const server = createServer(
    { maxHeaderSize: MAX_HEADER_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handleRequest,
  );
  addSocketHandlers(socketServer, context);
  socketServer.attach(server);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A keep-alive connection stays open after its last response, and would hold the server open.
      const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // Closes the HTTP server too.
      await socketServer.close();
      clearInterval(sweepTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export interface Service {
  url: string;
  stop(): Promise<void>;
}

/** Listens on loopback and returns the port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}

export async function startHttpService(listener: RequestListener, port: number): Promise<Service> {
  const server = createHttpServer(listener);
  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server, port)}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, type Service } from './listen';

export interface TcpProxy extends Service {
  /** While false, open connections are cut and new ones are reset. */
  setIsConnected(isConnected: boolean): void;
}

/** Forwards a loopback port to `targetUrl`, so that a test can cut one client's connection. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port), noDelay: true };
  const clients = new Set<Socket>();
  let isAccepting = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAccepting) return void client.destroy();
    const upstream = connect(target);
    clients.add(client);
    client.pipe(upstream).pipe(client);
    upstream.on('error', () => client.destroy());
    client.on('error', () => upstream.destroy());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
  });

  function setIsConnected(isConnected: boolean): void {
    isAccepting = isConnected;
    if (!isConnected) for (const client of clients) client.destroy();
  }

  url.port = String(await listenOnLoopback(server, 0));
  url.hostname = '127.0.0.1';
  return {
    url: url.href.replace(/\/$/, ''),
    setIsConnected,
    async stop() {
      setIsConnected(false);
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

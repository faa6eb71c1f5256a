import { once } from 'node:events';
import {
  Agent,
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import { connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { listenOnLoopback, type Service } from '../stack/listen';

interface Reply {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer | string;
}

export interface Exchange {
  /** The method and the path, such as `POST /sync/push`. */
  route: string;
  url: URL;
  headers: IncomingMessage['headers'];
  body: Buffer;
  /** Sends the request to the server. */
  forward(): Promise<Reply>;
}

/** Resolves to the reply, or to null to cut the connection. */
export type Interceptor = (exchange: Exchange) => Promise<Reply | null>;

export interface FaultProxy extends Service {
  /** Handles every HTTP request, until it is replaced. Null forwards them. */
  setInterceptor(interceptor: Interceptor | null): void;
  /** Handles the next request to `route` only. */
  interceptOnce(route: string, interceptor: Interceptor): void;
  /** While true, open WebSockets are cut and new ones are refused. */
  setBlocksWebSockets(blocksWebSockets: boolean): void;
}

/** The server processes the request, and the device never learns of it. */
export const dropResponse: Interceptor = async ({ forward }) => {
  await forward();
  return null;
};

/** An HTTP and WebSocket proxy on loopback between one device and the server. Replies are not compressed. */
export async function startFaultProxy(
  serverUrl: string,
  onReply?: (exchange: Exchange, reply: Reply) => void,
): Promise<FaultProxy> {
  const agent = new Agent({ keepAlive: true, timeout: 2000 });
  const webSockets = new Set<Duplex>();
  const oneTimeInterceptors = new Map<string, Interceptor>();
  let isBlockingWebSockets = false;
  let interceptor: Interceptor | null = null;

  async function handleRequest(request: IncomingMessage): Promise<Reply | null> {
    const url = new URL(request.url!, serverUrl);
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const exchange: Exchange = {
      route: `${request.method} ${url.pathname}`,
      url,
      headers,
      body: await buffer(request),
      async forward() {
        const upstream = sendRequest(url, { method: request.method, headers, agent }).end(exchange.body);
        const [response] = (await once(upstream, 'response')) as [IncomingMessage];
        const reply = {
          status: response.statusCode!,
          headers: response.headers,
          body: await buffer(response),
        };
        onReply?.(exchange, reply);
        return reply;
      },
    };
    const handler = oneTimeInterceptors.get(exchange.route) ?? interceptor;
    oneTimeInterceptors.delete(exchange.route);
    return handler ? handler(exchange) : exchange.forward();
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    handleRequest(request).then(
      (reply) =>
        reply ? response.writeHead(reply.status, reply.headers).end(reply.body) : response.destroy(),
      () => response.destroy(),
    );
  });
  server.on('upgrade', (request: IncomingMessage, client: Duplex) => {
    if (isBlockingWebSockets) return void client.destroy();
    const { hostname, port } = new URL(serverUrl);
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      webSockets.add(socket);
      socket.on('error', () => [client, upstream].forEach((end) => end.destroy()));
    }
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server, 0)}`,
    setInterceptor: (nextInterceptor) => void (interceptor = nextInterceptor),
    interceptOnce: (route, nextInterceptor) => void oneTimeInterceptors.set(route, nextInterceptor),
    setBlocksWebSockets(blocksWebSockets) {
      isBlockingWebSockets = blocksWebSockets;
      if (blocksWebSockets) for (const socket of webSockets) socket.destroy();
    },
    async stop() {
      agent.destroy();
      for (const socket of webSockets) socket.destroy();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

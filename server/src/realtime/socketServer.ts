import { Server, type Socket } from 'socket.io';
import type { Settings } from '../config/config.js';
import { getCorsOptions } from '../middleware/cors.js';
import type { ChangeEvent, MembershipEvent } from '../schemas/socketEvents.js';
import type { RealtimeEvent } from '../services/context.js';

/** A client sends only a token and production ids. */
const MAX_MESSAGE_BYTES = 10_000;

interface ClientEvents {
  join(request: unknown, acknowledge: unknown): void;
}

interface ServerEvents {
  change(event: ChangeEvent): void;
  membership(event: MembershipEvent): void;
}

interface SocketData {
  userId: string;
  sessionId: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

export function getRoomName(kind: 'production' | 'user' | 'session', id: string): string {
  return `${kind}:${id}`;
}

export function createSocketServer(settings: Settings): SocketServer {
  return new Server({
    cors: getCorsOptions(settings),
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
}

/** Reaches the sockets of every instance. */
export function publishEvent(socketServer: SocketServer, event: RealtimeEvent): void {
  switch (event.type) {
    case 'change':
      socketServer.to(getRoomName('production', event.payload.productionId)).emit('change', event.payload);
      break;
    case 'membership': {
      const userSockets = socketServer.in(getRoomName('user', event.userId));
      if (event.payload.status !== 'active')
        userSockets.socketsLeave(getRoomName('production', event.payload.productionId));
      userSockets.emit('membership', event.payload);
      break;
    }
    case 'sessionRevoked':
      socketServer.in(getRoomName('session', event.sessionId)).disconnectSockets(true);
      break;
  }
}

/** Closes this instance's transports. The clients reconnect, are authorised again and pull. */
export function dropConnections(socketServer: SocketServer): void {
  for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
}

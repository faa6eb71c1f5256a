import { io, type Socket } from 'socket.io-client';
import type { ServerOptions } from '../api/httpClient';
import type { ApiSchemas } from '../api/types';
import { getRetryDelayMs } from './BackgroundTask';

interface ServerEvents {
  change(event: ApiSchemas['ChangeEvent']): void;
  membership(event: ApiSchemas['MembershipEvent']): void;
}

interface ClientEvents {
  join(request: ApiSchemas['JoinRequest'], acknowledge: (result: ApiSchemas['JoinResult']) => void): void;
}

interface RealtimeHandlers {
  getAccessToken(): string;
  onConnectionChange(isConnected: boolean): void;
  onPullNeeded(): void;
  /** The server's history of one production has reached `cursor`. */
  onChange(cursor: string): void;
  onMembershipChange(): void;
}

/** The Socket.IO connection. Its events carry no data that the app stores: each is a reason to pull. */
export class RealtimeConnection {
  private readonly socket: Socket<ServerEvents, ClientEvents>;
  private readonly joinedIds = new Set<string>();
  private refusalCount = 0;
  private refusalTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    { serverUrl, timeoutMs }: ServerOptions,
    private readonly handlers: RealtimeHandlers,
  ) {
    const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
    this.socket = io(origin, {
      path: pathname,
      // Long polling would need sticky sessions. Where WebSockets are blocked, the 60 s poll takes over.
      transports: ['websocket'],
      auth: (sendAuth) => sendAuth({ token: handlers.getAccessToken() }),
      autoConnect: false,
      forceNew: true,
      timeout: timeoutMs,
      reconnectionDelayMax: 30_000,
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
      handlers.onConnectionChange(true);
      handlers.onPullNeeded();
    });
    this.socket.on('disconnect', (reason) => {
      this.joinedIds.clear();
      handlers.onConnectionChange(false);
      if (reason === 'io server disconnect') this.handleRefusal();
    });
    this.socket.on('connect_error', () => {
      if (!this.socket.active) this.handleRefusal();
    });
    this.socket.on('change', ({ cursor }) => handlers.onChange(cursor));
    this.socket.on('membership', ({ productionId }) => {
      // A removal takes the socket out of the room.
      this.joinedIds.delete(productionId);
      handlers.onMembershipChange();
      handlers.onPullNeeded();
    });
  }

  /** Does nothing while the socket is connected or reconnecting. */
  connect(): void {
    if (!this.socket.active) this.socket.connect();
  }

  disconnect(): void {
    clearTimeout(this.refusalTimer);
    this.socket.disconnect();
  }

  /** Joins the rooms not yet joined, then asks for a pull, because a change before the join sent no event. */
  joinRooms(productionIds: string[]): void {
    if (!this.socket.connected) return;
    for (const productionId of productionIds.filter((id) => !this.joinedIds.has(id))) {
      this.joinedIds.add(productionId);
      this.socket.emit('join', { productionId }, ({ error }) => {
        if (error) this.joinedIds.delete(productionId);
        else this.handlers.onPullNeeded();
      });
    }
  }

  /** Socket.IO does not reconnect after a refusal. A pull refreshes the token, and then calls `connect`. */
  private handleRefusal(): void {
    clearTimeout(this.refusalTimer);
    this.refusalTimer = setTimeout(() => this.handlers.onPullNeeded(), getRetryDelayMs(++this.refusalCount));
  }
}

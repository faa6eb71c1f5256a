import { reportError } from '../middleware/errors.js';
import { parseInput } from '../schemas/parseInput.js';
import { joinRequestSchema, type JoinResult } from '../schemas/socketEvents.js';
import { requireAccess } from '../services/access.js';
import type { ServiceContext } from '../services/context.js';
import { authenticateAccessToken, parseBearerToken, requireSession } from '../services/sessions.js';
import { getRoomName, type ClientSocket, type SocketServer } from './socketServer.js';

async function authenticateSocket(context: ServiceContext, socket: ClientSocket): Promise<void> {
  const { auth, headers } = socket.handshake;
  const accessToken = typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
  const { user, sessionId } = await authenticateAccessToken(context, accessToken);
  socket.data = { userId: user.id, sessionId };
}

/** Checks the session again inside its room: a revocation just before joining would have missed the socket. */
async function joinUserRooms(context: ServiceContext, socket: ClientSocket): Promise<void> {
  const { userId, sessionId } = socket.data;
  await socket.join([getRoomName('session', sessionId), getRoomName('user', userId)]);
  await requireSession(context, sessionId);
}

/** Checks access before joining, and again after it: a removal between the two would have missed the socket. */
async function joinProduction(
  context: ServiceContext,
  socket: ClientSocket,
  request: unknown,
): Promise<JoinResult> {
  try {
    const { productionId } = parseInput(joinRequestSchema, request);
    const room = getRoomName('production', productionId);
    await requireAccess(context.database, productionId, socket.data.userId, 'viewer');
    await socket.join(room);
    await requireAccess(context.database, productionId, socket.data.userId, 'viewer').catch(
      async (error: unknown) => {
        await socket.leave(room);
        throw error;
      },
    );
    return { error: null };
  } catch (error) {
    return { error: reportError(error, context.logger) };
  }
}

export function addSocketHandlers(socketServer: SocketServer, context: ServiceContext): void {
  socketServer.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const body = reportError(error, context.logger);
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  socketServer.on('connection', (socket) => {
    joinUserRooms(context, socket).catch(() => socket.conn.close());
    socket.on('join', (request, acknowledge) => {
      void joinProduction(context, socket, request).then((result) => {
        if (typeof acknowledge === 'function') (acknowledge as (result: JoinResult) => void)(result);
      });
    });
  });
}

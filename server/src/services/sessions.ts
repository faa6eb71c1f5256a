import { createHash, createSecretKey, randomBytes, randomUUID, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { Settings } from '../config/config.js';
import type { Repositories } from '../database/types.js';
import type { Session, User } from '../schemas/accounts.js';
import { ServiceError } from '../serviceError.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';

/** Counted from the last refresh, so only an unused device is signed out. */
const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

interface Caller {
  sessionId: string;
  user: User;
}

/** Drops everything that a client must not see, such as the password hash. */
export function toUser({ id, email, displayName, emailVerifiedAt }: User): User {
  return { id, email, displayName, emailVerifiedAt };
}

/** Given a string, jsonwebtoken first tries to parse it as an asymmetric key on every call. */
function getSigningKey(settings: Settings): KeyObject {
  return createSecretKey(settings.jwtSecret, 'utf8');
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

async function issueTokens(
  repositories: Repositories,
  settings: Settings,
  { sessionId, user }: Caller,
  parentTokenHash: string | null,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  await repositories.sessions.save({
    id: sessionId,
    userId: user.id,
    expiresAt: Date.now() + SESSION_LIFETIME_MS,
  });
  await repositories.sessions.addRefreshToken(sessionId, hashRefreshToken(refreshToken), parentTokenHash);
  const accessToken = jwt.sign({ sid: sessionId }, getSigningKey(settings), {
    algorithm: 'HS256',
    subject: user.id,
    expiresIn: settings.accessTokenLifetimeSeconds,
  });
  return { accessToken, refreshToken, user: toUser(user) };
}

export function startSession(repositories: Repositories, settings: Settings, user: User): Promise<Session> {
  return issueTokens(repositories, settings, { sessionId: randomUUID(), user }, null);
}

/** The presented token stays valid until a successor is used, so a lost response signs nobody out. */
export function refreshSession(context: ServiceContext, refreshToken: string): Promise<Session> {
  const tokenHash = hashRefreshToken(refreshToken);
  return runTransaction(context, async (transaction) => {
    const session = await transaction.sessions.lockByRefreshToken(tokenHash);
    const user = session && (await transaction.users.findById(session.userId));
    if (!user) throw new ServiceError('unauthorized', 'refreshToken is unknown, expired or revoked');
    return issueTokens(transaction, context.settings, { sessionId: session.id, user }, tokenHash);
  });
}

export function signOut(context: ServiceContext, refreshToken: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const session = await transaction.sessions.lockByRefreshToken(hashRefreshToken(refreshToken));
    if (!session) return;
    await transaction.sessions.delete(session.id);
    transaction.events.push({ type: 'sessionRevoked', sessionId: session.id });
  });
}

export async function revokeAllSessions(transaction: Transaction, userId: string): Promise<void> {
  for (const sessionId of await transaction.sessions.deleteByUser(userId)) {
    transaction.events.push({ type: 'sessionRevoked', sessionId });
  }
}

function readSessionId(accessToken: string, settings: Settings): string {
  try {
    return (jwt.verify(accessToken, getSigningKey(settings), { algorithms: ['HS256'] }) as { sid: string })
      .sid;
  } catch (error) {
    throw new ServiceError('unauthorized', 'The access token is missing, invalid or expired', {
      cause: error,
    });
  }
}

export async function requireSession(context: ServiceContext, sessionId: string): Promise<Caller> {
  const user = await context.database.sessions.findUser(sessionId);
  if (!user) throw new ServiceError('unauthorized', 'The session is expired or revoked');
  return { sessionId, user };
}

export async function authenticateAccessToken(context: ServiceContext, accessToken: string): Promise<Caller> {
  return requireSession(context, readSessionId(accessToken, context.settings));
}

/** Returns the token of an Authorization header, or an empty string. */
export function parseBearerToken(authorization: string | undefined): string {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
}

import type {
  MailedCodeRepository,
  RateLimitRepository,
  SessionRecord,
  SessionRepository,
  UserRecord,
  UserRepository,
} from '../../server/src/database/accountTypes';
import { toUser } from '../../server/src/services/sessions';
import { deleteWhere, filterValues, type MemoryState } from './memoryState';

export function createUserRepository(state: MemoryState): UserRepository {
  const { users } = state;
  const findById = async (id: string): Promise<UserRecord | null> => users.get(id) ?? null;
  const findByEmail = async (email: string): Promise<UserRecord | null> =>
    filterValues(users, (user) => user.email === email)[0] ?? null;
  return {
    findById,
    findByEmail,
    lock: findById,
    async insert(user) {
      if (await findByEmail(user.email)) return false;
      users.set(user.id, user);
      return true;
    },
    async update(user) {
      users.set(user.id, user);
    },
    async delete(id) {
      users.delete(id);
      deleteWhere(state.sessions, (session) => session.userId === id);
      deleteWhere(state.mailedCodes, (code) => code.userId === id);
      deleteWhere(state.memberships, (membership) => membership.userId === id);
    },
  };
}

export function createSessionRepository({ users, sessions, refreshTokens }: MemoryState): SessionRepository {
  function findUnexpiredSession(sessionId: string): SessionRecord | null {
    const session = sessions.get(sessionId);
    return session && session.expiresAt > Date.now() ? session : null;
  }

  return {
    async save(session) {
      sessions.set(session.id, session);
    },
    async findUser(sessionId) {
      const session = findUnexpiredSession(sessionId);
      const user = session && users.get(session.userId);
      return user ? toUser(user) : null;
    },
    async lockByRefreshToken(tokenHash) {
      const token = refreshTokens.get(tokenHash);
      return token ? findUnexpiredSession(token.sessionId) : null;
    },
    async addRefreshToken(sessionId, tokenHash, parentHash) {
      deleteWhere(
        refreshTokens,
        (token, hash) =>
          token.sessionId === sessionId && hash !== parentHash && token.parentHash !== parentHash,
      );
      refreshTokens.set(tokenHash, { sessionId, parentHash });
    },
    async delete(sessionId) {
      sessions.delete(sessionId);
    },
    deleteByUser: async (userId) => deleteWhere(sessions, (session) => session.userId === userId),
    async deleteExpired() {
      deleteWhere(sessions, (session) => session.expiresAt <= Date.now());
    },
  };
}

export function createMailedCodeRepository({ mailedCodes }: MemoryState): MailedCodeRepository {
  return {
    async save(code) {
      mailedCodes.set(`${code.userId}:${code.purpose}`, code);
    },
    find: async (userId, purpose) => mailedCodes.get(`${userId}:${purpose}`) ?? null,
    async delete(userId, purpose) {
      mailedCodes.delete(`${userId}:${purpose}`);
    },
  };
}

export function createRateLimitRepository({ rateLimits }: MemoryState): RateLimitRepository {
  return {
    async increment(key, windowMs) {
      const stored = rateLimits.get(key);
      const counter =
        stored && stored.expiresAt > Date.now()
          ? { ...stored, hitCount: stored.hitCount + 1 }
          : { hitCount: 1, expiresAt: Date.now() + windowMs };
      rateLimits.set(key, counter);
      return counter;
    },
    async decrement(key) {
      const stored = rateLimits.get(key);
      if (stored) rateLimits.set(key, { ...stored, hitCount: Math.max(stored.hitCount - 1, 0) });
    },
    async delete(key) {
      rateLimits.delete(key);
    },
    async deleteExpired() {
      deleteWhere(rateLimits, (counter) => counter.expiresAt <= Date.now());
    },
  };
}

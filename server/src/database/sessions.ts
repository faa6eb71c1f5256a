import type { SessionRepository } from './accountTypes.js';
import { toDate, type Sql } from './sql.js';

export function createSessionRepository(sql: Sql): SessionRepository {
  return {
    async save(session) {
      await sql.execute(
        `INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`,
        [session.id, session.userId, toDate(session.expiresAt)],
      );
    },
    findUser: (sessionId) =>
      sql.queryRow(
        `SELECT users.id, email, display_name AS "displayName", email_verified_at AS "emailVerifiedAt"
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = $1 AND expires_at > now()`,
        [sessionId],
      ),
    lockByRefreshToken: (tokenHash) =>
      sql.queryRow(
        `SELECT id, user_id AS "userId", expires_at AS "expiresAt"
         FROM sessions JOIN refresh_tokens ON refresh_tokens.session_id = sessions.id
         WHERE token_hash = $1 AND expires_at > now()
         FOR UPDATE OF sessions, refresh_tokens`,
        [tokenHash],
      ),
    async addRefreshToken(sessionId, tokenHash, parentHash) {
      await sql.execute(
        `WITH superseded_tokens AS (
           DELETE FROM refresh_tokens
           WHERE session_id = $1 AND token_hash <> $3 AND parent_hash IS DISTINCT FROM $3
         )
         INSERT INTO refresh_tokens (session_id, token_hash, parent_hash) VALUES ($1, $2, $3)`,
        [sessionId, tokenHash, parentHash],
      );
    },
    async delete(sessionId) {
      await sql.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
    },
    async deleteByUser(userId) {
      const sessions = await sql.queryRows<{ id: string }>(
        'DELETE FROM sessions WHERE user_id = $1 RETURNING id',
        [userId],
      );
      return sessions.map((session) => session.id);
    },
    async deleteExpired() {
      await sql.execute('DELETE FROM sessions WHERE expires_at <= now()');
    },
  };
}

import type { RateLimitCounter, RateLimitRepository } from './accountTypes.js';
import type { Sql } from './sql.js';

export function createRateLimitRepository(sql: Sql): RateLimitRepository {
  return {
    increment: (key, windowMs) =>
      sql.queryRequiredRow<RateLimitCounter>(
        `INSERT INTO rate_limits AS stored (key, hit_count, expires_at)
         VALUES ($1, 1, now() + $2 * interval '1 millisecond')
         ON CONFLICT (key) DO UPDATE SET
           hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
           expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
         RETURNING hit_count AS "hitCount", expires_at AS "expiresAt"`,
        [key, windowMs],
      ),
    async decrement(key) {
      await sql.execute('UPDATE rate_limits SET hit_count = hit_count - 1 WHERE key = $1 AND hit_count > 0', [
        key,
      ]);
    },
    async delete(key) {
      await sql.execute('DELETE FROM rate_limits WHERE key = $1', [key]);
    },
    async deleteExpired() {
      await sql.execute('DELETE FROM rate_limits WHERE expires_at <= now()');
    },
  };
}

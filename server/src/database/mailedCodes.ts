import type { MailedCodeRepository } from './accountTypes.js';
import { toDate, type Sql } from './sql.js';

export function createMailedCodeRepository(sql: Sql): MailedCodeRepository {
  return {
    async save(code) {
      await sql.execute(
        `INSERT INTO mailed_codes (user_id, purpose, code_hash, attempt_count, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, purpose) DO UPDATE SET
           code_hash = excluded.code_hash,
           attempt_count = excluded.attempt_count,
           expires_at = excluded.expires_at`,
        [code.userId, code.purpose, code.codeHash, code.attemptCount, toDate(code.expiresAt)],
      );
    },
    find: (userId, purpose) =>
      sql.queryRow(
        `SELECT user_id AS "userId", purpose, code_hash AS "codeHash", attempt_count AS "attemptCount",
           expires_at AS "expiresAt"
         FROM mailed_codes WHERE user_id = $1 AND purpose = $2`,
        [userId, purpose],
      ),
    async delete(userId, purpose) {
      await sql.execute('DELETE FROM mailed_codes WHERE user_id = $1 AND purpose = $2', [userId, purpose]);
    },
  };
}

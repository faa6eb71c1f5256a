import type { UserRepository } from './accountTypes.js';
import { toDate, type Sql } from './sql.js';

const SELECT_USER = `
  SELECT id, email, display_name AS "displayName", email_verified_at AS "emailVerifiedAt",
    password_hash AS "passwordHash"
  FROM users`;

export function createUserRepository(sql: Sql): UserRepository {
  return {
    async insert(user) {
      const rowCount = await sql.execute(
        `INSERT INTO users (id, email, display_name, password_hash, email_verified_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (email) DO NOTHING`,
        [user.id, user.email, user.displayName, user.passwordHash, toDate(user.emailVerifiedAt)],
      );
      return rowCount === 1;
    },
    findById: (id) => sql.queryRow(`${SELECT_USER} WHERE id = $1`, [id]),
    findByEmail: (email) => sql.queryRow(`${SELECT_USER} WHERE email = $1`, [email]),
    lock: (id) => sql.queryRow(`${SELECT_USER} WHERE id = $1 FOR UPDATE`, [id]),
    async update(user) {
      await sql.execute(
        'UPDATE users SET display_name = $2, password_hash = $3, email_verified_at = $4 WHERE id = $1',
        [user.id, user.displayName, user.passwordHash, toDate(user.emailVerifiedAt)],
      );
    },
    async delete(id) {
      await sql.execute('DELETE FROM users WHERE id = $1', [id]);
    },
  };
}

import type { MembershipRepository } from './productionTypes.js';
import { toDate, type Sql } from './sql.js';

const MEMBERSHIP_COLUMNS = `
  memberships.id, production_id AS "productionId", user_id AS "userId", invited_email AS "invitedEmail",
  role, status, invited_at AS "invitedAt"`;

export function createMembershipRepository(sql: Sql): MembershipRepository {
  return {
    async save({ id, productionId, userId, invitedEmail, role, status, invitedAt }) {
      await sql.execute(
        `INSERT INTO memberships (id, production_id, user_id, invited_email, role, status, invited_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE SET user_id = $3, role = $5, status = $6, invited_at = $7`,
        [id, productionId, userId, invitedEmail, role, status, toDate(invitedAt)],
      );
    },
    findById: (id) => sql.queryRow(`SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE id = $1`, [id]),
    findByUser: (productionId, userId) =>
      sql.queryRow(
        `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE production_id = $1 AND user_id = $2`,
        [productionId, userId],
      ),
    listByProduction: (productionId) =>
      sql.queryRows(
        `SELECT ${MEMBERSHIP_COLUMNS}, display_name AS "displayName"
         FROM memberships LEFT JOIN users ON users.id = memberships.user_id
         WHERE production_id = $1 ORDER BY invited_at, memberships.id`,
        [productionId],
      ),
    listInvitations: (email) =>
      sql.queryRows(
        `SELECT invited.id, invited.production_id AS "productionId", details.title AS "productionTitle",
           users.display_name AS "ownerDisplayName", invited.role, invited.invited_at AS "invitedAt"
         FROM memberships invited
         JOIN production_details details ON details.production_id = invited.production_id
         JOIN memberships owner
           ON owner.production_id = invited.production_id AND owner.role = 'owner' AND owner.status = 'active'
         JOIN users ON users.id = owner.user_id
         WHERE invited.invited_email = $1 AND invited.status = 'invited'
         ORDER BY invited.invited_at`,
        [email],
      ),
  };
}

import type { Cursor } from '../merge/cursor.js';
import type { MergeCode } from '../merge/mergeChange.js';
import type { ProductionRepository } from './productionTypes.js';
import { buildLookupById, type Sql } from './sql.js';

const PRODUCTION_COLUMNS = `
  productions.id, version, members_version AS "membersVersion", files_version AS "filesVersion",
  is_deleted AS "isDeleted", created_at AS "createdAt"`;

/** Selects the production of each cursor in $1, $2 and $3 that names no commit of this database. */
const SELECT_UNKNOWN_CURSORS = `
  SELECT sent.production_id
  FROM unnest($1::uuid[], $2::bigint[], $3::text[]) AS sent (production_id, version, nonce)
  WHERE sent.nonce IS DISTINCT FROM (
    SELECT commits.nonce
    FROM commits JOIN productions ON productions.id = commits.production_id
    WHERE commits.production_id = sent.production_id
      AND commits.first_version <= sent.version AND productions.version >= sent.version
    ORDER BY commits.first_version DESC LIMIT 1
  )`;

function toCursorColumns(cursors: Cursor[]): unknown[] {
  return [
    cursors.map((cursor) => cursor.productionId),
    cursors.map((cursor) => cursor.version),
    cursors.map((cursor) => cursor.nonce),
  ];
}

export function createProductionRepository(sql: Sql): ProductionRepository {
  return {
    async insert(id) {
      return (
        (await sql.execute('INSERT INTO productions (id) VALUES ($1) ON CONFLICT DO NOTHING', [id])) === 1
      );
    },
    find: (id) => sql.queryRow(`SELECT ${PRODUCTION_COLUMNS} FROM productions WHERE id = $1`, [id]),
    lock: (id) =>
      sql.queryRow(`SELECT ${PRODUCTION_COLUMNS} FROM productions WHERE id = $1 FOR NO KEY UPDATE`, [id]),
    listByUser: (userId, cursors) =>
      sql.queryRows(
        `SELECT ${PRODUCTION_COLUMNS}, role, status,
           productions.id IN (${SELECT_UNKNOWN_CURSORS}) AS "hasUnknownCursor"
         FROM memberships JOIN productions ON productions.id = memberships.production_id
         WHERE user_id = $4`,
        [...toCursorColumns(cursors), userId],
      ),
    async hasUnknownCursor(cursors) {
      return (await sql.queryRows(SELECT_UNKNOWN_CURSORS, toCursorColumns(cursors))).length > 0;
    },
    async getCursor(productionId, version) {
      const { nonce } = await sql.queryRequiredRow<{ nonce: string }>(
        `SELECT nonce FROM commits WHERE production_id = $1 AND first_version <= $2
         ORDER BY first_version DESC LIMIT 1`,
        [productionId, version],
      );
      return { productionId, version, nonce };
    },
    async saveCommit(production, firstVersion, nonce) {
      await sql.execute(
        `WITH new_commit AS (INSERT INTO commits (production_id, first_version, nonce) VALUES ($1, $5, $6))
         UPDATE productions SET version = $2, members_version = $3, files_version = $4 WHERE id = $1`,
        [
          production.id,
          production.version,
          production.membersVersion,
          production.filesVersion,
          firstVersion,
          nonce,
        ],
      );
    },
    async markDeleted(id) {
      await sql.execute('UPDATE productions SET is_deleted = true WHERE id = $1', [id]);
      await sql.execute('DELETE FROM commits WHERE production_id = $1', [id]);
      await sql.execute('DELETE FROM processed_changes WHERE production_id = $1', [id]);
    },
    async findProcessedChanges(productionId, changeIds) {
      const changes = await sql.queryRows<{ id: string; code: MergeCode }>(
        buildLookupById('SELECT id, code FROM processed_changes WHERE production_id = $1'),
        [productionId, changeIds],
      );
      return new Map(changes.map((change) => [change.id, change.code]));
    },
    async insertProcessedChanges(productionId, codesByChangeId) {
      await sql.execute(
        `INSERT INTO processed_changes (production_id, id, code)
         SELECT $1, id, code FROM unnest($2::uuid[], $3::text[]) AS change (id, code)`,
        [productionId, [...codesByChangeId.keys()], [...codesByChangeId.values()]],
      );
    },
  };
}

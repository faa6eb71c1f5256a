import type { FileRecord, FileRepository } from './productionTypes.js';
import { toDate, type Sql } from './sql.js';

const SELECT_FILE = `
  SELECT key, production_id AS "productionId", total_bytes AS "totalBytes", received_bytes AS "receivedBytes",
    md5, content_type AS "contentType", updated_at AS "updatedAt", released_at AS "releasedAt"
  FROM files`;

function toProgressValues(file: FileRecord): unknown[] {
  return [file.key, file.receivedBytes, file.contentType, toDate(file.updatedAt), toDate(file.releasedAt)];
}

export function createFileRepository(sql: Sql): FileRepository {
  return {
    async insert(file) {
      await sql.execute(
        `INSERT INTO files
           (key, received_bytes, content_type, updated_at, released_at, production_id, total_bytes, md5)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
        [...toProgressValues(file), file.productionId, file.totalBytes, file.md5],
      );
    },
    lock: (key) => sql.queryRow(`${SELECT_FILE} WHERE key = $1 FOR UPDATE`, [key]),
    findByKeys: (keys) => sql.queryRows(`${SELECT_FILE} WHERE key = ANY($1)`, [keys]),
    listByProduction: (productionId) =>
      sql.queryRows(`${SELECT_FILE} WHERE production_id = $1`, [productionId]),
    listByOwner: (userId) =>
      sql.queryRows(
        `${SELECT_FILE} WHERE production_id IN (
           SELECT production_id FROM memberships WHERE user_id = $1 AND role = 'owner' AND status = 'active'
         )`,
        [userId],
      ),
    async listProductionIds() {
      const rows = await sql.queryRows<{ id: string }>('SELECT DISTINCT production_id AS id FROM files');
      return rows.map((row) => row.id);
    },
    async lockQuota(ownerId) {
      await sql.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [ownerId]);
    },
    async update(file) {
      await sql.execute(
        `UPDATE files SET received_bytes = $2, content_type = $3, updated_at = $4, released_at = $5
         WHERE key = $1`,
        toProgressValues(file),
      );
    },
    async delete(key) {
      await sql.execute('DELETE FROM files WHERE key = $1', [key]);
    },
    async deleteByProduction(productionId) {
      await sql.execute('DELETE FROM files WHERE production_id = $1', [productionId]);
    },
  };
}

import type { SqlConnection } from '../adapters/database';
import { ENTITY_TABLES_SQL } from './migrations/001-entityTables';
import { VISIBLE_VIEWS_SQL } from './migrations/002-visibleViews';
import { DEVICE_TABLES_SQL } from './migrations/003-deviceTables';
import { LOOKUP_INDEXES_SQL } from './migrations/004-lookupIndexes';

/** Append only: `user_version` is the number of entries that a database has applied. */
const MIGRATIONS = [ENTITY_TABLES_SQL, VISIBLE_VIEWS_SQL, DEVICE_TABLES_SQL, LOOKUP_INDEXES_SQL];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${appliedCount}`);
  }
  if (appliedCount === MIGRATIONS.length) return;
  const pendingSql = MIGRATIONS.slice(appliedCount).join('\n');
  await connection.execute(`BEGIN; ${pendingSql} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
}

import { createNodeDatabase } from '../../../dev/node/nodeDatabase';
import { createTemporaryDirectory } from '../../../dev/testing/temporaryDirectories';
import { LocalStore } from '../LocalStore';
import { ENTITY_TABLES_SQL } from '../migrations/001-entityTables';
import { VISIBLE_VIEWS_SQL } from '../migrations/002-visibleViews';
import { DEVICE_TABLES_SQL } from '../migrations/003-deviceTables';
import { countPendingActions } from '../pendingChanges';
import { listRows } from '../visibleRows';

const RELEASE_1_0_SQL = `${ENTITY_TABLES_SQL} ${VISIBLE_VIEWS_SQL} ${DEVICE_TABLES_SQL}
  PRAGMA user_version = 3;
  INSERT INTO notes (production_id, id, version, updated_at, is_deleted, anchor_id, text)
    VALUES ('production', 'note', 0, 1, 0, 'anchor', 'Cross to the door');
  INSERT INTO pending_changes (id, action_id, production_id, entity, entity_id, op, fields, updated_at)
    VALUES ('change', 'action', 'production', 'note', 'note', 'create', '{}', 1);`;

async function openStoreAfter(sql: string): Promise<LocalStore> {
  const database = createNodeDatabase(createTemporaryDirectory());
  const connection = await database.open('test.db');
  await connection.execute(sql);
  await connection.close();
  return LocalStore.open(database, 'test.db');
}

test('a database of release 1.0 keeps its rows', async () => {
  const store = await openStoreAfter(RELEASE_1_0_SQL);
  expect(await listRows(store, 'note', 'production')).toMatchObject([{ text: 'Cross to the door' }]);
});

test('a database of release 1.0 keeps its pending changes', async () => {
  expect(await countPendingActions(await openStoreAfter(RELEASE_1_0_SQL))).toBe(1);
});

test('a database of release 1.0 gains the later indexes', async () => {
  const store = await openStoreAfter(RELEASE_1_0_SQL);
  expect(await store.query("SELECT 1 FROM sqlite_schema WHERE name = 'notes_by_anchor'", [])).toHaveLength(1);
});

test('a database of a later release is refused', async () => {
  await expect(openStoreAfter('PRAGMA user_version = 1000')).rejects.toThrow('user_version must be at most');
});

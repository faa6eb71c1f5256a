/** Tables that exist only on the device. */
export const DEVICE_TABLES_SQL = `
CREATE TABLE pending_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  action_id TEXT NOT NULL,
  production_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  op TEXT NOT NULL,
  fields TEXT NOT NULL,
  updated_at INTEGER NOT NULL
);
CREATE INDEX pending_changes_by_row ON pending_changes (production_id, entity_id);

-- production_id is empty for a setting of the whole account.
CREATE TABLE settings (
  production_id TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (production_id, key)
);
`;

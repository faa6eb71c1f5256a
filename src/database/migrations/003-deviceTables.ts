/** Tables that exist only on the device. */
export const DEVICE_TABLES_SQL = `
-- Changes that repair a restored server have a negative sequence, which puts them first.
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

CREATE TABLE rejected_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  action_id TEXT NOT NULL,
  production_id TEXT NOT NULL,
  entity TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  op TEXT NOT NULL,
  fields TEXT NOT NULL,
  row_name TEXT,
  code TEXT NOT NULL,
  rejected_at INTEGER NOT NULL,
  is_seen INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX rejected_changes_by_action ON rejected_changes (production_id, action_id);

-- A production that the server has never acknowledged has no row.
CREATE TABLE sync_states (
  production_id TEXT PRIMARY KEY,
  role TEXT NOT NULL,
  cursor TEXT,
  acknowledged_cursor TEXT,
  is_complete INTEGER NOT NULL,
  last_synced_at INTEGER,
  members TEXT NOT NULL DEFAULT '[]'
);

-- total_bytes and md5 are the server's, and null while it lacks the file.
CREATE TABLE files (
  production_id TEXT NOT NULL,
  file_key TEXT NOT NULL,
  is_local INTEGER NOT NULL DEFAULT 0,
  is_uploaded INTEGER NOT NULL DEFAULT 0,
  total_bytes INTEGER,
  md5 TEXT,
  refusal TEXT,
  PRIMARY KEY (production_id, file_key)
);

CREATE VIEW file_references AS
  SELECT production_id, file_key FROM script_files WHERE NOT is_deleted
  UNION SELECT production_id, backdrop_file_key FROM ground_plans WHERE backdrop_file_key IS NOT NULL
  UNION SELECT production_id, image_key FROM set_items WHERE image_key IS NOT NULL AND NOT is_deleted;

-- production_id is empty for a setting of the whole account.
CREATE TABLE settings (
  production_id TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (production_id, key)
);
`;

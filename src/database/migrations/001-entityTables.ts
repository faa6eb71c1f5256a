/**
 * `version` is 0 until the server has the row. While queued changes are applied on top of a server
 * row, `server_state` holds that row as JSON.
 */
const ROW_COLUMNS = `production_id TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  is_deleted INTEGER NOT NULL,
  server_state TEXT`;

/** There are no foreign keys, because a pull can deliver a child before its parent. */
export const ENTITY_TABLES_SQL = `
CREATE TABLE productions (
  ${ROW_COLUMNS},
  title TEXT NOT NULL,
  venue_note TEXT NOT NULL,
  stage_width REAL NOT NULL,
  stage_depth REAL NOT NULL,
  unit TEXT NOT NULL,
  current_script_file_id TEXT,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE ground_plans (
  ${ROW_COLUMNS},
  backdrop_file_key TEXT,
  backdrop_transform TEXT,
  number_line TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE plan_shapes (
  ${ROW_COLUMNS},
  type TEXT NOT NULL,
  points TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE performers (
  ${ROW_COLUMNS},
  name TEXT NOT NULL,
  label TEXT NOT NULL,
  color TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE set_items (
  ${ROW_COLUMNS},
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  image_key TEXT,
  width REAL NOT NULL,
  depth REAL NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE charts (
  ${ROW_COLUMNS},
  order_key TEXT NOT NULL,
  title TEXT NOT NULL,
  scene_title TEXT NOT NULL,
  count_start INTEGER,
  count_end INTEGER,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE placements (
  ${ROW_COLUMNS},
  chart_id TEXT NOT NULL,
  subject_type TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  stage_presence TEXT NOT NULL,
  rotation REAL NOT NULL,
  facing REAL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE strokes (
  ${ROW_COLUMNS},
  chart_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  subject_id TEXT,
  color TEXT NOT NULL,
  width REAL NOT NULL,
  author_id TEXT,
  points TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE script_files (
  ${ROW_COLUMNS},
  file_key TEXT NOT NULL,
  file_name TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  page_labels TEXT,
  uploaded_at INTEGER NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE script_anchors (
  ${ROW_COLUMNS},
  PRIMARY KEY (production_id, id)
);
CREATE TABLE anchor_positions (
  ${ROW_COLUMNS},
  anchor_id TEXT NOT NULL,
  script_file_id TEXT NOT NULL,
  page INTEGER,
  rect TEXT,
  quote_text TEXT NOT NULL,
  needs_review INTEGER NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE cues (
  ${ROW_COLUMNS},
  anchor_id TEXT,
  standby_anchor_id TEXT,
  type TEXT NOT NULL,
  number TEXT NOT NULL,
  text TEXT NOT NULL,
  standby_text TEXT NOT NULL,
  is_auto_follow INTEGER NOT NULL,
  order_key REAL NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE notes (
  ${ROW_COLUMNS},
  anchor_id TEXT NOT NULL,
  text TEXT NOT NULL,
  author_id TEXT,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE chart_links (
  ${ROW_COLUMNS},
  chart_id TEXT NOT NULL,
  anchor_id TEXT,
  score_cell_range TEXT,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE score_sections (
  ${ROW_COLUMNS},
  order_key TEXT NOT NULL,
  title TEXT NOT NULL,
  counts_per_bar INTEGER NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE score_bars (
  ${ROW_COLUMNS},
  section_id TEXT NOT NULL,
  order_key TEXT NOT NULL,
  count_total INTEGER NOT NULL,
  label TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);
CREATE TABLE score_cells (
  ${ROW_COLUMNS},
  bar_id TEXT NOT NULL,
  performer_id TEXT,
  count INTEGER NOT NULL,
  count_span INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (production_id, id)
);

CREATE INDEX charts_by_order ON charts (production_id, order_key, id, is_deleted) WHERE NOT is_deleted;
CREATE INDEX placements_by_chart ON placements (production_id, chart_id);
CREATE INDEX strokes_by_chart ON strokes (production_id, chart_id);
CREATE INDEX anchor_positions_by_page ON anchor_positions (production_id, script_file_id, page);
CREATE INDEX chart_links_by_chart ON chart_links (production_id, chart_id);
CREATE INDEX score_bars_by_section ON score_bars (production_id, section_id);
CREATE INDEX score_cells_by_bar ON score_cells (production_id, bar_id, count + count_span);
`;

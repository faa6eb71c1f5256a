-- Up Migration

-- The columns and indexes that every entity table copies with LIKE. It holds no rows.
-- updated_at is in milliseconds since the Unix epoch. byte_count is the row's approximate size in a pull.
-- References between rows are checked by the push, under the production's lock.
CREATE TABLE entity_template (
  production_id uuid NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  updated_at bigint NOT NULL,
  is_deleted boolean NOT NULL,
  byte_count integer NOT NULL,
  field_stamps json NOT NULL,
  PRIMARY KEY (production_id, id)
);
-- Every row meets the condition. It hides the index from lookups by id, for which the planner would
-- otherwise choose it while a production is missing from the statistics, and scan the whole production.
CREATE INDEX ON entity_template (production_id, version) WHERE version > 0;

CREATE TABLE production_details (
  LIKE entity_template INCLUDING ALL,
  title text NOT NULL,
  venue_note text NOT NULL,
  stage_width double precision NOT NULL,
  stage_depth double precision NOT NULL,
  unit text NOT NULL,
  current_script_file_id uuid
);

CREATE TABLE ground_plans (
  LIKE entity_template INCLUDING ALL,
  backdrop_file_key uuid,
  backdrop_transform json,
  number_line json NOT NULL
);

CREATE TABLE plan_shapes (
  LIKE entity_template INCLUDING ALL,
  type text NOT NULL,
  points json NOT NULL,
  text text NOT NULL
);

CREATE TABLE performers (
  LIKE entity_template INCLUDING ALL,
  name text NOT NULL,
  label text NOT NULL,
  color text NOT NULL
);

CREATE TABLE set_items (
  LIKE entity_template INCLUDING ALL,
  kind text NOT NULL,
  name text NOT NULL,
  image_key uuid,
  width double precision NOT NULL,
  depth double precision NOT NULL
);

CREATE TABLE charts (
  LIKE entity_template INCLUDING ALL,
  order_key text COLLATE "C" NOT NULL,
  title text NOT NULL,
  scene_title text NOT NULL,
  count_start integer,
  count_end integer
);

CREATE TABLE placements (
  LIKE entity_template INCLUDING ALL,
  chart_id uuid NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  x double precision NOT NULL,
  y double precision NOT NULL,
  stage_presence text NOT NULL,
  rotation double precision NOT NULL,
  facing double precision
);

CREATE TABLE strokes (
  LIKE entity_template INCLUDING ALL,
  chart_id uuid NOT NULL,
  kind text NOT NULL,
  subject_id uuid,
  points json NOT NULL,
  color text NOT NULL,
  width double precision NOT NULL,
  author_id uuid
);

CREATE TABLE script_files (
  LIKE entity_template INCLUDING ALL,
  file_key uuid NOT NULL,
  file_name text NOT NULL,
  page_count integer NOT NULL,
  page_labels json,
  uploaded_at bigint NOT NULL
);

CREATE TABLE script_anchors (
  LIKE entity_template INCLUDING ALL
);

CREATE TABLE anchor_positions (
  LIKE entity_template INCLUDING ALL,
  anchor_id uuid NOT NULL,
  script_file_id uuid NOT NULL,
  page integer,
  rect json,
  quote_text text NOT NULL,
  needs_review boolean NOT NULL
);

CREATE TABLE cues (
  LIKE entity_template INCLUDING ALL,
  anchor_id uuid,
  standby_anchor_id uuid,
  type text NOT NULL,
  number text NOT NULL,
  text text NOT NULL,
  standby_text text NOT NULL,
  is_auto_follow boolean NOT NULL,
  order_key double precision NOT NULL
);

CREATE TABLE notes (
  LIKE entity_template INCLUDING ALL,
  anchor_id uuid NOT NULL,
  text text NOT NULL,
  author_id uuid
);

CREATE TABLE chart_links (
  LIKE entity_template INCLUDING ALL,
  chart_id uuid NOT NULL,
  anchor_id uuid,
  score_cell_range json
);

CREATE TABLE score_sections (
  LIKE entity_template INCLUDING ALL,
  order_key text COLLATE "C" NOT NULL,
  title text NOT NULL,
  counts_per_bar integer NOT NULL
);

CREATE TABLE score_bars (
  LIKE entity_template INCLUDING ALL,
  section_id uuid NOT NULL,
  order_key text COLLATE "C" NOT NULL,
  count_total integer NOT NULL,
  label text NOT NULL
);

CREATE TABLE score_cells (
  LIKE entity_template INCLUDING ALL,
  bar_id uuid NOT NULL,
  performer_id uuid,
  count integer NOT NULL,
  count_span integer NOT NULL,
  text text NOT NULL
);

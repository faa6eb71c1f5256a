-- Up Migration

-- Every write locks this row and takes its versions from the counter. A deleted production keeps it
-- as a tombstone.
CREATE TABLE productions (
  id uuid PRIMARY KEY,
  version bigint NOT NULL DEFAULT 0,
  members_version bigint NOT NULL DEFAULT 0,
  files_version bigint NOT NULL DEFAULT 0,
  is_deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The random nonce tells a version from the same number issued again after a restore.
CREATE TABLE commits (
  production_id uuid NOT NULL REFERENCES productions,
  first_version bigint NOT NULL,
  nonce text NOT NULL,
  PRIMARY KEY (production_id, first_version)
);

CREATE TABLE processed_changes (
  production_id uuid NOT NULL,
  id uuid NOT NULL,
  code text NOT NULL,
  PRIMARY KEY (production_id, id)
);

-- One row per address, reused by a later invitation. user_id is null until the first acceptance.
CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  production_id uuid NOT NULL REFERENCES productions,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invited_email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invited_at timestamptz NOT NULL,
  UNIQUE (production_id, invited_email),
  UNIQUE (user_id, production_id),
  CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE UNIQUE INDEX memberships_one_owner ON memberships (production_id)
  WHERE role = 'owner' AND status = 'active';
CREATE INDEX ON memberships (invited_email) WHERE status = 'invited';

-- content_type is null until the upload is complete. released_at is when the last row that used the
-- file was deleted or changed.
CREATE TABLE files (
  key uuid PRIMARY KEY,
  production_id uuid NOT NULL REFERENCES productions,
  total_bytes bigint NOT NULL,
  received_bytes bigint NOT NULL,
  md5 text NOT NULL,
  content_type text,
  updated_at timestamptz NOT NULL,
  released_at timestamptz
);
CREATE INDEX ON files (production_id);

CREATE TABLE render_jobs (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  -- Whose rights the worker reads the file with.
  session_id text NOT NULL,
  file_id text NOT NULL,
  file_version text NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'converting', 'needsPassword', 'ready', 'failed')),
  error text,
  -- Counts changes. A worker writes only over the revision that it knows, so one given up for dead changes nothing.
  revision integer NOT NULL DEFAULT 0,
  attempts integer NOT NULL DEFAULT 0,
  page_count integer NOT NULL DEFAULT 0,
  tries_left integer,
  fingerprint bytea,
  -- The PDF, image or archive.
  blob_id text,
  sealed_first_page bytea,
  sealed_entries bytea,
  sealed_password bytea,
  created_at timestamptz NOT NULL DEFAULT now(),
  alive_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX render_jobs_by_user ON render_jobs (user_id);
ALTER TABLE render_jobs ALTER sealed_first_page SET STORAGE EXTERNAL, ALTER sealed_entries SET STORAGE EXTERNAL;

-- Counted by content, so that neither a new job nor another copy of the file starts afresh.
CREATE TABLE password_tries (
  user_id text NOT NULL REFERENCES users,
  fingerprint bytea NOT NULL,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, fingerprint)
);

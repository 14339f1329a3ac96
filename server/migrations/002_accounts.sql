CREATE TABLE users (
  id text PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  email text NOT NULL,
  display_name text NOT NULL,
  search_text text NOT NULL,
  role text NOT NULL CHECK (role IN ('employee', 'admin')),
  password_hash text,
  directory_person_id text,
  preferences jsonb NOT NULL DEFAULT '{}',
  disabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tenant_id, email)
);
CREATE INDEX users_by_name ON users (tenant_id, display_name, id);

CREATE TABLE sessions (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  token_expires_at timestamptz NOT NULL,
  -- Good only for refreshing, and only until the newer token is first used.
  previous_token_hash bytea UNIQUE,
  started_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE users (
  id text PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  email text NOT NULL,
  display_name text NOT NULL,
  search_text text NOT NULL,
  role text NOT NULL CHECK (role IN ('employee', 'admin')),
  password_hash text,
  -- E.164, for sign-in codes. Only an administrator sets it.
  mobile text,
  directory_person_id text,
  preferences jsonb NOT NULL DEFAULT '{}',
  disabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tenant_id, email)
);
CREATE INDEX users_by_name ON users (tenant_id, display_name, id);
CREATE INDEX administrators ON users (tenant_id) WHERE role = 'admin' AND NOT disabled;

CREATE TABLE sessions (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  token_expires_at timestamptz NOT NULL,
  -- Good only for refreshing, and only until the newer token is first used.
  previous_token_hash bytea UNIQUE,
  device_name text,
  platform text,
  started_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  user_id text NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset', 'secondStep')),
  channel text NOT NULL CHECK (channel IN ('mail', 'sms')),
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- In the shape that rate-limiter-flexible expects.
CREATE TABLE sign_in_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

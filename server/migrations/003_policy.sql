CREATE TABLE policies (
  tenant_id text PRIMARY KEY REFERENCES tenants,
  id text NOT NULL,
  version integer NOT NULL
);

CREATE TABLE policy_versions (
  tenant_id text NOT NULL REFERENCES policies,
  version integer NOT NULL,
  rules jsonb NOT NULL,
  -- Who they were at the time; null for the provider's commands.
  author jsonb,
  restored_from integer,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (tenant_id, version)
);

CREATE TABLE extra_time (
  tenant_id text NOT NULL REFERENCES tenants,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  until timestamptz NOT NULL,
  PRIMARY KEY (tenant_id, user_id)
);

-- When each session's app was last open in front of its owner. The phone may not keep this on disk.
CREATE TABLE check_ins (
  session_id text PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  checked_in_at timestamptz NOT NULL
);

CREATE TABLE policy_notices (
  tenant_id text NOT NULL REFERENCES tenants,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  finding text NOT NULL,
  display_name text NOT NULL,
  platform text NOT NULL,
  packages text[] NOT NULL,
  reported_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, finding)
);
CREATE INDEX policy_notices_by_time ON policy_notices (tenant_id, reported_at, user_id, finding);

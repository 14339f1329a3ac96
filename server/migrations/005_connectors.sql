CREATE TABLE connector_accounts (
  id text PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  connector_id text NOT NULL,
  -- Null when the whole company shares the account.
  user_id text REFERENCES users,
  hosts text NOT NULL,
  sealed_secret bytea NOT NULL,
  stale boolean NOT NULL DEFAULT false,
  refused_sessions text[] NOT NULL DEFAULT '{}',
  refreshing_until timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE UNIQUE INDEX connector_accounts_by_owner ON connector_accounts (tenant_id, connector_id, coalesce(user_id, ''));

CREATE TABLE connector_client_secrets (
  tenant_id text NOT NULL REFERENCES tenants,
  connector_id text NOT NULL,
  issuer text NOT NULL,
  sealed_secret bytea NOT NULL,
  PRIMARY KEY (tenant_id, connector_id)
);

-- One visit to the "Connect your account" page.
CREATE TABLE connector_links (
  link_hash bytea PRIMARY KEY,
  user_id text NOT NULL REFERENCES users,
  session_id text NOT NULL,
  sealed_state bytea NOT NULL,
  wrong_passwords integer NOT NULL DEFAULT 0,
  code_hash bytea UNIQUE,
  redeemed boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX connector_links_by_user ON connector_links (user_id);

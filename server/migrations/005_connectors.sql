CREATE TABLE connector_accounts (
  id text PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  connector_id text NOT NULL,
  -- Null when the whole company shares the account.
  user_id text REFERENCES users,
  hosts text NOT NULL,
  sealed_secret bytea NOT NULL,
  stale boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX connector_accounts_by_owner ON connector_accounts (tenant_id, connector_id, coalesce(user_id, ''));

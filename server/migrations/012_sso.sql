CREATE TABLE sso_settings (
  tenant_id text PRIMARY KEY REFERENCES tenants,
  issuer text NOT NULL,
  client_id text NOT NULL,
  sealed_secret bytea NOT NULL,
  trust_unverified_email boolean NOT NULL
);

-- A sign-in that has gone to the identity provider and not yet come back.
CREATE TABLE sso_flows (
  verifier_hash bytea PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  state text NOT NULL UNIQUE,
  nonce text NOT NULL,
  return_url text,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sso_identities (
  tenant_id text NOT NULL REFERENCES tenants,
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id text NOT NULL REFERENCES users,
  PRIMARY KEY (tenant_id, issuer, subject),
  UNIQUE (user_id, issuer)
);

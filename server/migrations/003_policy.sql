CREATE TABLE policies (
  tenant_id text PRIMARY KEY REFERENCES tenants,
  id text NOT NULL,
  version integer NOT NULL,
  rules jsonb NOT NULL
);

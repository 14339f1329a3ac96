CREATE TABLE tenants (
  id text PRIMARY KEY,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  region text NOT NULL,
  private_networks cidr[] NOT NULL,
  contract_active boolean NOT NULL DEFAULT true,
  -- Rises with every change to the company or its policy, so that a process can tell when its copy is old.
  access_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

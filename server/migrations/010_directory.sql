-- Every change takes this row's lock and raises its version, which tells each process that its roster is old.
CREATE TABLE directory_versions (
  tenant_id text PRIMARY KEY REFERENCES tenants,
  version integer NOT NULL
);

CREATE TABLE org_units (
  id text COLLATE "C" PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  parent_id text COLLATE "C" REFERENCES org_units,
  name text NOT NULL,
  sort_order integer NOT NULL,
  UNIQUE (tenant_id, id)
);

CREATE TABLE directory_people (
  id text COLLATE "C" PRIMARY KEY,
  tenant_id text NOT NULL,
  unit_id text COLLATE "C" NOT NULL,
  arrival bigint GENERATED ALWAYS AS IDENTITY,
  employee_id text NOT NULL,
  name text NOT NULL,
  reading text NOT NULL,
  company text NOT NULL,
  title text NOT NULL,
  phones text[] COLLATE "C" NOT NULL,
  mobiles text[] COLLATE "C" NOT NULL CHECK (mobiles <@ phones),
  extension text NOT NULL,
  email text COLLATE "C" NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'left')),
  sort_key text COLLATE "C" NOT NULL,
  search_text text NOT NULL,
  -- The directory's version when this person last changed.
  version integer NOT NULL,
  FOREIGN KEY (tenant_id, unit_id) REFERENCES org_units (tenant_id, id)
);
-- Not unique: a shop's staff share an address, and someone hired again keeps theirs under a new employee id.
CREATE INDEX directory_people_by_email ON directory_people (tenant_id, email);
CREATE UNIQUE INDEX directory_people_by_employee_id ON directory_people (tenant_id, employee_id)
  WHERE employee_id <> '';
CREATE INDEX directory_people_by_unit ON directory_people (unit_id);
-- With fastupdate, each call after an import would scan a long list of pending entries.
CREATE INDEX directory_people_by_phone ON directory_people USING gin (phones) WITH (fastupdate = off);

CREATE TABLE call_blocking_pauses (
  user_id text PRIMARY KEY REFERENCES users,
  paused_until timestamptz NOT NULL
);

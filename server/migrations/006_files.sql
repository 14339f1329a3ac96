CREATE TABLE blobs (
  id text PRIMARY KEY,
  -- Null while something, such as a chat message, keeps it.
  expires_at timestamptz
);
CREATE INDEX blobs_by_expiry ON blobs (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE blob_chunks (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  blob_id text NOT NULL REFERENCES blobs ON DELETE CASCADE,
  position integer NOT NULL,
  sealed_bytes bytea NOT NULL,
  UNIQUE (blob_id, position)
);

CREATE TABLE stored_files (
  id text PRIMARY KEY REFERENCES blobs ON DELETE CASCADE,
  -- Null for a copy, whose readers another domain decides.
  owner_id text REFERENCES users,
  details jsonb NOT NULL,
  sealed_picture bytea
);

-- Sealed bytes do not compress, so PostgreSQL should not try.
ALTER TABLE blob_chunks ALTER sealed_bytes SET STORAGE EXTERNAL;
ALTER TABLE stored_files ALTER sealed_picture SET STORAGE EXTERNAL;

-- What the opaque id of a storage file stands for, so that links carry no names.
CREATE TABLE storage_paths (
  key text PRIMARY KEY,
  tenant_id text NOT NULL REFERENCES tenants,
  connector_id text NOT NULL,
  path text NOT NULL,
  -- WebDAV cannot tell that a file is encrypted; the Viewer notes the version that was.
  encrypted_version text
);

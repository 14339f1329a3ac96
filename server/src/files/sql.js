export const insertBlob = (db, id, expiresAt) =>
  db.query('INSERT INTO blobs (id, expires_at) VALUES ($1, $2)', [id, expiresAt]);

export const insertChunk = (db, blobId, position, sealedBytes) =>
  db.query('INSERT INTO blob_chunks (blob_id, position, sealed_bytes) VALUES ($1, $2, $3)', [
    blobId,
    position,
    sealedBytes,
  ]);

export const selectChunk = (db, blobId, position) =>
  db.row('SELECT sealed_bytes AS "sealedBytes" FROM blob_chunks WHERE blob_id = $1 AND position = $2', [
    blobId,
    position,
  ]);

export const deleteBlob = (db, id) => db.query('DELETE FROM blobs WHERE id = $1', [id]);

export const deleteExpiredBlobs = (db, now) => db.query('DELETE FROM blobs WHERE expires_at <= $1', [now]);

export const insertStoredFile = (db, { id, ownerId, details, sealedPicture }) =>
  db.query('INSERT INTO stored_files (id, owner_id, details, sealed_picture) VALUES ($1, $2, $3, $4)', [
    id,
    ownerId,
    details,
    sealedPicture,
  ]);

export const selectStoredFile = (db, id, ownerId, now) =>
  db.row(
    `SELECT details FROM stored_files JOIN blobs USING (id)
     WHERE id = $1 AND owner_id IS NOT DISTINCT FROM $2 AND (expires_at IS NULL OR expires_at > $3)`,
    [id, ownerId, now],
  );

export const selectPicture = (db, id) =>
  db.row('SELECT sealed_picture AS "sealedPicture" FROM stored_files WHERE id = $1', [id]);

/** Remembers what each key stands for, and gives those that were once found encrypted. */
export const insertStoragePaths = (db, tenantId, places) =>
  db.rows(
    `WITH added AS (
       INSERT INTO storage_paths (tenant_id, key, connector_id, path)
       SELECT $1, * FROM unnest($2::text[], $3::text[], $4::text[]) ORDER BY 2 ON CONFLICT DO NOTHING
     )
     SELECT key, encrypted_version AS version FROM storage_paths WHERE key = ANY($2) AND encrypted_version IS NOT NULL`,
    [
      tenantId,
      places.map(({ key }) => key),
      places.map(({ connector }) => connector.id),
      places.map(({ path }) => path),
    ],
  );

export const selectStoragePath = (db, tenantId, key) =>
  db.row(
    `SELECT connector_id AS "connectorId", path, encrypted_version AS "encryptedVersion"
     FROM storage_paths WHERE tenant_id = $1 AND key = $2`,
    [tenantId, key],
  );

export const markEncrypted = (db, key, version) =>
  db.query('UPDATE storage_paths SET encrypted_version = $2 WHERE key = $1', [key, version]);

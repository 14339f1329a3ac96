const RECORD = 'sealed_payload AS "sealedPayload", consumed';

export const upsertRecord = (db, { idHash, uidHash, sessionId, grantId, sealedPayload, expiresAt }) =>
  db.query(
    `INSERT INTO openid_records (id_hash, uid_hash, session_id, grant_id, sealed_payload, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id_hash) DO UPDATE SET sealed_payload = $5, expires_at = $6`,
    [idHash, uidHash, sessionId, grantId, sealedPayload, expiresAt],
  );

export const selectRecord = (db, idHash) => db.row(`SELECT ${RECORD} FROM openid_records WHERE id_hash = $1`, [idHash]);

export const selectRecordByUid = (db, uidHash) =>
  db.row(`SELECT ${RECORD} FROM openid_records WHERE uid_hash = $1`, [uidHash]);

/** Truthy for the one caller that consumed it. */
export const consumeRecord = (db, idHash) =>
  db.row('UPDATE openid_records SET consumed = true WHERE id_hash = $1 AND NOT consumed RETURNING true', [idHash]);

export const deleteRecord = (db, idHash) => db.query('DELETE FROM openid_records WHERE id_hash = $1', [idHash]);

export const deleteGrantRecords = (db, grantId) =>
  db.query('DELETE FROM openid_records WHERE grant_id = $1', [grantId]);

export const deleteExpiredRecords = (db, now) => db.query('DELETE FROM openid_records WHERE expires_at <= $1', [now]);

export const selectSignature = async (db, userId) =>
  (await db.row('SELECT signature FROM mail_signatures WHERE user_id = $1', [userId]))?.signature ?? '';

export const upsertSignature = (db, userId, signature) =>
  db.row(
    `INSERT INTO mail_signatures (user_id, signature) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET signature = $2 RETURNING signature`,
    [userId, signature],
  );

const THE_SEND = 'user_id = $1 AND client_id_hash = $2';

export const insertSend = (db, { userId, clientIdHash }, { digest, startedAt }) =>
  db.row(
    `INSERT INTO mail_sends (user_id, client_id_hash, digest, started_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING state`,
    [userId, clientIdHash, digest, startedAt],
  );

export const selectSend = (db, { userId, clientIdHash }) =>
  db.row(`SELECT state, digest, started_at AS "startedAt" FROM mail_sends WHERE ${THE_SEND}`, [userId, clientIdHash]);

export const setSendState = (db, { userId, clientIdHash }, state) =>
  db.query(`UPDATE mail_sends SET state = $3 WHERE ${THE_SEND}`, [userId, clientIdHash, state]);

/** With `startedAt`, only the try that began then. */
export const deleteSend = (db, { userId, clientIdHash }, startedAt) =>
  db.query(`DELETE FROM mail_sends WHERE ${THE_SEND} AND started_at = coalesce($3, started_at)`, [
    userId,
    clientIdHash,
    startedAt,
  ]);

export const insertUnfiledCopy = (db, { id, userId, messageId, draftId, sealedSource, date }) =>
  db.query(
    `INSERT INTO mail_unfiled_copies (id, user_id, message_id, draft_id, sealed_source, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, userId, messageId, draftId, sealedSource, date],
  );

export const claimUnfiledCopy = (db, userId, { now, nextTryAt }) =>
  db.row(
    `UPDATE mail_unfiled_copies SET next_try_at = $3
     WHERE id = (SELECT id FROM mail_unfiled_copies WHERE user_id = $1 AND next_try_at <= $2
                 ORDER BY sent_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, message_id AS "messageId", draft_id AS "draftId", sealed_source AS "sealedSource", sent_at AS date`,
    [userId, now, nextTryAt],
  );

export const deleteUnfiledCopy = (db, id) => db.query('DELETE FROM mail_unfiled_copies WHERE id = $1', [id]);

export async function deleteSendsBefore(db, instant) {
  await db.query('DELETE FROM mail_sends WHERE started_at < $1', [instant]);
  await db.query('DELETE FROM mail_unfiled_copies WHERE sent_at < $1', [instant]);
}

export const insertLink = (db, { linkHash, userId, sessionId, sealedState, expiresAt }) =>
  db.query(
    'INSERT INTO connector_links (link_hash, user_id, session_id, sealed_state, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [linkHash, userId, sessionId, sealedState, expiresAt],
  );

export const selectOpenLink = (db, linkHash, now) =>
  db.row(
    `SELECT session_id AS "sessionId", sealed_state AS "sealedState" FROM connector_links
     WHERE link_hash = $1 AND code_hash IS NULL AND expires_at > $2`,
    [linkHash, now],
  );

export const addWrongPasswords = (db, linkHash, count) =>
  db.query('UPDATE connector_links SET wrong_passwords = wrong_passwords + $2 WHERE link_hash = $1', [linkHash, count]);

export async function countWrongPasswords(db, userId, now) {
  const { count } = await db.row(
    'SELECT sum(wrong_passwords)::int AS count FROM connector_links WHERE user_id = $1 AND expires_at > $2',
    [userId, now],
  );
  return count;
}

export const closeLink = (db, linkHash, { codeHash, sealedState }) =>
  db.row(
    `UPDATE connector_links SET code_hash = $2, sealed_state = $3 WHERE link_hash = $1 AND code_hash IS NULL
     RETURNING link_hash`,
    [linkHash, codeHash, sealedState],
  );

/** The state that a code stands for, once. The row stays, without it, for its count of wrong passwords. */
export const redeemLink = (db, { codeHash, sessionId, now, sealedNothing }) =>
  db.row(
    `UPDATE connector_links link SET redeemed = true, sealed_state = $4 FROM connector_links before
     WHERE before.link_hash = link.link_hash AND link.code_hash = $1 AND link.session_id = $2
       AND link.expires_at > $3 AND NOT link.redeemed
     RETURNING before.sealed_state AS "sealedState"`,
    [codeHash, sessionId, now, sealedNothing],
  );

export const deleteExpiredLinks = (db, now) => db.query('DELETE FROM connector_links WHERE expires_at <= $1', [now]);

export const upsertCode = (db, { userId, purpose, channel, codeHash, expiresAt }) =>
  db.query(
    `INSERT INTO sign_in_codes (user_id, purpose, channel, code_hash, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, purpose) DO UPDATE SET channel = $3, code_hash = $4, expires_at = $5, tries = 0`,
    [userId, purpose, channel, codeHash, expiresAt],
  );

export async function spendTry(db, { userId, purpose, tries, now }) {
  const row = await db.row(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE user_id = $1 AND purpose = $2 AND tries < $3 AND expires_at > $4 RETURNING code_hash`,
    [userId, purpose, tries, now],
  );
  return row?.code_hash;
}

export const deleteCode = (db, userId, codeHash) =>
  db.row('DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2 RETURNING channel', [userId, codeHash]);

export const deleteCodesOf = (db, userId) => db.query('DELETE FROM sign_in_codes WHERE user_id = $1', [userId]);

export const deleteExpiredCodes = (db, now) => db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);

import { prepared } from '../platform/database.js';
import { USER } from './usersSql.js';

const SIGNED_IN = `SELECT ${USER}, sessions.id AS "sessionId", expires_at AS "expiresAt",
    last_active_at AS "lastActiveAt", previous_token_hash IS NOT NULL AS "justRefreshed"
  FROM sessions JOIN users ON users.id = user_id WHERE NOT disabled AND expires_at > $2`;

const SIGNED_IN_BY_TOKEN = prepared(`${SIGNED_IN} AND token_hash = $1 AND token_expires_at > $2`);

const toSignedIn = ({ sessionId, expiresAt, lastActiveAt, justRefreshed, ...user }) => ({
  session: { id: sessionId, expiresAt, lastActiveAt, justRefreshed },
  user,
});

export const selectByToken = async (db, tokenHash, now) =>
  (await db.rows(SIGNED_IN_BY_TOKEN, [tokenHash, now])).map(toSignedIn)[0];

export const selectByIds = async (db, ids, now) =>
  (await db.rows(`${SIGNED_IN} AND sessions.id = ANY ($1)`, [ids, now])).map(toSignedIn);

export const insertSession = (db, { id, userId, tokenHash, tokenExpiresAt, now, expiresAt }) =>
  db.query(
    `INSERT INTO sessions (id, user_id, token_hash, token_expires_at, started_at, last_active_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $5, $6)`,
    [id, userId, tokenHash, tokenExpiresAt, now, expiresAt],
  );

export const markTokenUsed = (db, tokenHash, now) =>
  db.query('UPDATE sessions SET last_active_at = $2, previous_token_hash = NULL WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);

export const replaceToken = (db, presentedHash, { tokenHash, tokenExpiresAt, now }) =>
  db.row(
    `UPDATE sessions SET previous_token_hash = $1, token_hash = $2, token_expires_at = $3
     FROM users WHERE users.id = user_id AND NOT disabled AND expires_at > $4
       AND (token_hash = $1 OR previous_token_hash = $1)
     RETURNING tenant_id AS "tenantId"`,
    [presentedHash, tokenHash, tokenExpiresAt, now],
  );

export const deleteByToken = (db, tokenHash) =>
  db.row(
    `DELETE FROM sessions USING users WHERE users.id = user_id AND (token_hash = $1 OR previous_token_hash = $1)
     RETURNING tenant_id AS "tenantId", user_id AS "userId"`,
    [tokenHash],
  );

export const deleteExpiredSessions = (db, now) => db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);

export const deleteSessionsOf = (db, userId) => db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);

import { prepared } from '../platform/database.js';
import { PAGE_FETCH } from '../platform/paging.js';
import { accessVersionOf } from '../tenants/index.js';
import { USER } from './usersSql.js';

const SIGNED_IN = `SELECT ${USER}, sessions.id AS "sessionId", expires_at AS "expiresAt",
    last_active_at AS "lastActiveAt", previous_token_hash IS NOT NULL AS "justRefreshed",
    started_at AS "startedAt", ${accessVersionOf('users.tenant_id')} AS "accessVersion"
  FROM sessions JOIN users ON users.id = user_id WHERE NOT disabled AND expires_at > $2`;

const SIGNED_IN_BY_TOKEN = prepared(`${SIGNED_IN} AND token_hash = $1 AND token_expires_at > $2`);
const SIGNED_IN_BY_IDS = prepared(`${SIGNED_IN} AND sessions.id = ANY ($1)`);

const toSignedIn = ({ sessionId, startedAt, expiresAt, lastActiveAt, justRefreshed, accessVersion, ...user }) => ({
  session: { id: sessionId, startedAt, expiresAt, lastActiveAt, justRefreshed, accessVersion },
  user,
});

export const selectByToken = async (db, tokenHash, now) =>
  (await db.rows(SIGNED_IN_BY_TOKEN, [tokenHash, now])).map(toSignedIn)[0];

export const selectByIds = async (db, ids, now) => (await db.rows(SIGNED_IN_BY_IDS, [ids, now])).map(toSignedIn);

export const selectDevices = (db, userId, now, [beforeStart, beforeId] = ['infinity', '']) =>
  db.rows(
    `SELECT id, device_name AS name, platform, started_at AS "startedAt", last_active_at AS "lastActiveAt"
     FROM sessions WHERE user_id = $1 AND expires_at > $2 AND (started_at, id) < ($3, $4)
     ORDER BY started_at DESC, id DESC LIMIT ${PAGE_FETCH}`,
    [userId, now, beforeStart, beforeId],
  );

export const insertSession = (db, { id, userId, tokenHash, tokenExpiresAt, now, expiresAt, device, passwordHash }) =>
  db.row(
    `INSERT INTO sessions
       (id, user_id, token_hash, token_expires_at, started_at, last_active_at, expires_at, device_name, platform)
     SELECT $1, id, $3, $4, $5, $5, $6, $7, $8 FROM users
     WHERE id = $2 AND NOT disabled AND ($9::text IS NULL OR password_hash = $9) FOR SHARE
     RETURNING id`,
    [id, userId, tokenHash, tokenExpiresAt, now, expiresAt, device?.name, device?.platform, passwordHash],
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

export async function deleteSessionsOf(db, userId, { sessionId, exceptSessionId }) {
  const { rowCount } = await db.query(
    'DELETE FROM sessions WHERE user_id = $1 AND id = coalesce($2, id) AND id IS DISTINCT FROM $3',
    [userId, sessionId, exceptSessionId],
  );
  return rowCount;
}

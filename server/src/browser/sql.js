import { prepared } from '../platform/database.js';
import { PAGE_FETCH } from '../platform/paging.js';

export const insertTicket = (db, { ticketHash, sessionId, redeemUrl, sealedTarget, expiresAt }) =>
  db.query('INSERT INTO web_tickets VALUES ($1, $2, $3, $4, $5)', [
    ticketHash,
    sessionId,
    redeemUrl,
    sealedTarget,
    expiresAt,
  ]);

export const takeTicket = (db, ticketHash, redeemUrl, now) =>
  db.row(
    `DELETE FROM web_tickets WHERE ticket_hash = $1 AND redeem_url = $2 AND expires_at > $3
     RETURNING session_id AS "sessionId", sealed_target AS "sealedTarget"`,
    [ticketHash, redeemUrl, now],
  );

export const deleteExpiredTickets = (db, now) => db.query('DELETE FROM web_tickets WHERE expires_at <= $1', [now]);

export const insertPass = (db, passHash, sessionId) =>
  db.query('INSERT INTO web_passes VALUES ($1, $2)', [passHash, sessionId]);

const SESSION_OF_PASS = prepared('SELECT session_id FROM web_passes WHERE pass_hash = $1');

export const selectSessionOfPass = async (db, passHash) => (await db.row(SESSION_OF_PASS, [passHash]))?.session_id;

export const selectSigningKey = async (db, tenantId) =>
  (await db.row('SELECT sealed_key FROM signing_keys WHERE tenant_id = $1', [tenantId]))?.sealed_key;

/** Gives the tenant's key: this one, unless another process stored its own first. */
export async function keepFirstSigningKey(db, tenantId, sealedKey) {
  await db.query('INSERT INTO signing_keys VALUES ($1, $2) ON CONFLICT DO NOTHING', [tenantId, sealedKey]);
  return selectSigningKey(db, tenantId);
}

export const selectBookmarks = (db, userId, url, [afterTitle, afterId] = ['', '']) =>
  db.rows(
    `SELECT id, url, title FROM bookmarks WHERE user_id = $1 AND ($2::text IS NULL OR url = $2) AND (title, id) > ($3, $4)
     ORDER BY title, id LIMIT ${PAGE_FETCH}`,
    [userId, url, afterTitle, afterId],
  );

export const upsertBookmark = (db, { id, userId, url, title }) =>
  db.row(
    `INSERT INTO bookmarks VALUES ($1, $2, $3, $4) ON CONFLICT (user_id, url) DO UPDATE SET title = $4
     RETURNING id, url, title`,
    [id, userId, url, title],
  );

export const deleteBookmark = (db, userId, id) =>
  db.row('DELETE FROM bookmarks WHERE user_id = $1 AND id = $2 RETURNING id', [userId, id]);

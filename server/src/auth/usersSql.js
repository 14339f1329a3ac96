import { containing } from '../platform/like.js';
import { PAGE_FETCH } from '../platform/paging.js';

export const USER = `users.id, users.tenant_id AS "tenantId", users.email, users.display_name AS "displayName",
  users.role, users.directory_person_id AS "directoryPersonId", users.disabled, users.preferences`;

// What only the person and their administrators see.
const ACCOUNT = `${USER}, users.mobile, users.password_hash IS NOT NULL AS "hasPassword"`;

export const insertUser = (db, user) =>
  db.row(
    `INSERT INTO users (id, tenant_id, email, display_name, search_text, role, password_hash, mobile)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (tenant_id, email) DO NOTHING RETURNING ${USER}`,
    [user.id, user.tenantId, user.email, user.displayName, user.searchText, user.role, user.passwordHash, user.mobile],
  );

export const findAccount = (db, tenantId, id) =>
  db.row(`SELECT ${ACCOUNT} FROM users WHERE tenant_id = $1 AND id = $2`, [tenantId, id]);

export const findUsers = async (db, tenantId, ids) =>
  ids.length > 0 ? db.rows(`SELECT ${USER} FROM users WHERE tenant_id = $1 AND id = ANY ($2)`, [tenantId, ids]) : [];

export const findUserByEmail = (db, tenantId, email) =>
  db.row(`SELECT ${USER} FROM users WHERE tenant_id = $1 AND email = $2`, [tenantId, email.trim().toLowerCase()]);

export const findUsersByEmail = (db, tenantId, emails) =>
  db.rows(`SELECT ${USER} FROM users WHERE tenant_id = $1 AND email = ANY ($2)`, [tenantId, emails]);

export const findPasswordHash = async (db, userId) =>
  (await db.row('SELECT password_hash FROM users WHERE id = $1 AND NOT disabled', [userId]))?.password_hash;

const searchFor =
  (columns, condition) =>
  (db, tenantId, terms, [afterName, afterId] = ['', '']) =>
    db.rows(
      `SELECT ${columns} FROM users
       WHERE tenant_id = $1 AND ${condition} AND (display_name, id) > ($3, $4) AND search_text LIKE ALL ($2)
       ORDER BY display_name, id LIMIT ${PAGE_FETCH}`,
      [tenantId, terms.map(containing), afterName, afterId],
    );

export const selectColleagues = searchFor('id, display_name AS "displayName", email', 'NOT disabled');
export const selectAccounts = searchFor(ACCOUNT, 'true');

/** Sets each `{email, personId}` on the user with that email. A null `personId` unlinks. */
export const linkUsersToPeople = (db, tenantId, links) =>
  db.query(
    `UPDATE users SET directory_person_id = link.person_id
     FROM unnest($2::text[], $3::text[]) link (email, person_id)
     WHERE tenant_id = $1 AND users.email = link.email AND directory_person_id IS DISTINCT FROM link.person_id`,
    [tenantId, links.map(({ email }) => email), links.map(({ personId }) => personId)],
  );

export const updateUser = (db, { id, displayName, searchText, role, mobile, disabled }) =>
  db.row(
    `UPDATE users SET display_name = $2, search_text = $3, role = $4, mobile = $5, disabled = $6
     WHERE id = $1 RETURNING ${ACCOUNT}`,
    [id, displayName, searchText, role, mobile, disabled],
  );

export const updatePassword = (db, id, passwordHash) =>
  db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [id, passwordHash]);

export const mergePreferences = async (db, id, changed) =>
  (await db.row('UPDATE users SET preferences = preferences || $2 WHERE id = $1 RETURNING preferences', [id, changed]))
    .preferences;

/** Holds a lock until the commit, so that two administrators cannot remove each other at once. */
export async function isLastAdministrator(tx, tenantId, userId) {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('inro administrators'), hashtext($1))`, [tenantId]);
  const admins = await tx.rows(
    `SELECT id FROM users WHERE tenant_id = $1 AND role = 'admin' AND NOT disabled LIMIT 2`,
    [tenantId],
  );
  return admins.length === 1 && admins[0].id === userId;
}

import { prepared } from '../platform/database.js';

export const upsertAccount = (db, { id, tenantId, connectorId, userId, hosts, sealedSecret }) =>
  db.query(
    `INSERT INTO connector_accounts (id, tenant_id, connector_id, user_id, hosts, sealed_secret)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (tenant_id, connector_id, coalesce(user_id, ''))
     DO UPDATE SET id = $1, hosts = $5, sealed_secret = $6, stale = false, refused_sessions = DEFAULT,
       refreshing_until = DEFAULT`,
    [id, tenantId, connectorId, userId, hosts, sealedSecret],
  );

const ACCOUNT = prepared(
  `SELECT id, sealed_secret AS "sealedSecret", stale, refused_sessions AS "refusedSessions" FROM connector_accounts
   WHERE tenant_id = $1 AND connector_id = $2 AND coalesce(user_id, '') IN ($3, '') AND hosts = $4
   ORDER BY user_id NULLS LAST`,
);

/** The person's own account, else the company's. */
export const selectAccount = (db, { tenantId, connectorId, userId, hosts }) =>
  db.row(ACCOUNT, [tenantId, connectorId, userId, hosts]);

export const selectAccounts = (db, { tenantId, connectorId }) =>
  db.rows(
    'SELECT user_id AS "userId", hosts, stale FROM connector_accounts WHERE tenant_id = $1 AND connector_id = $2',
    [tenantId, connectorId],
  );

export const deleteAccount = (db, { tenantId, connectorId, userId = '' }) =>
  db.row(
    `DELETE FROM connector_accounts WHERE tenant_id = $1 AND connector_id = $2 AND coalesce(user_id, '') = $3
     RETURNING id`,
    [tenantId, connectorId, userId],
  );

export const deleteAccountsOf = (db, { tenantId, id }) =>
  db.query('DELETE FROM connector_accounts WHERE tenant_id = $1 AND user_id = $2', [tenantId, id]);

export const markAccountStale = (db, id, sessionId) =>
  db.query(
    'UPDATE connector_accounts SET stale = true, refused_sessions = array_append(refused_sessions, $2) WHERE id = $1',
    [id, sessionId],
  );

/** `{isMine, sealedSecret}`. The turn lapses by itself, in case its process dies. */
export const takeRefreshTurn = (db, id) =>
  db.row(
    `WITH taken AS (
       UPDATE connector_accounts SET refreshing_until = now() + interval '70 seconds'
       WHERE id = $1 AND refreshing_until < now() RETURNING sealed_secret
     )
     SELECT EXISTS (TABLE taken) AS "isMine", (TABLE taken) AS "sealedSecret" FROM connector_accounts WHERE id = $1`,
    [id],
  );

export const endRefreshTurn = (db, id, sealedSecret) =>
  db.query('UPDATE connector_accounts SET refreshing_until = DEFAULT, sealed_secret = $2 WHERE id = $1', [
    id,
    sealedSecret,
  ]);

export const upsertClientSecret = (db, { tenantId, connectorId, issuer, sealedSecret }) =>
  db.query(
    `INSERT INTO connector_client_secrets (tenant_id, connector_id, issuer, sealed_secret) VALUES ($1, $2, $3, $4)
     ON CONFLICT (tenant_id, connector_id) DO UPDATE SET issuer = $3, sealed_secret = $4`,
    [tenantId, connectorId, issuer, sealedSecret],
  );

export const selectClientSecret = (db, { tenantId, connectorId, issuer }) =>
  db.row(
    `SELECT sealed_secret AS "sealedSecret" FROM connector_client_secrets
     WHERE tenant_id = $1 AND connector_id = $2 AND issuer = $3`,
    [tenantId, connectorId, issuer],
  );

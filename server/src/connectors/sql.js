export const upsertAccount = (db, { id, tenantId, connectorId, userId, hosts, sealedSecret }) =>
  db.query(
    `INSERT INTO connector_accounts (id, tenant_id, connector_id, user_id, hosts, sealed_secret)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (tenant_id, connector_id, coalesce(user_id, ''))
     DO UPDATE SET id = $1, hosts = $5, sealed_secret = $6, stale = false`,
    [id, tenantId, connectorId, userId, hosts, sealedSecret],
  );

/** The person's own account, else the company's. */
export const selectAccount = (db, { tenantId, connectorId, userId, hosts }) =>
  db.row(
    `SELECT id, sealed_secret AS "sealedSecret", stale FROM connector_accounts
     WHERE tenant_id = $1 AND connector_id = $2 AND coalesce(user_id, '') IN ($3, '') AND hosts = $4
     ORDER BY user_id NULLS LAST`,
    [tenantId, connectorId, userId, hosts],
  );

export const markAccountStale = (db, id) => db.query('UPDATE connector_accounts SET stale = true WHERE id = $1', [id]);

export const selectSettings = (db, tenantId) =>
  db.row(
    `SELECT issuer, client_id AS "clientId", sealed_secret AS "sealedSecret",
       trust_unverified_email AS "trustUnverifiedEmail"
     FROM sso_settings WHERE tenant_id = $1`,
    [tenantId],
  );

export const upsertSettings = (db, tenantId, { issuer, clientId, sealedSecret, trustUnverifiedEmail }) =>
  db.query(
    `INSERT INTO sso_settings (tenant_id, issuer, client_id, sealed_secret, trust_unverified_email)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (tenant_id)
     DO UPDATE SET issuer = $2, client_id = $3, sealed_secret = $4, trust_unverified_email = $5`,
    [tenantId, issuer, clientId, sealedSecret, trustUnverifiedEmail],
  );

export const deleteSettings = (db, tenantId) =>
  db.row('DELETE FROM sso_settings WHERE tenant_id = $1 RETURNING issuer', [tenantId]);

export const insertFlow = (db, { verifierHash, tenantId, state, nonce, returnUrl, expiresAt }) =>
  db.query(
    `INSERT INTO sso_flows (verifier_hash, tenant_id, state, nonce, return_url, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [verifierHash, tenantId, state, nonce, returnUrl, expiresAt],
  );

export const selectFlow = (db, { tenantId, state, now }) =>
  db.row('SELECT return_url AS "returnUrl" FROM sso_flows WHERE tenant_id = $1 AND state = $2 AND expires_at > $3', [
    tenantId,
    state,
    now,
  ]);

export const takeFlow = (db, { tenantId, verifierHash, now }) =>
  db.row(
    'DELETE FROM sso_flows WHERE tenant_id = $1 AND verifier_hash = $2 AND expires_at > $3 RETURNING state, nonce',
    [tenantId, verifierHash, now],
  );

export const deleteFlowsOf = (db, tenantId) => db.query('DELETE FROM sso_flows WHERE tenant_id = $1', [tenantId]);

export const deleteExpiredFlows = (db, now) => db.query('DELETE FROM sso_flows WHERE expires_at <= $1', [now]);

export const selectIdentity = (db, { tenantId, issuer, subject }) =>
  db.row('SELECT user_id AS "userId" FROM sso_identities WHERE tenant_id = $1 AND issuer = $2 AND subject = $3', [
    tenantId,
    issuer,
    subject,
  ]);

/** Gives nothing if the user already has another subject at this issuer. */
export const insertIdentity = (db, { tenantId, issuer, subject }, userId) =>
  db.row(
    `INSERT INTO sso_identities (tenant_id, issuer, subject, user_id) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING user_id`,
    [tenantId, issuer, subject, userId],
  );

export const deleteIdentitiesOf = (db, userId) => db.query('DELETE FROM sso_identities WHERE user_id = $1', [userId]);

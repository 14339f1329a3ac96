import { prepared } from '../platform/database.js';

const TENANT = `id, code, name, region,
  private_networks::text[] AS "privateNetworks", contract_active AS "contractActive"`;

const TENANT_BY_ID = prepared(`SELECT ${TENANT} FROM tenants WHERE id = $1`);

export const findTenant = (db, id) => db.row(TENANT_BY_ID, [id]);

export const findTenantByCode = (db, code) =>
  db.row(`SELECT ${TENANT} FROM tenants WHERE code = $1`, [code.trim().toUpperCase()]);

export const listTenants = (db) => db.rows(`SELECT ${TENANT} FROM tenants ORDER BY code`);

export const insertTenant = (db, { id, code, name, region, privateNetworks }) =>
  db.row(
    `INSERT INTO tenants (id, code, name, region, private_networks)
     VALUES ($1, $2, $3, $4, ARRAY(SELECT network(given) FROM unnest($5::inet[]) given))
     ON CONFLICT (code) DO NOTHING RETURNING ${TENANT}`,
    [id, code, name, region, privateNetworks],
  );

export const updateTenant = (db, id, { name, privateNetworks }) =>
  db.row(
    `UPDATE tenants SET name = coalesce($2, name),
       private_networks = ARRAY(SELECT network(given) FROM unnest(coalesce($3::inet[], private_networks)) given)
     WHERE id = $1 RETURNING ${TENANT}`,
    [id, name, privateNetworks],
  );

/** Holds a lock until the commit, so that two tenants cannot take one range at once. */
export async function findNetworkOverlap(tx, tenantId, networks) {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('inro private networks'))`);
  return tx.row(
    `SELECT code, taken::text AS network FROM tenants, unnest(private_networks) taken, unnest($2::inet[]) wanted
     WHERE id <> $1 AND taken && wanted AND NOT (taken <<= ANY ($3::inet[]) OR wanted <<= ANY ($3::inet[]))`,
    [tenantId, networks, ['127.0.0.0/8', '::1/128']],
  );
}

export const updateContract = (db, id, active) =>
  db.row(`UPDATE tenants SET contract_active = $2 WHERE id = $1 RETURNING ${TENANT}`, [id, active]);

/** An expression for another domain's query, so that checking a token stays one round trip. */
export const accessVersionOf = (tenantIdColumn) =>
  `(SELECT access_version FROM tenants WHERE tenants.id = ${tenantIdColumn})`;

export const raiseAccessVersion = (db, id) =>
  db.query('UPDATE tenants SET access_version = access_version + 1 WHERE id = $1', [id]);

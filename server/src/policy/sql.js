import { PAGE_FETCH } from '../platform/paging.js';

export const toPolicy = ({ id, version, rules }) => ({ id, version, ...rules });

export const selectCurrent = (db, tenantId) =>
  db.row(
    'SELECT id, version, rules FROM policies JOIN policy_versions USING (tenant_id, version) WHERE tenant_id = $1',
    [tenantId],
  );

export const currentPolicy = async (db, tenantId) => toPolicy(await selectCurrent(db, tenantId));

/** Holds off other changes until the commit. Read the rules in a later statement, which sees the last change. */
export const lockPolicy = (tx, tenantId) =>
  tx.query('SELECT FROM policies WHERE tenant_id = $1 FOR UPDATE', [tenantId]);

export const insertVersion = (db, { tenantId, id, version, rules, author, restoredFrom, createdAt }) =>
  db.query(
    `WITH head AS (
       INSERT INTO policies (tenant_id, id, version) VALUES ($1, $2, $3)
       ON CONFLICT (tenant_id) DO UPDATE SET version = $3
     )
     INSERT INTO policy_versions (tenant_id, version, rules, author, restored_from, created_at)
     VALUES ($1, $3, $4, $5, $6, $7)`,
    [tenantId, id, version, rules, author, restoredFrom, createdAt],
  );

export const selectRules = async (db, tenantId, version) =>
  (await db.row('SELECT rules FROM policy_versions WHERE tenant_id = $1 AND version = $2', [tenantId, version]))?.rules;

export const selectVersions = (db, tenantId, below) =>
  db.rows(
    `SELECT kept.version, kept.author, kept.restored_from AS "restoredFrom", kept.created_at AS "createdAt",
       kept.rules, coalesce(earlier.rules, kept.rules) AS "earlierRules"
     FROM policy_versions kept
     LEFT JOIN policy_versions earlier ON earlier.tenant_id = kept.tenant_id AND earlier.version = kept.version - 1
     WHERE kept.tenant_id = $1 AND ($2::integer IS NULL OR kept.version < $2)
     ORDER BY kept.version DESC LIMIT ${PAGE_FETCH}`,
    [tenantId, below],
  );

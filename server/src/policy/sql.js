import { prepared } from '../platform/database.js';

const POLICY_OF_TENANT = prepared('SELECT id, version, rules FROM policies WHERE tenant_id = $1');

const toPolicy = ({ id, version, rules }) => ({ id, version, ...rules });

export const currentPolicy = async (db, tenantId) => toPolicy(await db.row(POLICY_OF_TENANT, [tenantId]));

export const lockRules = async (tx, tenantId) =>
  (await tx.row('SELECT rules FROM policies WHERE tenant_id = $1 FOR UPDATE', [tenantId])).rules;

export const insertPolicy = (db, { id, tenantId, rules }) =>
  db.query('INSERT INTO policies (id, tenant_id, version, rules) VALUES ($1, $2, 1, $3)', [id, tenantId, rules]);

export const replaceRules = async (db, tenantId, rules) =>
  toPolicy(
    await db.row('UPDATE policies SET version = version + 1, rules = $2 WHERE tenant_id = $1 RETURNING *', [
      tenantId,
      rules,
    ]),
  );

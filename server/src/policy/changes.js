import { initialPolicy, policySchema } from '@inro/rules/policy.js';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { validate } from '../platform/problem.js';
import { announceAccessChange } from '../tenants/index.js';
import { insertPolicy, lockRules, replaceRules } from './sql.js';

export const startPolicy = (_services, tx, tenant) =>
  insertPolicy(tx, { id: newId(), tenantId: tenant.id, rules: initialPolicy });

export const changePolicy = (services, by, patch) =>
  services.db.transaction(async (tx) => {
    const tenantId = by.tenant.id;
    const before = await lockRules(tx, tenantId);
    const rules = validate(policySchema, { ...before, ...patch, features: { ...before.features, ...patch.features } });
    const policy = await replaceRules(tx, tenantId, rules);
    await recordAudit(tx, by, 'policy.changed', { version: policy.version });
    await announceAccessChange(services, tx, { tenantId });
    return policy;
  });

import { initialPolicy, policySchema } from '@inro/rules/policy.js';
import { z } from 'zod';
import { recordAudit } from '../audit/index.js';
import { newId } from '../platform/ids.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { Problem, validate } from '../platform/problem.js';
import { announceAccessChange } from '../tenants/index.js';
import { difference } from './difference.js';
import { insertVersion, lockPolicy, selectCurrent, selectRules, selectVersions, toPolicy } from './sql.js';

export const versionSchema = z.coerce.number().pipe(z.int32().min(1));

const patchSchema = policySchema.extend({ features: policySchema.shape.features.partial() }).partial();

const authorOf = ({ user }) => user && { id: user.id, displayName: user.displayName, email: user.email };

export const startPolicy = ({ clock }, tx, tenant) =>
  insertVersion(tx, {
    tenantId: tenant.id,
    id: newId(),
    version: 1,
    rules: initialPolicy,
    createdAt: new Date(clock.now()),
  });

/**
 * Lays `patch` over the rules in force, as the next version, and gives the new policy. With `dryRun` it keeps nothing
 * and gives `{dryRun, version, changes}`. With `ifVersion` it is refused unless that version is in force.
 */
export async function changePolicy(services, by, patch, { dryRun, ifVersion, restoredFrom } = {}) {
  const { features, ...fields } = validate(patchSchema, patch);
  const tenantId = by.tenant.id;
  return services.db.transaction(async (tx) => {
    await lockPolicy(tx, tenantId);
    const { id, version, rules: before } = await selectCurrent(tx, tenantId);
    if (ifVersion && ifVersion !== version) {
      throw new Problem('conflict', { message: `The policy is at version ${version}, not ${ifVersion}.` });
    }
    const rules = validate(policySchema, { ...before, ...fields, features: { ...before.features, ...features } });
    const changes = difference(before, rules);
    if (dryRun) return { dryRun, version, changes };

    const next = { id, version: version + 1, rules };
    const createdAt = new Date(services.clock.now());
    await insertVersion(tx, { ...next, tenantId, author: authorOf(by), restoredFrom, createdAt });
    const changed = changes.map(({ field }) => field);
    await recordAudit(tx, by, 'policy.changed', { version: next.version, fields: changed, restoredFrom });
    await announceAccessChange(services, tx, { tenantId });
    return toPolicy(next);
  });
}

/** Brings back an earlier version's rules as the next version, because apps accept only a higher one. */
export async function rollBackPolicy(services, by, version, options) {
  const rules = await selectRules(services.db, by.tenant.id, version);
  if (!rules) throw new Problem('not_found', { message: `The policy has no version ${version}.` });
  return changePolicy(services, by, rules, { ...options, restoredFrom: version });
}

export async function policyHistory({ db }, { tenant }, cursor) {
  const rows = await selectVersions(db, tenant.id, decodeCursor(cursor, versionSchema));
  const entries = rows.map(({ rules, earlierRules, ...entry }) => ({
    ...entry,
    changes: difference(earlierRules, rules),
  }));
  return toPage(entries, (entry) => entry.version);
}

import { perProcess } from '../platform/process.js';
import { currentPolicy } from '../policy/index.js';
import { findTenant } from '../tenants/index.js';
import { selectExtraTime } from './extraTimeSql.js';

const companiesOf = perProcess(() => new Map());

async function loadCompany(db, tenantId) {
  const [tenant, policy, grants] = await Promise.all([
    findTenant(db, tenantId),
    currentPolicy(db, tenantId),
    selectExtraTime(db, tenantId),
  ]);
  return { tenant, policy, extraTime: new Map(grants.map(({ userId, until }) => [userId, until.getTime()])) };
}

/**
 * The query that finds a session also reads its company's access version, which every change raises in its own
 * transaction. So a company kept under that version is never stale, whether or not this process heard of the change.
 */
function companyAt(services, tenantId, version) {
  const companies = companiesOf(services);
  if (!companies.has(tenantId) || companies.get(tenantId).version !== version) {
    const loading = loadCompany(services.db, tenantId);
    loading.catch(() => companies.delete(tenantId));
    companies.set(tenantId, { version, loading });
  }
  return companies.get(tenantId).loading;
}

/** Adds what the gate judges by to `{session, user}`. `tenant` and `policy` are shared: do not change them. */
export async function actorOf(services, { session, user }) {
  const { tenant, policy, extraTime } = await companyAt(services, user.tenantId, session.accessVersion);
  return { session, user, tenant, policy, extraTimeUntil: extraTime.get(user.id), judgedAt: services.clock.now() };
}

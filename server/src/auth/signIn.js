import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { findTenantByCode } from '../tenants/index.js';
import { passwordMatches } from './passwords.js';
import { startSession } from './sessions.js';
import { findPasswordHash, findUserByEmail } from './usersSql.js';

export async function signInWithPassword(services, { tenantCode, email, password }) {
  const { db } = services;
  const tenant = await findTenantByCode(db, tenantCode);
  const user = await findUserByEmail(db, tenant?.id, email);
  if (!(await passwordMatches(await findPasswordHash(db, user?.id), password)))
    throw new Problem('invalid_credentials');
  if (!tenant.contractActive) throw new Problem('contract_inactive');
  await recordAudit(db, { tenant, user }, 'signIn.succeeded', { method: 'password' });
  return startSession(services, user);
}

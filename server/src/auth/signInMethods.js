import { found, Problem } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { currentPolicy } from '../policy/index.js';
import { findTenantByCode } from '../tenants/index.js';
import { limitFailures } from './signInLimits.js';

/** `{isSetUp(services, tenant), identify(services, tenant, sso)}`, from the domain that speaks OpenID Connect. */
export const singleSignOnOf = (services) => contributions(services, 'singleSignOn')[0];

/** What Sign-in shows once it has a company code. A wrong one is a failed sign-in, so nobody can list the companies. */
export async function describeCompany(services, { tenantCode, address }) {
  const tenant = found(
    await limitFailures(services, { account: { tenantCode }, address }, () =>
      findTenantByCode(services.db, tenantCode),
    ),
  );
  const { signInMethods } = await currentPolicy(services.db, tenant.id);
  const hasSso = await singleSignOnOf(services).isSetUp(services, tenant);
  return {
    code: tenant.code,
    name: tenant.name,
    signInMethods: signInMethods.filter((method) => method !== 'sso' || hasSso),
  };
}

/** The `{tenant, policy}` of a company that allows this way of signing in. Both are missing for an unknown code. */
export async function companyAllowing({ db }, method, tenantCode) {
  const tenant = await findTenantByCode(db, tenantCode);
  const policy = tenant && (await currentPolicy(db, tenant.id));
  if (policy && !policy.signInMethods.includes(method)) throw new Problem('sign_in_method_disabled');
  return { tenant, policy };
}

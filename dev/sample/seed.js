import { addUser, findUserByEmail } from '../../server/src/auth/index.js';
import { changePolicy } from '../../server/src/policy/index.js';
import { createTenant, findTenantByCode } from '../../server/src/tenants/index.js';
import { SAMPLE_PASSWORD, sampleCompanies } from './companies.js';

async function createCompanies(services) {
  for (const { code, name, policy, people } of Object.values(sampleCompanies)) {
    const tenant = await createTenant(services, { code, name, privateNetworks: ['127.0.0.0/8'] });
    await changePolicy(services, { tenant }, policy);
    for (const { email, displayName, role } of people) {
      await addUser(services, { tenant }, { email, displayName, role, password: SAMPLE_PASSWORD });
    }
  }
}

/** Each sample company with its `tenant`, and its `users` by handle. */
export async function loadCompanies({ db }) {
  const companies = {};
  for (const [key, company] of Object.entries(sampleCompanies)) {
    const tenant = await findTenantByCode(db, company.code);
    const users = await Promise.all(
      company.people.map(async ({ handle, email }) => [handle, await findUserByEmail(db, tenant.id, email)]),
    );
    companies[key] = { ...company, tenant, users: Object.fromEntries(users) };
  }
  return companies;
}

export async function seedOnce(services, systems) {
  if (await findTenantByCode(services.db, sampleCompanies.aozora.code)) return;
  await createCompanies(services);
  const companies = await loadCompanies(services);
  for (const { seed } of systems) await seed?.(services, companies);
}

import { companyAppTypes } from '@inro/rules/companyApps.js';
import { contributions } from '../platform/process.js';
import { AccountRejected } from './accounts.js';
import { accountFetch } from './http.js';

async function checkOverHttp(services, tenant, connector, account) {
  const request = companyAppTypes.includes(connector.type) ? {} : { method: 'PROPFIND', headers: { depth: '0' } };
  const response = await accountFetch(services, tenant, connector, account)(connector.baseUrl, request);
  await response.body?.cancel();
  if (response.status === 403) throw new AccountRejected();
}

/**
 * Tries an account before it is kept, and throws AccountRejected if the system refuses it. A domain whose connector
 * needs more than one HTTP request contributes `accountChecks: [{type, check(services, tenant, connector, account)}]`.
 */
export function checkAccount(services, tenant, connector, account) {
  const contributed = contributions(services, 'accountChecks').find(({ type }) => type === connector.type);
  return (contributed?.check ?? checkOverHttp)(services, tenant, connector, account);
}

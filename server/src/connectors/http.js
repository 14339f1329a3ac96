import { SECOND } from '@inro/rules/limits.js';
import { Agent, buildConnector, fetch, Headers } from 'undici';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { AccountRejected } from './accounts.js';
import { checkedTarget } from './network.js';

const FOR_CALLS = { connections: 128, headersTimeout: 30 * SECOND, bodyTimeout: 30 * SECOND };
// Pages hold event streams and long polls open, and end them when the person leaves.
const FOR_BROWSING = { headersTimeout: 120 * SECOND, bodyTimeout: 0 };

const agentsOf = perProcess((services) => {
  const agents = new Map();
  services.onStop(() => Promise.all([...agents.values()].map((agent) => agent.destroy())));
  return agents;
});

export function checkTransport({ protocol, isPrivate, privateOnly }) {
  if (isPrivate) return;
  if (privateOnly) throw new Problem('address_not_allowed', { message: 'This works only inside private networks.' });
  if (protocol !== 'https:') {
    throw new Problem('address_not_allowed', { message: 'Outside private networks, a connector needs https.' });
  }
}

function guardedConnector(services, tenant, privateOnly) {
  const connect = buildConnector({});
  return (options, callback) =>
    checkedTarget(services, tenant, options.hostname)
      .then(({ address, servername, isPrivate }) => {
        checkTransport({ protocol: options.protocol, isPrivate, privateOnly });
        connect({ ...options, hostname: address, servername }, callback);
      })
      .catch(callback);
}

/** An undici dispatcher that reaches only what this tenant may. Tenants share no connection. */
export function dispatcherFor(services, tenant, { browsing = false, privateOnly = false } = {}) {
  const agents = agentsOf(services);
  const key = `${tenant.id} ${browsing} ${privateOnly} ${tenant.privateNetworks}`;
  if (!agents.has(key)) {
    const connect = guardedConnector(services, tenant, privateOnly);
    agents.set(key, new Agent({ connect, ...(browsing ? FOR_BROWSING : FOR_CALLS) }));
  }
  return agents.get(key);
}

/** `fetch` through the tenant's dispatcher, failing with a Problem. */
export const guardedFetch = (services, tenant) => (url, init) =>
  fetch(url, { ...init, dispatcher: dispatcherFor(services, tenant) }).catch((error) => {
    throw error.cause instanceof Problem ? error.cause : new Problem('connector_unavailable', { cause: error });
  });

export const authorizationOf = ({ username, password, accessToken }) =>
  accessToken ? `Bearer ${accessToken}` : `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

/** `fetch` signed in as `account`, which goes only to the connector's own origin. */
export const accountFetch = (services, tenant, connector, account) => async (url, init) => {
  const headers = new Headers(init?.headers);
  const isOwnOrigin = new URL(url).origin === new URL(connector.baseUrl).origin;
  if (isOwnOrigin) headers.set('authorization', authorizationOf(account));
  const response = await guardedFetch(services, tenant)(url, { ...init, headers });
  if (response.status !== 401 && response.status < 500) return response;
  await response.body?.cancel();
  throw response.status === 401 && isOwnOrigin ? new AccountRejected() : new Problem('connector_unavailable');
};

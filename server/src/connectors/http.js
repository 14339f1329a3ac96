import { SECOND } from '@inro/rules/limits.js';
import { Agent, buildConnector, fetch, Headers } from 'undici';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { AccountRejected } from './accounts.js';
import { checkedTarget } from './network.js';

const CONNECTIONS_PER_ORIGIN = 128;
const SILENCE_MS = 30 * SECOND;

const agentsOf = perProcess((services) => {
  const agents = new Map();
  services.onStop(() => Promise.all([...agents.values()].map((agent) => agent.destroy())));
  return agents;
});

function guardedConnector(services, tenant) {
  const connect = buildConnector({});
  return (options, callback) =>
    checkedTarget(services, tenant, options.hostname)
      .then(({ address, servername, isPrivate }) => {
        if (options.protocol !== 'https:' && !isPrivate) {
          throw new Problem('address_not_allowed', { message: 'Outside private networks, a connector needs https.' });
        }
        connect({ ...options, hostname: address, servername }, callback);
      })
      .catch(callback);
}

/** An undici dispatcher that reaches only what this tenant may. Tenants share no connection. */
export function dispatcherFor(services, tenant) {
  const agents = agentsOf(services);
  const key = [tenant.id, ...tenant.privateNetworks].join(' ');
  if (!agents.has(key)) {
    const timeouts = { headersTimeout: SILENCE_MS, bodyTimeout: SILENCE_MS };
    const connect = guardedConnector(services, tenant);
    agents.set(key, new Agent({ connect, connections: CONNECTIONS_PER_ORIGIN, ...timeouts }));
  }
  return agents.get(key);
}

/** `fetch` through the tenant's dispatcher, failing with a Problem. */
export const guardedFetch = (services, tenant) => (url, init) =>
  fetch(url, { ...init, dispatcher: dispatcherFor(services, tenant) }).catch((error) => {
    throw error.cause instanceof Problem ? error.cause : new Problem('connector_unavailable', { cause: error });
  });

const authorizationOf = ({ username, password, accessToken }) =>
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

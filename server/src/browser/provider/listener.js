import { LRUCache } from 'lru-cache';
import { found } from '../../platform/problem.js';
import { perProcess } from '../../platform/process.js';
import { findTenantByCode } from '../../tenants/index.js';
import { issuerOf } from '../keys.js';
import { answerFailure } from '../pages.js';
import { admitPass, passOf, redeemTicket, SIGN_ON_PATH } from '../tickets.js';

// These bypass the API's middleware, whose opener and form policies would cut a pop-up from its parent.
const PROVIDER_PATH = /^\/tenants\/([\w-]+)(\/(?:oidc|\.well-known|\.inro)\/.*)$/;

const providersOf = perProcess(
  (services) =>
    new LRUCache({
      max: 200,
      // Loaded on first use, because most processes and every command do without it.
      fetchMethod: async (_id, _stale, { context }) =>
        (await import('./provider.js')).createProvider(services, context),
    }),
);

async function serve(services, req, res) {
  const [, code, path] = PROVIDER_PATH.exec(req.url);
  const tenant = found(await findTenantByCode(services.db, code));
  const issuer = new URL(issuerOf(services, tenant));
  const scope = { path: issuer.pathname };
  if (path.startsWith(SIGN_ON_PATH)) {
    // The provider's own session may be that of whoever used this phone before.
    return redeemTicket(services, req, res, { redeemUrl: issuer + SIGN_ON_PATH, scope, staleCookies: ['_session'] });
  }

  const { provider, handle } = await providersOf(services).fetch(tenant.id, { context: tenant });
  // The provider builds its addresses from the request, and only PUBLIC_URL may decide those.
  Object.assign(req.headers, { 'x-forwarded-host': issuer.host, 'x-forwarded-proto': issuer.protocol.slice(0, -1) });
  Object.assign(req, { baseUrl: issuer.pathname, url: path });
  res.setHeader('cache-control', 'no-store');
  if (/^\/oidc\/(auth|interaction)/.test(path)) req.actor = await admitPass(services, passOf(req), scope);
  if (!path.startsWith('/oidc/interaction/')) return handle(req, res);
  return provider.interactionFinished(req, res, {
    login: { accountId: req.actor.user.id, remember: false },
    consent: {},
  });
}

export const providerListener = {
  matches: (_services, req) => PROVIDER_PATH.test(req.url),
  request: (services, req, res) => serve(services, req, res).catch((error) => answerFailure(services, req, res, error)),
  closeSockets() {},
};

import { errors, interactionPolicy, Provider } from 'oidc-provider';
import { findUsers } from '../../auth/index.js';
import { admitSession } from '../../gate/index.js';
import { hashSecret } from '../../platform/ids.js';
import { Problem } from '../../platform/problem.js';
import { claimsOf, issuerOf, signingKeyOf } from '../keys.js';
import { failurePage } from '../pages.js';
import { createStore, newGrantId, sessionIdOfGrant } from './store.js';

const SECONDS = { AuthorizationCode: 60, Interaction: 60, IdToken: 300, AccessToken: 3600, Grant: 3600, Session: 3600 };
const OFF = { enabled: false };

/** The provider's own session counts only for as long as the pass names the same person. */
function signOnPolicy() {
  const { base, Check } = interactionPolicy;
  const policy = base();
  const isAnother = ({ req, oidc }) => oidc.session.accountId !== req.actor?.user.id;
  policy.get('login').checks.add(new Check('other_pass', 'Sign on from Inro', 'login_required', isAnother));
  return policy;
}

/** The administrator has consented for the company by adding the app. */
async function grantAll({ req, oidc }) {
  if (!req.actor) return undefined;
  const grant = new oidc.provider.Grant({ accountId: oidc.account.accountId, clientId: oidc.client.clientId });
  grant.jti = newGrantId(req.actor.session);
  grant.addOIDCScope('openid email profile');
  await grant.save();
  return grant;
}

async function userOf(services, tenant, userId, token) {
  if (!token) return (await findUsers(services.db, tenant.id, [userId]))[0];
  try {
    return (await admitSession(services, sessionIdOfGrant(token.grantId), { feature: 'browser' })).user;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
  }
}

/** One tenant's OpenID provider. Requests from the browser bring their admitted actor as `req.actor`. */
export async function createProvider(services, tenant) {
  const issuer = issuerOf(services, tenant);
  const { privateJwk } = await signingKeyOf(services, tenant);
  const provider = new Provider(issuer, {
    adapter: (model) => createStore(services, tenant, model, errors),
    jwks: { keys: [privateJwk] },
    cookies: {
      keys: [hashSecret(`cookies ${privateJwk.d}`).toString('base64')],
      long: { path: new URL(issuer).pathname, sameSite: 'lax' },
    },
    routes: {
      authorization: '/oidc/auth',
      token: '/oidc/token',
      userinfo: '/oidc/userinfo',
      end_session: '/oidc/end',
      jwks: '/jwks.json',
    },
    features: {
      devInteractions: OFF,
      rpInitiatedLogout: OFF,
      pushedAuthorizationRequests: OFF,
      resourceIndicators: OFF,
    },
    responseTypes: ['code'],
    clientAuthMethods: ['client_secret_basic', 'client_secret_post'],
    // Every client has a secret, and many company apps predate PKCE.
    pkce: { required: () => false },
    scopes: ['openid'],
    claims: { openid: ['sub', 'tenant'], email: ['email'], profile: ['name'] },
    conformIdTokenClaims: false,
    ttl: SECONDS,
    expiresWithSession: () => false,
    clientBasedCORS: () => false,
    interactions: { policy: signOnPolicy(), url: (_ctx, { uid }) => `${issuer}/oidc/interaction/${uid}` },
    loadExistingGrant: grantAll,
    async findAccount(_ctx, accountId, token) {
      const user = await userOf(services, tenant, accountId, token);
      return user && { accountId, claims: () => claimsOf({ user, tenant }) };
    },
    renderError(ctx) {
      ctx.type = 'html';
      ctx.body = failurePage(services, ctx.req, new Problem('unauthorized'));
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_ctx, error) => services.log.error({ error }, 'unexpected error'));
  return { provider, handle: provider.callback() };
}

import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import Provider from 'oidc-provider';
import { newSecret } from '../../../server/src/platform/ids.js';
import { markup, renderPage } from '../../../server/src/platform/http/page.js';

const HOUR_SECONDS = 3600;
const LIFETIMES = Object.fromEntries(
  ['AccessToken', 'IdToken', 'Interaction']
    .map((model) => [model, HOUR_SECONDS])
    .concat(['Grant', 'RefreshToken', 'Session'].map((model) => [model, 24 * HOUR_SECONDS])),
);

const loginPage = (refused) =>
  renderPage({
    language: 'en',
    title: 'Sample identity provider',
    body: markup`<form method="post">
      <label>Work email <input name="email" type="email" required autofocus></label>
      <label>Work password <input name="password" type="password" required></label>
      ${refused && markup`<p role="alert">Wrong email or password.</p>`}
      <button>Log in</button>
    </form>`,
  });

// oidc-provider's own store is shared by every provider in the process.
function createStorage() {
  const records = new Map();
  return (model) => ({
    upsert: async (id, payload) => void records.set(`${model}:${id}`, payload),
    find: async (id) => records.get(`${model}:${id}`),
    findByUid: async (uid) => [...records.values()].find((record) => record.kind === model && record.uid === uid),
    consume: async (id) => void (records.get(`${model}:${id}`).consumed = true),
    destroy: async (id) => void records.delete(`${model}:${id}`),
    revokeByGrantId: async (id) => records.forEach((record, key) => record.grantId === id && records.delete(key)),
  });
}

// All tabs share one browser's cookies, while each plays the phone of another person.
function forgetSession(req, _res, next) {
  req.headers.cookie &&= req.headers.cookie.replace(/\b_session[^;]*;?/g, '');
  next();
}

/**
 * oidc-provider behind a login page, which grants what a client asks for without a consent step.
 * `authenticate(email, password)` gives the person's claims, `{sub, email, email_verified}`, or nothing to refuse.
 * The rest, such as `clients`, `scopes`, `features` and `ttl`, is oidc-provider's own configuration.
 */
export async function startIdentityProvider({ port, authenticate, features, ttl, ...configuration }) {
  const issuer = `http://127.0.0.1:${port}`;
  const claimsBySubject = new Map();
  const provider = new Provider(issuer, {
    adapter: createStorage(),
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [newSecret()] },
    claims: { email: ['email', 'email_verified'] },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => claimsBySubject.get(sub) }),
    features: { devInteractions: { enabled: false }, ...features },
    ttl: { ...LIFETIMES, ...ttl },
    ...configuration,
  });

  async function logIn(req, res) {
    const claims = await authenticate(req.body.email, req.body.password);
    if (!claims) return res.send(loginPage(true));
    claimsBySubject.set(claims.sub, claims);
    const { params } = await provider.interactionDetails(req, res);
    const grant = new provider.Grant({ accountId: claims.sub, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    const result = { login: { accountId: claims.sub }, consent: { grantId: await grant.save() } };
    await provider.interactionFinished(req, res, result);
  }

  const server = express()
    .get('/interaction/:uid', (_req, res) => res.send(loginPage(false)))
    .post('/interaction/:uid', express.urlencoded(), logIn)
    .use(forgetSession, provider.callback())
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { issuer, provider, stop: () => server.close().closeAllConnections() };
}

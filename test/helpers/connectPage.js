import { AUTH_RETURN_URL } from '@inro/rules/links.js';
import { freePort } from '../../dev/ports.js';
import { startIdentityProvider } from '../../dev/systems/accounts/identityProvider.js';
import { logInAtProvider } from '../../dev/systems/accounts/providerLogin.js';
import { startSession } from '../../server/src/auth/index.js';
import { newId } from '../../server/src/platform/ids.js';
import { httpClient } from './http.js';

/** Visits one of the server's pages as the auth browser would, posting `form` if given. */
export async function visit(inro, url, form) {
  const { pathname, search } = new URL(url);
  const posting = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(inro.url + pathname + search, { redirect: 'manual', ...posting });
  const location = response.headers.get('location');
  const code = location && new URL(location).searchParams.get('code');
  return { status: response.status, html: await response.text(), location, code };
}

export const askForLink = async (person, connectorId) =>
  (await person.post(`/connectors/${connectorId}/links`, { returnUrl: AUTH_RETURN_URL })).body.url;

export const redeem = (person, { code }) => person.post('/connectors/accounts', { code });

export const consentUrlIn = ({ html }) => /href="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');

/** The address to which the issuer sends `person` back, once they have logged in there. */
export async function giveConsent(inro, person, connectorId) {
  const page = await visit(inro, await askForLink(person, connectorId));
  return logInAtProvider(consentUrlIn(page), { email: person.email, password: 'any' });
}

export const connectByConsent = async (inro, person, connectorId) =>
  redeem(person, await visit(inro, await giveConsent(inro, person, connectorId)));

export const newSessionOf = async (inro, person) =>
  httpClient(inro.url, (await startSession(inro.services, person)).token);

/** An issuer for one company's connector. It lets anyone in, and rotates refresh tokens. */
export async function startConnectorIssuer(inro, tenant, connectorId) {
  const client = { clientId: 'inro', clientSecret: newId() };
  const redirectUri = `${inro.services.settings.publicUrl}/tenants/${tenant.code}/connectors/${connectorId}/callback`;
  const { issuer, provider, stop } = await startIdentityProvider({
    port: await freePort(),
    authenticate: (email) => ({ sub: email, email, email_verified: true }),
    clients: [
      {
        client_id: client.clientId,
        client_secret: client.clientSecret,
        redirect_uris: [redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
      },
    ],
    features: { introspection: { enabled: true, allowedPolicy: () => true } },
    rotateRefreshToken: true,
  });
  const issued = { accessTokens: [], refreshTokens: [] };
  provider.on('access_token.saved', (token) => issued.accessTokens.push(token));
  provider.on('refresh_token.saved', (token) => issued.refreshTokens.push(token));
  const tokensOf = (person, kind) => issued[kind].filter(({ accountId }) => accountId === person.email);

  async function expire({ jti }) {
    const { adapter } = provider.AccessToken;
    await adapter.upsert(jti, { ...(await adapter.find(jti)), exp: 1 });
  }

  return {
    ...client,
    redirectUri,
    oauth: { issuer, clientId: client.clientId },
    accepts: async (token) => Boolean(await provider.AccessToken.find(token)),
    accessTokensOf: (person) => tokensOf(person, 'accessTokens'),
    expireAccessOf: (person) => Promise.all(tokensOf(person, 'accessTokens').map(expire)),
    revokeRefreshOf: (person) => Promise.all(tokensOf(person, 'refreshTokens').map((token) => token.destroy())),
    stop,
  };
}

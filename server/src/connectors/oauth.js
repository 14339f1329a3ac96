import { SECOND } from '@inro/rules/limits.js';
import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  fetchUserInfo,
  refreshTokenGrant,
} from 'openid-client';
import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { AccountRejected, configuredConnector } from './accounts.js';
import { discoverIssuer } from './openId.js';
import { selectClientSecret, upsertClientSecret } from './sql.js';

export const sealedClientSecrets = {
  table: 'connector_client_secrets',
  column: 'sealed_secret',
  purpose: 'connector client secret',
};

const GRANT_REFUSALS = ['invalid_grant', 'access_denied', 'interaction_required', 'consent_required'];

// Each connector has its own, so that one issuer cannot be handed a code that another issued.
const redirectUriOf = ({ settings }, tenant, connector) =>
  `${settings.publicUrl}/tenants/${tenant.code}/connectors/${connector.id}/callback`;

/** The secret is bound to the issuer, and is never sent to another. */
export async function saveClientSecret(services, by, { connectorId, clientSecret }) {
  const { db, sealer } = services;
  const connector = await configuredConnector(db, by.tenant, connectorId);
  if (!connector.oauth) throw new Problem('invalid_request', { message: 'This connector has no oauth settings.' });
  const sealedSecret = sealer.sealJson(sealedClientSecrets.purpose, clientSecret);
  await db.transaction(async (tx) => {
    await upsertClientSecret(tx, { tenantId: by.tenant.id, connectorId, issuer: connector.oauth.issuer, sealedSecret });
    await recordAudit(tx, by, 'connector.clientSecretSaved', { connectorId });
  });
  return { redirectUri: redirectUriOf(services, by.tenant, connector) };
}

async function issuerOf(services, tenant, { id: connectorId, oauth }) {
  const row = await selectClientSecret(services.db, { tenantId: tenant.id, connectorId, issuer: oauth.issuer });
  const clientSecret = row && services.sealer.openJson(sealedClientSecrets.purpose, row.sealedSecret);
  return discoverIssuer(services, tenant, { ...oauth, clientSecret });
}

// Only a refusal of the person's grant counts against the account; a wrong client secret or an outage does not.
function rethrow(cause) {
  if (GRANT_REFUSALS.includes(cause.error)) throw new AccountRejected();
  const isRefusal = cause.error || cause.status === 401;
  throw new Problem(isRefusal ? 'connector_refused' : 'connector_unavailable', { cause });
}

const secretOf = ({ clock }, tokens, before) => ({
  ...before,
  accessToken: tokens.access_token,
  refreshToken: tokens.refresh_token ?? before.refreshToken,
  expiresAt: tokens.expires_in && clock.now() + tokens.expires_in * SECOND,
});

export async function consentUrl(services, { tenant, user }, connector, { state, verifier }) {
  const issuer = await issuerOf(services, tenant, connector);
  const knowsOfflineScope = issuer.serverMetadata().scopes_supported?.includes('offline_access');
  const scopes = ['openid', 'email', ...(knowsOfflineScope ? ['offline_access'] : []), ...connector.oauth.scopes];
  return buildAuthorizationUrl(issuer, {
    redirect_uri: redirectUriOf(services, tenant, connector),
    scope: [...new Set(scopes)].join(' '),
    // Google's way of asking for a refresh token.
    ...(!knowsOfflineScope && { access_type: 'offline' }),
    prompt: 'consent',
    login_hint: user.email,
    state,
    code_challenge: await calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  }).href;
}

async function addressOf(issuer, tokens) {
  const { sub, email, preferred_username: signInName } = tokens.claims();
  return email ?? signInName ?? (await fetchUserInfo(issuer, tokens.access_token, sub).catch(rethrow)).email;
}

/** The account that the issuer's answer, the query `search`, stands for. */
export async function redeemConsent(services, { tenant, user }, connector, { search, state, verifier }) {
  const issuer = await issuerOf(services, tenant, connector);
  const answer = new URL(redirectUriOf(services, tenant, connector) + search);
  const checks = { expectedState: state, pkceCodeVerifier: verifier, idTokenExpected: true };
  const tokens = await authorizationCodeGrant(issuer, answer, checks).catch(rethrow);
  return secretOf(services, tokens, { username: (await addressOf(issuer, tokens)) ?? user.email });
}

export async function refreshTokens(services, tenant, connector, secret) {
  const issuer = await issuerOf(services, tenant, connector);
  return secretOf(services, await refreshTokenGrant(issuer, secret.refreshToken).catch(rethrow), secret);
}

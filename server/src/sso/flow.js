import { text } from '@inro/rules/fields.js';
import { limits } from '@inro/rules/limits.js';
import {
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
  fetchUserInfo,
} from 'openid-client';
import { z } from 'zod';
import { companyAllowing, limitRequests } from '../auth/index.js';
import { hashSecret, newSecret } from '../platform/ids.js';
import { found, Problem } from '../platform/problem.js';
import { findTenantByCode } from '../tenants/index.js';
import { noteRefusal, userWithIdentity } from './identities.js';
import { providerOf, redirectUriOf } from './settings.js';
import { insertFlow, selectFlow, takeFlow } from './sql.js';

const claimsSchema = z.object({ iss: text(500), sub: text(255), email: text(254).nullish() });
const providerErrorSchema = z
  .string()
  .regex(/^\w{1,50}$/)
  .catch('invalid_answer');

/** The provider's page to open, and PKCE's verifier. Only the caller keeps that, so only it can use the result. */
export async function beginFlow(services, { tenantCode, returnUrl, address }) {
  await limitRequests(services, address);
  const tenant = found((await companyAllowing(services, 'sso', tenantCode)).tenant);
  const { configuration } = await providerOf(services, tenant);
  const [verifier, state, nonce] = [newSecret(), newSecret(), newSecret()];
  await insertFlow(services.db, {
    verifierHash: hashSecret(verifier),
    tenantId: tenant.id,
    state,
    nonce,
    returnUrl,
    expiresAt: new Date(services.clock.now() + limits.singleSignOnMs),
  });
  const url = buildAuthorizationUrl(configuration, {
    redirect_uri: redirectUriOf(services, tenant),
    scope: 'openid email',
    // Android's auth browser keeps the provider's cookies, which would let a revoked phone straight back in.
    prompt: 'login',
    code_challenge: await calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    state,
    nonce,
  });
  return { url, verifier };
}

/** The live flow that a provider's answer belongs to, if this company began it. */
export async function findFlow({ db, clock }, { tenantCode, state }) {
  const tenant = await findTenantByCode(db, tenantCode);
  return selectFlow(db, { tenantId: tenant?.id, state, now: new Date(clock.now()) });
}

async function readClaims({ configuration, trustUnverifiedEmail }, callbackUrl, checks) {
  const tokens = await authorizationCodeGrant(configuration, callbackUrl, checks);
  const idToken = tokens.claims();
  const hasTrustedEmail = (claims) => Boolean(claims.email) && (claims.email_verified === true || trustUnverifiedEmail);
  // The standard lets a provider keep the email, or that it is verified, out of the ID token.
  const asksMore = !hasTrustedEmail(idToken) && configuration.serverMetadata().userinfo_endpoint;
  const profile = asksMore ? await fetchUserInfo(configuration, tokens.access_token, idToken.sub) : idToken;
  const { iss: issuer, sub: subject, email } = claimsSchema.parse({ ...profile, iss: idToken.iss });
  return { issuer, subject, email, isEmailTrusted: hasTrustedEmail(profile) };
}

/** Uses up a flow, and gives the user whom the provider's `result` names, or nothing. */
export async function identify(services, tenant, { result, verifier }) {
  const { db, clock, log } = services;
  const flow = await takeFlow(db, {
    tenantId: tenant.id,
    verifierHash: hashSecret(verifier),
    now: new Date(clock.now()),
  });
  if (!flow) return null;
  const provider = await providerOf(services, tenant);
  const callbackUrl = Object.assign(new URL(redirectUriOf(services, tenant)), { search: result });
  const checks = { pkceCodeVerifier: verifier, expectedState: flow.state, expectedNonce: flow.nonce };
  const claims = await readClaims(provider, callbackUrl, checks).catch((error) => {
    if (error.cause instanceof Problem) throw error.cause;
    log.warn({ error }, 'single sign-on refused');
    return noteRefusal(db, tenant, { reason: providerErrorSchema.parse(error.error) });
  });
  return claims && userWithIdentity(services, tenant, claims);
}

import { SECOND } from '@inro/rules/limits.js';
import { SignJWT } from 'jose';
import { authorizationOf, findAccount } from '../../connectors/index.js';
import { Problem } from '../../platform/problem.js';
import { claimsOf, issuerOf, signingKeyOf } from '../keys.js';

const ASSERTION_MS = 60 * SECOND;
const DEFAULT_HEADERS = { jwt: 'inro-assertion', header: 'remote-user' };

/** The header in which the app learns who is asking, in lower case. */
export const identityHeaderOf = ({ options }) =>
  options.signOn === 'basic' ? 'authorization' : (options.header?.toLowerCase() ?? DEFAULT_HEADERS[options.signOn]);

/** Signing takes a millisecond, so one token serves for the first half of its life. */
async function assertionFor({ services, visit, actor, app }) {
  const now = services.clock.now();
  const known = visit.assertions.get(app.origin);
  if (known && Math.abs(now - known.signedAt) < ASSERTION_MS / 2) return known.token;

  const { key, publicJwk } = await signingKeyOf(services, actor.tenant);
  const token = await new SignJWT(claimsOf(actor))
    .setProtectedHeader({ alg: publicJwk.alg, kid: publicJwk.kid, typ: 'JWT' })
    .setIssuer(issuerOf(services, actor.tenant))
    .setAudience(app.origin)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + ASSERTION_MS))
    .sign(key);
  visit.assertions.set(app.origin, { token, signedAt: now });
  return token;
}

const IDENTITIES = {
  async jwt(exchange) {
    const token = await assertionFor(exchange);
    return identityHeaderOf(exchange.app) === 'authorization' ? `Bearer ${token}` : token;
  },
  header: ({ actor }) => actor.user.email,
  async basic({ services, actor, app }) {
    const account = await findAccount(services, actor, app);
    if (!account) throw new Problem('connector_not_connected', { connectorId: app.id });
    return authorizationOf(account);
  },
};

/** The value of the identity header, or undefined for an app without sign-on. */
export const identityFor = (exchange) => IDENTITIES[exchange.app.options.signOn]?.(exchange);

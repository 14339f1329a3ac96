import { calculateJwkThumbprint, exportJWK, generateKeyPair, importJWK } from 'jose';
import { LRUCache } from 'lru-cache';
import { perProcess } from '../platform/process.js';
import { keepFirstSigningKey, selectSigningKey } from './sql.js';

// The one algorithm that every OpenID client must support.
const ALGORITHM = 'RS256';

export const sealedKeys = { table: 'signing_keys', column: 'sealed_key', purpose: 'signing key' };

async function createKey({ db, sealer }, tenantId) {
  const jwk = await exportJWK((await generateKeyPair(ALGORITHM, { extractable: true })).privateKey);
  const named = { ...jwk, kid: await calculateJwkThumbprint(jwk), alg: ALGORITHM, use: 'sig' };
  return keepFirstSigningKey(db, tenantId, sealer.sealJson(sealedKeys.purpose, named));
}

async function loadKey(services, tenantId) {
  const sealed = (await selectSigningKey(services.db, tenantId)) ?? (await createKey(services, tenantId));
  const privateJwk = services.sealer.openJson(sealedKeys.purpose, sealed);
  const { kty, n, e, kid, alg, use } = privateJwk;
  return { privateJwk, publicJwk: { kty, n, e, kid, alg, use }, key: await importJWK(privateJwk) };
}

const keysOf = perProcess((services) => new LRUCache({ max: 1000, fetchMethod: (id) => loadKey(services, id) }));

/** The tenant's own signing key, made on first use. */
export const signingKeyOf = (services, tenant) => keysOf(services).fetch(tenant.id);

export const issuerOf = ({ settings }, tenant) => `${settings.publicUrl}/tenants/${tenant.code}`;

export const claimsOf = ({ user, tenant }) => ({
  sub: user.id,
  email: user.email,
  name: user.displayName,
  tenant: tenant.code,
});

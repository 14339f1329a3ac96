import { allowInsecureRequests, customFetch, discovery } from 'openid-client';
import { Problem } from '../platform/problem.js';
import { guardedFetch } from './http.js';

/** An openid-client configuration whose every request takes the tenant's guarded way out. */
export const discoverIssuer = (services, tenant, { issuer, clientId, clientSecret }) =>
  discovery(new URL(issuer), clientId, clientSecret, undefined, {
    [customFetch]: guardedFetch(services, tenant),
    // The guard decides where plain http is allowed.
    execute: [allowInsecureRequests],
  }).catch((cause) => {
    throw cause.cause instanceof Problem ? cause.cause : new Problem('connector_unavailable', { cause });
  });

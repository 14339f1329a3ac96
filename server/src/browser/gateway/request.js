import { limits } from '@inro/rules/limits.js';
import { encodingsFor } from './encoding.js';
import { identityFor, identityHeaderOf } from './identity.js';

const TRANSPORT =
  'host|cookie|connection|keep-alive|upgrade|expect|te|trailer|transfer-encoding|proxy(-.*)?|accept-encoding';
// Apps commonly trust these to come from a proxy.
const IDENTITY = 'inro-.*|(x-)?remote-.*|forwarded|x-forwarded-.*|x-real-ip|x-auth-request-.*|x-webauth-.*|oidc-.*';
const NOT_FROM_PAGES = new RegExp(`^(${TRANSPORT}|${IDENTITY})$`);

const TEXT_BODY = /^(text\/|multipart\/form-data|application\/(x-www-form-urlencoded|([\w.-]+\+)?(json|xml)))/i;

function pageHeaders({ req, sites, app }) {
  const identityHeader = identityHeaderOf(app);
  const headers = {};
  for (const name in req.headers) {
    // CGI and PHP read Remote_User and Remote.User as Remote-User.
    const spelt = name.replace(/[_.]/g, '-');
    if (spelt !== identityHeader && !NOT_FROM_PAGES.test(spelt)) headers[name] = req.headers[name];
  }
  if (headers.origin) headers.origin = sites.toReal(headers.origin);
  if (headers.referer) headers.referer = sites.toReal(headers.referer);
  return headers;
}

/** What undici sends to the app: the page's request with real addresses, the jar's cookies and the sign-on. */
export async function upstreamRequest(exchange) {
  const { req, sites, app, jar } = exchange;
  const path = sites.toReal(req.url);
  const headers = pageHeaders(exchange);
  headers['accept-encoding'] = encodingsFor(req).includes('gzip') ? 'gzip' : 'identity';
  headers.cookie = jar.cookieHeader(path, req.headers.cookie);
  const identity = await identityFor(exchange);
  if (identity) headers[identityHeaderOf(app)] = identity;

  const length = Number(headers['content-length'] ?? 0);
  let body = length > 0 || req.headers['transfer-encoding'] ? req : null;
  // A rewritten link that comes back in a saved form must not stay in the app's data as a gateway address.
  if (length > 0 && length <= limits.jsonBodyBytes && TEXT_BODY.test(headers['content-type'])) {
    body = Buffer.from(sites.toReal(Buffer.concat(await req.toArray()).toString('latin1')), 'latin1');
    headers['content-length'] = String(body.length);
  }
  return { origin: app.origin, method: req.method, path, headers, body };
}

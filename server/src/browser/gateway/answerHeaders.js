import { resolveSite, usesGateway } from '@inro/rules/companyApps.js';
import { parseUrl } from '@inro/rules/hosts.js';
import { Problem } from '../../platform/problem.js';

const DROPPED = new Set([
  ...['connection', 'keep-alive', 'transfer-encoding', 'trailer', 'upgrade', 'proxy-authenticate', 'set-cookie'],
  ...['expires', 'age', 'pragma'],
  // These would speak for the gateway's whole site, or have the phone send reports.
  ...['alt-svc', 'strict-transport-security', 'clear-site-data', 'nel', 'report-to', 'reporting-endpoints'],
  'content-security-policy-report-only',
]);

const WITH_ADDRESSES = new Set(['location', 'content-location', 'refresh', 'link', 'access-control-allow-origin']);

const percentEncodeBytes = (text) =>
  text.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`);

export const isRedirect = (status, { location }) => Boolean(location) && [301, 302, 303, 307, 308].includes(status);

function redirectTarget({ services, req, actor, sites, app }, location) {
  const url = parseUrl(percentEncodeBytes(location), app.origin + req.url);
  const staysInside =
    url && (['mailto:', 'inro:'].includes(url.protocol) || url.origin === services.settings.publicUrl);
  if (staysInside || sites.appAt(url?.origin)) return url.href;
  const site = resolveSite(actor.policy, url);
  if (!site) throw new Problem('site_not_permitted', { address: url?.host ? url.origin : undefined });
  return site.app && usesGateway(site.app) ? sites.toGateway(site.url.href) : site.url.href;
}

/** The app's headers as the page gets them. A redirect off the allowlist throws. */
export function answerHeaders(exchange, status, upstream) {
  const headers = {};
  for (const name in upstream) {
    if (WITH_ADDRESSES.has(name)) headers[name] = exchange.sites.toGateway(String(upstream[name]));
    else if (!DROPPED.has(name)) headers[name] = upstream[name];
  }
  if (isRedirect(status, upstream)) {
    headers.location = redirectTarget(exchange, String(upstream.location));
  }
  headers['cache-control'] = 'no-store';
  // A browser would sniff an answer without a type, and might take it for a download.
  headers['content-type'] ??= 'text/plain';
  return headers;
}

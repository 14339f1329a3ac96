import { z } from 'zod';
import { serverAddress } from './addresses.js';
import { line } from './fields.js';
import { hostnameOf, isAllowlisted, isWebUrl, matchesPattern, pathOf, portOf } from './hosts.js';

export const companyAppTypes = ['webapp', 'crm', 'sfa'];

const TRANSPORT_HEADER = /^(host|cookie|connection|keep-alive|upgrade|expect|te|(content|transfer|proxy)-.*)$/i;

export const companyAppOptionsSchema = z.strictObject({
  signOn: z.enum(['jwt', 'header', 'basic', 'oidc', 'none']).default('jwt'),
  header: z
    .string()
    .regex(/^[A-Za-z][A-Za-z0-9-]{0,63}$/, 'Write a header name such as Remote-User')
    .refine((name) => !TRANSPORT_HEADER.test(name), 'HTTP itself uses this header')
    .optional(),
  redirectUris: z.array(serverAddress('https', 'http')).min(1).max(20).optional(),
  acceptsPostsFrom: z.array(line(64)).max(50).optional(),
});

/** `oidc` apps load directly; the rest go through the gateway. */
export const usesGateway = (app) => app.options.signOn !== 'oidc';

/** The company apps that may be opened: the allowlist alone decides, and what loads directly needs https. */
export const companyApps = (policy) =>
  policy.connectors.filter((connector) => {
    if (!connector.enabled || !companyAppTypes.includes(connector.type)) return false;
    const url = new URL(connector.baseUrl);
    return isAllowlisted(policy.browserAllowlist, url) && (usesGateway(connector) || url.protocol === 'https:');
  });

/** Of apps that share a host, the one whose own path is the longest start of `path`, or else the first. */
export function appForPath(apps, path) {
  if (apps.length < 2) return apps[0];
  const fit = (app) => {
    const { pathname } = new URL(app.baseUrl);
    return path.startsWith(pathname) ? pathname.length : 0;
  };
  return apps.reduce((best, app) => (fit(app) > fit(best) ? app : best));
}

const isSameHost = (one, other) =>
  hostnameOf(one) === hostnameOf(other) && (one.port === other.port || portOf(one) === portOf(other));

/**
 * Where a web address leads under this policy: `{url, app?}`, or null when the site is not permitted.
 * The scheme becomes the company app's own, or https for any other site.
 */
export function resolveSite(policy, url) {
  if (!isWebUrl(url)) return null;
  const onHost = companyApps(policy).filter((candidate) => isSameHost(new URL(candidate.baseUrl), url));
  const app = appForPath(onHost, url.pathname);
  const target = new URL((app ? new URL(app.baseUrl).origin : `https://${url.host}`) + pathOf(url));
  return isAllowlisted(policy.browserAllowlist, target) ? { url: target, app } : null;
}

/** The allowlist without the hosts that only the gateway should reach. */
function directPatterns(policy) {
  const behindGateway = companyApps(policy)
    .filter(usesGateway)
    .map((app) => new URL(app.baseUrl));
  return policy.browserAllowlist.filter(
    (pattern) => pattern.startsWith('*') || !behindGateway.some((url) => matchesPattern(pattern, url)),
  );
}

/** All that a page may connect to, in the spelling that CSP and Chromium's proxy bypass rules share. */
export function reachableSources(policy, ownOrigins) {
  const own = ownOrigins
    .map((origin) => new URL(origin))
    .map((url) => `${url.protocol}//${url.hostname}:${portOf(url)}`);
  const direct = directPatterns(policy).map((pattern) => `https://${pattern}${/:\d+$/.test(pattern) ? '' : ':443'}`);
  return [...new Set([...own, ...direct])].flatMap((source) => [source, source.replace('http', 'ws')]);
}

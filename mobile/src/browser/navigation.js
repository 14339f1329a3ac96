import { resolveSite, usesGateway } from '@inro/rules/companyApps.js';
import { parseUrl, pathOf } from '@inro/rules/hosts.js';
import { routeOfLink } from '@inro/rules/links.js';
import { ancestorsOf } from './tabs.js';

// A page makes these itself, with no network and no other app.
const LOCAL_SCHEMES = ['about:', 'blob:', 'data:', 'javascript:'];

/** A pop-up may hold what its opener wrote, so it needs the opener's site to stay permitted too. */
export const isPermitted = (policy, tabs, tab) =>
  [tab, ...ancestorsOf(tabs, tab)].every(({ address }) => !address || resolveSite(policy, new URL(address)));

/** The address that people know for what a web view shows, or null for a blank page or a step of sign-on. */
export function realAddressOf(sites, shown) {
  const url = parseUrl(shown);
  if (!url?.protocol.startsWith('http') || url.origin === sites.serverOrigin) return null;
  const realOrigin = sites.realOrigins[url.origin];
  if (!realOrigin) return url.href;
  return url.pathname.startsWith('/.inro/') ? null : realOrigin + pathOf(url);
}

/**
 * What becomes of a navigation that a page starts:
 * - `allow`: the web view goes on.
 * - `signOn`: it is loaded afresh with a ticket, from `address`.
 * - `refuse`: `address` is not permitted.
 * - `link`: it is no web page, so the app treats `address` as any other link.
 */
export function judgeNavigation({ policy, sites, hasProviderPass }, requested) {
  const url = parseUrl(requested);
  if (LOCAL_SCHEMES.includes(url?.protocol)) return { verdict: 'allow' };
  if (!url?.protocol.startsWith('http')) return { verdict: 'link', address: requested };

  const route = routeOfLink(requested, sites.serverOrigin);
  if (route) return { verdict: 'link', address: `inro:/${route}` };
  if (url.origin === sites.serverOrigin && url.pathname.startsWith('/tenants/')) return { verdict: 'allow' };

  const address = realAddressOf(sites, requested) ?? sites.realOrigins[url.origin] ?? requested;
  const site = resolveSite(policy, new URL(address));
  if (!site) return { verdict: 'refuse', address };
  if (sites.realOrigins[url.origin]) return { verdict: 'allow' };

  const needsTicket = site.app && (usesGateway(site.app) || !hasProviderPass);
  return needsTicket || site.url.origin !== url.origin
    ? { verdict: 'signOn', address: site.url.href }
    : { verdict: 'allow' };
}

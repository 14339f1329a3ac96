import { createHash } from 'node:crypto';
import { appForPath, companyApps, reachableSources, usesGateway } from '@inro/rules/companyApps.js';
import { LRUCache } from 'lru-cache';
import { perProcess } from '../platform/process.js';
import { confiningPolicy } from './gateway/csp.js';
import { createOriginSwap } from './gateway/originSwap.js';

const LABEL_LENGTH = 24;

export const originWithLabel = ({ publicUrl, gatewayDomain }, label) =>
  publicUrl.replace(/\/\/(\[.*\]|[^:]+)/, () => `//${label}.${gatewayDomain}`);

/** Each origin of each tenant has a host of its own, so same-origin rules and root-relative links keep working. */
export function gatewayOriginOf({ settings }, tenant, origin) {
  const label = createHash('sha256').update(`${tenant.id} ${origin}`).digest('hex').slice(0, LABEL_LENGTH);
  return originWithLabel(settings, label);
}

function mapSites(services, { tenant, policy }) {
  const served = services.settings.gatewayDomain ? companyApps(policy).filter(usesGateway) : [];
  const apps = served.map((app) => {
    const { origin } = new URL(app.baseUrl);
    return { ...app, origin, gatewayOrigin: gatewayOriginOf(services, tenant, origin) };
  });
  const byGatewayOrigin = new Map(apps.map((app) => [app.gatewayOrigin, []]));
  apps.forEach((app) => byGatewayOrigin.get(app.gatewayOrigin).push(app));
  const reachable = reachableSources(policy, [services.settings.publicUrl, ...byGatewayOrigin.keys()]);
  return {
    apps,
    appAt: (gatewayOrigin, path = '/') => appForPath(byGatewayOrigin.get(gatewayOrigin) ?? [], path),
    toGateway: createOriginSwap(apps.map((app) => [app.origin, app.gatewayOrigin])),
    toReal: createOriginSwap(
      apps.map((app) => [app.gatewayOrigin, app.origin]),
      { percentEncoded: true },
    ),
    reachable,
    confiningPolicy: confiningPolicy(reachable),
  };
}

const cacheOf = perProcess(
  (services) => new LRUCache({ max: 1000, memoMethod: (_key, _stale, { context }) => mapSites(services, context) }),
);

/** The actor's apps behind the gateway, and how addresses translate. Worked out once for each policy version. */
export const sitesOf = (services, actor) =>
  cacheOf(services).memo(`${actor.tenant.id} ${actor.policy.version}`, { context: actor });

/** What the phone needs to show real addresses and to raise its fence. */
export function describeSites(services, actor) {
  const { apps, reachable } = sitesOf(services, actor);
  return {
    policyVersion: actor.policy.version,
    serverOrigin: services.settings.publicUrl,
    realOrigins: Object.fromEntries(apps.map((app) => [app.gatewayOrigin, app.origin])),
    reachable,
  };
}

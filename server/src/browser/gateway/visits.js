import { MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { watchAccess } from '../../gate/index.js';
import { perProcess } from '../../platform/process.js';
import { onAccessChange } from '../../tenants/index.js';
import { sitesOf } from '../sites.js';
import { admitPass } from '../tickets.js';

const REMEMBERED_MS = 5 * MINUTE;

export const passScope = ({ settings }) => ({ domain: settings.gatewayDomain, path: '/' });

/** One pass as this process knows it. The gate watches it, so that a request needs no query. */
function createVisit(services, actor) {
  const open = new Map();
  let forgotten = false;
  const cut = (isCut = () => true) => open.forEach((origin, stream) => isCut(origin) && stream.destroy());
  const watch = watchAccess(services, actor, {
    feature: 'browser',
    onChange: (changed) => cut((origin) => !sitesOf(services, changed).appAt(origin)),
    onEnd: () => cut(),
  });
  const stopWhenUnused = () => forgotten && open.size === 0 && watch.stop();

  return {
    watch,
    assertions: new Map(),
    /** Destroys the answer or socket if access to this origin ends while it is open. */
    hold(stream, gatewayOrigin) {
      if (stream.destroyed) return;
      open.set(stream, gatewayOrigin);
      stream.on('close', () => {
        open.delete(stream);
        stopWhenUnused();
      });
    },
    forget() {
      forgotten = true;
      stopWhenUnused();
    },
  };
}

const visitsOf = perProcess((services) => {
  const visits = new LRUCache({
    max: 50_000,
    ttl: REMEMBERED_MS,
    ttlAutopurge: true,
    dispose: (visit) => visit.forget(),
  });
  // The gate's own recheck takes a query, and no request may slip through meanwhile.
  onAccessChange(services, ({ tenantId, userId }) => {
    const isAffected = ({ tenant, user }) => tenant.id === tenantId && (!userId || user.id === userId);
    [...visits.entries()].forEach(([pass, { watch }]) => isAffected(watch.actor) && visits.delete(pass));
  });
  services.onStop(() => visits.clear());
  return visits;
});

/** The visit of a pass that is good at this instant. Otherwise it throws the gate's reason. */
export async function admitVisit(services, pass) {
  const visits = visitsOf(services);
  const known = visits.get(pass);
  if (known?.watch.allows()) return known;
  const visit = createVisit(services, await admitPass(services, pass, passScope(services)));
  visits.set(pass, visit);
  return visit;
}

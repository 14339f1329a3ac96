import { findSessions } from '../auth/index.js';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { onAccessChange } from '../tenants/index.js';
import { actorOf } from './actors.js';
import { admittedUntil, refusalOf } from './rules.js';

const SWEEP_MS = 250;

const watcherOf = perProcess((services) => {
  const { bus, clock } = services;
  const watches = new Set();
  const doubted = new Set();
  let rechecking = false;

  function end(watch, problem) {
    if (watches.delete(watch)) watch.onEnd(problem);
  }

  async function recheck(batch) {
    const sessionIds = batch.map(({ actor }) => actor.session.id);
    const signedIn = new Map((await findSessions(services, sessionIds)).map((entry) => [entry.session.id, entry]));
    for (const watch of batch) {
      const entry = signedIn.get(watch.actor.session.id);
      const actor = entry && (await actorOf(services, entry));
      if (!actor) end(watch, new Problem('unauthorized'));
      if (!watches.has(watch)) continue;
      const previous = watch.actor;
      const refusal = refusalOf(actor, watch.needs, clock.now());
      Object.assign(watch, { actor, until: refusal ? 0 : admittedUntil(actor, clock.now()) });
      watch.onChange?.(actor, previous);
      if (refusal) end(watch, refusal);
    }
  }

  // One batch at a time, so that an older answer never lands after a newer one.
  async function doubt(candidates) {
    candidates.forEach((watch) => doubted.add(watch));
    if (rechecking) return;
    rechecking = true;
    while (doubted.size > 0) {
      const batch = [...doubted];
      doubted.clear();
      await recheck(batch).catch((cause) =>
        batch.forEach((watch) => end(watch, new Problem('unavailable', { cause }))),
      );
    }
    rechecking = false;
  }

  const doubtWhere = (isDoubted) => doubt([...watches].filter(isDoubted));
  const sweep = setInterval(() => doubtWhere(({ until }) => clock.now() >= until), SWEEP_MS);
  services.onStop(() => clearInterval(sweep));
  onAccessChange(services, ({ tenantId, userId }) =>
    doubtWhere(({ actor }) => actor.tenant.id === tenantId && (!userId || actor.user.id === userId)),
  );
  bus.onGap(() => watches.forEach((watch) => end(watch, new Problem('unavailable'))));

  return { watches, doubt };
});

/**
 * Holds the gate over something that outlives a request, such as a socket.
 * `onChange(actor, previous)` follows each recheck, and `onEnd(problem)` comes once, when access ends.
 * `allows()` is exact to the millisecond and cheap enough to ask before each write. Call `stop()` when done.
 */
export function watchAccess(services, actor, { feature, onChange, onEnd }) {
  if (!services.bus.isListening()) throw new Problem('unavailable');
  const { watches, doubt } = watcherOf(services);
  const watch = {
    actor,
    needs: { feature },
    until: admittedUntil(actor, services.clock.now()),
    onChange,
    onEnd,
    allows: () => services.clock.now() < watch.until && watches.has(watch),
    stop: () => void watches.delete(watch),
  };
  watches.add(watch);
  // A change may have been announced since the actor was admitted.
  doubt([watch]);
  return watch;
}

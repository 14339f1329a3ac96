import { selectCheckIn, upsertCheckIn } from './checkInsSql.js';
import { describeHours } from './hours.js';

const LONG_AGO = new Date(0);

// It names the person and the company too, so that a cold start takes one request.
function describe(actor, idleMs) {
  const { policy, user, tenant } = actor;
  return {
    ...policy,
    ...describeHours(actor),
    idleMs,
    user,
    tenant: { id: tenant.id, code: tenant.code, name: tenant.name, region: tenant.region, policyId: policy.id },
  };
}

/** The policy as it applies to this person now. `idleMs` is the time since their app last checked in, or signed in. */
export async function standingOf({ db, clock }, actor) {
  const checkedInAt = await selectCheckIn(db, actor.session.id);
  return describe(actor, Math.max(0, clock.now() - (checkedInAt ?? actor.session.startedAt)));
}

/** Notes that the app is open in front of its owner. No other request counts, so a call cannot put off the lock. */
export async function checkIn({ db, clock }, actor) {
  await upsertCheckIn(db, actor.session.id, new Date(clock.now()));
  return describe(actor, 0);
}

/** Keeps a locked app locked through a restart, whatever the idle limit becomes. */
export async function noteLock({ db }, actor) {
  await upsertCheckIn(db, actor.session.id, LONG_AGO);
}

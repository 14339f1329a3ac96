import { Problem } from '../platform/problem.js';

/**
 * Why the actor may not go on, or null. `access` is one of:
 * - `employee`, the default: an active contract, within usage hours.
 * - `anyHour`: an active contract.
 * - `admin`: an administrator with an active contract, at any hour, so that a lock-out can be undone.
 */
export function refusalOf({ session, user, tenant, policy }, { access = 'employee', feature }, now) {
  if (now >= session.expiresAt) return new Problem('unauthorized');
  if (!tenant.contractActive) return new Problem('contract_inactive');
  if (access === 'admin' && user.role !== 'admin') return new Problem('forbidden');
  if (feature && !policy.features[feature]) return new Problem('feature_disabled');
  return null;
}

/** The instant at which time alone ends an admitted actor's access. */
export const admittedUntil = (actor, _now) => actor.session.expiresAt.getTime();

import { closingTime, isOpen } from '@inro/rules/usageHours.js';
import { Problem } from '../platform/problem.js';
import { periodsOf } from '../policy/index.js';

const AT_ANY_HOUR = ['anyHour', 'admin'];

/**
 * Why the actor may not go on, or null. `access` is one of:
 * - `employee`, the default: an active contract, within usage hours.
 * - `anyHour`: an active contract.
 * - `admin`: an administrator with an active contract, at any hour, so that a lock-out can be undone.
 */
export function refusalOf(actor, { access = 'employee', feature }, now) {
  const { session, user, tenant, policy } = actor;
  if (now >= session.expiresAt) return new Problem('unauthorized');
  if (!tenant.contractActive) return new Problem('contract_inactive');
  if (access === 'admin' && user.role !== 'admin') return new Problem('forbidden');
  if (!AT_ANY_HOUR.includes(access) && !isOpen(periodsOf(actor, now), now)) return new Problem('outside_usage_hours');
  if (feature && !policy.features[feature]) return new Problem('feature_disabled');
  return null;
}

/** The instant at which time alone ends an admitted actor's access. */
export const admittedUntil = (actor, now) => Math.min(actor.session.expiresAt, closingTime(periodsOf(actor, now), now));

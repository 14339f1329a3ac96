import { isDeepStrictEqual } from 'node:util';
import { describeHours } from './hours.js';

const HOURS_FIELDS = ['usageWindows', 'timezone', 'closedDates'];

// Thousands of sockets go from the same policy to the same policy, so the last step to each is remembered.
const lastSteps = new WeakMap();

function stepBetween(before, after) {
  if (lastSteps.get(after)?.since !== before.version) {
    const entries = Object.entries(after).filter(([field, value]) => !isDeepStrictEqual(value, before[field]));
    lastSteps.set(after, { since: before.version, changed: Object.fromEntries(entries) });
  }
  return lastSteps.get(after);
}

/**
 * What to tell an open app after a recheck, or null. The event carries the fields `changed` `since` the version that
 * the app had, and the person's `hours` if those moved, so that a whole company need not fetch the policy at once.
 */
export function policyEventFor(actor, previous) {
  const { version } = actor.policy;
  const extraTimeMoved = actor.extraTimeUntil !== previous.extraTimeUntil;
  if (version === previous.policy.version && !extraTimeMoved) return null;
  const step = stepBetween(previous.policy, actor.policy);
  const hoursMoved = extraTimeMoved || HOURS_FIELDS.some((field) => field in step.changed);
  return { type: 'policy', version, ...step, ...(hoursMoved && { hours: describeHours(actor) }) };
}

/** The same event for an app that connects holding version `since`. Its extra time may have moved within a version. */
export function policyEventSince(actor, since) {
  const { version } = actor.policy;
  return { type: 'policy', version, since, changed: version > since ? actor.policy : {}, hours: describeHours(actor) };
}

import { isDeepStrictEqual } from 'node:util';

const HOURS_FIELDS = ['usageWindows', 'timezone', 'closedDates'];

// Thousands of sockets go from the same policy to the same policy, so the last step to each is remembered.
const lastSteps = new WeakMap();

function describeStep(before, after) {
  const event = { type: 'policy', version: after.version };
  const entries = Object.entries(after).filter(([field, value]) => !isDeepStrictEqual(value, before[field]));
  if (entries.some(([field]) => HOURS_FIELDS.includes(field))) return event;
  return { ...event, since: before.version, changed: Object.fromEntries(entries) };
}

/**
 * What to tell an open app after a recheck, or null. The event carries the fields `changed` `since` the version that
 * the app had, so that a whole company need not fetch the policy at once. New hours are personal, and must be fetched.
 */
export function policyEventFor({ policy, extraTimeUntil }, previous) {
  if (extraTimeUntil !== previous.extraTimeUntil) return { type: 'policy', version: policy.version };
  if (policy.version === previous.policy.version) return null;
  if (lastSteps.get(policy)?.since !== previous.policy.version) {
    lastSteps.set(policy, { since: previous.policy.version, event: describeStep(previous.policy, policy) });
  }
  return lastSteps.get(policy).event;
}

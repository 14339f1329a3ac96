import { DAY, limits } from '@inro/rules/limits.js';
import { openPeriods, zoneOffsetMs } from '@inro/rules/openPeriods.js';
import { joinPeriods } from '@inro/rules/usageHours.js';

const BEHIND_MS = 7 * DAY;
// Longer than a session lives, so that the end of what is known never closes a socket.
const AHEAD_MS = limits.sessionMs + 2 * DAY;

// Both are shared by everyone in a company who has no extra time.
const worked = new WeakMap();
const spelt = new WeakMap();

function companyPeriods(policy, now) {
  const day = now - (now % DAY);
  if (worked.get(policy)?.day !== day) {
    worked.set(policy, { day, periods: openPeriods(policy, day - BEHIND_MS, day + AHEAD_MS) });
  }
  return worked.get(policy).periods;
}

/** The periods around `now` in which this person may work, with their extra time; null for no limit. */
export function periodsOf({ policy, extraTimeUntil }, now) {
  const periods = companyPeriods(policy, now);
  if (!periods || !(now < extraTimeUntil)) return periods;
  // It starts in the past, so that it opens at once on a phone whose clock is slow.
  return joinPeriods([...periods, { start: now - DAY, end: extraTimeUntil }]);
}

const iso = (instant) => new Date(instant).toISOString();

function spell(periods) {
  if (!spelt.has(periods)) {
    const spelling = periods.map(({ start, end }) => ({ start: iso(start), end: iso(end) }));
    spelt.set(periods, spelling);
  }
  return spelt.get(periods);
}

/** This person's hours as the app is told them. */
export function describeHours(actor) {
  const { policy, extraTimeUntil, judgedAt: now } = actor;
  const periods = periodsOf(actor, now);
  return {
    serverTime: iso(now),
    zoneOffsetMs: zoneOffsetMs(policy.timezone, now),
    openPeriods: periods && spell(periods),
    extraTimeUntil: now < extraTimeUntil ? iso(extraTimeUntil) : null,
  };
}

import { tzOffset } from '@date-fns/tz';
import { DAY } from './limits.js';
import { joinPeriods, limitsHours, wallPeriods } from './usageHours.js';

// For the server only: Hermes cannot convert time zones, so the app is sent instants.

export const zoneOffsetMs = (timezone, instant) => Math.round(tzOffset(timezone, new Date(instant)) * 60) * 1000;

/** The first instant after `start` with another offset, or `limit`. No zone changes twice in a day. */
function endOfOffset(timezone, start, limit) {
  const offset = zoneOffsetMs(timezone, start);
  if (zoneOffsetMs(timezone, limit) === offset) return limit;
  let [same, changed] = [start, limit];
  while (changed - same > 1) {
    const middle = Math.floor((same + changed) / 2);
    if (zoneOffsetMs(timezone, middle) === offset) same = middle;
    else changed = middle;
  }
  return changed;
}

/**
 * The instants from `from` to `to` at which a clock in the policy's zone shows a time within a window, or null for no
 * limit. So a time that daylight saving skips never opens, and one that it repeats opens twice.
 */
export function openPeriods(policy, from, to) {
  if (!limitsHours(policy)) return null;
  const periods = [];
  for (let start = from; start < to;) {
    const offset = zoneOffsetMs(policy.timezone, start);
    const end = endOfOffset(policy.timezone, start, Math.min(start + DAY, to));
    for (const period of wallPeriods(policy, start + offset, end + offset)) {
      periods.push({ start: period.start - offset, end: period.end - offset });
    }
    start = end;
  }
  return joinPeriods(periods);
}

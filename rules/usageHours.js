import { DAY, HOUR, MINUTE } from './limits.js';

// A period is `{start, end}` in milliseconds, and holds its start but not its end.
// Wall time is what a clock in the policy's zone shows, counted as if that were UTC.

const WHOLE_DAY = { start: '00:00', end: '24:00' };

const sinceMidnight = (time) => Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

export const startOfWallDay = (wallTime) => Math.floor(wallTime / DAY) * DAY;

export const wallDate = (wallTime) => new Date(wallTime).toISOString().slice(0, 10);

export const limitsHours = ({ usageWindows, closedDates }) => usageWindows.length > 0 || closedDates.length > 0;

/** The windows that start on the day of this wall time. */
export function windowsOn({ usageWindows, closedDates }, wallTime) {
  if (closedDates.includes(wallDate(wallTime))) return [];
  if (usageWindows.length === 0) return [WHOLE_DAY];
  return usageWindows
    .filter(({ weekday }) => weekday === new Date(wallTime).getUTCDay())
    .sort((one, other) => sinceMidnight(one.start) - sinceMidnight(other.start));
}

/** The periods in order, with those that touch or overlap joined. */
export function joinPeriods(periods) {
  const joined = [];
  for (const { start, end } of [...periods].sort((one, other) => one.start - other.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** The open periods between two wall times, in wall time. */
export function wallPeriods(policy, from, to) {
  const periods = [];
  // From the day before, whose windows may run overnight.
  for (let day = startOfWallDay(from) - DAY; day < to; day += DAY) {
    for (const { start, end } of windowsOn(policy, day)) {
      const endDay = end < start ? day + DAY : day;
      periods.push({
        start: Math.max(from, day + sinceMidnight(start)),
        end: Math.min(to, endDay + sinceMidnight(end)),
      });
    }
  }
  return joinPeriods(periods.filter(({ start, end }) => start < end));
}

/** When access that is open at `now` ends: `now` itself if it is closed, Infinity if `periods` is null. */
export function closingTime(periods, now) {
  if (periods === null) return Infinity;
  return periods.find(({ start, end }) => start <= now && now < end)?.end ?? now;
}

export const isOpen = (periods, now) => now < closingTime(periods, now);

export const nextOpening = (periods, now) => periods?.find(({ start }) => start > now)?.start;

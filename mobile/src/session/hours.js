import { closingTime } from '@inro/rules/usageHours.js';

const toPeriod = ({ start, end }) => ({ start: Date.parse(start), end: Date.parse(end) });

/** The usage hours in a policy answer. They are open only while both the server's time and the phone's are within. */
export function readHours({ openPeriods, serverTime, zoneOffsetMs }, clock) {
  const periods = openPeriods?.map(toPeriod) ?? null;
  const serverLead = Date.parse(serverTime) - performance.now();
  const serverNow = () => serverLead + performance.now();
  const remainingAt = (now) => closingTime(periods, now) - now;
  const remainingMs = () => (periods ? Math.min(remainingAt(clock.now()), remainingAt(serverNow())) : Infinity);
  // A time that cannot be read is NaN, and so counts as closed.
  return { periods, zoneOffsetMs, serverNow, remainingMs, isOpen: () => remainingMs() > 0 };
}

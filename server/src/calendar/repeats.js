import { isDeepStrictEqual } from 'node:util';
import { DAY, SECOND } from '@inro/rules/limits.js';
import ICAL from 'ical.js';
import { Problem } from '../platform/problem.js';
import { plainValues } from './document.js';
import { lastSlotOf } from './occurrences.js';
import { dateText, dayOf, instantText, parseWall, toInstant } from './wallTime.js';

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export const RULES = {
  daily: { freq: 'DAILY' },
  weekdays: { freq: 'WEEKLY', byday: WEEKDAYS.slice(1, 6) },
  weekly: { freq: 'WEEKLY' },
  fortnightly: { freq: 'WEEKLY', interval: 2 },
  monthly: { freq: 'MONTHLY' },
  yearly: { freq: 'YEARLY' },
};

/** A master's rule without the parts that only repeat what its start says, such as BYDAY=MO on a Monday. */
export function ruleOf(master, start) {
  const [written] = plainValues(master.getFirstProperty('rrule'));
  if (!written) return undefined;
  const rule = { ...written };
  const date = new Date(start.wall);
  const isOwnDay = !rule.byday && (rule.bymonthday ?? date.getUTCDate()) === date.getUTCDate();
  if (rule.interval === 1) delete rule.interval;
  if (rule.freq === 'WEEKLY' && rule.byday === WEEKDAYS[date.getUTCDay()]) delete rule.byday;
  if (rule.freq === 'MONTHLY' && isOwnDay) delete rule.bymonthday;
  if (rule.freq === 'YEARLY' && isOwnDay && rule.bymonth === date.getUTCMonth() + 1) {
    delete rule.bymonth;
    delete rule.bymonthday;
  }
  return rule;
}

/** `{repeat, repeatUntil}` as the form shows them. */
export function readRepeat(master, start) {
  const rule = ruleOf(master, start);
  if (!rule) return { repeat: master.hasProperty('rdate') ? 'custom' : 'none', repeatUntil: null };
  const { until, count, wkst, ...pattern } = rule;
  if (Array.isArray(pattern.byday)) {
    pattern.byday = pattern.byday.toSorted((a, b) => WEEKDAYS.indexOf(a) - WEEKDAYS.indexOf(b));
  }
  return {
    repeat: Object.keys(RULES).find((name) => isDeepStrictEqual(RULES[name], pattern)) ?? 'custom',
    repeatUntil: until ? dateText(lastSlotOf(start, rule) - (start.wall - dayOf(start.wall))) : null,
    repeatCount: count,
  };
}

/** Writes a rule that ends with the day `repeatUntil`, where there is one. */
export function writeRule(master, start, { until, ...rule }, repeatUntil) {
  if (repeatUntil) {
    const lastDay = parseWall(repeatUntil);
    if (lastDay < dayOf(start.wall)) {
      throw new Problem('invalid_request', { message: 'repeatUntil: Must not be before the start' });
    }
    delete rule.count;
    rule.until = start.isDate ? repeatUntil : instantText(toInstant(start.zone, lastDay + DAY - SECOND));
  }
  master.removeProperty('rrule');
  master.addProperty(new ICAL.Property(['rrule', {}, 'recur', rule]));
}

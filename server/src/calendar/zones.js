import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, SECOND } from '@inro/rules/limits.js';
import ICAL from 'ical.js';
import { LRUCache } from 'lru-cache';
import { tzlib_get_ical_block as definitionOf, tzlib_get_timezones as listZones } from 'timezones-ical-library';
import windowsZones from 'windows-iana';
import { Problem } from '../platform/problem.js';
import { dayOf, parseWall } from './wallTime.js';

// A zone is `{id, offsetAt(instant)}`. Its id is the TZID to write, which UTC and floating times lack.
export const UTC = { offsetAt: () => 0 };

const IANA_NAMES = new Map(listZones().map((name) => [name.toLowerCase(), name]));
// Far beyond any real item, and near enough to keep an odd one quick.
const MOST_CHANGES = 1000;
const MOST_YEARS = 200;
const MOST_ZONES = 20;

const ianaNameOf = (text) => IANA_NAMES.get(text.toLowerCase());

export function zoneNameOf(text) {
  const name = ianaNameOf(text);
  if (name && !Number.isNaN(tzOffset(name, new Date(0)))) return name;
  throw new Problem('invalid_request', { message: 'timeZone: Write a name such as Asia/Tokyo' });
}

const exactOffset = (name, instant) => Math.round(tzOffset(name, new Date(instant)) * MINUTE);

// Asking Intl is the dearest part of reading an event, and only on a day when the clocks change does the hour matter.
const steadyOffsets = new LRUCache({
  max: 20_000,
  memoMethod(_key, _stale, { context: { name, day } }) {
    const offset = exactOffset(name, day);
    return offset === exactOffset(name, day + DAY) ? offset : null;
  },
});

export const namedZone = (name, id) => ({
  id,
  offsetAt(instant) {
    const day = dayOf(instant);
    return steadyOffsets.memo(`${day / DAY} ${name}`, { context: { name, day } }) ?? exactOffset(name, instant);
  },
});

const windowsNames = new LRUCache({ max: 500, memoMethod: (id) => windowsZones.findIana(id, '001')[0] ?? '' });

function readObservance(component) {
  const valuesOf = (name) => component.getAllProperties(name).flatMap((property) => property.toJSON().slice(3));
  const offset = (name) => component.getFirstPropertyValue(name).toSeconds() * SECOND;
  return {
    dates: [...valuesOf('dtstart'), ...valuesOf('rdate')].map(parseWall),
    rules: valuesOf('rrule'),
    before: offset('tzoffsetfrom'),
    after: offset('tzoffsetto'),
  };
}

/** A zone that an item defines itself, such as Outlook's "Customized Time Zone". */
function definedZone(id, definition, expand) {
  const observances = definition.getAllSubcomponents().map(readObservance);

  // ical.js would walk each rule from 1601 on, without a bound. A rule's last two years are all that can matter.
  function changesUpTo(year) {
    const changes = observances.flatMap(({ dates, rules, before, after }) => {
      const repeated = rules.flatMap((rule) => {
        const to = Math.min(Date.UTC(year + 1, 0, 2), rule.until ? parseWall(rule.until) + DAY : Infinity);
        return expand(rule, { start: dates[0], from: to - 740 * DAY, to });
      });
      return [...dates, ...repeated].map((wall) => ({ at: wall - before, before, after }));
    });
    return changes.sort((a, b) => a.at - b.at);
  }

  const byYear = new Map();
  function offsetAt(instant) {
    const year = new Date(instant).getUTCFullYear();
    if (!byYear.has(year)) byYear.set(year, changesUpTo(year));
    const changes = byYear.get(year);
    if (changes.length > MOST_CHANGES || byYear.size > MOST_YEARS) throw new Error('Too many changes of time');
    return changes.findLast(({ at }) => at <= instant)?.after ?? changes[0].before;
  }
  return { id, offsetAt };
}

/** Gives the zone for a TZID of this calendar, and throws for one that nobody defines. */
export function createZoneFinder(calendar, expand) {
  const zones = new Map();
  function find(id) {
    if (zones.size === MOST_ZONES) throw new Error('Too many time zones');
    // The zone database outlives the copy in an old event. Short names such as EST mean what the item says.
    if (id.includes('/') && ianaNameOf(id)) return namedZone(ianaNameOf(id), id);
    const definition = findDefinition(calendar, id);
    if (definition) return definedZone(id, definition, expand);
    const name = ianaNameOf(id.split('/').slice(-2).join('/')) ?? windowsNames.memo(id);
    if (!name) throw new Error('Unknown time zone');
    return namedZone(name, id);
  }
  return (id) => zones.get(id) ?? zones.set(id, find(id)).get(id);
}

const findDefinition = (calendar, id) =>
  calendar.getAllSubcomponents('vtimezone').find((zone) => zone.getFirstPropertyValue('tzid') === id);

/** Makes sure that the calendar defines this IANA zone, as CalDAV requires, and gives the zone. */
export function addZone(calendar, name) {
  if (/^(Etc\/)?UTC$/.test(name)) return UTC;
  const definition = ICAL.Component.fromString(definitionOf(name)[0]);
  const id = definition.getFirstPropertyValue('tzid');
  if (!findDefinition(calendar, id)) calendar.addSubcomponent(definition);
  return namedZone(name, id);
}

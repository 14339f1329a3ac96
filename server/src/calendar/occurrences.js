import { DAY, HOUR, limits, MINUTE } from '@inro/rules/limits.js';
import { instantOf, plainValues, readMoments, readTiming } from './document.js';
import { dayOf, parseWall, timeOfDay, toInstant, toWall } from './wallTime.js';
import { UTC } from './zones.js';

const MOST_TAKE_OVERS = 8;

// Exchange names a day of an all-day series by its local midnight, in UTC, and does not say where local is.
const dayOfMidnight = (instant) => dayOf(instant + 13 * HOUR);

/**
 * The slot of a series that a moment names: the wall time, in the zone of the series' `start`, at which the rule
 * puts that occurrence. Programs name slots in other zones, in UTC and as plain dates.
 */
export function slotOf(start, moment) {
  if (start.isDate) return moment.zone === UTC ? dayOfMidnight(moment.wall) : dayOf(moment.wall);
  if (moment.isDate) return moment.wall + timeOfDay(start.wall);
  const isSameClock = moment.zone === start.zone || (moment.zone !== UTC && !moment.zone.id);
  return isSameClock ? moment.wall : toWall(start.zone, instantOf(moment));
}

/** The latest slot that a rule allows. */
export function lastSlotOf(start, { until }) {
  if (!until) return Infinity;
  const wall = parseWall(until);
  if (until.length === 10) return wall + DAY - 1;
  if (!until.endsWith('Z')) return wall;
  // 23:59:59 ends the day before the midnight that follows it.
  return start.isDate ? dayOfMidnight(wall) - (wall % MINUTE ? DAY : 0) : toWall(start.zone, wall);
}

export const isRecurring = ({ master, overrides }) =>
  overrides.length > 0 || master.hasProperty('rrule') || master.hasProperty('rdate');

const isCancelled = (component) => /^cancelled$/i.test(component.getFirstPropertyValue('status'));

/** An occurrence: its component and `slot`, its `start` as a moment, and the instants `from` and `to`. */
function occurrenceOf(component, { start, days, ms }, slot) {
  const from = instantOf(start);
  const to = (days ? toInstant(start.zone, start.wall + days * DAY) : from) + ms;
  return { component, slot, start, days, from, to };
}

/** The changed occurrences of a series, by slot. */
export function overridesOf(document, { master, overrides }) {
  const seriesStart = master && readTiming(document, master).start;
  const entries = overrides.map((component) => {
    const [named] = readMoments(document, component, 'recurrence-id');
    const slot = slotOf(seriesStart ?? named, named);
    return [slot, occurrenceOf(component, readTiming(document, component), slot)];
  });
  return new Map(entries);
}

/** The slots from `from` to `to` that a master's rules and dates give. */
function slotsBetween(document, master, start, from, to) {
  const slotsIn = (name) => readMoments(document, master, name).map((moment) => slotOf(start, moment));
  const repeated = master
    .getAllProperties('rrule')
    .flatMap(plainValues)
    .flatMap((rule) => document.expand(rule, { start: start.wall, from, to: Math.min(to, lastSlotOf(start, rule)) }));
  const excluded = new Set(slotsIn('exdate'));
  const slots = [...new Set([start.wall, ...slotsIn('rdate'), ...repeated])].filter(
    (slot) => slot >= from && slot <= to && !excluded.has(slot),
  );
  if (slots.length > limits.seriesOccurrences) throw new Error('Too many occurrences');
  return slots;
}

/** Whether an override holds for all later occurrences too. */
export const reachesAhead = (component) =>
  /^thisandfuture$/i.test(component.getFirstProperty('recurrence-id').getParameter('range'));

/** The occurrences that have no override of their own, in the slots that `windowOf(timing, shift)` gives. */
function regularOccurrences(document, { master }, overrides, windowOf) {
  if (!master) return [];
  const { start } = readTiming(document, master);
  const takeOvers = [...overrides.values()].filter(({ component }) => reachesAhead(component));
  if (takeOvers.length > MOST_TAKE_OVERS) throw new Error('Too many changes to a series');
  const stretches = [{ component: master, slot: -Infinity }, ...takeOvers.sort((a, b) => a.slot - b.slot)];
  return stretches.flatMap(({ component, slot: firstSlot }, position) => {
    const timing = readTiming(document, component);
    const shift = component === master ? 0 : slotOf(start, timing.start) - firstSlot;
    const [from, to] = windowOf({ ...timing, start }, shift);
    const lastSlot = stretches[position + 1]?.slot ?? Infinity;
    return slotsBetween(document, master, start, Math.max(from, firstSlot), Math.min(to, lastSlot))
      .filter((slot) => !overrides.has(slot))
      .map((slot) => occurrenceOf(component, { ...timing, start: { ...start, wall: slot + shift } }, slot));
  });
}

// Google deletes one occurrence by cancelling it.
function stillHappens({ master }) {
  const isLive = master && !isCancelled(master);
  return ({ component }) => !(isLive && isCancelled(component));
}

/** The occurrences of a series that touch the time between two instants. */
export function occurrencesBetween(document, series, from, to) {
  const overrides = overridesOf(document, series);
  const regular = regularOccurrences(document, series, overrides, ({ start, days, ms }, shift) => {
    const earliest = from - ms;
    const offsets = [earliest - DAY, earliest + DAY, to - DAY, to + DAY].map(start.zone.offsetAt);
    return [earliest + Math.min(...offsets) - days * DAY - shift, to + Math.max(...offsets) - shift];
  });
  return [...[...overrides.values()].filter(stillHappens(series)), ...regular].filter(
    (occurrence) => occurrence.from < to && (occurrence.to > from || occurrence.from === from),
  );
}

/** The occurrence in this slot, or the first where no slot is named. */
export function findOccurrence(document, series, slot) {
  slot ??= series.master && readTiming(document, series.master).start.wall;
  const overrides = overridesOf(document, series);
  if (overrides.has(slot)) return [overrides.get(slot)].find(stillHappens(series));
  return regularOccurrences(document, series, overrides, () => [slot, slot])[0];
}

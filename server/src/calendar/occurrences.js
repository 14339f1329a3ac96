import { DAY, HOUR, limits, MINUTE } from '@inro/rules/limits.js';
import { instantOf, plainValues, readMoments, readTiming } from './document.js';
import { dayOf, parseWall, timeOfDay, toInstant, toWall } from './wallTime.js';
import { UTC } from './zones.js';

const RULE_STEPS = 2 * limits.seriesOccurrences;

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

function regularOccurrences(document, master, timing, from, to) {
  const { start } = timing;
  const slotsIn = (name) => readMoments(document, master, name).map((moment) => slotOf(start, moment));
  const repeated = master
    .getAllProperties('rrule')
    .flatMap(plainValues)
    .flatMap((rule) =>
      document.expand(rule, { start: start.wall, from, to: Math.min(to, lastSlotOf(start, rule)) }, RULE_STEPS),
    );
  const excluded = new Set(slotsIn('exdate'));
  const slots = [...new Set([start.wall, ...slotsIn('rdate'), ...repeated])].filter(
    (slot) => slot >= from && slot <= to && !excluded.has(slot),
  );
  if (slots.length > limits.seriesOccurrences) throw new Error('Too many occurrences');
  return slots.map((slot) => occurrenceOf(master, { ...timing, start: { ...start, wall: slot } }, slot));
}

// Google deletes one occurrence by cancelling it.
const stillHappens = ({ master }) => {
  const isLive = master && !isCancelled(master);
  return ({ component }) => !(isLive && isCancelled(component));
};

/** The occurrences of a series that touch the time between two instants. */
export function occurrencesBetween(document, series, from, to) {
  const overrides = overridesOf(document, series);
  const occurrences = [...overrides.values()].filter(stillHappens(series));
  if (series.master) {
    const timing = readTiming(document, series.master);
    const earliest = from - timing.ms;
    const offsets = [earliest - DAY, earliest + DAY, to - DAY, to + DAY].map(timing.start.zone.offsetAt);
    const window = [earliest + Math.min(...offsets) - timing.days * DAY, to + Math.max(...offsets)];
    const regular = regularOccurrences(document, series.master, timing, ...window);
    occurrences.push(...regular.filter(({ slot }) => !overrides.has(slot)));
  }
  return occurrences.filter((occurrence) => occurrence.from < to && (occurrence.to > from || occurrence.from === from));
}

/** The occurrence in this slot, or the first where no slot is named. */
export function findOccurrence(document, series, slot) {
  const timing = series.master && readTiming(document, series.master);
  slot ??= timing?.start.wall;
  const override = overridesOf(document, series).get(slot);
  if (override) return stillHappens(series)(override) && override;
  return timing && regularOccurrences(document, series.master, timing, slot, slot)[0];
}

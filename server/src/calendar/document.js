import { DAY, SECOND } from '@inro/rules/limits.js';
import ICAL from 'ical.js';
import { createExpander } from './expansion.js';
import { dateText, dateTimeText, parseWall, toInstant } from './wallTime.js';
import { createZoneFinder, namedZone, UTC } from './zones.js';

// Lets a date go without VALUE=DATE, as many programs write it.
ICAL.design.strict = false;

const MOST_DATES = 10_000;
const DATED_PROPERTIES = ['dtstart', 'dtend', 'recurrence-id', 'exdate', 'rdate'];

const datesIn = (component) =>
  DATED_PROPERTIES.flatMap((name) => component.getAllProperties(name).flatMap(plainValues));

/**
 * One item of a calendar. Each of its `series` is `{master?, overrides}`, the components of one UID; an event that
 * does not repeat is a series too. Times without a zone, and all-day events, are read in `timeZone`.
 */
export function parseDocument(text, timeZone) {
  const calendar = ICAL.Component.fromString(text.trim());
  if (calendar.name !== 'vcalendar') throw new Error('Not a calendar');
  const components = calendar.getAllSubcomponents('vevent');
  if (components.flatMap(datesIn).length > MOST_DATES) throw new Error('Too many dates');
  const byUid = new Map();
  for (const component of components) {
    const uid = component.getFirstPropertyValue('uid');
    if (!byUid.has(uid)) byUid.set(uid, { overrides: [] });
    if (component.hasProperty('recurrence-id')) byUid.get(uid).overrides.push(component);
    else byUid.get(uid).master = component;
  }
  const expand = createExpander();
  return {
    text,
    calendar,
    series: [...byUid.values()],
    expand,
    timeZone,
    localZone: namedZone(timeZone),
    findZone: createZoneFinder(calendar, expand),
  };
}

const linesOf = (text) => text.replace(/\r?\n[ \t]/g, '').match(/[^\r\n]+/g);

/** ical.js respells parameters and values that it does not know, so each unchanged line goes back as it came. */
export function writeDocument({ text, calendar }) {
  const properties = linesOf(text.trim()).filter((line) => !/^(BEGIN|END):/i.test(line));
  const originals = new Map(properties.map((line) => [ICAL.Property.fromString(line).toICALString(), line]));
  // Adding a component again moves it to the end. Some programs need a zone defined before it is used.
  for (const event of calendar.getAllSubcomponents('vevent')) calendar.addSubcomponent(event);
  return linesOf(calendar.toString())
    .map((line) => `${ICAL.helpers.foldline(originals.get(line) ?? line)}\r\n`)
    .join('');
}

export const componentsOf = ({ master, overrides }) => (master ? [master, ...overrides] : overrides);

/** A property's values as ical.js read them, before it makes objects of them. */
export const plainValues = (property) => property?.toJSON().slice(3) ?? [];

/** The moments in all properties of this name. A moment is `{wall, zone, isDate}`. */
export function readMoments({ findZone, localZone }, component, name) {
  return component.getAllProperties(name).flatMap((property) =>
    plainValues(property).map((value) => {
      const text = property.type === 'period' ? value[0] : value;
      const isDate = text.length === 10;
      const zoneId = !isDate && property.getParameter('tzid');
      return { wall: parseWall(text), isDate, zone: text.endsWith('Z') ? UTC : zoneId ? findZone(zoneId) : localZone };
    }),
  );
}

export const instantOf = ({ zone, wall }) => toInstant(zone, wall);

export function addMoment(component, name, { wall, zone, isDate }) {
  const value = isDate ? dateText(wall) : dateTimeText(wall) + (zone === UTC ? 'Z' : '');
  const parameters = !isDate && zone.id ? { tzid: zone.id } : {};
  component.addProperty(new ICAL.Property([name, parameters, isDate ? 'date' : 'date-time', value]));
}

export function setMoments(component, name, moments) {
  component.removeAllProperties(name);
  for (const moment of moments) addMoment(component, name, moment);
}

/** When a component starts, and its length as whole `days` on the calendar plus exact `ms`. */
export function readTiming(document, component) {
  const [start] = readMoments(document, component, 'dtstart');
  const [end] = readMoments(document, component, 'dtend');
  const duration = component.getFirstPropertyValue('duration');
  const days = duration && !duration.isNegative ? duration.weeks * 7 + duration.days : 0;
  if (start.isDate) return { start, days: Math.max(1, end ? Math.ceil((end.wall - start.wall) / DAY) : days), ms: 0 };
  if (end) return { start, days: 0, ms: Math.max(0, instantOf(end) - instantOf(start)) };
  return { start, days, ms: Math.max(0, (duration?.toSeconds() ?? 0) * SECOND - days * DAY) };
}

import { DAY } from '@inro/rules/limits.js';
import ICAL from 'ical.js';
import { addMoment, instantOf, readTiming, setMoments } from './document.js';
import { changeAttendees } from './people.js';
import { parseWall, toWall } from './wallTime.js';
import { addZone, UTC } from './zones.js';

const TEXT_PROPERTIES = { title: 'summary', location: 'location', notes: 'description' };

/** Applies the changed words and people, given how the occurrence that the person saw (`shown`) had them. */
export function changeFacts(component, changes, { shown, self }) {
  for (const [field, name] of Object.entries(TEXT_PROPERTIES)) {
    if (changes[field]) component.updatePropertyWithValue(name, changes[field]);
    else if (changes[field] === '') component.removeAllProperties(name);
  }
  // Outlook shows this copy of the notes in place of the notes.
  if (changes.notes !== undefined) component.removeAllProperties('x-alt-desc');
  if (!changes.attendees) return;
  const added = changes.attendees.filter((email) => !shown.includes(email));
  const removed = shown.filter((email) => !changes.attendees.includes(email));
  changeAttendees(component, { added, removed }, self);
}

function momentAt(zone, instant) {
  const moment = { wall: toWall(zone, instant), zone, isDate: false };
  // The second pass through a repeated hour has no wall time of its own.
  return instantOf(moment) === instant ? moment : { wall: instant, zone: UTC, isDate: false };
}

/** The `{start, end}` moments of an occurrence. */
const spanOf = ({ start, days, to }) => ({
  start,
  end: start.isDate ? { ...start, wall: start.wall + days * DAY } : momentAt(start.zone, to),
});

/** The `{start, end}` moments for times from the form. An event keeps its zone, or else takes the person's. */
export function spanFrom(document, { allDay, start, end }, current) {
  if (allDay) {
    const dateOf = (text) => ({ wall: parseWall(text), zone: document.localZone, isDate: true });
    return { start: dateOf(start), end: dateOf(end) };
  }
  const zone = current?.zone.id ? current.zone : addZone(document.calendar, document.timeZone);
  return { start: momentAt(zone, Date.parse(start)), end: momentAt(zone, Date.parse(end)) };
}

export function setSpan(component, { start, end }) {
  component.removeAllProperties('duration');
  setMoments(component, 'dtstart', [start]);
  setMoments(component, 'dtend', [end]);
}

/** Marks a component as changed. A new `sequence` tells guests' calendars that the organiser's version is newer. */
export function stamp(component, now, { sequence = true } = {}) {
  const time = ICAL.Time.fromJSDate(new Date(now), true);
  component.updatePropertyWithValue('dtstamp', time);
  component.updatePropertyWithValue('last-modified', time);
  if (sequence) component.updatePropertyWithValue('sequence', (component.getFirstPropertyValue('sequence') ?? 0) + 1);
}

/** The component for this occurrence alone: the one it has, or a new copy of the master. */
export function detach(document, series, occurrence) {
  if (occurrence.component !== series.master) return occurrence.component;
  const override = new ICAL.Component(structuredClone(series.master.toJSON()));
  for (const name of ['rrule', 'rdate', 'exdate', 'exrule']) override.removeAllProperties(name);
  addMoment(override, 'recurrence-id', occurrence.start);
  setSpan(override, spanOf(occurrence));
  document.calendar.addSubcomponent(override);
  return override;
}

export function removeOccurrence(document, { master }, { component, slot }) {
  if (component !== master) document.calendar.removeSubcomponent(component);
  if (master) addMoment(master, 'exdate', { ...readTiming(document, master).start, wall: slot });
}

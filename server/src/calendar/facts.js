import { DAY, SECOND } from '@inro/rules/limits.js';
import { SEPARATOR, splitId } from '../dav/index.js';
import { attendeesAmong, readPeople } from './people.js';
import { dateText, instantText } from './wallTime.js';

export const textIn = (component, name) => String(component.getFirstPropertyValue(name) ?? '').trim();

/** What all occurrences of one component have in common. */
export function factsOf(component, { connectorId, addresses }) {
  const { guests, response } = readPeople(component, addresses);
  return {
    connectorId,
    title: textIn(component, 'summary'),
    location: textIn(component, 'location'),
    attendees: attendeesAmong(guests),
    status: textIn(component, 'status').toUpperCase() || null,
    response,
  };
}

export const timesOf = ({ start, days, from, to }) =>
  start.isDate
    ? { allDay: true, start: dateText(start.wall), end: dateText(start.wall + days * DAY) }
    : { allDay: false, start: instantText(from), end: instantText(to) };

/** An event's id is its item's, then its slot if it repeats, then which of the item's series it is if not the first. */
export const eventIdOf = (itemId, { slot, position }) =>
  [itemId, slot === undefined ? '' : Math.floor(slot / SECOND).toString(36), position || '']
    .join(SEPARATOR)
    .replace(/~+$/, '');

export function placeOf(eventId) {
  const [slot, position] = splitId(eventId).rest;
  const isSlot = !slot || /^-?[0-9a-z]{1,7}$/.test(slot);
  return isSlot && { slot: slot ? parseInt(slot, 36) * SECOND : undefined, position: Number(position ?? 0) };
}

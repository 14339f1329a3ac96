import { calDav, createItem, orUnreadable, withItem } from '../dav/index.js';
import { found, Problem } from '../platform/problem.js';
import { changeFacts, detach, removeOccurrence, setSpan, spanFrom, stamp } from './changes.js';
import { componentsOf, parseDocument, readTiming, writeDocument } from './document.js';
import { eventIdOf, factsOf, placeOf, textIn, timesOf } from './facts.js';
import { findOccurrence, isRecurring, reachesAhead } from './occurrences.js';
import { attendeesAmong, readPeople, setResponse } from './people.js';
import { readRepeat, RULES, writeRule } from './repeats.js';
import { reschedule } from './reschedule.js';

const blankEvent = (uid) =>
  `BEGIN:VCALENDAR\nVERSION:2.0\nPRODID:-//Inro//EN\nBEGIN:VEVENT\nUID:${uid}\nEND:VEVENT\nEND:VCALENDAR`;

const selfOf = ({ user }, { addresses }) => ({ name: user.displayName, addresses });

/** Runs `work` on one occurrence, and then `finish(item, document)`, if any. */
function withEvent(services, actor, { id, version, timeZone }, work, finish) {
  const { slot, position } = found(placeOf(id));
  return withItem(services, actor, calDav, { id, version }, async (item) => {
    const document = orUnreadable(() => parseDocument(item.text, timeZone));
    const series = found(document.series[position]);
    const result = orUnreadable(() => {
      const occurrence = found(findOccurrence(document, series, slot));
      return work({ item, document, series, occurrence, idAt: (slot) => eventIdOf(item.id, { slot, position }) });
    });
    await finish?.(item, document);
    return result;
  });
}

const save = (item, document) =>
  document.calendar.getFirstSubcomponent('vevent') ? item.save(writeDocument(document)) : item.remove();

// Where one override holds for all later occurrences, a change to that one would spill over to them.
const isEditable = ({ overrides }) => !overrides.some(reachesAhead);

function changeEvent(services, actor, request, work) {
  function workIfEditable(event) {
    if (isEditable(event.series)) return work(event);
    throw new Problem('connector_refused', { message: 'Only the program that made this series can change it.' });
  }
  return withEvent(services, actor, request, workIfEditable, save);
}

const isForOne = (series, { scope }) => scope === 'one' && isRecurring(series);

export const readEvent = (services, actor, request) =>
  withEvent(services, actor, request, ({ item, document, series, occurrence }) => {
    const { collection, version } = item;
    const { component } = occurrence;
    const { master } = series;
    return {
      id: request.id,
      version,
      ...factsOf(component, collection),
      ...timesOf(occurrence),
      ...readPeople(component, collection.addresses),
      ...(master ? readRepeat(master, readTiming(document, master).start) : { repeat: 'custom', repeatUntil: null }),
      notes: textIn(component, 'description'),
      calendarName: collection.name,
      writable: collection.writable && isEditable(series),
    };
  });

export async function createEvent(services, actor, { calendarId, timeZone, ...fields }) {
  const rule = RULES[fields.repeat];
  let slot;
  const itemId = await createItem(services, actor, calDav, calendarId, (uid, collection) => {
    const document = parseDocument(blankEvent(uid), timeZone);
    const [{ master }] = document.series;
    const span = spanFrom(document, fields);
    setSpan(master, span);
    changeFacts(master, fields, { shown: [], self: selfOf(actor, collection) });
    stamp(master, services.clock.now(), { sequence: false });
    if (rule) writeRule(master, span.start, rule, fields.repeatUntil);
    slot = rule && span.start.wall;
    return writeDocument(document);
  });
  return { id: eventIdOf(itemId, { slot }) };
}

/** Changes only the fields given. The answer has the event's id, which changes when its whole series moves. */
export const updateEvent = (services, actor, changes) =>
  changeEvent(services, actor, changes, ({ item, document, series, occurrence, idAt }) => {
    const shown = attendeesAmong(readPeople(occurrence.component, []).guests);
    const update = (component) => {
      changeFacts(component, changes, { shown, self: selfOf(actor, item.collection) });
      stamp(component, services.clock.now());
    };
    if (isForOne(series, changes) || !series.master) {
      if (changes.repeat || changes.repeatUntil !== undefined) {
        throw new Problem('invalid_request', {
          message: 'repeat: This changes only for a whole series, with scope all',
        });
      }
      const component = detach(document, series, occurrence);
      if (changes.start) setSpan(component, spanFrom(document, changes, occurrence.start));
      (isForOne(series, changes) ? [component] : series.overrides).forEach(update);
      return { id: idAt(occurrence.slot) };
    }
    const slot = reschedule(document, series, occurrence, changes);
    componentsOf(series).forEach(update);
    // A new rule may leave this day out. An id without a slot means the first event.
    return { id: idAt(findOccurrence(document, series, slot) && slot) };
  });

export const deleteEvent = (services, actor, request) =>
  changeEvent(services, actor, request, ({ item, document, series, occurrence }) => {
    const isGuest = Boolean(readPeople(occurrence.component, item.collection.addresses).response);
    if (isForOne(series, request)) removeOccurrence(document, series, occurrence);
    else for (const component of componentsOf(series)) document.calendar.removeSubcomponent(component);
    if (series.master) stamp(series.master, services.clock.now(), { sequence: !isGuest });
  });

/** Writes the person's answer into their own copy. The calendar server passes it on to the organiser. */
export const respondToEvent = (services, actor, request) =>
  changeEvent(services, actor, request, ({ item, document, series, occurrence }) => {
    const { addresses } = item.collection;
    found(readPeople(occurrence.component, addresses).response);
    for (const component of isForOne(series, request) ? [detach(document, series, occurrence)] : componentsOf(series)) {
      setResponse(component, addresses, request.response);
      stamp(component, services.clock.now(), { sequence: false });
    }
  });

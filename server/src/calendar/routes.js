import { dateOrInstant, eventPatchSchema, newEventSchema, responses, scope } from '@inro/rules/calendar.js';
import { version } from '@inro/rules/davFields.js';
import { cursor } from '@inro/rules/fields.js';
import { DAY, limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { calDav, collectionsOf } from '../dav/index.js';
import { createEvent, deleteEvent, readEvent, respondToEvent, updateEvent } from './events.js';
import { listEvents } from './listing.js';
import { zoneNameOf } from './zones.js';

const inZone = z.object({ timeZone: z.string().max(100).optional() });
const bound = dateOrInstant.transform(Date.parse);

const rangeSchema = inZone
  .extend({ from: bound, to: bound, cursor })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'Must be after from' })
  .refine(({ from, to }) => !(to - from > limits.calendarRangeDays * DAY), {
    path: ['to'],
    error: `Ask for at most ${limits.calendarRangeDays} days`,
  });

/** A handler that passes on all that the request holds, with the phone's time zone or else the company's. */
const answer =
  (behaviour) =>
  ({ services, actor, params, query, body }) => {
    const { timeZone = actor.policy.timezone, ...request } = { ...params, ...query, ...body };
    return behaviour(services, actor, { ...request, timeZone: zoneNameOf(timeZone) });
  };

async function listCalendars({ services, actor }) {
  const collections = await collectionsOf(services, actor, calDav);
  return { items: collections.map(({ id, name, writable }) => ({ id, name, writable })), nextCursor: null };
}

export const routes = [
  { method: 'GET', path: '/calendar/calendars', handle: listCalendars },
  { method: 'GET', path: '/calendar/events', query: rangeSchema, handle: answer(listEvents) },
  { method: 'POST', path: '/calendar/events', body: newEventSchema, handle: answer(createEvent) },
  { method: 'GET', path: '/calendar/events/:id', query: inZone, handle: answer(readEvent) },
  { method: 'PATCH', path: '/calendar/events/:id', body: eventPatchSchema, handle: answer(updateEvent) },
  {
    method: 'DELETE',
    path: '/calendar/events/:id',
    query: inZone.extend({ version, scope }),
    handle: answer(deleteEvent),
  },
  {
    method: 'POST',
    path: '/calendar/events/:id/response',
    body: inZone.extend({ version, scope, response: z.enum(responses) }),
    handle: answer(respondToEvent),
  },
];

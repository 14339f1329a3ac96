import { path } from './client.js';

// All-day events and new series belong to the zone that the phone is in.
const inZone = (input) => ({ ...input, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone });

export const listCalendars = (http) => http.get('/calendar/calendars');

export const listEvents = (http, { from, to, cursor }) => http.get('/calendar/events', inZone({ from, to, cursor }));

export const fetchEvent = (http, id) => http.get(path`/calendar/events/${id}`, inZone());

export const saveEvent = (http, { id, ...fields }) =>
  id ? http.patch(path`/calendar/events/${id}`, inZone(fields)) : http.post('/calendar/events', inZone(fields));

export const deleteEvent = (http, { id, ...query }) => http.delete(path`/calendar/events/${id}`, inZone(query));

export const respondToEvent = (http, { id, ...answer }) =>
  http.post(path`/calendar/events/${id}/response`, inZone(answer));

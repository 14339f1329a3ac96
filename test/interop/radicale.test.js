import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startRadicale } from '../../dev/thirdParty/radicale.js';
import { bodyOf, events, eventsOf } from '../helpers/dav.js';
import { readsCalendars } from '../helpers/davSuites/calendarReading.js';
import { hour, writesCalendars } from '../helpers/davSuites/calendarWriting.js';
import { keepsContacts } from '../helpers/davSuites/contacts.js';
import { setUpDav } from '../helpers/davSuites/setUp.js';
import { needs } from '../helpers/programs.js';

describe('calendar and contacts on Radicale', needs('radicale'), () => {
  const { addPerson } = setUpDav(startRadicale);
  readsCalendars(addPerson);
  writesCalendars(addPerson);
  keepsContacts(addPerson);

  it("finds a second calendar from the server's root as soon as it exists", async () => {
    const person = await addPerson();
    await events.create(person, { title: 'First', ...hour('08', 1) });
    await person.calendar.request('MKCALENDAR', '../trips/');
    const { items } = await bodyOf(person.get('/calendar/calendars'));
    const calendarId = items.find(({ name }) => name.endsWith('trips')).id;
    await events.create(person, { title: 'Second', calendarId, ...hour('08', 2) });
    const listed = await eventsOf(person, '2027-03-01', '2027-04-01');
    assert.deepEqual(
      listed.map(({ id }) => id.startsWith(calendarId)),
      [false, true],
    );
  });
});

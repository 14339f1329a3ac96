import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { bodyOf, events, eventsOf } from '../../helpers/dav.js';
import { readsCalendars, startsIn } from '../../helpers/davSuites/calendarReading.js';
import { hour, writesCalendars } from '../../helpers/davSuites/calendarWriting.js';
import { setUpDav } from '../../helpers/davSuites/setUp.js';
import { outcome } from '../../helpers/http.js';

const inMarch = (person) => eventsOf(person, '2027-03-01', '2027-04-01');

describe('calendar', () => {
  const { addPerson } = setUpDav();
  readsCalendars(addPerson);
  writesCalendars(addPerson);

  it('lists in pages of 30, in order and without a gap', async () => {
    const person = await addPerson();
    for (const title of ['A', 'B']) await events.create(person, { title, ...hour('01', 1), repeat: 'daily' });
    assert.equal((await bodyOf(person.get('/calendar/events?from=2027-03-01&to=2027-04-01'))).items.length, 30);
    const all = await inMarch(person);
    assert.equal(new Set(all.map(({ id }) => id)).size, 62);
    assert.deepEqual(startsIn(all), startsIn(all).sort());
  });

  it("keeps a new series at its hour in the phone's zone, across daylight saving", async () => {
    const person = await addPerson();
    await events.create(person, { title: 'Sync', ...hour('22', 8), repeat: 'weekly', timeZone: 'Europe/Berlin' });
    assert.deepEqual(startsIn(await inMarch(person)), ['22T08:00', '29T07:00']);
  });

  it('changes how a series repeats, around the event that was open', async () => {
    const person = await addPerson();
    await events.create(person, { title: 'Sync', ...hour('01', 1), repeat: 'daily' });
    const { id } = (await inMarch(person))[9];
    const changeAll = (changes) => bodyOf(events.change(person, id, { ...changes, scope: 'all' }));
    await changeAll({ repeat: 'weekly' });
    await changeAll({ repeatUntil: '2027-03-17' });
    assert.deepEqual(startsIn(await inMarch(person)), ['03T01:00', '10T01:00', '17T01:00']);
    assert.equal((await events.read(person, id)).repeatUntil, '2027-03-17');
    await changeAll({ repeat: 'none' });
    assert.deepEqual(startsIn(await inMarch(person)), ['10T01:00']);
  });

  it('moves a monthly series over the end of a month, with its deleted month', async () => {
    const person = await addPerson();
    const day = (start, end) => ({ allDay: true, start: `2027-${start}`, end: `2027-${end}` });
    const list = () => eventsOf(person, '2027-03-01', '2027-06-15');
    await events.create(person, { title: 'Close', ...day('03-30', '03-31'), repeat: 'monthly' });
    const [, april, may] = await list();
    await events.remove(person, may.id);
    await bodyOf(events.change(person, april.id, { ...day('05-02', '05-03'), scope: 'all' }));
    assert.deepEqual(
      (await list()).map(({ start }) => start),
      ['2027-04-02', '2027-05-02'],
    );
  });

  it('keeps a series on its day when its time is changed from an event that was moved to another', async () => {
    const person = await addPerson();
    const id = await events.create(person, { title: 'Sync', ...hour('15', 1), repeat: 'weekly' });
    await bodyOf(events.change(person, id, hour('17', 1)));
    await bodyOf(events.change(person, id, { ...hour('17', 5), scope: 'all' }));
    assert.deepEqual(startsIn(await inMarch(person)), ['17T05:00', '22T05:00', '29T05:00']);
  });

  it('refuses to move a series to a day that its rule does not name', async () => {
    const person = await addPerson();
    const id = await events.create(person, { title: 'Sync', ...hour('01', 1), repeat: 'weekdays' });
    assert.equal((await events.change(person, id, { ...hour('06', 1), scope: 'all' })).body.reason, 'rule_fixes_days');
    await bodyOf(events.change(person, id, { ...hour('01', 3), scope: 'all' }));
    assert.deepEqual(startsIn(await inMarch(person)).slice(4, 6), ['05T03:00', '08T03:00']);
  });

  it("brings an invitation to a colleague, and the colleague's answer back", async () => {
    const host = await addPerson();
    const guest = await addPerson({ company: host.company });
    const id = await events.create(host, { title: 'Review', ...hour('08', 1), attendees: [guest.email] });
    const invitation = await events.read(guest, (await inMarch(guest))[0].id);
    assert.equal(invitation.organizer.email, host.email);
    await bodyOf(
      guest.post(`/calendar/events/${invitation.id}/response`, { version: invitation.version, response: 'declined' }),
    );
    assert.equal((await events.read(host, id)).guests[0].response, 'declined');
  });

  it('refuses bad times, ranges and zones, and saves nothing', async () => {
    const person = await addPerson();
    for (const fields of [
      { end: '2027-03-08T00:59:00Z' },
      { start: '2027-03-08' },
      { allDay: true, start: '2027-03-08', end: '2027-03-08' },
      { end: '9999-01-01T00:00:00Z' },
      { title: ' ' },
      { attendees: ['a@b.example\r\nX:1'] },
      { timeZone: 'Mars/Olympus' },
      { repeat: 'daily', repeatUntil: '2027-03-07' },
    ]) {
      const answer = await person.post('/calendar/events', { title: 'Sync', ...hour('08', 1), ...fields });
      assert.equal(outcome(answer), '400 invalid_request', JSON.stringify(fields));
    }
    for (const query of ['', 'from=x&to=y', 'from=2027-03-02&to=2027-03-01', 'from=2000-01-01&to=2030-01-01']) {
      assert.equal(outcome(await person.get(`/calendar/events?${query}`)), '400 invalid_request', query);
    }
    assert.deepEqual(await inMarch(person), []);
  });
});

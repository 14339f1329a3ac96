import assert from 'node:assert/strict';
import { it } from 'node:test';
import { vcalendar, vevent } from '../../../dev/systems/dav/texts.js';
import { bodyOf, events, eventsOf } from '../dav.js';
import { outcome } from '../http.js';
import { startsIn } from './calendarReading.js';

const inMarch = (person) => eventsOf(person, '2027-03-01', '2027-04-01');
export const hour = (day, from) => ({
  start: `2027-03-${day}T0${from}:00:00Z`,
  end: `2027-03-${day}T0${from + 1}:00:00Z`,
});

const FOREIGN_LINES = [
  'X-MICROSOFT-CDO-BUSYSTATUS:OOF',
  'X-ROOM;X-FLOOR=4:North',
  'CATEGORIES:Sales,Travel',
  'TRIGGER:-PT15M',
  'X-NUM-GUESTS=2',
];
const foreignEvent = (...lines) =>
  vcalendar(
    vevent(
      ['UID:one', 'DTSTART:20270308T010000Z', 'DTEND:20270308T020000Z', ...lines],
      FOREIGN_LINES.slice(0, 3),
      [
        'ORGANIZER:mailto:lena@partner.example',
        'ATTENDEE;PARTSTAT=ACCEPTED;X-NUM-GUESTS=2:mailto:omar@partner.example',
      ],
      ['BEGIN:VALARM', 'ACTION:DISPLAY', 'DESCRIPTION:Soon', 'TRIGGER:-PT15M', 'END:VALARM'],
    ),
  );

export function writesCalendars(addPerson) {
  it('creates, edits and deletes an event, and its words stay words', async () => {
    const person = await addPerson();
    const fields = {
      title: '㈱青空 <b>&amp; a;b,c\\n 😀',
      location: 'Room 4B',
      notes: 'One\nEND:VEVENT\nATTENDEE:mailto:x@y.example',
      attendees: ['omar@partner.example'],
      ...hour('08', 1),
    };
    const id = await events.create(person, fields);
    const saved = await events.read(person, id);
    assert.deepEqual({ ...saved, ...fields }, saved);

    await bodyOf(events.change(person, id, { allDay: true, start: '2027-03-09', end: '2027-03-11', attendees: [] }));
    const [listed] = await inMarch(person);
    assert.deepEqual(listed, {
      ...{ id, connectorId: 'calendar', title: fields.title, location: 'Room 4B', attendees: [], status: null },
      ...{ allDay: true, start: '2027-03-09', end: '2027-03-11' },
    });

    await events.remove(person, id);
    assert.deepEqual(await inMarch(person), []);
    assert.equal(outcome(await person.get(`/calendar/events/${id}`)), '404 not_found');
  });

  it('changes and deletes one event of a series, then all', async () => {
    const person = await addPerson();
    await events.create(person, { title: 'Stand-up', ...hour('01', 1), repeat: 'weekly', repeatUntil: '2027-03-22' });
    const [first, second, third] = await inMarch(person);
    await bodyOf(events.change(person, second.id, hour('08', 6)));
    await events.remove(person, third.id);
    assert.deepEqual(startsIn(await inMarch(person)), ['01T01:00', '08T06:00', '22T01:00']);

    const moved = await bodyOf(events.change(person, first.id, { ...hour('02', 2), title: 'Sync', scope: 'all' }));
    const after = await inMarch(person);
    assert.deepEqual(startsIn(after), ['02T02:00', '08T06:00', '23T02:00']);
    assert.ok(after.every(({ title }) => title === 'Sync'));
    assert.equal(moved.id, after[0].id);

    await events.remove(person, moved.id, { scope: 'all' });
    assert.deepEqual(await inMarch(person), []);
  });

  it('deletes a short series one event at a time, to the last', async () => {
    const person = await addPerson();
    for (const times of [hour('08', 1), { allDay: true, start: '2027-03-08', end: '2027-03-09' }]) {
      await events.create(person, { title: 'Course', ...times, repeat: 'daily', repeatUntil: '2027-03-09' });
      const listed = await inMarch(person);
      assert.equal(listed.length, 2);
      for (const { id } of listed) await events.remove(person, id);
      assert.deepEqual(await inMarch(person), []);
    }
  });

  it('keeps what it does not know through an edit, under any file name', async () => {
    const person = await addPerson();
    const name = encodeURIComponent('会議 #1 a+b&c_d~@x');
    await person.calendar.put(name, foreignEvent());
    const [{ id, attendees }] = await inMarch(person);
    await bodyOf(
      events.change(person, id, { title: 'New', ...hour('09', 3), attendees: [...attendees, 'z@partner.example'] }),
    );
    const text = await person.calendar.get(name);
    for (const line of [...FOREIGN_LINES, 'SUMMARY:New', 'mailto:z@partner.example'])
      assert.ok(text.includes(line), line);
  });

  it('reports a change made elsewhere, and neither overwrites nor deletes it', async () => {
    const person = await addPerson();
    await person.calendar.put('one.ics', foreignEvent('SUMMARY:Before'));
    const [{ id }] = await inMarch(person);
    const { version } = await events.read(person, id);
    await person.calendar.put('one.ics', foreignEvent('SUMMARY:Theirs'));
    assert.equal(outcome(await events.change(person, id, { version, title: 'Mine' })), '409 conflict');
    assert.equal(outcome(await person.delete(`/calendar/events/${id}?version=${version}`)), '409 conflict');
    assert.equal((await events.read(person, id)).title, 'Theirs');
  });

  it('answers an invitation for a whole series, and for one day of it', async () => {
    const person = await addPerson();
    const invited = `ATTENDEE;RSVP=TRUE:MAILTO:${person.email.toUpperCase()}`;
    await person.calendar.put('one.ics', foreignEvent('RRULE:FREQ=DAILY;COUNT=3', invited));
    const answers = async () => (await inMarch(person)).map(({ response }) => response);
    const [, { id }] = await inMarch(person);
    const respond = async (response, scope) =>
      bodyOf(
        person.post(`/calendar/events/${id}/response`, {
          response,
          scope,
          version: (await events.read(person, id)).version,
        }),
      );

    assert.deepEqual(await answers(), ['pending', 'pending', 'pending']);
    await respond('accepted', 'all');
    await respond('declined', 'one');
    assert.deepEqual(await answers(), ['accepted', 'declined', 'accepted']);
  });
}

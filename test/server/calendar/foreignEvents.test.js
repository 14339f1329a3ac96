import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { vcalendar, vevent } from '../../../dev/systems/dav/texts.js';
import { bodyOf, events, eventsOf } from '../../helpers/dav.js';
import { setUpDav } from '../../helpers/davSuites/setUp.js';
import { outcome } from '../../helpers/http.js';

const inMarch = (person) => eventsOf(person, '2027-03-01', '2027-04-01');

describe("editing another program's event", () => {
  const { addPerson } = setUpDav();

  async function personWith(...lines) {
    const person = await addPerson();
    await person.calendar.put('one.ics', vcalendar(vevent('UID:one', 'DTSTART:20270308T010000Z', lines)));
    return { person, event: (await inMarch(person))[0] };
  }

  it('writes every other line back letter for letter', async () => {
    const lines = [
      'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-ADDRESS="港南2-15-3\\n東京都";X-TITLE=品川インターシティ:geo:35.626,139.742',
      'CONFERENCE;VALUE=URI;FEATURE=AUDIO,VIDEO:https://meet.partner.example/a,b',
      'X-SEATS;X-ROWS="a","b":12',
      'X-CATERING;VALUE=BOOLEAN:true',
    ];
    const { person, event } = await personWith('RRULE:FREQ=DAILY', ...lines);
    await bodyOf(events.change(person, event.id, { title: 'After' }));
    const saved = (await person.calendar.get('one.ics')).split('\n');
    for (const line of lines) assert.equal(saved.filter((other) => other === line).length, 2, line);
  });

  it('keeps a room that has no address while people come and go', async () => {
    const { person, event } = await personWith(
      'ORGANIZER:mailto:lena@partner.example',
      'ATTENDEE;CN=Room 4;CUTYPE=ROOM:urn:uuid:7d1c',
    );
    await bodyOf(events.change(person, event.id, { attendees: [...event.attendees, 'omar@partner.example'] }));
    const { guests } = await events.read(person, event.id);
    assert.deepEqual(
      guests.map(({ name, email }) => name || email),
      ['Room 4', 'omar@partner.example'],
    );
  });

  it('refuses a new rule for only one event of a series', async () => {
    const { person, event } = await personWith('RRULE:FREQ=DAILY');
    for (const changes of [{ repeat: 'weekly' }, { repeatUntil: '2027-03-10' }]) {
      assert.equal(outcome(await events.change(person, event.id, changes)), '400 invalid_request');
    }
  });
});

import assert from 'node:assert/strict';
import { it } from 'node:test';
import { vcalendar, vevent, vtimezone } from '../../../dev/systems/dav/texts.js';
import { eventsOf } from '../dav.js';

const pacific = vtimezone(
  'Customized Time Zone 1',
  ['STANDARD', '-0700', '-0800', 'FREQ=YEARLY;BYDAY=1SU;BYMONTH=11'],
  ['DAYLIGHT', '-0800', '-0700', 'FREQ=YEARLY;BYDAY=2SU;BYMONTH=3'],
);
const event = (...lines) => vevent('UID:one', 'SUMMARY:Meeting', ...lines);
const tokyo = (name, time) => `${name};TZID=Asia/Tokyo:202703${time}00`;

/** Each is `[what, components, the starts in March 2027]`. */
const readingCases = [
  [
    'Mondays at 08:00 in Tokyo stay on Monday there',
    [event(tokyo('DTSTART', '08T0800'), 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=3')],
    ['07T23:00', '14T23:00', '21T23:00'],
  ],
  [
    'an occurrence moved from 10:00 to 15:00 shows only at 15:00',
    [
      event(tokyo('RECURRENCE-ID', '09T1000'), tokyo('DTSTART', '09T1500'), 'DURATION:PT1H'),
      event(tokyo('DTSTART', '08T1000'), 'DURATION:PT1H', 'RRULE:FREQ=DAILY;COUNT=3'),
    ],
    ['08T01:00', '09T06:00', '10T01:00'],
  ],
  [
    "10:00 in Outlook's Customized Time Zone at +0900 is 01:00 UTC",
    [
      vtimezone('Customized Time Zone', ['STANDARD', '+0900', '+0900']),
      event('DTSTART;TZID="Customized Time Zone":20270308T100000', 'DURATION:PT1H'),
    ],
    ['08T01:00'],
  ],
  [
    "a series follows its own zone's daylight saving, with a deleted day given in UTC",
    [
      pacific,
      event('DTSTART;TZID=Customized Time Zone 1:20270303T080000', 'DURATION:PT1H', [
        'RRULE:FREQ=WEEKLY;UNTIL=20270324T150000Z',
        'EXDATE:20270317T150000Z',
      ]),
    ],
    ['03T16:00', '10T16:00', '24T15:00'],
  ],
  [
    "Exchange's moved day of an all-day series",
    [
      vtimezone('Tokyo Standard Time', ['STANDARD', '+0900', '+0900']),
      event('DTSTART;VALUE=DATE:20270302', 'DTEND;VALUE=DATE:20270303', 'RRULE:FREQ=WEEKLY;UNTIL=20270315T150000Z'),
      event('RECURRENCE-ID;TZID=Tokyo Standard Time:20270309T000000', 'DTSTART;VALUE=DATE:20270310'),
    ],
    ['02', '10', '16'],
  ],
  ['a birthday since 1950', [event('DTSTART;VALUE=DATE:19500314', 'RRULE:FREQ=YEARLY')], ['14']],
];

export const startsIn = (events) => events.map(({ start }) => start.slice(8, 16));

export function readsCalendars(addPerson) {
  for (const [what, components, starts] of readingCases) {
    it(what, async () => {
      const person = await addPerson();
      await person.calendar.put('one.ics', vcalendar(...components));
      assert.deepEqual(startsIn(await eventsOf(person, '2027-03-01', '2027-04-01')), starts);
    });
  }

  it('shows each change made elsewhere at once, however often the list was read', async () => {
    const person = await addPerson();
    const put = (uid, title) =>
      person.calendar.put(
        `${uid}.ics`,
        vcalendar(vevent(`UID:${uid}`, `SUMMARY:${title}`, tokyo('DTSTART', '08T0800'))),
      );
    async function expectTitles(...titles) {
      for (let round = 0; round < 3; round += 1) {
        const events = await eventsOf(person, '2027-03-01', '2027-04-01');
        assert.deepEqual(events.map(({ title }) => title).sort(), titles);
      }
    }
    await put('a', 'First');
    await expectTitles('First');
    await put('b', 'Second');
    await put('a', 'Renamed');
    await expectTitles('Renamed', 'Second');
    await person.calendar.delete('b.ics');
    await expectTitles('Renamed');
  });
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR } from '@inro/rules/limits.js';
import fc from 'fast-check';
import { vcalendar, vevent, vtimezone } from '../../../dev/systems/dav/texts.js';
import { readOccurrences } from '../../../server/src/calendar/listing.js';

const MARCH = [Date.parse('2027-03-01'), Date.parse('2027-04-01')];
const event = (...lines) => vevent('UID:one', ...lines);
const timesIn = (parts, [from, to] = MARCH) =>
  readOccurrences(vcalendar(parts), { addresses: [] }, { from, to, timeZone: 'Asia/Tokyo' }).map(({ times }) => times);
const startsIn = (parts, range) =>
  timesIn(parts, range)
    .map(({ start }) => start)
    .sort();

describe('occurrences', () => {
  for (const [what, start, expected] of [
    ['a Windows zone with no definition', ';TZID=W. Europe Standard Time:20270308T100000', '2027-03-08T09:00:00Z'],
    ["Thunderbird's old prefix", ';TZID=/mozilla.org/20070129_1/Europe/Berlin:20270308T100000', '2027-03-08T09:00:00Z'],
    ["a floating time, in the person's zone", ':20270308T100000', '2027-03-08T01:00:00Z'],
    ['a date without VALUE=DATE', ':20270308', '2027-03-08'],
    ['a time that the clocks skip', ';TZID=America/New_York:20270314T023000', '2027-03-14T07:30:00Z'],
  ]) {
    it(`reads ${what}`, () => assert.deepEqual(startsIn(event(`DTSTART${start}`)), [expected]));
  }

  it('includes an event that began before the range, and none that only borders on it', () => {
    const trip = (end) => event('DTSTART:20270220T000000Z', `DTEND:${end}`, 'RRULE:FREQ=YEARLY');
    assert.equal(timesIn(trip('20270301T000001Z')).length, 1);
    assert.equal(timesIn(trip('20270301T000000Z')).length, 0);
  });

  it('adds RDATEs, drops a cancelled occurrence, and shows one that came without its series', () => {
    const one = ['RECURRENCE-ID:20270309T010000Z', 'DTSTART:20270309T010000Z'];
    const series = event('DTSTART:20270308T010000Z', 'RDATE:20270309T010000Z,20270320T050000Z');
    assert.deepEqual(startsIn([series, event(one, 'STATUS:CANCELLED')]), [
      '2027-03-08T01:00:00Z',
      '2027-03-20T05:00:00Z',
    ]);
    assert.deepEqual(startsIn(event(one)), ['2027-03-09T01:00:00Z']);
  });

  it('applies a change "to this and future events" to those that follow', () => {
    const series = event('DTSTART:20270308T010000Z', 'RRULE:FREQ=DAILY;COUNT=3');
    const change = event('RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T010000Z', 'DTSTART:20270309T040000Z');
    assert.deepEqual(
      startsIn([series, change]),
      ['08T01', '09T04', '10T04'].map((time) => `2027-03-${time}:00:00Z`),
    );
  });

  it('follows a rule that skips back from a missing day', () => {
    const monthEnd = event('DTSTART;VALUE=DATE:20200131', 'RRULE:RSCALE=GREGORIAN;FREQ=MONTHLY;SKIP=BACKWARD');
    assert.deepEqual(startsIn(monthEnd, [Date.parse('2027-02-02'), MARCH[0]]), ['2027-02-28']);
  });

  it('spends steps only on the range asked for, however long ago an endless rule began', () => {
    assert.equal(timesIn(event('DTSTART:16010101T090000Z', 'RRULE:FREQ=DAILY')).length, 31);
    assert.equal(
      timesIn(event('DTSTART:19700101T000000Z', 'RRULE:FREQ=SECONDLY'), [MARCH[0], MARCH[0] + HOUR]).length,
      3600,
    );
  });

  it('gives up on an item that would hold the server up, or whose zone is unknown', () => {
    const everyWeek = Array.from({ length: 53 }, (_, week) => week + 1);
    const slowRule = `FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=31;BYDAY=5MO;BYWEEKNO=${everyWeek};BYHOUR=3`;
    const inZone = event('DTSTART;TZID=Odd:20270308T100000');
    for (const parts of [
      event('DTSTART:19700101T000000Z', 'RRULE:FREQ=SECONDLY'),
      event('DTSTART:19700101T000000Z', 'RRULE:FREQ=MINUTELY;COUNT=999999999;BYDAY=MO,TU'),
      event('DTSTART:20270101T000000Z', Array(5000).fill(`RRULE:${slowRule}`)),
      [vtimezone('Odd', ['STANDARD', '+0900', '+0900', 'FREQ=SECONDLY']), inZone],
      event('DTSTART:20270101T000000Z', Array(20_000).fill('EXDATE:20270101T000000Z')),
      [vtimezone('Odd', ...Array(400).fill(['STANDARD', '+0900', '+0900', slowRule])), inZone],
      inZone,
    ]) {
      assert.throws(() => timesIn(parts), /Maximum|Too many|Too much|Unknown time zone/);
    }
    assert.deepEqual(timesIn(event('DTSTART:20200101T000000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')), []);
  });

  it('gives the same for a range as for its two halves', () => {
    const zones = fc.constantFrom('America/New_York', 'Europe/London', 'Pacific/Auckland', 'Asia/Kathmandu');
    const rules = fc.constantFrom(
      'DAILY',
      'DAILY;INTERVAL=3',
      'WEEKLY;BYDAY=SU,WE',
      'MONTHLY;BYDAY=-1SU',
      'HOURLY;INTERVAL=7',
    );
    const halves = fc.property(
      zones,
      rules,
      fc.nat(9),
      fc.nat(60),
      fc.nat(29 * 24),
      (zone, rule, hour, length, cut) => {
        const series = event(
          `DTSTART;TZID=${zone}:20260105T0${hour}3000`,
          `DURATION:PT${length}H`,
          `RRULE:FREQ=${rule}`,
        );
        const middle = MARCH[0] + DAY + cut * HOUR;
        const joined = [...startsIn(series, [MARCH[0], middle]), ...startsIn(series, [middle, MARCH[1]])];
        assert.deepEqual(new Set(joined), new Set(startsIn(series)));
      },
    );
    fc.assert(halves, { seed: 20270301, numRuns: 60 });
  });
});

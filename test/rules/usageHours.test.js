import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE } from '@inro/rules/limits.js';
import { openPeriods } from '@inro/rules/openPeriods.js';
import { closingTime, isOpen, nextOpening } from '@inro/rules/usageHours.js';
import { array, assert as assertProperty, constantFrom, integer, oneof, property, record } from 'fast-check';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const toWindow = (text) => ({
  weekday: WEEKDAYS.indexOf(text.slice(0, 3)),
  start: text.slice(4, 9),
  end: text.slice(10),
});

function periodsAround(time, timezone, windows, closedDates = []) {
  const now = Date.parse(time);
  return [openPeriods({ timezone, usageWindows: windows.map(toWindow), closedDates }, now - DAY, now + 15 * DAY), now];
}

const openAt = (...situation) => isOpen(...periodsAround(...situation));

// 4 January 2027 is a Monday.
describe('usage hours', () => {
  it('holds the start of a window but not its end', () => {
    const office = (time) => openAt(`2027-01-04T${time}Z`, 'UTC', ['Mon 09:00-18:00']);
    assert.deepEqual(['08:59:59.999', '09:00', '17:59:59.999', '18:00'].map(office), [false, true, true, false]);
  });

  it('sets no limit without windows', () => {
    assert.equal(closingTime(...periodsAround('2027-01-04T03:00Z', 'UTC', [])), Infinity);
  });

  it('gives an overnight window to the day on which it starts', () => {
    assert.equal(openAt('2027-01-09T02:00Z', 'UTC', ['Fri 22:00-06:00']), true);
    assert.equal(openAt('2027-01-08T02:00Z', 'UTC', ['Fri 22:00-06:00']), false);
    assert.equal(openAt('2027-01-09T02:00Z', 'UTC', ['Fri 22:00-06:00'], ['2027-01-09']), true);
    assert.equal(openAt('2027-01-09T02:00Z', 'UTC', ['Fri 22:00-06:00'], ['2027-01-08']), false);
  });

  it("reads the time in the policy's zone", () => {
    assert.equal(openAt('2027-01-04T00:30Z', 'Asia/Tokyo', ['Mon 09:00-18:00']), true);
    assert.equal(openAt('2027-01-04T09:30Z', 'Asia/Tokyo', ['Mon 09:00-18:00']), false);
  });

  it('does not close between adjoining windows', () => {
    const windows = ['Tue 00:00-02:00', 'Mon 09:00-12:00', 'Mon 12:00-24:00'];
    assert.equal(closingTime(...periodsAround('2027-01-04T10:00Z', 'UTC', windows)), Date.parse('2027-01-05T02:00Z'));
  });

  it('skips closed dates, with or without windows', () => {
    const holiday = periodsAround('2027-01-04T10:00Z', 'UTC', ['Mon 09:00-18:00'], ['2027-01-04']);
    assert.equal(isOpen(...holiday), false);
    assert.equal(nextOpening(...holiday), Date.parse('2027-01-11T09:00Z'));
    assert.equal(openAt('2027-01-03T15:00Z', 'Asia/Tokyo', [], ['2027-01-04']), false);
    assert.equal(openAt('2027-01-04T15:00Z', 'Asia/Tokyo', [], ['2027-01-04']), true);
  });

  it('follows the wall clock through daylight saving', () => {
    const spring = periodsAround('2027-03-14T05:00Z', 'America/New_York', ['Sun 02:30-04:00']);
    assert.equal(nextOpening(...spring), Date.parse('2027-03-14T03:00-04:00'));
    const autumn = (time) => openAt(`2027-11-07T${time}`, 'America/New_York', ['Sun 01:00-01:30']);
    assert.deepEqual(['01:15-04:00', '01:45-04:00', '01:15-05:00'].map(autumn), [true, false, true]);
  });

  it('counts a time that cannot be read as closed', () => {
    assert.equal(isOpen([{ start: 0, end: NaN }], 5), false);
    assert.equal(isOpen([{ start: 0, end: 9 }], NaN), false);
  });
});

const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['America/Santiago', '2024-09-08'],
  ['America/Havana', '2024-11-03'],
  ['America/St_Johns', '2027-03-14'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Pacific/Apia', '2011-12-30'],
  ['Pacific/Kiritimati', '2028-02-29'],
  ['Asia/Kathmandu', '2027-01-01'],
];

/** What a clock in the zone shows at each minute of three days, by Intl alone. */
function readEveryMinute([timezone, date]) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone: timezone, dateStyle: 'short', timeStyle: 'short' });
  const from = Date.parse(date) - 30 * HOUR;
  const minutes = Array.from({ length: (3 * DAY) / MINUTE }, (_, position) => {
    const instant = from + position * MINUTE;
    const [today, time] = clock.format(instant).split(' ');
    const yesterday = new Date(Date.parse(today) - DAY).toISOString().slice(0, 10);
    return { instant, today, yesterday, time, day: new Date(today).getUTCDay() };
  });
  return { timezone, from, minutes };
}

function oracle({ usageWindows, closedDates }, { today, yesterday, time, day }) {
  if (usageWindows.length === 0) return !closedDates.includes(today);
  return usageWindows.some(({ weekday, start, end }) => {
    const began = weekday === day && !closedDates.includes(today) && start <= time;
    if (start < end) return began && time < end;
    return began || ((weekday + 1) % 7 === day && !closedDates.includes(yesterday) && time < end);
  });
}

it('usage hours agree with a minute-by-minute oracle across zones and clock changes', () => {
  const stretches = CLOCK_CHANGES.map(readEveryMinute);
  const spell = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);
  const smallHours = integer({ min: 0, max: 16 }).map((quarter) => quarter * 15);
  const time = oneof(integer({ min: 0, max: 1439 }), smallHours).map(spell);
  const window = record({
    weekday: integer({ min: 0, max: 6 }),
    start: time,
    end: oneof(time, time, constantFrom('24:00')),
  }).filter(({ start, end }) => start !== end);
  const inputs = [
    integer({ min: 0, max: stretches.length - 1 }),
    array(window, { maxLength: 12 }),
    array(integer({ min: 0, max: 4319 }), { maxLength: 1 }),
  ];

  const agrees = property(...inputs, (stretch, usageWindows, closedMinutes) => {
    const { timezone, from, minutes } = stretches[stretch];
    const policy = { timezone, usageWindows, closedDates: closedMinutes.map((position) => minutes[position].today) };
    const periods = openPeriods(policy, from, from + 3 * DAY);
    const disagrees = (minute) =>
      [0, MINUTE - 1].some((ms) => isOpen(periods, minute.instant + ms) !== oracle(policy, minute));
    assert.equal(minutes.find(disagrees), undefined);
  });
  assertProperty(agrees, { seed: 20270104, numRuns: 400 });
});

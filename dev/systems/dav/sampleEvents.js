import { DAY } from '@inro/rules/limits.js';
import { vcalendar, vevent } from './texts.js';

// `day` counts from today. The first of `people` organises; the others have accepted, unless they are `undecided`.
const SALES_EAST = ['hiro', 'mika', 'ken', 'yui'];
const EVERYONE = ['rin', 'aya', 'daniel', ...SALES_EAST];

export const sampleEvents = {
  aozora: [
    {
      title: 'Quarterly pricing review',
      day: 0,
      time: '1000-1100',
      location: 'Room 4B',
      people: ['mika', 'hiro', 'ken', 'yui', 'aya', 'daniel'],
      undecided: ['daniel'],
      notes: 'Agree the spring price list before it goes to Minato Foods.\\nBring last quarter’s margins by account.',
    },
    { title: 'Minato Foods visit', day: 0, time: '1300-1430', location: 'Shinagawa', people: ['mika', 'ken'] },
    { title: 'Launch check-in', day: 0, time: '1330-1430', people: ['yui', 'mika', 'daniel'], undecided: ['mika'] },
    { title: 'Catch-up with Hiro', day: -14, time: '1600-1645', rule: 'FREQ=WEEKLY', people: ['mika'] },
    {
      title: '営業朝礼',
      day: -28,
      time: '0845-0900',
      rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
      location: 'Sales East floor',
      people: SALES_EAST,
    },
    { title: 'Forecast workshop', day: -4, time: '1300-1600', location: 'Room 2A', people: SALES_EAST },
    { title: 'Food Expo Osaka', day: -3, days: 2, location: 'Intex Osaka', people: ['mika', 'hiro'] },
    { title: 'Hokuto Dairy call', day: -2, time: '1100-1200', people: ['mika', 'yui'] },
    { title: 'Contract review', day: -1, time: '1400-1530', location: 'Room 3C', people: ['aya', 'mika'] },
    { title: 'Warehouse tour', day: 1, time: '0930-1130', location: 'Kawasaki', people: ['daniel', 'mika', 'ken'] },
    { title: 'Lunch with Yui', day: 1, time: '1200-1300', location: 'Soba Kanda', people: ['mika'] },
    { title: '経費精算の締切', day: 3, days: 1, rule: 'FREQ=MONTHLY', people: ['aya', ...SALES_EAST] },
    { title: 'Sakura Hotels proposal', day: 4, time: '1500-1630', people: ['ken', 'mika'], undecided: ['mika'] },
    { title: 'Fire drill', day: 6, time: '1100-1130', location: 'North staircase', people: EVERYONE },
    { title: 'Sales kick-off', day: 11, days: 2, location: 'Hakone', people: SALES_EAST },
  ],
  kurogane: [
    { title: 'Credit committee', day: -7, time: '1400-1500', rule: 'FREQ=WEEKLY', people: ['naoko', 'takeshi'] },
    { title: '融資のご相談', day: 1, time: '1030-1130', location: '丸の内支店 応接室', people: ['naoko'] },
  ],
};

// The sample day is a working day wherever the preview runs.
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const dateOf = (day) => new Date(Date.now() + day * DAY).toLocaleDateString('sv').replaceAll('-', '');

export function eventText({ title, day, days, time, rule, location, notes, people, undecided = [] }, uid, company) {
  const [from, to] = time?.split('-') ?? [];
  function person(role, handle) {
    const { displayName, email } = company.people.find((candidate) => candidate.handle === handle);
    return `${role};CN=${displayName}:mailto:${email}`;
  }
  const guest = (handle) =>
    person(`ATTENDEE;PARTSTAT=${undecided.includes(handle) ? 'NEEDS-ACTION' : 'ACCEPTED'}`, handle);
  return vcalendar(
    vevent(
      `UID:${uid}`,
      `SUMMARY:${title}`,
      time
        ? [`DTSTART;TZID=${timeZone}:${dateOf(day)}T${from}00`, `DTEND;TZID=${timeZone}:${dateOf(day)}T${to}00`]
        : [`DTSTART;VALUE=DATE:${dateOf(day)}`, `DTEND;VALUE=DATE:${dateOf(day + days)}`],
      rule && `RRULE:${rule}`,
      location && `LOCATION:${location}`,
      notes && `DESCRIPTION:${notes}`,
      people.length > 1 && [person('ORGANIZER', people[0]), ...people.map(guest)],
    ),
  );
}

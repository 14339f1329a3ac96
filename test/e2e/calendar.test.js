import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { bodyOf, events, eventsOf } from '../helpers/dav.js';
import { setUpDavPhones } from '../helpers/davSuites/setUp.js';
import { button, field, needsChromium, see, seeNo, setPhone } from '../helpers/phones.js';

const inTokyo = (day, time) => `2027-03-${day}T${time}:00+09:00`;
const span = (day, from, to) => ({ start: inTokyo(day, from), end: inTokyo(day, to) });
const startingWith = (page, words) => page.getByRole('button', { name: new RegExp(`^${words},`) });

async function pick(page, label, value) {
  await startingWith(page, label).click();
  await page.locator(`input[aria-label="${label}"]`).fill(value);
  await button(page, 'Done').click();
}

async function swipeLeft(page) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 600 })) });
  await touch('touchStart', 330);
  for (let x = 310; x > 100; x -= 30) await touch('touchMove', x);
  await touch('touchEnd');
}

describe('calendar', needsChromium(), () => {
  const running = setUpDavPhones();
  const onMondayMorning = (person, path) =>
    running.phones.open(person, { path, phone: { clockOffsetMs: Date.parse(inTokyo('08', '09:30')) - Date.now() } });

  it('shows the day, the week and the agenda, and answers an invitation', async () => {
    const person = await running.addPerson();
    const host = await running.addPerson({ company: person.company, name: 'Sora Ueda' });
    const invitation = await events.create(host, {
      title: 'Pricing',
      ...span('08', '10:00', '11:00'),
      attendees: [person.email],
    });
    await events.create(person, { title: 'Visit', ...span('08', '10:30', '12:00') });
    await events.create(person, { title: 'Expo', allDay: true, start: '2027-03-09', end: '2027-03-12' });

    const page = await onMondayMorning(person, '/');
    await page.getByRole('button', { name: /Next · in \d+ min Pricing/i }).click();
    await see(page, 'Sora Ueda invited you');
    await page.getByRole('radio', { name: 'Accept' }).click();
    await see(page, 'Accepted');
    assert.equal((await events.read(host, invitation)).guests[0].response, 'accepted');

    await button(page, 'Back').click();
    await button(page, 'Calendar').click();
    const boxOf = (title) => startingWith(page, title).boundingBox();
    const [pricing, visit] = [await boxOf('Pricing'), await boxOf('Visit')];
    const now = await page.getByRole('img', { name: /^Now, 09:/ }).boundingBox();
    assert.ok(pricing.x + pricing.width <= visit.x + 1, 'overlapping events are side by side');
    assert.ok(now.y < pricing.y && pricing.y < visit.y);

    await swipeLeft(page);
    await see(page, 'Expo');
    await button(page, 'Today').click();
    await seeNo(page, 'Expo');
    await page.getByRole('tab', { name: 'Week' }).click();
    const column = await button(page, 'Tuesday 9 March').boundingBox();
    assert.equal(Math.round((await boxOf('Expo')).width / column.width), 3);
    await page.getByRole('tab', { name: 'Agenda' }).click();
    await see(page, 'Thursday 11 March');

    await setPhone(page, { online: false });
    await page.getByRole('button', { name: 'New event', disabled: true }).waitFor();
  });

  it('creates, edits and deletes events, and loses nothing to a change made elsewhere', async () => {
    const person = await running.addPerson();
    await bodyOf(person.post('/contacts', { name: 'Lena Berg', emails: ['lena@nordfisk.example'] }));
    const saved = () => eventsOf(person, '2027-03-08', '2027-03-23');
    const page = await onMondayMorning(person, '/calendar');

    await button(page, 'New event').click();
    await pick(page, 'End time', '09:00');
    await button(page, 'Save').click();
    await see(page, 'Give the event a title.');
    await see(page, 'The end must not be before the start.');
    await field(page, 'Title').fill('Planning');
    await pick(page, 'End time', '11:30');
    await page.getByRole('switch').click();
    await seeNo(page, '11:30');
    await page.getByRole('switch').click();
    await page.getByRole('button', { name: /^Repeat/ }).click();
    await page.getByRole('radio', { name: 'Every week', exact: true }).click();
    await field(page, 'Attendees').fill('lena');
    await page.getByRole('button', { name: /Lena Berg/ }).click();
    await button(page, 'Save').click();

    await startingWith(page, 'Planning').click();
    await see(page, 'lena@nordfisk.example');
    const untouched = await events.read(person, (await saved())[0].id);
    await button(page, 'Edit').click();
    await button(page, 'Only this event').click();
    await button(page, 'Save').click();
    await button(page, 'Delete event').waitFor();
    assert.deepEqual(await events.read(person, untouched.id), untouched);

    await button(page, 'Edit').click();
    await button(page, 'All events in the series').click();
    await field(page, 'Title').fill('Roadmap');
    await pick(page, 'Start time', '13:00');
    await bodyOf(events.change(person, (await saved())[0].id, { location: 'Room 7', scope: 'all' }));
    await button(page, 'Save').click();
    await see(page, /changed elsewhere/);
    await button(page, 'Load changes').click();
    await see(page, /latest version/);
    assert.deepEqual(
      [await field(page, 'Title').inputValue(), await field(page, 'Location').inputValue()],
      ['Roadmap', 'Room 7'],
    );
    await button(page, 'Save').click();
    await see(page, '13:00–14:30');

    await button(page, 'Delete event').click();
    await button(page, 'Only this event').click();
    await see(page, 'Event deleted');
    await page.getByRole('tab', { name: 'Day' }).waitFor();
    await seeNo(page, 'Roadmap');
    assert.deepEqual(
      (await saved()).map(({ title, location, start }) => [title, location, start]),
      ['15', '22'].map((day) => ['Roadmap', 'Room 7', `2027-03-${day}T04:00:00Z`]),
    );
  });
});

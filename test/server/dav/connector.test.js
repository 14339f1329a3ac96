import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { vcalendar, vevent } from '../../../dev/systems/dav/texts.js';
import { saveAccount } from '../../../server/src/connectors/index.js';
import { bodyOf, contacts, events } from '../../helpers/dav.js';
import { hour } from '../../helpers/davSuites/calendarWriting.js';
import { setUpDav } from '../../helpers/davSuites/setUp.js';
import { outcome } from '../../helpers/http.js';

const MARCH = '/calendar/events?from=2027-03-01&to=2027-04-01';

describe('a CalDAV or CardDAV connector', () => {
  const running = setUpDav();

  /** Someone whose server is behind a relay, where a test sets `tamper({method, body}, answer)` to spoil answers. */
  async function addRelayedPerson(test) {
    const relay = http.createServer(async (req, res) => {
      const { method, headers } = req;
      const body = await readText(req);
      const response = await fetch(running.dav.url + req.url, {
        method,
        headers,
        body: body || undefined,
        redirect: 'manual',
      });
      const answer = { status: response.status, text: await response.text() };
      await relay.tamper?.({ method, body }, answer);
      res.writeHead(answer.status, { location: response.headers.get('location') ?? '' }).end(answer.text);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    test.after(() => relay.close().closeAllConnections());
    return { relay, person: await running.addPerson({ baseUrl: `http://127.0.0.1:${relay.address().port}/dav/` }) };
  }

  it("may point at the server's root, a home or one collection", async () => {
    const person = await running.addPerson();
    await events.create(person, { title: 'Sync', ...hour('08', 1) });
    for (const baseUrl of [`${running.dav.url}/dav/`, new URL('..', person.calendar.url).href, person.calendar.url]) {
      await person.company.setPolicy({ connectors: [{ id: 'calendar', type: 'calendar', baseUrl }] });
      assert.equal((await bodyOf(person.get(MARCH))).items.length, 1, baseUrl);
    }
  });

  it('says when it is missing, not connected, refused or out of reach', async () => {
    const person = await running.addPerson();
    const { company } = person;
    assert.equal(outcome(await (await company.addPerson()).get(MARCH)), '409 connector_not_connected');
    await bodyOf(person.get(MARCH));
    const wrong = { connectorId: 'calendar', userId: person.id, username: person.email, password: 'wrong' };
    await saveAccount(running.inro.services, company, wrong);
    assert.equal(outcome(await person.get(MARCH)), '401 connector_unauthorized');

    const { connectors } = await bodyOf(person.get('/policy'));
    const closed = await running.inro.addCompany({ privateNetworks: [], policy: { connectors } });
    assert.equal(outcome(await (await running.addPerson({ company: closed })).get(MARCH)), '502 address_not_allowed');
    await company.setPolicy({ connectors: [] });
    assert.equal(outcome(await person.get('/contacts')), '409 connector_missing');
  });

  it('reports an unreadable item, shows the rest and logs none of it', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    const eventId = await events.create(person, { title: 'Spoilt', ...hour('08', 1) });
    await events.create(person, { title: 'Sound', ...hour('08', 2) });
    for (const name of ['Spoilt', 'Sound']) await contacts.create(person, { name });
    relay.tamper = (_request, answer) => (answer.text = answer.text.replace(/(SUMMARY|FN):Spoilt[^<]*/, 'Secret plan'));

    for (const path of [MARCH, '/contacts']) {
      const { items, unreadable } = await bodyOf(person.get(path));
      assert.deepEqual([items.map(({ name, title }) => name ?? title), unreadable], [['Sound'], 1]);
    }
    assert.equal(outcome(await person.get(`/calendar/events/${eventId}`)), '422 unreadable');
    assert.ok(!running.inro.logLines.join().includes('Secret plan'));
  });

  it('asks again for an item that the server once failed to send', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await bodyOf(person.get('/contacts'));
    await contacts.create(person, { name: 'Lena' });
    relay.tamper = (_request, answer) => (answer.text = answer.text.replace(/BEGIN:VCARD[^<]*/, ''));
    assert.equal((await bodyOf(person.get('/contacts'))).unreadable, 1);
    relay.tamper = null;
    const { total, unreadable } = await bodyOf(person.get('/contacts'));
    assert.deepEqual([total, unreadable], [1, 0]);
  });

  it('downloads an address book once, however many searches arrive meanwhile', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await contacts.create(person, { name: 'Lena' });
    let downloads = 0;
    relay.tamper = ({ body }) => body.includes('address-data') && (downloads += 1);
    const totalFor = async (q) => (await bodyOf(person.get(`/contacts?q=${q}`))).total;
    assert.deepEqual(await Promise.all(['l', 'le', 'leo'].map(totalFor)), [1, 1, 0]);
    assert.equal(downloads, 1);
  });

  it('lists a calendar whose server fails on the time range', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await events.create(person, { title: 'Sync', ...hour('08', 1) });
    relay.tamper = ({ body }, answer) => body.includes('time-range') && (answer.status = 500);
    assert.equal((await bodyOf(person.get(MARCH))).items.length, 1);
  });

  it('lists an address book whose server answers the query with nothing', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await contacts.create(person, { name: 'Lena' });
    relay.tamper = ({ body }, answer) => body.includes('-query') && (answer.text = '<multistatus xmlns="DAV:"/>');
    assert.equal((await bodyOf(person.get('/contacts'))).items.length, 1);
  });

  it('gives neither a kept list nor half of one while the server fails', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await contacts.create(person, { name: 'Lena' });
    for (let round = 0; round < 3; round += 1) await bodyOf(person.get('/contacts'));
    relay.tamper = (_request, answer) => (answer.status = 503);
    assert.equal(outcome(await person.get('/contacts')), '502 connector_unavailable');
    relay.tamper = (_request, answer) => (answer.text = answer.text.slice(0, answer.text.lastIndexOf('<d:response>')));
    assert.equal(outcome(await person.get('/contacts')), '502 connector_unavailable');
  });

  it('reports a change that lands between its own read and write', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    const { id, version } = await contacts.read(person, await contacts.create(person, { name: 'Lena' }));
    relay.tamper = async ({ body }) => {
      if (!body.includes('multiget')) return;
      relay.tamper = null;
      await contacts.change(person, id, { title: 'Theirs' });
    };
    assert.equal(outcome(await person.patch(`/contacts/${id}`, { version, title: 'Mine' })), '409 conflict');
    assert.equal((await contacts.read(person, id)).title, 'Theirs');
  });

  // Google holds such items for someone invited to only some days. The servers at hand refuse to store them.
  it('changes all events of an item that comes without its series', async (test) => {
    const { relay, person } = await addRelayedPerson(test);
    await events.create(person, { title: 'Sync', ...hour('08', 1) });
    const at = (start) => vevent('UID:one', `DTSTART:${start}`, `RECURRENCE-ID:${start}`, 'SUMMARY:Sync');
    let held = vcalendar(at('20270308T010000Z'), at('20270315T010000Z'));
    relay.tamper = ({ method, body }, answer) => {
      if (method === 'PUT') [held, answer.status] = [body, 200];
      answer.text = answer.text.replace(/BEGIN:VCALENDAR[^<]*/, held);
    };
    const [{ id }] = (await bodyOf(person.get(MARCH))).items;
    await bodyOf(events.change(person, id, { title: 'Audit', scope: 'all' }));
    assert.deepEqual(held.match(/SUMMARY:\w+/g), ['SUMMARY:Audit', 'SUMMARY:Audit']);
  });

  it('finds nothing for an id that it did not give', async () => {
    const person = await running.addPerson();
    const id = await events.create(person, { title: 'Sync', ...hour('08', 1) });
    const collection = id.slice(0, id.lastIndexOf('~'));
    const names = ['', '_2e_2e', '_2e_2e_2finbox', '_252e_252e_252fx', 'a_3fb', '%E4%BC%9A', '%3Cx%3E'];
    const wrongIds = [
      'x',
      `${id}~zz`,
      `${id}~zzzzzzzzzzzz`,
      `${id}~~7`,
      ...names.map((name) => `${collection}~${name}`),
    ];
    for (const wrongId of wrongIds)
      assert.equal(outcome(await person.get(`/calendar/events/${wrongId}`)), '404 not_found', wrongId);
  });
});

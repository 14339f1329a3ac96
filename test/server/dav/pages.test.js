import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { removeAccount } from '../../../server/src/connectors/index.js';
import { bodyOf, events } from '../../helpers/dav.js';
import { hour } from '../../helpers/davSuites/calendarWriting.js';
import { setUpDav } from '../../helpers/davSuites/setUp.js';
import { httpClient, outcome } from '../../helpers/http.js';

const MARCH = '/calendar/events?from=2027-03-01&to=2027-04-01';

const listed = async (request) => (await bodyOf(request)).items.map(({ title, start }) => `${title} ${start}`);

describe("a list's later pages", () => {
  const running = setUpDav();

  async function afterFirstPage() {
    const person = await running.addPerson();
    const id = await events.create(person, { title: 'Before', ...hour('01', 1), repeat: 'daily' });
    const { nextCursor } = await bodyOf(person.get(MARCH));
    await bodyOf(events.change(person, id, { title: 'After', scope: 'all' }));
    return { person, secondPage: `${MARCH}&cursor=${nextCursor}` };
  }

  it('come from the reading of their first page, while a new list shows the change', async () => {
    const { person, secondPage } = await afterFirstPage();
    assert.equal((await listed(person.get(MARCH)))[0], 'After 2027-03-01T01:00:00Z');
    assert.deepEqual(await listed(person.get(secondPage)), ['Before 2027-03-31T01:00:00Z']);
  });

  it('go on from the same place on another server', async () => {
    const { person, secondPage } = await afterFirstPage();
    const other = httpClient((await running.inro.addServer()).url, person.token);
    assert.deepEqual(await listed(other.get(secondPage)), ['After 2027-03-31T01:00:00Z']);
  });

  it('are only for the account that read the first', async () => {
    const { person, secondPage } = await afterFirstPage();
    const colleague = await running.addPerson({ company: person.company });
    assert.deepEqual(await listed(colleague.get(secondPage)), []);
    await removeAccount(running.inro.services, person.company, { connectorId: 'calendar', userId: person.id });
    assert.equal(outcome(await person.get(secondPage)), '409 connector_not_connected');
  });
});

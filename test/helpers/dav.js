import assert from 'node:assert/strict';
import { saveAccount } from '../../server/src/connectors/index.js';

/** Someone in a new company whose calendar and contacts are on `server`, with another program on each. */
export async function addDavPerson(inro, server, { baseUrl = server.url, company, name } = {}) {
  const connectors = ['calendar', 'contacts'].map((type) => ({ id: type, type, baseUrl }));
  company ??= await inro.addCompany({ policy: { timezone: 'Asia/Tokyo', connectors } });
  const person = await company.addPerson(name);
  const account = { username: person.email, password: person.password };
  for (const { id: connectorId } of connectors) {
    await saveAccount(inro.services, company, { connectorId, userId: person.id, ...account });
  }
  return { ...person, company, ...(await server.addAccount(account)) };
}

/** The body of an answer that must be a success. */
export async function bodyOf(request) {
  const { status, body } = await request;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

export async function allPages(person, path, query) {
  const { items, nextCursor } = await bodyOf(person.get(`${path}?${new URLSearchParams(query)}`));
  return nextCursor ? [...items, ...(await allPages(person, path, { ...query, cursor: nextCursor }))] : items;
}

export const eventsOf = (person, from, to) => allPages(person, '/calendar/events', { from, to });

/** Reading and changing the items under `path`, each time at the version that is current. */
function itemsAt(path) {
  const read = (person, id) => bodyOf(person.get(`${path}/${id}`));
  const versionOf = async (person, id) => (await read(person, id)).version;
  return {
    read,
    create: async (person, fields) => (await bodyOf(person.post(path, fields))).id,
    change: async (person, id, changes) =>
      person.patch(`${path}/${id}`, { version: await versionOf(person, id), ...changes }),
    remove: async (person, id, query) =>
      bodyOf(person.delete(`${path}/${id}?${new URLSearchParams({ version: await versionOf(person, id), ...query })}`)),
  };
}

export const events = itemsAt('/calendar/events');
export const contacts = itemsAt('/contacts');

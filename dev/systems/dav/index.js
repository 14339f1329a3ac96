import { SAMPLE_PASSWORD, sampleCompanies } from '../../sample/companies.js';
import { addConnectors, connectAccounts } from '../../sample/connectors.js';
import { sampleCards } from './sampleContacts.js';
import { eventText, sampleEvents } from './sampleEvents.js';
import { startDavServer } from './server.js';

async function fill(server, company, events, cards) {
  const programs = {};
  for (const { handle, email } of company.people) {
    programs[handle] = await server.addAccount({ username: email, password: SAMPLE_PASSWORD });
  }
  for (const [position, event] of events.entries()) {
    const uid = `${company.code}-${position}`;
    await programs[event.people[0]].calendar.put(`${uid}.ics`, eventText(event, uid, company));
  }
  for (const { contacts } of Object.values(programs)) {
    await Promise.all(cards.map((card, position) => contacts.put(`contact-${position}.vcf`, card)));
  }
}

export async function startDav({ firstPort }) {
  const server = await startDavServer({ port: firstPort });
  const cards = await sampleCards();
  for (const [key, company] of Object.entries(sampleCompanies)) await fill(server, company, sampleEvents[key], cards);

  async function seed(services, companies) {
    const connectors = [
      { id: 'calendar', type: 'calendar', name: 'Calendar', baseUrl: server.url },
      { id: 'contacts', type: 'contacts', name: 'Contacts', baseUrl: server.url },
    ];
    for (const company of Object.values(companies)) {
      await addConnectors(services, company, connectors);
      for (const { id } of connectors) await connectAccounts(services, company, id, Object.values(company.users));
    }
  }
  return { seed, stop: server.stop };
}

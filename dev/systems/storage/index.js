import { SAMPLE_PASSWORD, sampleCompanies } from '../../sample/companies.js';
import { addConnectors, connectAccounts } from '../../sample/connectors.js';
import { startWebDavServer } from './webDavServer.js';

const DRIVES = {
  aozora: { 'sales-drive': 'Sales drive', 'company-drive': 'Company documents' },
  kurogane: { 'branch-drive': 'Branch documents' },
};

export async function startStorage({ firstPort }) {
  const accounts = Object.values(sampleCompanies)
    .flatMap(({ people }) => people)
    .map(({ email }) => ({ username: email, password: SAMPLE_PASSWORD }));
  // The documents take a second to make, so they wait for their first visitor.
  let filling;
  const fill = () => (filling ??= import('./sampleFiles.js').then(({ sampleFiles }) => server.write(sampleFiles())));
  const server = await startWebDavServer({ port: firstPort, accounts, onRequest: fill });

  async function seed(services, companies) {
    for (const [key, drives] of Object.entries(DRIVES)) {
      for (const [id, name] of Object.entries(drives)) {
        await addConnectors(services, companies[key], [{ id, name, type: 'storage', baseUrl: `${server.url}/${id}/` }]);
        await connectAccounts(services, companies[key], id, Object.values(companies[key].users));
      }
    }
  }
  return { seed, stop: server.stop };
}

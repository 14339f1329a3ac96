import { stringify } from 'csv-stringify/sync';
import { findUnits, importDirectory } from '../../../server/src/directory/index.js';
import { changePolicy } from '../../../server/src/policy/index.js';
import { sampleCompanies } from '../../sample/companies.js';
import { addConnectors } from '../../sample/connectors.js';
import { staffOf } from './staff.js';

async function seed(services, companies) {
  for (const company of Object.values(companies)) {
    await importDirectory(services, company, Buffer.from(stringify(staffOf(company), { header: true })));
  }
  const { aozora } = companies;
  const sales = (await findUnits(services.db, aozora.tenant.id)).find((unit) => unit.name === 'Sales');
  await changePolicy(services, aozora, { defaultDirectoryFilter: { unitId: sales.id } });
  await addConnectors(services, aozora, [{ id: 'phone', type: 'phone', name: 'Company line', baseUrl: 'tel:0033' }]);
}

const sampleCallers = () =>
  Object.values(sampleCompanies).map((company) => {
    const { name, phone } = staffOf(company)[1];
    return { label: `${name} (${company.name})`, number: phone.replaceAll('-', '') };
  });

export const startDirectory = () => ({
  seed,
  addControls: (router) => router.get('/callers', (_req, res) => res.json(sampleCallers())),
});

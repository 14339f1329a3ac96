import { changePolicy, currentPolicy } from '../../../server/src/policy/index.js';
import { announceAccessChange, setContractActive, tenantWithCode } from '../../../server/src/tenants/index.js';
import { sampleCompanies } from '../../sample/companies.js';

function addControls(router, services) {
  const { clock, db } = services;
  const sampleTenants = () =>
    Promise.all(Object.values(sampleCompanies).map(({ code }) => tenantWithCode(services, code)));

  router.get('/companies', async (_req, res) => {
    const withPolicy = async (tenant) => ({ ...tenant, policy: await currentPolicy(db, tenant.id) });
    res.json(await Promise.all((await sampleTenants()).map(withPolicy)));
  });

  router.post('/companies/:code/policy', async (req, res) => {
    res.json(await changePolicy(services, { tenant: await tenantWithCode(services, req.params.code) }, req.body));
  });

  router.post('/companies/:code/contract', async (req, res) => {
    const tenant = await tenantWithCode(services, req.params.code);
    res.json(await setContractActive(services, tenant.id, req.body.active));
  });

  router.get('/clock', (_req, res) => res.json({ now: clock.now(), realNow: Date.now() }));

  router.post('/clock', async (req, res) => {
    clock.reset();
    clock.advance(Number(req.body.offsetMs) || 0);
    // Open sockets expect time to run forwards, so have them judged again.
    for (const { id } of await sampleTenants()) await announceAccessChange(services, db, { tenantId: id });
    res.json({ now: clock.now() });
  });
}

export const startPolicy = () => ({ addControls });

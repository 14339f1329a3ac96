import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { initialPolicy } from '@inro/rules/policy.js';
import { domains } from '../../../server/src/domains.js';
import { setContractActive } from '../../../server/src/tenants/index.js';
import { monday, MONDAY_OFFICE_HOURS } from '../../helpers/hours.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

// A route that needs no session, or works outside usage hours, has to be named here on purpose.
const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /auth/company',
  'GET /auth/sso/:tenantCode/callback',
  'GET /chat/:id',
  'GET /connect/:secret',
  'GET /directory/:id',
  'GET /file/:id',
  'GET /health',
  'GET /tenants/:code/jwks.json',
  'GET /tenants/:tenantCode/connectors/:id/callback',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/password-code',
  'POST /auth/password-reset',
  'POST /auth/refresh',
  'POST /auth/second-step',
  'POST /auth/sso',
  'POST /connect/:secret',
];
const AT_ANY_HOUR = ['GET /policy', 'POST /policy/app-check', 'POST /policy/check-in', 'POST /policy/lock'];

const SWITCHED_PATHS = {
  chat: /^\/(rooms|messages)/,
  directory: /^\/directory/,
  browser: /^\/auth\/web-token/,
  callerId: /^\/calls/,
  deviceUploads: /^\/uploads/,
};

const routes = domains.flatMap((domain) => domain.routes ?? []);
const nameOf = ({ method, path }) => `${method} ${path}`;
const isForAdmins = ({ path }) => path.startsWith('/admin/');
const guarded = routes.filter((route) => !PUBLIC.includes(nameOf(route)));

async function assertAllAnswer(expected, client, walked) {
  assert.ok(walked.length > 0);
  for (const route of walked) {
    const answer = await client.request(route.method, route.path.replaceAll(/:\w+/g, '1'));
    assert.equal(outcome(answer), expected, nameOf(route));
  }
}

describe('every registered route', () => {
  let inro;
  before(async () => {
    inro = await startInro();
    inro.clock.moveTo(monday('20:00'));
  });
  after(() => inro.stop());

  const socketAnswer = (person) => openSocket(inro, person).then(() => 'open', outcome);

  it('is public only if listed', () => {
    const open = routes.filter(({ access }) => access === 'public');
    assert.deepEqual(open.map(nameOf).sort(), PUBLIC);
  });

  it('refuses nobody, and a token that has signed out', async () => {
    const admin = await (await inro.addCompany()).addAdmin();
    await admin.post('/auth/logout');
    await assertAllAnswer('401 unauthorized', httpClient(inro.url), guarded);
    await assertAllAnswer('401 unauthorized', admin, guarded);
    assert.equal(await socketAnswer(admin), '401 unauthorized');
  });

  it('under /admin refuses an employee', async () => {
    const person = await (await inro.addCompany()).addPerson();
    await assertAllAnswer('403 forbidden', person, guarded.filter(isForAdmins));
  });

  it('is closed outside usage hours, but for the policy and administration', async () => {
    const admin = await (await inro.addCompany({ policy: MONDAY_OFFICE_HOURS })).addAdmin();
    const closing = guarded.filter((route) => !isForAdmins(route) && !AT_ANY_HOUR.includes(nameOf(route)));
    await assertAllAnswer('403 outside_usage_hours', admin, closing);
    assert.equal(await socketAnswer(admin), '403 outside_usage_hours');
  });

  it('is closed while the contract is inactive', async () => {
    const company = await inro.addCompany();
    const admin = await company.addAdmin();
    await setContractActive(inro.services, company.tenant.id, false);
    await assertAllAnswer('403 contract_inactive', admin, guarded);
    assert.equal(await socketAnswer(admin), '403 contract_inactive');
  });

  it("follows its feature's switch", async () => {
    for (const feature of Object.keys(initialPolicy.features)) {
      const person = await (await inro.addCompany({ policy: { features: { [feature]: false } } })).addPerson();
      const switched = guarded.filter((route) => route.feature === feature || SWITCHED_PATHS[feature].test(route.path));
      await assertAllAnswer('403 feature_disabled', person, switched);
    }
  });
});

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { runAdmin } from '../../helpers/admin.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => (inro = await startInro()));
after(() => inro.stop());

async function admin(line, input) {
  const { exitCode, stdout, stderr } = await runAdmin(inro.databaseUrl, [...line.split(' '), '--json'], { input });
  assert.equal(exitCode, 0, stderr);
  return JSON.parse(stdout);
}

async function refusalOf(line) {
  const { exitCode, stdout, stderr } = await runAdmin(inro.databaseUrl, line.split(' '));
  assert.deepEqual([exitCode, stdout], [1, '']);
  return stderr;
}

describe("the provider's commands", { concurrency: 2 }, () => {
  it('take a company from nothing to a signed-in administrator, then suspend and resume it', async () => {
    const tenant = await admin('tenant create --code minato --name Minato');
    assert.deepEqual([tenant.code, tenant.region, tenant.privateNetworks], ['MINATO', 'JP', []]);
    const sora = { tenantCode: 'minato', email: 'sora@minato.example', password: ' spaces count ' };
    const account = `--tenant Minato --email ${sora.email}`;
    await admin(`user add ${account} --name Sora --role admin --password-stdin`, `${sora.password}\n`);
    const signedIn = httpClient(inro.url, (await inro.nobody.post('/auth/login', sora)).body.token);

    await admin('tenant suspend --code minato');
    assert.equal(outcome(await signedIn.get('/admin/users')), '403 contract_inactive');
    await admin('tenant resume --code minato');
    assert.equal(outcome(await signedIn.get('/admin/users')), '200');
    assert.equal(await refusalOf(`user disable ${account}`), 'A company needs at least one administrator.\n');
  });

  it("change a company's private networks, unless they overlap another's", async () => {
    await inro.addCompany({ code: 'NORTH', privateNetworks: ['10.1.0.0/16'] });
    await inro.addCompany({ code: 'SOUTH', privateNetworks: ['10.2.0.0/16'] });
    assert.equal(
      await refusalOf('tenant set --code south --private-networks 10.0.0.0/8'),
      'The private networks overlap 10.1.0.0/16 of NORTH.\n',
    );
    await admin('tenant set --code south --private-networks 10.2.3.4/24,127.0.0.0/8');
    const south = (await admin('tenant list')).find(({ code }) => code === 'SOUTH');
    assert.deepEqual(south.privateNetworks, ['10.2.3.0/24', '127.0.0.0/8']);
  });

  it('get an administrator back in when only single sign-on is allowed and there is none', async () => {
    const company = await inro.addCompany({ policy: { signInMethods: ['sso'] } });
    const emi = await company.addPerson('Emi Kondo', { mobile: '090-1234-5678' });
    const account = `--tenant ${emi.tenantCode} --email ${emi.email}`;
    const { role, mobile } = await admin(`user set ${account} --role admin --no-mobile`);
    assert.deepEqual([role, mobile], ['admin', null]);
    await admin(`device revoke ${account}`);
    assert.equal(outcome(await emi.get('/policy')), '401 unauthorized');
    const { token } = await admin(`user token ${account}`);
    assert.equal(outcome(await httpClient(inro.url, token).get('/admin/sso')), '200');
  });
});

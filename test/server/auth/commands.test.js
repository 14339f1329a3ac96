import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { after, before, describe, it, mock } from 'node:test';
import { localEnvironment } from '../../../dev/localServer.js';
import { runAdminCommand } from '../../../server/src/cli/program.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => {
  inro = await startInro();
  Object.assign(process.env, localEnvironment(inro));
});
after(() => inro.stop());

/** Runs a command in this process, because a new one would load the whole server each time. */
async function admin(line, input = '') {
  mock.getter(process, 'stdin', () => Readable.from(input));
  const print = mock.method(console, 'log', () => {});
  await runAdminCommand(['node', 'admin', ...line.split(' '), '--json']).finally(() => mock.reset());
  return JSON.parse(print.mock.calls[0].arguments[0]);
}

const assertRefused = (line, message) => assert.rejects(admin(line), { message });

describe("the provider's commands", () => {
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
    await assertRefused(`user disable ${account}`, 'A company needs at least one administrator.');
  });

  it("change a company's private networks, unless they overlap another's", async () => {
    await inro.addCompany({ code: 'NORTH', privateNetworks: ['10.1.0.0/16'] });
    await inro.addCompany({ code: 'SOUTH', privateNetworks: ['10.2.0.0/16'] });
    await assertRefused(
      'tenant set --code south --private-networks 10.0.0.0/8',
      'The private networks overlap 10.1.0.0/16 of NORTH.',
    );
    await admin('tenant set --code south --private-networks 10.2.3.4/24,127.0.0.0/8');
    const south = (await admin('tenant list')).find(({ code }) => code === 'SOUTH');
    assert.deepEqual(south.privateNetworks, ['10.2.3.0/24', '127.0.0.0/8']);
  });

  it("revoke one of a person's devices, disable and enable the account, and export what was done", async (t) => {
    const emi = await (await inro.addCompany()).addPerson();
    const tenant = `--tenant ${emi.tenantCode}`;
    const account = `${tenant} --email ${emi.email}`;
    await inro.nobody.post('/auth/login', { ...emi, device: { name: 'Lost' } });
    const lost = (await admin(`device list ${account}`)).find(({ name }) => name === 'Lost');
    await admin(`device revoke ${account} --id ${lost.id}`);
    assert.equal((await emi.get('/me/sessions')).body.items.length, 1);
    await admin(`user disable ${account}`);
    assert.equal((await admin(`user list ${tenant} --search kondo`))[0].disabled, true);
    await admin(`user enable ${account}`);
    assert.equal(outcome(await inro.nobody.post('/auth/login', emi)), '200');

    const folder = await mkdtemp(join(tmpdir(), 'inro-'));
    t.after(() => rm(folder, { recursive: true }));
    await admin(`audit export ${tenant} ${folder}/audit.csv`);
    await assertRefused(`audit export ${tenant} ${folder}/audit.csv`, /already exists/);
    assert.match(await readFile(`${folder}/audit.csv`, 'utf8'), /device\.revoked/);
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

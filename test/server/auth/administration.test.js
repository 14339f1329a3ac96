import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { disableUser } from '../../../server/src/auth/index.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => (inro = await startInro()));
after(() => inro.stop());

async function companyOfTwo() {
  const company = await inro.addCompany();
  return { ...company, admin: await company.addAdmin(), emi: await company.addPerson() };
}

describe('accounts', () => {
  it('are added once for each email, with a message for bad input', async () => {
    const { admin } = await companyOfTwo();
    const jun = { email: ' Jun@Hinode.example ', displayName: 'Jun Ota', password: 'long enough' };
    const { body } = await admin.post('/admin/users', jun);
    assert.deepEqual([body.email, body.role, body.tenantId], ['jun@hinode.example', 'employee', admin.tenantId]);
    assert.equal(outcome(await admin.post('/admin/users', jun)), '409 already_exists');
    for (const [name, value] of Object.entries({ email: 'jun', role: 'owner', password: 'short', mobile: 'ask me' })) {
      const refused = await admin.post('/admin/users', { ...jun, [name]: value });
      assert.match(`${refused.status} ${refused.body.message}`, new RegExp(`^400 ${name}: `));
    }
  });

  it('are listed in pages: to administrators all of them, and to colleagues only names of active ones', async () => {
    const { admin, emi } = await companyOfTwo();
    const add = (_, number) => admin.post('/admin/users', { email: `t${number}@hinode.example`, displayName: 'Temp' });
    const [leaver] = await Promise.all(Array.from({ length: 31 }, add));
    await admin.patch(`/admin/users/${leaver.body.id}`, { disabled: true, displayName: 'Temp 髙橋' });

    const first = (await admin.get('/admin/users?q=temp')).body;
    const second = (await admin.get(`/admin/users?q=temp&cursor=${first.nextCursor}`)).body;
    assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 31);
    assert.equal((await admin.get('/admin/users?q=高橋')).body.items[0].disabled, true);

    const { items, nextCursor } = (await emi.get('/users?q=temp')).body;
    assert.deepEqual([items.length, nextCursor, Object.keys(items[0])], [30, null, ['id', 'displayName', 'email']]);
  });

  it('are found by every word typed, none of which is a wildcard', async () => {
    const { emi, addPerson } = await companyOfTwo();
    await addPerson('Jun Ota', { email: 'jun_ota@hinode.example' });
    const searches = { 'ＯＴＡ@ jun': ['Jun Ota'], _: ['Jun Ota'], 'jun_ kondo': [], '%': [], '\\': [] };
    for (const [q, names] of Object.entries(searches)) {
      const { items } = (await emi.get(`/users?${new URLSearchParams({ q })}`)).body;
      assert.deepEqual([q, ...items.map(({ displayName }) => displayName)], [q, ...names]);
    }
  });

  it('take a new role at once', async () => {
    const { admin, emi } = await companyOfTwo();
    await admin.patch(`/admin/users/${emi.id}`, { role: 'admin' });
    assert.equal(outcome(await emi.patch(`/admin/users/${admin.id}`, { role: 'employee' })), '200');
    assert.equal(outcome(await admin.get('/admin/users')), '403 forbidden');
  });

  it('do not get their old sessions back when enabled again', async () => {
    const { admin, emi } = await companyOfTwo();
    for (const disabled of [true, false]) await admin.patch(`/admin/users/${emi.id}`, { disabled });
    assert.equal(outcome(await emi.post('/auth/refresh')), '401 unauthorized');
    assert.equal(outcome(await inro.nobody.post('/auth/login', emi)), '200');
  });

  it('are closed to employees, and not found by the administrator of another company', async () => {
    const [{ emi }, { admin: stranger }] = await Promise.all([companyOfTwo(), companyOfTwo()]);
    const [session] = (await emi.get('/me/sessions')).body.items;
    for (const [method, tail, body] of [
      ['PATCH', '', { role: 'admin' }],
      ['POST', '/invitation'],
      ['GET', '/sessions'],
      ['DELETE', '/sessions'],
      ['DELETE', `/sessions/${session.id}`],
      ['DELETE', '/sso'],
    ]) {
      const path = `/admin/users/${emi.id}${tail}`;
      assert.equal(outcome(await stranger.request(method, path, body)), '404 not_found');
      assert.equal(outcome(await emi.request(method, path, body)), '403 forbidden');
    }
  });

  it('keep theme and language on the server', async () => {
    const { emi } = await companyOfTwo();
    await emi.patch('/me/preferences', { theme: 'dark' });
    await emi.patch('/me/preferences', { language: 'ja' });
    assert.equal(outcome(await emi.patch('/me/preferences', { theme: 'pink' })), '400 invalid_request');
    assert.deepEqual((await emi.get('/policy')).body.user.preferences, { theme: 'dark', language: 'ja' });
  });
});

describe('the last administrator', () => {
  it('can be neither demoted nor disabled', async () => {
    const { admin, tenant } = await companyOfTwo();
    for (const change of [{ role: 'employee' }, { disabled: true }]) {
      assert.equal(outcome(await admin.patch(`/admin/users/${admin.id}`, change)), '409 last_administrator');
    }
    const { services } = inro;
    assert.equal(await services.db.transaction((tx) => disableUser(services, tx, { tenant }, admin.id)), false);
    assert.equal(outcome(await admin.get('/admin/users')), '200');
  });

  it('remains when all step down at once', async () => {
    const company = await inro.addCompany();
    const admins = await Promise.all([company.addAdmin(), company.addAdmin(), company.addAdmin()]);
    const answers = await Promise.all(admins.map(({ id, patch }) => patch(`/admin/users/${id}`, { role: 'employee' })));
    assert.deepEqual(answers.map(outcome).sort(), ['200', '200', '409 last_administrator']);
  });
});

describe('devices', () => {
  it('are listed by name and revoked singly, by their owner or an administrator', async () => {
    const { admin, emi } = await companyOfTwo();
    const signInOn = async (name) =>
      httpClient(inro.url, (await emi.post('/auth/login', { ...emi, device: { name, platform: 'ios' } })).body.token);
    const [lost, oddlyNamed] = [await signInOn('Lost iPhone'), await signInOn('\0')];

    const { items } = (await emi.get('/me/sessions')).body;
    assert.deepEqual(
      items.map(({ name, platform, current }) => `${name} ${platform} ${current}`),
      ['null ios false', 'Lost iPhone ios false', 'null null true'],
    );
    assert.equal(outcome(await admin.delete(`/me/sessions/${items[1].id}`)), '404 not_found');
    await emi.delete(`/me/sessions/${items[1].id}`);
    assert.equal(outcome(await lost.post('/auth/refresh')), '401 unauthorized');
    assert.equal(outcome(await oddlyNamed.get('/policy')), '200');
    await admin.delete(`/admin/users/${emi.id}/sessions/${items[0].id}`);
    const left = (await admin.get(`/admin/users/${emi.id}/sessions`)).body.items;
    assert.deepEqual(left, [{ ...items[2], current: false }]);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createLocalJWKSet, jwtVerify } from 'jose';
import { answerWith, appsPolicy, signOn, startSite } from '../../helpers/companyApps.js';
import { eventually } from '../../helpers/eventually.js';
import { setUpGateway } from './setUp.js';

describe('signing on through the gateway', () => {
  const world = setUpGateway();
  const keysOf = async ({ code }) => (await world.inro.nobody.get(`/tenants/${code}/jwks.json`)).body;

  it('sends a 60-second token that only the company’s own keys verify', async (t) => {
    const { inro, crm } = world;
    const [{ company, person, ask }, other] = await Promise.all([world.enter(), inro.addCompany()]);
    const { code } = company.tenant;
    const keys = await keysOf(company.tenant);
    assert.deepEqual(Object.keys(keys.keys[0]).sort(), ['alg', 'e', 'kid', 'kty', 'n', 'use']);

    t.after(inro.clock.reset);
    for (const laterMs of [0, 61_000]) {
      inro.clock.advance(laterMs);
      await ask('/');
      const token = world.lastRequest().headers['inro-assertion'];
      const { iat, exp, ...claims } = (
        await jwtVerify(token, createLocalJWKSet(keys), { currentDate: new Date(inro.clock.now()) })
      ).payload;
      assert.equal(exp - iat, 60);
      const iss = `${inro.services.settings.publicUrl}/tenants/${code}`;
      assert.deepEqual(claims, {
        iss,
        aud: crm.origin,
        sub: person.id,
        email: person.email,
        name: person.displayName,
        tenant: code,
      });
      await assert.rejects(jwtVerify(token, createLocalJWKSet(await keysOf(other.tenant))), {
        code: 'ERR_JWKS_NO_MATCHING_KEY',
      });
    }
  });

  it('lets no page claim to be someone, and keeps its own cookie to itself', async () => {
    const { person, ask, cookie } = await world.enter({ signOn: 'header', header: 'X-Staff' });
    const names = [
      'X-Staff',
      'x_staff',
      'Remote-User',
      'Remote_User',
      'Inro-Assertion',
      'X-Forwarded-User',
      'X-Forwarded-For',
    ];
    const claims = Object.fromEntries(names.map((name) => [name, 'the-boss']));
    await ask('/', { headers: { ...claims, connection: 'X-Staff', cookie: `theme=dark; ${cookie}` } });
    const { headers, rawHeaders } = world.lastRequest();
    assert.deepEqual([headers['x-staff'], headers.cookie, headers.host], [person.email, 'theme=dark', world.crm.host]);
    assert.ok(!rawHeaders.includes('the-boss'));
    assert.equal((await ask('/', { method: 'TRACE' })).status, 403);
  });

  it('sends sealed credentials for basic, a person’s own before the company’s', async () => {
    const { company, person, ask } = await world.enter({ signOn: 'basic' });
    assert.equal((await ask('/')).status, 409);
    const admin = await company.addAdmin();
    for (const account of [
      { username: 'shared', password: 'a:1' },
      { userId: person.id, username: 'emi', password: '青空' },
    ]) {
      await admin.put('/admin/connectors/crm/credentials', account);
      await ask('/', { headers: { authorization: 'Basic eDp5' } });
      const expected = Buffer.from(`${account.username}:${account.password}`).toString('base64');
      assert.equal(world.lastRequest().headers.authorization, `Basic ${expected}`);
    }
  });

  it('asks for a new password when the app refuses the one it has, and explains a refused token', async () => {
    world.crm.pages['/refusing'] = answerWith({ 'www-authenticate': 'Basic' }, '', 401);
    for (const [signOn, expected] of Object.entries({ basic: /Connect your account/, jwt: /could not sign you in/ })) {
      const { company, ask } = await world.enter({ signOn });
      await (await company.addAdmin()).put('/admin/connectors/crm/credentials', { username: 'emi', password: 'old' });
      const { status, text } = await ask('/refusing', { headers: { 'sec-fetch-mode': 'navigate' } });
      assert.equal(status, 401);
      assert.match(text, expected);
    }
  });

  it('keeps HttpOnly cookies on the server, for one session and app, across processes', async () => {
    const { inro, crm, wiki } = world;
    const { company, person, ask } = await world.enter({ signOn: 'none' });
    const cookies = [
      'sid=secret; HttpOnly; Path=/',
      'admin=1; HttpOnly; Path=/admin',
      'lang=ja; Domain=hinode.example; Path=/',
      'inro_pass=x',
    ];
    crm.pages['/in'] = answerWith({ 'set-cookie': cookies });
    crm.pages['/out'] = answerWith({ 'set-cookie': 'sid=; Max-Age=0; Path=/' });
    const server = await inro.addServer();
    const sentTo = (path, options) => ask(path, options).then(() => world.lastRequest().headers.cookie);
    assert.equal(await sentTo('/', { server }), undefined);

    assert.deepEqual((await ask('/in')).headers['set-cookie'], ['lang=ja; Path=/']);
    assert.equal(await sentTo('/admin/users'), 'admin=1; sid=secret');
    await eventually(async () => assert.equal(await sentTo('/', { server }), 'sid=secret'));

    await (await signOn(inro, await company.addPerson(), crm)).ask('/');
    await (await signOn(inro, person, wiki)).ask('/');
    assert.deepEqual([world.lastRequest().headers.cookie, wiki.requests.at(-1).headers.cookie], [undefined, undefined]);

    await ask('/out');
    assert.equal(await sentTo('/'), undefined);
  });

  it('takes changes only from the app’s own pages, or from an app that it accepts', async () => {
    const { company, person, ask, origin } = await world.enter({ signOn: 'none' });
    const wiki = await signOn(world.inro, person, world.wiki);
    const postFrom = async (sender) => (await ask('/', { method: 'POST', headers: { origin: sender } })).status;
    assert.deepEqual(await Promise.all([wiki.origin, 'https://other.example', 'null'].map(postFrom)), [403, 403, 403]);
    assert.equal(await postFrom(origin), 200);

    await company.setPolicy(appsPolicy([world.crm, { signOn: 'none', acceptsPostsFrom: ['wiki'] }], [world.wiki]));
    assert.equal(await postFrom(wiki.origin), 200);
    assert.equal(world.lastRequest().headers.origin, world.wiki.origin);
  });

  it('reaches no private address that the provider did not allow', async () => {
    const { ask } = await world.enter({ signOn: 'none' }, { privateNetworks: [] });
    world.crm.requests.length = 0;
    const { status, text } = await ask('/', { headers: { accept: 'application/json' } });
    assert.deepEqual([status, JSON.parse(text).code, world.crm.requests.length], [502, 'address_not_allowed', 0]);
  });

  it('explains a bad certificate and a site that hangs up, in the reader’s language', async (t) => {
    const untrusted = await startSite('untrusted', {}, { secure: true });
    t.after(untrusted.stop);
    const { company, person, ask } = await world.enter();
    await company.setPolicy(appsPolicy([untrusted, { signOn: 'none' }], [world.crm, { signOn: 'none' }]));
    assert.match(
      (await (await signOn(world.inro, person, untrusted)).ask('/')).text,
      /certificate could not be verified/,
    );

    world.crm.pages['/down'] = (req) => req.socket.destroy();
    const { status, text } = await ask('/down', { headers: { 'accept-language': 'ja' } });
    assert.equal(status, 502);
    assert.match(text, /サイトに接続できません/);
  });
});

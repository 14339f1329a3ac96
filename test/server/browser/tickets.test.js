import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { appsPolicy, askFor, redeem, ticketFor } from '../../helpers/companyApps.js';
import { outcome } from '../../helpers/http.js';
import { setUpGateway } from './setUp.js';

describe('a web ticket', () => {
  const world = setUpGateway();

  it('buys an HttpOnly cookie once, and leads to the page that was asked for', async () => {
    const { person } = await world.enter();
    const issued = await ticketFor(person, world.crm, '/deals?id=7');
    assert.equal(Buffer.from(issued.ticket, 'base64url').length, 32);
    assert.ok(!issued.url.includes(issued.ticket));

    const answers = await Promise.all([redeem(world.inro, issued), redeem(world.inro, issued)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [303, 401]);
    const { headers } = answers.find(({ status }) => status === 303);
    assert.equal(headers.location, new URL('/deals?id=7', issued.url).href);
    assert.match(headers['set-cookie'][0], /HttpOnly; Secure; SameSite=Lax$/);
  });

  it('is refused when late, at another host, in an address, or after sign-out', async (t) => {
    const { inro, crm, wiki } = world;
    const { person } = await world.enter();
    const [late, stray, signedOut, other] = await Promise.all(
      [crm, crm, crm, wiki].map((site) => ticketFor(person, site)),
    );
    assert.equal((await redeem(inro, { ...stray, url: other.url })).status, 401);
    assert.equal((await askFor(inro, `${stray.url}?ticket=${stray.ticket}`)).status, 401);

    t.after(inro.clock.reset);
    inro.clock.advance(30_000);
    assert.equal((await redeem(inro, late)).status, 401);
    inro.clock.reset();

    await person.post('/auth/logout');
    assert.equal((await redeem(inro, signedOut)).status, 401);
  });

  it('is given for allowlisted hosts alone, company app or not', async () => {
    const { company, person } = await world.enter();
    await company.setPolicy({ browserAllowlist: ['*.news.example'] });
    const ask = async (body) => outcome(await person.post('/auth/web-token', body));
    assert.equal(await ask({ host: world.crm.host }), '403 site_not_permitted');
    assert.equal(await ask({ host: 'news.example' }), '403 site_not_permitted');
    for (const host of ['', 'a b', 'www.news.example@x.example', 'www.news.example/x', 'x:99999', '\0', 7]) {
      assert.equal(await ask({ host }), '400 invalid_request', String(host));
    }
    assert.equal(await ask({ host: 'www.news.example', path: '@x.example' }), '400 invalid_request');

    const issued = await ticketFor(person, { host: 'WWW.news.example' }, '//x.example/\r\nA: b');
    assert.equal(new URL((await redeem(world.inro, issued)).headers.location).origin, 'https://www.news.example');

    await company.setPolicy({ ...appsPolicy([world.crm]), features: { browser: false } });
    assert.equal(await ask({ host: world.crm.host }), '403 feature_disabled');
  });

  it('opens nothing of another company, even one with the same app', async () => {
    const [ours, theirs] = await Promise.all([world.enter(), world.enter()]);
    assert.notEqual(ours.origin, theirs.origin);
    assert.equal((await ours.ask(theirs.origin)).status, 403);
    assert.equal((await askFor(world.inro, theirs.origin)).status, 401);
    assert.equal(
      (await askFor(world.inro, `${ours.origin}/policy`, { headers: { authorization: `Bearer ${ours.person.token}` } }))
        .status,
      401,
    );
  });
});

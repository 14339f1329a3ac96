import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { limits } from '../../../rules/limits.js';
import { cleanUp } from '../../../server/src/operations/cleanUp.js';
import { setContractActive } from '../../../server/src/tenants/index.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

let inro, company;
before(async () => {
  inro = await startInro({ environment: { TRUSTED_PROXIES: 'loopback' } });
  company = await inro.addCompany();
});
afterEach(() => inro.clock.reset());
after(() => inro.stop());

async function logIn({ tenantCode, email, password }, { from = '192.0.2.1', url = inro.url } = {}) {
  const response = await fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': from },
    body: JSON.stringify({ tenantCode, email, password }),
  });
  return { status: response.status, body: await response.json() };
}

const withToken = (token) => httpClient(inro.url, token);
const fullWidth = (text) => text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
const times = (count, attempt) => Promise.all(Array.from({ length: count }, (_, position) => attempt(position)));

describe('signing in with a password', () => {
  it('names the company and its ways of signing in, once given its code', async () => {
    const { code, name } = company.tenant;
    const { body } = await inro.nobody.get(`/auth/company?tenantCode=+${code.toLowerCase()}`);
    assert.deepEqual(body, { code, name, signInMethods: ['password'] });
    assert.equal(outcome(await inro.nobody.get('/auth/company?tenantCode=nobody')), '404 not_found');
  });

  it('matches code and email whatever their case, width or surrounding spaces', async () => {
    const emi = await company.addPerson();
    for (const spell of [(text) => ` ${text.toLowerCase()}\n`, (text) => `\u3000${text.toUpperCase()}`, fullWidth]) {
      const { body } = await logIn({ ...emi, tenantCode: spell(emi.tenantCode), email: spell(emi.email) });
      assert.equal(body.user.id, emi.id);
      assert.equal((await withToken(body.token).get('/me')).body.email, emi.email);
    }
  });

  it('gives one answer for a wrong code, email or password, and for a disabled or unactivated account', async () => {
    const [emi, gone, admin] = await Promise.all([company.addPerson(), company.addPerson(), company.addAdmin()]);
    const invited = await company.addPerson('Jun Ota', { password: undefined });
    await admin.patch(`/admin/users/${gone.id}`, { disabled: true });
    const wrong = [{ tenantCode: 'no such' }, { email: 'not an email' }, { password: 'x' }, gone, invited];
    for (const change of wrong) {
      assert.deepEqual(await logIn({ ...emi, ...change }), {
        status: 401,
        body: { code: 'invalid_credentials', message: 'The company code, email or password is wrong.' },
      });
    }
  });

  it('answers malformed input with a 400 on every sign-in route', async () => {
    const valid = { tenantCode: 'A1', email: 'a@b.example', password: 'long enough', code: '12345678', challenge: 'x' };
    const everyField = (value) => Object.fromEntries(Object.keys(valid).map((name) => [name, value]));
    const bodies = [undefined, [], { sso: 1 }, ...[null, 7, {}, 'a\0', '\ud800', 'x'.repeat(9000)].map(everyField)];
    for (const route of ['login', 'second-step', 'password-code', 'password-reset', 'sso']) {
      for (const body of bodies) {
        assert.equal(outcome(await inro.nobody.post(`/auth/${route}`, body)), '400 invalid_request', route);
      }
    }
  });

  it('tells of an inactive contract only after the right password', async () => {
    const lapsed = await inro.addCompany();
    const emi = await lapsed.addPerson();
    await setContractActive(inro.services, lapsed.tenant.id, false);
    assert.equal(outcome(await logIn({ ...emi, password: 'wrong' })), '401 invalid_credentials');
    assert.equal(outcome(await logIn(emi)), '403 contract_inactive');
    assert.equal(outcome(await emi.post('/auth/refresh')), '403 contract_inactive');
    await setContractActive(inro.services, lapsed.tenant.id, true);
    assert.equal(outcome(await emi.get('/policy')), '200');
  });

  it('keeps neither token nor password in the database or the log', async () => {
    const emi = await company.addPerson();
    await logIn({ ...emi, email: emi.password });
    const { token } = (await logIn(emi)).body;
    const tables = ['users', 'sessions', 'audit_events', 'sign_in_limits'];
    const rows = await Promise.all(tables.map((name) => inro.services.db.rows(`SELECT ${name}::text FROM ${name}`)));
    const kept = JSON.stringify([rows, inro.logLines]).toLowerCase();
    assert.match(kept, /\$argon2id\$/);
    for (const secret of [token, Buffer.from(token).toString('hex'), emi.password]) {
      assert.ok(!kept.includes(secret.toLowerCase()));
    }
  });

  it('says so when the server cannot send codes', async () => {
    const admin = await company.addAdmin();
    const { body: added } = await admin.post('/admin/users', { email: 'jun@hinode.example', displayName: 'Jun Ota' });
    assert.match(added.notice, /SMTP_URL/);
    assert.equal(outcome(await admin.post(`/admin/users/${added.id}/invitation`)), '503 not_configured');
    assert.equal(outcome(await inro.nobody.post('/auth/password-code', admin)), '503 not_configured');
    assert.match(inro.logLines.join(), /SMTP_URL is not set/);
  });
});

describe('failed sign-ins', () => {
  const { perAccountAndAddress, perAccount, windowMs } = limits.failedSignIns;

  it('are limited across processes, alike for an account that does not exist, and not from elsewhere', async (t) => {
    const urls = [inro.url, (await inro.addServer()).url];
    const [emi, colleague] = await Promise.all([company.addPerson(), company.addPerson()]);
    for (const email of [emi.email, 'nobody@hinode.example']) {
      const answers = await times(14, (turn) => logIn({ ...emi, email, password: 'wrong' }, { url: urls[turn % 2] }));
      assert.equal(answers.filter(({ status }) => status === 401).length, perAccountAndAddress);
    }
    assert.equal(outcome(await logIn({ ...emi, email: emi.email.toUpperCase() })), '429 rate_limited');
    assert.equal(outcome(await logIn(colleague)), '200');
    assert.equal(outcome(await logIn(emi, { from: '192.0.2.2' })), '200');

    const later = Date.now() + windowMs;
    t.mock.method(Date, 'now', () => later);
    assert.equal(outcome(await logIn(emi)), '200');
  });

  it('include wrong company codes, and never right ones', async () => {
    const outcomesOf = async (code) =>
      new Set((await times(14, () => inro.nobody.get(`/auth/company?tenantCode=${code}`))).map(outcome));
    assert.deepEqual(await outcomesOf('unheard-of'), new Set(['404 not_found', '429 rate_limited']));
    assert.deepEqual(await outcomesOf(company.tenant.code), new Set(['200']));
  });

  it('count an IPv6 network as one address', async () => {
    const emi = await company.addPerson();
    await times(perAccountAndAddress, (turn) => logIn({ ...emi, password: 'wrong' }, { from: `2001:db8::${turn}` }));
    assert.equal(outcome(await logIn(emi, { from: '2001:db8::ffff' })), '429 rate_limited');
  });

  it('have a ceiling for one account from many addresses', async () => {
    const emi = await company.addPerson();
    await times(perAccount, (turn) => logIn({ ...emi, password: 'wrong' }, { from: `198.51.100.${turn}` }));
    assert.equal(outcome(await logIn(emi)), '429 rate_limited');
  });

  it('do not count right passwords, however many come at once', async () => {
    const emi = await company.addPerson();
    assert.deepEqual(new Set((await times(14, () => logIn(emi))).map(outcome)), new Set(['200']));
  });
});

describe('a session', () => {
  it('has a token that lasts an hour and is replaced on refresh, even if one answer is lost', async () => {
    const emi = await company.addPerson();
    inro.clock.advance(limits.tokenMs);
    assert.equal(outcome(await emi.get('/policy')), '401 unauthorized');
    const lost = (await emi.post('/auth/refresh')).body.token;
    const { token } = (await emi.post('/auth/refresh')).body;
    assert.equal(outcome(await withToken(token).get('/policy')), '200');
    assert.equal(outcome(await withToken(lost).get('/policy')), '401 unauthorized');
    assert.equal(outcome(await emi.post('/auth/refresh')), '401 unauthorized');
  });

  it('ends at sign-out, on that device only', async () => {
    const emi = await company.addPerson();
    const tablet = withToken((await logIn(emi)).body.token);
    assert.equal(outcome(await emi.post('/auth/logout')), '204');
    assert.equal(outcome(await emi.get('/policy')), '401 unauthorized');
    assert.equal(outcome(await emi.post('/auth/refresh')), '401 unauthorized');
    assert.equal(outcome(await tablet.get('/policy')), '200');
  });

  it('ends after 30 days however often it is refreshed, and is then deleted', async () => {
    const emi = await company.addPerson();
    inro.clock.advance(limits.sessionMs - limits.tokenMs / 2);
    const late = withToken((await emi.post('/auth/refresh')).body.token);
    assert.equal(outcome(await late.get('/policy')), '200');
    inro.clock.advance(limits.tokenMs / 2);
    assert.equal(outcome(await late.get('/policy')), '401 unauthorized');
    assert.equal(outcome(await late.post('/auth/refresh')), '401 unauthorized');
    await cleanUp(inro.services);
    assert.deepEqual(await inro.services.db.rows('SELECT id FROM sessions WHERE user_id = $1', [emi.id]), []);
  });
});

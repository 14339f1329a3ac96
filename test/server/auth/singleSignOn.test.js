import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { logInAtProvider } from '../../../dev/systems/accounts/providerLogin.js';
import { limits } from '../../../rules/limits.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { startSingleSignOn } from '../../helpers/singleSignOn.js';

const REFUSED = '401 invalid_credentials';

let inro, company, neighbour, admin, provider;
before(async () => {
  inro = await startInro();
  company = await inro.addCompany({ policy: { signInMethods: ['sso'] } });
  neighbour = await inro.addCompany();
  admin = await company.addAdmin();
  provider = await startSingleSignOn(inro, [company, neighbour]);
});
afterEach(() => inro.clock.reset());
after(() => Promise.all([provider.stop(), inro.stop()]));

/** Goes to the provider and back as the app does, and gives what the app would send to /auth/login. */
async function roundTrip(login, { tenant } = company) {
  const { url, verifier } = (await inro.nobody.post('/auth/sso', { tenantCode: tenant.code })).body;
  const callback = await logInAtProvider(url, login);
  const { headers } = await inro.nobody.get(callback.pathname + callback.search);
  const [returnUrl, result] = headers.get('location').split('?');
  assert.equal(returnUrl, 'inro://auth-return');
  return { tenantCode: tenant.code, sso: { result, verifier } };
}

const logIn = (body) => inro.nobody.post('/auth/login', body);
const signOn = async (login, at) => logIn(await roundTrip(login, at));
const lastRefusal = async (reader) => (await reader.get('/admin/audit?action=sso.refused')).body.items[0].details;

describe('single sign-on', () => {
  it('gives an administrator an API token where passwords are not allowed', async () => {
    const offered = await inro.nobody.get(`/auth/company?tenantCode=${admin.tenantCode}`);
    assert.deepEqual(offered.body.signInMethods, ['sso']);
    assert.equal(outcome(await logIn(admin)), '403 sign_in_method_disabled');
    const { token } = (await signOn(provider.enrol(admin.email.toUpperCase()))).body;
    assert.equal(outcome(await httpClient(inro.url, token).get('/admin/users')), '200');
  });

  it('has a result that is good once, only for the app that began the flow, and not for long', async () => {
    const login = provider.enrol((await company.addPerson()).email);
    const [own, other, late] = [await roundTrip(login), await roundTrip(login), await roundTrip(login)];
    for (const verifier of ['', other.sso.verifier]) {
      assert.equal(outcome(await logIn({ ...own, sso: { ...own.sso, verifier } })), REFUSED);
    }
    assert.deepEqual((await Promise.all([logIn(own), logIn(own)])).map(outcome).sort(), ['200', REFUSED]);
    inro.clock.advance(limits.singleSignOnMs);
    assert.equal(outcome(await logIn(late)), REFUSED);
  });

  it('signs in only an active user of the company that began the flow', async () => {
    const outsider = provider.enrol((await neighbour.addPerson()).email);
    assert.equal(outcome(await signOn(outsider)), REFUSED);
    assert.deepEqual(await lastRefusal(admin), { reason: 'no_active_account', email: outsider.email });
    assert.equal(outcome(await logIn({ ...(await roundTrip(outsider)), tenantCode: neighbour.tenant.code })), REFUSED);

    const leaver = await company.addPerson();
    const login = provider.enrol(leaver.email);
    assert.equal(outcome(await signOn(login)), '200');
    await admin.patch(`/admin/users/${leaver.id}`, { disabled: true });
    assert.equal(outcome(await signOn(login)), REFUSED);
  });

  it('follows the subject after the first time, until an administrator unlinks it', async () => {
    const emi = await company.addPerson();
    await signOn(provider.enrol(emi.email, { sub: 'emi' }));
    assert.equal((await signOn(provider.enrol('married@hinode.example', { sub: 'emi' }))).body.user.id, emi.id);
    const sameEmail = provider.enrol(emi.email);
    assert.equal(outcome(await signOn(sameEmail)), REFUSED);
    assert.equal((await lastRefusal(admin)).reason, 'linked_to_another_subject');
    await admin.delete(`/admin/users/${emi.id}/sso`);
    assert.equal((await signOn(sameEmail)).body.user.id, emi.id);
  });

  it('matches by an unverified email only if the company says that it may', async () => {
    const owner = await neighbour.addAdmin();
    const login = provider.enrol(owner.email, { email_verified: undefined });
    assert.equal(outcome(await signOn(login, neighbour)), REFUSED);
    assert.equal((await lastRefusal(owner)).reason, 'no_verified_email');
    await owner.put('/admin/sso', { ...provider.settings, trustUnverifiedEmail: true });
    assert.equal(outcome(await signOn(login, neighbour)), '200');
  });

  it('asks a provider whose ID token holds the email but not that it is verified', async (t) => {
    const own = await inro.addCompany();
    const { id, email } = await own.addPerson();
    const findAccount = (_context, sub) => ({
      accountId: sub,
      claims: (use) => ({ sub, email, ...(use === 'userinfo' && { email_verified: true }) }),
    });
    const terse = await startSingleSignOn(inro, [own], { conformIdTokenClaims: false, findAccount });
    t.after(terse.stop);
    assert.equal((await signOn(terse.enrol(email), own)).body.user?.id, id);
  });

  it('tells the administrator of a wrong client secret', async () => {
    const owner = await neighbour.addAdmin();
    await owner.put('/admin/sso', { ...provider.settings, clientSecret: 'mistyped' });
    assert.equal(outcome(await signOn(provider.enrol(owner.email), neighbour)), REFUSED);
    assert.deepEqual(await lastRefusal(owner), { reason: 'invalid_client' });
  });

  it("passes on no result to another site, nor one that came to another company's callback", async () => {
    const begin = (returnUrl) => inro.nobody.post('/auth/sso', { tenantCode: admin.tenantCode, returnUrl });
    assert.equal(outcome(await begin('https://elsewhere.example/')), '400 invalid_request');
    const state = new URL((await begin()).body.url).searchParams.get('state');
    const { status, body } = await inro.nobody.get(`/auth/sso/${neighbour.tenant.code}/callback?code=x&state=${state}`);
    assert.equal(status, 400);
    assert.match(String(body), /This sign-in has expired/);
  });
});

describe('single sign-on settings', () => {
  it('never show or store the secret in the clear', async () => {
    const { body } = await admin.get('/admin/sso');
    assert.equal(body.issuer, provider.settings.issuer);
    const stored = await inro.services.db.rows(`SELECT encode(sealed_secret, 'escape') FROM sso_settings`);
    const audit = (await admin.get('/admin/audit?action=sso.changed')).body;
    assert.ok(!JSON.stringify([body, stored, audit]).includes(provider.settings.clientSecret));
  });

  it('stay as they are when the new issuer does not answer as one', async () => {
    const refused = await admin.put('/admin/sso', { ...provider.settings, issuer: `${provider.settings.issuer}/typo` });
    assert.match(refused.body.message, /^issuer: No OpenID provider/);
    assert.equal((await admin.get('/admin/sso')).body.issuer, provider.settings.issuer);
  });

  it("cannot name a provider outside the company's private networks", async () => {
    const fenced = await (await inro.addCompany({ privateNetworks: [] })).addAdmin();
    assert.match((await fenced.put('/admin/sso', provider.settings)).body.message, /may not reach/);
  });

  it('are removed only while passwords are allowed', async () => {
    assert.equal(outcome(await admin.delete('/admin/sso')), '409 conflict');
    await company.setPolicy({ signInMethods: ['password', 'sso'] });
    assert.equal(outcome(await admin.delete('/admin/sso')), '204');
    assert.equal(outcome(await inro.nobody.post('/auth/sso', admin)), '403 sign_in_method_disabled');
  });
});

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createLocalJWKSet, jwtVerify } from 'jose';
import { CookieJar } from 'tough-cookie';
import { appsPolicy, askFor, redeem, ticketFor } from '../../helpers/companyApps.js';
import { startInro } from '../../helpers/inro.js';

const CLOUD = { name: 'cloud', host: 'cloud.example', origin: 'https://cloud.example' };
const CALLBACK = `${CLOUD.origin}/callback`;

describe('Inro as OpenID provider', () => {
  let inro, ours, theirs;

  async function addCompany() {
    const company = await inro.addCompany({
      policy: appsPolicy([CLOUD, { signOn: 'oidc', redirectUris: [CALLBACK] }]),
    });
    await (
      await company.addAdmin()
    ).put('/admin/connectors/cloud/credentials', { username: 'client', password: 'secret' });
    const { body: metadata } = await inro.nobody.get(
      `/tenants/${company.tenant.code}/.well-known/openid-configuration`,
    );
    return { ...company, metadata };
  }

  async function signOn(person, jar = new CookieJar()) {
    const issued = await ticketFor(person, CLOUD);
    const { headers } = await redeem(inro, issued);
    assert.equal(headers.location, `${CLOUD.origin}/`);
    for (const cookie of headers['set-cookie']) await jar.setCookie(cookie, issued.url);
    return jar;
  }

  /** Follows the provider's redirects as a browser would. Gives the code for the app, or the status that stopped it. */
  async function authorize({ metadata }, jar, parameters) {
    const query = { client_id: 'client', redirect_uri: CALLBACK, response_type: 'code', scope: 'openid email profile' };
    let address = `${metadata.authorization_endpoint}?${new URLSearchParams({ ...query, ...parameters })}`;
    while (address.startsWith(metadata.issuer)) {
      const { status, headers } = await askFor(inro, address, {
        headers: { cookie: await jar.getCookieString(address) },
      });
      if (!headers.location) return status;
      for (const cookie of headers['set-cookie'] ?? []) await jar.setCookie(cookie, address);
      address = headers.location;
    }
    return new URL(address).searchParams.get('code');
  }

  async function exchange({ metadata }, code, secret = 'secret') {
    const form = {
      grant_type: 'authorization_code',
      code,
      redirect_uri: CALLBACK,
      client_id: 'client',
      client_secret: secret,
    };
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const { text } = await askFor(inro, metadata.token_endpoint, {
      method: 'POST',
      headers,
      body: String(new URLSearchParams(form)),
    });
    return JSON.parse(text);
  }

  const userInfo = (tokens) =>
    askFor(inro, ours.metadata.userinfo_endpoint, { headers: { authorization: `Bearer ${tokens.access_token}` } });

  before(async () => {
    inro = await startInro();
    [ours, theirs] = await Promise.all([addCompany(), addCompany()]);
  });
  after(() => inro.stop());

  it('answers at once from the cookie, with a code that works once', async () => {
    const person = await ours.addPerson();
    const code = await authorize(ours, await signOn(person));
    assert.equal((await exchange(ours, code, 'wrong')).error, 'invalid_client');
    const tokens = await exchange(ours, code);
    const keys = createLocalJWKSet(JSON.parse((await askFor(inro, ours.metadata.jwks_uri)).text));
    const { payload } = await jwtVerify(tokens.id_token, keys, { issuer: ours.metadata.issuer, audience: 'client' });
    assert.deepEqual(
      [payload.sub, payload.email, payload.name, payload.tenant],
      [person.id, person.email, person.displayName, ours.tenant.code],
    );
    assert.equal((await exchange(ours, code)).error, 'invalid_grant');
  });

  it('signs nobody in without a pass, to another address, or across companies', async () => {
    const jar = await signOn(await ours.addPerson());
    assert.equal(await authorize(ours, new CookieJar()), 401);
    assert.equal(await authorize(ours, jar, { redirect_uri: `${CLOUD.origin}/elsewhere` }), 400);
    assert.equal((await exchange(theirs, await authorize(ours, jar))).error, 'invalid_grant');

    const pass = (await jar.getCookies(ours.metadata.issuer)).find(({ key }) => key === 'inro_pass');
    await jar.setCookie(`${pass.cookieString()}; Path=/`, theirs.metadata.issuer);
    assert.equal(await authorize(theirs, jar), 401);
  });

  it('ends with the session, and names the next person on that phone', async () => {
    const [first, second] = await Promise.all([ours.addPerson(), ours.addPerson()]);
    const jar = await signOn(first);
    const tokens = await exchange(ours, await authorize(ours, jar));
    const unused = await authorize(ours, jar, { prompt: 'none' });
    assert.equal((await userInfo(tokens)).status, 200);

    await first.post('/auth/logout');
    assert.equal((await userInfo(tokens)).status, 401);
    assert.equal((await exchange(ours, unused)).error, 'invalid_grant');
    assert.equal(await authorize(ours, jar), 401);

    const next = await exchange(ours, await authorize(ours, await signOn(second, jar)));
    assert.equal(JSON.parse((await userInfo(next)).text).sub, second.id);
  });
});

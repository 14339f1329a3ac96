import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { HOUR } from '@inro/rules/limits.js';
import { runAdmin } from '../../helpers/admin.js';
import {
  askForLink,
  connectByConsent,
  consentUrlIn,
  giveConsent,
  newSessionOf,
  startConnectorIssuer,
  visit,
} from '../../helpers/connectPage.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const EMPTY_FOLDER = `<multistatus xmlns="DAV:"><response><href>/</href><propstat>
  <prop><resourcetype><collection/></resourcetype></prop><status>HTTP/1.1 200 OK</status></propstat></response></multistatus>`;

describe('connecting an account by OAuth', () => {
  let inro, company, admin, issuer, storage, connector;
  let refusesEveryone = false;
  const setSecret = (clientSecret) => admin.put('/admin/connectors/drive/client-secret', { clientSecret });
  const listing = async (person) => outcome(await person.get('/files'));

  before(async () => {
    inro = await startInro();
    company = await inro.addCompany();
    admin = await company.addAdmin();
    issuer = await startConnectorIssuer(inro, company.tenant, 'drive');
    storage = createServer(async (req, res) => {
      const isAccepted = !refusesEveryone && (await issuer.accepts(req.headers.authorization.replace('Bearer ', '')));
      res.writeHead(isAccepted ? 207 : 401, { 'Content-Type': 'application/xml' }).end(EMPTY_FOLDER);
    });
    await once(storage.listen(0, '127.0.0.1'), 'listening');
    connector = {
      id: 'drive',
      type: 'storage',
      baseUrl: `http://127.0.0.1:${storage.address().port}/`,
      oauth: issuer.oauth,
    };
    await company.setPolicy({ connectors: [connector] });
    await setSecret(issuer.clientSecret);
  });
  after(async () => {
    await inro.stop();
    issuer.stop();
    storage.close();
  });

  async function connectedPerson() {
    const person = await company.addPerson();
    assert.equal(outcome(await connectByConsent(inro, person, 'drive')), '204');
    return person;
  }

  it('keeps the client secret sealed and out of the policy', async () => {
    const args = ['connector', 'set-client-secret', '--tenant', company.tenant.code, '--connector', 'drive', '--json'];
    const environment = { PUBLIC_URL: inro.services.settings.publicUrl };
    const { stdout } = await runAdmin(inro.databaseUrl, args, { input: issuer.clientSecret, environment });
    assert.deepEqual(JSON.parse(stdout), { redirectUri: issuer.redirectUri });
    const row = await inro.services.db.row('SELECT sealed_secret FROM connector_client_secrets');
    assert.ok(!row.sealed_secret.includes(issuer.clientSecret));
    assert.ok(!JSON.stringify((await admin.get('/policy')).body).includes(issuer.clientSecret));
    assert.equal(await listing(await connectedPerson()), '200');
  });

  it('refreshes a refused token once for many requests on two servers', async () => {
    const emi = await connectedPerson();
    const elsewhere = httpClient((await inro.addServer()).url, emi.token);
    for (const expected of [2, 3]) {
      await issuer.expireAccessOf(emi);
      assert.deepEqual(await Promise.all([emi, elsewhere, emi, elsewhere].map(listing)), Array(4).fill('200'));
      assert.equal(issuer.accessTokensOf(emi).length, expected);
    }
  });

  it('refreshes ahead of use when the token is known to have expired', async (t) => {
    t.after(inro.clock.reset);
    const emi = await connectedPerson();
    inro.clock.advance(2 * HOUR);
    assert.equal(await listing(await newSessionOf(inro, emi)), '200');
    assert.equal(issuer.accessTokensOf(emi).length, 2);
  });

  it('gives up after one refresh', async (t) => {
    const emi = await connectedPerson();
    refusesEveryone = true;
    t.after(() => (refusesEveryone = false));
    assert.equal(await listing(emi), '401 connector_unauthorized');
    assert.equal(await listing(emi), '401 connector_unauthorized');
    assert.equal(issuer.accessTokensOf(emi).length, 2);
    assert.equal(await listing(await newSessionOf(inro, emi)), '409 connector_not_connected');
  });

  it('holds a revoked grant against the account, but not a wrong client secret', async () => {
    const emi = await connectedPerson();
    await issuer.expireAccessOf(emi);
    await setSecret('mistyped');
    assert.equal(await listing(emi), '422 connector_refused');
    await setSecret(issuer.clientSecret);
    assert.equal(await listing(emi), '200');
    await Promise.all([issuer.expireAccessOf(emi), issuer.revokeRefreshOf(emi)]);
    assert.equal(await listing(emi), '401 connector_unauthorized');
  });

  it('offers consent again after a refusal, and takes an answer only at its own callback', async () => {
    const emi = await company.addPerson();
    const state = new URL(consentUrlIn(await visit(inro, await askForLink(emi, 'drive')))).searchParams.get('state');
    const refusal = new URLSearchParams({ error: 'access_denied', state, iss: issuer.oauth.issuer });
    assert.match((await visit(inro, `${issuer.redirectUri}?${refusal}`)).html, /not granted.*Continue to/s);

    const answer = await giveConsent(inro, emi, 'drive');
    assert.equal((await visit(inro, answer.href.replace('/drive/', '/other/'))).code, null);
    assert.ok((await visit(inro, answer)).code);
  });

  it('does not send the secret to another issuer', async (t) => {
    const other = await startConnectorIssuer(inro, company.tenant, 'drive');
    t.after(other.stop);
    await setSecret(other.clientSecret);
    await company.setPolicy({ connectors: [{ ...connector, oauth: other.oauth }] });
    const page = await visit(inro, await giveConsent(inro, await company.addPerson(), 'drive'));
    assert.match(page.html, /refused Inro/);
  });
});

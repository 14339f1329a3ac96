import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { ImapFlow } from 'imapflow';
import { freePort } from '../../dev/ports.js';
import { startSmtpServer } from '../../dev/systems/accounts/smtpServer.js';
import { buildMail } from '../../dev/systems/mail/buildMail.js';
import { smtpRefusal } from '../../dev/systems/mail/mailServer.js';
import { startDovecot } from '../../dev/thirdParty/dovecot.js';
import { saveClientSecret } from '../../server/src/connectors/index.js';
import { askForLink, connectByConsent, redeem, startConnectorIssuer, visit } from '../helpers/connectPage.js';
import { eventually } from '../helpers/eventually.js';
import { httpClient, outcome } from '../helpers/http.js';
import { startInro } from '../helpers/inro.js';
import { labels, mailConnector, subjectsOf } from '../helpers/mail.js';
import { needs } from '../helpers/programs.js';

const PASSWORD = 'dove-青空';
const PEOPLE = ['reader', 'writer', 'busy'].map((name) => `${name}@hinode.example`);
const MOST_CONNECTIONS = 4;

describe('mail on Dovecot', needs('dovecot'), () => {
  let inro, dovecot, smtp, issuer, byPassword, byToken;
  before(async () => {
    inro = await startInro();
    [byPassword, byToken] = [await inro.addCompany(), await inro.addCompany()];
    issuer = await startConnectorIssuer(inro, byToken.tenant, 'post');
    dovecot = await startDovecot({
      passwords: Object.fromEntries(PEOPLE.map((address) => [address, PASSWORD])),
      introspectionUrl: `${issuer.oauth.issuer.replace('//', `//${issuer.clientId}:${issuer.clientSecret}@`)}/token/introspection`,
      extra: `mail_max_userip_connections = ${MOST_CONNECTIONS}`,
    });
    smtp = await startSmtpServer({
      port: await freePort(),
      authMethods: ['PLAIN', 'XOAUTH2'],
      async onAuth({ username, password, accessToken }, _session, done) {
        const isAccepted = accessToken ? await issuer.accepts(accessToken) : password === PASSWORD;
        done(isAccepted ? null : smtpRefusal(535, 'No'), { user: username });
      },
    });
    const servers = { imapUrl: dovecot.url, smtpUrl: smtp.url };
    await byPassword.setPolicy({ connectors: [mailConnector(servers)] });
    await byToken.setPolicy({ connectors: [mailConnector(servers, { oauth: issuer.oauth })] });
    await saveClientSecret(inro.services, byToken, { connectorId: 'post', clientSecret: issuer.clientSecret });
  });
  after(async () => {
    await inro?.stop();
    await Promise.all([dovecot?.stop(), smtp?.stop(), issuer?.stop()]);
  });

  async function connected(email) {
    const person = await byPassword.addPerson('Emi Kondo', { email });
    const url = await askForLink(person, 'post');
    assert.match((await visit(inro, url, { username: email, password: 'wrong' })).html, /was not accepted/);
    assert.equal(outcome(await redeem(person, await visit(inro, url, { username: email, password: PASSWORD }))), '204');
    return person;
  }

  async function desktopOf(t, { email }) {
    const auth = { user: email, pass: PASSWORD };
    const client = new ImapFlow({ host: '127.0.0.1', port: dovecot.port, secure: false, auth, logger: false });
    t.after(() => client.close());
    await client.connect();
    return client;
  }

  const list = async (person, query) => (await person.get(`/mail/messages?${new URLSearchParams(query)}`)).body;

  it('pages, searches Japanese, filters and files mail, by password', async (t) => {
    const emi = await connected(PEOPLE[0]);
    const desktop = await desktopOf(t, emi);
    const deliver = async (fields) =>
      desktop.append('INBOX', await buildMail({ from: 'jun@partner.example', ...fields }));
    assert.deepEqual(await list(emi), { items: [], nextCursor: null });

    const attachments = [{ filename: '御見積書.pdf', content: '%PDF' }];
    await deliver({ subject: '御見積の件', text: '東日本営業部より', attachments, label: labels.general });
    for (let number = 1; number <= 35; number += 1) await deliver({ subject: `Mail ${number}`, html: '<p>Hello</p>' });
    const first = await list(emi);
    await deliver({ subject: 'Newcomer' });
    const second = await list(emi, { cursor: first.nextCursor });
    assert.deepEqual([first.items.at(-1).subject, first.items[0].preview], ['Mail 6', 'Hello']);
    assert.deepEqual(subjectsOf(second), ['Mail 5', 'Mail 4', 'Mail 3', 'Mail 2', 'Mail 1', '御見積の件']);
    for (const query of [{ q: '営業' }, { q: '見積 営業' }, { filter: 'attachments' }]) {
      assert.deepEqual(subjectsOf(await list(emi, query)), ['御見積の件']);
    }

    await desktop.mailboxCreate(['取引先', 'R&D']);
    const { body: moved } = await emi.post(`/mail/messages/${second.items.at(-1).id}/move`, { folder: '取引先.R&D' });
    const { body: mail } = await emi.get(`/mail/messages/${moved.id}`);
    assert.deepEqual([mail.attachments[0].name, mail.sensitivityLabelId], ['御見積書.pdf', labels.general.id]);
    await emi.patch(`/mail/messages/${first.items[0].id}`, { unread: false });
    await emi.post(`/mail/messages/${first.items[1].id}/archive`);
    const folders = (await emi.get('/mail/folders')).body.items.map(({ name, unread }) => `${name} ${unread}`);
    assert.deepEqual(folders, ['INBOX 34', 'Archive 1', 'R&D 1']);
  });

  it('makes Drafts and Sent, and leaves one copy in Sent and no draft', async () => {
    const emi = await connected(PEOPLE[1]);
    const mail = { clientId: 'c1', to: ['jun@partner.example'], subject: '発注' };
    for (const body of ['一', '二']) await emi.put('/mail/draft', { ...mail, body });
    assert.deepEqual(
      (await list(emi, { folder: 'Drafts' })).items.map(({ preview }) => preview),
      ['二'],
    );
    assert.equal(outcome(await emi.post('/mail/send', mail)), '200');
    assert.deepEqual(subjectsOf(await list(emi, { folder: 'Drafts' })), []);
    assert.deepEqual(subjectsOf(await list(emi, { folder: 'Sent' })), ['発注']);
  });

  it('does not take one connection too many for a wrong password', async (t) => {
    const emi = await connected(PEOPLE[2]);
    const desktops = [];
    while (desktops.length < MOST_CONNECTIONS) desktops.push(await eventually(() => desktopOf(t, emi)));
    assert.equal(outcome(await emi.get('/mail/messages')), '502 connector_unavailable');
    await desktops[0].logout();
    await eventually(async () => assert.equal(outcome(await emi.get('/mail/messages')), '200'));
  });

  it('reads and sends by XOAUTH2, refreshing a token that has expired', async () => {
    const emi = await byToken.addPerson();
    const withoutOpenConnection = async () => httpClient((await inro.addServer()).url, emi.token);
    assert.equal(outcome(await connectByConsent(inro, emi, 'post')), '204');

    await issuer.expireAccessOf(emi);
    assert.equal(outcome(await emi.get('/mail/messages')), '200');
    assert.equal(issuer.accessTokensOf(emi).length, 2);

    await issuer.expireAccessOf(emi);
    assert.equal(outcome(await emi.post('/mail/send', { to: ['jun@partner.example'], subject: 'By token' })), '200');
    assert.deepEqual([issuer.accessTokensOf(emi).length, smtp.received.at(-1).user], [3, emi.email]);
    assert.deepEqual(subjectsOf(await list(emi, { folder: 'Sent' })), ['By token']);

    await Promise.all([issuer.expireAccessOf(emi), issuer.revokeRefreshOf(emi)]);
    assert.equal(outcome(await (await withoutOpenConnection()).get('/mail/messages')), '401 connector_unauthorized');
  });
});

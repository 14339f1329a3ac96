import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { limits, MINUTE } from '@inro/rules/limits.js';
import { freePort } from '../../../dev/ports.js';
import { runAdmin } from '../../helpers/admin.js';
import { askForLink, newSessionOf, redeem, visit } from '../../helpers/connectPage.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { addMailCompany, mailConnector, startTestMailServer } from '../../helpers/mail.js';

describe('connecting an account with a password', () => {
  let inro, server, company;
  before(async () => {
    [inro, server] = await Promise.all([startInro(), startTestMailServer()]);
    company = await addMailCompany(inro, server);
  });
  after(async () => {
    await inro.stop();
    await server.stop();
  });

  const newcomer = (of = company, name) => of.addMailUser(name, { connected: false });
  const accountOf = (person) => ({ username: person.email, password: person.mailPassword });
  const inbox = async (person) => outcome(await person.get('/mail/messages'));

  it('tells a wrong password on the page, then keeps the right one sealed', async () => {
    const emi = await newcomer(company, '<b>Emi</b>');
    assert.equal(await inbox(emi), '409 connector_not_connected');
    const url = await askForLink(emi, 'post');
    assert.match((await visit(inro, url)).html, /Hinode Mail.*&lt;b&gt;Emi/);

    const wrong = await visit(inro, url, { username: '"><script>', password: 'guess' });
    assert.match(wrong.html, /was not accepted/);
    assert.doesNotMatch(wrong.html, /<script>/);
    assert.match((await visit(inro, url, { username: 'a\0b' })).html, /Enter a user name/);
    assert.equal(await inbox(emi), '409 connector_not_connected');

    const right = await visit(inro, url, accountOf(emi));
    assert.match(right.location, /^inro:\/\/auth-return\?code=/);
    assert.equal(outcome(await redeem(emi, right)), '204');
    assert.equal(await inbox(emi), '200');

    assert.equal(outcome(await redeem(emi, right)), '404 not_found');
    assert.equal((await visit(inro, url)).status, 404);
    const { sealed_secret: sealed } = await inro.services.db.row(
      'SELECT * FROM connector_accounts WHERE user_id = $1',
      [emi.id],
    );
    assert.ok(!sealed.includes(emi.mailPassword) && !inro.logLines.join().includes(emi.mailPassword));
  });

  it('erases the account of someone who is disabled, and no other', async () => {
    const [leaver, stayer] = [await company.addMailUser(), await company.addMailUser()];
    await (await company.addAdmin()).patch(`/admin/users/${leaver.id}`, { disabled: true });
    const kept = await inro.services.db.rows('SELECT user_id FROM connector_accounts WHERE user_id = ANY($1)', [
      [leaver.id, stayer.id],
    ]);
    assert.deepEqual(kept, [{ user_id: stayer.id }]);
  });

  it('attaches nothing when a link is passed on to someone else', async () => {
    const [sender, receiver] = [await newcomer(), await newcomer()];
    const url = await askForLink(sender, 'post');
    const onReceiversPhone = await visit(inro, url, accountOf(receiver));

    assert.equal(outcome(await redeem(receiver, onReceiversPhone)), '404 not_found');
    assert.equal((await visit(inro, url)).code, null);
    assert.equal(outcome(await redeem(sender, { code: url.split('/').at(-1) })), '404 not_found');
    assert.equal(await inbox(sender), '409 connector_not_connected');
    assert.equal(await inbox(receiver), '409 connector_not_connected');
    const elsewhere = { returnUrl: 'https://collector.example/' };
    assert.equal(outcome(await sender.post('/connectors/post/links', elsewhere)), '400 invalid_request');
  });

  it('limits wrong passwords across links, and lets a link lapse', async (t) => {
    t.after(inro.clock.reset);
    const emi = await newcomer();
    for (let tries = 0; tries < limits.failedSignIns.perAccountAndAddress; tries += 1) {
      await visit(inro, await askForLink(emi, 'post'), { username: emi.email, password: 'guess' });
    }
    const url = await askForLink(emi, 'post');
    assert.match((await visit(inro, url, accountOf(emi))).html, /Too many wrong passwords/);
    inro.clock.advance(16 * MINUTE);
    assert.match((await visit(inro, url, accountOf(emi))).html, /no longer works/);
    assert.ok((await visit(inro, await askForLink(emi, 'post'), accountOf(emi))).code);
  });

  it('binds links and accounts to their hosts, and does not call an outage a wrong password', async () => {
    const moving = await addMailCompany(inro, server);
    const [connected, connecting] = [await moving.addMailUser(), await newcomer(moving)];
    const unredeemed = await visit(inro, await askForLink(connecting, 'post'), accountOf(connecting));
    const smtpUrl = `smtp://127.0.0.1:${await freePort()}`;
    await moving.setPolicy({ connectors: [mailConnector({ ...server, smtpUrl })] });

    assert.equal(await inbox(connected), '409 connector_not_connected');
    assert.equal(outcome(await redeem(connecting, unredeemed)), '404 not_found');
    assert.match((await visit(inro, await askForLink(connected, 'post'), accountOf(connected))).html, /did not answer/);
  });

  it('answers 401 to the session that met a refusal, and asks the next one to reconnect', async () => {
    const emi = await company.addMailUser();
    server.control.updateUser(emi.email, { password: 'changed' });
    assert.equal(await inbox(emi), '401 connector_unauthorized');
    assert.equal(await inbox(emi), '401 connector_unauthorized');

    const later = await newSessionOf(inro, emi);
    assert.equal(await inbox(later), '409 connector_not_connected');
    server.control.updateUser(emi.email, { password: emi.mailPassword });
    await redeem(later, await visit(inro, await askForLink(later, 'post'), accountOf(emi)));
    assert.equal(await inbox(later), '200');
  });

  it('lets an administrator set and remove accounts, for their own people only', async () => {
    const [emi, admin] = [await newcomer(), await company.addAdmin()];
    const stranger = await (await inro.addCompany()).addPerson();
    const set = async (by, userId) =>
      outcome(await by.put('/admin/connectors/post/credentials', { userId, ...accountOf(emi) }));
    assert.equal(await set(emi, emi.id), '403 forbidden');
    assert.equal(await set(admin, undefined), '400 invalid_request');
    assert.equal(await set(admin, stranger.id), '404 not_found');
    assert.equal(await set(admin, emi.id), '204');
    assert.equal(await inbox(emi), '200');
    await admin.delete(`/admin/connectors/post/credentials?userId=${emi.id}`);
    assert.equal(await inbox(emi), '409 connector_not_connected');
  });

  it('lets the provider do the same by command', async () => {
    const own = await addMailCompany(inro, server);
    const emi = await newcomer(own);
    const run = (command, args, input) =>
      runAdmin(inro.databaseUrl, ['connector', command, '--tenant', own.tenant.code, '--connector', 'post', ...args], {
        input,
      });
    await run('set-account', ['--email', emi.email, '--username', emi.email], `${emi.mailPassword}\n`);
    assert.equal(await inbox(emi), '200');
    assert.deepEqual(JSON.parse((await run('accounts', ['--json'])).stdout), [{ email: emi.email, connected: true }]);
    await run('remove-account', ['--email', emi.email]);
    assert.equal(await inbox(emi), '409 connector_not_connected');
  });
});

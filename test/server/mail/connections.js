import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { endpointAt } from '../../../server/src/mail/endpoint.js';
import { checkImap } from '../../../server/src/mail/imap.js';
import { withSmtpConnection } from '../../../server/src/mail/smtp.js';
import { eventually } from '../../helpers/eventually.js';
import { outcome } from '../../helpers/http.js';
import { addMailCompany, startTestMailServer } from '../../helpers/mail.js';
import { startRelay } from '../../helpers/mailRelay.js';
import { inro, server as plain } from './servers.js';

const MAIL = { to: ['jun@partner.example'] };

describe('connections to the mail server', () => {
  let selfSigned;
  before(async () => {
    selfSigned = await startTestMailServer({
      plugins: ['STARTTLS'],
      smtp: { disabledCommands: [], allowInsecureAuth: false },
    });
  });
  after(() => selfSigned.stop());

  const inbox = async (person) => outcome(await person.get('/mail/messages'));

  async function personBehindRelay(t) {
    const relay = await startRelay(plain.imapUrl);
    t.after(relay.stop);
    return { relay, emi: await (await addMailCompany(inro, { ...plain, imapUrl: relay.url })).addMailUser() };
  }

  it('are reused, bounded, and made anew when cut', async (t) => {
    const { relay, emi } = await personBehindRelay(t);
    assert.deepEqual([await inbox(emi), await inbox(emi), relay.acceptedCount()], ['200', '200', 1]);
    assert.deepEqual(await Promise.all(Array(20).fill(emi).map(inbox)), Array(20).fill('200'));
    assert.ok(relay.acceptedCount() <= 3);
    relay.cut();
    assert.equal(await inbox(emi), '200');
  });

  it('hold nothing else up while the server is silent, and recover without a sign-out', async (t) => {
    const { relay, emi } = await personBehindRelay(t);
    const other = await (await addMailCompany(inro, plain)).addMailUser();
    relay.setMode('silent');
    const waiting = Promise.all(Array(20).fill(emi).map(inbox));
    await eventually(() => assert.equal(relay.openCount(), 3));
    assert.deepEqual([outcome(await emi.get('/policy')), await inbox(other)], ['200', '200']);
    relay.setMode('down');
    assert.deepEqual(await waiting, Array(20).fill('502 connector_unavailable'));
    relay.setMode('up');
    assert.equal(await inbox(emi), '200');
  });

  it('are given up when the server stops answering on them', async (t) => {
    const { relay, emi } = await personBehindRelay(t);
    await inbox(emi);
    relay.freeze();
    const { timeout } = AbortSignal;
    const shortened = t.mock.method(AbortSignal, 'timeout', () => timeout(100));
    assert.equal(await inbox(emi), '502 connector_unavailable');
    shortened.mock.restore();
    assert.equal(await inbox(emi), '200');
  });

  it("take a self-signed STARTTLS inside the company's networks", async () => {
    const emi = await (await addMailCompany(inro, selfSigned)).addMailUser();
    assert.equal(outcome(await emi.post('/mail/send', MAIL)), '200');
    assert.deepEqual(
      selfSigned.control.sessions().map(({ secure }) => secure),
      [true],
    );
  });

  it('need verified TLS anywhere else', async () => {
    const account = { username: 'outside@hinode.example', password: 'right' };
    const at = (url, isPrivate) => endpointAt(url, { address: '127.0.0.1', servername: 'mail.example', isPrivate });
    for (const server of [plain, selfSigned]) {
      server.addMailbox(account.username, account.password);
      const checks = [
        (isPrivate) => checkImap(at(server.imapUrl, isPrivate), account),
        (isPrivate) => withSmtpConnection(at(server.smtpUrl, isPrivate), account, () => {}),
      ];
      for (const check of checks) {
        await check(true);
        await assert.rejects(check(false), { code: 'connector_unavailable' });
      }
    }
  });

  it('are not made to a private address that the company was not granted', async (t) => {
    const relay = await startRelay(plain.imapUrl);
    t.after(relay.stop);
    const named = (scheme) => `${scheme}://mail.hinode.example:${new URL(relay.url).port}`;
    const ungranted = { ...inro, addCompany: (options) => inro.addCompany({ ...options, privateNetworks: [] }) };
    const emi = await (
      await addMailCompany(ungranted, { ...plain, imapUrl: named('imaps'), smtpUrl: named('smtps') })
    ).addMailUser();
    assert.equal(await inbox(emi), '502 address_not_allowed');
    assert.equal(outcome(await emi.post('/mail/send', MAIL)), '502 address_not_allowed');
    assert.equal(relay.acceptedCount(), 0);
  });
});

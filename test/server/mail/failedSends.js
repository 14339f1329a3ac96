import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MINUTE } from '@inro/rules/limits.js';
import { smtpRefusal } from '../../../dev/systems/mail/mailServer.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { addMailCompany, startTestMailServer } from '../../helpers/mail.js';
import { startRelay } from '../../helpers/mailRelay.js';
import { inro } from './servers.js';

const MAIL = { to: ['jun@partner.example'], subject: 'Order', body: 'Forty cases', clientId: 'order' };

describe('a send that goes wrong', () => {
  let server, imap, smtp, company;
  let onNextMail;
  before(async () => {
    function onMessage(mail) {
      const handle = onNextMail;
      onNextMail = undefined;
      return handle?.(mail);
    }
    server = await startTestMailServer({ smtp: { onMessage } });
    [imap, smtp] = await Promise.all([startRelay(server.imapUrl), startRelay(server.smtpUrl)]);
    company = await addMailCompany(inro, { ...server, imapUrl: imap.url, smtpUrl: smtp.url });
  });
  after(() => Promise.all([imap.stop(), smtp.stop(), server.stop()]));

  const send = (person, fields) => person.post('/mail/send', { ...MAIL, ...fields });
  const counts = async (person) => ({
    delivered: (await person.delivered()).length,
    sent: person.countIn('Sent'),
    drafts: person.countIn('Drafts'),
  });

  it('names refused recipients, sends to none of the others, and keeps the draft', async () => {
    const emi = await company.addMailUser();
    await emi.put('/mail/draft', MAIL);
    for (const fields of [{ cc: ['nobody@hinode.example'] }, { to: ['nobody@hinode.example'] }]) {
      const refused = await send(emi, fields);
      assert.equal(outcome(refused), '422 recipients_refused');
      assert.deepEqual(refused.body.recipients, ['nobody@hinode.example']);
    }
    assert.deepEqual(await counts(emi), { delivered: 0, sent: 0, drafts: 1 });
    await send(emi);
    assert.deepEqual(await counts(emi), { delivered: 1, sent: 1, drafts: 0 });
  });

  it("passes on the server's reason, and lets a retry through", async () => {
    const emi = await company.addMailUser();
    for (const [status, expected] of [
      [554, '422 connector_refused'],
      [451, '502 connector_unavailable'],
    ]) {
      onNextMail = () => Promise.reject(smtpRefusal(status, 'Scanner says no'));
      const answer = await send(emi);
      assert.deepEqual([outcome(answer), answer.body.reply], [expected, `${status} Scanner says no`]);
    }
    await send(emi);
    assert.deepEqual(await counts(emi), { delivered: 1, sent: 1, drafts: 0 });
  });

  it('sends once however often and wherever it is retried, and does not pass off an edit as sent', async () => {
    const emi = await company.addMailUser();
    const elsewhere = httpClient((await inro.addServer()).url, emi.token);
    const answers = await Promise.all([emi, elsewhere, emi].map((client) => send(client)));
    assert.deepEqual([...answers, await send(emi)].map(outcome), Array(4).fill('200'));
    assert.equal((await send(emi, { body: 'Fifty cases' })).body.reason, 'alreadySent');
    assert.deepEqual(await counts(emi), { delivered: 1, sent: 1, drafts: 0 });
  });

  it('does not repeat by itself a mail whose acknowledgement was lost', async () => {
    const emi = await company.addMailUser();
    onNextMail = smtp.cut;
    assert.equal((await send(emi)).body.reason, 'maybeSent');
    const retry = await send(emi);
    assert.deepEqual([outcome(retry), retry.body.reason], ['409 conflict', 'maybeSent']);
    assert.equal((await emi.delivered()).length, 1);
    assert.equal(outcome(await send(emi, { evenIfMaybeSent: true })), '200');
  });

  it('counts a mail as sent while IMAP is down, and files its copy later', async (t) => {
    t.after(inro.clock.reset);
    const emi = await company.addMailUser();
    await emi.receive({ folder: 'Drafts', text: 'From a desktop' });
    const { id: draftId } = await emi.openNewest('Drafts');
    await emi.put('/mail/draft', MAIL);
    imap.setMode('down');
    assert.equal(outcome(await send(emi, { draftId })), '200');
    assert.equal(outcome(await emi.get('/mail/folders')), '502 connector_unavailable');
    imap.setMode('up');
    inro.clock.advance(2 * MINUTE);
    await Promise.all([emi.get('/mail/folders'), emi.get('/mail/folders')]);
    assert.deepEqual(await counts(emi), { delivered: 1, sent: 1, drafts: 0 });
    assert.deepEqual(await inro.services.db.rows('SELECT id FROM mail_unfiled_copies'), []);
  });

  it('adds no second copy where the server files sent mail itself', async () => {
    const emi = await company.addMailUser();
    onNextMail = ({ raw }) => emi.receive({ folder: 'Sent', raw });
    await send(emi);
    assert.deepEqual(await counts(emi), { delivered: 1, sent: 1, drafts: 0 });
  });
});

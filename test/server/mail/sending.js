import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { outcome } from '../../helpers/http.js';
import { addMailCompany, labels, SITE_ID } from '../../helpers/mail.js';
import { upload } from '../../helpers/viewer.js';
import { company, inro, server } from './servers.js';

const MAIL = { to: ['jun@partner.example'], cc: [], subject: 'お見積り', body: '一行目\n.\n二行目' };

describe('sending mail', () => {
  const send = async (person, fields) => outcome(await person.post('/mail/send', { ...MAIL, ...fields }));

  it('refuses a mail without a mandatory label, and carries the label both ways', async () => {
    const strict = await addMailCompany(inro, server, { mailLabelMandatory: true });
    const [emi, ren] = [await strict.addMailUser('近藤 恵美'), await strict.addMailUser()];
    for (const sensitivityLabelId of [undefined, null, '']) {
      assert.equal(await send(emi, { sensitivityLabelId }), '400 label_required');
    }
    assert.equal(await send(emi, { sensitivityLabelId: SITE_ID }), '400 invalid_request');
    assert.deepEqual(await emi.delivered(), []);

    for (const { id, name } of Object.values(labels)) {
      assert.equal(await send(emi, { to: [ren.email], sensitivityLabelId: id }), '200');
      const { raw, headers, from, subject, text } = (await emi.delivered()).at(-1);
      assert.match(raw, /^msip_labels:\s+MSIP_Label_/m);
      assert.ok(
        headers.get('msip_labels').startsWith(`MSIP_Label_${id}_Enabled=True; MSIP_Label_${id}_SiteId=${SITE_ID};`),
      );
      assert.equal(headers.get('msip_labels').includes('_Name='), name === 'General');
      assert.deepEqual(
        [from.value, subject, text.trim()],
        [[{ name: '近藤 恵美', address: emi.email }], MAIL.subject, MAIL.body],
      );
      assert.equal((await ren.openNewest()).sensitivityLabelId, id);
      assert.equal((await emi.openNewest('Sent')).sensitivityLabelId, id);
    }
    assert.equal(emi.countIn('Sent'), 2);
  });

  it("lets nobody's text add a header", async () => {
    const emi = await company.addMailUser('Emi" <boss@hinode.example>, "');
    const added = '\r\nBcc: spy@far.example';
    assert.equal(await send(emi, { to: [`jun@partner.example${added}`] }), '400 invalid_request');
    assert.equal(await send(emi, { references: [`<a@b>${added}`] }), '400 invalid_request');
    assert.equal(await send(emi, { clientId: `a>${added}` }), '400 invalid_request');
    await emi.receive({ text: 'See file', attachments: [{ filename: `a${added}.txt`, content: 'x' }] });
    const attachmentIds = (await emi.openNewest()).attachments.map(({ id }) => id);
    assert.equal(await send(emi, { subject: `Hello${added}`, attachmentIds }), '200');

    const [mail] = await emi.delivered();
    assert.doesNotMatch(mail.raw, /^bcc:/im);
    assert.deepEqual([mail.recipients, mail.from.value.map(({ address }) => address)], [MAIL.to, [emi.email]]);
  });

  it('names blind recipients only in the copy in Sent', async () => {
    const emi = await company.addMailUser();
    await send(emi, { bcc: ['quiet@far.example'] });
    const [mail] = await emi.delivered();
    assert.deepEqual(mail.recipients, [...MAIL.to, 'quiet@far.example']);
    assert.ok(!mail.raw.includes('quiet@'));
    assert.deepEqual((await emi.openNewest('Sent')).bcc, ['quiet@far.example']);
  });

  it("attaches files byte for byte, but not another person's, and not past the limit", async () => {
    const [emi, ren] = [await company.addMailUser(), await company.addMailUser()];
    const bytes = Buffer.from([0x93, 0xfa, 0x0a, 0x00, 0x0d, 0xff]);
    const { body: file } = await upload(emi, '見積.csv', bytes);
    assert.equal(await send(ren, { attachmentIds: [file.id] }), '404 not_found');
    assert.equal(await send(emi, { attachmentIds: [file.id], body: '' }), '200');
    const [{ attachments }] = await emi.delivered();
    assert.deepEqual(
      attachments.map(({ filename, content }) => [filename, content]),
      [['見積.csv', bytes]],
    );

    const { body: tenth } = await upload(emi, 'part.bin', Buffer.alloc(limits.mailAttachmentBytes / 10));
    assert.equal(await send(emi, { attachmentIds: Array(11).fill(tenth.id) }), '413 too_large');
  });

  it('keeps one draft through its saves, with attachments whose source has gone, until it is sent', async () => {
    const emi = await company.addMailUser();
    await emi.receive({
      folder: 'Drafts',
      text: 'From a desktop',
      attachments: [{ filename: 'terms.txt', content: 'Net 30' }],
    });
    const begun = await emi.openNewest('Drafts');
    const draft = {
      ...MAIL,
      clientId: 'one',
      draftId: begun.id,
      attachmentIds: [begun.attachments[0].id],
      sensitivityLabelId: labels.secret.id,
    };
    for (const body of ['First try', MAIL.body])
      assert.equal(outcome(await emi.put('/mail/draft', { ...draft, body })), '204');

    const saved = await emi.openNewest('Drafts');
    assert.deepEqual(
      [emi.countIn('Drafts'), saved.clientId, saved.bodyText, saved.sensitivityLabelId],
      [1, 'one', MAIL.body, labels.secret.id],
    );
    assert.equal(await send(emi, draft), '200');
    assert.equal(String((await emi.delivered())[0].attachments[0].content), 'Net 30');
    await emi.put('/mail/draft', draft);
    assert.deepEqual([emi.countIn('Drafts'), emi.countIn('Sent')], [0, 1]);
  });

  it('discards only the draft that was named', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ subject: 'Not a draft' });
    for (const clientId of ['kept', 'dropped']) await emi.put('/mail/draft', { clientId, subject: clientId });
    await emi.delete(`/mail/draft?clientId=dropped&draftId=${(await emi.openNewest()).id}`);
    assert.deepEqual(
      [emi.countIn('INBOX'), emi.countIn('Drafts'), (await emi.openNewest('Drafts')).subject],
      [1, 1, 'kept'],
    );
  });
});

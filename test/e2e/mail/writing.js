import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eventually } from '../../helpers/eventually.js';
import { addMailCompany, labels } from '../../helpers/mail.js';
import { button, field, needsChromium, see, setPhone, shown } from '../../helpers/phones.js';
import { inro, phones, server, withPhones } from './servers.js';

describe('writing mail', needsChromium(), () => {
  withPhones();

  it('acceptance check 10: mail label', async () => {
    const company = await addMailCompany(inro, server, { mailLabelMandatory: true });
    const emi = await company.addMailUser();
    const page = await phones.open(emi, { path: '/mail' });
    await button(page, 'New mail').click();
    await field(page, 'To').fill('jun@partner.example');
    await field(page, 'Subject').fill('Spring prices');
    await field(page, 'Message').fill('As promised.');
    await see(page, '1 recipient is outside your company.');

    await button(page, 'Send').click();
    await see(page, 'Choose a sensitivity label.');
    assert.deepEqual(await emi.delivered(), []);

    await button(page, 'Sensitivity label: Required').click();
    await page.getByRole('radio', { name: labels.secret.name }).click();
    await button(page, 'Send').click();
    await see(page, 'Mail sent');
    const [mail, ...others] = await emi.delivered();
    assert.match(mail.headers.get('msip_labels'), new RegExp(`^MSIP_Label_${labels.secret.id}_Enabled=True;`));
    assert.deepEqual([mail.recipients, mail.subject, others], [['jun@partner.example'], 'Spring prices', []]);
    assert.deepEqual([emi.countIn('Sent'), emi.countIn('Drafts')], [1, 0]);
    await button(page, 'New mail').waitFor();
  });

  it('replies to all and forwards with the thread, the label, the signature and the attachment', async () => {
    const company = await addMailCompany(inro, server);
    const [emi, ren] = [await company.addMailUser(), await company.addMailUser('Ren Ueda')];
    const attachments = [{ filename: 'terms.txt', content: 'Net 30' }];
    await emi.receive({
      subject: 'Terms',
      text: 'Agreed?',
      to: ren.email,
      messageId: '<t@partner>',
      label: labels.general,
      attachments,
    });
    const page = await phones.open(emi, { path: '/mail' });
    await button(page, /change folder$/).click();
    await button(page, 'Signature').click();
    await field(page, 'Signature').fill('Emi, Sales');
    await button(page, 'Save').click();

    await shown(page, 'Terms').click();
    await button(page, 'Reply all').click();
    await field(page, 'Message').pressSequentially('Yes.');
    await button(page, 'Send').click();
    await button(page, 'Forward').click();
    await field(page, 'To').fill('Ai Sato <ai@far.example>;');
    await button(page, 'Remove ai@far.example').waitFor();
    await button(page, 'Send').click();
    await button(page, 'Forward').waitFor();

    const [reply, forward] = await emi.delivered();
    assert.deepEqual([reply.subject, reply.recipients], ['Re: Terms', ['jun@partner.example', ren.email]]);
    assert.match(reply.text, /^Yes\.\n\n-- \nEmi, Sales\n\nOn .*Jun Ota <jun@partner.example> wrote:\n> Agreed\?/);
    assert.deepEqual([forward.subject, String(forward.attachments[0].content)], ['Fwd: Terms', 'Net 30']);
    for (const mail of [reply, forward]) {
      assert.equal(mail.inReplyTo, '<t@partner>');
      assert.ok(mail.headers.get('msip_labels').includes(labels.general.id));
    }
  });

  it('keeps a draft by itself, through a refusal and going offline, and sends it once', async () => {
    const emi = await (await addMailCompany(inro, server)).addMailUser();
    const page = await phones.open(emi, { path: '/mail' });
    await button(page, 'New mail').click();
    await field(page, 'To').fill('jun@partner.example, nobody@hinode.example ');
    await field(page, 'Subject').fill('Order');
    await see(page, 'Draft saved');
    await button(page, 'Send').click();
    await see(page, 'Nothing was sent. The mail server refused nobody@hinode.example.');

    await setPhone(page, { online: false });
    await field(page, 'Message').fill('Forty cases');
    await button(page, 'Back').click();
    await see(page, 'The draft could not be saved.');
    await button(page, 'Cancel').click();
    await setPhone(page, { online: true });
    await button(page, 'Back').click();
    await see(page, 'Kept in Drafts');

    await button(page, /change folder$/).click();
    await button(page, 'Drafts').click();
    await shown(page, 'Forty cases').click();
    await button(page, 'Remove nobody@hinode.example').click();
    const loseAnswer = (route) => fetchInstead(route).then(() => route.abort());
    const fetchInstead = (route) => emi.post('/mail/send', route.request().postDataJSON());
    await page.route('**/api/mail/send', loseAnswer, { times: 1 });
    await button(page, 'Send').click();
    await button(page, 'Retry').click();
    await see(page, 'Mail sent');
    assert.deepEqual(
      (await emi.delivered()).map(({ text }) => text.trim()),
      ['Forty cases'],
    );
    await eventually(() => assert.deepEqual([emi.countIn('Sent'), emi.countIn('Drafts')], [1, 0]));
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { beginMail } from '../../../mobile/src/mail/beginnings.js';
import { company } from './servers.js';

describe('replies and forwards', () => {
  const send = (person, fields) => person.post('/mail/send', { to: ['jun@partner.example'], ...fields });

  it('keeps the thread, and marks the original as answered', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ messageId: '<second@partner>', references: ['<first@partner>'], text: 'Well?' });
    const original = await emi.openNewest();
    await send(emi, { references: [...original.references, original.messageId], answeredId: original.id });
    const [{ inReplyTo, references }] = await emi.delivered();
    assert.deepEqual([inReplyTo, references], ['<second@partner>', ['<first@partner>', '<second@partner>']]);
    assert.ok((await emi.openNewest()).answered);
  });

  it('keeps the formatting of a mail that is quoted whole, and sends nothing that the writer took out', async () => {
    const emi = await company.addMailUser();
    const chart = { cid: 'chart', filename: 'chart.png', content: 'png' };
    await emi.receive({ html: '<p>Up by <b>28%</b></p><img src="cid:chart"><p>Margin: 4%</p>', attachments: [chart] });
    const { id: forwardedId, bodyText, attachments } = await emi.openNewest();
    const body = `<FYI>\n${bodyText}`;
    await send(emi, { forwardedId, body, attachmentIds: [attachments[0].id] });
    await send(emi, { forwardedId, body });
    await send(emi, { forwardedId, body: body.replace('Margin: 4%', '') });

    const [whole, withoutChart, edited] = await emi.delivered();
    assert.match(whole.html, /&lt;FYI&gt;.*<b>28%<\/b>.*<img src="data:image\/png;base64,cG5n"/s);
    assert.deepEqual([withoutChart.html.includes('<img'), withoutChart.attachments], [false, []]);
    assert.ok(!edited.html && !edited.raw.includes('Margin'));
  });

  it('forwards the images that are not listed as attachments too', async () => {
    const emi = await company.addMailUser();
    const sources = ['cid:logo', 'data:image/gif;base64,Z2lm', 'https://news.example/a.png?b=1&amp;c=2'];
    await emi.receive({
      html: `News${sources.map((source) => `<img alt="A" src="${source}">`).join('')}`,
      attachments: [{ cid: 'logo', filename: false, contentType: 'image/png', content: 'png' }],
    });
    const original = await emi.openNewest();
    assert.deepEqual(original.attachments, []);
    await send(emi, { forwardedId: original.id, body: original.bodyText });
    const [{ html }] = await emi.delivered();
    assert.deepEqual(html.match(/(?<=src=")[^"]+/g), ['data:image/png;base64,cG5n', ...sources.slice(1)]);
  });

  it('goes on as a reply after a stay in Drafts', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ html: '<p>お見積り</p><p>Up by <b>28%</b></p>' });
    const begin = async (mode, folder) => ({
      clientId: 'reply',
      ...beginMail({
        mode,
        original: await emi.openNewest(folder),
        ownAddresses: [],
        signature: 'Emi',
        words: { wrote: String },
      }),
    });
    await emi.put('/mail/draft', await begin('reply', 'INBOX'));
    await send(emi, await begin('draft', 'Drafts'));
    const [{ html, raw }] = await emi.delivered();
    assert.match(html, /<b>28%<\/b>/);
    assert.doesNotMatch(raw, /^x-inro/im);
    assert.ok((await emi.openNewest()).answered);
  });
});

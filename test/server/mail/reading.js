import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { before, describe, it } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { buildMail } from '../../../dev/systems/mail/buildMail.js';
import { drawChart } from '../../../dev/systems/mail/pictures.js';
import { outcome } from '../../helpers/http.js';
import { labels } from '../../helpers/mail.js';
import { render } from '../../helpers/viewer.js';
import { company, inro } from './servers.js';

const source = (...lines) => Buffer.from(lines.join('\r\n'), 'latin1');

describe('reading a mail', () => {
  let emi;
  before(async () => (emi = await company.addMailUser()));

  const opened = (mail) => emi.receive(mail).then(() => emi.openNewest());

  it('keeps ㈱青空 ① 10㍉ intact in ISO-2022-JP', async () => {
    const words = '㈱青空 ① 10㍉';
    const encoded = '\x1b$B-j@D6u\x1b(B \x1b$B-!\x1b(B 10\x1b$B-@\x1b(B';
    const subject = `Subject: =?ISO-2022-JP?B?${btoa(encoded)}?=`;
    const mail = await opened({ raw: source(subject, 'Content-Type: text/plain; charset=ISO-2022-JP', '', encoded) });
    assert.deepEqual([mail.subject, mail.bodyText, (await emi.list()).items[0].preview], [words, words, words]);
    assert.ok(mail.bodyHtml.includes(words));
  });

  it('joins a name that RFC 2231 splits in the middle of a character', async () => {
    const name = encodeURIComponent('御見積書.pdf');
    const disposition = `Content-Disposition: attachment; filename*0*=UTF-8''${name.slice(0, 12)}; filename*1*=${name.slice(12)}`;
    const { attachments } = await opened({ raw: source('Content-Type: application/pdf', disposition, '', '%PDF') });
    assert.deepEqual(
      attachments.map((file) => [file.name, file.mime, file.size]),
      [['御見積書.pdf', 'application/pdf', 4]],
    );
  });

  it('does not list another form of the text as an attachment', async () => {
    const mail = await opened({ text: 'Plain', watchHtml: 'For a watch', html: 'Rich' });
    assert.deepEqual([mail.bodyText, mail.attachments], ['Rich', []]);
  });

  it('keeps plain text as text, and makes its addresses links', async () => {
    const { bodyHtml } = await opened({ text: '<script>alert(1)</script> https://wiki.example/a' });
    assert.match(bodyHtml, /&lt;script&gt;.*<a href="https:\/\/wiki.example\/a">/);
  });

  it('shows inline images, and opens attachments in the Viewer for their owner alone', async () => {
    const png = await drawChart();
    const attachments = [
      { filename: 'inline.png', cid: 'chart@partner', content: png },
      { filename: 'chart.png', content: png },
    ];
    const mail = await opened({ html: '<img src="cid:chart%40partner"><img src="cid:missing">', attachments });
    assert.deepEqual(
      mail.attachments.map(({ name, inline, size }) => [name, inline, size]),
      [
        ['inline.png', true, png.length],
        ['chart.png', undefined, png.length],
      ],
    );
    const [, path] = /^<img src="([^"]+)" \/>\s*$/.exec(mail.bodyHtml);
    assert.match((await emi.get(path)).headers.get('content-type'), /^image\//);
    assert.equal((await render(emi, mail.attachments[1].id)).status, 'ready');

    const colleague = await company.addMailUser();
    assert.equal(outcome(await colleague.get(path)), '404 not_found');
    assert.equal(outcome(await colleague.post(`/files/${mail.attachments[1].id}/render`)), '404 not_found');
  });

  it('opens an attached mail as a mail, with its own label and attachments', async () => {
    for (const attachments of [[], [{ filename: 'terms.txt', content: 'Net 30' }]]) {
      const content = await buildMail({
        from: 'ai@far.example',
        subject: 'Inner',
        text: 'Within',
        label: labels.general,
        attachments,
      });
      const outer = await opened({ text: 'See below', attachments: [{ filename: 'inner.eml', content }] });
      const { body: inner } = await emi.get(`/mail/messages/${outer.attachments[0].mailId}?withText=true`);
      assert.deepEqual(
        [inner.from, inner.bodyText, inner.sensitivityLabelId],
        ['ai@far.example', 'Within', labels.general.id],
      );
      assert.deepEqual(
        inner.attachments.map(({ size }) => size),
        attachments.map((file) => file.content.length),
      );
      assert.equal(outcome(await emi.delete(`/mail/messages/${inner.id}`)), '404 not_found');
    }
  });

  it('reads labels however the header is written, and names one from another company', async () => {
    const { id } = labels.secret;
    const foreign = 'MSIP_Label_00000000-1111-4222-8333-444444444444';
    const cases = [
      [`MSIP_Label_${id.toUpperCase()}_Name=x;\r\n MSIP_Label_${id.toUpperCase()}_enabled=TRUE;`, id],
      [`${foreign}_Enabled=True; MSIP_Label_${id}_Enabled=True`, id],
      [
        `=?utf-8?B?${Buffer.from(`MSIP_Label_${id}_Enabled=True;MSIP_Label_${id}_Name=社外秘`).toString('base64')}?=`,
        id,
      ],
      [`MSIP_Label_${id}_Enabled=False`, null],
      [`${foreign}_Enabled=True; ${foreign}_Name=Partners only`, null, 'Partners only'],
    ];
    for (const [header, labelId, foreignLabel] of cases) {
      const mail = await opened({ raw: source(`MSIP_Labels: ${header}`, '', 'Text') });
      assert.deepEqual([mail.sensitivityLabelId, mail.foreignLabel], [labelId, foreignLabel], header);
    }
  });

  it('says so when a mail is too long or too deeply nested to show whole', async () => {
    for (const html of [
      `Start ${'long line\r\n'.repeat(limits.mailShownBytes / 10)}`,
      `Start${'<b>\r\n'.repeat(100_000)}`,
    ]) {
      const mail = await opened({ raw: source('Content-Type: text/html', '', html) });
      assert.ok(mail.shortened && mail.bodyText.startsWith('Start'));
    }
  });

  it("fetches no remote image from the company's own network", async (t) => {
    let connections = 0;
    const intranet = createServer((socket) => socket.destroy(void (connections += 1)));
    await once(intranet.listen(0, '127.0.0.1'), 'listening');
    t.after(() => intranet.close());
    const mail = await opened({ html: `<img src="https://127.0.0.1:${intranet.address().port}/a.png">` });
    assert.equal(outcome(await emi.get(`/mail/messages/${mail.id}/images/0`)), '502 address_not_allowed');
    assert.equal(connections, 0);
  });

  it('fetches a remote image only when asked, and passes on nothing but an image of a bounded size', async (t) => {
    const answers = {
      '/a.png': await drawChart(),
      '/page': '<script></script>',
      '/huge': Buffer.alloc(limits.mailRemoteImageBytes + 1),
    };
    const fetched = t.mock.fn(async (url) => new Response(answers[new URL(url).pathname]));
    t.mock.method(inro.services, 'publicFetch', () => fetched);
    const html = Object.keys(answers).map((path) => `<img src="http://news.example${path}">`);
    const mail = await opened({ html: html.join('') });
    assert.deepEqual([mail.remoteImageCount, fetched.mock.callCount()], [3, 0]);

    const image = (position) => emi.get(`/mail/messages/${mail.id}/images/${position}`);
    assert.match((await image(0)).headers.get('content-type'), /^image\//);
    assert.equal(fetched.mock.calls[0].arguments[0], 'https://news.example/a.png');
    const refusals = await Promise.all([1, 2, 3, 'length'].map(image));
    assert.deepEqual(refusals.map(outcome), ['422 unreadable', '413 file_too_large', '404 not_found', '404 not_found']);
  });
});

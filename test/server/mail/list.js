import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { outcome } from '../../helpers/http.js';
import { labels, subjectsOf } from '../../helpers/mail.js';
import { company, inro } from './servers.js';

const numbered = (count) => Array.from({ length: count }, (_, index) => `Mail ${index + 1}`);

describe('the mail list', () => {
  it('gives sender, subject, preview, time and label without marking anything read', async () => {
    const emi = await company.addMailUser();
    const date = new Date('2026-03-02T01:02:03Z');
    const html = `<head><title>Ignored</title><style>p { color: red }</style></head><h1>Hello</h1><p>${'word '.repeat(50)}`;
    await emi.receive({ subject: '御見積', html, date, label: labels.general });
    const [mail] = (await emi.list()).items;
    assert.deepEqual(mail, {
      id: mail.id,
      folder: 'INBOX',
      from: 'jun@partner.example',
      fromName: 'Jun Ota',
      to: [emi.email],
      cc: [],
      subject: '御見積',
      preview: `Hello ${'word '.repeat(11)}wor…`,
      sentAt: date.toISOString(),
      sensitivityLabelId: labels.general.id,
      unread: true,
      flagged: false,
      answered: false,
      hasAttachments: false,
    });
    await emi.openNewest();
    assert.equal((await emi.get('/mail/unread')).body.unread, 1);
  });

  it('neither skips nor repeats while mail comes and goes, across gaps in the numbering', async () => {
    const emi = await company.addMailUser();
    const add = (subject) => emi.mailbox.addMessage('INBOX', { raw: `Subject: ${subject}\r\n\r\nText` }).uid;
    for (const subject of numbered(75)) {
      add(subject);
      if (subject === 'Mail 40') emi.mailbox.expungeMessages('INBOX', numbered(300).map(add));
    }
    const pages = [await emi.list()];
    while (pages.at(-1).nextCursor) {
      add('Newcomer');
      await emi.delete(`/mail/messages/${pages.at(-1).items.at(-1).id}`);
      pages.push(await emi.list({ cursor: pages.at(-1).nextCursor }));
    }
    assert.deepEqual(
      pages.map(({ items }) => items.length),
      [30, 30, 15],
    );
    assert.deepEqual(pages.flatMap(subjectsOf), numbered(75).reverse());
    assert.equal(subjectsOf(await emi.list())[0], 'Newcomer');
  });

  it('searches for all the words, and filters', async () => {
    const emi = await company.addMailUser();
    const picture = { filename: 'logo.png', content: 'png' };
    await emi.receive({ subject: 'Spring prices', text: 'Tea and rice', flags: ['\\Seen', '\\Flagged'] });
    await emi.receive({ subject: 'Spring visit', text: 'Tea', flags: ['\\Seen'], attachments: [picture] });
    await emi.receive({ subject: 'Signed', html: '<img src="cid:logo">', attachments: [{ ...picture, cid: 'logo' }] });
    await emi.receive({ subject: 'Spring, deleted elsewhere', flags: ['\\Deleted'] });
    const found = async (query) => subjectsOf(await emi.list(query));

    assert.deepEqual(await found({ q: 'SPRING' }), ['Spring visit', 'Spring prices']);
    assert.deepEqual(await found({ q: 'tea\u3000rice' }), ['Spring prices']);
    assert.deepEqual(await found({ q: 'jun@partner tea visit' }), ['Spring visit']);
    assert.deepEqual(await found({ q: '") ALL\r\nA LOGOUT' }), []);
    assert.deepEqual(await found({ filter: 'unread' }), ['Signed']);
    assert.deepEqual(await found({ filter: 'flagged', q: 'spring' }), ['Spring prices']);
    assert.deepEqual(await found({ filter: 'attachments' }), ['Spring visit']);
  });

  it('marks, moves, moves back and erases, and counts what is unread in each folder', async () => {
    const emi = await company.addMailUser();
    emi.mailbox.createMailbox('Clients');
    await emi.receive({ subject: 'Order' });
    const act = async (id, action, body) => (await emi.post(`/mail/messages/${id}/${action}`, body)).body.id;
    const folders = async () => (await emi.get('/mail/folders')).body.items.map(({ id, unread }) => `${id} ${unread}`);

    const archived = await act((await emi.list()).items[0].id, 'archive');
    assert.deepEqual(await folders(), ['INBOX 0', 'Drafts 0', 'Sent 0', 'Archive 1', 'Junk 0', 'Trash 0', 'Clients 0']);
    assert.equal(outcome(await emi.post(`/mail/messages/${archived}/move`, { folder: 'Nowhere' })), '404 not_found');
    const restored = await act(archived, 'move', { folder: 'INBOX' });
    assert.equal(outcome(await emi.post(`/mail/messages/${archived}/trash`)), '404 not_found');

    for (const marks of [
      { unread: false, flagged: true },
      { unread: true, flagged: false },
    ]) {
      await emi.patch(`/mail/messages/${restored}`, marks);
      const { unread, flagged } = await emi.openNewest();
      assert.deepEqual({ unread, flagged }, marks);
    }
    const trashed = await act(restored, 'trash');
    assert.deepEqual([emi.countIn('INBOX'), emi.countIn('Trash')], [0, 1]);
    await emi.delete(`/mail/messages/${trashed}`);
    assert.equal(emi.countIn('Trash'), 0);
  });

  it('never takes an old id for another mail once a folder is renumbered', async () => {
    const emi = await company.addMailUser();
    await emi.receive({ subject: 'Keep me' });
    const [{ id }] = (await emi.list()).items;
    emi.mailbox.resetUidValidity('INBOX', { uids: 'renumber' });
    assert.equal(outcome(await emi.delete(`/mail/messages/${id}`)), '404 not_found');
    assert.equal(emi.countIn('INBOX'), 1);
  });

  it('is not broken by one malformed mail', async () => {
    const emi = await company.addMailUser();
    const sources = [
      `Content-Type: text/html\r\n\r\n${'<b>'.repeat(5000)}`,
      'Content-Type: multipart/mixed\r\n\r\nNo boundary',
      'Date: soon\r\nFrom: undisclosed:;\r\nContent-Type: text/plain; charset=odd\r\n\r\nText',
      '\r\n',
    ];
    for (const raw of sources) await emi.receive({ raw });
    const opened = await Promise.all(
      (await emi.list()).items.map(({ id }) => emi.get(`/mail/messages/${id}?withText=true`)),
    );
    assert.deepEqual(
      opened.map(outcome),
      sources.map(() => '200'),
    );
  });

  it('answers bad input clearly', async () => {
    const emi = await company.addMailUser();
    const expected = {
      '?folder=Nowhere': '404 not_found',
      '?folder=a%0D%0Ab': '404 not_found',
      '?folder=*': '404 not_found',
      '?cursor=nonsense': '400 invalid_request',
      '?filter=odd': '400 invalid_request',
      '/1:*': '404 not_found',
      '/SU5CT1g-1-9999999999': '404 not_found',
      '/AA-1-1': '404 not_found',
    };
    for (const [suffix, answer] of Object.entries(expected)) {
      assert.equal(outcome(await emi.get(`/mail/messages${suffix}`)), answer, suffix);
    }
    const withoutMail = await (await inro.addCompany()).addPerson();
    assert.equal(outcome(await withoutMail.get('/mail/messages')), '409 connector_missing');
  });
});

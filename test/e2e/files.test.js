import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { sevenZipArchive } from '../../dev/documents/sevenZip.js';
import { pdfDocument } from '../../dev/documents/pdf.js';
import { wordDocument } from '../../dev/documents/word.js';
import { startWebDavServer } from '../../dev/systems/storage/webDavServer.js';
import { eventually } from '../helpers/eventually.js';
import { button, field, needsChromium, see, seeNo, shown, startPhones } from '../helpers/phones.js';
import { needs } from '../helpers/programs.js';
import { connectStorage, fileAt, newAccount } from '../helpers/storage.js';
import { sevenZip, startConvertingInro } from '../helpers/viewer.js';

const pageImage = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });

/** Moves fingers along one line of the screen, each from one x to another. */
async function slide(page, ...fingers) {
  const screen = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (step) => fingers.map(([from, to], id) => ({ id, x: from + ((to - from) * step) / 8, y: 400 }));
  await touch('touchStart', at(0));
  for (let step = 1; step <= 8; step += 1) await touch('touchMove', at(step));
  await touch('touchEnd', []);
}

async function attachFromPhone(page, name) {
  await page.getByRole('button', { name: /^Attach/ }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    shown(page, 'Upload from this phone').click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: await pdfDocument({ title: 'Minutes' }) });
}

describe('Files and the Viewer', needsChromium(), () => {
  const terms = pdfDocument({ title: 'Terms', pages: 2 });
  let inro, dav, phones, company, emi;

  before(async () => {
    const account = newAccount();
    [inro, dav] = await Promise.all([startConvertingInro(), startWebDavServer({ accounts: [account] })]);
    await dav.write([
      { path: 'Sales/Proposal.docx', content: wordDocument({ title: 'Proposal', pages: 6 }) },
      { path: 'Sales/Terms.pdf', content: terms },
      { path: 'Catalogue.pdf', size: limits.viewedFileBytes + 1 },
      { path: 'Broken.pdf', content: '%PDF-1.7' },
    ]);
    company = await inro.addCompany();
    await connectStorage(inro, company, { drive: dav.url }, account);
    [emi, phones] = await Promise.all([company.addPerson(), startPhones(inro)]);
  });
  afterEach(() => phones.closeAll());
  after(() => Promise.all([phones.stop(), inro.stop(), dav.stop()]));

  test('acceptance check 5: Office file view', async () => {
    const page = await phones.open(emi, { path: '/files' });
    const fetched = [];
    page.on('request', (request) => fetched.push(...(request.url().match(/(?<=\/pages\/).*/) ?? [])));
    await shown(page, 'Sales').click();
    await shown(page, 'Proposal.docx').click();
    await pageImage(page, 1).waitFor();
    await see(page, /^1 \/ \d+$/);
    await eventually(() => assert.deepEqual(fetched, ['1?width=1080', '2?width=1080']));
    assert.doesNotMatch(await page.locator('body').ariaSnapshot(), /download|share|save|print|open in/i);

    await slide(page, [300, 80]);
    await pageImage(page, 2).waitFor();
    const widthNow = async () => (await pageImage(page, 2).boundingBox()).width;
    await slide(page, [170, 50], [220, 340]);
    await eventually(async () => assert.ok((await widthNow()) > 600 && fetched.includes('2?width=2160')));
    await page.mouse.dblclick(200, 400);
    await eventually(async () => assert.ok((await widthNow()) < 390));

    await shown(page, /^2 \/ \d+$/).click();
    await page.getByRole('dialog').getByRole('textbox').fill('99');
    await button(page, 'Go').click();
    await see(page, 'Enter a number from 1 to');
    await page.getByRole('dialog').getByRole('textbox').fill('5');
    await button(page, 'Go').click();
    await pageImage(page, 5).waitFor();
  });

  test('acceptance check 6: encrypted archive', needs(sevenZip), async () => {
    await dav.write([
      { path: '契約書.7z', content: sevenZipArchive({ '別紙/単価表.pdf': terms }, '-p青空', '-mhe=on') },
    ]);
    const page = await phones.open(emi, { path: '/files' });
    async function tryPassword(password) {
      await field(page, 'Password').fill(password);
      await button(page, 'Open').click();
    }
    await shown(page, '契約書.7z').click();
    await tryPassword('青空');
    await shown(page, '単価表.pdf').click();
    await see(page, '1 / 2');
    assert.equal(await button(page, 'Send to chat').count(), 0);
    await button(page, 'Back').click();
    await button(page, 'Back').click();

    await shown(page, '契約書.7z').click();
    for (const answer of ['did not work. 2 tries left', 'did not work. 1 try left', 'Failed to open']) {
      await tryPassword('wrong');
      await see(page, answer);
    }
    assert.equal(await field(page, 'Password').count(), 0);
  });

  test('folders filter and lead back, and a file that cannot open says why', async () => {
    const page = await phones.open(emi, { path: '/files' });
    await shown(page, 'Sales').click();
    await see(page, 'Proposal.docx');
    await field(page, 'Filter by name').fill('terms');
    await seeNo(page, 'Proposal.docx');
    await see(page, 'Terms.pdf');
    await button(page, 'All files').click();
    await shown(page, 'Catalogue.pdf').click();
    await see(page, 'File too large to view');
    await button(page, 'Close').click();
    await shown(page, 'Broken.pdf').click();
    await see(page, 'This file is damaged');
  });

  test('a linked file and one from the phone go to a chat, where a colleague opens them', async () => {
    const ken = await company.addPerson('Ken Mori');
    const { body: room } = await emi.post('/rooms', { title: 'Tender team', memberIds: [ken.id] });
    const page = await phones.open(emi, { path: `/file/${(await fileAt(emi, 'Sales', 'Terms.pdf')).id}` });
    await button(page, 'Send to chat').click();
    await page.getByRole('dialog').getByText('Tender team').click();
    await button(page, 'Send').click();

    await page.route('**/uploads', () => {});
    await Promise.all([page.waitForRequest('**/uploads'), attachFromPhone(page, 'Wrong.pdf')]);
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/uploads')),
      shown(page, 'Cancel').click(),
    ]);
    await page.unroute('**/uploads');
    await attachFromPhone(page, '議事録.pdf');
    await button(page, 'Remove 議事録.pdf').waitFor();
    await button(page, 'Send').click();

    const colleague = await phones.open(ken, { path: `/chat/${room.id}` });
    for (const [name, counter] of [
      ['Terms.pdf', '1 / 2'],
      ['議事録.pdf', '1 / 1'],
    ]) {
      await shown(colleague, name).first().click();
      await see(colleague, counter);
      await button(colleague, 'Back').click();
    }
  });
});

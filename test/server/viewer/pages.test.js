import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR, limits } from '@inro/rules/limits.js';
import sharp from 'sharp';
import { pdfDocument } from '../../../dev/documents/pdf.js';
import { cleanUp } from '../../../server/src/operations/cleanUp.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { lookAtPage, render, startConvertingInro, stateOf, uploadAndRender } from '../../helpers/viewer.js';

let inro, company, emi, job;
before(async () => {
  inro = await startConvertingInro();
  company = await inro.addCompany();
  emi = await company.addPerson();
  job = await uploadAndRender(emi, 'Handbook.pdf', pdfDocument({ title: 'Handbook', pages: 3 }));
});
after(() => inro.stop());

const barePdf = ({ pages = 1, content = '' }) => `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[${'3 0 R '.repeat(pages)}]/Count ${pages}>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <</Length ${content.length}>> stream\n${content}\nendstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/MS-Mincho/Encoding/UniJIS-UCS2-H/DescendantFonts[<</Type/Font
/Subtype/CIDFontType2/BaseFont/MS-Mincho/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>>>]>> endobj
trailer <</Root 1 0 R>>`;

test('pages count from 1, and come larger for zooming', async () => {
  assert.deepEqual([job.status, job.pageCount, job.error], ['ready', 3, null]);
  const [last, zoomed] = [await lookAtPage(emi, job, 3), await lookAtPage(emi, job, 3, '?width=2160')];
  assert.deepEqual([last.width, zoomed.width], [1080, 2160]);
  assert.ok(last.dark > 10_000 && zoomed.dark > 3 * last.dark);
  for (const page of ['0', '4', '1.5', 'x']) {
    assert.equal(outcome(await emi.get(`/render/${job.id}/pages/${page}`)), '404 not_found');
  }
  assert.equal(outcome(await emi.get(`/render/${job.id}/pages/1?width=99999`)), '400 invalid_request');
  assert.equal(outcome(await emi.get(`/render/${job.id}/entries`)), '404 not_found');
});

test('a full page of text is small on the wire', async () => {
  assert.ok((await emi.get(`/render/${job.id}/pages/1`)).body.length < 170_000);
});

test('a second opening reuses the job, and any process serves it', async () => {
  assert.equal((await render(emi, job.fileId)).id, job.id);
  const other = await inro.addServer();
  assert.deepEqual(await lookAtPage(httpClient(other.url, emi.token), job, 2), await lookAtPage(emi, job, 2));
  await other.stop();
});

test('a job is its reader’s alone', async () => {
  const colleague = await company.addPerson();
  for (const path of ['', '/pages/1']) {
    assert.equal(outcome(await colleague.get(`/render/${job.id}${path}`)), '404 not_found');
  }
});

test('each reader gets a faint watermark of their own in the pixels', async () => {
  const white = sharp({ create: { width: 200, height: 200, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const looks = [];
  for (const reader of [emi, await company.addPerson('<b>髙橋 & Co')]) {
    looks.push(await lookAtPage(reader, await uploadAndRender(reader, 'blank.png', white)));
  }
  assert.ok(looks.every(({ dark, faint }) => dark === 0 && faint > 2000));
  assert.notEqual(looks[0].faint, looks[1].faint);
});

test('Japanese text shows although its font is not embedded', async () => {
  const japanese = await uploadAndRender(emi, 'ja.pdf', barePdf({ content: 'BT /F 72 Tf 72 600 Td <97527A7A> Tj ET' }));
  assert.ok((await lookAtPage(emi, japanese)).dark > 3000);
});

test('a fax keeps all its pages', async () => {
  const pages = sharp({ create: { width: 40, height: 150, pageHeight: 50, channels: 3, background: 'black' } });
  const fax = await uploadAndRender(emi, 'fax.tif', pages.toColourspace('b-w').tiff().toBuffer());
  const { width, height, dark } = await lookAtPage(emi, fax, 3);
  assert.deepEqual([fax.pageCount, dark], [3, width * height]);
});

test('a file that cannot be shown says why', async () => {
  const cases = [
    ['cut.pdf', '%PDF-1.7\n1 0 obj', 'damaged'],
    ['empty.pdf', '', 'damaged'],
    ['words.docx', 'only words', 'damaged'],
    ['plan.dwg', 'AC1032', 'unsupported'],
    ['long.pdf', barePdf({ pages: limits.conversionPages + 1 }), 'too_many_pages'],
  ];
  for (const [name, bytes, reason] of cases) {
    assert.equal(stateOf(await uploadAndRender(emi, name, bytes)), `failed ${reason}`, name);
  }
});

test('pages end with access to their file, and results expire', async () => {
  const { db } = inro.services;
  await db.query('DELETE FROM blobs WHERE id IN (SELECT id FROM stored_files)');
  assert.equal(outcome(await emi.get(`/render/${job.id}/pages/1`)), '404 not_found');
  inro.clock.advance(2 * HOUR);
  await cleanUp(inro.services);
  assert.deepEqual(await db.rows('SELECT id FROM render_jobs UNION SELECT id FROM blobs'), []);
});

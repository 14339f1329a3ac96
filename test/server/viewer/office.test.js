import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import CFB from 'cfb';
import iconv from 'iconv-lite';
import { slideDeck } from '../../../dev/documents/slides.js';
import { workbook } from '../../../dev/documents/workbook.js';
import { devSandboxing } from '../../../dev/sandboxing/index.js';
import { whenSparesAreWarm } from '../../../server/src/sandbox/index.js';
import { importOf } from '../../../server/src/sandbox/inside/office/plainText.js';
import { needs } from '../../helpers/programs.js';
import {
  libreOffice,
  lookAtPage,
  startConvertingInro,
  stateOf,
  unlock,
  upload,
  uploadAndRender,
} from '../../helpers/viewer.js';

// Encrypted with the password 青空, or with the key that Excel uses for a protected workbook.
const fixture = (name) => readFile(new URL(`../../fixtures/office/${name}`, import.meta.url));

describe('Office files', { ...needs(libreOffice), concurrency: 2 }, () => {
  let inro, emi;
  before(async () => {
    inro = await startConvertingInro({ environment: { CONVERSION_WORKERS: '2' } });
    emi = await (await inro.addCompany()).addPerson();
  });
  after(() => inro.stop());

  test('each slide is a page, a hidden first one too', async () => {
    const job = await uploadAndRender(emi, 'Launch.PPTX', slideDeck({ title: 'Launch', slides: 3, hideCover: true }));
    const { width, height, dark } = await lookAtPage(emi, job, 3);
    assert.equal(job.pageCount, 3);
    assert.ok(width > height && dark > 10_000);
  });

  test('a wide sheet keeps its rows whole on one page', async () => {
    const job = await uploadAndRender(emi, 'Wide.xlsx', workbook({ sheets: ['East', 'West'], rows: 60, weeks: 18 }));
    assert.equal(job.pageCount, 2);
  });

  test('a CSV from Japanese Excel becomes a page', async () => {
    const job = await uploadAndRender(emi, '価格.csv', iconv.encode('品番,品名\r\n0041,ゆずぽん酢', 'cp932'));
    assert.ok((await lookAtPage(emi, job)).dark > 300);
  });

  test('a Word file opens with its password', async () => {
    const job = await uploadAndRender(emi, 'locked.docx', fixture('locked.docx'));
    assert.equal(stateOf(await unlock(emi, job, 'wrong')), 'needsPassword 2');
    assert.ok((await lookAtPage(emi, await unlock(emi, job, '青空'), 1, '?width=2160')).dark > 300);
  });

  test('old Office and OpenDocument files are known to be locked', async () => {
    for (const name of ['locked.doc', 'locked.xls', 'locked.odt']) {
      assert.equal((await upload(emi, name, await fixture(name))).body.encrypted, true, name);
    }
  });

  test('a protected workbook that Excel opens without asking gets no prompt', async () => {
    assert.equal(stateOf(await uploadAndRender(emi, 'Costs.xlsx', fixture('defaultKey.xlsx'))), 'ready');
  });

  test('a rights-managed workbook says so, with no prompt', async () => {
    const container = CFB.parse(await fixture('defaultKey.xlsx'));
    CFB.utils.cfb_add(container, '/\x06DataSpaces/DataSpaceInfo/DRMEncryptedDataSpace', Buffer.alloc(8));
    const job = await uploadAndRender(emi, 'Board.xlsx', CFB.write(container, { type: 'buffer' }));
    assert.equal(stateOf(job), 'failed rights_managed');
  });
});

test('a sandbox that has rehearsed shows the real document', needs(libreOffice), async (t) => {
  const inro = await startConvertingInro({ given: { sandboxing: devSandboxing() } });
  t.after(() => inro.stop());
  const emi = await (await inro.addCompany()).addPerson();
  await whenSparesAreWarm(inro.services);
  const job = await uploadAndRender(emi, 'blank.txt', '');
  assert.deepEqual([job.pageCount, (await lookAtPage(emi, job)).dark], [1, 0]);
});

test('a table’s encoding and separator are found, also under a title row', async () => {
  const read = async (text, encoding) => {
    const { bytes, options } = await importOf({ format: 'table', bytes: iconv.encode(text, encoding) });
    return [String(bytes), String.fromCharCode(parseInt(options.FilterOptions))];
  };
  for (const [text, encoding, separator] of [
    ['品番,品名\r\n0041,ゆずぽん酢', 'cp932', ','],
    ['Prices, spring\nItem;Price\nCafé;1,50\nThé;2,10', 'cp1252', ';'],
    ['品名\t備考\nみそ\t"a,b,c,d"', 'utf16', '\t'],
    ['', 'utf8', '\t'],
  ]) {
    assert.deepEqual(await read(text, encoding), [text, separator]);
  }
});

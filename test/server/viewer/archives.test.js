import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import iconv from 'iconv-lite';
import { pdfDocument } from '../../../dev/documents/pdf.js';
import { sevenZipArchive } from '../../../dev/documents/sevenZip.js';
import { range } from '../../../dev/documents/words.js';
import { zipArchive } from '../../../dev/documents/zip.js';
import { keepCopy } from '../../../server/src/files/index.js';
import { outcome } from '../../helpers/http.js';
import { needs } from '../../helpers/programs.js';
import {
  entriesOf,
  render,
  sevenZip,
  startConvertingInro,
  stateOf,
  unlock,
  uploadAndRender,
} from '../../helpers/viewer.js';

const terms = pdfDocument({ title: 'Terms', pages: 2 });
let inro, company, emi;
before(async () => {
  inro = await startConvertingInro();
  company = await inro.addCompany();
  emi = await company.addPerson();
});
after(() => inro.stop());

const pathsIn = async (job) => (await entriesOf(emi, job)).map(({ path }) => path);
const openFirst = async (job) => render(emi, (await entriesOf(emi, job))[0].id);

test('a Zip from Japanese Windows keeps 予定表.xlsx whole, and opens with 青空 on the last try', async () => {
  const cp932 = (text) => new Uint8Array(iconv.encode(text, 'cp932'));
  const asWindows = { encodeText: cp932, useUnicodeFileNames: false, zipCrypto: true, rawPassword: cp932('青空') };
  const job = await uploadAndRender(emi, 'a.zip', zipArchive({ '予定表.xlsx': 'cells', '表\\空.txt': '' }, asWindows));
  await unlock(emi, job, '曇空');
  assert.equal(stateOf(await unlock(emi, job, '夜空')), 'needsPassword 1');
  assert.deepEqual((await pathsIn(await unlock(emi, job, '青空'))).sort(), ['予定表.xlsx', '表/空.txt']);
});

test('an entry of an AES Zip opens with no second password, and for nobody else', async () => {
  const job = await uploadAndRender(emi, 'a.zip', zipArchive({ '契約/Terms.pdf': terms }, { password: '青空' }));
  assert.equal(outcome(await emi.get(`/render/${job.id}/entries`)), '404 not_found');
  const [entry] = await entriesOf(emi, await unlock(emi, job, '青空'));
  assert.deepEqual(
    [entry.name, entry.path, entry.mime, entry.encrypted],
    ['Terms.pdf', '契約/Terms.pdf', 'application/pdf', true],
  );
  assert.equal((await render(emi, entry.id)).pageCount, 2);
  assert.equal(outcome(await (await company.addPerson()).post(`/files/${entry.id}/render`)), '404 not_found');
  await assert.rejects(keepCopy(inro.services, { ...company, user: emi }, entry.id, 'chat'), { code: 'not_found' });
});

for (const [names, option] of [
  ['readable', '-mhe=off'],
  ['encrypted', '-mhe=on'],
]) {
  test(`a 7z with ${names} names refuses a wrong password, and opens with the right one`, needs(sevenZip), async () => {
    const archive = sevenZipArchive(
      { '-*.pdf': terms, '-契約 = 1.pdf': 'other', 'a/b.txt': 'b' },
      '-p青空 "1"',
      option,
    );
    const job = await uploadAndRender(emi, 'a.7z', archive);
    assert.equal(stateOf(await unlock(emi, job, 'wrong')), 'needsPassword 2');
    assert.deepEqual(await pathsIn(await unlock(emi, job, '青空 "1"')), ['-*.pdf', '-契約 = 1.pdf', 'a/b.txt']);
    assert.equal((await openFirst(job)).pageCount, 2);
  });
}

test('archives open three levels deep', async () => {
  const nested = range(4).reduce((inner) => zipArchive({ 'inner.zip': inner }), 'core');
  const third = await openFirst(await openFirst(await uploadAndRender(emi, 'a.zip', nested)));
  assert.equal(stateOf(third), 'ready');
  assert.equal(stateOf(await openFirst(third)), 'failed too_deep');
});

test('entries come in pages, without folders, clutter or paths that climb', async () => {
  const files = { '../../a.txt': '', '__MACOSX/._a.txt': '', 'empty/': '' };
  for (const index of range(40)) files[`day ${index}.txt`] = '';
  const job = await uploadAndRender(emi, 'a.zip', zipArchive(files));
  const { body: first } = await emi.get(`/render/${job.id}/entries`);
  const { body: second } = await emi.get(`/render/${job.id}/entries?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [first.items[0].path, first.items.length, second.items.length, second.nextCursor],
    ['a.txt', 30, 11, null],
  );
});

test('an archive with too many entries is refused', async () => {
  // The directory of a one-entry Zip, repeated: writing ten thousand real entries would take seconds.
  const one = await zipArchive({ a: '' }, { zip64: false });
  const end = Buffer.from(one.subarray(-22));
  const record = one.subarray(end.readUInt32LE(16), -22);
  const count = limits.archiveEntries + 1;
  for (const offset of [8, 10]) end.writeUInt16LE(count, offset);
  end.writeUInt32LE(count * record.length, 12);
  const many = Buffer.concat([one.subarray(0, end.readUInt32LE(16)), ...Array(count).fill(record), end]);
  assert.equal(stateOf(await uploadAndRender(emi, 'a.zip', many)), 'failed too_many_entries');
});

test('an entry over 100 MB is refused, also when its header says that it is small', async () => {
  const size = limits.viewedFileBytes + 1;
  const padded = Buffer.concat([await terms], size);
  const honest = await zipArchive({ 'huge.pdf': padded }, { level: 1 });
  const [entry] = await entriesOf(emi, await uploadAndRender(emi, 'a.zip', honest));
  assert.equal(outcome(await emi.post(`/files/${entry.id}/render`)), '413 file_too_large');

  const lying = Buffer.from(honest);
  const claim = Buffer.from(Uint32Array.of(size).buffer);
  while (lying.includes(claim)) lying.writeUInt32LE(9000, lying.indexOf(claim));
  assert.equal(stateOf(await openFirst(await uploadAndRender(emi, 'a.zip', lying))), 'failed damaged');
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { range } from '../../../dev/documents/words.js';
import { startWebDavServer } from '../../../dev/systems/storage/webDavServer.js';
import { saveAccount } from '../../../server/src/connectors/index.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { connectStorage, fileAt, newAccount } from '../../helpers/storage.js';

const account = newAccount();
const methods = [];
let inro, dav, emi;

async function companyWith(drives, options) {
  const company = await inro.addCompany(options);
  await connectStorage(inro, company, drives, account);
  return { ...company, person: await company.addPerson() };
}

before(async () => {
  dav = await startWebDavServer({ accounts: [account], onRequest: (req) => methods.push(req.method) });
  await dav.write([
    { path: 'Report 10.pdf', content: 'aa', daysOld: 1 },
    { path: 'Report 2.pdf', content: 'a', daysOld: 3 },
    { path: 'ガイド.zip'.normalize('NFD'), content: 'aaa', daysOld: 2 },
    { path: '~$Report.docx' },
    { path: '.DS_Store' },
    { path: 'Print/Catalogue.pdf', size: limits.viewedFileBytes + 1 },
    ...range(65).map((week) => ({ path: `Weeks/Week ${week + 1}.txt`, daysOld: 9 })),
  ]);
  inro = await startInro();
  emi = (await companyWith({ drive: dav.url })).person;
});
after(() => Promise.all([inro.stop(), dav.stop()]));

const namesIn = async (person, query = '') => (await person.get(`/files?${query}`)).body.items.map(({ name }) => name);

test('folders come first, numbers sort as numbers, and clutter is left out', async () => {
  assert.deepEqual(await namesIn(emi), ['Print', 'Weeks', 'Report 2.pdf', 'Report 10.pdf', 'ガイド.zip']);
  assert.deepEqual((await namesIn(emi, 'sort=newest')).slice(2), ['Report 10.pdf', 'ガイド.zip', 'Report 2.pdf']);
  assert.deepEqual((await namesIn(emi, 'sort=largest')).slice(2), ['ガイド.zip', 'Report 10.pdf', 'Report 2.pdf']);
});

test('the filter ignores case and kana', async () => {
  assert.deepEqual(await namesIn(emi, 'q=10+REPORT'), ['Report 10.pdf']);
  assert.deepEqual(await namesIn(emi, 'q=がいど'), ['ガイド.zip']);
});

test('a folder comes in pages of thirty', async () => {
  const folder = await fileAt(emi, 'Weeks');
  const pages = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await emi.get(`/files?folder=${folder.id}&cursor=${cursor}`);
    pages.push(body.items.map(({ name }) => name));
    cursor = body.nextCursor;
  }
  assert.deepEqual(
    pages.map((page) => page.length),
    [30, 30, 5],
  );
  assert.deepEqual(
    pages.flat(),
    range(65).map((week) => `Week ${week + 1}.txt`),
  );
});

test('several storages are the top folders, and a removed one takes its files with it', async () => {
  const { person, setPolicy } = await companyWith({ print: `${dav.url}/Print`, weeks: `${dav.url}/Weeks/` });
  assert.deepEqual(await namesIn(person), ['print', 'weeks']);
  const file = await fileAt(person, 'weeks', 'Week 7.txt');
  assert.deepEqual((await person.get(`/files/${file.id}`)).body, file);
  await setPolicy({ connectors: [] });
  assert.equal(outcome(await person.get(`/files/${file.id}`)), '404 not_found');
  assert.equal(outcome(await person.get('/files')), '409 connector_missing');
});

test('an id grants nothing: it opens with the opener’s own account, and only in its company', async () => {
  const company = await inro.addCompany({
    policy: { connectors: [{ id: 'drive', type: 'storage', baseUrl: dav.url }] },
  });
  const [linked, unlinked] = await Promise.all([company.addPerson(), company.addPerson()]);
  await saveAccount(inro.services, company, { connectorId: 'drive', userId: linked.id, ...account });
  const { id } = await fileAt(linked, 'Report 2.pdf');
  assert.equal(outcome(await unlinked.post(`/files/${id}/render`)), '409 connector_not_connected');
  assert.equal(outcome(await emi.post(`/files/${id}/render`)), '404 not_found');
  await saveAccount(inro.services, company, { connectorId: 'drive', userId: unlinked.id, ...newAccount() });
  assert.equal(outcome(await unlinked.post(`/files/${id}/render`)), '401 connector_unauthorized');
});

test('a file over 100 MB is refused before it is fetched', async () => {
  const { status, body } = await emi.post(`/files/${(await fileAt(emi, 'Print', 'Catalogue.pdf')).id}/render`);
  assert.deepEqual([status, body.message], [413, 'File too large to view']);
  assert.ok(!methods.includes('GET'));
});

test('storage is reached only inside the company’s own networks', async () => {
  const { person } = await companyWith({ drive: dav.url }, { privateNetworks: [] });
  assert.equal(outcome(await person.get('/files')), '502 address_not_allowed');
});

test('what is no folder, no file or no cursor is refused', async () => {
  const [file, folder] = [await fileAt(emi, 'Report 2.pdf'), await fileAt(emi, 'Weeks')];
  for (const path of [
    '?folder=..',
    `?folder=${file.id}`,
    `/${folder.id}`,
    '/own_',
    '/x',
    '/entry_a-b',
    '/a_b/picture',
  ]) {
    assert.equal(outcome(await emi.get(`/files${path}`)), '404 not_found', path);
  }
  for (const query of ['cursor=x', 'sort=size', 'q=%00']) {
    assert.equal(outcome(await emi.get(`/files?${query}`)), '400 invalid_request', query);
  }
});

import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { pdfDocument } from '../../dev/documents/pdf.js';
import { writeFiles } from '../../dev/systems/storage/webDavServer.js';
import { startDaemon } from '../../dev/thirdParty/daemon.js';
import { outcome } from '../helpers/http.js';
import { needs } from '../helpers/programs.js';
import { connectStorage, fileAt, newAccount } from '../helpers/storage.js';
import { render, startConvertingInro } from '../helpers/viewer.js';

const FOLDER = '営業 #1 & 100%';
const NAMES = [
  '御見積書 (改).pdf',
  'a+b #2?.pdf',
  '50%20off & <more>.pdf',
  "it's;x=1.pdf",
  'ガイド.pdf'.normalize('NFD'),
];

describe('storage on rclone’s WebDAV server', needs('rclone'), () => {
  const account = newAccount();
  let inro, rclone, emi;

  async function personWith(credentials) {
    const company = await inro.addCompany();
    await connectStorage(inro, company, { drive: `http://127.0.0.1:${rclone.port}/dav/共有` }, credentials);
    return company.addPerson();
  }

  before(async () => {
    rclone = await startDaemon(async ({ folder, port }) => {
      await writeFiles(`${folder}/共有`, [
        ...NAMES.map((name, index) => ({
          path: `${FOLDER}/${name}`,
          content: pdfDocument({ title: 'Terms', pages: index + 1 }),
        })),
        { path: '007/' },
        { path: 'Catalogue.pdf', size: limits.viewedFileBytes + 1 },
      ]);
      const options = {
        addr: `127.0.0.1:${port}`,
        baseurl: '/dav',
        user: account.username,
        pass: account.password,
        'dir-cache-time': '0s',
        config: '',
      };
      return [
        'rclone',
        'serve',
        'webdav',
        folder,
        ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      ];
    });
    inro = await startConvertingInro();
    emi = await personWith(account);
  });
  after(() => Promise.all([inro.stop(), rclone.stop()]));

  test('folders list, empty ones too', async () => {
    const { items } = (await emi.get('/files')).body;
    assert.deepEqual(
      items.map(({ name }) => name),
      ['007', FOLDER, 'Catalogue.pdf'],
    );
    assert.deepEqual((await emi.get(`/files?folder=${items[0].id}`)).body.items, []);
  });

  test('each awkward name leads to its own file', async () => {
    for (const [index, name] of NAMES.entries()) {
      assert.equal((await render(emi, (await fileAt(emi, FOLDER, name.normalize())).id)).pageCount, index + 1, name);
    }
  });

  test('a changed file is converted anew under the same id', async () => {
    const { id } = await fileAt(emi, FOLDER, NAMES[0]);
    await writeFiles(`${rclone.folder}/共有/${FOLDER}`, [
      { path: NAMES[0], content: pdfDocument({ title: 'New', pages: 9 }) },
    ]);
    assert.equal((await render(emi, id)).pageCount, 9);
  });

  test('a file over the limit and a wrong password are refused', async () => {
    assert.equal(
      outcome(await emi.post(`/files/${(await fileAt(emi, 'Catalogue.pdf')).id}/render`)),
      '413 file_too_large',
    );
    assert.equal(outcome(await (await personWith(newAccount())).get('/files')), '401 connector_unauthorized');
  });
});

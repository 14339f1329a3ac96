import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { MINUTE } from '@inro/rules/limits.js';
import { pdfDocument } from '../../../dev/documents/pdf.js';
import { startServerProcess } from '../../../dev/serverProcess.js';
import { startWebDavServer } from '../../../dev/systems/storage/webDavServer.js';
import { startInro } from '../../helpers/inro.js';
import { needs } from '../../helpers/programs.js';
import { connectStorage, fileAt, newAccount } from '../../helpers/storage.js';
import { bubblewrap, lookAtPage, settled, stateOf, unlock } from '../../helpers/viewer.js';

test('a job outlives the process that was killed while converting it', needs(bubblewrap), async (t) => {
  const account = newAccount();
  const downloads = new EventEmitter();
  // While someone listens, a download never ends.
  const onRequest = (req) => req.method === 'GET' && downloads.emit('started') && new Promise(() => {});
  const [inro, dav] = await Promise.all([startInro(), startWebDavServer({ accounts: [account], onRequest })]);
  const processes = [];
  const startWorker = async () =>
    processes.push(
      await startServerProcess({ databaseUrl: inro.databaseUrl, environment: { CONVERSION_WORKERS: '1' } }),
    );
  t.after(async () => {
    await Promise.all(processes.map((worker) => worker.stop('SIGKILL')));
    await Promise.all([inro.stop(), dav.stop()]);
  });

  await dav.write([
    { path: 'Terms.pdf', content: pdfDocument({ title: 'Terms', pages: 2, userPassword: account.password }) },
  ]);
  const company = await inro.addCompany();
  await connectStorage(inro, company, { drive: dav.url }, account);
  const emi = await company.addPerson();
  const { body: job } = await emi.post(`/files/${(await fileAt(emi, 'Terms.pdf')).id}/render`);

  await Promise.all([once(downloads, 'started'), startWorker()]);
  await processes[0].stop('SIGKILL');
  inro.clock.advance(MINUTE);
  assert.equal((await emi.get(`/render/${job.id}`)).body.status, 'queued');
  inro.clock.reset();

  await startWorker();
  assert.equal(stateOf(await settled(emi, emi.get(`/render/${job.id}`))), 'needsPassword 3');
  assert.equal((await fileAt(emi, 'Terms.pdf')).encrypted, true);
  assert.ok((await lookAtPage(emi, await unlock(emi, job, account.password), 2)).dark > 10_000);
});

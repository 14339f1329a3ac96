import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { limits } from '@inro/rules/limits.js';
import { wordDocument } from '../../../dev/documents/word.js';
import { projectPath } from '../../../dev/expo.js';
import { plainRunner, withRoughOffice } from '../../../dev/sandboxing/index.js';
import { findSandboxing } from '../../../server/src/sandbox/index.js';
import { startSandbox } from '../../../server/src/sandbox/sandbox.js';
import { outcome } from '../../helpers/http.js';
import { needs } from '../../helpers/programs.js';
import { bubblewrap, lookAtPage, startConvertingInro, stateOf, upload, uploadAndRender } from '../../helpers/viewer.js';

const probing = findSandboxing(projectPath('test/fixtures/sandbox/probe.js'));

function startProbe(t) {
  const sandbox = startSandbox(probing);
  t.after(() => sandbox.close());
  return { ...sandbox, can: (...attempt) => sandbox.ask('isEncrypted', attempt) };
}

async function personOn(t, sandboxing) {
  const inro = await startConvertingInro({ given: { sandboxing: { ...sandboxing, keptReady: [] } } });
  t.after(() => inro.stop());
  return [await (await inro.addCompany()).addPerson(), inro.logLines.join()];
}

test(
  'a sandbox has no network, sees no other files, keeps nothing and has limited memory',
  needs(bubblewrap),
  async (t) => {
    const server = createServer().listen(0, '127.0.0.1');
    t.after(() => server.close());
    await once(server, 'listening');
    const { can } = startProbe(t);
    assert.equal(await can('connect', server.address().port), false);
    assert.equal(await can('read', projectPath('package-lock.json')), false);
    assert.equal(await can('write', projectPath('test/fixtures/sandbox/written')), false);
    assert.deepEqual([await can('allocate', 2 ** 28), await can('allocate', 2 ** 31)], [true, false]);
    assert.deepEqual([await can('write', 'note'), await startProbe(t).can('read', 'note')], [true, false]);
  },
);

test('a sandbox is ended when it overruns, or answers in the wrong shape', needs(bubblewrap), async (t) => {
  await assert.rejects(startProbe(t).ask('drawPage', ['allocate', 1]), { reason: 'crashed' });
  const slow = startProbe(t);
  await slow.can('allocate', 1);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const hanging = slow.withinTimeLimit(() => slow.can('hang'));
  t.mock.timers.tick(limits.conversionMs);
  await assert.rejects(hanging, { reason: 'timed_out' });
});

test('without bubblewrap nothing is converted, and the server says so', async (t) => {
  const [emi, log] = await personOn(t, { ...findSandboxing(), confinement: null });
  assert.match(log, /bubblewrap is missing/);
  assert.equal(stateOf(await uploadAndRender(emi, 'a.pdf', '%PDF')), 'failed no_bubblewrap');
  assert.equal(outcome(await upload(emi, 'a.png', 'png')), '503 not_configured');
});

test('a missing LibreOffice or 7-Zip is named at start-up and in the job', async (t) => {
  const [emi, log] = await personOn(t, { ...findSandboxing(), confinement: plainRunner, programs: {} });
  assert.match(log, /LibreOffice is missing.*7-Zip is missing/s);
  assert.equal(stateOf(await uploadAndRender(emi, 'a.txt', 'words')), 'failed no_libreoffice');
  assert.equal(stateOf(await uploadAndRender(emi, 'a.7z', Buffer.from('377abcaf271c', 'hex'))), 'failed no_7zip');
});

test('the development stand-ins really convert a .docx', async (t) => {
  const [emi] = await personOn(t, { ...withRoughOffice(), confinement: plainRunner, programs: {} });
  const job = await uploadAndRender(emi, 'Report.docx', wordDocument({ title: '報告書', pages: 3 }));
  assert.ok(job.pageCount >= 3 && (await lookAtPage(emi, job)).dark > 10_000);
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { passwordTries } from '@inro/rules/filePasswords.js';
import { pdfDocument } from '../../../dev/documents/pdf.js';
import { range } from '../../../dev/documents/words.js';
import { destroyCopy } from '../../../server/src/files/index.js';
import { newId } from '../../../server/src/platform/ids.js';
import { outcome } from '../../helpers/http.js';
import { lookAtPage, render, startConvertingInro, stateOf, unlock, uploadAndRender } from '../../helpers/viewer.js';

const password = newId();
const locked = pdfDocument({ title: 'Terms', pages: 2, userPassword: password });
let inro, company;
before(async () => {
  inro = await startConvertingInro();
  company = await inro.addCompany();
});
after(() => inro.stop());

async function prompted() {
  const person = await company.addPerson();
  return [person, await uploadAndRender(person, 'Terms.pdf', locked)];
}

test('the right password opens a file once, and is nowhere in the clear', async () => {
  const [emi, job] = await prompted();
  assert.equal(stateOf(job), 'needsPassword 3');
  assert.equal((await emi.get(`/files/${job.fileId}`)).body.encrypted, true);
  assert.equal(outcome(await emi.get(`/render/${job.id}/pages/1`)), '404 not_found');
  assert.equal(outcome(await emi.post(`/render/${job.id}/password`, { password: '' })), '400 invalid_request');
  assert.equal(stateOf(await unlock(emi, job, 'wrong')), 'needsPassword 2');
  assert.equal(stateOf(await unlock(emi, job, password)), 'ready');
  assert.ok((await lookAtPage(emi, job, 2)).dark > 10_000);
  assert.equal(outcome(await emi.post(`/render/${job.id}/password`, { password })), '409 conflict');
  assert.equal(stateOf(await render(emi, job.fileId)), 'needsPassword 3');

  const rows = await inro.services.db.rows(
    'SELECT j::text FROM render_jobs j UNION SELECT a::text FROM audit_events a',
  );
  const written = JSON.stringify([rows, inro.logLines]);
  assert.ok(!written.includes(password) && !written.includes(Buffer.from(password).toString('hex')));
});

test('three wrong passwords fail the job, and neither a new job nor a copy resets the count', async () => {
  const [emi, job] = await prompted();
  for (const state of ['needsPassword 2', 'needsPassword 1', 'failed too_many_attempts']) {
    assert.equal(stateOf(await unlock(emi, job, 'wrong')), state);
  }
  assert.equal(stateOf(await unlock(emi, job, password)), 'failed too_many_attempts');
  assert.equal(stateOf(await uploadAndRender(emi, 'Copy.pdf', locked)), 'failed too_many_attempts');
  inro.clock.advance(passwordTries.coolDownMs);
  assert.equal(stateOf(await render(emi, job.fileId)), 'needsPassword 3');
});

test('jobs opened side by side share the three tries', async () => {
  const [emi, first] = await prompted();
  const others = [];
  while (others.length < 3) others.push(await render(emi, first.fileId));
  await Promise.all(range(3).map((index) => unlock(emi, others[index], 'wrong')));
  assert.equal(stateOf(await unlock(emi, first, password)), 'failed too_many_attempts');
});

test('a password that could not be checked costs no try', async () => {
  const [emi, job] = await prompted();
  await destroyCopy(inro.services.db, job.fileId);
  assert.equal(stateOf(await unlock(emi, job, password)), 'failed not_found');
  assert.equal(stateOf(await uploadAndRender(emi, 'Terms.pdf', locked)), 'needsPassword 3');
});

test('a PDF with only an owner’s password opens without a prompt', async () => {
  const restricted = pdfDocument({ title: 'Terms', ownerPassword: password });
  assert.equal(stateOf(await uploadAndRender(await company.addPerson(), 'Terms.pdf', restricted)), 'ready');
});

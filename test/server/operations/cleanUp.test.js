import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, limits } from '@inro/rules/limits.js';
import { cleanUp } from '../../../server/src/operations/cleanUp.js';
import { enqueue, runTasks } from '../../../server/src/platform/jobs.js';
import { eventually } from '../../helpers/eventually.js';
import { startInro } from '../../helpers/inro.js';
import { askForLink } from '../../helpers/connectPage.js';
import { startInroWithOutbox } from '../../helpers/outbox.js';
import { startSingleSignOn } from '../../helpers/singleSignOn.js';
import { upload } from '../../helpers/viewer.js';
import { addConnectedAdmin, startSystems } from '../../helpers/wholeCompany.js';

const SHORT_LIVED = [
  'sign_in_codes',
  'sso_flows',
  'web_tickets',
  'connector_links',
  'render_jobs',
  'stored_files',
  'blob_chunks',
  'extra_time',
  'call_blocking_pauses',
];

/** In a new company, begins one of everything that expires, and walks away. */
async function leaveUnfinished(inro, systems) {
  const admin = await addConnectedAdmin(inro, systems, { signInMethods: ['password', 'sso'] });
  const provider = await startSingleSignOn(inro, [admin.company]);
  await inro.nobody.post('/auth/sso', { tenantCode: admin.tenantCode }).finally(provider.stop);
  await admin.post('/admin/users', { email: 'newcomer@hinode.example', displayName: 'Newcomer' });
  await inro.nextMessage('newcomer@hinode.example');
  await admin.post('/auth/web-token', { host: systems.site.host });
  await askForLink(admin, 'drive');
  await admin.post(`/files/${(await upload(admin, 'notes.txt', 'Never attached')).body.id}/render`);
  await admin.post('/mail/send', { to: [admin.email], clientId: 'first' });
  await admin.put(`/admin/users/${admin.id}/extra-time`, { until: new Date(inro.clock.now() + HOUR) });
  await admin.put('/calls/pause', { minutes: 15 });
}

test('clean-up deletes what has expired, and nothing that is still live', async (t) => {
  const [inro, systems] = await Promise.all([startInroWithOutbox(), startSystems()]);
  t.after(() => inro.stop().finally(systems.stop));
  const rowsOf = async (table) =>
    (await inro.services.db.rows(`SELECT md5(${table}::text) FROM ${table} ORDER BY 1`)).map(({ md5 }) => md5);

  async function check(tables, laterMs) {
    const old = await Promise.all(tables.map(rowsOf));
    inro.clock.advance(laterMs);
    await leaveUnfinished(inro, systems);
    const both = await Promise.all(tables.map(rowsOf));
    await cleanUp(inro.services);
    for (const [position, table] of tables.entries()) {
      const live = both[position].filter((row) => !old[position].includes(row));
      assert.ok(old[position].length > 0 && live.length > 0, `Nothing was put in ${table}`);
      assert.deepEqual(await rowsOf(table), live, table);
    }
  }

  await leaveUnfinished(inro, systems);
  // While the sessions last, because their end would take the tickets with it.
  await check(SHORT_LIVED, limits.sessionMs - DAY);
  await check(['sessions', 'mail_sends'], limits.sessionMs);
});

test('clean-up deletes a job that has used up its attempts, and keeps one that has more', async (t) => {
  const { services, stop } = await startInro();
  t.after(stop);
  await enqueue(services.db, 'failing', {}, { maxAttempts: 1 });
  await enqueue(services.db, 'failing', {}, { maxAttempts: 25 });
  await runTasks(services, { failing: () => Promise.reject(new Error()) });
  const failed = () => services.db.rows('SELECT max_attempts FROM graphile_worker.jobs WHERE last_error IS NOT NULL');
  await eventually(async () => assert.equal((await failed()).length, 2));
  await cleanUp(services);
  assert.deepEqual(await failed(), [{ max_attempts: 25 }]);
});

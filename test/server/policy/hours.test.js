import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { admitToken, watchAccess } from '../../../server/src/gate/index.js';
import { monday, MONDAY_OFFICE_HOURS } from '../../helpers/hours.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

describe('usage hours at the gate', () => {
  let inro, now;
  const setTime = (time) => (now = monday(time).getTime());
  before(async () => {
    setTime('17:30');
    inro = await startInro({ given: { clock: { now: () => now } } });
  });
  after(() => inro.stop());

  async function newOffice() {
    setTime('17:30');
    const company = await inro.addCompany({ policy: MONDAY_OFFICE_HOURS });
    return { company, admin: await company.addAdmin(), person: await company.addPerson() };
  }

  it('closes at the exact millisecond, and still tells the policy', async () => {
    const { person } = await newOffice();
    setTime('17:59:59.999');
    assert.equal(outcome(await person.get('/users')), '200');
    setTime('18:00');
    assert.equal(outcome(await person.get('/users')), '403 outside_usage_hours');
    const { body } = await person.get('/policy');
    assert.equal(body.serverTime, '2030-01-07T09:00:00.000Z');
    assert.deepEqual(body.openPeriods.slice(1, 3), [
      { start: '2030-01-07T00:00:00.000Z', end: '2030-01-07T09:00:00.000Z' },
      { start: '2030-01-14T00:00:00.000Z', end: '2030-01-14T09:00:00.000Z' },
    ]);
  });

  it('lets an administrator sign in and undo a lock-out', async () => {
    const { admin, person } = await newOffice();
    const { tenantCode, email, password } = admin;
    setTime('18:10');
    assert.equal(outcome(await inro.nobody.post('/auth/login', { tenantCode, email, password })), '200');
    await admin.patch('/admin/policy', { usageWindows: [] });
    assert.equal(outcome(await person.get('/users')), '200');
  });

  it('stops a watched connection at closing time, without waiting for the sweep', async () => {
    const { person } = await newOffice();
    const watch = watchAccess(inro.services, await admitToken(inro.services, person.token), { onEnd() {} });
    setTime('17:59:59.999');
    assert.equal(watch.allows(), true);
    setTime('18:00');
    assert.equal(watch.allows(), false);
  });

  it('gives a socket no more content after closing, while a colleague works on extra time', async () => {
    const { admin, person } = await newOffice();
    const { body: room } = await admin.post('/rooms', { title: 'Month end', memberIds: [person.id] });
    const [late, punctual] = await Promise.all([openSocket(inro, admin), openSocket(inro, person)]);
    await admin.put(`/admin/users/${admin.id}/extra-time`, { until: monday('18:20') });
    await late.next('policy');

    setTime('18:00');
    late.send({ type: 'send', roomId: room.id, body: 'After hours' });
    await late.next('message');
    await punctual.closed;
    assert.deepEqual(punctual.events, [{ type: 'ready' }, { type: 'error', code: 'outside_usage_hours' }]);

    setTime('18:20');
    assert.equal((await late.next('error')).code, 'outside_usage_hours');
  });

  it('grants extra time to one person, lists it and revokes it', async () => {
    const { admin, person } = await newOffice();
    const path = `/admin/users/${person.id}/extra-time`;
    const until = monday('22:00').toISOString();
    setTime('18:10');
    await admin.put(path, { until });
    assert.equal(outcome(await person.get('/users')), '200');
    assert.equal(outcome(await admin.get('/users')), '403 outside_usage_hours');
    assert.ok((await person.get('/policy')).body.openPeriods.some(({ end }) => end === until));
    assert.deepEqual((await admin.get('/admin/extra-time')).body.items, [{ userId: person.id, until }]);
    await admin.delete(path);
    assert.equal(outcome(await person.get('/users')), '403 outside_usage_hours');
  });

  it('refuses extra time that is past, endless or without a zone', async () => {
    const { admin, person } = await newOffice();
    for (const until of [monday('17:00'), '2031-01-01T00:00:00Z', '2030-01-07T22:00:00']) {
      const { body } = await admin.put(`/admin/users/${person.id}/extra-time`, { until });
      assert.match(body.message, /^until:/);
    }
  });
});

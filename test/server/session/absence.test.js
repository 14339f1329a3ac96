import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { HOUR, MINUTE } from '@inro/rules/limits.js';
import { createHandset } from '../../helpers/appSession.js';
import { eventually } from '../../helpers/eventually.js';
import { monday, MONDAY_OFFICE_HOURS } from '../../helpers/hours.js';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => (inro = await startInro()));
after(() => inro.stop());

async function openApp(test, policy) {
  const company = await inro.addCompany({ policy });
  const person = await company.addPerson();
  const phone = { driftMs: 0, recognises: true };
  const handset = await createHandset(test, inro, person, {
    clock: { now: () => inro.clock.now() + phone.driftMs },
    screenLock: { unlock: async () => phone.recognises },
  });
  return { company, person, phone, ...handset, app: await handset.launch() };
}

describe('the idle lock', () => {
  it('leaves a short absence alone, and wipes after a long one until the owner unlocks', async (test) => {
    const { app, phone } = await openApp(test);
    const { workspace } = app.state();
    await app.leave();
    inro.clock.advance(10 * MINUTE);
    await app.comeBack();
    assert.equal(app.state().workspace, workspace);

    await app.leave();
    inro.clock.advance(16 * MINUTE);
    const returning = app.comeBack();
    assert.deepEqual([app.standing(), app.state().workspace], ['held locked', null]);
    await returning;

    phone.recognises = false;
    await app.unlock();
    assert.equal(app.standing(), 'held locked');
    phone.recognises = true;
    await app.unlock();
    assert.equal(app.standing(), 'active');
  });

  it('holds through cold starts', async (test) => {
    const { launch } = await openApp(test);
    inro.clock.advance(10 * MINUTE);
    assert.equal((await launch()).standing(), 'active');
    inro.clock.advance(16 * MINUTE);
    assert.equal((await launch()).standing(), 'held locked');
    assert.equal((await launch()).standing(), 'held locked');
  });

  it('counts from sign-in when the app was closed before it first checked in', async (test) => {
    const { launch } = await createHandset(test, inro, await (await inro.addCompany()).addPerson());
    inro.clock.advance(16 * MINUTE);
    assert.equal((await launch()).standing(), 'held locked');
  });

  it('does not take time spent working offline for an absence', async (test) => {
    const { app, network, phone, device } = await openApp(test);
    test.mock.method(performance, 'now', device.clock.now);
    await app.recheck();
    async function workOfflineThenLeave(awayMs) {
      network.down = true;
      inro.clock.advance(20 * MINUTE);
      await app.leave();
      inro.clock.advance(awayMs);
      // Neither of the phone's clocks sees the absence.
      phone.driftMs -= awayMs;
      network.down = false;
      await app.comeBack();
      return app.standing();
    }
    assert.equal(await workOfflineThenLeave(MINUTE), 'active');
    assert.equal(await workOfflineThenLeave(16 * MINUTE), 'held locked');
  });

  it("is not fooled by setting the phone's clock back", async (test) => {
    const { app, phone } = await openApp(test);
    await app.leave();
    inro.clock.advance(40 * MINUTE);
    phone.driftMs = -39 * MINUTE;
    await app.comeBack();
    assert.equal(app.standing(), 'held locked');
  });

  it('stays locked after a restart when only the phone saw the time pass', async (test) => {
    const { app, phone, person, launch } = await openApp(test);
    await app.leave();
    phone.driftMs = 16 * MINUTE;
    await app.comeBack();
    await eventually(async () => assert.ok((await person.get('/policy')).body.idleMs > HOUR));
    assert.equal((await launch()).standing(), 'held locked');
  });

  it('identifies calls while locked, and calls do not put the lock off', async (test) => {
    const { app, launch } = await openApp(test);
    await app.leave();
    let woken;
    for (const expected of ['active', 'held locked']) {
      inro.clock.advance(10 * MINUTE);
      woken = await launch();
      assert.deepEqual(await woken.http.post('/calls/lookup', { number: '0312345678' }), { caller: null });
      assert.equal(woken.standing(), expected);
    }
    await woken.comeBack();
    assert.equal(woken.standing(), 'held locked');
  });
});

describe('without the server', () => {
  it('keeps what is loaded for 30 minutes, then signs out', async (test) => {
    const { app, network, device } = await openApp(test);
    network.down = true;
    await app.recheck();
    inro.clock.advance(25 * MINUTE);
    await app.recheck();
    assert.deepEqual([app.standing(), app.state().online], ['active', false]);
    inro.clock.advance(6 * MINUTE);
    await app.recheck();
    assert.deepEqual([app.standing(), await device.keystore.read()], ['signedOut offline_too_long', null]);
  });

  it('does not count time in the background as offline', async (test) => {
    const { app, network } = await openApp(test, { sessionIdleMinutes: 600 });
    await app.leave();
    network.down = true;
    app.onNetwork(false);
    inro.clock.advance(2 * HOUR);
    await app.comeBack();
    assert.deepEqual([app.standing(), app.state().online], ['active', false]);

    await app.leave();
    network.down = false;
    inro.clock.advance(2 * HOUR);
    await app.comeBack();
    assert.deepEqual([app.standing(), app.state().online], ['active', true]);
  });

  it('keeps the token through a cold start, and opens once the server is back', async (test) => {
    const { network, launch } = await openApp(test);
    network.down = true;
    const app = await launch();
    assert.equal(app.standing(), 'held unreachable');
    network.down = false;
    await app.retry();
    assert.equal(app.standing(), 'active');
  });

  it('still closes on time', async (test) => {
    inro.clock.moveTo(monday('17:45'));
    const { app, network } = await openApp(test, MONDAY_OFFICE_HOURS);
    network.down = true;
    inro.clock.moveTo(monday('18:00'));
    app.enforce();
    await app.retry();
    assert.equal(app.standing(), 'held outside_usage_hours');
  });
});

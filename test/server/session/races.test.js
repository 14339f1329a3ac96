import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { HOUR } from '@inro/rules/limits.js';
import { oncePer } from '../../../mobile/src/session/oncePer.js';
import { setContractActive } from '../../../server/src/tenants/index.js';
import { createHandset } from '../../helpers/appSession.js';
import { eventually } from '../../helpers/eventually.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

const CHECK_IN = 'POST /policy/check-in';
const REFRESH = 'POST /auth/refresh';

describe("the app's session on a slow and lossy network", () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  async function openApp(test, { policy, parts } = {}) {
    const company = await inro.addCompany({ policy });
    const person = await company.addPerson();
    const handset = await createHandset(test, inro, person, parts);
    return { company, person, ...handset, app: await handset.launch() };
  }

  /** Runs `meanwhile` between the server's answer to a check and its arrival. */
  async function withLateCheck({ app, network }, meanwhile) {
    const [held, checking] = [network.holdAnswer(CHECK_IN), app.recheck()];
    const { deliver } = await held;
    await meanwhile();
    deliver();
    await checking;
  }

  it('stays signed out when a policy arrives after sign-out', async (test) => {
    const opened = await openApp(test);
    await withLateCheck(opened, () => opened.app.signOut());
    const { status, policy, user, workspace } = opened.app.state();
    assert.deepEqual([status, policy, user, workspace], ['signedOut', null, null, null]);
  });

  it("does not give the next person the last one's policy", async (test) => {
    const opened = await openApp(test, { policy: { copyPasteAllowed: true } });
    const next = await (await inro.addCompany()).addPerson();
    await withLateCheck(opened, () => opened.app.signOut().then(() => opened.app.begin(next.token)));
    assert.deepEqual([opened.app.state().user.id, opened.app.state().policy.copyPasteAllowed], [next.id, false]);
  });

  it('keeps the higher version when a lower one arrives late', async (test) => {
    const opened = await openApp(test, { policy: { copyPasteAllowed: true } });
    await withLateCheck(opened, () => opened.company.setPolicy({ copyPasteAllowed: false }).then(opened.app.recheck));
    assert.equal(opened.app.state().policy.copyPasteAllowed, false);
  });

  it('applies a pushed change over an answer on its way, and fetches one that it cannot apply', async (test) => {
    const opened = await openApp(test);
    const { app, company, network } = opened;
    const socket = await openSocket(inro, opened.person);
    const push = (patch) => company.setPolicy(patch).then(() => socket.next('policy'));
    await withLateCheck(opened, async () => {
      const requests = network.requests.length;
      await app.onPolicyEvent(await push({ copyPasteAllowed: true }));
      assert.equal(network.requests.length, requests);
    });
    assert.equal(app.state().policy.copyPasteAllowed, true);

    await push({ mailLabelMandatory: true });
    await app.onPolicyEvent(await push({ blockUnknownCalls: true }));
    assert.deepEqual([app.state().policy.version, app.state().policy.mailLabelMandatory], [4, true]);
  });

  it('is not reopened by an answer from before the contract was suspended', async (test) => {
    const opened = await openApp(test);
    await withLateCheck(opened, async () => {
      await setContractActive(inro.services, opened.company.tenant.id, false);
      await assert.rejects(opened.app.http.get('/users'));
    });
    assert.equal(opened.app.standing(), 'held contract_inactive');
  });

  it('gives a late answer nowhere to land after a wipe', async (test) => {
    const { app, network } = await openApp(test);
    const { http, queryClient } = app.state().workspace;
    const held = network.holdAnswer('GET /users');
    const request = http.get('/users');
    queryClient.prefetchQuery({ queryKey: ['users'], queryFn: () => request, gcTime: Infinity });
    const { deliver } = await held;
    await app.signOut();
    deliver();
    await assert.rejects(request, { code: 'cancelled' });
    assert.deepEqual(queryClient.getQueryCache().getAll(), []);
  });

  it('leaves no content in a wiped workspace that something still refers to', async (test) => {
    const { app } = await openApp(test);
    const { workspace } = app.state();
    const notesOf = oncePer(() => []);
    notesOf(workspace).push('Merger');
    await workspace.queryClient.prefetchQuery({ queryKey: ['mail'], queryFn: () => 'Merger', gcTime: Infinity });
    const [query] = workspace.queryClient.getQueryCache().getAll();
    await app.signOut();
    assert.deepEqual([notesOf(workspace), query.state.data], [[], undefined]);
  });

  it('shares one refresh among requests refused together', async (test) => {
    const { app, network, device, person } = await openApp(test);
    inro.clock.advance(2 * HOUR);
    await Promise.all(Array.from({ length: 5 }, () => app.http.get('/users')));
    assert.equal(network.count(REFRESH), 1);
    assert.notEqual(await device.keystore.read(), person.token);
  });

  it('stays signed in when the answer to a refresh is lost', async (test) => {
    const { app, network } = await openApp(test);
    inro.clock.advance(2 * HOUR);
    network.holdAnswer(REFRESH).then(({ lose }) => lose());
    await assert.rejects(app.http.get('/users'), { code: 'unreachable' });
    assert.equal((await app.http.get('/users')).items.length, 1);
    assert.equal(app.standing(), 'active');
  });

  it('stores no token from a refresh that returns after sign-out', async (test) => {
    const { app, network, device } = await openApp(test);
    inro.clock.advance(2 * HOUR);
    network.holdAnswer(REFRESH).then(({ deliver }) => app.signOut().then(deliver));
    await assert.rejects(app.http.get('/users'), { code: 'unauthorized' });
    assert.deepEqual([app.standing(), await device.keystore.read()], ['signedOut', null]);
  });

  it('signs out after one refresh when the session has been ended', async (test) => {
    const { app, network, person } = await openApp(test);
    await person.post('/auth/logout');
    await assert.rejects(app.http.get('/users'));
    assert.deepEqual([app.standing(), network.count(REFRESH)], ['signedOut unauthorized', 1]);
  });

  it('reports a blocked app and ends the session, though the token is past its hour', async (test) => {
    const installed = ['com.private'];
    const { app, company, person, network } = await openApp(test, {
      policy: { appListMode: 'block', appPackages: ['com.recorder', 'com.absent'], sessionIdleMinutes: 600 },
      parts: { findInstalledApps: async () => installed },
    });
    await app.leave();
    installed.push('com.recorder');
    inro.clock.advance(2 * HOUR);
    await app.comeBack();
    assert.equal(app.standing(), 'held app_blocked');

    const admin = await company.addAdmin();
    await eventually(async () =>
      assert.deepEqual((await admin.get(`/admin/users/${person.id}/sessions`)).body.items, []),
    );
    assert.deepEqual((await admin.get('/admin/policy/notices')).body.items[0].packages, ['com.recorder']);
    assert.doesNotMatch(JSON.stringify(network.requests), /com\.private|com\.absent/);
  });
});

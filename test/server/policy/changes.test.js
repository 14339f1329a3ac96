import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const window = (fields) => ({ usageWindows: [{ weekday: 1, start: '09:00', end: '18:00', ...fields }] });
const dialler = { id: 'dial', type: 'phone', baseUrl: 'tel:0033' };

const REFUSALS = [
  [{ timezone: 'Asia/Tokio' }, /^timezone:/],
  [window({ start: '9:00' }), /^usageWindows\.0\.start:/],
  [window({ start: '24:00' }), /^usageWindows\.0\.start:/],
  [window({ end: '24:01' }), /^usageWindows\.0\.end:/],
  [window({ end: '09:00' }), /^usageWindows\.0\.end: Must differ/],
  [window({ weekday: 7 }), /^usageWindows\.0\.weekday:/],
  [{ closedDates: ['2027-02-30'] }, /^closedDates\.0:/],
  [{ appPackages: ['not a package'] }, /^appPackages\.0:/],
  [{ appPackages: Array.from({ length: 1001 }, (_, number) => `com.a${number}`) }, /^appPackages:.*1000/],
  [{ browserAllowlist: ['exa mple'] }, /^browserAllowlist\.0:/],
  [{ connectors: [dialler, dialler] }, /^connectors\.1\.id:/],
  [{ timezone: 'BST' }, /^timezone:/],
  [{ sessionIdleMinutes: 0 }, /^sessionIdleMinutes:/],
  [{ sessionIdleMinutes: 1e12 }, /^sessionIdleMinutes:/],
  [{ signInMethods: [] }, /^signInMethods:/],
  [{ defaultDirectoryFilter: { role: 'a\0b' } }, /^defaultDirectoryFilter\.role:/],
  [{ features: null }, /^features:/],
  [{ features: { chats: false } }, /chats/],
  [{ copyPasteAlowed: true }, /copyPasteAlowed/],
  [{ version: 9 }, /version/],
];

describe('changing a policy', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  const newAdmin = async () => (await inro.addCompany()).addAdmin('Sora Ueda');

  it('starts closed, and changes only the fields given', async () => {
    const admin = await newAdmin();
    const { body: first } = await admin.get('/policy');
    assert.deepEqual(
      [first.version, first.copyPasteAllowed, first.browserAllowlist, first.connectors, first.openPeriods],
      [1, false, [], [], null],
    );
    await admin.patch('/admin/policy', { appPackages: ['com.one'], features: { chat: false } });
    const { body } = await admin.patch('/admin/policy', {
      appPackages: ['com.two', ' com.two'],
      features: { browser: false },
    });
    assert.deepEqual([body.id, body.version, body.appPackages], [first.id, 3, ['com.two']]);
    assert.deepEqual(body.features, { ...first.features, chat: false, browser: false });
  });

  it('refuses a bad field by name, and changes nothing', async () => {
    const admin = await newAdmin();
    for (const [patch, message] of REFUSALS) {
      const answer = await admin.patch('/admin/policy', { blockUnknownCalls: true, ...patch });
      assert.equal(outcome(answer), '400 invalid_request', String(message));
      assert.match(answer.body.message, message);
    }
    for (const body of [undefined, [], new Blob(['{"blockUnknownCalls":true}'])]) {
      assert.equal(outcome(await admin.patch('/admin/policy', body)), '400 invalid_request');
    }
    assert.equal(outcome(await admin.patch('/admin/policy?dryrun=true', {})), '400 invalid_request');
    const { body } = await admin.get('/policy');
    assert.deepEqual([body.version, body.blockUnknownCalls], [1, false]);
  });

  it('loses none of several changes made at once', async () => {
    const admin = await newAdmin();
    const names = ['chat', 'directory', 'browser', 'callerId', 'deviceUploads'];
    const answers = await Promise.all(
      names.map((name) => admin.patch('/admin/policy', { features: { [name]: false } })),
    );
    assert.deepEqual(answers.map(({ body }) => body.version).sort(), [2, 3, 4, 5, 6]);
    assert.deepEqual(Object.values((await admin.get('/policy')).body.features), Array(5).fill(false));
  });

  it('lets only one of two edits of the same version through, on request', async () => {
    const admin = await newAdmin();
    const edit = (name) => admin.patch('/admin/policy?ifVersion=1', { appPackages: [name] });
    assert.deepEqual((await Promise.all([edit('com.one'), edit('com.two')])).map(outcome).sort(), [
      '200',
      '409 conflict',
    ]);
  });

  it('shows the difference in a dry run', async () => {
    const admin = await newAdmin();
    await admin.patch('/admin/policy', { ...window(), appPackages: ['com.one', 'com.two'] });
    const saturday = { weekday: 6, start: '09:00', end: '12:00' };
    const { body } = await admin.patch('/admin/policy?dryRun=true', {
      usageWindows: [...window().usageWindows, saturday],
      appPackages: ['com.two'],
      features: { chat: false },
      sessionIdleMinutes: 15,
    });
    assert.deepEqual(body.changes, [
      { field: 'usageWindows', added: [saturday], removed: [] },
      { field: 'appPackages', added: [], removed: ['com.one'] },
      { field: 'features.chat', from: true, to: false },
    ]);
    assert.equal((await admin.get('/policy')).body.version, 2);
  });

  it('keeps each version with its author, and rolls back under a new number', async () => {
    const company = await inro.addCompany({ policy: { sessionIdleMinutes: 5 } });
    const admin = await company.addAdmin('Sora Ueda');
    await admin.patch('/admin/policy', { sessionIdleMinutes: 60 });
    const { body: restored } = await admin.post('/admin/policy/rollback', { version: 2 });
    assert.deepEqual([restored.version, restored.sessionIdleMinutes], [4, 5]);

    const { items } = (await admin.get('/admin/policy/history')).body;
    const idle = (from, to) => [{ field: 'sessionIdleMinutes', from, to }];
    assert.deepEqual(
      items.map(({ version, author, restoredFrom, changes }) => [version, author?.displayName, restoredFrom, changes]),
      [
        [4, 'Sora Ueda', 2, idle(60, 5)],
        [3, 'Sora Ueda', null, idle(5, 60)],
        [2, undefined, null, idle(15, 5)],
        [1, undefined, null, []],
      ],
    );
    assert.equal(outcome(await admin.post('/admin/policy/rollback', { version: 9 })), '404 not_found');
    assert.equal(outcome(await admin.post('/admin/policy/rollback', { version: 1e12 })), '400 invalid_request');
  });

  it('pages a long history', async () => {
    const company = await inro.addCompany();
    const admin = await company.addAdmin();
    for (let minutes = 1; minutes <= 31; minutes += 1) await company.setPolicy({ sessionIdleMinutes: minutes });
    const { body: first } = await admin.get('/admin/policy/history');
    const { body: second } = await admin.get(`/admin/policy/history?cursor=${first.nextCursor}`);
    assert.deepEqual([first.items.length, second.items.map(({ version }) => version)], [30, [2, 1]]);
    assert.equal(outcome(await admin.get('/admin/policy/history?cursor=x')), '400 invalid_request');
  });
});

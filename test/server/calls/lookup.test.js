import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { findCallers } from '@inro/rules/calls.js';
import { MINUTE } from '@inro/rules/limits.js';
import { addDirectory } from '../../helpers/directory.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

const STRANGER = '0399990000';
const RINGS = { caller: null };
const REJECTED = { caller: null, reject: true };

const lookUp = async (person, number) => (await person.post('/calls/lookup', { number })).body;

describe('looking up a caller', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  const addBlockingCompany = () => addDirectory(inro, { policy: { blockUnknownCalls: true } });

  it('names a colleague from a number in any form, and for their own company only', async () => {
    const { employee } = await addDirectory(inro);
    const caller = { name: 'Ken Mori', company: 'Hinode Trading', unit: 'Sales West' };
    for (const number of ['0312345678', '+81312345678', '09012345605']) {
      assert.deepEqual(await lookUp(employee, number), { caller });
    }
    const shared = { name: null, company: 'Hinode Works', unit: '東日本営業部', sharedBy: 2 };
    assert.deepEqual(await lookUp(employee, '0312345600'), { caller: shared });
    const { employee: outsider } = await addDirectory(inro, { staff: null });
    assert.deepEqual(await lookUp(outsider, '0312345678'), RINGS);
  });

  it('rejects strangers, leavers and withheld numbers, and keeps no record of them', async () => {
    const { employee, setPolicy } = await addBlockingCompany();
    for (const number of [STRANGER, '0312345607', null, '', 'anonymous', '\0']) {
      assert.deepEqual(await lookUp(employee, number), REJECTED);
    }
    const { everything } = await inro.services.db.row(`SELECT schema_to_xml('public', false, false, '') AS everything`);
    assert.match(everything, /312345607/);
    assert.doesNotMatch(everything + inro.logLines.join(), /399990000/);

    await setPolicy({ features: { callerId: false } });
    assert.equal(outcome(await employee.post('/calls/lookup', { number: STRANGER })), '403 feature_disabled');
  });

  it("lets a number ring while the person's contacts cannot be asked", async (t) => {
    const failing = createServer((_req, res) => res.writeHead(503).end()).listen(0, '127.0.0.1');
    t.after(() => failing.close());
    await once(failing, 'listening');
    const { admin, employee, setPolicy } = await addBlockingCompany();
    await setPolicy({
      connectors: [{ id: 'cards', type: 'contacts', baseUrl: `http://127.0.0.1:${failing.address().port}/` }],
    });
    assert.deepEqual(await lookUp(employee, STRANGER), REJECTED);
    await admin.put('/admin/connectors/cards/credentials', {
      userId: employee.id,
      username: 'emi',
      password: 'secret',
    });
    assert.deepEqual(await lookUp(employee, STRANGER), RINGS);
    assert.deepEqual(await lookUp(employee, null), REJECTED);
  });

  it('sends the list of numbers again only after a change, without leavers', async () => {
    const { employee, importFile } = await addDirectory(inro);
    const list = (await employee.get('/calls/callers')).body;
    assert.equal(findCallers(list, '+81312345678')[0].name, 'Ken Mori');
    const refresh = () => employee.get(`/calls/callers?version=${list.version}`);
    assert.equal(outcome(await refresh()), '204');
    await importFile('id,name,unit,status\n5,Ken Mori,Sales,left');
    assert.deepEqual(findCallers((await refresh()).body, '+81312345678'), []);
  });

  it('pauses blocking for one person and a limited time, on the record', async () => {
    const { admin, employee } = await addBlockingCompany();
    const pause = (minutes) => employee.put('/calls/pause', { minutes });
    assert.equal(outcome(await pause(1441)), '400 invalid_request');
    await pause(30);
    assert.deepEqual([await lookUp(employee, STRANGER), await lookUp(admin, STRANGER)], [RINGS, REJECTED]);
    assert.deepEqual((await pause(0)).body, { pausedUntil: null });
    assert.deepEqual(await lookUp(employee, STRANGER), REJECTED);

    await pause(30);
    inro.clock.advance(31 * MINUTE);
    assert.deepEqual(await lookUp(employee, STRANGER), REJECTED);
    const actions = (await admin.get('/admin/audit')).body.items.slice(0, 2).map((event) => event.action);
    assert.deepEqual(actions, ['call_blocking.paused', 'call_blocking.resumed']);
  });
});

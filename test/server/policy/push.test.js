import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { DAY } from '@inro/rules/limits.js';
import { wallDate } from '@inro/rules/usageHours.js';
import { admitToken } from '../../../server/src/gate/index.js';
import { setContractActive } from '../../../server/src/tenants/index.js';
import { startInro } from '../../helpers/inro.js';
import { openSocket } from '../../helpers/socket.js';

describe('a change and other server processes', () => {
  let inro, second;
  before(async () => {
    inro = await startInro();
    second = await inro.addServer();
  });
  after(() => inro.stop());

  it("reaches the company's sockets on every process, and nobody else's", async () => {
    const [company, other] = await Promise.all([inro.addCompany(), inro.addCompany()]);
    const person = await company.addPerson();
    const sockets = await Promise.all([inro, second].map((server) => openSocket(server, person)));
    const stranger = await openSocket(second, await other.addPerson());

    await company.setPolicy({ features: { chat: false } });
    for (const socket of sockets) assert.equal((await socket.next('policy')).version, 2);
    await company.setPolicy({ features: { chat: true } });
    for (const socket of sockets) assert.equal((await socket.next('policy')).version, 3);

    await setContractActive(inro.services, other.tenant.id, false);
    await stranger.closed;
    assert.deepEqual(stranger.events, [{ type: 'ready' }, { type: 'error', code: 'contract_inactive' }]);
  });

  it('is told to an app that connects with an older version', async () => {
    const company = await inro.addCompany({ policy: { copyPasteAllowed: true } });
    const person = await company.addPerson();
    const toldAt = async (policyVersion) => (await openSocket(second, person, { policyVersion })).next('policy');
    const [behind, current] = [await toldAt(1), await toldAt(2)];
    assert.deepEqual([behind.since, behind.changed.version, behind.changed.copyPasteAllowed], [1, 2, true]);
    assert.deepEqual([current.changed, current.hours.openPeriods], [{}, null]);
  });

  it('carries the changed fields, and the hours when those move', async () => {
    const company = await inro.addCompany();
    const socket = await openSocket(second, await company.addPerson());
    await company.setPolicy({ copyPasteAllowed: true });
    const changed = { version: 2, copyPasteAllowed: true };
    assert.deepEqual(await socket.next('policy'), { type: 'policy', version: 2, since: 1, changed });
    await company.setPolicy({ timezone: 'Asia/Tokyo', closedDates: [wallDate(Date.now() + 3 * DAY)] });
    const { hours } = await socket.next('policy');
    assert.equal(hours.openPeriods.length, 2);
    assert.match(hours.openPeriods[0].end, /T15:00:00/);
  });

  it('admits with one query, and is never stale even in a process that hears nothing', async () => {
    const company = await inro.addCompany();
    const { token } = await company.addPerson();
    let queries = 0;
    const counted = (method) => [method, (...args) => ((queries += 1), inro.services.db[method](...args))];
    const deaf = { ...inro.services, bus: null, db: Object.fromEntries(['query', 'row', 'rows'].map(counted)) };

    await admitToken(deaf, token);
    queries = 0;
    await admitToken(deaf, token);
    assert.equal(queries, 1);

    await company.setPolicy({ features: { chat: false } });
    await assert.rejects(admitToken(deaf, token, { feature: 'chat' }), { code: 'feature_disabled' });
    await setContractActive(inro.services, company.tenant.id, false);
    await assert.rejects(admitToken(deaf, token), { code: 'contract_inactive' });
  });
});

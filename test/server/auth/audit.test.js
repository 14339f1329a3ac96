import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { recordAudit } from '../../../server/src/audit/index.js';
import { outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

let inro;
before(async () => (inro = await startInro()));
after(() => inro.stop());

const readCsv = ({ body }) => parse(body, { bom: true, columns: true });

describe('the audit log', () => {
  it("tells a company's own administrators what was done by and to a person", async () => {
    const company = await inro.addCompany();
    const [admin, emi] = [await company.addAdmin(), await company.addPerson()];
    await emi.post('/auth/login', { ...emi, password: 'wrong' });
    await emi.post('/auth/login', emi);
    assert.equal(outcome(await emi.get('/admin/audit')), '403 forbidden');
    await admin.patch(`/admin/users/${emi.id}`, { password: 'set by Sora' });

    const { items } = (await admin.get(`/admin/audit?userId=${emi.id}`)).body;
    assert.deepEqual(
      items.map(({ action, userName }) => `${action} ${userName}`),
      ['user.changed Sora Ueda', 'signIn.succeeded Emi Kondo', 'signIn.failed Emi Kondo', 'user.added null'],
    );
    assert.deepEqual(items[0].details.changed, ['password']);
    assert.doesNotMatch(JSON.stringify(items), /set by Sora|argon2/);
    const stranger = await (await inro.addCompany()).addAdmin();
    assert.deepEqual((await stranger.get(`/admin/audit?userId=${emi.id}`)).body.items, []);
  });

  it('is paged newest first, and exported whole', async () => {
    const { tenant, addAdmin } = await inro.addCompany();
    const admin = await addAdmin();
    await inro.services.db.transaction(async (tx) => {
      for (let number = 1; number <= 2001; number++) await recordAudit(tx, { tenant }, 'counted', { number });
    });
    const first = (await admin.get('/admin/audit')).body;
    const second = (await admin.get(`/admin/audit?cursor=${first.nextCursor}`)).body;
    assert.deepEqual([first.items[0].details.number, second.items[0].details.number], [2001, 1971]);
    const rows = readCsv(await admin.get('/admin/audit.csv?action=counted'));
    assert.deepEqual([rows.length, rows.at(-1).details], [2001, '{"number":1}']);
    assert.deepEqual(readCsv(await admin.get('/admin/audit.csv?to=2020-01-01T00:00:00Z')), []);
    for (const query of ['cursor=x', 'from=yesterday', 'action=%00']) {
      assert.equal(outcome(await admin.get(`/admin/audit?${query}`)), '400 invalid_request');
    }
  });

  it("keeps everyone's text as text in a spreadsheet", async () => {
    const company = await inro.addCompany();
    const names = ['=1+1', '+1,"a"', '-1', '@SUM(A1)', '＝1'];
    for (const name of [...names, '髙橋']) await inro.nobody.post('/auth/login', await company.addPerson(name));
    const rows = readCsv(await (await company.addAdmin()).get('/admin/audit.csv?action=signIn'));
    assert.deepEqual(rows.map(({ userName }) => userName).reverse(), [...names.map((name) => `'${name}`), '髙橋']);
  });
});

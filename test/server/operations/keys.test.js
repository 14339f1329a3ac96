import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { findAccount } from '../../../server/src/connectors/index.js';
import { contributions } from '../../../server/src/platform/process.js';
import { createSealer } from '../../../server/src/platform/sealing.js';
import { runAdmin } from '../../helpers/admin.js';
import { startInro } from '../../helpers/inro.js';

describe('sealing', () => {
  const sealer = createSealer([randomBytes(32)]);

  it('opens only what is untouched, for the purpose it was sealed for', () => {
    const sealed = sealer.seal('note', '見積書');
    assert.equal(String(sealer.open('note', sealed)), '見積書');
    assert.ok(!sealed.includes('見積書'));
    assert.throws(() => sealer.open('other', sealed));
    sealed[sealed.length - 1] ^= 1;
    assert.throws(() => sealer.open('note', sealed));
  });
});

describe('rotating SECRET_KEY', () => {
  let inro;
  before(async () => (inro = await startInro()));
  after(() => inro.stop());

  it('knows of every sealed column', async () => {
    const inDatabase = await inro.services.db.rows(
      `SELECT table_name || '.' || column_name AS name FROM information_schema.columns
       WHERE table_schema = 'public' AND column_name LIKE '%sealed%'`,
    );
    const declared = contributions(inro.services, 'sealedColumns').map(({ table, column }) => `${table}.${column}`);
    assert.deepEqual(declared.sort(), inDatabase.map(({ name }) => name).sort());
  });

  it('leaves nothing that needs the old key', async () => {
    const company = await inro.addCompany();
    const { connectors } = await company.setPolicy({
      connectors: [{ id: 'drive', type: 'storage', baseUrl: 'https://drive.example' }],
    });
    const admin = await company.addAdmin();
    await admin.put('/admin/connectors/drive/credentials', { username: 'sora', password: 'open sesame' });

    const newKey = randomBytes(32);
    const SECRET_KEY = newKey.toString('base64');
    const reseal = (environment) => runAdmin(inro.databaseUrl, ['reseal', '--json'], { environment });
    assert.match((await reseal({ SECRET_KEY })).stderr, /PREVIOUS_SECRET_KEYS/);

    const { stdout } = await reseal({
      SECRET_KEY,
      PREVIOUS_SECRET_KEYS: inro.services.settings.secretKey.toString('base64'),
    });
    assert.ok(JSON.parse(stdout).resealed > 0);
    const withNewKeyOnly = { ...inro.services, sealer: createSealer([newKey]) };
    const account = await findAccount(withNewKeyOnly, { tenant: company.tenant, user: admin }, connectors[0]);
    assert.equal(account.password, 'open sesame');
  });
});

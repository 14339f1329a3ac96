import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { localEnvironment } from '../../../dev/localServer.js';
import { readSettings } from '../../../server/src/platform/settings.js';
import { runAdmin } from '../../helpers/admin.js';

const valid = localEnvironment({ databaseUrl: 'postgres:///inro', port: 4000 });

describe('settings', () => {
  it('names every required setting that is missing or empty', () => {
    assert.throws(() => readSettings({ SECRET_KEY: '' }), /DATABASE_URL: .*SECRET_KEY: .*PUBLIC_URL: /);
  });

  it('refuses a short key without quoting it', () => {
    assert.throws(
      () => readSettings({ ...valid, SECRET_KEY: 'c2hvcnQ=' }),
      ({ message }) => message.includes('32 random bytes') && !message.includes('c2hvcnQ'),
    );
  });

  it('allows plain http only on this machine', () => {
    for (const address of [
      'http://localhost:4000',
      'http://a.localhost',
      'http://127.0.0.2',
      'http://[::1]:8',
      'https://inro.example',
    ]) {
      assert.equal(readSettings({ ...valid, PUBLIC_URL: `${address}/` }).publicUrl, address);
    }
    for (const address of ['http://inro.example', 'http://localhost.example', 'http://127.0.0.1.example']) {
      assert.throws(() => readSettings({ ...valid, PUBLIC_URL: address }), /PUBLIC_URL: Must be https/);
    }
  });

  for (const [fault, databaseUrl, line] of [
    ['there is no database', 'postgres:///inro?host=/nonexistent', /^.*Cannot reach PostgreSQL\. Start it.*\n$/],
    ['its password is not encoded', 'postgres://inro:a#b@localhost/inro', /^Invalid URL\. Check DATABASE_URL.*\n$/],
  ]) {
    it(`says in one line what to do when ${fault}`, async () => {
      const { exitCode, stderr } = await runAdmin(databaseUrl, ['migrate']);
      assert.equal(exitCode, 1);
      assert.match(stderr, line);
    });
  }
});

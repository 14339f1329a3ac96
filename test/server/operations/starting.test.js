import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { it } from 'node:test';
import { createScratchDatabase, startOnKeptDatabase } from '../../../dev/database.js';
import { projectPath } from '../../../dev/expo.js';
import { localEnvironment } from '../../../dev/localServer.js';
import { freePort } from '../../../dev/ports.js';
import { migrate } from '../../../server/src/platform/migrate.js';
import { readSettings } from '../../../server/src/platform/settings.js';
import { createServices } from '../../../server/src/services.js';
import { eventually } from '../../helpers/eventually.js';

const QUIET = { LOG_LEVEL: 'silent', CONVERSION_WORKERS: '0' };

async function neededMigrating(databaseUrl) {
  const services = createServices(readSettings({ ...localEnvironment({ databaseUrl, port: 4000 }), ...QUIET }));
  return (await migrate(services).finally(services.stop)).length > 0;
}

it('of servers that start together on an empty database, one migrates it', async (t) => {
  const { url, drop } = await createScratchDatabase();
  t.after(drop);
  assert.deepEqual((await Promise.all([url, url, url].map(neededMigrating))).sort(), [false, false, true]);
});

it('SIGTERM to `npm start` reaches the server, which stops cleanly', async (t) => {
  const [{ url: databaseUrl, drop }, port] = await Promise.all([createScratchDatabase(), freePort()]);
  t.after(drop);
  const npm = spawn('npm', ['start', '--no-update-notifier'], {
    cwd: projectPath('.'),
    env: { ...process.env, ...localEnvironment({ databaseUrl, port }), ...QUIET },
    stdio: 'ignore',
  });
  t.after(() => npm.kill());
  const health = () => fetch(`http://127.0.0.1:${port}/health`);
  await eventually(health, 120_000);

  npm.kill('SIGTERM');
  assert.deepEqual(await once(npm, 'exit'), [0, null]);
  await assert.rejects(health());
});

it('the development database is made afresh until a start has finished, and kept from then on', async (t) => {
  const { name, drop } = await createScratchDatabase();
  await drop();
  t.after(drop);
  const cutShort = () =>
    assert.rejects(
      startOnKeptDatabase(name, (url) => neededMigrating(url).then(() => assert.fail('cut short'))),
      /cut short/,
    );

  await cutShort();
  assert.equal(await startOnKeptDatabase(name, neededMigrating), true);
  await cutShort();
  assert.equal(await startOnKeptDatabase(name, neededMigrating), false);
});

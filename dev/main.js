import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { failureLine } from '../server/src/platform/failures.js';
import { whenToldToStop } from '../server/src/platform/process.js';
import { startOnKeptDatabase } from './database.js';
import { spawnExpo } from './expo.js';
import { startProduct } from './product.js';

const port = Number(process.env.PORT || 4000);
const previewMetroPort = port + 2;
const phoneMetroPort = port + 3;

// Expo would stop to ask for another port; this fails with the usual error instead.
async function assertFree(wanted) {
  const probe = createServer().listen(wanted, 'localhost');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function startMetro(project, metroPort, flags) {
  const metro = spawnExpo(project, ['start', ...flags, '--localhost', '--port', String(metroPort)], {
    environment: { INRO_SERVER_URL: `http://localhost:${port}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  while (!(await fetch(`http://localhost:${metroPort}/status`).catch(() => null))) {
    if (metro.exitCode !== null || metro.signalCode) throw new Error(`The bundler for ${project} stopped.`);
    await sleep(200);
  }
}

let product;
whenToldToStop().then(async () => {
  await product?.stop();
  process.exit(0);
});

try {
  for (const wanted of [port, previewMetroPort, phoneMetroPort]) await assertFree(wanted);
  product = await startOnKeptDatabase(port === 4000 ? 'inro_dev' : `inro_dev_${port}`, (databaseUrl) =>
    startProduct({ databaseUrl, port, metroUrl: `http://localhost:${previewMetroPort}` }),
  );
  await Promise.all([
    startMetro('dev/app', previewMetroPort, ['--web']),
    startMetro('mobile', phoneMetroPort, ['--dev-client']),
  ]);
  console.log(`
Inro is running. Ctrl-C stops it.

  Preview   http://localhost:${port + 1}  (open it in Chromium; the first load takes a minute)
  Logins    in the preview's panel, and in dev/sample/companies.js
  Server    http://localhost:${port}
  Phone     a development build loads from port ${phoneMetroPort}: see docs/phone-app.md
`);
} catch (error) {
  console.error(failureLine(error));
  process.exit(1);
}

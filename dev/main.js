import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { failureLine } from '../server/src/platform/failures.js';
import { ensureDatabase } from './database.js';
import { spawnExpo } from './expo.js';
import { startProduct } from './product.js';

const port = Number(process.env.PORT || 4000);
const previewMetroPort = port + 2;
const phoneMetroPort = port + 3;

async function startMetro(project, metroPort, flags) {
  // Expo would stop to ask for another port; this fails with the usual error instead.
  const probe = createServer().listen(metroPort, 'localhost');
  await once(probe, 'listening');
  await once(probe.close(), 'close');

  const metro = spawnExpo(project, ['start', ...flags, '--localhost', '--port', String(metroPort)], {
    environment: { INRO_SERVER_URL: `http://localhost:${port}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
  while (!(await fetch(`http://localhost:${metroPort}/status`).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error(`The bundler for ${project} stopped.`);
    await sleep(200);
  }
}

let product;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, async () => {
    await product?.stop();
    process.exit(0);
  });
}

try {
  const databaseUrl = await ensureDatabase(port === 4000 ? 'inro_dev' : `inro_dev_${port}`);
  product = await startProduct({ databaseUrl, port, metroUrl: `http://localhost:${previewMetroPort}` });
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

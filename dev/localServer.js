import { isIP } from 'node:net';
import { domains } from '../server/src/domains.js';
import { migrate } from '../server/src/platform/migrate.js';
import { readSettings } from '../server/src/platform/settings.js';
import { createServer } from '../server/src/server.js';
import { createServices } from '../server/src/services.js';
import { framedPagesDomain } from './preview/framedPages.js';
import { devSandboxing } from './sandboxing/index.js';

/** Sample hosts live on this machine, and no other name resolves, so nothing here can reach the internet. */
async function lookUpSampleHost(hostname) {
  if (isIP(hostname) && /^(127\.|::1$)/.test(hostname)) return [hostname];
  if (/(^|\.)(localhost|example)$/.test(hostname)) return ['127.0.0.1'];
  throw Object.assign(new Error(`${hostname} is not a sample host`), { code: 'ENOTFOUND' });
}

export function createMovableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    moveTo: (instant) => void (offsetMs = new Date(instant) - Date.now()),
    advance: (ms) => void (offsetMs += ms),
    reset: () => void (offsetMs = 0),
  };
}

export const localEnvironment = ({ databaseUrl, port }) => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: Buffer.from('a key for development only, 32 B').toString('base64'),
  PORT: String(port),
  PUBLIC_URL: `http://inro.localhost:${port}`,
  GATEWAY_DOMAIN: 'web.inro.localhost',
});

/** The real server in this process, with a clock that can be moved. */
export async function startLocalServer({ databaseUrl, port, environment, given }) {
  const settings = readSettings({ ...localEnvironment({ databaseUrl, port }), ...environment });
  const services = createServices(settings, {
    clock: createMovableClock(),
    lookUpHost: lookUpSampleHost,
    sandboxing: devSandboxing(),
    domains: [framedPagesDomain, ...domains],
    ...given,
  });
  try {
    await migrate(services);
    return { services, port, url: `http://127.0.0.1:${port}`, ...(await createServer(services)) };
  } catch (error) {
    await services.stop();
    throw error;
  }
}

import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** A port below the range that outgoing connections draw from, so that none takes it before it is used. */
export function freePort() {
  const first = randomInt(12_000, 32_000);
  return getPort({ host: '127.0.0.1', port: portNumbers(first, first + 100) });
}

import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const host = '127.0.0.1';

/** A port below the range that outgoing connections draw from, so that none takes it before it is used. */
export function freePort() {
  const first = randomInt(20_000, 32_000);
  return getPort({ host, port: portNumbers(first, first + 100) });
}

/** The first of a hundred free ports in a row, from a range that `freePort` leaves alone. */
export async function freeHundredPorts() {
  // Above 10080, the highest port that browsers and fetch refuse.
  const first = randomInt(101, 200) * 100;
  for (const port of portNumbers(first, first + 99)) {
    if ((await getPort({ host, port })) !== port) return freeHundredPorts();
  }
  return first;
}

import { lookup } from 'node:dns/promises';
import { Registry } from 'prom-client';
import { domains } from './domains.js';
import { createBus } from './platform/bus.js';
import { createDatabase } from './platform/database.js';
import { createLog } from './platform/log.js';
import { createLifetime } from './platform/process.js';
import { createSealer } from './platform/sealing.js';

/** Everything that reaches outside the process. An entry point may hand in its own of any, as `given`. */
export function createServices(settings, given = {}) {
  const log = given.log ?? createLog(settings.logLevel);
  const core = { settings, log, ...createLifetime(log) };
  return {
    ...core,
    domains,
    metrics: new Registry(),
    db: createDatabase(core),
    bus: createBus(core),
    clock: { now: Date.now },
    sealer: createSealer([settings.secretKey, ...settings.previousSecretKeys]),
    lookUpHost: async (hostname) => (await lookup(hostname, { all: true })).map(({ address }) => address),
    ...Object.assign({}, ...domains.map((domain) => domain.services?.(core))),
    ...given,
  };
}

import { createScratchDatabase } from '../../dev/database.js';
import { createMovableClock, startLocalServer } from '../../dev/localServer.js';
import { freePort } from '../../dev/ports.js';
import { addUser, startSession } from '../../server/src/auth/index.js';
import { newId } from '../../server/src/platform/ids.js';
import { createLog } from '../../server/src/platform/log.js';
import { changePolicy } from '../../server/src/policy/index.js';
import { createTenant } from '../../server/src/tenants/index.js';
import { assertCleanLog } from './cleanLogs.js';
import { httpClient } from './http.js';

/** A company with a random code, whose connectors may reach this machine unless `privateNetworks` says otherwise. */
async function addCompany({ services, url }, { policy, ...fields } = {}) {
  const tenant = await createTenant(services, {
    code: newId(),
    name: 'Hinode Works',
    privateNetworks: ['127.0.0.0/8'],
    ...fields,
  });
  const setPolicy = (patch) => changePolicy(services, { tenant }, patch);

  /** Someone signed in, with HTTP verbs that carry their token. */
  async function addPerson(displayName = 'Emi Kondo', account = {}) {
    const password = newId();
    const user = await addUser(
      services,
      { tenant },
      { email: `${newId()}@hinode.example`, displayName, password, ...account },
    );
    const { token } = await startSession(services, user);
    return { ...user, tenantCode: tenant.code, password, token, ...httpClient(url, token) };
  }

  if (policy) await setPolicy(policy);
  return {
    tenant,
    setPolicy,
    addPerson,
    addAdmin: (displayName = 'Sora Ueda') => addPerson(displayName, { role: 'admin' }),
  };
}

/**
 * The real server on a database of its own. `addServer` starts another on the same database and clock.
 * Stopping it checks that its log holds no token, password or content.
 */
export async function startInro({ environment, given } = {}) {
  const database = await createScratchDatabase();
  const clock = createMovableClock();
  const logLines = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });
  const servers = [];

  async function addServer({ port } = {}) {
    const server = await startLocalServer({
      databaseUrl: database.url,
      port: port ?? (await freePort()),
      environment: { CONVERSION_WORKERS: '0', DATABASE_POOL_SIZE: '6', ...environment },
      given: { clock, log, ...given },
    });
    servers.push(server);
    return server;
  }

  const server = await addServer();
  return {
    ...server,
    server,
    clock,
    logLines,
    databaseUrl: database.url,
    cutDatabaseConnections: database.cutConnections,
    nobody: httpClient(server.url),
    addServer,
    addCompany: (options) => addCompany(server, options),
    async stop() {
      await Promise.all(servers.map(({ stop }) => stop()));
      await database.drop();
      assertCleanLog(logLines);
    },
  };
}

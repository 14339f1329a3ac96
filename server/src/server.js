import { once } from 'node:events';
import http from 'node:http';
import { admitRequest } from './gate/index.js';
import { createApi } from './platform/http/api.js';
import { refuseUpgrade, toProblem } from './platform/http/errors.js';
import { found } from './platform/problem.js';
import { contributions } from './platform/process.js';

const GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;
// Longer than load balancers keep an idle connection, so that they close it first.
const KEEP_ALIVE_MS = 65_000;
// After a fault, thousands of phones connect at once. One that finds the queue full waits seconds to try again.
const BACKLOG = 10_000;

async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  await once(server.close(), 'close', { signal: AbortSignal.timeout(GRACE_MS) }).catch(() => {
    server.closeAllConnections();
  });
  clearInterval(sweep);
}

/** Starts one server process on a migrated database. `stop` lets requests finish, then stops the services. */
export async function createServer(services) {
  const { settings, log, bus } = services;
  const api = createApi(services, contributions(services, 'routes'), (route, req) =>
    admitRequest(services, route, req),
  );
  const listeners = contributions(services, 'listeners');
  const listenerFor = (event, req) => listeners.find((listener) => listener[event] && listener.matches(services, req));

  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => {
    const listener = listenerFor('request', req);
    if (listener) listener.request(services, req, res);
    else api(req, res);
  });
  server.on('upgrade', async (req, socket, head) => {
    socket.on('error', () => socket.destroy());
    try {
      await found(listenerFor('upgrade', req)).upgrade(services, req, socket, head);
    } catch (error) {
      refuseUpgrade(socket, toProblem(error, log));
    }
  });

  await bus.listen();
  await Promise.all(contributions(services, 'start').map((start) => start(services)));
  await once(server.listen(settings.port, settings.host, BACKLOG), 'listening');
  log.info({ host: settings.host, port: settings.port }, 'listening');

  return {
    async stop() {
      await Promise.all([drain(server), ...listeners.map((listener) => listener.closeSockets(services))]);
      await services.stop();
    },
  };
}

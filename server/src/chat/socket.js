import { limits, SECOND } from '@inro/rules/limits.js';
import { WebSocketServer } from 'ws';
import { admitToken } from '../gate/index.js';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { policyEventSince } from '../policy/index.js';
import { Connection } from './connection.js';
import { feedsOf } from './feeds.js';
import { Receiver } from './receiver.js';

const PULSE_MS = 30 * SECOND;
const SERVICE_RESTART = 1012;

// After a protocol error the library closes the socket itself, with the fitting code.
const ignore = () => {};

const socketsOf = perProcess((services) => {
  const connections = new Map();
  const pulse = setInterval(() => connections.forEach((connection) => connection.checkPulse()), PULSE_MS);
  services.onStop(() => clearInterval(pulse));
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    closeTimeout: SECOND,
    // Above the frame limit, so that a frame somewhat over it gets an error event and not a bare close.
    maxPayload: limits.jsonBodyBytes,
  });
  return { server, connections };
});

// A function of its own, so that the listeners do not keep the upgrade request in memory.
function serve(services, person, connection, ws, policyVersion) {
  const { connections } = socketsOf(services);
  const receiver = new Receiver(services, connection, ws);
  connections.set(ws, connection);
  person.connections.add(connection);
  ws.on('message', (data) => receiver.receive(data));
  ws.on('error', ignore).on('close', () => {
    connections.delete(ws);
    person.connections.delete(connection);
  });
  connection.tell({ type: 'ready' });
  if (policyVersion) connection.tell(policyEventSince(connection.actor, policyVersion));
}

async function upgrade(services, req, socket, head) {
  const query = new URLSearchParams(req.url.split('?')[1]);
  const actor = await admitToken(services, query.get('token') ?? '');
  if (socket.destroyed) return;
  // Before the handshake, so that nothing sent after the socket opens is missed.
  const person = await feedsOf(services).subscribe(actor.user.id, socket);
  if (!services.bus.isListening()) throw new Problem('unavailable');
  socket.cork();
  socketsOf(services).server.handleUpgrade(req, socket, head, (ws) =>
    serve(services, person, new Connection(services, actor, ws, socket), ws, Number(query.get('policyVersion'))),
  );
  socket.uncork();
}

function closeSockets(services) {
  const { server, connections } = socketsOf(services);
  server.close();
  for (const ws of connections.keys()) ws.close(SERVICE_RESTART);
}

export const chatSocket = { matches: (_services, req) => req.url.split('?')[0] === '/chat', upgrade, closeSockets };

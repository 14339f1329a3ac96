import { limits, SECOND } from '@inro/rules/limits.js';
import { WebSocketServer } from 'ws';
import { admitToken } from '../gate/index.js';
import { Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { Connection } from './connection.js';

const PULSE_MS = 30 * SECOND;
const SERVICE_RESTART = 1012;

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

async function upgrade(services, req, socket, head) {
  const { server, connections } = socketsOf(services);
  const actor = await admitToken(services, new URLSearchParams(req.url.split('?')[1]).get('token') ?? '');
  if (!services.bus.isListening()) throw new Problem('unavailable');
  server.handleUpgrade(req, socket, head, (ws) => {
    const connection = new Connection(services, actor, ws, socket);
    connections.set(ws, connection);
    ws.on('error', () => {}).on('close', () => connections.delete(ws));
    ws.on('message', () => connection.tell({ type: 'pong' }));
    connection.tell({ type: 'ready', policyVersion: actor.policy.version });
  });
}

function closeSockets(services) {
  const { server, connections } = socketsOf(services);
  server.close();
  for (const ws of connections.keys()) ws.close(SERVICE_RESTART);
}

export const chatSocket = { matches: (_services, req) => req.url.split('?')[0] === '/chat', upgrade, closeSockets };

import { perProcess } from '../../platform/process.js';
import { dispatcherOf, toUpstreamProblem } from './upstream.js';

const SWITCHING = 'HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n';

const tunnelsOf = perProcess(() => new Set());

export const closeTunnels = (services) => tunnelsOf(services).forEach((socket) => socket.destroy());

/** Joins a page's WebSocket to the app's. */
export async function tunnel(exchange, { origin, path, headers }, socket, head) {
  const upstream = await dispatcherOf(exchange)
    .upgrade({ origin, path, headers, protocol: 'websocket' })
    .catch((error) => Promise.reject(toUpstreamProblem(error)));
  upstream.socket.on('error', () => socket.destroy());
  if (socket.destroyed) return void upstream.socket.destroy();

  const tunnels = tunnelsOf(exchange.services).add(socket);
  socket.on('close', () => {
    tunnels.delete(socket);
    upstream.socket.destroy();
  });
  const { forPage, saved } = exchange.jar.take(upstream.headers, path);
  await saved;
  const lines = [
    ...Object.entries(upstream.headers).filter(([name]) => name.startsWith('sec-websocket-')),
    ...forPage.map((cookie) => ['set-cookie', cookie]),
  ].map(([name, value]) => `${name}: ${value}\r\n`);
  socket.write(`${SWITCHING}${lines.join('')}\r\n`, 'latin1');
  upstream.socket.write(head);
  socket.pipe(upstream.socket).pipe(socket);
}
